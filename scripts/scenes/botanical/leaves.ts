/** Eucalyptus and ginkgo leaves on pale backdrops. */
import { drawBlurred, drawElevated, drawNoise } from "../drawing/filters";
import {
  createSpine,
  getTaper,
  movePoint,
  type Pose,
  traceOutline,
  tracePolygon,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors } from "../drawing/interpolation";
import { sampleColor, sampleNoise, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineRadialGradient,
  drawAtPose,
  drawGroup,
  fillPath,
  fillScene,
  type Markup,
  strokePath,
} from "../drawing/svg";
import { drawStem } from "./elements";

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
    const color = sampleColor("#549c88 #68a890 #68a4a4 #80ac88");
    const fill = defineGradient(
      point,
      movePoint(point, leafAngle + 20, length * 1.2),
      `${color} ${mixColors(`${color} #e8f2e4`, 0.5)}`,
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
        drawEucalyptusSprig([700, -110, 130, 400], 30),
        drawEucalyptusSprig([900, 1120, -150, 560], -20),
      ),
    ),
    drawElevated(11, "#4c786850", drawEucalyptusSprig([1080, 600, -122, 520], 16)),
    drawElevated(13, "#4c786860", drawEucalyptusSprig([1010, 1040, -104, 780], -30)),
    drawNoise(0.03, "#f2f6ec20"),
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
  ];
}

export const LEAF_SCENES = { eucalyptus: drawEucalyptus, ginkgo: drawGinkgo };
