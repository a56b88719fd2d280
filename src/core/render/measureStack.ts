/** Stack layout: divides the main axis among the children and aligns them on the cross axis. */
import type { Dimensions, Frame } from "./displayList";
import {
  ALIGNMENT_FRACTIONS,
  type DrawOutput,
  EMPTY_BOX,
  type LayoutBox,
  type MeasureNode,
} from "./layoutBox";
import type { Insets, LayoutNode, StackNode } from "./nodes";
import { fillPanel } from "./paths";
import { FIT_TOLERANCE } from "./textLines";

type Axis = keyof Dimensions;
type Item = { node: LayoutNode; flex: number; box: LayoutBox };

function getInsets({ padding = 0 }: StackNode): Insets {
  if (typeof padding !== "number") return { top: 0, right: 0, bottom: 0, left: 0, ...padding };
  return { top: padding, right: padding, bottom: padding, left: padding };
}

/** Named access is faster than `dimensions[axis]` with a varying key. */
function getLength(dimensions: Dimensions, axis: Axis): number {
  return axis === "width" ? dimensions.width : dimensions.height;
}

function sumLengths(items: Item[], axis: Axis): number {
  return items.reduce((sum, { box }) => sum + getLength(box, axis), 0);
}

/** Omits optional items until the rest fit. Any other item that fills the axis can shrink. */
function omitOverflowingItems(stack: StackNode, items: Item[], axis: Axis, length: number): Item[] {
  const { gap = 0, omitsFromStart, minOptionalScale = 1 } = stack;
  if (sumLengths(items, axis) + gap * (items.length - 1) <= length) return items;
  const getRequiredLength = ({ node, box }: Item): number =>
    gap +
    getLength(box, axis) *
      (node.isOptional ? minOptionalScale : Number(getLength(box, axis) < length));
  let overflow = items.reduce((sum, item) => sum + getRequiredLength(item), -gap - length);
  const keepItem = (item: Item): boolean => {
    if (!item.node.isOptional || overflow <= FIT_TOLERANCE) return true;
    overflow -= getRequiredLength(item);
    return false;
  };
  return omitsFromStart ? items.filter(keepItem) : items.reverse().filter(keepItem).reverse();
}

/**
 * Inflexible children take the length they need. When they overflow, each is offered an equal
 * share of what remains, shortest first. Flexible children divide the rest.
 */
function measureItems(
  stack: StackNode,
  axis: Axis,
  inner: Dimensions,
  measureNode: MeasureNode,
): { items: Item[]; gap: number } {
  const allItems = stack.children.map((node) => {
    const flex = node.flex ?? (node.type === "spacer" && node[axis] === undefined ? 1 : 0);
    return { node, flex, box: flex > 0 ? EMPTY_BOX : measureNode(node, inner) };
  });
  const items = omitOverflowingItems(stack, allItems, axis, getLength(inner, axis));
  const gapCount = Math.max(0, items.length - 1);
  const gap = gapCount && Math.min(stack.gap ?? 0, getLength(inner, axis) / gapCount);

  function measureItem(item: Item, length: number): void {
    const width = axis === "width" ? Math.max(0, length) : inner.width;
    const height = axis === "height" ? Math.max(0, length) : inner.height;
    item.box = measureNode(item.node, { width, height });
  }

  const contentLength = getLength(inner, axis) - gap * gapCount;
  if (sumLengths(items, axis) > contentLength + FIT_TOLERANCE) {
    const rigidItems = items.filter(({ flex }) => flex === 0);
    rigidItems.sort((first, second) => getLength(first.box, axis) - getLength(second.box, axis));
    let remainingLength = contentLength;
    rigidItems.forEach((item, index) => {
      const share = remainingLength / (rigidItems.length - index);
      if (getLength(item.box, axis) > share) measureItem(item, share);
      remainingLength -= getLength(item.box, axis);
    });
  }
  const freeLength = contentLength - sumLengths(items, axis);
  const totalFlex = items.reduce((sum, { flex }) => sum + flex, 0);
  for (const item of items) {
    if (item.flex === 0) continue;
    const length = Math.max(0, (freeLength * item.flex) / totalFlex);
    measureItem(item, length);
    item.box[axis] = length;
  }
  return { items, gap };
}

