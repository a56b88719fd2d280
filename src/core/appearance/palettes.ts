/** Coordinated text, background and accent colors. Text and accent reach 4.5:1 in each. */
import type { DesignColors } from "../schema/design";

export const PALETTE_COLORS = {
  Paper: { fg: "#16171a", bg: "#ffffff", accent: "#1c5be8" },
  Graphite: { fg: "#f7f7f8", bg: "#1c1c1f", accent: "#ffb340" },
  Newsprint: { fg: "#211b16", bg: "#f7f1e5", accent: "#ab3420" },
  Phosphor: { fg: "#e2f7e7", bg: "#0b100d", accent: "#4ee585" },
  Sunflower: { fg: "#1b1503", bg: "#ffd335", accent: "#a11f05" },
  Twilight: { fg: "#ffffff", bg: "#221a7d", accent: "#9be4ff" },
  Sage: { fg: "#14261b", bg: "#e2ecdf", accent: "#226b41" },
  Forest: { fg: "#f3f8ec", bg: "#12352a", accent: "#c5ec6d" },
  Blush: { fg: "#38121f", bg: "#fde8e8", accent: "#b81f55" },
  Plum: { fg: "#fdf0f7", bg: "#3a1436", accent: "#ff9dc0" },
  Glacier: { fg: "#0c2436", bg: "#e1f1fa", accent: "#08639e" },
  Cobalt: { fg: "#ffffff", bg: "#1638d6", accent: "#ffe066" },
  Lilac: { fg: "#22163d", bg: "#eee8fd", accent: "#6535d4" },
  Ember: { fg: "#ffffff", bg: "#b52314", accent: "#ffe3a1" },
  Apricot: { fg: "#33180a", bg: "#ffe3c9", accent: "#a63c06" },
  Midnight: { fg: "#eef3ff", bg: "#0c1630", accent: "#6fb4ff" },
} satisfies Record<string, DesignColors>;

type Palette = { name: string; colors: DesignColors };

export const PALETTES: Palette[] = Object.entries(PALETTE_COLORS).map(([name, colors]) => ({
  name,
  colors,
}));
