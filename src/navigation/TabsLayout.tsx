/** The three tabs and their pill-shaped tab bar. */
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { Icon, type IconName } from "../components/Icon";
import { TAB_ROLE, Touchable } from "../components/Touchable";
import { TransitionOverlay } from "../components/TransitionOverlay";
import { MAX_COMPACT_FONT_SCALE, RADIUS_PT, SCREEN_MARGIN_PT } from "../styles/tokens";
import { renderInErrorBoundary } from "./ScreenErrorBoundary";

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: "index", label: "Library", icon: "grid" },
  { routeName: "connections", label: "Connections", icon: "link" },
  { routeName: "settings", label: "Settings", icon: "sliders" },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={styles.bar(insets.bottom)}>
      <View role="tablist" style={styles.pill}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const tone = isSelected ? "primary" : "secondary";
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab(isSelected)}
            >
              <Icon name={icon} size={19} tone={tone} />
              <AppText
                variant="label"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <TransitionOverlay />
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenLayout={renderInErrorBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    backgroundColor: theme.canvas,
    paddingBottom: Math.max(bottomInset - 8, 10),
    paddingHorizontal: SCREEN_MARGIN_PT,
    paddingTop: 8,
  }),
  pill: {
    backgroundColor: theme.surface.raised,
    borderColor: theme.border.hairline,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.pill,
    borderWidth: 1,
    flexDirection: "row",
    padding: 4,
  },
  tab: (isSelected: boolean) => ({
    alignItems: "center",
    backgroundColor: isSelected ? theme.surface.sunken : "transparent",
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.pill,
    flex: 1,
    gap: 2,
    justifyContent: "center",
    minHeight: 52,
  }),
  label: { fontSize: 12, lineHeight: 15 },
}));