/** Returns the offset of the first child and the space added to each gap. */
function distributeSpace(
  { distribution = "start" }: StackNode,
  freeLength: number,
  itemCount: number,
): [offset: number, extraGap: number] {
  if (distribution === "space-between") return [0, freeLength / Math.max(1, itemCount - 1)];
  if (distribution !== "space-evenly") return [freeLength * ALIGNMENT_FRACTIONS[distribution], 0];
  return [freeLength / (itemCount + 1), freeLength / (itemCount + 1)];
}

function drawBackground(stack: StackNode, frame: Frame, { primitives }: DrawOutput): void {
  const { background, cornerRadius } = stack;
  if (background) primitives.push(fillPanel(frame, background, cornerRadius));
}

export function measureStack(
  stack: StackNode,
  available: Dimensions,
  measureNode: MeasureNode,
): LayoutBox {
  if (stack.children.length === 0 && !stack.padding) {
    // A rule or a color block has nothing to arrange.
    return { width: 0, height: 0, draw: (frame, output) => drawBackground(stack, frame, output) };
  }
  const isRow = stack.type === "hstack";
  const mainAxis = isRow ? "width" : "height";
  const crossAxis = isRow ? "height" : "width";
  const alignment = stack.alignment ?? (isRow ? "center" : "stretch");
  const { top, right, bottom, left } = getInsets(stack);
  const removeInsets = ({ width, height }: Dimensions): Dimensions => ({
    width: Math.max(0, width - left - right),
    height: Math.max(0, height - top - bottom),
  });
  const inner = removeInsets(available);
  const { items, gap } = measureItems(stack, mainAxis, inner, measureNode);

  const getAscent = (box: LayoutBox): number =>
    isRow && alignment === "baseline" ? (box.baseline ?? box.height) : 0;
  const maxAscent = items.reduce((max, { box }) => Math.max(max, getAscent(box)), 0);
  const contentLength = sumLengths(items, mainAxis) + gap * (items.length - 1);
  const mainLength = stack.distribution ? getLength(inner, mainAxis) : contentLength;
  const crossLength = items.reduce(
    (max, { box }) => Math.max(max, maxAscent - getAscent(box) + getLength(box, crossAxis)),
    0,
  );

  function getCrossOffset(box: LayoutBox, length: number): number {
    const freeLength = length - getLength(box, crossAxis);
    if (alignment === "baseline") return Math.min(freeLength, maxAscent - getAscent(box));
    return alignment === "stretch" ? 0 : freeLength * ALIGNMENT_FRACTIONS[alignment];
  }

  const firstBox = items.at(0)?.box;
  return {
    width: Math.min(available.width, left + right + (isRow ? mainLength : crossLength)),
    height: Math.min(available.height, top + bottom + (isRow ? crossLength : mainLength)),
    baseline:
      firstBox?.baseline &&
      top + firstBox.baseline + (isRow ? getCrossOffset(firstBox, crossLength) : 0),
    draw(frame, output) {
      drawBackground(stack, frame, output);
      const content = removeInsets(frame);
      const freeLength = getLength(content, mainAxis) - contentLength;
      const [startOffset, extraGap] = distributeSpace(stack, freeLength, items.length);
      let mainOffset = startOffset;
      for (const { node, box } of items) {
        const crossOffset = getCrossOffset(box, getLength(content, crossAxis));
        const childFrame = {
          x: frame.x + left + (isRow ? mainOffset : crossOffset),
          y: frame.y + top + (isRow ? crossOffset : mainOffset),
          width: box.width,
          height: box.height,
        };
        const isStretched = alignment === "stretch" && node[crossAxis] === undefined;
        if (isStretched) childFrame[crossAxis] = getLength(content, crossAxis);
        box.draw(childFrame, output);
        mainOffset += getLength(box, mainAxis) + gap + extraGap;
      }
    },
  };
}
