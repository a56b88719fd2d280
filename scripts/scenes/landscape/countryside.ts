/** Fields and open sky in daylight. */
import { drawBlurred, drawDistorted, drawNoise } from "../drawing/filters";
import {
  createProfile,
  createSpine,
  getTaper,
  movePoint,
  type Point,
  traceArea,
  traceLine,
  traceOutline,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors, mixNumbers } from "../drawing/interpolation";
import { sampleNoise, sampleNormal, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineRadialGradient,
  defineVerticalGradient,
  drawAtPose,
  drawClipped,
  drawGlow,
  fillCircle,
  fillPath,
  fillRectangle,
  type Markup,
  strokePath,
} from "../drawing/svg";
import { drawBirds, drawRidge, drawSky } from "./elements";

function drawCypress([x, y]: Point, height: number): Markup {
  const outline = traceOutline(
    createSpine([x, y + 11, -90, height], 0, 40),
    (progress) => getTaper(progress, 0.55) * height * sampleRange(0.1, 0.125),
  );
  return [
    drawGlow([x + height * 0.3, y + 8], height * 0.5, "#5c9c5c", 0.6, 6),
    fillPath(
      outline,
      defineGradient([x - height * 0.12, 0], [x + height * 0.08, 0], "#94c070 #3c8c5c"),
    ),
  ];
}

function drawFarmhouse([x, y]: Point): Markup {
  return drawAtPose(
    [x, y, 0, 100],
    fillPath("M-34 8V-24H8V-42H30V8Z", "#fff6e0"),
    fillPath("M30 8V-42H42V8Z", "#e4d0b4"),
    fillPath("M-39-23l9-13H8v13ZM3-41l21-12l23 12Z", "#ec9468"),
    fillPath("M-25-15h6v9h-6ZM-9-15h6v9h-6ZM16-33h6v9h-6ZM15-10h8v18h-8Z", "#a89c84"),
  );
}

function drawRollingHills(): Markup {
  const hillColors = [
    "#c8dfcc #dcebd0",
    "#d4e6a4 #a4cea0",
    "#f4eaa0 #9cc878",
    "#c4e07c #6cb474",
    "#eee48c #8cc064",
    "#a8d468 #54a868",
  ];
  return [
    drawSky(480, "#b4dcf0 #dceeee #fff8d8"),
    drawNoise("0.0025 0.009", defineVerticalGradient(0, 440, "#ffffff #ffffffcc #ffffff00"), 4, 6),
    drawRidge(470, 60, 800, "#c4dce0 #eef4dc"),
    mapSteps(hillColors.length, (proximity, index) => {
      const baseY = 480 + proximity ** 1.5 * 430;
      const getY = (x: number): number =>
        baseY + Math.sin(x / (150 + index * 26) + index * 2.5 + 2.1) * (16 + index * 14);
      const hill = traceArea(createProfile(getY));
      const furrows = mapSteps(70 - index * 6, (position) => {
        const points = mapSteps(20, (progress): Point => {
          const x = position * 1500 - 250 + progress * (position * 700 - (index % 2 ? 0 : 750));
          return [x, getY(x) + progress ** 1.6 * 300];
        });
        return strokePath(traceLine(points), "#5ca460", index * 1.6, 0.26);
      });
      return [
        fillPath(
          hill,
          defineGradient([400, baseY - 60], [440, baseY + 70 + index * 24], hillColors[index]),
        ),
        drawClipped(
          hill,
          index === 3 || index === 4 ? furrows : [],
          drawBlurred(9, strokePath(traceLine(createProfile(getY)), "#fffcd0", 16, 0.55)),
        ),
        index === 2
          ? [
              drawFarmhouse([790, getY(790)]),
              [610, 650, 690, 728, 856, 884].map((x) =>
                drawCypress([x, getY(x)], 50 + getFalloff(x - 820, 170) * sampleRange(40, 62)),
              ),
            ]
          : [],
      ];
    }),
  ];
}

