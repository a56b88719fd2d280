/** Serializes a Display List as an SVG document. */
import escape from "lodash/escape";
import kebabCase from "lodash/kebabCase";
import memoize from "lodash/memoize";

import type { DisplayList } from "./displayList";
import { traceRectangle } from "./paths";
import { clipElements, createSvgElements, type GetImageHref, type SvgElement } from "./svgElements";
import { WIDGET_CORNER_RADIUS } from "./widgetDimensions";

/** SVG hyphenates presentation attributes and keeps camel case in the others. */
const getAttributeName = memoize((name: string): string =>
  /^(clip|fill|font|letter|stop|stroke|text)/.test(name) ? kebabCase(name) : name,
);

function serializeElement({ tag, attributes, children = [] }: SvgElement): string {
  let markup = `<${tag}`;
  for (const name in attributes) {
    const value = attributes[name];
    markup += ` ${getAttributeName(name)}="${typeof value === "string" ? escape(value) : value}"`;
  }
  const content =
    typeof children === "string" ? escape(children) : children.map(serializeElement).join("");
  return `${markup}>${content}</${tag}>`;
}

/** Font families are PostScript names. `idPrefix` must be unique among inline SVGs of one page. */
export function renderSvg(
  displayList: DisplayList,
  getImageHref: GetImageHref,
  idPrefix = "widget",
): string {
  const { width, height } = displayList;
  const outline = traceRectangle({ x: 0, y: 0, width, height }, WIDGET_CORNER_RADIUS);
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
