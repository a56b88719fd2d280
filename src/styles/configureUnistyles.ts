/** Registers the themes. It must be imported before any module that creates a stylesheet. */
import { StyleSheet } from "react-native-unistyles";

import { THEMES, type Theme } from "./themes";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({ themes: THEMES, settings: { adaptiveThemes: true } });
