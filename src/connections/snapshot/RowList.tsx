/** The virtualized list of equally tall rows that the table and the tree share. */
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactNode, type RefObject } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { TOUCH_TARGET_PT } from "../../styles/tokens";

const OVERSCAN_ROW_COUNT = 4;

type RowListProps<Row> = FlashListProps<Row> & {
  listRef: RefObject<FlashListRef<Row> | null>;
  /** -1 when no row is selected. */
  selectedIndex: number;
};

export function RowList<Row>({ listRef, selectedIndex, ...props }: RowListProps<Row>): ReactNode {
  const previousHeightRef = useRef(0);

  /** A selection adds choices below the list, which must not cover the row that was tapped. */
  function keepSelectionVisible({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const scrollY = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    const rowY = selectedIndex * TOUCH_TARGET_PT;
    const offset = rowY + TOUCH_TARGET_PT - layout.height;
    if (offset > scrollY && rowY < scrollY + previousHeightRef.current) {
      listRef.current?.scrollToOffset({ offset, animated: true });
    }
    previousHeightRef.current = layout.height;
  }

  return (
    <View onLayout={keepSelectionVisible} style={styles.list}>
      <FlashList
        {...props}
        ref={listRef}
        drawDistance={OVERSCAN_ROW_COUNT * TOUCH_TARGET_PT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
