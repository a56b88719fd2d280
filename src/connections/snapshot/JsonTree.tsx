/** JSON as a collapsible, virtualized tree that shows each node's value. */
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";

import { isContainer } from "../../core/slots/jsonPath";
import type { JsonValue } from "../../core/sources/parseSnapshot";
import { JsonTreeRow } from "./JsonTreeRow";
import { RowList } from "./RowList";
import type { JsonLocation } from "./snapshotLocation";
import { findExpandedIds, flattenTree, getNodeId, getNodePath, type TreeRow } from "./treeRows";

type JsonTreeProps = {
  root: JsonValue;
  searchPattern: RegExp | null;
  selection: JsonLocation | null;
  /** The tree reveals this node when it mounts. */
  scrollTarget: JsonLocation | null;
  emptyState: ReactNode;
  onSelect?: (location: JsonLocation) => void;
};

export function JsonTree(props: JsonTreeProps): ReactNode {
  const { root, searchPattern, selection, scrollTarget, emptyState, onSelect } = props;
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [expansionOverrides, setExpansionOverrides] = useState(() => new Map<string, boolean>());
  const expandedIds = findExpandedIds(root, scrollTarget?.nodePath ?? []);
  const rows = flattenTree(root, { expandedIds, expansionOverrides, searchPattern });
  const selectedId = selection && getNodeId(selection.nodePath);

  const revealTarget = useEffectEvent(() => {
    if (!scrollTarget || searchPattern) return;
    const targetId = getNodeId(scrollTarget.nodePath);
    const index = rows.findIndex((row) => row.id === targetId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (isLoaded) revealTarget();
  }, [isLoaded]);

  function pressRow(row: TreeRow): void {
    if (isContainer(row.value)) {
      setExpansionOverrides(new Map(expansionOverrides).set(row.id, !row.isExpanded));
    }
    onSelect?.({ type: "json", nodePath: getNodePath(row) });
  }

  if (rows.length === 0) return emptyState;
  return (
    <RowList
      listRef={listRef}
      selectedIndex={rows.findIndex((row) => row.id === selectedId)}
      data={rows}
      keyExtractor={(row) => row.id}
      onLoad={() => setIsLoaded(true)}
      renderItem={({ item: row }) => (
        <JsonTreeRow
          row={row}
          isSelected={row.id === selectedId}
          onPress={onSelect || isContainer(row.value) ? () => pressRow(row) : undefined}
        />
      )}
    />
  );
}
