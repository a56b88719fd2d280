/** A radio group of tiles that scrolls sideways. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { HorizontalScroll } from "../../components/HorizontalScroll";
import { TILE_INSET_PT } from "../ChoiceTile";

export function ChoiceStrip({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <HorizontalScroll>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {children}
      </View>
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: 2, marginHorizontal: -TILE_INSET_PT },
});
