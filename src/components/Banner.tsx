/** An inline status message, with an optional action that resolves it. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RADIUS_PT, TOUCH_TARGET_PT } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const ICONS = {
  secondary: "info",
  success: "check-circle",
  warning: "alert-triangle",
  danger: "alert-circle",
} as const satisfies Record<string, IconName>;

type BannerTone = keyof typeof ICONS;

type BannerProps = {
  tone?: BannerTone;
  icon?: IconName;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({
  tone = "secondary",
  icon,
  message,
  detail,
  action,
}: BannerProps): ReactNode {
  useAnnouncement(tone === "danger" ? message : null);
  return (
    <View role="alert" style={styles.banner(tone)}>
      <View style={styles.icon}>
        <Icon name={icon ?? ICONS[tone]} size={16} tone={tone} />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{message}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone: BannerTone) => ({
    backgroundColor: tone === "secondary" ? theme.surface.sunken : theme.statusFill[tone],
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.field,
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
  }),
  icon: { paddingTop: 14 },
  text: { flex: 1, gap: 2, paddingVertical: 12 },
  action: {
    alignItems: "flex-end",
    justifyContent: "center",
    maxWidth: "40%",
    minWidth: TOUCH_TARGET_PT,
  },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
}));
