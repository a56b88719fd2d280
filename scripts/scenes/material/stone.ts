/** Stone, sand and ceramic surfaces. */
import {
  drawBlurred,
  drawDistorted,
  drawElevated,
  drawNoise,
  drawRelief,
} from "../drawing/filters";
import {
  createBlob,
  createProfile,
  createSpine,
  createVoronoiCells,
  getTaper,
  movePoint,
  type Point,
  type Pose,
  samplePoint,
  scatterPoints,
  traceArea,
  traceClosedCurve,
  traceLine,
  traceOutline,
  tracePolygon,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors } from "../drawing/interpolation";
import { drawSurface } from "../drawing/mesh";
import { sampleColor, sampleNoise, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineRadialGradient,
  drawAtPose,
  drawClipped,
  drawGlow,
  drawGroup,
  drawMasked,
  fillPath,
  fillScene,
  type Markup,
  strokePath,
} from "../drawing/svg";

/** An irregular vein of varying width, with `branchDepth` levels of thinner branches. */
function traceVein(pose: Pose, width: number, branchDepth: number): string {
  const noiseY = sampleRange(0, 99);
  const getOffset = (progress: number): number =>
    sampleNoise((progress * pose[3]) / 520, noiseY, 6) * 38;
  const spine = createSpine(pose, sampleRange(-20, 20), 300).map((node) => ({
    ...node,
    point: movePoint(node.point, node.angle + 90, getOffset(node.progress) - getOffset(0)),
  }));
  const branches = mapSteps(branchDepth > 0 ? 2 : 0, (side) => {
    const { point, angle } = spine[Math.round(sampleRange(70, 130) + side * 70)];
    return traceVein(
      [...point, angle + (side ? 1 : -1) * sampleRange(25, 55), pose[3] * 0.55],
      width * 0.6,
      branchDepth - 1,
    );
  });
  const getHalfWidth = (progress: number): number =>
    (width / 2) *
    getTaper(progress, 0.4) ** 0.5 *
    Math.exp(sampleNoise(progress * 9, noiseY + 5, 3) * 0.6);
  return traceOutline(spine, getHalfWidth) + branches.join("");
}

function drawMarble(): Markup {
  const traceVeins = (startXs: number[], width: number): string =>
    startXs.map((x) => traceVein([x, -150, 122, 1700], width, 0)).join("");
  const veins = traceVeins([1090, 1190, 1500], 13);
  const hairlines = createVoronoiCells(scatterPoints(260, 30)).map(tracePolygon).join("");
  const breccia = drawDistorted(
    0.012,
    70,
    drawGroup(
      { transform: "translate(500 500) rotate(122) scale(2.2 1.1) translate(-500 -500)" },
      strokePath(hairlines, "#989ca8", 1.3, 0.7),
    ),
  );
  return [
    fillScene("#f8f7f4"),
    drawAtPose([760, -520, 55, 160], drawNoise("0.002 0.005", "#c8c8cc55", 2.6, 7)),
    drawMasked(
      [fillScene("#222"), drawBlurred(44, strokePath(veins, "#fff", 110))],
      drawNoise(0.011, "#b0b2bc99", 3.4, 7),
      breccia,
    ),
    drawBlurred(1.6, drawDistorted(0.016, 110, fillPath(veins, "#a0a2ac", 0.45))),
    drawBlurred(
      0.6,
      drawDistorted(
        0.02,
        30,
        fillPath(traceVeins([1130, 1460], 4), "#9498a4", 0.8),
        fillPath(traceVeins([1240], 5), "#cca458", 0.9),
      ),
    ),
  ];
}

function drawTerrazzo(): Markup {
  const drawChip = (center: Point, radius: number, opacity: number): Markup => {
    const [rotation, cornerCount] = [sampleRange(0, 360), Math.round(sampleRange(4, 6))];
    const corners = mapSteps(cornerCount, (_, index) =>
      movePoint(
        center,
        rotation + ((index + sampleRange(-0.3, 0.3)) * 360) / cornerCount,
        radius * sampleRange(0.6, 1.15),
      ),
    );
    return fillPath(
      tracePolygon(corners),
      sampleColor("#e89070 #f2bca4 #ecbc64 #94b4a0 #fffdf8 #d8c8b8 #94a8bc #f2bca4"),
      opacity,
    );
  };
  const getProminence = ([x, y]: Point): number =>
    getFalloff(Math.hypot(1050 - x, (y - 620) * 0.45), 520);
  return [
    fillScene("#f6ece2"),
    drawNoise(0.25, "#dcc8b444"),
    drawDistorted(
      0.04,
      7,
      mapSteps(1100, () => drawChip(samplePoint(), sampleRange(1.5, 6), 0.55)),
      scatterPoints(4000, 76).map((center) =>
        drawChip(
          center,
          (17 + getProminence(center) * 52) * sampleRange(0.55, 1.1),
          0.45 + getProminence(center) * 0.8,
        ),
      ),
    ),
    drawNoise(0.05, "#f8f0e840"),
  ];
}

