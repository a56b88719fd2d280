/** The frame of every screen: the canvas, the safe areas, the header and an optional footer. */
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { SCREEN_MARGIN_PT } from "../styles/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { goBack } from "./goBack";
import { TransitionOverlay } from "./TransitionOverlay";

/** Only a display with Display Zoom is narrower. */
const MIN_REGULAR_WIDTH_PT = 375;

type ScreenProps = {
  title: string;
  /** A tab has a large title and no Back button, and the tab bar owns its bottom inset. */
  isTab?: boolean;
  /** Controls at the trailing edge of the header. */
  actions?: ReactNode;
  /** The screen's main action, fixed below the content. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({
  title,
  isTab = false,
  actions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH_PT;
  return (
    <View style={styles.screen(insets.top, isTab ? 0 : insets.bottom)}>
      <View style={styles.header(isNarrow)}>
        {!isTab && <IconButton label="Back" icon="chevron-left" onPress={goBack} />}
        <AppText
          role="heading"
          variant={isTab ? "display" : "title"}
          numberOfLines={1}
          style={[styles.title, isNarrow && !isTab && styles.narrowTitle]}
        >
          {title}
        </AppText>
        <View style={styles.actions(isNarrow)}>{actions}</View>
      </View>
      <View style={styles.content}>{children}</View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
      {!isTab && <TransitionOverlay />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number, paddingBottom: number) => ({
    backgroundColor: theme.canvas,
    flex: 1,
    paddingBottom,
    paddingTop,
  }),
  header: (isNarrow: boolean) => ({
    alignItems: "center",
    flexDirection: "row",
    gap: isNarrow ? 7 : 12,
    minHeight: 60,
    paddingHorizontal: SCREEN_MARGIN_PT,
  }),
  title: { flex: 1 },
  narrowTitle: { fontSize: 17 },
  actions: (isNarrow: boolean) => ({
    alignItems: "center",
    flexDirection: "row",
    gap: isNarrow ? 4 : 8,
  }),
  content: { flex: 1 },
  footer: {
    borderTopColor: theme.border.hairline,
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN_PT,
    paddingVertical: 10,
  },
}));
