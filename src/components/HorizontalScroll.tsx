/** A row that scrolls sideways. It sits inside the screen margins and extends over them. */
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SCREEN_MARGIN_PT } from "../styles/tokens";

export function HorizontalScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN_PT },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN_PT },
});
