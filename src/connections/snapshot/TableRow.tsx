/** One row of the table: its pinned leading cell and the cells of the visible columns. */
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import type { TableLocation } from "./snapshotLocation";
import { CELL_PADDING_PT, type TableColumn } from "./tableLayout";

type RowGeometry = { height: number; gutterWidth: number; scrollX: SharedValue<number> };

type TableRowProps = {
  geometry: RowGeometry;
  /** Stays at the leading edge while the table scrolls sideways. */
  gutter: ReactNode;
  children: ReactNode;
};

export function TableRow({ geometry, gutter, children }: TableRowProps): ReactNode {
  const { height, gutterWidth, scrollX } = geometry;
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <View style={[styles.row, { height }]}>
      <Animated.View style={[{ width: gutterWidth, zIndex: 1 }, pinnedStyle]}>
        <View style={styles.gutter}>{gutter}</View>
      </Animated.View>
      <View style={styles.cells}>{children}</View>
    </View>
  );
}

export type CellFill = "none" | "header" | "match" | "column" | "selected";

type TableCellProps = {
  /** `null` for the header of `column`. */
  rowIndex: number | null;
  column: TableColumn;
  /** The VoiceOver label. */
  label: string;
  /** A column letter, shown before `text`. */
  prefix?: string;
  text: string;
  fill: CellFill;
  isEmphasized: boolean;
  onSelect?: (location: TableLocation) => void;
};

/** Memoized, so that horizontal scrolling renders only the columns that enter. */
export const TableCell = memo(function TableCell(props: TableCellProps): ReactNode {
  const { rowIndex, column, label, prefix, text, fill, isEmphasized, onSelect } = props;
  const isSelected = fill === "selected";
  const style = [styles.cell(fill), { left: column.x, width: column.width }];
  const content = (
    <>
      {prefix !== undefined && (
        <AppText variant="metadata" tone={isSelected ? "onAction" : "secondary"}>
          {prefix}
        </AppText>
      )}
      <AppText
        variant={isEmphasized ? "label" : "detail"}
        tone={isSelected ? "onAction" : "primary"}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </>
  );
  return onSelect ? (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect({ type: "table", rowIndex, columnIndex: column.index })}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row" },
  cells: { flex: 1 },
  gutter: {
    alignItems: "center",
    backgroundColor: theme.surface.sheet,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border.hairline,
    borderRightWidth: StyleSheet.hairlineWidth,
    flex: 1,
    justifyContent: "center",
  },
  cell: (fill: CellFill) => ({
    alignItems: "center",
    backgroundColor: {
      none: theme.surface.raised,
      header: theme.surface.sheet,
      match: theme.statusFill.warning,
      column: theme.surface.sunken,
      selected: theme.surface.action,
    }[fill],
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border.hairline,
    borderRightWidth: StyleSheet.hairlineWidth,
    bottom: 0,
    flexDirection: "row",
    gap: 5,
    paddingLeft: CELL_PADDING_PT,
    paddingRight: 2,
    position: "absolute",
    top: 0,
  }),
  text: { flexShrink: 1 },
}));
