/** A sample Home Screen: the widget at its real size on a wallpaper, among blurred app icons. */
import { BlurView } from "expo-blur";
import { Image } from "expo-image";
import range from "lodash/range";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { WidgetPreview } from "../components/DesignPreview";
import { useWidgetDimensions } from "../components/useWidgetDimensions";
import type { WidgetContent } from "../core/design/widgetContent";
import { RADIUS_PT } from "../styles/tokens";

const WALLPAPER_ASSET: number = require("../../assets/brand/wallpaper.jpg");
const ICON_STYLE = {
  borderCurve: "continuous",
  borderRadius: 14,
  height: 60,
  overflow: "hidden",
  width: 60,
} as const;
const ICON_ROW_COUNTS = { small: 3, medium: 3, large: 1 };

function IconRows({ rowCount, columnCount }: { rowCount: number; columnCount: number }): ReactNode {
  return range(rowCount).map((rowIndex) => (
    <View key={rowIndex} style={styles.iconRow}>
      {range(columnCount).map((columnIndex) => (
        <BlurView key={columnIndex} intensity={32} tint="light" style={ICON_STYLE} />
      ))}
    </View>
  ));
}

export function HomeScreenPreview({ content }: { content: WidgetContent }): ReactNode {
  const { size } = content.design;
  const gridWidth = useWidgetDimensions("medium").width;
  const smallSide = useWidgetDimensions("small").width;
  return (
    <View style={styles.container}>
      <Image
        source={WALLPAPER_ASSET}
        contentFit="cover"
        style={{ position: "absolute", inset: 0 }}
      />
      <View style={styles.grid(gridWidth, smallSide - 2 * ICON_STYLE.height)}>
        <View style={styles.widgetRow}>
          <View testID="review-preview">
            <WidgetPreview content={content} />
            <AppText aria-hidden allowFontScaling={false} variant="label" style={styles.appName}>
              Inlay
            </AppText>
          </View>
          {size === "small" && (
            <View style={styles.iconBlock(smallSide)}>
              <IconRows rowCount={2} columnCount={2} />
            </View>
          )}
        </View>
        <IconRows rowCount={ICON_ROW_COUNTS[size]} columnCount={4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.sheet,
    flex: 1,
    marginBottom: 10,
    marginHorizontal: 10,
    overflow: "hidden",
    paddingTop: 24,
  },
  grid: (width: number, gap: number) => ({ gap, width }),
  widgetRow: { flexDirection: "row", justifyContent: "space-between", marginBottom: -23 },
  appName: { color: "#FFFFFF", fontSize: 12, marginTop: 3, textAlign: "center" },
  iconBlock: (side: number) => ({ height: side, justifyContent: "space-between", width: side }),
  iconRow: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 3 },
});
