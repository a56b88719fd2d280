/** Ferns and tropical foliage. */
import { drawBlurred, drawElevated, drawRelief } from "../drawing/filters";
import { createSpine, getTaper, type Pose, traceOutline } from "../drawing/geometry";
import { mapSteps, mixColors } from "../drawing/interpolation";
import { sampleRange } from "../drawing/random";
import {
  defineGradient,
  drawAtPose,
  drawClipped,
  drawGlow,
  drawGroup,
  fillPath,
  fillScene,
  type Markup,
  strokePath,
} from "../drawing/svg";
import { drawLeaf, drawStem } from "./elements";

function drawFernFrond(pose: Pose, bend: number, colors: string): Markup {
  const rachis = createSpine(pose, bend, 200);
  const pinnae = mapSteps(46, (position, index) => {
    const { point, angle, progress } = rachis[Math.round(199 - 180 * (1 - position) ** 1.5)];
    const side = index % 2 ? 1 : -1;
    const length = pose[3] * (0.22 * getTaper(progress, 0.55) + 0.01) * sampleRange(0.94, 1.04);
    const spine = createSpine(
      [...point, angle + side * (80 - progress * 22), length],
      -side * sampleRange(14, 30),
      5 + length / 12,
    );
    const pinnules = spine.flatMap((node) =>
      [-58, 58].map((offset) => {
        const size = (5 + length * 0.1) * (1.08 - node.progress ** 1.6);
        return traceOutline(
          createSpine([...node.point, node.angle + offset, size], -offset / 4, 7),
          (along) => getTaper(along, 0.8) ** 0.6 * (1.2 + size * 0.13),
        );
      }),
    );
    const color = mixColors(colors, progress + side * 0.12 + sampleRange(-0.08, 0.08));
    return [fillPath(pinnules.join(""), color), drawStem(spine, 2 + length * 0.05, color)];
  });
  return [pinnae, drawStem(rachis, 7, mixColors(colors, 0.6))];
}

function drawFerns(): Markup {
  return [
    fillScene(defineGradient([0, 0], [1000, 800], "#05170f #0a2a1c")),
    drawBlurred(
      4,
      mapSteps(7, (progress) =>
        drawFernFrond(
          [progress * 1200, 1150 - progress * 500, sampleRange(-135, -85), 780],
          -50,
          "#07221a #0c3626",
        ),
      ),
    ),
    drawElevated(
      10,
      "#010805",
      drawFernFrond([1120, 420, -130, 680], -62, "#0a3626 #125236"),
      drawFernFrond([960, 1120, -140, 720], -48, "#0a3424 #124e30"),
    ),
    drawElevated(
      14,
      "#010805",
      drawFernFrond([980, 1060, -96, 930], -62, "#0c5030 #147030 #388018"),
    ),
  ];
}

/** The right half of a leaf: one lobe and the slit after it per line, then the tip and the holes. */
const MONSTERA_BLADE = [
  "M0-22C2-40 16-54 34-49Q44-46 47-41C36-42 24-36 17-27C15-23 19-21 22-24",
  "C32-35 44-38 52-35C58-30 62-22 63-15C50-22 30-21 18-13C14-10 17-6 21-8",
  "C34-16 52-15 63-8C66 2 65 12 62 19C52 7 34 1 19 4C14 6 16 10 20 9.5",
  "C34 8 50 15 57 27C56 36 52 44 46 50C40 35 28 24 16 22C11 22 11 26 15 27.5",
  "C26 31 37 42 39 55C36 62 30 67 24 70C23 58 18 47 11 42C7 40 5 44 8 47",
  "C14 54 18 63 16 72C11 77 4 81 0 90Z",
  "M4-9Q9-8 12-14Q5-15 4-9ZM4 5Q9 8 13 3Q7 0 4 5ZM3 20Q6 24 10 21Q7 17 3 20Z",
].join("");
const MONSTERA_VEINS =
  "M0-18Q14-46 40-45M0-13Q32-38 59-21M0 0Q40-14 61 11M0 14Q36 8 48 42M0 30Q24 32 27 63";

function drawMonsteraLeaf(pose: Pose, colors: string): Markup {
  const highlight = mixColors(colors, 1);
  const halves = [1, -1].map((side) =>
    drawGroup(
      { transform: `scale(${side} 1) translate(-0.2 0) skewY(${side * 4})` },
      fillPath(MONSTERA_BLADE, defineGradient([side * 40 + 20, 80], [30 - side * 40, -90], colors)),
      drawClipped(
        MONSTERA_BLADE,
        mapSteps(10, (progress) => strokePath(MONSTERA_VEINS, highlight, 2 + progress * 10, 0.03)),
        drawAtPose([0, 0.6, 0, 100], strokePath(MONSTERA_VEINS, mixColors(colors, 0), 0.7, 0.5)),
        strokePath(MONSTERA_VEINS, highlight, 0.5),
        fillPath("M0-22h1.3L0 88Z", highlight),
      ),
    ),
  );
  return drawElevated(16, "#000c0cdd", drawAtPose(pose, halves));
}

