/** Abstract scenes of light: glows, refraction and luminous lines. */
import { drawBlurred, drawNoise } from "../drawing/filters";
import {
  createProfile,
  mixPoints,
  movePoint,
  type Point,
  traceLine,
  tracePolygon,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors, mixNumbers } from "../drawing/interpolation";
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
  const center: Point = [760, 500];
  const corona = defineGradient([560, 680], [940, 320], "#2c2cf0 #9410b0 #e01428 #e85400");
  const rays = mapSteps(500, (progress) => {
    const length = 265 + sampleNoise(...movePoint([9, 9], progress * 360, 2), 4) * 60;
    return traceLine([center, movePoint(center, progress * 360, length)]);
  });
  return [
    fillScene(defineRadialGradient(center, 900, "#2c0e48 #100a2a #060512")),
    drawStars(130, 1000),
    drawBlurred(70, fillCircle(center, 280, corona, 0.55)),
    drawBlurred(9, strokePath(rays.join(""), corona, 1.4, 0.5)),
    drawBlurred(14, fillCircle(center, 204, corona)),
    fillCircle(center, 190, corona),
    fillCircle([757, 502], 186, defineRadialGradient([700, 560], 300, "#0c0820 #04030c")),
  ];
}

function drawRibbon(): Markup {
  const drawStrands = (phase: number, colors: string, opacity: number): Markup =>
    mapSteps(90, (position) => {
      const strand = createProfile(
        (x) =>
          850 -
          x * 0.46 +
          Math.sin(x / 190 + phase + position * 1.7) * (50 + x * 0.09) +
          (position - 0.5) * Math.cos(x / 300 + phase) * (90 + x * 0.42),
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
    drawBlurred(50, strands),
    drawBlurred(3, drawStrands(2.9, "#2418a0 #5c14a8", 0.4)),
    strands,
  ];
}

function drawPrism(): Markup {
  const spectrum = "#ff8c9c #ffb87c #fff08c #94ecb0 #7cd0fc #a49cfc #dca0f8";
  const [apex, left, right, rear]: Point[] = [
    [700, 320],
    [545, 640],
    [810, 680],
    [880, 590],
  ];
  const [entry, exit] = [mixPoints(apex, left, 0.5), mixPoints(apex, right, 0.42)];
  const fan = mapSteps(60, (progress) =>
    fillPath(
      tracePolygon([
        entry,
        movePoint(entry, -24 + progress * 44, 700),
        movePoint(entry, -22.5 + progress * 44, 700),
      ]),
      mixColors(spectrum, progress),
    ),
  );
  return [
    fillScene(defineGradient([0, 0], [700, 1000], "#d0dcf6 #e2e6f8 #f0eaf8")),
    drawBlurred(
      36,
      mapSteps(7, (progress) =>
        strokePath(
          traceEllipse([900, 400], 620 + progress * 170),
          mixColors(spectrum, 1 - progress),
          30,
          0.3,
        ),
      ),
    ),
    drawBlurred(
      12,
      fillPath(
        tracePolygon([left, rear, [1100, 760], [900, 900]]),
        defineGradient(left, [1000, 900], "#a0a8e0aa #c8c0f000"),
      ),
    ),
    drawBlurred(
      4,
      fan,
      fillPath(tracePolygon([[-20, 690], entry, [-20, 730]]), "#fff"),
      strokePath(traceLine([[-20, 710], entry]), "#fff", 7),
    ),
    fillPath(tracePolygon([left, rear, right]), "#a8b4f0", 0.6),
    fillPath(
      tracePolygon([apex, left, right]),
      defineGradient(apex, [640, 680], "#ffffffee #ffffff55 #b8d8fcaa"),
    ),
    fillPath(
      tracePolygon([apex, right, rear]),
      defineGradient(apex, right, "#a4b0f4dd #c8b4f866 #94a8f0cc"),
    ),
    strokePath(
      tracePolygon([apex, left, right]) + tracePolygon([apex, right, rear]),
      "#fff",
      2.4,
      0.9,
    ),
    [entry, exit].map((point) => drawGlow(point, 44, "#fff")),
  ];
}

function drawBokeh(): Markup {
  const drawDiscs = (count: number, radius: number, opacity: number): Markup =>
    mapSteps(count, () => {
      const x = 1050 - Math.abs(sampleNormal(0, 340));
      const center: Point = [x, sampleNormal(960 - x * 0.58, 60 + x * 0.17)];
      const color = sampleColor("#d85000 #c83808 #c86400 #b8142c #98104c");
      const [outline, strength] = [
        traceEllipse(center, radius * sampleRange(0.7, 1.2)),
        opacity * sampleRange(0.4, 1),
      ];
      return [fillPath(outline, color, strength), strokePath(outline, color, 2.5, strength * 0.7)];
    });
  return [
    fillScene(defineGradient([0, 0], [1000, 800], "#140812 #240c18 #380e18")),
    drawBlurred(26, drawDiscs(24, 120, 0.24)),
    drawBlended("screen", drawBlurred(5, drawDiscs(34, 62, 0.3))),
    drawBlended("screen", drawBlurred(1.4, drawDiscs(24, 46, 0.55), drawDiscs(26, 14, 0.8))),
  ];
}

function drawSignal(): Markup {
  const stroke = defineGradient([0, 0], [1000, 0], "#06301e #08482c #008444 #007c68");
  const traces = mapSteps(44, (progress, index) => {
    const baseY = mixNumbers(90, 1030, progress);
    const profile = createProfile((x) => {
      const amplitude =
        4 +
        getFalloff(x - 790 - Math.sin(progress * 7) * 40, 160) *
          (30 + getFalloff(progress - 0.55, 0.3) * 85);
      return baseY - amplitude * (0.6 + sampleNoise(x / 120, index * 0.3, 3) * 0.5) ** 2;
    }, 400);
    return [
      fillPath(traceLine(profile), "#03120d", 0.92),
      strokePath(traceLine(profile), stroke, 2.4),
    ];
  });
  return [
    fillScene("#03120d"),
    traces,
    drawBlended("screen", drawGlow([790, 520], 460, "#00542c", 0.45)),
    drawNoise("0.001 0.6", "#00000022"),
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
