/** Desert landscapes. */
import { drawBlurred, drawElevated, drawNoise } from "../drawing/filters";
import { createProfile, type Point, traceLine, tracePolygon } from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors } from "../drawing/interpolation";
import { drawTerrain } from "../drawing/mesh";
import { sampleColor, sampleNoise, sampleRange } from "../drawing/random";
import {
  defineVerticalGradient,
  drawClipped,
  drawGlow,
  fillCircle,
  fillPath,
  type Markup,
  strokePath,
} from "../drawing/svg";
import { drawSky } from "./elements";

function drawDunes(): Markup {
  return [
    drawSky(470, "#c4dbe4 #f3e2d4 #ffe6c4"),
    drawGlow([240, 330], 420, "#fff4dc"),
    fillCircle([240, 330], 38, "#fffdf5"),
    drawTerrain({
      horizonY: 470,
      sunSlope: 0.25,
      getHeight: (x, z) => {
        const phase = (x + z * 0.55) / 190 + sampleNoise(x / 1100, z / 560) * 0.95;
        const crest = 1 - Math.hypot(Math.sin(phase), 0.012);
        return (
          (crest * 0.7 + Math.cos(phase) ** 2 * 0.3) *
          (105 + sampleNoise(x / 800 + 9, z / 600) * 55)
        );
      },
      getColor: ({ slope, shadowDepth, proximity }) => {
        const brightness = 0.26 + Math.tanh(slope * 1.5) * 0.24 + getFalloff(shadowDepth, 5) * 0.42;
        const sandColor = mixColors("#cc8478 #e0957c #f5ac78 #ffc890 #ffe4b8", brightness);
        return mixColors(`${sandColor} #ffe2c4`, Math.exp(-proximity * 7) * 0.85);
      },
    }),
  ];
}

function drawCanyonWall(proximity: number, side: number): Markup {
  const noiseY = sampleRange(0, 99);
  const getEdgeX = (y: number): number =>
    680 +
    Math.sin(y / 170 + proximity * 2.4) * 62 +
    side * (26 + proximity ** 1.3 * (side < 0 ? 560 : 300)) +
    sampleNoise(y / 380, noiseY, 2) * (26 + proximity * 36);
  const edge = createProfile(getEdgeX).map(([y, x]): Point => [x, y]);
  const wall = tracePolygon([...edge, [500 + side * 700, 1050], [500 + side * 700, -50]]);
  const litColor = mixColors("#d04a00 #b82c0a #8c1a20 #4c1238", proximity);
  const strata = mapSteps(150, () => {
    const startY = sampleRange(-200, 1200);
    const points = mapSteps(30, (progress): Point => {
      const y =
        startY +
        side * Math.sqrt(progress) * 130 +
        sampleNoise(progress * 1.4 + noiseY, startY / 420) * 44;
      return [getEdgeX(y) + side * progress * 330, y];
    });
    return strokePath(
      traceLine(points),
      sampleColor(`#14041c ${litColor}`),
      sampleRange(1, 6),
      sampleRange(0.05, 0.24),
    );
  });
  return [
    drawElevated(
      14,
      "#1c041466",
      fillPath(wall, mixColors("#8c1c0c #4c0e20 #2a0a26 #14061c", proximity)),
    ),
    drawClipped(
      wall,
      drawBlurred(16 + proximity * 26, strokePath(traceLine(edge), litColor, 50 + proximity * 90)),
      strata,
    ),
  ];
}

function drawCanyon(): Markup {
  return [
    drawSky(1000, "#e06400 #d84800 #8c1c0c"),
    mapSteps(5, (proximity) => [drawCanyonWall(proximity, -1), drawCanyonWall(proximity, 1)]),
    drawBlurred(
      14,
      fillPath("M700-20h60L640 1000H440Z", defineVerticalGradient(0, 950, "#e8641855 #e8641800")),
    ),
    drawNoise(0.5, "#14041c22"),
  ];
}

export const DESERT_SCENES = { dunes: drawDunes, canyon: drawCanyon };
