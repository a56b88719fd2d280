/** Converts a Display List to the SVG elements that `renderSvg` and `WidgetView` both draw. */
import type {
  DisplayList,
  ImagePrimitive,
  ImageReference,
  PathPrimitive,
  TextPrimitive,
} from "./displayList";
import { COORDINATE_COUNTS, roundLength, traceRectangle } from "./paths";

const PATH_LETTERS = "MLCZ";

const DECIMALS = Array.from({ length: 100 }, (_, index) => String(index / 100).slice(1));

export type SvgElement = {
  tag: "svg" | "g" | "defs" | "clipPath" | "linearGradient" | "stop" | "path" | "text" | "image";
  /** Names are in camel case, as react-native-svg takes them. */
  attributes: Record<string, string | number>;
  children?: SvgElement[] | string;
};

/** Returns the value of an image's `href`, or `null` to omit the image. */
export type GetImageHref = (file: ImageReference) => string | number | null | undefined;

/** Writes two decimals from integers, which is several times faster than converting a float. */
export function formatLength(length: number): string {
  const hundredths = Math.round(Math.abs(length) * 100);
  return (length < 0 ? "-" : "") + Math.floor(hundredths / 100) + DECIMALS[hundredths % 100];
}

function formatPathData(commands: number[]): string {
  let data = "";
  for (let index = 0; index < commands.length; index += 1 + COORDINATE_COUNTS[commands[index]]) {
    data += PATH_LETTERS[commands[index]];
    for (let offset = 1; offset <= COORDINATE_COUNTS[commands[index]]; offset += 1) {
      data += ` ${formatLength(commands[index + offset])}`;
    }
  }
  return data;
}

function createDefinition(element: SvgElement): SvgElement {
  return { tag: "defs", attributes: {}, children: [element] };
}

export function clipElements(id: string, commands: number[], children: SvgElement[]): SvgElement[] {
  const path: SvgElement = { tag: "path", attributes: { d: formatPathData(commands) } };
  return [
    createDefinition({ tag: "clipPath", attributes: { id }, children: [path] }),
    { tag: "g", attributes: { clipPath: `url(#${id})` }, children },
  ];
}

function convertPath(
  { commands, fill, gradient, stroke }: PathPrimitive,
  id: string,
): SvgElement[] {
  const attributes: SvgElement["attributes"] = { d: formatPathData(commands), fill: "none" };
  const path: SvgElement = { tag: "path", attributes };
  if (fill) {
    attributes.fill = fill.color;
    if (fill.opacity < 1) attributes.fillOpacity = fill.opacity;
  }
  if (stroke) {
    attributes.stroke = stroke.color;
    if (stroke.opacity < 1) attributes.strokeOpacity = stroke.opacity;
    attributes.strokeWidth = roundLength(stroke.width);
    attributes.strokeLinecap = stroke.cap;
    attributes.strokeLinejoin = "round";
  }
  if (!gradient) return [path];

  attributes.fill = `url(#${id})`;
  const { stops, ...endpoints } = gradient;
  const definition = createDefinition({
    tag: "linearGradient",
    attributes: { id, gradientUnits: "userSpaceOnUse", ...endpoints },
    // react-native-svg discards the alpha of `stopColor` on iOS, so `stopOpacity` carries it.
    children: stops.map(({ offset, color, opacity }) => ({
      tag: "stop",
      attributes: { offset, stopColor: color, stopOpacity: opacity },
    })),
  });
  return [definition, path];
}

function convertText(text: TextPrimitive): SvgElement {
  const { x, y, font, fontSize, color, opacity, anchor, letterSpacing } = text;
  const attributes: SvgElement["attributes"] = { x, y, fontFamily: font, fontSize, fill: color };
  if (opacity < 1) attributes.fillOpacity = opacity;
  if (anchor !== "start") attributes.textAnchor = anchor;
  if (letterSpacing !== 0) attributes.letterSpacing = letterSpacing;
  return { tag: "text", attributes, children: text.text };
}

/** Draws the whole image at the scale that maps `crop` to `frame`, and clips it to `frame`. */
function convertImage(image: ImagePrimitive, id: string, getImageHref: GetImageHref): SvgElement[] {
  const { file, frame, crop, cornerRadius, opacity } = image;
  const href = getImageHref(file);
  if (!href) return [];
  const [width, height] = [frame.width / crop.width, frame.height / crop.height];
  const [x, y] = [frame.x - crop.x * width, frame.y - crop.y * height];
  const attributes = { href, x, y, width, height, opacity, preserveAspectRatio: "none" };
  return clipElements(id, traceRectangle(frame, cornerRadius), [{ tag: "image", attributes }]);
}

/** `idPrefix` must be unique among the widgets of one document. */
export function createSvgElements(
  { background, foreground }: DisplayList,
  getImageHref: GetImageHref,
  idPrefix: string,
): SvgElement[] {
  const elements: SvgElement[] = [];
  [...background, ...foreground].forEach((primitive, index) => {
    const id = `${idPrefix}-${index}`;
    if (primitive.type === "text") elements.push(convertText(primitive));
    else if (primitive.type === "path") elements.push(...convertPath(primitive, id));
    else elements.push(...convertImage(primitive, id, getImageHref));
  });
  return elements;
}
