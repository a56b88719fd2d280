/** SVG markup: elements, definitions, basic shapes and gradients. */
import sharp, { type Sharp } from "sharp";

import { type Point, type Pose, SCENE_UNITS } from "./geometry";
import { getFalloff, mapSteps, setAlpha } from "./interpolation";
import { setSeed } from "./random";

export type Markup = string | Markup[];
type Attributes = Record<string, string | number>;

/** The ids of the current document's definitions, by markup. */
const definitionIds = new Map<string, string>();

function joinMarkup(markup: Markup): string {
  return typeof markup === "string" ? markup : markup.map(joinMarkup).join("");
}

export function createElement(tag: string, attributes: Attributes, ...children: Markup[]): string {
  const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<${tag} ${pairs.join(" ")}>${joinMarkup(children)}</${tag}>`;
}

/** Adds an element to the current document's `defs`, and returns its `url(#id)` reference. */
export function defineElement(tag: string, attributes: Attributes, ...children: Markup[]): string {
  const markup = createElement(tag, attributes, children);
  if (!definitionIds.has(markup)) definitionIds.set(markup, `d${definitionIds.size}`);
  return `url(#${definitionIds.get(markup)})`;
}

/** An image of `width` by `height` pixels that shows `SCENE_UNITS` of the drawing's width. */
export function rasterizeDrawing(
  seed: string,
  drawContent: () => Markup,
  width: number,
  height = width,
): Sharp {
  setSeed(seed);
  definitionIds.clear();
  const content = drawContent();
  const definitions = [...definitionIds].map(([markup, id]) => markup.replace(" ", ` id="${id}" `));
  // Filters read nothing outside the viewport, so it includes a margin that is then cropped.
  const margin = Math.round(width * 0.05);
  const viewport = { width: width + margin * 2, height: height + margin * 2 };
  const viewBox = [-margin, -margin, viewport.width, viewport.height]
    .map((pixelCount) => (pixelCount * SCENE_UNITS) / width)
    .join(" ");
  const svg = createElement(
    "svg",
    { xmlns: "http://www.w3.org/2000/svg", ...viewport, viewBox },
    createElement("defs", {}, definitions),
    content,
  );
  // A gradient mesh exceeds the XML parser's default size limit.
  return sharp(Buffer.from(svg), { unlimited: true }).extract({
    left: margin,
    top: margin,
    width,
    height,
  });
}

export function drawGroup(attributes: Attributes, ...children: Markup[]): Markup {
  return createElement("g", attributes, children);
}

/** Translates and rotates `children`, and scales 100 of their units to the pose's size. */
export function drawAtPose([x, y, angle, size]: Pose, ...children: Markup[]): Markup {
  return drawGroup(
    { transform: `translate(${x} ${y}) rotate(${angle}) scale(${size / 100})` },
    children,
  );
}

export function drawClipped(pathData: string, ...children: Markup[]): Markup {
  return drawGroup(
    { "clip-path": defineElement("clipPath", {}, fillPath(pathData, "#000")) },
    children,
  );
}

/** Shows `children` in proportion to the luminance of `mask`. */
export function drawMasked(mask: Markup, ...children: Markup[]): Markup {
  return drawGroup({ mask: defineElement("mask", {}, mask) }, children);
}

export function drawBlended(blendMode: string, ...children: Markup[]): Markup {
  return drawGroup({ style: `mix-blend-mode:${blendMode}` }, children);
}

export function fillPath(pathData: string, fill: string, opacity = 1): Markup {
  return createElement("path", { d: pathData, fill, "fill-opacity": opacity });
}

export function strokePath(pathData: string, stroke: string, width: number, opacity = 1): Markup {
  const style = `stroke-width:${width};stroke-opacity:${opacity};stroke-linecap:round;stroke-linejoin:round`;
  return createElement("path", { d: pathData, fill: "none", stroke, style });
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

export function fillCircle(center: Point, radius: number, fill: string, opacity = 1): Markup {
  return fillPath(traceEllipse(center, radius), fill, opacity);
}

export function fillRectangle(
  [x, y]: Point,
  width: number,
  height: number,
  fill: string,
  opacity = 1,
): Markup {
  return fillPath(`M${x} ${y}h${width}v${height}h${-width}Z`, fill, opacity);
}

export function fillScene(fill: string): Markup {
  return fillRectangle([0, 0], SCENE_UNITS, SCENE_UNITS, fill);
}

function createStops(colors: string): Markup {
  const stops = colors.split(" ");
  return mapSteps(stops.length, (offset, index) =>
    createElement("stop", { offset, "stop-color": stops[index] }),
  );
}

export function defineGradient([x1, y1]: Point, [x2, y2]: Point, colors: string): string {
  return defineElement(
    "linearGradient",
    { gradientUnits: "userSpaceOnUse", x1, y1, x2, y2 },
    createStops(colors),
  );
}

export function defineVerticalGradient(startY: number, endY: number, colors: string): string {
  return defineGradient([0, startY], [0, endY], colors);
}

export function defineRadialGradient([cx, cy]: Point, radius: number, colors: string): string {
  return defineElement(
    "radialGradient",
    { gradientUnits: "userSpaceOnUse", cx, cy, r: radius },
    createStops(colors),
  );
}

/** An ellipse of `color` whose opacity falls smoothly from `opacity` to 0. */
export function drawGlow(
  center: Point,
  radiusX: number,
  color: string,
  opacity = 1,
  radiusY = radiusX,
): Markup {
  const stops = mapSteps(16, (offset) =>
    setAlpha(color, getFalloff(offset, 0.55) * (1 - offset ** 3)),
  );
  const gradient = defineElement("radialGradient", {}, createStops(stops.join(" ")));
  return fillPath(traceEllipse(center, radiusX, radiusY), gradient, opacity);
}
