/** Flowers and seed heads. */
import { drawBlurred, drawDistorted, drawElevated, drawNoise } from "../drawing/filters";
import {
  createBlob,
  createSpine,
  getTaper,
  movePoint,
  type Point,
  type Pose,
  traceClosedCurve,
  traceCurve,
  traceLine,
  traceOutline,
  tracePolygon,
} from "../drawing/geometry";
import { mapSteps, mixColors } from "../drawing/interpolation";
import { sampleColor, sampleNormal, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineRadialGradient,
  defineVerticalGradient,
  drawAtPose,
  drawClipped,
  drawGlow,
  drawGroup,
  fillCircle,
  fillPath,
  fillScene,
  type Markup,
  strokePath,
  traceEllipse,
} from "../drawing/svg";
import { drawLeaf, drawRosette, GOLDEN_ANGLE_DEGREES } from "./elements";

function drawDahlia(): Markup {
  return [
    fillScene(defineGradient([0, 0], [1000, 700], "#1c0616 #380a24")),
    drawBlurred(
      9,
      drawRosette([130, 1030, 0, 330], 110, "#1c0414 #380a2c #581040"),
      drawRosette([480, -70, 0, 250], 90, "#1c0414 #380a28 #541034"),
    ),
    drawElevated(
      24,
      "#0c0008",
      drawRosette([850, 520, 0, 470], 190, "#24021a #640a38 #a80e44 #d42850"),
    ),
  ];
}

function drawLilyPad(pose: Pose): Markup {
  const outline = tracePolygon([[6, 0], ...createBlob([0, 0], 100, 0.035, 2).slice(2, -3)]);
  const color = sampleColor("#0e6048 #1c6440 #0a5850");
  const veins = mapSteps(13, (progress) =>
    traceCurve([
      [0, 0],
      movePoint([0, 0], 24 + progress * 308, 50),
      movePoint([0, 0], 28 + progress * 308, 92),
    ]),
  );
  return drawAtPose(
    pose,
    fillPath(outline, defineRadialGradient([-14, -14], 190, `${color} #04262a`)),
    strokePath(veins.join(""), "#38784c", 0.8, 0.5),
    strokePath(outline, "#2c7450", 1.6, 0.8),
  );
}

function drawKoi(pose: Pose, bend: number): Markup {
  const spine = createSpine(pose, bend, 60);
  const body = traceOutline(spine, (progress) => getTaper(progress, 0.55) ** 0.9 * pose[3] * 0.115);
  const fins = [
    [14, 58],
    [33, 26],
    [54, 22],
  ].map(([index, offset]) =>
    [-1, 1].map((side) =>
      drawLeaf(
        [...spine[index].point, spine[index].angle + side * offset, pose[3] * 0.28],
        0.3,
        "#9c2c14aa #b0482c66",
        -side * 26,
      ),
    ),
  );
  return [
    fins,
    fillPath(body, "#c42c08"),
    drawClipped(
      body,
      [8, 24, 40].map((index) =>
        fillPath(traceClosedCurve(createBlob(spine[index].point, 13, 0.5)), "#d86428"),
      ),
    ),
  ];
}

function drawLilyPond(): Markup {
  const pads: Pose[] = [
    [960, 250, 150, 150],
    [730, 90, 60, 105],
    [900, 560, 200, 165],
    [700, 830, -60, 130],
    [970, 900, 20, 115],
    [700, 330, 110, 58],
    [470, 980, -120, 78],
    [60, 1000, -40, 100],
    [540, 50, 10, 44],
  ];
  return [
    fillScene(defineGradient([0, 0], [800, 1000], "#0c3850 #082638 #051824")),
    drawNoise("0.003 0.008", "#14587066"),
    drawElevated(14, "#010a12aa", drawKoi([560, 430, 70, 190], 56)),
    drawDistorted(
      0.008,
      18,
      mapSteps(7, (progress) =>
        strokePath(
          traceEllipse([570, 420], 40 + progress ** 1.4 * 300),
          "#28688c",
          2.4,
          0.6 - progress * 0.5,
        ),
      ),
    ),
    drawElevated(10, "#010a12", pads.map(drawLilyPad)),
    drawElevated(
      9,
      "#010a12",
      drawRosette([840, 490, 0, 135], 34, "#480c48 #981470 #d0389c"),
      drawRosette([745, 810, 0, 78], 26, "#480c48 #8c1878 #b838b0"),
    ),
    mapSteps(60, (progress, index) =>
      fillCircle(
        movePoint([840, 490], index * GOLDEN_ANGLE_DEGREES, Math.sqrt(progress) * 21),
        2.6,
        "#d86c00",
      ),
    ),
  ];
}

