/** Abstract scenes of light: glows, refraction and luminous lines. */
import clamp from "lodash/clamp";
import meanBy from "lodash/meanBy";

import { drawBlurred } from "../drawing/filters";
import {
  createProfile,
  createVoronoiCells,
  mixPoints,
  movePoint,
  type Point,
  scatterPoints,
  traceLine,
  tracePolygon,
} from "../drawing/geometry";
import { mapSteps, mixColors } from "../drawing/interpolation";
import { sampleColor, sampleNoise, sampleNormal, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineRadialGradient,
  drawBlended,
  drawClipped,
  drawGlow,
  fillCircle,
  fillPath,
  fillScene,
  type Markup,
  strokePath,
  traceEllipse,
} from "../drawing/svg";
import { drawStars } from "../landscape/elements";

function drawOrb(center: Point, radius: number, colors: string): Markup {
  const outline = traceEllipse(center, radius);
  return [
    drawGlow(movePoint(center, 70, radius * 0.5), radius * 1.4, "#a888e8", 0.55),
    fillPath(
      outline,
      defineRadialGradient(movePoint(center, -125, radius * 0.6), radius * 1.65, colors),
    ),
    drawClipped(
      outline,
      drawGlow(movePoint(center, 60, radius * 1.15), radius, "#a8f0fc", 0.95),
      drawGlow(movePoint(center, 160, radius * 1.1), radius * 0.8, "#ffc8b0", 0.7),
    ),
    strokePath(
      outline,
      defineGradient(movePoint(center, -125, radius), center, "#ffffffcc #ffffff11"),
      1.5,
    ),
  ];
}

function drawOrbs(): Markup {
  return [
    fillScene(defineGradient([0, 0], [900, 1000], "#fdeae6 #ecdff9 #c8d4fb")),
    drawBlurred(
      12,
      drawOrb([130, 950], 170, "#fff #e8d0fc #b0b8f8"),
      drawOrb([560, 90], 80, "#fff #fcd4e4 #c8b4f8"),
    ),
    drawOrb([960, 200], 150, "#fffbe8 #ffd4a8 #fca0b8 #c8a0f4"),
    drawOrb([830, 610], 270, "#fff4e8 #ffbcd4 #c49cf8 #8c9cf8"),
    drawOrb([590, 400], 62, "#ffffff #c8ecfc #a4b0fc #b898f4"),
  ];
}

function drawEclipse(): Markup {
  const center: Point = [740, 500];
  const corona = defineGradient([560, 680], [940, 320], "#2c2cf0 #9410b0 #e01438 #f02c00");
  const rays = mapSteps(500, (progress) => {
    const angle = progress * 360;
    const length = sampleRange(250, 400) + sampleNoise(...movePoint([9, 9], angle, 1.2), 2) * 70;
    return fillPath(
      tracePolygon([
        movePoint(center, angle - 1.4, 180),
        movePoint(center, angle, length),
        movePoint(center, angle + 1.4, 180),
      ]),
      corona,
      0.16,
    );
  });
  return [
    fillScene(defineRadialGradient(center, 900, "#2c0e48 #100a2a #060512")),
    drawStars(130, 1000),
    drawBlurred(70, fillCircle(center, 280, corona, 0.55)),
    drawBlurred(3, rays),
    drawBlurred(14, fillCircle(center, 204, corona)),
    fillCircle(center, 190, corona),
    fillCircle([737, 502], 186, defineRadialGradient([700, 560], 300, "#0c0820 #04030c")),
  ];
}

function drawRibbon(): Markup {
  const drawStrands = (phase: number, colors: string, opacity: number): Markup =>
    mapSteps(56, (position) => {
      const strand = createProfile(
        (x) =>
          850 -
          x * 0.46 +
          Math.sin(x / 190 + phase + position * 2.6) * (50 + x * 0.11) +
          (position - 0.5) * Math.cos(x / 300 + phase) * (150 + x * 0.72),
      );
      const color = mixColors(colors, position);
      return strokePath(
        traceLine(strand),
        defineGradient([0, 0], [900, 0], `${color}44 ${color}`),
        2,
        opacity,
      );
    });
  const strands = drawStrands(0.4, "#0c50ff #6420f8 #c010a8 #f02040", 0.85);
  return [
    fillScene(defineGradient([0, 0], [1000, 1000], "#1e0e50 #120834 #0a0624")),
    drawGlow([800, 420], 620, "#4414a0", 0.5),
    drawBlurred(50, strands),
    drawBlurred(3, drawStrands(2.9, "#2418a0 #5c14a8", 0.4)),
    strands,
  ];
}

