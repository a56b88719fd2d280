/** Draws the app icon, the launch screen marks and the sample wallpaper into assets/brand. */
import sharp, { type Sharp } from "sharp";

import { drawBlurred, drawElevated, drawRelief } from "./scenes/drawing/filters";
import { createProfile, traceArea, traceLine } from "./scenes/drawing/geometry";
import { mapSteps, mixColors } from "./scenes/drawing/interpolation";
import {
  createDocument,
  defineGradient,
  defineVerticalGradient,
  drawAtPose,
  drawClipped,
  drawGlow,
  fillPath,
  fillRectangle,
  fillScene,
  type Markup,
  strokePath,
} from "./scenes/drawing/svg";

const OUTPUT_DIRECTORY = "assets/brand";
const ICON_SIZE_PX = 1024;
const WALLPAPER_WIDTH_PX = 1170;
const WALLPAPER_HEIGHT_PX = 2535;
const WALLPAPER_BOTTOM_Y = 2300;

/** The mark is a lowercase "i" of two tiles. */
const DOT_TILE =
  "M470 158Q500 128 530 158L617 245Q647 275 617 305L530 392Q500 422 470 392L383 305Q353 275 383 245Z";
const STEM_TILE =
  "M390 420Q390 384 416 410L452 446Q500 494 548 446L584 410Q610 384 610 420V790Q610 850 550 850H450Q390 850 390 790Z";
const DOT_COLORS = "#ff9a5c #ee5a2c #cc3a1c";
const DARK_STONE_COLORS = "#3c3835 #262321 #161413";
const LIGHT_STONE_COLORS = "#fdfbf7 #efeae2 #d9d1c5";

/** A tile set below the surface: the top edge shades it, and the bottom edge catches the light. */
function drawInlaidTile(outline: string, fill: string, edgeOpacity: number): Markup {
  const surface = `M0 0V1000H1000V0Z${outline}`;
  return [
    drawAtPose([1.5, 5, 0, 100], fillPath(outline, "#fff", edgeOpacity)),
    fillPath(outline, fill),
    drawClipped(
      outline,
      drawBlurred(6, drawAtPose([4, 13, 0, 100], fillPath(surface, "#1a0800", 0.5))),
      strokePath(outline, "#1a0800", 4, 0.3),
    ),
  ];
}

function drawMark(surfaceTone: "light" | "dark"): Markup {
  const [stemColors, edgeOpacity] =
    surfaceTone === "light" ? [DARK_STONE_COLORS, 1] : [LIGHT_STONE_COLORS, 0.2];
  return [
    drawInlaidTile(STEM_TILE, defineGradient([390, 400], [610, 850], stemColors), edgeOpacity),
    drawInlaidTile(DOT_TILE, defineGradient([430, 150], [570, 410], DOT_COLORS), edgeOpacity),
  ];
}

function drawIcon(): Markup {
  return [
    fillScene(defineGradient([300, 0], [700, 1100], LIGHT_STONE_COLORS)),
    drawMark("light"),
    drawRelief(0.12, 0.5, 0.16),
  ];
}

function drawWallpaper(): Markup {
  return [
    fillRectangle(
      [0, 0],
      1000,
      WALLPAPER_BOTTOM_Y,
      defineVerticalGradient(0, 1150, "#141a38 #2c2c58 #5c3c68 #a4544c"),
    ),
    drawGlow([820, 1060], 760, "#c8663c", 0.6, 440),
    mapSteps(6, (proximity, index) => {
      const baseY = 1040 + proximity ** 1.3 * 960;
      const crest = createProfile(
        (x) => baseY + Math.sin(x / (210 + index * 26) + index * 2.3 + 3.4) * (46 + index * 20),
      );
      const layer = traceArea(crest, WALLPAPER_BOTTOM_Y);
      const colors = `${mixColors("#7c4460 #40305c #1c2044", proximity)} ${mixColors("#443058 #1c1c40 #0a0c1e", proximity)}`;
      const rimLight = defineGradient([0, 0], [1000, 0], "#8c6cb422 #f08c6088");
      return [
        drawElevated(
          -22,
          "#0a0c1e33",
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

function rasterizeDrawing(drawContent: () => Markup, width = ICON_SIZE_PX, height = width): Sharp {
  return sharp(createDocument("brand", drawContent, width, height));
}

void Promise.all([
  rasterizeDrawing(drawIcon).removeAlpha().toFile(`${OUTPUT_DIRECTORY}/icon.png`),
  rasterizeDrawing(() => drawMark("light")).toFile(`${OUTPUT_DIRECTORY}/splash.png`),
  rasterizeDrawing(() => drawMark("dark")).toFile(`${OUTPUT_DIRECTORY}/splash-dark.png`),
  rasterizeDrawing(drawWallpaper, WALLPAPER_WIDTH_PX, WALLPAPER_HEIGHT_PX)
    .jpeg({ quality: 95, mozjpeg: true, chromaSubsampling: "4:4:4" })
    .toFile(`${OUTPUT_DIRECTORY}/wallpaper.jpg`),
]);
