/** An activity indicator in one of the theme's text tones. */
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import type { TextTone } from "../styles/themes";

export function Spinner({ tone = "secondary" }: { tone?: TextTone }): ReactNode {
  const { theme } = useUnistyles();
  return <ActivityIndicator accessibilityLabel="Loading" color={theme.text[tone]} />;
}
