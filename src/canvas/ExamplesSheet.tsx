/** The example canvases, each drawn in the design's own look. */
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { DesignPreview } from "../components/DesignPreview";
import { Sheet, type SheetProps } from "../components/Sheet";
import { Touchable } from "../components/Touchable";
import { useStartOfToday } from "../components/useStartOfToday";
import { applyCanvas } from "../core/canvas/applyCanvas";
import type { Design } from "../core/schema/design";
import { SCREEN_MARGIN_PT } from "../styles/tokens";
import { createCanvasExamples } from "./examples/canvasExamples";
import { formatJson } from "./formatJson";

type ExamplesSheetProps = Omit<SheetProps, "title"> & {
  design: Design;
  onSelect: (text: string) => void;
};

export function ExamplesSheet({
  design,
  isOpen,
  onClose,
  onSelect,
}: ExamplesSheetProps): ReactNode {
  const examples = createCanvasExamples(useStartOfToday());
  const maxWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN_PT;
  return (
    <Sheet title="Examples" isOpen={isOpen} onClose={onClose}>
      <AppText variant="detail" tone="secondary">
        An example replaces your text. Undo brings it back.
      </AppText>
      {examples.map(({ name, description, document }) => (
        <Touchable
          key={name}
          aria-label={`${name}. ${description}`}
          onPress={() => {
            onSelect(formatJson(JSON.stringify(document)));
            onClose();
          }}
          style={styles.example}
        >
          <View aria-hidden>
            <DesignPreview
              design={applyCanvas({ ...design, title: name, slots: [] }, document, "")}
              size="medium"
              maxWidth={maxWidth}
            />
          </View>
          <AppText variant="detail" tone="secondary" style={styles.description}>
            {description}
          </AppText>
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  example: { alignItems: "center", gap: 8, paddingVertical: 4 },
  description: { textAlign: "center" },
});
