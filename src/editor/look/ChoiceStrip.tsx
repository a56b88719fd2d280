/** A radio group of equal tiles that scrolls sideways and opens with the selected tile in view. */
import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { HorizontalScroll } from "../../components/HorizontalScroll";
import { TILE_INSET_PT } from "../ChoiceTile";

type ChoiceStripProps = {
  label: string;
  rowCount?: number;
  sampleWidth: number;
  /** -1 when no tile is selected. */
  selectedIndex: number;
  children: ReactNode[];
};

export function ChoiceStrip({
  label,
  rowCount = 1,
  sampleWidth,
  selectedIndex,
  children,
}: ChoiceStripProps): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const columnCount = Math.ceil(children.length / rowCount);
  const tileWidth = sampleWidth + 2 * TILE_INSET_PT;
  return (
    <HorizontalScroll
      initialOffset={((selectedIndex % columnCount) + 1.75) * tileWidth - windowWidth}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {chunk(children, columnCount).map((tiles, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {tiles}
          </View>
        ))}
      </View>
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, marginHorizontal: -TILE_INSET_PT },
  row: { flexDirection: "row" },
});
