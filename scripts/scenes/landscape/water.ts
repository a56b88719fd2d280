/** Landscapes with a sea, a lake or a harbor. */
import {
  drawBlurred,
  drawDistorted,
  drawElevated,
  drawNoise,
  drawRelief,
} from "../drawing/filters";
import {
  createProfile,
  createVoronoiCells,
  movePoint,
  type Point,
  type Pose,
  scatterPoints,
  traceArea,
  traceClosedCurve,
  traceLine,
  tracePolygon,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors } from "../drawing/interpolation";
import { sampleColor, sampleNoise, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineVerticalGradient,
  drawAtPose,
  drawClipped,
  drawGlow,
  drawGroup,
  drawMasked,
  fillCircle,
  fillPath,
  fillRectangle,
  fillScene,
  type Markup,
  strokePath,
} from "../drawing/svg";
import { drawBirds, drawForest, drawRidge, drawRipples, drawSky, drawStars } from "./elements";

/** Draws `scenery` above `horizonY`, and its reflection under a gradient of `waterColors`. */
function drawReflected(horizonY: number, waterColors: string, ...scenery: Markup[]): Markup {
  const mirrored = drawGroup({ transform: `matrix(1 0 0 -1 0 ${horizonY * 2})` }, scenery);
  const water = `M0 ${horizonY}H1000V1000H0Z`;
  return [
    scenery,
    drawClipped(water, mirrored, drawBlurred("2 1", drawDistorted("0.006 0.13", 34, mirrored))),
    fillPath(water, defineVerticalGradient(horizonY, 1000, waterColors)),
  ];
}

function drawEmberSea(): Markup {
  const headland = createProfile(
    (x) => 566 - getFalloff(x + 40, 300) * (105 + sampleNoise(x / 150, 3, 5) * 20),
  );
  return [
    drawSky(560, "#120a34 #260c44 #4c0e48 #7c1038"),
    drawGlow([720, 520], 520, "#9c1428", 0.7, 280),
    fillCircle([720, 470], 128, defineVerticalGradient(340, 580, "#e03000 #e01810 #c00a38")),
    drawNoise(
      "0.0016 0.022",
      defineVerticalGradient(0, 560, "#3a125c66 #7a165099 #3c0c4288 #3c0c4200"),
      5,
    ),
    fillPath(traceArea(headland), defineGradient([0, 0], [520, 0], "#1c0830 #4c0c38")),
    fillRectangle(
      [0, 560],
      1000,
      440,
      defineVerticalGradient(560, 1000, "#420c3a #220a36 #0e0828"),
    ),
    drawGlow([720, 600], 240, "#a01428", 0.45, 60),
    drawRipples(560, 720, 3000, "#140828 #480e44 #a01230 #d83a08"),
    drawBirds([470, 400], 4, "#1c0628"),
  ];
}

function drawParasol(pose: Pose, color: string): Markup {
  const center: Point = [0, 0];
  const panels = mapSteps(10, (_, index) => {
    const panel = tracePolygon([
      center,
      movePoint(center, index * 36, 100),
      movePoint(center, index * 36 + 36, 100),
    ]);
    return fillPath(
      panel,
      mixColors(
        `${color} #fff`,
        (index % 2 ? 0.15 : 0.85) - Math.cos((index / 5) * Math.PI) * 0.15,
      ),
    );
  });
  const towel = [
    fillRectangle([-210, 10], 170, 76, "#fffdf8"),
    strokePath("M-190 14V82M-170 14V82", color, 8),
  ];
  return [
    drawAtPose(pose, towel),
    drawElevated(9, "#b08c62cc", drawAtPose(pose, panels, fillCircle(center, 7, "#fff"))),
  ];
}

