/** A row that scrolls sideways. It sits inside the screen margins and extends over them. */
import { useRef, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SCREEN_MARGIN_PT } from "../styles/tokens";

type HorizontalScrollProps = { initialOffset?: number; children: ReactNode };

export function HorizontalScroll({
  initialOffset = 0,
  children,
}: HorizontalScrollProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      horizontal
      ref={scrollRef}
      onContentSizeChange={() =>
        initialOffset > 0 && scrollRef.current?.scrollTo({ x: initialOffset, animated: false })
      }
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
