/** Elements that several botanical scenes share. */
import {
  createSpine,
  getTaper,
  movePoint,
  type Pose,
  type SpineNode,
  traceCurve,
  traceOutline,
} from "../drawing/geometry";
import { mapSteps, mixColors, mixNumbers } from "../drawing/interpolation";
import { sampleRange } from "../drawing/random";
import {
  defineGradient,
  drawAtPose,
  drawGlow,
  fillPath,
  type Markup,
  strokePath,
} from "../drawing/svg";

export const GOLDEN_ANGLE_DEGREES = 137.508;

export function drawStem(spine: SpineNode[], baseWidth: number, fill: string): Markup {
  return fillPath(
    traceOutline(spine, (progress) => baseWidth * mixNumbers(0.5, 0.16, progress)),
    fill,
  );
}

/** A leaf folded along its midrib; `colors` run from shadow to highlight. */
export function drawLeaf(
  pose: Pose,
  widthRatio: number,
  colors: string,
  bend = sampleRange(-30, 30),
): Markup {
  const spine = createSpine(pose, bend);
  const getHalfWidth = (progress: number): number =>
    (getTaper(progress, 0.75) ** 1.15 * pose[3] * widthRatio) / 2;
  const defineShade = (start: number, end: number): string =>
    defineGradient(
      spine[0].point,
      spine[20].point,
      `${mixColors(colors, start)} ${mixColors(colors, end)}`,
    );
  const veins = [2, 5, 8, 11, 14].flatMap((index) =>
    [-90, 90].map((side) =>
      traceCurve(
        [0, 0.58, 0.9].map((reach, step) => {
          const { point, angle, progress } = spine[index + step * 2];
          return movePoint(point, angle + side, getHalfWidth(progress) * reach);
        }),
      ),
    ),
  );
  return [
    fillPath(traceOutline(spine, getHalfWidth), defineShade(0.35, 0.9)),
    fillPath(traceOutline(spine, getHalfWidth, 0), defineShade(0, 0.55)),
    widthRatio > 0.3
      ? [
          drawStem(spine, 3, mixColors(colors, 1)),
          strokePath(veins.join(""), mixColors(colors, 1), 1.2, 0.45),
        ]
      : [],
  ];
}

/** Pointed petals in a phyllotactic spiral; `colors` run from a petal's base to its tip. */
export function drawRosette(
  [x, y, angle, radius]: Pose,
  petalCount: number,
  colors: string,
): Markup {
  const halfWidth = 13 + 380 / petalCount;
  const outline = `M0 0C45 ${-halfWidth} 82 ${-halfWidth * 1.25} 100 0C82 ${halfWidth * 1.25} 45 ${halfWidth} 0 0Z`;
  const petal = [
    drawGlow([68, 0], 48, mixColors(colors, 0), 0.95, halfWidth * 1.6),
    fillPath(outline, defineGradient([35, 0], [100, 0], colors)),
    fillPath(
      `M20 0H97C80 ${halfWidth * 0.9} 50 ${halfWidth * 0.7} 20 0Z`,
      mixColors(colors, 0),
      0.2,
    ),
    strokePath("M30 0Q75-10 98 0M30 0Q75 10 98 0", mixColors(colors, 0), 0.3, 0.3),
    strokePath(outline, mixColors(colors, 1), 0.5, 0.7),
  ];
  return mapSteps(petalCount, (progress, index) =>
    drawAtPose(
      [
        x,
        y,
        angle + index * GOLDEN_ANGLE_DEGREES,
        radius * mixNumbers(1, 0.06, progress ** 0.85) * sampleRange(0.97, 1.03),
      ],
      petal,
    ),
  );
}
