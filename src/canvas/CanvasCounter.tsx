/** The nodes and levels that the canvas uses, against their limits. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { MAX_LEVEL_COUNT, MAX_NODE_COUNT } from "../core/canvas/canvasConstants";
import { listNodes } from "../core/canvas/listNodes";

function Count({
  count,
  maxCount,
  unit,
}: {
  count: number;
  maxCount: number;
  unit: string;
}): ReactNode {
  return (
    <AppText
      aria-label={`${count} of ${maxCount} ${unit}`}
      variant="metadata"
      tone={count > maxCount ? "danger" : "secondary"}
      numberOfLines={1}
    >
      {count}/{maxCount} {unit}
    </AppText>
  );
}

/** `document` need not be valid. */
export function CanvasCounter({ document }: { document: unknown }): ReactNode {
  const entries = listNodes(document);
  const levelCount = entries.reduce((max, { level }) => Math.max(max, level), 0);
  return (
    <View style={styles.counter}>
      <Count count={entries.length} maxCount={MAX_NODE_COUNT} unit="nodes" />
      <Count count={levelCount} maxCount={MAX_LEVEL_COUNT} unit="levels" />
    </View>
  );
}

const styles = StyleSheet.create({ counter: { flex: 1 } });
