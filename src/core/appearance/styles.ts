/** The five styles: default typeface and colors, and the structure that layouts follow. */
import type { FontWeight, MarkShape } from "../render/nodes";
import type { DesignColors, StyleId } from "../schema/design";
import { PALETTE_COLORS } from "./palettes";

export type Style = {
  id: StyleId;
  name: string;
  fontId: string;
  colors: DesignColors;
  /** The default accent over a photo; it is pale enough for the scrim over a white photo. */
  photoAccent: string;
  margin: number;
  /** Horizontal alignment of the title and of a value that stands alone. */
  alignment: "start" | "center";
  valueWeight: FontWeight;
  labelWeight: FontWeight;
  /** Multiplies the font size of main values. */
  valueScale: number;
  hasAccentValues: boolean;
  markShape: MarkShape;
  /** Multiplies the thickness of bars, rings and lines. */
  thicknessScale: number;
  /** How rows and cells are set apart. */
  separator: "rule" | "panel" | "none";
  listMarker: "bullet" | "number" | "prompt";
};

const MINIMAL_STYLE: Style = {
  id: "minimal",
  name: "Minimal",
  fontId: "geist",
  colors: PALETTE_COLORS.Paper,
  photoAccent: "#c7e0ff",
  margin: 16,
  alignment: "start",
  valueWeight: "medium",
  labelWeight: "regular",
  valueScale: 1,
  hasAccentValues: false,
  markShape: "round",
  thicknessScale: 1,
  separator: "rule",
  listMarker: "bullet",
};

export const STYLES: Record<StyleId, Style> = {
  minimal: MINIMAL_STYLE,
  bold: {
    ...MINIMAL_STYLE,
    id: "bold",
    name: "Bold",
    fontId: "oswald",
    colors: PALETTE_COLORS.Sunflower,
    photoAccent: "#ffe066",
    valueWeight: "bold",
    labelWeight: "medium",
    valueScale: 1.3,
    markShape: "square",
    thicknessScale: 1.45,
    separator: "panel",
  },
  glass: {
    ...MINIMAL_STYLE,
    id: "glass",
    name: "Glass",
    fontId: "nunito",
    colors: PALETTE_COLORS.Twilight,
    photoAccent: "#b8f1ff",
    margin: 18,
    alignment: "center",
    separator: "panel",
  },
  editorial: {
    ...MINIMAL_STYLE,
    id: "editorial",
    name: "Editorial",
    fontId: "lora",
    colors: PALETTE_COLORS.Newsprint,
    photoAccent: "#ffdfba",
    valueWeight: "regular",
    markShape: "square",
    thicknessScale: 0.5,
    listMarker: "number",
  },
  terminal: {
    ...MINIMAL_STYLE,
    id: "terminal",
    name: "Terminal",
    fontId: "geist-mono",
    colors: PALETTE_COLORS.Phosphor,
    photoAccent: "#8cffb5",
    valueScale: 0.92,
    hasAccentValues: true,
    markShape: "segmented",
    thicknessScale: 1.1,
    separator: "none",
    listMarker: "prompt",
  },
};
