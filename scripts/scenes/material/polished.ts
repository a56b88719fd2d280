/** Polished wood, glass and metal. */
import { drawNoise } from "../drawing/filters";
import {
  createProfile,
  movePoint,
  type Point,
  traceArea,
  traceLine,
  tracePolygon,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors, mixNumbers } from "../drawing/interpolation";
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
  const [knotX, knotY] = [790, 520];
  const growthRings = mapSteps(190, (progress) => {
    const baseY = mixNumbers(-140, 1140, progress) + sampleRange(-2, 2);
    const profile = createProfile((x) => {
      const deflection = Math.tanh((baseY - knotY) / 14) * getFalloff(baseY - knotY, 330) * 62;
      return (
        baseY +
        deflection / (1 + ((x - knotX) / (90 + Math.abs(baseY - knotY) * 0.8)) ** 2) +
        sampleNoise(x / 900, baseY / 330, 3) * 24
      );
    });
    const tone = 0.5 + sampleNoise(3, baseY / 150, 4) * 0.3;
    return [
      fillPath(traceArea(profile, 1300), mixColors("#2a150c #4a2a18 #6c4022", tone)),
      strokePath(traceLine(profile), "#1c0c06", sampleRange(0.6, 2.2), sampleRange(0.1, 0.55)),
    ];
  });
  return [
    growthRings,
    drawNoise("0.018 0.5", "#160a0455", 5, 2),
    drawGlow([700, 300], 700, "#a8602c", 0.2),
    drawGlow([0, 1000], 800, "#140804", 0.45),
  ];
}

function drawFlutedGlass(): Markup {
  const fluteWidth = 40;
  const backdrop = [
    drawGlow([360, 960], 560, "#0c40e8", 0.9, 420),
    drawGlow([820, 480], 520, "#8410a8", 0.9),
    fillCircle([790, 490], 205, defineVerticalGradient(290, 700, "#e05800 #dc1c28 #a00c78")),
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