/** A seed that points along the x axis; `tilt` 0 shows its pappus from above, and 1 from the side. */
function drawDandelionSeed(pose: Pose, tilt: number, color: string): Markup {
  const hub: Point = [tilt * 84, 0];
  const bristles = mapSteps(20, (progress) => {
    const [x, y] = movePoint([0, 0], progress * 342 + sampleRange(-6, 6), sampleRange(17, 22));
    return traceLine([hub, [hub[0] + x * Math.sqrt(1.06 - tilt ** 2) + tilt * 10, y]]);
  });
  return drawAtPose(
    pose,
    strokePath(`M${tilt * 14} 0H${hub[0]}`, color, 0.45, 0.6),
    strokePath(bristles.join(""), color, 110 / pose[3], 0.8),
    strokePath(`M${tilt * 12} 0H${tilt * 24}`, color, 2),
    fillCircle(hub, 0.9, color),
  );
}

function drawSeedHead([x, y]: Point, radius: number): Markup {
  return [
    strokePath(`M${x} ${y}Q${x + 50} ${y + 300} ${x + 10} ${y + 700}`, "#1c48a0", radius * 0.036),
    drawGlow([x, y], radius * 1.5, "#1c48b8", 0.5),
    mapSteps(130, (progress, index) =>
      drawDandelionSeed(
        [x, y, index * GOLDEN_ANGLE_DEGREES, radius * sampleRange(0.96, 1.04)],
        Math.sqrt(1 - progress ** 2),
        mixColors("#3868dc #5c84e8", progress),
      ),
    ),
  ];
}

function drawDandelion(): Markup {
  return [
    fillScene(defineGradient([0, 0], [900, 1000], "#0c2868 #081a4c #050e30")),
    drawNoise(0.004, "#2c1c8055"),
    drawGroup(
      { opacity: 0.45 },
      drawBlurred(7, drawSeedHead([470, 920], 140), drawSeedHead([1000, 880], 150)),
    ),
    drawSeedHead([790, 510], 235),
    mapSteps(8, (progress) =>
      drawGroup(
        { opacity: 1 - progress * 0.55 },
        drawDandelionSeed(
          [
            560 - progress * 400,
            sampleNormal(440 - progress * 280, 55),
            sampleRange(-140, -95),
            125 - progress * 55,
          ],
          0.97,
          "#4c78e4",
        ),
      ),
    ),
  ];
}

function drawPoppy([x, y, angle, size]: Pose): Markup {
  const colors = `#f0503c ${sampleColor("#ff6c50 #ff7860 #ff8c48")} #ffb494`;
  const drawPetal = (center: Point, radius: number): Markup => {
    const outline = traceClosedCurve(createBlob(center, radius, 0.1, 3));
    const creases = mapSteps(44, (progress) =>
      traceLine([[0, 8], movePoint([0, 0], progress * 360 + sampleRange(-4, 4), 130)]),
    );
    return [
      fillPath(outline, defineRadialGradient([0, 6], radius * 2.1, colors)),
      drawClipped(outline, strokePath(creases.join(""), "#ffd0b4", 0.9, 0.3)),
      strokePath(outline, "#ffd0b8", 1.2, 0.8),
    ];
  };
  const head = [
    [-140, -40, 160, 20].map((direction) => drawPetal(movePoint([0, 0], direction, 46), 56)),
    mapSteps(40, (progress) =>
      fillCircle(movePoint([0, -6], progress * 360, sampleRange(19, 29)), 2.2, "#fff0b0"),
    ),
    fillCircle([0, -6], 14, "#b4cc88"),
    strokePath("M-9-6H9M-5-14L5 2M5-14L-5 2", "#f4f8d0", 1.8),
    drawGroup({ transform: "scale(1.45 0.8)" }, drawPetal([0, 62], 46)),
  ];
  return [
    strokePath(
      `M${x} ${y}C${x - angle * 3} ${y + 160} ${x + 30} ${y + 300} ${x - angle} 1100`,
      "#8cb078",
      size * 0.055,
    ),
    drawAtPose([x, y, angle, size], drawGroup({ transform: "scale(1 0.86)" }, head)),
  ];
}

function drawPoppies(): Markup {
  const poses: Pose[] = [
    [930, 340, 16, 84],
    [765, 480, -16, 112],
    [945, 640, 20, 92],
    [600, 690, -24, 62],
    [790, 820, 6, 80],
  ];
  const drawGrass = (count: number, colors: string): Markup =>
    mapSteps(count, (progress) =>
      drawLeaf(
        [
          progress ** 0.7 * 1040,
          1040,
          sampleRange(-104, -78),
          sampleRange(90, 190 + progress ** 2 * 400),
        ],
        0.03,
        colors,
      ),
    );
  return [
    fillScene(defineVerticalGradient(0, 1000, "#fdf3e6 #fdebd6 #e8e8c0")),
    drawGroup(
      { opacity: 0.42 },
      drawBlurred(
        8,
        drawGrass(120, "#a4c490 #d4e0a8"),
        mapSteps(13, (progress) =>
          drawPoppy([
            100 + progress * 900,
            sampleRange(900 - progress * 420, 980),
            0,
            sampleRange(26, 46),
          ]),
        ),
      ),
    ),
    drawGrass(70, "#84b080 #c4d898"),
    poses.map(drawPoppy),
  ];
}

export const FLOWER_SCENES = {
  dahlia: drawDahlia,
  "lily-pond": drawLilyPond,
  dandelion: drawDandelion,
  poppies: drawPoppies,
};
