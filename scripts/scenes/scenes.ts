/** The drawing function of each scene, by background id. */
import type { Markup } from "./drawing/svg";
import { COUNTRYSIDE_SCENES } from "./landscape/countryside";
import { DESERT_SCENES } from "./landscape/desert";
import { MOUNTAIN_SCENES } from "./landscape/mountains";
import { WATER_SCENES } from "./landscape/water";

export const SCENES: Record<string, () => Markup> = {
  ...MOUNTAIN_SCENES,
  ...WATER_SCENES,
  ...DESERT_SCENES,
  ...COUNTRYSIDE_SCENES,
};
