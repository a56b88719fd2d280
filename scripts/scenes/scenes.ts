/** The drawing function of each scene, by background id. */
import { LIGHT_SCENES } from "./abstract/light";
import { PRINT_SCENES } from "./abstract/print";
import { BRANCH_SCENES } from "./botanical/branches";
import { FLOWER_SCENES } from "./botanical/flowers";
import { FOLIAGE_SCENES } from "./botanical/foliage";
import { LEAF_SCENES } from "./botanical/leaves";
import { POND_SCENES } from "./botanical/pond";
import type { Markup } from "./drawing/svg";
import { COUNTRYSIDE_SCENES } from "./landscape/countryside";
import { DESERT_SCENES } from "./landscape/desert";
import { MOUNTAIN_SCENES } from "./landscape/mountains";
import { WATER_SCENES } from "./landscape/water";
import { FABRIC_SCENES } from "./material/fabric";
import { POLISHED_SCENES } from "./material/polished";
import { STONE_SCENES } from "./material/stone";

export const SCENES: Record<string, () => Markup> = {
  ...MOUNTAIN_SCENES,
  ...WATER_SCENES,
  ...DESERT_SCENES,
  ...COUNTRYSIDE_SCENES,
  ...FOLIAGE_SCENES,
  ...POND_SCENES,
  ...LEAF_SCENES,
  ...BRANCH_SCENES,
  ...FLOWER_SCENES,
  ...LIGHT_SCENES,
  ...PRINT_SCENES,
  ...STONE_SCENES,
  ...FABRIC_SCENES,
  ...POLISHED_SCENES,
};
