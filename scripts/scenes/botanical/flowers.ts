/** Flowers and seed heads. */
import { drawBlurred, drawElevated, drawNoise } from "../drawing/filters";
import {
  createBlob,
  movePoint,
  type Point,
  type Pose,
  traceClosedCurve,
  traceLine,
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
      drawRosette([850, 520, 0, 470], 190, "#1c0218 #48083c #900c48 #d81c48"),
    ),
    drawGlow([850, 520], 170, "#e83008", 0.4),
    drawGlow([480, 900], 620, "#1c0420", 0.7),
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
    strokePath(bristles.join(""), color, 105 / pose[3], 0.75),
    strokePath(`M${tilt * 12} 0H${tilt * 24}`, color, 1.6, 0.7),
    fillCircle(hub, 0.9, color),
  );
}

function drawSeedHead([x, y]: Point, radius: number): Markup {
  return [
    strokePath(`M${x} ${y}Q${x + 50} ${y + 300} ${x + 10} ${y + 700}`, "#1c48a0", radius * 0.036),
    drawGlow([x, y], radius * 1.5, "#1440c0", 0.4),
    mapSteps(78, (progress, index) =>
      drawDandelionSeed(
        [x, y, index * GOLDEN_ANGLE_DEGREES, radius * sampleRange(0.96, 1.04)],
        Math.sqrt(1 - progress ** 2),
        mixColors("#2c68f8 #3c78f0", progress),
      ),
    ),
  ];
}

function drawDandelion(): Markup {
  return [
    fillScene(defineGradient([0, 0], [900, 1000], "#0c2868 #06143e #040a26")),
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
            150 - progress * 60,
          ],
          0.97,
          "#3c78f8",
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
  dandelion: drawDandelion,
  poppies: drawPoppies,
};
