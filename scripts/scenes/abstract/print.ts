/** Abstract scenes in the manner of print, paint and cut paper. */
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
  movePoint,
  type Point,
  samplePoint,
  traceArea,
  traceClosedCurve,
  traceLine,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors } from "../drawing/interpolation";
import { sampleColor, sampleNoise, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineRadialGradient,
  drawAtPose,
  drawBlended,
  drawGroup,
  fillCircle,
  fillPath,
  fillRectangle,
  fillScene,
  type Markup,
  strokePath,
  traceEllipse,
} from "../drawing/svg";

function drawBauhaus(): Markup {
  const [coral, yellow, blue, pink, cream, green] = [
    "#fa7c58",
    "#fac038",
    "#74a4ec",
    "#f8c4b4",
    "#f8efdc",
    "#78bca0",
  ];
  const quarter = "M-50-50A100 100 0 0 1 50 50H-50Z";
  const halves = "M-50 0A50 50 0 0 1 50 0ZM-50 50A50 50 0 0 1 50 50Z";
  const lens = "M-50-50A100 100 0 0 1 50 50A100 100 0 0 1-50-50Z";
  const stripes = mapSteps(5, (_, index) => `M-50 ${index * 20 - 50}h100v10h-100Z`).join("");
  const disc = traceEllipse([0, 0], 34);
  const cells: [
    column: number,
    row: number,
    shape: string,
    angle: number,
    fill: string,
    backdrop: string,
  ][] = [
    [3, 0, lens, 90, pink, "none"],
    [4, 0, stripes, 90, blue, "none"],
    [5, 0, quarter, 180, yellow, coral],
    [4, 1, quarter, 270, yellow, "none"],
    [5, 1, disc, 0, cream, green],
    [4, 2, quarter, 270, coral, "none"],
    [5, 2, halves, 0, cream, blue],

    [4, 3, lens, 0, blue, pink],
    [5, 3, quarter, 90, yellow, "none"],
    [4, 4, halves, 180, yellow, "none"],
    [5, 4, disc, 0, coral, pink],
    [2, 5, quarter, 270, pink, "none"],
    [3, 5, halves, 90, green, "none"],
    [4, 5, quarter, 0, cream, yellow],
    [5, 5, lens, 90, cream, blue],
  ];
  const cellSize = 1000 / 6;
  return [
    fillScene("#f5ead6"),
    fillCircle([cellSize, cellSize * 2], cellSize * 2, "#f0e0c4", 0.6),
    cells.map(([column, row, shape, angle, fill, backdrop]) =>
      drawAtPose(
        [(column + 0.5) * cellSize, (row + 0.5) * cellSize, angle, cellSize],
        fillRectangle([-50, -50], 100, 100, backdrop),
        fillPath(shape, fill),
      ),
    ),
    drawNoise(0.25, "#f5ead622", 5, 2),
  ];
}

function drawPaperWaves(): Markup {
  return [
    fillScene(defineGradient([0, 0], [700, 600], "#0a1258 #101c7c")),
    mapSteps(8, (progress, index) => {
      const edge = createProfile(
        (x) =>
          600 +
          index * 92 -
          x * 0.5 +
          Math.sin(x / 135 + index * 0.55) * 52 +
          sampleNoise(x / 420, index * 0.3) * 48,
      );
      const fill = defineGradient(
        [0, 900],
        [1000, 300],
        `${mixColors("#141c84 #2424b8 #4420c4", progress)} ${mixColors("#14289c #0c48ec #0068dc #0078a4", progress * 1.3)}`,
      );
      return [
        drawElevated(-13, "#02043099", fillPath(traceArea(edge, 1500), fill)),
        strokePath(traceLine(edge), "#3c70f8", 1.6, 0.55),
      ];
    }),
  ];
}

function drawWash(center: Point, radius: number, color: string): Markup {
  const outline = traceClosedCurve(createBlob(center, radius, 0.22, 2));
  const fill = defineRadialGradient(
    movePoint(center, sampleRange(120, 240), radius * 0.5),
    radius * 1.5,
    `${color}11 ${color}55 ${color}cc`,
  );
  return drawBlended(
    "multiply",
    drawBlurred(
      0.7,
      drawDistorted(
        0.008,
        70,
        drawBlurred(30, fillPath(outline, color, 0.2)),
        fillPath(outline, fill),
        strokePath(outline, color, 3, 0.45),
      ),
    ),
  );
}