function drawCloudbank(): Markup {
  const drawCloudLayer = (proximity: number, index: number): Markup => {
    const getTopY = (x: number): number =>
      610 +
      proximity * 330 +
      sampleNoise(x / 300, index * 5) * 44 -
      getFalloff(x - 830, 210) * (index === 0 ? 330 : 60);
    const shadowColor = mixColors("#c4bcec #a8b4ec", proximity);
    const billows = mapSteps(420, (depth) => {
      const x = sampleRange(-60, 1060);
      const radius = sampleRange(20, 58) * (1 + proximity * 0.5);
      const y = getTopY(x) + radius + depth ** 1.5 * (index === 0 ? 400 : 230);
      const litColor = mixColors(
        `#fffaf0 #ffe2e0 ${shadowColor}`,
        depth * 1.05 + sampleNoise(x / 170, y / 170) * 0.25,
      );
      const colors = `${litColor} ${mixColors(`${litColor} ${shadowColor}`, 0.3)} ${mixColors(`${litColor} ${shadowColor}`, 0.65)}00`;
      return fillCircle(
        [x, y],
        radius,
        defineRadialGradient([x - radius * 0.4, y - radius * 0.6], radius * 1.7, colors),
      );
    });
    const body = fillPath(traceArea(createProfile((x) => getTopY(x) + 60)), shadowColor);
    return [drawBlurred(12, body), drawBlurred(1, drawDistorted(0.028, 30, billows))];
  };
  return [
    drawSky(760, "#7fb2f4 #a9cbf8 #dcdcf8 #ffe0dc"),
    drawNoise("0.0016 0.01", "#ffffff55", 3, 6),
    mapSteps(4, drawCloudLayer),
    drawBirds([440, 420], 3, "#8c94cc"),
  ];
}

function drawLavenderBush([x, y]: Point, radius: number, haze: number): Markup {
  const getColor = (brightness: number): string =>
    mixColors(`${mixColors("#9482dc #ac8cf0 #cfaaf8 #f6dcfa", brightness)} #f0d8ee`, haze);
  return [
    fillCircle(
      [x, y],
      radius * 0.8,
      defineVerticalGradient(y - radius, y + radius * 0.6, `${getColor(0.4)} ${getColor(0)}`),
    ),
    mapSteps(8 + radius * 2.6, () => {
      const angle = sampleRange(-185, 5);
      const start = movePoint(
        [x, y + radius * 0.2],
        angle,
        radius * Math.sqrt(sampleRange(0.05, 1)),
      );
      const end = movePoint(start, mixNumbers(angle, -90, 0.55), radius * 0.16);
      return strokePath(
        traceLine([start, end]),
        getColor(sampleNormal(0.2 + ((y - start[1]) / radius) * 0.75, 0.16)),
        1 + radius * 0.035,
      );
    }),
  ];
}

function drawLavender(): Markup {
  const foliage = mapSteps(1300, () => {
    const angle = sampleRange(-195, 15);
    const [x, y] = movePoint(
      [0, 0],
      angle,
      Math.sqrt(sampleRange(0, 1)) * (70 + sampleNoise(angle / 36, 0) * 13),
    );
    return fillCircle(
      [850 + x, 456 + y],
      sampleRange(1.5, 4.5),
      mixColors(
        "#e0dca0 #94b08c #7c9c94",
        0.65 + (x + y) / 170 + sampleNoise(x / 26, y / 20) * 0.25,
      ),
    );
  });
  return [
    drawSky(490, "#cfc8f4 #f2d8ee #ffe8d4"),
    drawNoise("0.002 0.014", "#fff6f099", 4),
    drawGlow([620, 430], 340, "#fff6dc"),
    fillCircle([620, 410], 36, "#fffef6"),
    drawRidge(480, 52, 700, "#d4bce4 #f6dce4"),
    fillRectangle([0, 488], 1000, 512, defineVerticalGradient(488, 800, "#e8d0ec #c8bcc4 #acb8a0")),
    fillPath("M843 494l4-60h7l4 60Z", "#a4949c"),
    foliage,
    mapSteps(46, (progress) => {
      const scale = 0.055 * 21 ** progress;
      return mapSteps(81, (_, rowIndex) => 620 + (rowIndex - 40.5) * 330 * scale)
        .filter((x) => Math.abs(x - 500) < 520 + scale * 130)
        .map((x) =>
          drawLavenderBush(
            [x, 462 + scale * 560],
            scale * sampleRange(118, 138),
            (1 - progress) ** 2 * 0.7,
          ),
        );
    }),
    drawGlow([620, 490], 460, "#ffecd8", 0.6, 110),
  ];
}

export const COUNTRYSIDE_SCENES = {
  "rolling-hills": drawRollingHills,
  cloudbank: drawCloudbank,
  lavender: drawLavender,
};
