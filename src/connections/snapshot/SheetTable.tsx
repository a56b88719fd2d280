/** A sheet as a table with pinned column letters and row numbers, virtualized in both directions. */
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { formatCellName, formatColumnName } from "../../core/slots/a1Notation";
import type { ParsedTable } from "../../core/sources/parsedTable";
import { MAX_FONT_SCALE, TOUCH_TARGET_PT } from "../../styles/tokens";
import { RowList } from "./RowList";
import { truncateText, type TableLocation } from "./snapshotLocation";
import { findVisibleColumns, layOutColumns } from "./tableLayout";
import { TableCell, TableRow, type CellFill } from "./TableRow";

/** The rendered columns change once per step of horizontal scrolling, with one step of overscan. */
const SCROLL_STEP_PT = 200;
const DIGIT_WIDTH_PT = 8;

type SheetTableProps = {
  table: ParsedTable;
  headerRowIndex: number;
  /** The rows to show, in ascending order. */
  rowIndexes: number[];
  searchPattern: RegExp | null;
  width: number;
  height: number;
  selection: TableLocation | null;
  /** The table scrolls to this location whenever it changes. */
  scrollTarget: TableLocation | null;
  onSelect?: (location: TableLocation) => void;
};

export function SheetTable(props: SheetTableProps): ReactNode {
  const { table, headerRowIndex, rowIndexes, searchPattern, width, height } = props;
  const { selection, scrollTarget, onSelect } = props;
  const horizontalScrollRef = useRef<Animated.ScrollView>(null);
  const listRef = useRef<FlashListRef<number>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [scrollStep, setScrollStep] = useState(0);
  const [isPastHeaderRow, setIsPastHeaderRow] = useState(false);
  const scrollX = useSharedValue(0);

  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const digitCount = String(table.rowCount).length;
  const gutterWidth = Math.max(TOUCH_TARGET_PT, (digitCount + 1) * DIGIT_WIDTH_PT * fontScale);
  const geometry = { height: TOUCH_TARGET_PT, gutterWidth, scrollX };
  const cellsWidth = width - gutterWidth;
  // The React Compiler leaves this uncached, which would measure every column at each scroll step.
  const columns = useMemo(
    () => layOutColumns(table, { headerRowIndex, minTotalWidth: cellsWidth, fontScale }),
    [table, headerRowIndex, cellsWidth, fontScale],
  );
  const contentWidth = columns.reduce((sum, column) => sum + column.width, gutterWidth);
  const visibleColumns = findVisibleColumns(
    columns,
    (scrollStep - 1) * SCROLL_STEP_PT,
    (scrollStep + 2) * SCROLL_STEP_PT + cellsWidth,
  );

  const handleHorizontalScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const step = Math.floor(contentOffset.x / SCROLL_STEP_PT);
    if (step !== Math.floor(scrollX.get() / SCROLL_STEP_PT)) scheduleOnRN(setScrollStep, step);
    scrollX.set(contentOffset.x);
  });

  const targetColumn = columns[scrollTarget?.columnIndex ?? 0];
  const isTargetClipped = targetColumn && targetColumn.x + targetColumn.width > cellsWidth;
  const targetX = isTargetClipped ? targetColumn.x - (cellsWidth - targetColumn.width) / 2 : 0;
  const targetIndex = rowIndexes.indexOf(scrollTarget?.rowIndex ?? 0);
  const targetBottom = (targetIndex + 2) * TOUCH_TARGET_PT;
  const [initialHeight] = useState(height);
  const targetY = targetBottom > initialHeight ? targetBottom - initialHeight / 2 : 0;
  const targetKey = scrollTarget && JSON.stringify([scrollTarget, searchPattern?.source]);
  useEffect(() => {
    if (!isLoaded || targetKey === null) return;
    horizontalScrollRef.current?.scrollTo({ x: targetX, animated: false });
    listRef.current?.scrollToOffset({ offset: targetY, animated: false });
  }, [isLoaded, targetKey, targetX, targetY]);

  const selectedColumnIndex = selection?.rowIndex === null ? selection.columnIndex : null;

  function getCellFill(rowIndex: number, columnIndex: number, text: string): CellFill {
    if (selection?.rowIndex === rowIndex && selection.columnIndex === columnIndex)
      return "selected";
    if (columnIndex === selectedColumnIndex && rowIndex > headerRowIndex) return "column";
    return searchPattern?.test(text) ? "match" : "none";
  }

  function renderRow({ item: rowIndex }: { item: number }): ReactElement {
    const rowNumber = (
      <AppText aria-hidden variant="metadata" tone="secondary">
        {rowIndex + 1}
      </AppText>
    );
    return (
      <TableRow geometry={geometry} gutter={rowNumber}>
        {visibleColumns.map((column) => {
          const name = formatCellName({ rowIndex, columnIndex: column.index });
          const text = table.getCell(rowIndex, column.index);
          return (
            <TableCell
              key={column.index}
              rowIndex={rowIndex}
              column={column}
              label={`${name}, ${truncateText(text) || "empty"}`}
              text={truncateText(text)}
              fill={getCellFill(rowIndex, column.index, text)}
              isEmphasized={rowIndex === headerRowIndex}
              onSelect={onSelect}
            />
          );
        })}
      </TableRow>
    );
  }

  const jumpButton = rowIndexes.length * TOUCH_TARGET_PT > 2 * height && (
    <IconButton
      label={isPastHeaderRow ? "Go to the first row" : "Go to the last row"}
      icon={isPastHeaderRow ? "chevrons-up" : "chevrons-down"}
      variant="plain"
      onPress={() => {
        const offset = isPastHeaderRow ? 0 : (rowIndexes.length + 1) * TOUCH_TARGET_PT - height;
        listRef.current?.scrollToOffset({ offset, animated: false });
      }}
    />
  );

  return (
    <Animated.ScrollView
      ref={horizontalScrollRef}
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onScroll={handleHorizontalScroll}
    >
      <View style={{ width: contentWidth, height }}>
        <TableRow geometry={geometry} gutter={jumpButton}>
          {visibleColumns.map((column) => {
            const letter = formatColumnName(column.index);
            const name = truncateText(table.getCell(headerRowIndex, column.index));
            return (
              <TableCell
                key={column.index}
                rowIndex={null}
                column={column}
                label={name ? `Column ${letter}, ${name}` : `Column ${letter}`}
                prefix={letter}
                text={isPastHeaderRow || searchPattern ? name : ""}
                fill={column.index === selectedColumnIndex ? "selected" : "header"}
                isEmphasized
                onSelect={onSelect}
              />
            );
          })}
        </TableRow>
        <RowList
          listRef={listRef}
          selectedIndex={rowIndexes.indexOf(selection?.rowIndex ?? -1)}
          data={rowIndexes}
          renderItem={renderRow}
          onLoad={() => setIsLoaded(true)}
          onScroll={({ nativeEvent }) =>
            setIsPastHeaderRow(
              nativeEvent.contentOffset.y > (Math.max(0, headerRowIndex) + 0.5) * TOUCH_TARGET_PT,
            )
          }
        />
      </View>
    </Animated.ScrollView>
  );
}
