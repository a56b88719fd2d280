/** A read-only view of a Snapshot that is a few rows tall. */
import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount } from "../../components/formatCount";
import type { ReadOptions } from "../../core/schema/connection";
import { isContainer } from "../../core/slots/jsonPath";
import type { ParsedSnapshot } from "../../core/sources/parseSnapshot";
import { TOUCH_TARGET_PT } from "../../styles/tokens";
import { SnapshotView } from "./SnapshotView";
import { describeValue } from "./treeRows";

const MIN_ROW_COUNT = 2;
/** The half row shows that the preview scrolls. */
const MAX_ROW_COUNT = 5.5;

export function describeSnapshot(snapshot: ParsedSnapshot): string {
  if (snapshot.type === "json")
    return isContainer(snapshot.root) ? describeValue(snapshot.root) : "1 value";
  return `${formatCount(snapshot.rowCount, "row")}, ${formatCount(snapshot.columnCount, "column")}`;
}

type SnapshotPreviewProps = { parsedSnapshot: ParsedSnapshot; readOptions: ReadOptions };

export function SnapshotPreview(props: SnapshotPreviewProps): ReactNode {
  const { parsedSnapshot } = props;
  const rowCount = parsedSnapshot.type === "table" ? parsedSnapshot.rowCount + 1 : MAX_ROW_COUNT;
  return (
    <View style={{ height: clamp(rowCount, MIN_ROW_COUNT, MAX_ROW_COUNT) * TOUCH_TARGET_PT }}>
      <SnapshotView {...props} />
    </View>
  );
}
