/** Mountain and forest landscapes. */
import { drawBlurred, drawNoise } from "../drawing/filters";
import { getFalloff, mapSteps, mixColors, mixNumbers } from "../drawing/interpolation";
import { drawTerrain } from "../drawing/mesh";
import { sampleNoise, sampleRange, sampleRidgedNoise } from "../drawing/random";
import {
  defineVerticalGradient,
  drawGlow,
  fillCircle,
  fillRectangle,
  type Markup,
} from "../drawing/svg";
import { drawBirds, drawForest, drawRidge, drawSky, drawStars } from "./elements";

function drawMistyRidges(): Markup {
  return [
    drawSky(500, "#b9c8f0 #dcd6f0 #fbdcd6 #ffe8cc"),
    drawNoise("0.002 0.016", defineVerticalGradient(0, 420, "#fff4ee99 #fff4ee00")),
    drawGlow([760, 370], 380, "#fff0d0"),
    fillCircle([760, 362], 50, "#fffdf4"),
    mapSteps(7, (proximity) => {
      const peakColor = mixColors("#e6cfdc #b9b7e0 #929fd6 #7a93cc", proximity);
      const hazeColor = mixColors("#fde6d8 #efdfe8 #d3d6f0 #a9bbe6", proximity);
      return drawRidge(
        480 + proximity ** 1.35 * 520,
        85 + proximity * 80,
        800 + proximity * 900,
        `${peakColor} ${hazeColor}`,
      );
    }),
    drawGlow([760, 460], 420, "#ffe4c8", 0.4, 240),
    drawBirds([540, 350], 5, "#9a9cc8"),
  ];
}

function drawAurora(): Markup {
  const drawCurtain = (baseY: number, height: number, opacity: number): Markup =>
    mapSteps(900, (progress) => {
      const x = mixNumbers(-80, 1080, progress) + Math.sin(progress * 15 + baseY) * 75;
      const y = baseY - progress * 260 + sampleNoise(progress * 3.2, baseY) * 62;
      const length = height * (1 + sampleNoise(progress * 30, baseY, 3) * 0.22);
      const colors = "#5a18c800 #6a1cc044 #3a34b877 #0a5a9099 #00706ecc #008556 #00a05800";
      const intensity = opacity * (0.7 + sampleNoise(progress * 45, baseY + 9, 2) * 0.35);
      return fillRectangle(
        [x, y - length],
        5,
        length,
        defineVerticalGradient(y - length, y, colors),
        intensity,
      );
    });
  return [
    drawSky(760, "#040720 #06122e #06283c #07505a"),
    drawStars(320, 700),
    drawBlurred("2 5", drawCurtain(400, 330, 0.14), drawCurtain(690, 400, 0.44)),
    drawRidge(670, 110, 900, "#0a1f3c #0a3c4c"),
    drawRidge(740, 90, 1100, "#05142a #082c3c"),
    drawForest((x) => 880 - x * 0.13, 100, defineVerticalGradient(700, 980, "#03101c #06202c")),
    drawForest((x) => 1090 - (x / 1000) ** 3 * 260, 290, "#01070e"),
  ];
}

function drawPineFog(): Markup {
  return [
    drawSky(500, "#12303c #2c605e"),
    drawGlow([720, 260], 520, "#38746a", 0.8),
    drawRidge(250, 110, 1100, "#1c464e #306662"),
    mapSteps(6, (proximity, index) => {
      const baseY = mixNumbers(350, 1080, proximity ** 1.2);
      const treeHeight = 55 + proximity ** 1.6 * 330;
      const treeColor = mixColors("#1c484a #0e3434 #06201e #02100d", proximity);
      const fogColor = mixColors("#306662 #28605a #0a2824", proximity);
      const getY = (x: number): number =>
        baseY + (x - 500) * (index % 2 ? -0.24 : 0.07) + sampleNoise(x / 600, index * 7) * 36;
      return [
        drawForest(
          getY,
          treeHeight,
          defineVerticalGradient(baseY - treeHeight * 0.7, baseY + 130, `${treeColor} ${fogColor}`),
        ),
        mapSteps(4, (progress) =>
          drawGlow(
            [progress * 1000, getY(progress * 1000) + 40],
            sampleRange(260, 460),
            fogColor,
            0.75,
            100,
          ),
        ),
      ];
    }),
    drawNoise("0.002 0.007", defineVerticalGradient(100, 1000, "#346c6666 #346c6677 #346c6600")),
  ];
}

function drawAlpineDawn(): Markup {
  return [
    drawSky(600, "#98b0f0 #b0bcf4 #d0c4f0 #fcd4dc"),
    drawNoise("0.0018 0.012", defineVerticalGradient(0, 560, "#ffe4ec00 #ffe4ec88 #ffe4ec00")),
    drawTerrain({
      horizonY: 630,
      sunSlope: 0.3,
      getHeight: (x, z) => {
        const summit = Math.exp(-Math.hypot(x - 330, z + 420) / 300);
        return (
          sampleRidgedNoise(x / 760, z / 900, 6) *
            (100 + summit * 70) *
            getFalloff(Math.max(0, z - 150), 330) +
          summit * 390
        );
      },
      getColor: ({ slope, shadowDepth, height, proximity }) => {
        const exposure = getFalloff(shadowDepth, 5);
        const surfaceColor = mixColors(
          "#7f93da #a3b1ec #dcc6e8 #ffd9d2 #fff8ee",
          0.24 + Math.tanh(slope) * (0.2 + exposure * 0.26) + exposure * 0.34,
        );
        const fogDensity = Math.max(
          getFalloff(Math.max(0, height - 65 - proximity ** 2 * 110), 70),
          getFalloff(proximity, 0.07) * 0.8,
        );
        return mixColors(
          `${surfaceColor} ${mixColors("#f4e0ea #dcdaf6 #c4ccf4", proximity)}`,
          fogDensity,
        );
      },
    }),
    drawNoise(
      "0.003 0.011",
      defineVerticalGradient(700, 1000, "#fff0f400 #fff0f4aa #f4ecfc88"),
      3,
      6,
    ),
  ];
}

export const MOUNTAIN_SCENES = {
  "misty-ridges": drawMistyRidges,
  aurora: drawAurora,
  "pine-fog": drawPineFog,
  "alpine-dawn": drawAlpineDawn,
};
