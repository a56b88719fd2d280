/** Pill buttons: one with a text label, and a round one with only an icon. */
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import type { TextTone } from "../styles/themes";
import { RADIUS_PT, TOUCH_TARGET_PT } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = {
  primary: "onAction",
  secondary: "primary",
  plain: "primary",
  destructive: "danger",
} as const satisfies Record<string, TextTone>;

type ButtonVariant = keyof typeof TONES;

type BaseProps = Omit<TouchableProps, "children"> & { label: string; variant?: ButtonVariant };

type ButtonProps = BaseProps & { icon?: IconName; isBusy?: boolean; isCompact?: boolean };

export function Button({
  label,
  variant = "primary",
  icon,
  isBusy = false,
  isCompact = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : onPress}
      style={[styles.pill(variant), isCompact ? styles.compact : styles.regular, style]}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={17} tone={tone} />}
      <AppText variant={isCompact ? "label" : "headline"} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  label,
  variant = "secondary",
  icon,
  style,
  ...props
}: BaseProps & { icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.pill(variant), styles.round, style]}>
      <Icon name={icon} size={19} tone={TONES[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: (variant: ButtonVariant) => ({
    alignItems: "center",
    backgroundColor:
      variant === "plain"
        ? "transparent"
        : theme.surface[variant === "primary" ? "action" : "control"],
    borderColor: variant === "plain" ? "transparent" : theme.border.hairline,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.pill,
    borderWidth: variant === "primary" ? 0 : 1,
    flexDirection: "row",
    gap: 7,
    justifyContent: "center",
  }),
  regular: { minHeight: 52, paddingHorizontal: 22, paddingVertical: 8 },
  compact: { minHeight: TOUCH_TARGET_PT, paddingHorizontal: 16, paddingVertical: 6 },
  round: { height: TOUCH_TARGET_PT, width: TOUCH_TARGET_PT },
  label: { flexShrink: 1, textAlign: "center" },
}));