function drawWatercolor(): Markup {
  return [
    fillScene("#fbf5ee"),
    drawWash([660, 60], 230, "#ffd070"),
    drawWash([950, 210], 260, "#ffa078"),
    drawWash([820, 480], 240, "#fc90b4"),
    drawWash([990, 740], 240, "#b4a0f8"),
    drawWash([700, 900], 230, "#84c4f4"),
    drawWash([340, 1060], 210, "#94e0d0"),
    mapSteps(44, (progress) =>
      fillPath(
        traceClosedCurve(createBlob(samplePoint(480, 60, 860, 940), 1.5 + progress ** 5 * 10, 0.2)),
        sampleColor("#fc90b4 #ffb070 #a4b0f8"),
        0.55,
      ),
    ),
    drawNoise(0.012, "#fbf5ee66", 3, 6),
    drawRelief(0.13, 1, 0.08),
  ];
}

function drawContours(): Markup {
  const levels = mapSteps(30, (progress, index) => {
    const radius = 14 + (1 - progress) ** 1.55 * 1150;
    const ring = mapSteps(240, (turn): Point => {
      // Many small steps along one noise field warp the rings without making them cross.
      let [x, y] = movePoint([790, 480], turn * 358.5, radius);
      for (let step = 0; step < 12; step++)
        [x, y] = [
          x + sampleNoise(x / 520, y / 520, 3) * 7,
          y + sampleNoise(x / 520 + 40, y / 520, 3) * 7,
        ];
      return [x, y];
    });
    const [outline, isIndexContour] = [traceClosedCurve(ring), index % 5 === 0];
    return [
      drawAtPose([3, 6, 0, 100], fillPath(outline, "#04080c", 0.22)),
      fillPath(outline, mixColors("#0c1218 #101e28 #143440 #205458", progress)),
      strokePath(
        outline,
        isIndexContour ? "#b85810" : "#3c6470",
        isIndexContour ? 3.6 : 2,
        0.35 + progress * 0.6,
      ),
    ];
  });
  return [fillScene("#0e1318"), levels];
}

function drawGroove(): Markup {
  const stripes = ["#78b8ac", "#fcdc94", "#fcbc40", "#f89838", "#f07c50"].map((color, index) => {
    const [outerRadius, innerRadius] = [350 + index * 50, 310 - index * 50];
    const pathData = `M330 ${1030 + index * 50}a${outerRadius} ${outerRadius} 0 0 0 ${outerRadius} ${-outerRadius}V590a${innerRadius} ${innerRadius} 0 0 1 ${innerRadius} ${-innerRadius}h40`;
    return [strokePath(pathData, "#fdf0d6", 54), strokePath(pathData, color, 46)];
  });
  return [
    fillScene(defineGradient([0, 0], [1000, 1000], "#fdf0d6 #f9e2bc")),
    mapSteps(18, (_, index) =>
      drawAtPose([700, 420, index * 20, 100], fillPath("M0 0L1200-105V105Z", "#f8d49c", 0.26)),
    ),
    fillCircle([700, 420], 130, "#fbac90"),

    stripes,
    drawNoise(0.25, "#fdf0d622", 5, 2),
  ];
}

function drawDotScreen(
  angle: number,
  color: string,
  getCoverage: (point: Point) => number,
): Markup {
  const dots = mapSteps(52, (row) =>
    mapSteps(52, (column) => {
      const center = movePoint(
        movePoint([500, 500], angle, (column - 0.5) * 1440),
        angle + 90,
        (row - 0.5) * 1440,
      );
      const radius = getCoverage(center) * 20.5;
      return radius > 0.9 ? traceEllipse(center, radius) : "";
    }),
  );
  return fillPath(dots.flat().join(""), color);
}

function drawHalftone(): Markup {
  return [
    fillScene(defineGradient([0, 0], [1000, 900], "#ffe677 #ffd451 #ffb84c")),
    drawDotScreen(15, "#fff6d0", ([x, y]) => getFalloff(Math.hypot(x - 760, y + 20), 330) * 0.8),
    drawGroup(
      { opacity: 0.95 },
      drawDotScreen(
        45,
        defineGradient([500, 300], [1000, 1000], "#ff9850 #ff70a4 #ec80e4"),
        ([x, y]) =>
          getFalloff(Math.max(0, 1420 - x - y * 0.55 + Math.sin(y / 130 - x / 400) * 70), 400),
      ),
    ),
  ];
}

export const PRINT_SCENES = {
  bauhaus: drawBauhaus,
  "paper-waves": drawPaperWaves,
  watercolor: drawWatercolor,
  contours: drawContours,
  groove: drawGroove,
  halftone: drawHalftone,
};
