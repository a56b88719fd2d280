/** Serializes a Display List as an SVG document. */
import escape from "lodash/escape";
import kebabCase from "lodash/kebabCase";

import type { DisplayList } from "./displayList";
import { traceRectangle } from "./paths";
import {
  clipElements,
  createSvgElements,
  formatLength,
  type GetImageHref,
  type SvgElement,
} from "./svgElements";
import { WIDGET_CORNER_RADIUS_PT } from "./widgetDimensions";

const attributePrefixes = new Map<string, string>();

/** SVG hyphenates presentation attributes and keeps camel case in the others. */
function createAttributePrefix(name: string): string {
  const isPresentation = /^(clip|fill|font|letter|stop|stroke|text)/.test(name);
  const prefix = ` ${isPresentation ? kebabCase(name) : name}="`;
  attributePrefixes.set(name, prefix);
  return prefix;
}

function serializeElement({ tag, attributes, children = [] }: SvgElement): string {
  let markup = `<${tag}`;
  for (const name in attributes) {
    // All other values are numbers, keywords, path data or validated colors.
    const isUserText = name === "aria-label" || name === "href";
    const value = isUserText ? escape(String(attributes[name])) : attributes[name];
    markup += `${attributePrefixes.get(name) ?? createAttributePrefix(name)}${typeof value === "number" ? formatLength(value) : value}"`;
  }
  markup += ">";
  if (typeof children === "string") markup += escape(children);
  else for (const child of children) markup += serializeElement(child);
  return `${markup}</${tag}>`;
}

/** Font families are PostScript names. `idPrefix` must be unique among inline SVGs of one page. */
export function renderSvg(
  displayList: DisplayList,
  getImageHref: GetImageHref,
  idPrefix = "widget",
): string {
  const { width, height } = displayList;
  const outline = traceRectangle({ x: 0, y: 0, width, height }, WIDGET_CORNER_RADIUS_PT);
  const elements = createSvgElements(displayList, getImageHref, idPrefix);
  return serializeElement({
    tag: "svg",
    attributes: {
      xmlns: "http://www.w3.org/2000/svg",
      width,
      height,
      viewBox: `0 0 ${width} ${height}`,
      role: "img",
      "aria-label": displayList.accessibilityLabel,
      style: "font-kerning:none;text-rendering:geometricPrecision",
    },
    children: clipElements(idPrefix, outline, elements),
  });
}
