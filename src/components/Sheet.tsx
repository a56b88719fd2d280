/** A modal bottom sheet that is as tall as its content and scrolls when that does not fit. */
import { ModalBottomSheet } from "@swmansion/react-native-bottom-sheet";
import { useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { RADIUS_PT, SCREEN_MARGIN_PT } from "../styles/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./Button";

const SETTLE_DURATION_MS = 320;

const SURFACE_SHAPE = {
  borderCurve: "continuous",
  borderTopLeftRadius: RADIUS_PT.sheet,
  borderTopRightRadius: RADIUS_PT.sheet,
} as const;

export type SheetProps = { title: string; isOpen: boolean; onClose: () => void };

export function Sheet({
  title,
  isOpen,
  onClose,
  children,
}: SheetProps & { children: ReactNode }): ReactNode {
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - SCREEN_MARGIN_PT;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <ModalBottomSheet
      lazy
      index={isOpen ? 1 : 0}
      onIndexChange={(index) => index === 0 && onClose()}
      scrimColor={theme.scrim}
      settleDuration={SETTLE_DURATION_MS}
      // Unistyles restyles only mounted views, and the theme can change while the sheet is closed.
      surface={<View style={[styles.surface, { backgroundColor: theme.surface.sheet }]} />}
      surfaceStyle={SURFACE_SHAPE}
    >
      <View
        role="dialog"
        aria-label={title}
        style={styles.sheet(maxHeight, Math.max(insets.bottom, keyboardHeight))}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton label="Close" icon="x" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </ModalBottomSheet>
  );
}

const styles = StyleSheet.create({
  surface: { inset: 0, position: "absolute" },
  sheet: (maxHeight: number, paddingBottom: number) => ({ maxHeight, paddingBottom }),
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    padding: SCREEN_MARGIN_PT,
    paddingBottom: 10,
  },
  title: { flex: 1 },
  content: { gap: 12, padding: SCREEN_MARGIN_PT, paddingTop: 0 },
});
