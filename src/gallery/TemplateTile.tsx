/** One template in the gallery: its live preview, name and layout. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Template } from "../catalog/templateData/template";
import { createTemplateDesign } from "../catalog/templates";
import { AppText } from "../components/AppText";
import { DesignPreview } from "../components/DesignPreview";
import { Touchable } from "../components/Touchable";
import { useStartOfToday } from "../components/useStartOfToday";
import { LAYOUTS } from "../core/layouts/layouts";
import type { WidgetSize } from "../core/schema/design";

type TemplateTileProps = {
  template: Template;
  size: WidgetSize;
  width: number;
  onSelect: (template: Template) => void;
};

export function TemplateTile({ template, size, width, onSelect }: TemplateTileProps): ReactNode {
  const design = createTemplateDesign(template, size, useStartOfToday());
  const layoutName = LAYOUTS[template.layoutId].name;
  return (
    <Touchable aria-label={`${template.name}, ${layoutName}`} onPress={() => onSelect(template)}>
      <DesignPreview
        design={design}
        displayWidth={width}
        imageQuality={size === "small" ? "tile" : "full"}
      />
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={1}>
          {template.name}
        </AppText>
        <AppText variant="metadata" tone="secondary" numberOfLines={1}>
          {layoutName}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, paddingHorizontal: 4, paddingTop: 10 },
});
