/** Tree branches with leaves, blossom or fruit. */
import { drawBlurred, drawDistorted, drawElevated } from "../drawing/filters";
import {
  createSpine,
  movePoint,
  type Point,
  type Pose,
  samplePoint,
  type SpineNode,
  traceCurve,
} from "../drawing/geometry";
import { mapSteps, mixColors } from "../drawing/interpolation";
import { sampleColor, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineRadialGradient,
  drawAtPose,
  drawGlow,
  drawGroup,
  fillCircle,
  fillPath,
  fillScene,
  type Markup,
  strokePath,
} from "../drawing/svg";
import { drawLeaf, drawStem } from "./elements";

const CHERRY_PETAL = "M0 0C25-48 85-52 100-12L89 0L100 12C85 52 25 48 0 0Z";

function drawFlower(center: Point, radius: number, petal: string, colors: string): Markup {
  const fill = defineRadialGradient([0, 0], 100, colors);
  const petals = mapSteps(5, (_, index) =>
    drawAtPose(
      [0, 0, index * 72, sampleRange(92, 104)],
      fillPath(petal, fill),
      strokePath(petal, mixColors(colors, 0.15), 1.6, 0.5),
    ),
  );
  const stamens = mapSteps(11, (progress) =>
    drawAtPose(
      [0, 0, progress * 330, sampleRange(26, 44)],
      strokePath("M0 0H100", mixColors(colors, 0), 5),
      fillCircle([100, 0], 11, "#f0b050"),
    ),
  );
  return drawAtPose(
    [...center, sampleRange(0, 360), radius],
    drawGroup({ transform: `scale(1 ${sampleRange(0.72, 1)})` }, petals, stamens),
  );
}

function drawCherryBranch(pose: Pose, bend: number): Markup {
  const bough = createSpine(pose, bend, 14);
  const twigs = [2, 3, 6, 7, 9].map((nodeIndex, index) => {
    const { point, angle, progress } = bough[nodeIndex];
    return createSpine(
      [...point, angle + (index % 2 ? 46 : -46), pose[3] * (0.52 - progress * 0.42)],
      index % 2 ? -16 : 16,
      6,
    );
  });
  const flowers = [bough, ...twigs].flat().map(({ point }) => {
    const [center, maturity] = [
      movePoint(point, sampleRange(0, 360), sampleRange(20, 38)),
      sampleRange(0, 1),
    ];
    if (maturity < 0.22) return [];
    if (maturity < 0.42)
      return [
        strokePath(traceCurve([point, center]), "#c0989c", 1.6),
        fillCircle(center, 7, "#f890b0"),
      ];
    return drawFlower(
      center,
      maturity * 30 + 24,
      CHERRY_PETAL,
      `#f0709c ${sampleColor("#ffc0d4 #ffdce6")} ${sampleColor("#fff #fff4f6 #ffd8e4")}`,
    );
  });
  return [
    drawDistorted(
      0.012,
      22,
      drawStem(bough, 24, "#ac8888"),
      twigs.map((twig) => drawStem(twig, 10, "#b48e8e")),
    ),
    flowers,
  ];
}

function drawBlossom(): Markup {
  return [
    fillScene(defineGradient([100, 0], [800, 1000], "#d4e4fa #f8e4ec #fbd0da")),
    drawGroup(
      { opacity: 0.55 },
      drawBlurred(
        8,
        drawCherryBranch([1100, 980, -165, 640], 10),
        drawCherryBranch([1000, -60, 150, 640], 30),
      ),
    ),
    drawElevated(7, "#d0709040", drawCherryBranch([1110, 170, 134, 720], 28)),
    mapSteps(16, () =>
      drawAtPose(
        [...samplePoint(260, 480), sampleRange(0, 360), sampleRange(13, 26)],
        fillPath(CHERRY_PETAL, defineGradient([0, 0], [100, 0], "#f8a0bc #ffdce6")),
      ),
    ),
  ];
}

function drawLemon({ point }: SpineNode): Markup {
  const peel =
    "M14 0C16-14 30-37 58-37C84-37 96-18 102-9Q111-5 111 0Q111 5 102 9C96 18 84 37 58 37C30 37 16 14 14 0Z";
  return drawAtPose(
    [...point, sampleRange(80, 108), sampleRange(160, 185)],
    strokePath("M0 0H16", "#84a058", 3),
    fillPath(peel, defineRadialGradient([46, 14], 64, "#fffbc0 #ffe640 #fcd020 #eca818")),
    mapSteps(160, () =>
      fillCircle(
        movePoint([59, 0], sampleRange(0, 360), Math.sqrt(sampleRange(0, 1)) * 36),
        0.55,
        "#dc9c10",
        0.35,
      ),
    ),
  );
}

function drawLemonBranch(pose: Pose, bend: number, fruitIndexes: number[]): Markup {
  const spine = createSpine(pose, bend, 12);
  const leaves = spine.map(({ point, angle }, index) =>
    drawLeaf(
      [...point, angle + (index % 2 ? 1 : -1) * sampleRange(24, 64), sampleRange(135, 190)],
      0.44,
      index % 3 ? "#3ca070 #68b878 #b0dc98" : "#68b068 #98cc78 #d4eca4",
    ),
  );
  const flowers = fruitIndexes.map((index) =>
    drawFlower(
      spine[index - 2].point,
      40,
      "M0 0C30-30 80-28 100 0C80 28 30 30 0 0Z",
      "#d8d890 #fff #fff",
    ),
  );
  return [
    [drawStem(spine, 11, "#94a068"), leaves],
    [fruitIndexes.map((index) => drawLemon(spine[index])), flowers],
  ].map((layer) => drawElevated(10, "#3c809c55", layer));
}

function drawLemons(): Markup {
  return [
    fillScene(defineGradient([0, 900], [900, 0], "#e6f4f6 #c8e6f6 #9cd0f2")),
    drawGlow([200, 200], 500, "#fffce8", 0.5),
    drawGroup(
      { opacity: 0.35 },
      drawBlurred(
        9,
        drawLemonBranch([1120, 900, 170, 400], 20, []),
        drawLemonBranch([860, -80, 150, 340], 20, []),
      ),
    ),
    drawLemonBranch([1090, 330, 130, 330], -30, [10]),
    drawLemonBranch([1040, -20, 140, 520], -24, [5, 11]),
  ];
}

export const BRANCH_SCENES = {
  blossom: drawBlossom,
  lemons: drawLemons,
};