function drawShoreline(): Markup {
  const createWaveFront = (baseX: number): Point[] =>
    createProfile(
      (y) =>
        baseX -
        (y - 500) * 0.36 +
        sampleNoise(y / 420, baseX / 260) * 36 +
        Math.abs(sampleNoise(y / 190, baseX, 3)) * 26,
    ).map(([y, x]) => [x, y]);
  const traceSea = (front: Point[]): string => tracePolygon([...front, [-50, 1050], [-50, -50]]);
  const foamCells = createVoronoiCells(scatterPoints(1100, 17)).map(
    (cell) =>
      tracePolygon(cell) + traceClosedCurve(cell.flatMap((point) => [point, point]).reverse()),
  );
  const foam = drawDistorted(
    0.016,
    60,
    fillPath(foamCells.join(""), "#fff"),
    strokePath(foamCells.join(""), "#fff", 2.2),
  );
  const fronts = [createWaveFront(730), createWaveFront(520)];
  return [
    fillScene("#f9e8c9"),
    drawRelief(0.02, 3, 0.1),
    drawBlurred(7, fillPath(traceSea(createWaveFront(785)), "#e6cba2", 0.8)),
    drawClipped(
      traceSea(fronts[0]),
      fillScene(defineGradient([-40, 220], [750, 505], "#1fb0d4 #2fc3d4 #62d8d2 #a8e8d6 #e4e6c8")),
      drawNoise(0.005, "#12a8c455"),
      drawMasked(
        [
          fillScene("#2c2c2c"),
          drawBlurred(
            30,
            fronts.map((front) =>
              strokePath(traceLine(front.map(([x, y]) => [x - 44, y])), "#fff", 120),
            ),
          ),
        ],
        foam,
      ),
    ),
    drawClipped(
      traceSea(fronts[0]),
      fronts.map((front) =>
        drawClipped(
          traceSea(front),
          drawBlurred(20, strokePath(traceLine(front), "#fff", 60, 0.55)),
        ),
      ),
    ),
    fronts.map((front, index) =>
      drawElevated(
        4,
        "#4aa8a866",
        drawDistorted(0.05, 26, strokePath(traceLine(front), "#fff", 17 - index * 8, 0.95)),
      ),
    ),
    drawParasol([925, 500, 18, 33], "#ff8a70"),
    drawParasol([885, 640, 4, 33], "#ffc23d"),
  ];
}

function drawMoonLake(): Markup {
  const moon: Point = [760, 352];
  return [
    drawReflected(
      610,
      "#1c3a9a44 #0a1648cc #050a26",
      drawSky(600, "#050926 #08123e #102270 #3050c8"),
      drawStars(260, 480),
      drawGlow(moon, 260, "#2444b0", 0.35),
      fillCircle(moon, 62, "#142a7c"),
      drawMasked(
        [fillCircle(moon, 63, "#fff"), fillCircle(movePoint(moon, -150, 26), 58, "#000")],
        fillScene("#3c70ff"),
      ),
      drawRidge(550, 105, 900, "#12226a #2240a0"),
      drawRidge(595, 70, 800, "#0a1650 #1a348c"),
      drawForest((x) => 606 + getFalloff(x - 660, 260) * 105, 84, "#050b2c"),
    ),
    drawGroup({ opacity: 0.75 }, drawRipples(610, moon[0], 900, "#08123c #162c80 #2448c8 #3c70ff")),
    drawGlow([560, 608], 560, "#2c4cb4", 0.55, 26),
  ];
}

function drawBuilding(x: number, height: number, fill: string, windowOpacity: number): Markup {
  const columnCount = Math.round(sampleRange(3, 6));
  const [width, top] = [columnCount * 10 + 6, 700 - height];
  const occupancy = sampleRange(0.2, 0.7);
  return [
    fillRectangle([x, top], width, height, fill),
    fillRectangle([x + 8, top - height * 0.06], width - 16, height, fill),
    height > 240
      ? fillPath(`M${x + width / 2} ${top - height * 0.26}l4 ${height * 0.26}h-8Z`, fill)
      : [],
    mapSteps(height / 14 - 1, (_, rowIndex) =>
      mapSteps(columnCount, (_progress, columnIndex) =>
        sampleRange(0, 1) < occupancy
          ? fillRectangle(
              [x + 5 + columnIndex * 10, top + 8 + rowIndex * 14],
              6,
              7,
              sampleColor("#c06000 #b84a10 #8a3a20 #3c50c0"),
              windowOpacity,
            )
          : [],
      ),
    ),
  ];
}

function drawSkyline(): Markup {
  return drawReflected(
    700,
    "#2a104c55 #0a0624ee",
    drawSky(700, "#0d0c38 #1d1458 #42187a #8c1a6c #c42c30"),
    drawStars(90, 320),
    drawNoise("0.0018 0.014", defineVerticalGradient(100, 640, "#8c247800 #9c247877 #40145c55"), 4),
    mapSteps(3, (proximity) => {
      const fill = defineVerticalGradient(
        350,
        720,
        `${mixColors("#3c1670 #0c0828", proximity)} ${mixColors("#861c5c #140a30", proximity)}`,
      );
      return mapSteps(23 - proximity * 4, (progress) => {
        const x = progress * 1000 - sampleRange(10, 40);
        const height =
          (95 - proximity * 40 + getFalloff(x - 780, 220) * 270) * sampleRange(0.45, 1.05);
        return drawBuilding(x, height, fill, proximity);
      });
    }),
  );
}

export const WATER_SCENES = {
  "ember-sea": drawEmberSea,
  shoreline: drawShoreline,
  "moon-lake": drawMoonLake,
  skyline: drawSkyline,
};
