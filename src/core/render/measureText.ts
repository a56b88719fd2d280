/** Measures a text node and draws one primitive for each of its lines. */
import { getFontFace } from "../appearance/fonts";
import type { Dimensions } from "./displayList";
import { fitText, getAscent, MIN_FONT_SIZE_PT } from "./fitText";
import { ALIGNMENT_FRACTIONS, EMPTY_BOX, type LayoutBox } from "./layoutBox";
import type { TextNode } from "./nodes";
import { roundLength } from "./paths";

const ANCHORS = { start: "start", center: "middle", end: "end" } as const;

export function measureText(node: TextNode, available: Dimensions): LayoutBox {
  const { alignment = "start", paint } = node;
  const face = getFontFace(node.fontId, node.fontWeight);
  const ascent = getAscent(node);
  const lineHeight = ascent + face.descent;
  if (available.width <= 0 || available.height < MIN_FONT_SIZE_PT * lineHeight) return EMPTY_BOX;

  const { lines, fontSize, sizeScale, linePitch, letterSpacing } = fitText(node, face, available);
  if (lines.length === 0) return EMPTY_BOX;

  const drawnFontSize = fontSize * sizeScale;
  const maxLineWidth = lines.reduce((max, { width }) => Math.max(max, width), 0);
  const height = fontSize * (lineHeight + (lines.length - 1) * linePitch);
  return {
    width: Math.min(available.width, maxLineWidth * drawnFontSize),
    height,
    baseline: ascent * fontSize,
    draw(frame, { primitives, phrases }) {
      const top = frame.y + (frame.height - height) / 2;
      phrases.push(node.text);
      lines.forEach(({ text, width }, index) => {
        primitives.push({
          type: "text",
          text,
          x: roundLength(frame.x + frame.width * ALIGNMENT_FRACTIONS[alignment]),
          y: roundLength(top + fontSize * (ascent + index * linePitch)),
          width: roundLength(width * drawnFontSize),
          anchor: ANCHORS[alignment],
          font: face.name,
          fontSize: roundLength(drawnFontSize),
          letterSpacing: roundLength(letterSpacing * drawnFontSize),
          color: paint.color,
          opacity: paint.opacity,
        });
      });
    },
  };
}
