/** The zoom and dim sliders of the design's photo. */
import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { getBackdrop } from "../../core/appearance/backdrop";
import { MAX_PHOTO_ZOOM, type Design } from "../../core/schema/design";
import { TOUCH_TARGET_PT } from "../../styles/tokens";
import { useLookEditor } from "./useLookEditor";

const MAX_DIM = 0.9;

export function PhotoSliders({ design, zoom }: { design: Design; zoom: number }): ReactNode {
  const { theme } = useUnistyles();
  const { changeLook, endUndoGroup } = useLookEditor(design.id);
  const sliders = [
    { field: "zoom", label: "Zoom", value: zoom, minimumValue: 1, maximumValue: MAX_PHOTO_ZOOM },
    {
      field: "dim",
      label: "Dim",
      value: getBackdrop(design).scrim.opacity,
      minimumValue: 0,
      maximumValue: MAX_DIM,
    },
  ];
  return (
    <View style={styles.sliders}>
      <AppText variant="detail" tone="secondary">
        Drag and pinch the preview to position it.
      </AppText>
      {sliders.map(({ field, label, ...range }) => (
        <View key={field} style={styles.row}>
          <AppText aria-hidden style={styles.label}>
            {label}
          </AppText>
          <Slider
            {...range}
            accessibilityLabel={label}
            minimumTrackTintColor={theme.text.primary}
            maximumTrackTintColor={theme.border.hairline}
            thumbTintColor={theme.text.primary}
            onValueChange={(value) =>
              changeLook({ type: "photo-placement", placement: { [field]: value } }, field)
            }
            onSlidingComplete={endUndoGroup}
            style={{ flex: 1, height: TOUCH_TARGET_PT }}
          />
          <AppText aria-hidden variant="code" tone="secondary" style={styles.value}>
            {Math.round(range.value * 100)}%
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: { paddingBottom: 6, paddingHorizontal: 16, paddingTop: 12 },
  row: { alignItems: "center", flexDirection: "row", gap: 10 },
  label: { minWidth: 48 },
  value: { minWidth: 36, textAlign: "right" },
});
