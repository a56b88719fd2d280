/** Tree branches with leaves, blossom or fruit. */
import {
  drawBlurred,
  drawDistorted,
  drawElevated,
  drawNoise,
  drawRelief,
} from "../drawing/filters";
import {
  createSpine,
  getTaper,
  movePoint,
  type Point,
  type Pose,
  samplePoint,
  type SpineNode,
  traceCurve,
  traceOutline,
  tracePolygon,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors } from "../drawing/interpolation";
import { sampleColor, sampleNoise, sampleRange } from "../drawing/random";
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
  const bough = createSpine(pose, bend);
  const twigs = [4, 8, 11, 15, 18].map((nodeIndex, index) => {
    const { point, angle, progress } = bough[nodeIndex];
    return createSpine(
      [...point, angle + (index % 2 ? 46 : -46), pose[3] * (0.46 - progress * 0.34)],
      index % 2 ? -26 : 26,
      9,
    );
  });
  const flowers = [bough, ...twigs].flat().map(({ point }) => {
    const [center, maturity] = [
      movePoint(point, sampleRange(0, 360), sampleRange(8, 30)),
      sampleRange(0, 1),
    ];
    if (maturity < 0.36) return [];
    if (maturity < 0.52)
      return [
        strokePath(traceCurve([point, center]), "#c0989c", 1.6),
        fillCircle(center, 7, "#f890b0"),
      ];
    return drawFlower(
      center,
      maturity * 26 + 22,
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
    fillScene(defineGradient([100, 0], [800, 1000], "#e2ecfa #fdecee #fbd4dc")),
    drawGroup(
      { opacity: 0.55 },
      drawBlurred(
        11,
        drawCherryBranch([1100, 980, -165, 640], 10),
        drawCherryBranch([1000, -60, 150, 640], 30),
      ),
    ),
    drawElevated(7, "#d0709040", drawCherryBranch([1100, 230, 138, 610], 30)),
    mapSteps(16, () =>
      drawAtPose(
        [...samplePoint(260, 480), sampleRange(0, 360), sampleRange(13, 26)],
        fillPath(CHERRY_PETAL, defineGradient([0, 0], [100, 0], "#f8a0bc #ffdce6")),
      ),
    ),
  ];
}

function drawEucalyptusSprig(pose: Pose, bend: number): Markup {
  const leaves = createSpine(pose, bend, 14).map(({ point, angle, progress }, index) => {
    const length = (150 - progress * 78) * sampleRange(0.85, 1.1);
    const leafAngle = angle + (progress === 1 ? 0 : (index % 2 ? 1 : -1) * sampleRange(38, 72));
    const spine = createSpine(
      [...movePoint(point, leafAngle, 14), leafAngle, length],
      sampleRange(-16, 16),
      60,
    );
    const halfWidth = length * sampleRange(0.32, 0.47);
    const color = sampleColor("#7cab9c #8cb8a8 #94b8b4 #a4c0a0");
    const fill = defineGradient(
      point,
      movePoint(point, leafAngle + 20, length * 1.2),
      `${color} ${mixColors(`${color} #e8f2e4`, 0.6)}`,
    );
    return [
      drawStem(createSpine([...point, leafAngle, 20], 0), 4, "#b49c88"),
      fillPath(
        traceOutline(spine, (along) => getTaper(along, 0.9) ** 0.56 * halfWidth),
        fill,
        0.94,
      ),
      drawStem(spine.slice(0, 50), 2.2, "#eaf2e4aa"),
    ];
  });
  return [drawStem(createSpine(pose, bend), 7, "#b49484"), leaves];
}

function drawEucalyptus(): Markup {
  return [
    fillScene(defineGradient([0, 0], [1000, 1000], "#f4f4ea #e4ece0 #d2e0d6")),
    drawGroup(
      { opacity: 0.3 },
      drawBlurred(
        5,
        drawEucalyptusSprig([760, -90, 130, 440], 30),
        drawEucalyptusSprig([900, 1120, -150, 560], -20),
      ),
    ),
    drawElevated(11, "#4c786850", drawEucalyptusSprig([1040, -40, 122, 540], -34)),
    drawElevated(13, "#4c786860", drawEucalyptusSprig([1010, 1040, -104, 780], -30)),
    drawNoise(0.03, "#f2f6ec30"),
    drawRelief(0.2, 0.6, 0.2),
  ];
}

function drawGinkgoLeaf(pose: Pose, colors: string): Markup {
  const noiseY = sampleRange(0, 99);
  const spread = sampleRange(60, 74);
  const margin = mapSteps(91, (progress) => {
    const radius =
      100 +
      sampleNoise(progress * 7, noiseY, 2) * 3 -
      Math.exp(-Math.abs(progress - 0.5) * 44) * 34 -
      Math.abs(progress * 2 - 1) ** 16 * 10;
    return movePoint([0, 0], (progress * 2 - 1) * spread, radius);
  });
  const [first, last] = [margin[0], margin[90]];
  const blade = `${tracePolygon(margin).slice(0, -1)}Q${last[0] * 0.7} 6 -16 1.4V-1.4Q${first[0] * 0.7} -6 ${first.join(" ")}Z`;
  const veins = margin
    .filter((_, index) => index % 3 === 1)
    .map(([x, y]) => `M-12 0Q${20 + x * 0.15} ${y * 0.07} ${x} ${y}`);
  return drawAtPose(
    pose,
    strokePath(`M-12 0Q-50 0-88 ${sampleRange(-26, 26)}`, mixColors(colors, 0), 2.6),
    fillPath(blade, defineRadialGradient([0, -14], 112, colors)),
    strokePath(veins.join(""), mixColors(colors, 0), 0.5, 0.5),
  );
}

function drawGinkgo(): Markup {
  const poses: Pose[] = [
    [1010, 130, 160, 170],
    [760, 10, 110, 140],
    [1000, 760, -160, 165],
    [800, 980, -120, 160],
    [960, 420, -140, 160],
    [790, 620, -112, 185],
    [620, 250, 150, 78],
    [520, 900, -170, 92],
  ];
  const palettes = [
    "#d89418 #f4bc30 #ffdc68",
    "#b8a838 #e0cc50 #f8e888",
    "#e08c20 #f8b03c #ffd470",
  ];
  return [
    fillScene(defineGradient([0, 0], [1000, 900], "#fef8e6 #fbeecb #f8dfa4")),
    drawGroup(
      { opacity: 0.32 },
      drawBlurred(
        8,
        mapSteps(14, (progress) =>
          drawGinkgoLeaf(
            [
              sampleRange(260 + getFalloff(progress - 0.5, 0.35) * 440, 1000),
              progress * 1000,
              sampleRange(0, 360),
              120,
            ],
            palettes[0],
          ),
        ),
      ),
    ),
    poses.map((pose, index) =>
      drawElevated(9, "#a8701c55", drawGinkgoLeaf(pose, palettes[(index + 1) % 3])),
    ),
    drawRelief(0.2, 0.6, 0.18),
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
  eucalyptus: drawEucalyptus,
  ginkgo: drawGinkgo,
  lemons: drawLemons,
};
