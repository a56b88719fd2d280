/** SVG filter effects. A `frequency` is in cycles per unit: one number, or "x y". */
import { sampleRange } from "./random";
import {
  createElement,
  defineElement,
  drawBlended,
  drawGroup,
  fillScene,
  type Markup,
} from "./svg";

const FILTER_ATTRIBUTES = {
  filterUnits: "userSpaceOnUse",
  x: "-20%",
  y: "-20%",
  width: "140%",
  height: "140%",
  "color-interpolation-filters": "sRGB",
};

function drawFiltered(primitives: Markup, content: Markup): Markup {
  return drawGroup({ filter: defineElement("filter", FILTER_ATTRIBUTES, primitives) }, content);
}

function createTurbulence(baseFrequency: number | string, numOctaves: number): Markup {
  const seed = Math.round(sampleRange(1, 500));
  return createElement("feTurbulence", { type: "fractalNoise", baseFrequency, numOctaves, seed });
}

export function drawBlurred(stdDeviation: number | string, ...children: Markup[]): Markup {
  return drawFiltered(createElement("feGaussianBlur", { stdDeviation }), children);
}

/** Draws `children` over their shadow, which is offset and blurred by about `elevation`. */
export function drawElevated(
  elevation: number,
  shadowColor: string,
  ...children: Markup[]
): Markup {
  // librsvg's feDropShadow posterizes dark gradients; the equivalent primitives do not.
  const primitives = [
    createElement("feFlood", { "flood-color": shadowColor }),
    createElement("feComposite", { in2: "SourceGraphic", operator: "in" }),
    createElement("feGaussianBlur", { stdDeviation: Math.abs(elevation) }),
    createElement("feOffset", { dx: elevation * 0.3, dy: elevation * 0.8 }),
    createElement("feComposite", { in: "SourceGraphic" }),
  ];
  return drawFiltered(primitives, children);
}

/** Displaces `children` by noise of up to `scale` / 2 units. */
export function drawDistorted(
  frequency: number | string,
  scale: number,
  ...children: Markup[]
): Markup {
  const attributes = { in: "SourceGraphic", scale, xChannelSelector: "R", yChannelSelector: "G" };
  return drawFiltered(
    [createTurbulence(frequency, 4), createElement("feDisplacementMap", attributes)],
    children,
  );
}

/** Covers the scene with `fill` at a noisy opacity; a higher `gain` gives harder edges. */
export function drawNoise(
  frequency: number | string,
  fill: string,
  gain = 3,
  octaveCount = 4,
): Markup {
  const transfer = createElement("feFuncA", {
    type: "linear",
    slope: gain,
    intercept: 0.35 - gain / 2,
  });
  const primitives = [
    createTurbulence(frequency, octaveCount),
    createElement("feComponentTransfer", {}, transfer),
    createElement("feComposite", { in: "SourceGraphic", operator: "in" }),
  ];
  return drawFiltered(primitives, fillScene(fill));
}

/** Shades the scene as a rough surface that is lit from the top left; `strength` is 0..1. */
export function drawRelief(
  frequency: number | string,
  surfaceScale: number,
  strength: number,
): Markup {
  // At an elevation of 30 degrees a flat surface is 50% gray, which hard-light leaves unchanged.
  const light = createElement("feDistantLight", { azimuth: 235, elevation: 30 });
  const attenuation = ["R", "G", "B"].map((channel) =>
    createElement(`feFunc${channel}`, {
      type: "linear",
      slope: strength,
      intercept: (1 - strength) / 2,
    }),
  );
  const primitives = [
    createTurbulence(frequency, 5),
    createElement("feDiffuseLighting", { surfaceScale }, light),
    createElement("feComponentTransfer", {}, attenuation),
  ];
  return drawBlended("hard-light", drawFiltered(primitives, fillScene("#000")));
}
