/** The user's content on one background, above the background's name on a blurred strip. */
import { BlurView } from "expo-blur";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { BackgroundChoice } from "../catalog/catalogSearch";
import { SCENE_ASSETS } from "../catalog/sceneAssets.generated";
import { AppText } from "../components/AppText";
import { WidgetPreview } from "../components/DesignPreview";
import { Icon } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { useWidgetDimensions } from "../components/useWidgetDimensions";
import { findBackground } from "../core/appearance/backgrounds";
import { applyLookChange } from "../core/appearance/lookChange";
import type { WidgetContent } from "../core/design/widgetContent";
import { WIDGET_CORNER_RADIUS_PT } from "../core/render/widgetDimensions";
import { RADIUS_PT } from "../styles/tokens";

const FILL_STYLE = { inset: 0, position: "absolute" } as const;
const BLUR_INTENSITY = 60;

type BackgroundTileProps = {
  background: BackgroundChoice;
  content: WidgetContent;
  width: number;
  onSelect: (backgroundId: string | null) => void;
};

export function BackgroundTile({
  background: { id, name, moods },
  content,
  width,
  onSelect,
}: BackgroundTileProps): ReactNode {
  const design = applyLookChange(content.design, { type: "background", backgroundId: id });
  const isSelected = content.design.backgroundId === id && content.design.photoUri === null;
  const sceneColors = findBackground(id)?.colors;
  const scale = width / useWidgetDimensions(design.size).width;
  return (
    <Touchable
      aria-label={[name, ...moods].join(", ")}
      aria-selected={isSelected}
      onPress={() => onSelect(id)}
      style={styles.tile(sceneColors?.bg, WIDGET_CORNER_RADIUS_PT * scale)}
    >
      {id !== null && (
        <>
          <Image aria-hidden source={SCENE_ASSETS[id].tile} recyclingKey={id} style={FILL_STYLE} />
          <BlurView
            intensity={BLUR_INTENSITY}
            tint={moods.includes("dark") ? "dark" : "light"}
            style={FILL_STYLE}
          />
        </>
      )}
      <WidgetPreview
        content={{ ...content, design }}
        displayWidth={width}
        imageQuality={design.size === "medium" ? "full" : "tile"}
      />
      <View style={styles.nameRow}>
        <View style={styles.names}>
          <AppText variant="label" numberOfLines={1} style={styles.text(sceneColors?.fg)}>
            {name}
          </AppText>
          <AppText
            variant="detail"
            numberOfLines={1}
            style={[styles.text(sceneColors?.fg), styles.moods]}
          >
            {id === null ? "no scene" : moods.slice(0, 2).join(", ")}
          </AppText>
        </View>
        {isSelected && (
          <View style={styles.checkmark}>
            <Icon name="check" size={14} tone="onAction" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (sceneColor: string | undefined, borderRadius: number) => ({
    backgroundColor: sceneColor ?? theme.surface.sunken,
    borderCurve: "continuous",
    borderRadius,
    overflow: "hidden",
  }),
  nameRow: {
    alignItems: "center",
    flexDirection: "row",
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  names: { flex: 1 },
  text: (sceneColor: string | undefined) => ({ color: sceneColor ?? theme.text.primary }),
  moods: { fontSize: 12, lineHeight: 16 },
  checkmark: {
    backgroundColor: theme.surface.action,
    borderColor: theme.text.onAction,
    borderRadius: RADIUS_PT.pill,
    borderWidth: 1,
    marginRight: -6,
    padding: 3,
  },
}));
