/** Draws the app icon, the launch screen marks and the sample wallpaper into assets/brand. */
import { drawBlurred, drawElevated, drawRelief } from "./scenes/drawing/filters";
import { createProfile, traceArea, traceLine } from "./scenes/drawing/geometry";
import { mapSteps, mixColors, setAlpha } from "./scenes/drawing/interpolation";
import {
  defineGradient,
  defineVerticalGradient,
  drawClipped,
  drawGlow,
  drawGroup,
  drawMasked,
  fillPath,
  fillRectangle,
  fillScene,
  type Markup,
  rasterizeDrawing,
  strokePath,
} from "./scenes/drawing/svg";

const OUTPUT_DIRECTORY = "assets/brand";
const ICON_SIZE_PX = 1024;
const WALLPAPER_WIDTH_PX = 1170;
const WALLPAPER_HEIGHT_PX = 2535;
const WALLPAPER_BOTTOM_Y = 2300;

/** The mark is an inlaid tile in two pieces; the seam between them is a rising chart line. */
const TILE_OUTLINE =
  "M370 180H630C770 180 820 230 820 370V630C820 770 770 820 630 820H370C230 820 180 770 180 630V370C180 230 230 180 370 180Z";
const SEAM_LINE =
  "M140 690C310 690 310 505 415 505C480 505 490 565 555 565C670 565 660 340 860 340";
const SEAM_WIDTH_UNITS = 34;
const GLAZE_COLORS = "#ffa25e #f2622e #cc381c";
const DARK_STONE_COLORS = "#46413d #2a2725 #171514";
const LIGHT_STONE_COLORS = "#fdfbf7 #f0ebe3 #dcd4c8";

/** The pieces lie below the surface: their top edges are shaded, and their bottom edges are lit. */
function drawMark(upperPieceColors: string, edgeHighlightOpacity: number): Markup {
  const surface = [
    fillPath(`M-99-99V1099H1099V-99Z${TILE_OUTLINE}`, "#000"),
    strokePath(SEAM_LINE, "#000", SEAM_WIDTH_UNITS),
  ];
  const mask = [fillScene("#fff"), surface];
  return [
    drawGroup(
      { transform: "translate(1.5 5)", opacity: edgeHighlightOpacity },
      drawMasked(mask, fillScene("#fff")),
    ),
    drawMasked(
      mask,
      fillScene(defineGradient([300, 180], [520, 680], upperPieceColors)),
      fillPath(`${SEAM_LINE}V900H140Z`, defineGradient([700, 360], [480, 860], GLAZE_COLORS)),
      drawGroup({ transform: "translate(3 10)", opacity: 0.34 }, drawBlurred(7, surface)),
      drawGroup({ opacity: 0.4 }, drawBlurred(1.6, surface)),
    ),
  ];
}

function drawIcon(): Markup {
  return [
    fillScene(defineGradient([300, 0], [700, 1100], LIGHT_STONE_COLORS)),
    drawRelief(0.16, 0.5, 0.08),
    drawMark(DARK_STONE_COLORS, 1),
  ];
}

function drawWallpaper(): Markup {
  return [
    fillRectangle(
      [0, 0],
      1000,
      WALLPAPER_BOTTOM_Y,
      defineVerticalGradient(0, 1150, "#141a38 #2c2c58 #5c3c68 #9a4a48"),
    ),
    drawGlow([820, 1060], 760, "#c05834", 0.6, 440),
    mapSteps(6, (proximity, index) => {
      const baseY = 1040 + proximity ** 1.3 * 960;
      const crest = createProfile(
        (x) => baseY + Math.sin(x / (210 + index * 26) + index * 2.3 + 3.4) * (46 + index * 20),
      );
      const layer = traceArea(crest, WALLPAPER_BOTTOM_Y);
      const colors = `${mixColors("#7c4460 #40305c #1c2044", proximity)} ${mixColors("#443058 #1c1c40 #0a0c1e", proximity)}`;
      const rimLight = defineGradient([0, 0], [1000, 0], "#8c6cb422 #e0784c80");
      return [
        drawElevated(
          -22,
          setAlpha("#0a0c1e", proximity * 0.35),
          fillPath(layer, defineGradient([600, baseY - 100], [480, baseY + 300], colors)),
        ),
        drawClipped(
          layer,
          drawBlurred(22, strokePath(traceLine(crest), rimLight, 36, 0.7)),
          strokePath(traceLine(crest), rimLight, 3, 0.6),
        ),
      ];
    }),
  ];
}

void Promise.all([
  rasterizeDrawing("icon", drawIcon, ICON_SIZE_PX)
    .removeAlpha()
    .toFile(`${OUTPUT_DIRECTORY}/icon.png`),
  rasterizeDrawing("splash", () => drawMark(DARK_STONE_COLORS, 1), ICON_SIZE_PX).toFile(
    `${OUTPUT_DIRECTORY}/splash.png`,
  ),
  rasterizeDrawing("splash", () => drawMark(LIGHT_STONE_COLORS, 0.12), ICON_SIZE_PX).toFile(
    `${OUTPUT_DIRECTORY}/splash-dark.png`,
  ),
  rasterizeDrawing("wallpaper", drawWallpaper, WALLPAPER_WIDTH_PX, WALLPAPER_HEIGHT_PX)
    .jpeg({ quality: 95, mozjpeg: true, chromaSubsampling: "4:4:4" })
    .toFile(`${OUTPUT_DIRECTORY}/wallpaper.jpg`),
]);
