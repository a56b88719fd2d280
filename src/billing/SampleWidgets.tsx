/** The Paywall's illustration: three overlapping templates. */
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { createSampleDesigns } from "../catalog/templates";
import { DesignPreview } from "../components/DesignPreview";
import { useStartOfToday } from "../components/useStartOfToday";

const TEMPLATE_IDS = ["next-getaway", "monthly-revenue", "solar-power"];
/** Keeps the plans visible without scrolling on a short screen. */
const SCREEN_HEIGHT_FRACTION = 0.145;

export function SampleWidgets(): ReactNode {
  const widgetWidth = useWindowDimensions().height * SCREEN_HEIGHT_FRACTION;
  const designs = createSampleDesigns(TEMPLATE_IDS, useStartOfToday());
  return (
    <View aria-hidden style={styles.row}>
      {designs.map((design, index) => (
        <View key={design.id} style={styles.widget(index - 1)}>
          <DesignPreview design={design} maxWidth={widgetWidth} imageQuality="tile" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", paddingBottom: 4 },
  widget: (centerOffset: number) => ({
    marginHorizontal: -6,
    transform: [
      { translateY: Math.abs(centerOffset) * 8 },
      { rotate: `${centerOffset * 8}deg` },
      { scale: centerOffset === 0 ? 1.06 : 0.9 },
    ],
    zIndex: centerOffset === 0 ? 1 : 0,
  }),
});
