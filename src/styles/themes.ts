/** The interface's semantic colors. A design's own colors never come from a theme. */

const lightTheme = {
  canvas: "#EFEDEA",
  surface: {
    raised: "#FFFFFF",
    sheet: "#F6F5F3",
    control: "rgba(255, 255, 255, 0.6)",
    sunken: "rgba(41, 33, 26, 0.06)",
    selected: "#FFFFFF",
    action: "#171412",
  },
  border: { hairline: "rgba(41, 33, 26, 0.11)", strong: "#8A827B" },
  text: {
    primary: "#171412",
    secondary: "#655E58",
    onAction: "#FFFFFF",
    success: "#17703B",
    warning: "#8F4A06",
    danger: "#B3261E",
  },
  statusFill: { success: "#E1F1E5", warning: "#FBEED5", danger: "#FBE6E3" },
  syntax: { key: "#1F4F9E", string: "#17703B", number: "#8F4A06", keyword: "#8A2E9B" },
  scrim: "rgba(23, 20, 18, 0.4)",
  shadow: {
    control: "0 1px 3px rgba(23, 20, 18, 0.12)",
    widget: "0 6px 20px rgba(23, 20, 18, 0.12)",
  },
};

export type Theme = typeof lightTheme;
export type TextTone = keyof Theme["text"];

/** Shares no text color with the light theme: React would skip an update that Unistyles has outdated. */
const darkTheme: Theme = {
  canvas: "#1A1817",
  surface: {
    raised: "#2A2725",
    sheet: "#211F1D",
    control: "rgba(255, 246, 238, 0.07)",
    sunken: "rgba(255, 246, 238, 0.07)",
    selected: "#4A4541",
    action: "#F5F1EC",
  },
  border: { hairline: "rgba(255, 246, 238, 0.11)", strong: "#857D76" },
  text: {
    primary: "#F5F1EC",
    secondary: "#B3ABA4",
    onAction: "#1A1817",
    success: "#6FD397",
    warning: "#F3BD5B",
    danger: "#FF958B",
  },
  statusFill: { success: "#1D3325", warning: "#3A2E17", danger: "#40221F" },
  syntax: { key: "#93B9FA", string: "#86D6A4", number: "#F3BD5B", keyword: "#DDA4EC" },
  scrim: "rgba(0, 0, 0, 0.6)",
  shadow: {
    control: "0 1px 3px rgba(0, 0, 0, 0.4)",
    widget: "0 0 0 1px rgba(255, 246, 238, 0.08)",
  },
};

export const THEMES = { light: lightTheme, dark: darkTheme };
