/** Fills its parent with a Snapshot's table or tree, filtered by a search query. */
import { useMemo, useState, type ReactNode } from "react";
import { View, type LayoutRectangle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { ListCard } from "../../components/Card";
import type { ReadOptions } from "../../core/schema/connection";
import { getHeaderRowIndex } from "../../core/slots/table";
import { findColumnIndex, type ParsedTable } from "../../core/sources/parsedTable";
import type { ParsedSnapshot } from "../../core/sources/parseSnapshot";
import { JsonTree } from "./JsonTree";
import { SheetTable } from "./SheetTable";
import type { SnapshotLocation, TableLocation } from "./snapshotLocation";
import { createSearchPattern, findRowIndexes } from "./tableLayout";

type SnapshotViewProps = {
  parsedSnapshot: ParsedSnapshot;
  readOptions: ReadOptions;
  query?: string;
  selection?: SnapshotLocation | null;
  /** Revealed whenever it changes. */
  scrollTarget?: SnapshotLocation | null;
  /** Without it, the view is read-only. */
  onSelect?: (location: SnapshotLocation) => void;
};

function EmptyMessage({ query = "" }: Pick<SnapshotViewProps, "query">): ReactNode {
  return (
    <AppText tone="secondary" numberOfLines={3} style={styles.emptyMessage}>
      {query.trim() === "" ? "There is no data here yet." : `Nothing matches “${query.trim()}”.`}
    </AppText>
  );
}

type FilteredTableProps = SnapshotViewProps & { table: ParsedTable; searchPattern: RegExp | null };

function FilteredTable(props: FilteredTableProps): ReactNode {
  const { table, readOptions, query, searchPattern, selection, scrollTarget, onSelect } = props;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const rowIndexes = useMemo(() => findRowIndexes(table, searchPattern), [table, searchPattern]);
  if (rowIndexes.length === 0) return <EmptyMessage query={query} />;

  const firstMatch: TableLocation | null = searchPattern && {
    type: "table",
    rowIndex: rowIndexes[0],
    columnIndex: findColumnIndex(table, rowIndexes[0], (cell) => searchPattern.test(cell)),
  };
  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.fill}>
      {layout && (
        <SheetTable
          table={table}
          headerRowIndex={getHeaderRowIndex(table, readOptions)}
          rowIndexes={rowIndexes}
          searchPattern={searchPattern}
          width={layout.width}
          height={layout.height}
          selection={selection?.type === "table" ? selection : null}
          scrollTarget={firstMatch ?? (scrollTarget?.type === "table" ? scrollTarget : null)}
          onSelect={onSelect}
        />
      )}
    </View>
  );
}

export function SnapshotView(props: SnapshotViewProps): ReactNode {
  const { parsedSnapshot, query = "", selection, scrollTarget, onSelect } = props;
  // The React Compiler would share one cache entry with `selection`, and search again on each tap.
  const searchPattern = useMemo(() => createSearchPattern(query), [query]);
  return (
    <ListCard role="group" aria-label="Data" style={styles.fill}>
      {parsedSnapshot.type === "table" ? (
        <FilteredTable {...props} table={parsedSnapshot} searchPattern={searchPattern} />
      ) : (
        <JsonTree
          // A new search or target starts from its own expansion and scroll offset.
          key={JSON.stringify([query, scrollTarget])}
          root={parsedSnapshot.root}
          searchPattern={searchPattern}
          selection={selection?.type === "json" ? selection : null}
          scrollTarget={scrollTarget?.type === "json" ? scrollTarget : null}
          emptyState={<EmptyMessage query={query} />}
          onSelect={onSelect}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyMessage: { padding: 24, textAlign: "center" },
});