function drawPrism(): Markup {
  const spectrum = "#a49cfc #84c4fc #9cf0e4 #fffcd8 #ffc4b4 #f8a4dc #b4a4fc";
  const facets = createVoronoiCells(scatterPoints(200, 290)).map((cell) => {
    const corners = cell.map((corner) => corner.map((value) => clamp(value, -250, 1250)) as Point);
    const apex = movePoint([meanBy(corners, 0), meanBy(corners, 1)], sampleRange(0, 360), 50);
    return cell.map((start, index) => {
      const end = cell[(index + 1) % cell.length];
      const [outline, hue] = [tracePolygon([apex, start, end]), sampleRange(0, 0.68)];
      const colors = mapSteps(4, (progress) =>
        mixColors(`${mixColors(spectrum, hue + progress * 0.32)} #fff`, 0.55 - progress * 0.6),
      );
      return [
        fillPath(outline, defineGradient(apex, mixPoints(start, end, 0.3), colors.join(" "))),
        strokePath(outline, "#fff", 1.6, 0.7),
      ];
    });
  });
  return [
    fillScene("#e4ebf8"),
    facets,
    fillScene(defineGradient([0, 300], [900, 600], "#e8edfaee #e8edfac0 #e8edfa30 #e8edfa00")),
  ];
}

function drawBokeh(): Markup {
  const drawDiscs = (count: number, radius: number, opacity: number): Markup =>
    mapSteps(count, () => {
      const x = 1050 - Math.abs(sampleNormal(0, 340));
      const center: Point = [x, sampleNormal(960 - x * 0.58, 60 + x * 0.17)];
      const color = sampleColor("#e04400 #d83008 #d85400 #c8142c #a8104c");
      const [outline, strength] = [
        traceEllipse(center, radius * sampleRange(0.7, 1.2)),
        opacity * sampleRange(0.4, 1),
      ];
      return [fillPath(outline, color, strength), strokePath(outline, color, 2.5, strength * 0.7)];
    });
  return [
    fillScene(defineGradient([0, 0], [1000, 800], "#140812 #240c18 #380e18")),
    drawBlurred(26, drawDiscs(18, 120, 0.16)),
    drawBlended("screen", drawBlurred(5, drawDiscs(24, 66, 0.26))),
    drawBlended("screen", drawBlurred(1.4, drawDiscs(24, 46, 0.55), drawDiscs(26, 14, 0.8))),
  ];
}

function drawSignal(): Markup {
  const rows = mapSteps(44, (progress) => {
    const scale = 0.45 * 6.4 ** progress;
    const dots = mapSteps(130, (column) => {
      const offset = (column - 0.5) * 2400;
      const x = 500 + offset * scale;
      const elevation = sampleNoise(offset / 620, progress * 2.1);
      const y = 480 + scale * 270 - x * 0.24 - elevation * (30 + x * 0.075) * Math.sqrt(scale);
      const brightness = (0.2 + x / 1100 + elevation * 0.3) * Math.min(1, 0.2 + progress * 3);
      return Math.abs(x - 500) < 520
        ? fillCircle([x, y], 0.8 + scale * 2.4, mixColors("#04241c #005444 #00903c", brightness))
        : [];
    });
    return progress > 0.62 ? drawBlurred((progress - 0.6) * 16, dots) : dots;
  });
  return [
    fillScene("#03100d"),
    drawGlow([860, 440], 640, "#004c34", 0.6, 380),
    drawBlurred(20, rows),
    rows,
  ];
}

export const LIGHT_SCENES = {
  orbs: drawOrbs,
  eclipse: drawEclipse,
  ribbon: drawRibbon,
  prism: drawPrism,
  bokeh: drawBokeh,
  signal: drawSignal,
};
