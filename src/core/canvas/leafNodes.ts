/** Converts the text, bar, ring and image nodes of a canvas to layout nodes. */
import { SCENE_ASPECT_RATIO } from "../appearance/backgrounds";
import { getIconCommands } from "../appearance/icons";
import { ICON_VIEW_BOX_SIZE } from "../appearance/icons.generated";
import type { Theme } from "../appearance/theme";
import type { Paint } from "../render/displayList";
import type { Alignment, BarNode, IconNode, LayoutNode, TextNode } from "../render/nodes";
import { getFillRatio } from "../slots/arithmetic";
import { resolveColor } from "./canvasColors";
import type { CanvasImage, CanvasProgress, CanvasText } from "./canvasSchema";
import { splitPlaceholders } from "./references";
import { convertToNumber, readOperand, readReference, type Scope } from "./referenceValues";

const DEFAULT_FONT_SIZE_PT = 15;
const DEFAULT_ICON_WIDTH_PT = 24;

export type LeafContext = Scope & {
  theme: Theme;
  /** The `color` of the nearest stack that has one. */
  inheritedPaint?: Paint;
  /** The `alignment` of the parent vstack or ring. */
  textAlignment?: Alignment;
  /** True when the parent is an hstack with a bar, inside `repeat`. */
  isInBarRow?: boolean;
};

/** Returns `null` for empty text, unless the node has a `width` or `flex` or is in a bar row. */
export function buildText(node: CanvasText, context: LeafContext): TextNode | null {
  const { fontSize = DEFAULT_FONT_SIZE_PT, letterSpacing = 0, textCase } = node;
  const sourceParts = splitPlaceholders(node.text);
  const references = sourceParts.filter((_part, index) => index % 2 === 1);
  const isTitle = references.length > 0 && references.every((reference) => reference === "title");
  const isHiddenTitle = isTitle && readReference("title", context).value === null;
  const parts: { text: string; compactText?: string }[] = isHiddenTitle
    ? []
    : sourceParts.map((part, index) => (index % 2 ? readReference(part, context) : { text: part }));

  function joinParts(texts: string[]): string {
    const joinedText = texts.join("").trim();
    if (textCase === "uppercase") return joinedText.toUpperCase();
    return textCase === "lowercase" ? joinedText.toLowerCase() : joinedText;
  }

  const text = joinParts(parts.map((part) => part.text));
  const isColumn = context.isInBarRow || node.width !== undefined || node.flex !== undefined;
  if (text === "" && !isColumn) return null;
  const hasNumber = parts.some((part) => part.compactText !== undefined);
  return {
    type: "text",
    text,
    compactText: hasNumber
      ? joinParts(parts.map((part) => part.compactText ?? part.text))
      : undefined,
    fontId: node.fontFamily ?? context.theme.fontId,
    fontWeight: node.fontWeight ?? "regular",
    fontSize,
    paint: resolveColor(node.color, context) ?? context.inheritedPaint ?? context.theme.primary,
    alignment: node.alignment ?? context.textAlignment,
    maxLineCount: node.maxLineCount ?? node.text.split("\n").length,
    letterSpacing: letterSpacing / fontSize,
  };
}

/** Without `target`, a progress slot has its own, and a series has its largest value in view. */
function getTarget({ slot, target }: CanvasProgress, scope: Scope): number | null {
  if (target !== undefined) return convertToNumber(readOperand(target, scope));
  const resolvedSlot = scope.content.resolvedSlots[slot];
  if (resolvedSlot.kind === "progress") return resolvedSlot.target;
  if (resolvedSlot.kind === "series" && resolvedSlot.hasUnitConflict) return null;
  return Math.max(0, ...(scope.rows ?? []).map(({ items }) => Number(items.get(slot) ?? 0)));
}

export function getProgressFields(
  node: CanvasProgress,
  context: LeafContext,
): Omit<BarNode, "type"> {
  const { theme } = context;
  const value = convertToNumber(readReference(node.slot, context).value);
  const target = getTarget(node, context);
  const paint = resolveColor(node.color, context) ?? context.inheritedPaint ?? theme.accent;
  return {
    ratio: getFillRatio(value, target),
    paint,
    trackPaint: resolveColor(node.trackColor, context, node.trackOpacity) ?? {
      color: paint.color,
      opacity: node.trackOpacity ?? theme.track.opacity,
    },
    thickness: node.thickness,
    shape: theme.style.markShape,
  };
}

function buildIcon(iconName: string, paint: Paint): IconNode {
  return {
    type: "icon",
    commands: getIconCommands(iconName),
    viewBoxSize: ICON_VIEW_BOX_SIZE,
    paint,
  };
}

export function buildImage(node: CanvasImage, context: LeafContext): LayoutNode {
  const { theme, inheritedPaint } = context;
  const { photoUri, photoPlacement } = context.content.design;
  const { fit = "cover", cornerRadius } = node;
  const [sourceKind, name] = node.source.split(":");
  if (sourceKind === "icon") {
    const paint = resolveColor(node.color, context) ?? inheritedPaint ?? theme.accent;
    // With a width, an icon aligns with the text around it instead of centering in a stretched frame.
    return { ...buildIcon(name, paint), width: node.width ?? node.height ?? DEFAULT_ICON_WIDTH_PT };
  }
  if (sourceKind === "background") {
    const file = { kind: "scene", name } as const;
    return { type: "image", file, aspectRatio: SCENE_ASPECT_RATIO, fit, cornerRadius };
  }
  if (photoUri !== null && photoPlacement !== null) {
    const file = { kind: "photo", name: photoUri } as const;
    const { aspectRatio } = photoPlacement;
    return { type: "image", file, aspectRatio, fit, cornerRadius, placement: photoPlacement };
  }
  return {
    type: "vstack",
    width: node.width ?? (node.flex === undefined ? node.height : undefined),
    height: node.height ?? (node.flex === undefined ? node.width : undefined),
    distribution: "center",
    background: theme.panel,
    cornerRadius,
    children: [
      { type: "hstack", distribution: "center", children: [buildIcon("photo", theme.secondary)] },
    ],
  };
}
