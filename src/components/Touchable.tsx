/** The base of every control: a button that dims while pressed or disabled. */
import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** iOS has no accessibility trait for a tab, so VoiceOver needs it to be a button. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
