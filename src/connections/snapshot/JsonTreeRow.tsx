/** One node of the JSON tree: its key, its value or size, and a chevron on a container. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { isContainer } from "../../core/slots/jsonPath";
import { TOUCH_TARGET_PT } from "../../styles/tokens";
import { findItemName } from "./itemName";
import { truncateText } from "./snapshotLocation";
import { describeValue, type TreeRow } from "./treeRows";

const INDENT_PT = 14;
const MAX_INDENT_DEPTH = 8;

type JsonTreeRowProps = {
  row: TreeRow;
  isSelected: boolean;
  onPress?: () => void;
};

function describeKey({ parent, key, value }: TreeRow): string {
  if (!parent) return Array.isArray(value) ? "Whole list" : "Value";
  return typeof key === "number" ? `Item ${key + 1}` : truncateText(key);
}

export function JsonTreeRow({ row, isSelected, onPress }: JsonTreeRowProps): ReactNode {
  const isExpandable = row.parent !== null && isContainer(row.value);
  const keyText = describeKey(row);
  const itemName = typeof row.key === "number" ? findItemName(row.value) : null;
  const valueText = itemName ?? describeValue(row.value);
  const primaryTone = isSelected ? "onAction" : "primary";
  const secondaryTone = isSelected ? "onAction" : "secondary";
  const props = {
    "aria-label": `${keyText}, ${valueText}`,
    style: [styles.row(Math.min(row.depth, MAX_INDENT_DEPTH)), isSelected && styles.selected],
  };
  const content = (
    <>
      <View style={styles.chevron}>
        {isExpandable && (
          <Icon
            name={row.isExpanded ? "chevron-down" : "chevron-right"}
            size={16}
            tone={secondaryTone}
          />
        )}
      </View>
      <AppText
        variant="code"
        tone={isContainer(row.value) ? primaryTone : secondaryTone}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.key}
      >
        {keyText}
      </AppText>
      <AppText
        variant={isContainer(row.value) ? "detail" : "label"}
        tone={isContainer(row.value) ? secondaryTone : primaryTone}
        numberOfLines={1}
        style={styles.value}
      >
        {valueText}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      {...props}
      aria-selected={isSelected}
      aria-expanded={isExpandable ? row.isExpanded : undefined}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (depth: number) => ({
    alignItems: "center",
    borderBottomColor: theme.border.hairline,
    borderBottomWidth: StyleSheet.hairlineWidth,
    flexDirection: "row",
    height: TOUCH_TARGET_PT,
    paddingLeft: 8 + depth * INDENT_PT,
    paddingRight: 16,
  }),
  selected: { backgroundColor: theme.surface.action },
  chevron: { width: 20 },
  key: { maxWidth: "68%" },
  value: { flex: 1, marginLeft: 12, textAlign: "right" },
}));