function drawMonstera(): Markup {
  return [
    fillScene(defineGradient([0, 0], [900, 900], "#08383a #031a1e")),
    drawBlurred(
      4,
      drawMonsteraLeaf([520, 40, 20, 330], "#052628 #0a423e"),
      drawMonsteraLeaf([130, 960, -150, 360], "#042224 #0a403c"),
    ),
    drawMonsteraLeaf([930, 130, 50, 360], "#04282a #0a5848"),
    drawMonsteraLeaf([660, 980, 140, 360], "#04282a #0a5644"),
    drawMonsteraLeaf([850, 490, 58, 390], "#04302c #0a5c42 #1c7a48"),
  ];
}

function drawPalmFrond(pose: Pose, bend: number): Markup {
  const rachis = createSpine(pose, bend, 21);
  const leaflets = rachis.slice(3).map(({ point, angle, progress }) =>
    [-1, 1].map((side) => {
      const length = pose[3] * (0.24 + getTaper(progress, 0.7) * 0.2);
      return drawLeaf(
        [...point, angle + side * (64 - progress ** 2 * 54) + sampleRange(-3, 3), length],
        0.065,
        "#cc8070 #cc8070",
        -14 - side * 8,
      );
    }),
  );
  return [drawStem(rachis, 12, "#cc8070"), leaflets];
}

function drawPalmShadow(): Markup {
  return [
    fillScene(defineGradient([0, 100], [1000, 900], "#ffe2c8 #fbcdb0 #f6b8a0")),
    drawGlow([420, 380], 560, "#fff0d4", 0.7),
    drawGroup({ opacity: 0.34 }, drawBlurred(11, drawPalmFrond([1000, 1240, -128, 740], -44))),
    drawGroup({ opacity: 0.62 }, drawBlurred(3.6, drawPalmFrond([1170, 120, 168, 780], -52))),
    drawRelief(0.09, 1, 0.11),
  ];
}

function drawBambooCulm(x: number, width: number, colors: string): Markup {
  const nodes = createSpine(
    [x, sampleRange(1020, 1180), sampleRange(-93, -87), 1400],
    sampleRange(-5, 3),
    7,
  );
  const length = (1400 / 6 / width) * 100;
  const fill = defineGradient(
    [0, -50],
    [0, 50],
    [0.4, 1, 0.6, 0.25, 0].map((shade) => mixColors(colors, shade)).join(" "),
  );
  const segment = [
    fillPath(
      `M0-54Q20-46 70-46H${length - 50}Q${length - 14}-46 ${length}-54V54Q${length - 14} 46 ${length - 50} 46H70Q20 46 0 54Z`,
      fill,
    ),
    strokePath("M-7-52Q-20 0-7 52", "#f8fce4", 7, 0.8),
    strokePath("M0-54Q-13 0 0 54", mixColors(colors, 0), 6),
  ];
  const twigs = nodes.map(({ point }, index) => {
    const side = index % 3 === 1 ? 1 : -1;
    const twig = createSpine([...point, -90 + side * 40, sampleRange(2, 4) * width], side * 60, 7);
    const leaves = twig
      .slice(2)
      .map((node, leafIndex) =>
        drawLeaf(
          [
            ...node.point,
            node.angle + side * (leafIndex % 2 ? sampleRange(-20, 10) : sampleRange(30, 80)),
            sampleRange(60, 100) + width * 1.3,
          ],
          0.15,
          colors,
        ),
      );
    return [drawStem(twig, 4, mixColors(colors, 0.2)), leaves];
  });
  return [nodes.map(({ point, angle }) => drawAtPose([...point, angle, width], segment)), twigs];
}

function drawBamboo(): Markup {
  return [
    fillScene(defineGradient([0, 200], [1000, 700], "#f4f8e0 #e2f0d0 #bfe0bc")),
    drawBlurred(
      8,
      [60, 330, 520, 660, 810, 950].map((x) =>
        drawGroup({ opacity: 0.25 + x / 1400 }, drawBambooCulm(x, 26, "#acd4ac #d0e8bc")),
      ),
    ),
    drawBlurred(
      2.4,
      [700, 890].map((x) => drawBambooCulm(x, 32, "#8cc498 #cce6b0")),
    ),
    [800, 965].map((x) => drawBambooCulm(x, 50, "#52a86c #8cc870 #d4e898")),
  ];
}

export const FOLIAGE_SCENES = {
  ferns: drawFerns,
  monstera: drawMonstera,
  "palm-shadow": drawPalmShadow,
  bamboo: drawBamboo,
};
