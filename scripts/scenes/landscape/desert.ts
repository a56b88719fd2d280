/** Desert landscapes. */
import { drawNoise } from "../drawing/filters";
import { getFalloff, mixColors } from "../drawing/interpolation";
import { drawTerrain } from "../drawing/mesh";
import { sampleNoise } from "../drawing/random";
import { defineVerticalGradient, drawGlow, type Markup } from "../drawing/svg";
import { drawSky, drawStars } from "./elements";

function drawDunes(): Markup {
  return [
    drawSky(470, "#94c8e8 #b8dcec #e4e8e4 #fff0dc"),
    drawGlow([40, 380], 560, "#fff4dc"),
    drawNoise("0.0014 0.014", defineVerticalGradient(0, 420, "#fffaf088 #fffaf000")),
    drawTerrain({
      horizonY: 470,
      sunSlope: 0.25,
      getHeight: (x, z) => {
        const phase = (x + z * 0.55) / 190 + sampleNoise(x / 1100, z / 560) * 0.95;
        const crest = 1 - Math.hypot(Math.sin(phase), 0.012);
        const ripple =
          Math.sin(x / 2.4 - z / 3.4 + sampleNoise(x / 70, z / 90) * 3) * getFalloff(z - 500, 560);
        return (
          ripple * 0.2 +
          (crest * 0.7 + Math.cos(phase) ** 2 * 0.3) *
            (105 + sampleNoise(x / 800 + 9, z / 600) * 55)
        );
      },
      getColor: ({ slope, shadowDepth, proximity }) => {
        const brightness =
          0.26 + Math.tanh(slope * 1.5) * 0.24 + getFalloff(shadowDepth, 2.5) * 0.42;
        const sandColor = mixColors("#cc8478 #e0957c #f5ac78 #ffc890 #ffe4b8", brightness);
        return mixColors(`${sandColor} #ffe2c4`, Math.exp(-proximity * 11) * 0.7);
      },
    }),
  ];
}

function getCanyonHeight(x: number, z: number): number {
  const buttes = [
    [370, -430, 105],
    [165, -400, 22],
    [-130, -680, 95],
    [-760, -700, 190],
    [880, -720, 170],
    [-340, -640, 14],
  ];
  const distance = Math.min(
    ...buttes.map(([centerX, centerZ, radius]) => Math.hypot(x - centerX, z - centerZ) - radius),
  );
  const erodedDistance = distance + sampleNoise(x / 110, z / 110, 4) * 13;
  const cliff =
    (1 - Math.tanh(erodedDistance / 5)) * 84 + (1 - Math.tanh((erodedDistance + 24) / 4)) * 11;
  const talus =
    Math.exp(-Math.max(0, erodedDistance) / 120) * 125 + sampleNoise(x / 620, z / 420, 4) * 14;
  return cliff + talus + Math.sin(talus / 3.6) * 3;
}

function drawCanyon(): Markup {
  return [
    drawSky(600, "#061428 #0a2440 #16345c #48305c"),
    drawStars(110, 340),
    drawNoise("0.0016 0.014", defineVerticalGradient(120, 600, "#7c2c4800 #7c2c4855 #a0302c77"), 4),
    drawTerrain({
      horizonY: 590,
      sunSlope: 0.3,
      getHeight: getCanyonHeight,
      getColor: ({ slope, shadowDepth, height, proximity }) => {
        const exposure = getFalloff(shadowDepth, 6) * (0.3 + Math.tanh(slope) * 0.34);
        const brightness =
          0.26 +
          exposure +
          Math.tanh(slope / 4) * 0.08 +
          sampleNoise(height / 16, 0, 3) * 0.06 -
          proximity * 0.5;
        return mixColors(
          `${mixColors("#1a081c #3c1024 #7c1c14 #b42c08 #dc4400", brightness)} #40284c`,
          Math.exp(-proximity * 14) * 0.9,
        );
      },
    }),
  ];
}

export const DESERT_SCENES = { dunes: drawDunes, canyon: drawCanyon };
