/** A decorative interface icon; the control that holds it carries the label. */
import Feather from "@expo/vector-icons/Feather";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";

import type { TextTone } from "../styles/themes";

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: TextTone };

export function Icon({ name, size = 18, tone = "primary" }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  return <Feather aria-hidden name={name} size={size} color={theme.text[tone]} />;
}
