/** Interface text in one of the type styles and one of the theme's text tones. */
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { TextTone } from "../styles/themes";
import { MAX_FONT_SCALE, TYPE_STYLES } from "../styles/tokens";

type TextVariant = keyof typeof TYPE_STYLES;

type AppTextProps = TextProps & { variant?: TextVariant; tone?: TextTone };

export function AppText({
  variant = "body",
  tone = "primary",
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text(variant, tone), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, tone: TextTone) => ({
    ...TYPE_STYLES[variant],
    color: theme.text[tone],
  }),
}));
