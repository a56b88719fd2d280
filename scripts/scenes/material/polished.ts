/** Polished wood, glass and metal. */
import { drawNoise } from "../drawing/filters";
import { movePoint, type Point, tracePolygon } from "../drawing/geometry";
import { mapSteps, mixColors } from "../drawing/interpolation";
import { drawSurface } from "../drawing/mesh";
import { sampleColor, sampleNoise, sampleRange } from "../drawing/random";
import {
  defineGradient,
  defineVerticalGradient,
  drawClipped,
  drawGlow,
  drawGroup,
  fillCircle,
  fillPath,
  fillScene,
  type Markup,
  strokePath,
  traceEllipse,
} from "../drawing/svg";

function drawWalnut(): Markup {
  // A flat-sawn board cuts the trunk's conical growth rings at a shallow angle.
  const getRingPhase = ([x, y]: Point): number => {
    const offset = y - 540 + sampleNoise(x / 800, y / 420, 2) * 34;
    return (Math.hypot(offset, 90) + x * 0.13 + sampleNoise(x / 260, y / 22, 2) * 2.2) / 21;
  };
  const grain = drawSurface(
    () => 0,
    (_, point) => {
      const phase = getRingPhase(point);
      const latewood = ((phase + sampleNoise(phase / 3, 0) * 0.5) % 1) ** 2.5;
      return mixColors(
        "#1e0f09 #462818 #74482a",
        0.62 + sampleNoise(phase / 7, 9, 2) * 0.18 - latewood * 0.34,
      );
    },
  );
  return [
    grain,
    drawNoise("0.018 0.4", "#160a0444", 5, 2),
    drawGlow([760, 300], 700, "#a8602c", 0.16),
    drawGlow([0, 700], 900, "#1c0e08", 0.5),
  ];
}

function drawFlutedGlass(): Markup {
  const fluteWidth = 40;
  const backdrop = [
    drawGlow([300, 900], 760, "#0c40e8", 0.9, 520),
    drawGlow([800, 460], 640, "#7410c0", 0.9),
    fillCircle([770, 500], 205, defineVerticalGradient(290, 700, "#f02800 #dc1038 #900c9c88")),
    drawGlow([800, 420], 330, "#e81830", 0.5),
  ];
  const flutes = mapSteps(1000 / fluteWidth, (_, index) => {
    const x = index * fluteWidth;
    const outline = `M${x} 0h${fluteWidth}V1000H${x}Z`;
    // Each flute is a cylindrical lens: it shows a wide part of the backdrop, compressed.
    const transform = `translate(${(x + fluteWidth / 2) * 0.76} 0) scale(0.24 1)`;
    return [
      drawClipped(outline, drawGroup({ transform }, backdrop)),
      fillPath(
        outline,
        defineGradient(
          [x, 0],
          [x + fluteWidth, 0],
          "#9c8cff2c #9c8cff08 #08042000 #08042022 #08042066",
        ),
      ),
    ];
  });
  return [fillScene(defineGradient([0, 0], [1000, 1000], "#140e40 #20104c")), flutes];
}

function drawSpunMetal(): Markup {
  const center: Point = [800, 500];
  const sectors = mapSteps(720, (progress) => {
    const angle = progress * 360;
    const brightness =
      0.55 +
      Math.cos(progress * Math.PI * 4 + 1.9) * 0.26 +
      Math.cos(progress * Math.PI * 8 + 3.4) * 0.2;
    return fillPath(
      tracePolygon([center, movePoint(center, angle, 1100), movePoint(center, angle + 2, 1100)]),
      mixColors("#98a2b2 #ced3db #fdfdfc", brightness),
    );
  });
  const grooves = mapSteps(620, (progress) =>
    strokePath(
      traceEllipse(center, 2 + progress * 960),
      sampleColor("#fff #8490a0"),
      sampleRange(0.6, 1.5),
      sampleRange(0.03, 0.26),
    ),
  );
  return [fillScene("#ced3db"), sectors, grooves, drawGlow(center, 40, "#e4e8ec", 0.8)];
}

export const POLISHED_SCENES = {
  walnut: drawWalnut,
  "fluted-glass": drawFlutedGlass,
  "spun-metal": drawSpunMetal,
};
