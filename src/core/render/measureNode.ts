/** Measures any node and applies the properties that all nodes share. */
import type { Dimensions, Frame, Paint, Primitive } from "./displayList";
import { type DrawOutput, EMPTY_BOX, type LayoutBox } from "./layoutBox";
import { measureStack } from "./measureStack";
import { measureText } from "./measureText";
import type { BarNode, IconNode, ImageNode, LayoutNode, RingNode } from "./nodes";
import { centerFrame, fillPath, FULL_TURN_RADIANS, mapCoordinates } from "./paths";
import { CENTERED_PLACEMENT, getPhotoCrop } from "./photoCrop";
import { drawBar, drawRing } from "./progressMarks";

const DEFAULT_BAR_THICKNESS_PT = 8;
const DEFAULT_ICON_SIZE_PT = 24;
const DEFAULT_RING_THICKNESS_FRACTION = 0.12;
/** The box for a ring's content, as fractions of the inner diameter. */
const RING_CONTENT_FRACTIONS = { width: 0.78, height: 0.7 };

function createLeafBox(
  { width, height }: Dimensions,
  drawPrimitives: (frame: Frame) => Primitive[],
): LayoutBox {
  if (width < 0.5 || height < 0.5) return EMPTY_BOX;
  return {
    width,
    height,
    draw: (frame, output) => output.primitives.push(...drawPrimitives(frame)),
  };
}

/** Returns the largest dimensions with `aspectRatio` that fit in `available`. */
function fitAspectRatio(available: Dimensions, aspectRatio: number): Dimensions {
  const width = Math.min(available.width, available.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function measureBar(node: BarNode, available: Dimensions): LayoutBox {
  const axis = node.isVertical ? "width" : "height";
  const thickness = Math.min(
    node.thickness ?? node[axis] ?? DEFAULT_BAR_THICKNESS_PT,
    available[axis],
  );
  const [width, height] = node.isVertical
    ? [thickness, available.height]
    : [available.width, thickness];
  return createLeafBox({ width, height }, (frame) =>
    drawBar(node, centerFrame(frame, width, height)),
  );
}

function measureRing(node: RingNode, available: Dimensions): LayoutBox {
  // An open ring ends above the bottom of its circle; the margin leaves room for its caps.
  const openingHeight = (1 + Math.cos((node.sweepAngle ?? FULL_TURN_RADIANS) / 2)) / 2;
  const { width, height } = fitAspectRatio(available, 1 / Math.min(1, 1.04 - openingHeight));
  if (width < 1) return EMPTY_BOX;
  const thickness = Math.min(node.thickness ?? width * DEFAULT_RING_THICKNESS_FRACTION, width / 3);
  const innerDiameter = width - 2 * thickness;
  const childBox = node.child
    ? measureNode(node.child, {
        width: innerDiameter * RING_CONTENT_FRACTIONS.width,
        height: innerDiameter * RING_CONTENT_FRACTIONS.height,
      })
    : EMPTY_BOX;
  return {
    width,
    height,
    draw(frame, output) {
      const circleFrame = { ...centerFrame(frame, width, height), height: width };
      output.primitives.push(...drawRing(node, circleFrame, thickness));
      childBox.draw(centerFrame(circleFrame, childBox.width, childBox.height), output);
    },
  };
}

function measureImage(node: ImageNode, available: Dimensions): LayoutBox {
  const { file, aspectRatio, cornerRadius = 0, placement = CENTERED_PLACEMENT } = node;
  const hasOneLength = (node.width === undefined) !== (node.height === undefined);
  const dimensions = hasOneLength ? fitAspectRatio(available, aspectRatio) : available;
  return createLeafBox(dimensions, (container) => {
    const { width, height } = fitAspectRatio(container, aspectRatio);
    const [frame, crop] =
      node.fit === "cover"
        ? [container, getPhotoCrop({ ...placement, aspectRatio }, container)]
        : [centerFrame(container, width, height), { x: 0, y: 0, width: 1, height: 1 }];
    return [{ type: "image", file, frame, crop, cornerRadius, opacity: 1 }];
  });
}

function measureIcon(node: IconNode, available: Dimensions): LayoutBox {
  const preferredSize = node.width ?? node.height ?? DEFAULT_ICON_SIZE_PT;
  const size = Math.min(preferredSize, available.width, available.height);
  const scale = size / node.viewBoxSize;
  return createLeafBox({ width: size, height: size }, (frame) => {
    const origin = centerFrame(frame, size, size);
    const commands = mapCoordinates(
      node.commands,
      (x) => origin.x + x * scale,
      (y) => origin.y + y * scale,
    );
    return [fillPath(commands, node.paint)];
  });
}

function measureContent(node: LayoutNode, available: Dimensions): LayoutBox {
  switch (node.type) {
    case "hstack":
    case "vstack":
      return measureStack(node, available, measureNode);
    case "text":
      return measureText(node, available);
    case "bar":
      return measureBar(node, available);
    case "ring":
      return measureRing(node, available);
    case "image":
      return measureImage(node, available);
    case "icon":
      return measureIcon(node, available);
    case "chart":
      return createLeafBox(available, node.draw);
    case "responsive":
      return {
        ...available,
        draw: (frame, output) => measureNode(node.build(frame), frame).draw(frame, output),
      };
    case "spacer":
      return EMPTY_BOX;
  }
}

function fadePrimitive(primitive: Primitive, opacity: number): void {
  const fadePaint = <T extends Paint>(paint: T): T => ({
    ...paint,
    opacity: paint.opacity * opacity,
  });
  if (primitive.type !== "path") {
    primitive.opacity *= opacity;
    return;
  }
  primitive.fill &&= fadePaint(primitive.fill);
  primitive.stroke &&= fadePaint(primitive.stroke);
  primitive.gradient &&= { ...primitive.gradient, stops: primitive.gradient.stops.map(fadePaint) };
  primitive.tintedOpacity &&= primitive.tintedOpacity * opacity;
}

/** Draws `box` with the opacity and the accessibility label of `node`. */
function drawWithEffects(node: LayoutNode, box: LayoutBox, frame: Frame, output: DrawOutput): void {
  const { opacity = 1, accessibilityLabel } = node;
  const { primitives, phrases } = output;
  const startIndex = primitives.length;
  if (accessibilityLabel) phrases.push(accessibilityLabel);
  box.draw(frame, accessibilityLabel === undefined ? output : { primitives, phrases: [] });
  if (opacity === 1) return;
  for (const primitive of primitives.slice(startIndex)) fadePrimitive(primitive, opacity);
}

/** Returns a new box that does not exceed `available`. */
export function measureNode(node: LayoutNode, available: Dimensions): LayoutBox {
  const { width: fixedWidth, height: fixedHeight, opacity, accessibilityLabel } = node;
  const width = Math.min(fixedWidth ?? Infinity, available.width);
  const height = Math.min(fixedHeight ?? Infinity, available.height);
  const box = measureContent(node, { width, height });
  const hasEffects = opacity !== undefined || accessibilityLabel !== undefined;
  return {
    width: fixedWidth === undefined ? box.width : width,
    height: fixedHeight === undefined ? box.height : height,
    baseline: box.baseline,
    draw: hasEffects ? (frame, output) => drawWithEffects(node, box, frame, output) : box.draw,
  };
}