function drawGlazedTile(): Markup {
  const outline = "M-100 0A100 100 0 0 1 100 0A100 100 0 0 0 0 100A100 100 0 0 0-100 0Z";
  const tiles = mapSteps(12, (_, rowIndex) =>
    mapSteps(7, (_progress, columnIndex) => {
      const [x, y] = [columnIndex * 200 + (rowIndex % 2) * 100, rowIndex * 100 - 30];
      const exposure = getFalloff(Math.hypot(x - 860, y - 420), 620);
      const glaze = mixColors(
        `#052c34 ${sampleColor("#00685c #006468 #08705c #045870")}`,
        0.12 + exposure * sampleRange(0.5, 0.9),
      );
      return drawAtPose(
        [x, y, 0, 100],
        fillPath(
          outline,
          defineRadialGradient([sampleRange(-30, 30), -50], 230, `${glaze} #021c24`),
        ),
        fillPath("M-100 0A100 100 0 0 1 60-80A118 118 0 0 0-100 0Z", "#3c9488", exposure * 0.45),
        drawGlow([sampleRange(-40, -10), -52], 44, "#38907c", exposure * 0.5, 26),
        strokePath(outline, "#021418", 8, 0.2 + exposure * 0.6),
        strokePath(outline, mixColors("#143030 #a8681c", exposure), 3),
      );
    }),
  );
  return [tiles, drawNoise(0.022, "#02202833")];
}

function drawKintsugi(): Markup {
  const crackle = createVoronoiCells(scatterPoints(700, 14)).map(tracePolygon).join("");
  const seams = traceVein([640, -120, 76, 1500], 11, 1) + traceVein([1120, 330, 140, 1300], 9, 0);
  return [
    fillScene(defineRadialGradient([260, 280], 1050, "#e6f2ea #cde4d9 #9cc8bc")),
    drawNoise(0.005, "#8cc0b444"),
    drawDistorted(0.02, 12, strokePath(crackle, "#78a89c", 1, 0.24)),
    drawElevated(2, "#6c5818aa", fillPath(seams, "#d8a430")),
    drawClipped(
      seams,
      drawNoise(0.018, "#fff0a8", 5),
      drawAtPose([2, 2, 0, 100], strokePath(seams, "#fff4c4", 1.4, 0.7)),
    ),
  ];
}

function drawPebble(center: Point, radius: number): Markup {
  const outline = traceClosedCurve(
    createBlob([0, 0], radius, 0.12).map(([x, y]) => [
      center[0] + x * 1.15,
      center[1] + y * 0.8 - x * 0.25,
    ]),
  );
  const fill = defineRadialGradient(
    movePoint(center, -125, radius * 0.5),
    radius * 1.6,
    "#ccccc8 #c0c0be #a4a6a8 #888c94",
  );
  return [
    drawElevated(radius * 0.18, "#6c6050cc", fillPath(outline, fill)),
    drawClipped(outline, drawRelief(0.05, 2, 0.2), drawNoise(0.03, "#84888866")),
  ];
}

function drawRakedSand(): Markup {
  const getHeight = (x: number, y: number): number => {
    const distance = Math.min(Math.hypot(x - 800, y - 480), Math.hypot(x - 610, y - 880) + 120);
    const phase = distance < 270 ? Math.max(distance, 90) : y + Math.sin(x / 210) * 16;
    return (
      Math.cos(((phase + sampleNoise(x / 90, y / 90)) * Math.PI) / 15) *
      (1 + getFalloff(x - 850, 480) * 3)
    );
  };
  return [
    drawSurface(getHeight, (slope, [x, y]) =>
      mixColors("#bcac94 #e8dfd0 #fffaf0", 0.62 + slope * 0.42 - (x + y) / 11000),
    ),
    drawRelief(0.22, 1, 0.15),
    drawPebble([800, 478], 76),
    drawPebble([610, 878], 42),
  ];
}

function drawSlate(): Markup {
  const layers = mapSteps(9, (progress, index) => {
    const edge = createProfile(
      (x) => 1560 - progress ** 0.9 * 900 - x * 0.72 + sampleNoise(x / 420, index * 3, 6) * 52,
      500,
    );
    const fill = defineGradient(
      [100, 200],
      [1000, 800],
      `#1c2128 ${sampleColor("#303a46 #38424c #2a343e #3c4048")}`,
    );
    return [
      drawElevated(6, "#04060acc", fillPath(traceArea(edge, -400), fill)),
      strokePath(traceLine(edge), defineGradient([0, 0], [1000, 0], "#58647022 #606c7c"), 1.5, 0.8),
    ];
  });
  return [
    fillScene("#2a323c"),
    layers,
    drawAtPose([-520, 260, -36, 150], drawNoise("0.003 0.02", "#54647433", 3, 6)),
    drawRelief("0.012 0.02", 6, 0.16),
  ];
}

export const STONE_SCENES = {
  marble: drawMarble,
  terrazzo: drawTerrazzo,
  "glazed-tile": drawGlazedTile,
  kintsugi: drawKintsugi,
  "raked-sand": drawRakedSand,
  slate: drawSlate,
};
