/** A lily pond with a koi, seen from above. */
import { drawDistorted, drawElevated, drawNoise } from "../drawing/filters";
import {
  createBlob,
  createSpine,
  getTaper,
  movePoint,
  type Pose,
  traceClosedCurve,
  traceCurve,
  traceOutline,
  tracePolygon,
} from "../drawing/geometry";
import { mapSteps } from "../drawing/interpolation";
import { sampleColor } from "../drawing/random";
import {
  defineGradient,
  defineRadialGradient,
  drawAtPose,
  drawClipped,
  fillCircle,
  fillPath,
  fillScene,
  type Markup,
  strokePath,
  traceEllipse,
} from "../drawing/svg";
import { drawLeaf, drawRosette, GOLDEN_ANGLE_DEGREES } from "./elements";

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
        "#b02410bb #c0301866",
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
        fillPath(traceClosedCurve(createBlob(spine[index].point, 13, 0.5)), "#500c18", 0.8),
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
      drawRosette([840, 490, 0, 135], 34, "#28063c #7c1070 #d02898"),
      drawRosette([745, 810, 0, 78], 26, "#480c48 #8c1878 #b838b0"),
    ),
    mapSteps(60, (progress, index) =>
      fillCircle(
        movePoint([840, 490], index * GOLDEN_ANGLE_DEGREES, Math.sqrt(progress) * 21),
        2.6,
        "#f04800",
      ),
    ),
  ];
}

export const POND_SCENES = { "lily-pond": drawLilyPond };
