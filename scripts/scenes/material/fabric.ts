/** Woven fabrics. */
import { drawBlurred, drawDistorted, drawElevated, drawNoise } from "../drawing/filters";
import { createSpine, movePoint, traceLine } from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors } from "../drawing/interpolation";
import { drawSurface } from "../drawing/mesh";
import { sampleColor, sampleNoise, sampleRange } from "../drawing/random";
import {
  defineRadialGradient,
  drawBlended,
  drawGlow,
  fillPath,
  fillRectangle,
  fillScene,
  type Markup,
  strokePath,
} from "../drawing/svg";

function drawLinen(): Markup {
  const stripes = [
    [770, 8],
    [792, 8],
    [816, 62],
    [894, 8],
    [916, 8],
  ].map(([x, width]) => fillRectangle([x, -50], width, 1100, "#94b0d0"));
  const threads = mapSteps(190, (progress) =>
    [`M-20 ${progress * 1000}H1020`, `M${progress * 1000}-20V1020`].map((thread) =>
      strokePath(
        thread,
        sampleColor("#fffaf0 #fffaf0 #c4b498"),
        sampleRange(1.2, 2.8),
        sampleRange(0.14, 0.4),
      ),
    ),
  );
  const folds = drawSurface(
    (x, y) => sampleNoise((x + y * 0.7) / 420, (y - x * 0.7) / 1500, 2) * 34,
    (slope) => mixColors("#dcd6cc #f8f6f2 #ffffff", 0.66 + slope * 0.7),
  );
  return [
    fillScene("#ede3d1"),
    drawDistorted(0.003, 22, stripes, threads),
    drawNoise("0.02 0.35", "#fffaf066", 5, 2),
    drawNoise("0.35 0.025", "#b8a88c2c", 5, 2),
    drawBlended("multiply", folds),
  ];
}

function drawSilk(): Markup {
  // The folds fan out from a point beyond the top right corner.
  const getHeight = (x: number, y: number): number => {
    const distance = Math.hypot(1500 - x, y + 350);
    const angle = Math.atan2(y + 350, 1500 - x) + Math.sin(distance / 210) * 0.075;
    const phase = angle * 34 + sampleNoise(angle * 4.5, distance / 1300) * 2.3;
    return Math.sin(phase) * (5 + getFalloff(angle - 0.95, 0.36) * 30) * (distance / 1200);
  };
  return drawSurface(getHeight, (slope) =>
    mixColors(
      "#12041f #340e50 #5c1a78 #9c3498",
      0.34 +
        Math.tanh(slope * 1.2) * 0.36 +
        getFalloff(slope - 0.6, 0.3) * 0.36 +
        getFalloff(slope + 1.1, 0.4) * 0.14,
    ),
  );
}

function drawDenim(): Markup {
  const seam = createSpine([730, -40, 96, 1200], -36, 56);
  const traceSeam = (offset: number): string =>
    traceLine(seam.map(({ point, angle }) => movePoint(point, angle - 90, offset)));
  const twill = mapSteps(180, (progress) => `M${progress * 2040}-20l-1040 1040`).join("");
  const stitches = [16, 50].flatMap((offset) =>
    seam.map(({ point, angle }) => {
      const start = movePoint(point, angle - 90, offset);
      return traceLine([start, movePoint(start, angle + sampleRange(0, 7), 14)]);
    }),
  );
  return [
    fillScene(defineRadialGradient([380, 460], 800, "#24446e #1a3258 #101f3c")),
    drawBlurred(
      7,
      strokePath(traceSeam(-5), "#040a1c", 18, 0.9),
      strokePath(traceSeam(72), "#040a1c", 10, 0.6),
    ),
    fillPath(`${traceSeam(0)}H1100V-40Z`, "#1c365c", 0.7),
    seam.map(({ point, angle }) =>
      [5, 33].map((offset) =>
        drawGlow(movePoint(point, angle - 90, offset), 15, "#5c80ac", sampleRange(0.1, 0.8), 17),
      ),
    ),
    drawDistorted(0.2, 4, strokePath(twill, "#060e24", 2.8, 0.42)),
    drawNoise("0.4 0.02", "#6488b830", 4, 2),
    drawNoise(0.25, "#7c9cc41c", 5, 1),
    strokePath(traceSeam(-2), "#060c1c", 3, 0.8),
    drawElevated(1.6, "#020610", strokePath(stitches.join(""), "#b86414", 4.4)),
  ];
}

export const FABRIC_SCENES = { linen: drawLinen, silk: drawSilk, denim: drawDenim };
