/** Elements that several landscapes share. */
import {
  createProfile,
  type Point,
  samplePoint,
  traceArea,
  tracePolygon,
} from "../drawing/geometry";
import { getFalloff, mapSteps, mixColors, mixNumbers } from "../drawing/interpolation";
import { sampleNoise, sampleNormal, sampleRange, sampleRidgedNoise } from "../drawing/random";
import {
  defineVerticalGradient,
  drawAtPose,
  fillCircle,
  fillPath,
  fillScene,
  type Markup,
} from "../drawing/svg";

export function drawSky(horizonY: number, colors: string): Markup {
  return fillScene(defineVerticalGradient(0, horizonY, colors));
}

export function drawStars(count: number, maxY: number): Markup {
  return mapSteps(count, (progress) =>
    fillCircle(
      samplePoint(0, 0, 1000, maxY),
      0.9 + progress ** 6 * 1.9,
      "#5c70d0",
      0.35 + progress * 0.65,
    ),
  );
}

export function drawBirds([x, y]: Point, count: number, color: string): Markup {
  const bird = fillPath("M-100-22Q-40-52 0 0Q44-60 100-38Q44-30 2 22Q-40-24-100-22Z", color);
  return mapSteps(count, (progress) =>
    drawAtPose(
      [
        x + progress * count * 28,
        sampleNormal(y - progress * 40, 14),
        sampleRange(-18, 18),
        sampleRange(7, 13),
      ],
      bird,
    ),
  );
}

/** A mountain ridge that rises about `height` above `baseY`; `colors` run from peak to base. */
export function drawRidge(
  baseY: number,
  height: number,
  wavelength: number,
  colors: string,
): Markup {
  const noiseY = sampleRange(0, 99);
  const profile = createProfile(
    (x) => baseY - height * (sampleRidgedNoise(x / wavelength, noiseY, 6) - 0.6),
    500,
  );
  return fillPath(
    traceArea(profile, 2400),
    defineVerticalGradient(baseY - height, baseY + height * 0.7, colors),
  );
}

function tracePine([x, y]: Point, height: number): string {
  const createSide = (direction: number): Point[] =>
    mapSteps(9 + height / 13, (progress): Point[] => {
      const reach = direction * height * (0.012 + progress * 0.2) * sampleRange(0.6, 1.2);
      const tierY = y - height * (0.94 - progress * 0.84) + sampleRange(-2, 2);
      return [
        [x + reach * 0.6, tierY],
        [x + reach, tierY + height * 0.004],
        [x + reach * 0.7, tierY + height * 0.024],
        [x + reach * 0.25, tierY + height * 0.012],
      ];
    }).flat();
  return tracePolygon([
    [x, y - height],
    ...createSide(1),
    [x, y + height * 0.3],
    ...createSide(-1).reverse(),
  ]);
}

/** The ground below `getY`, covered with pines of up to `treeHeight`. */
export function drawForest(getY: (x: number) => number, treeHeight: number, fill: string): Markup {
  return [
    fillPath(traceArea(createProfile((x) => getY(x) - treeHeight * 0.08)), fill),
    mapSteps(7500 / treeHeight, (progress) => {
      const x = sampleNormal(progress * 1000, treeHeight * 0.06);
      return fillPath(tracePine([x, getY(x)], treeHeight * sampleRange(0.5, 1)), fill);
    }),
  ];
}

/** Ripples in perspective; `colors` run from shadow to the reflection below `lightX`. */
export function drawRipples(
  horizonY: number,
  lightX: number,
  count: number,
  colors: string,
): Markup {
  return mapSteps(count, (progress, index) => {
    const proximity = progress ** 2;
    const spread = mixNumbers(85, 190, proximity);
    const x = index % 3 ? sampleRange(-50, 1050) : sampleNormal(lightX, spread * 0.6);
    const y = mixNumbers(horizonY + 2, 1010, proximity);
    const width = mixNumbers(14, 85, proximity) * sampleRange(0.4, 1.4);
    const height = mixNumbers(1, 8, proximity);
    const brightness =
      getFalloff(x - lightX, spread) * sampleRange(0, 1.1) +
      sampleNoise(x / 300, y / 14) * 0.14 +
      0.16;
    return fillPath(
      `M${x - width} ${y}q${width} ${-height} ${width * 2} 0q${-width} ${height} ${-width * 2} 0`,
      mixColors(colors, brightness),
      0.8,
    );
  });
}
