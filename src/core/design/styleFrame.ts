/** Surrounds a widget's content with the style's margins and title header. */
import { MIN_TEXT_CONTRAST, raiseContrast } from "../appearance/colorMath";
import type { Theme } from "../appearance/theme";
import { createColumn, createLabel, createRow } from "../layouts/elements";
import { hasVisibleTitle } from "../layouts/layoutContext";
import { sanitizeText } from "../render/graphemes";
import type { LayoutNode, TextNode } from "../render/nodes";
import type { Design } from "../schema/design";

function buildHeader(theme: Theme, title: string, fontSize: number): LayoutNode {
  const { style, primary, accent, accentText } = theme;
  const padding = { top: style.margin, left: style.margin, right: style.margin };
  const createTitle = (fields: Partial<TextNode>): TextNode =>
    createLabel({ theme }, title, fontSize, {
      fontWeight: "bold",
      paint: accentText,
      minScale: 0.85,
      accessibilityLabel: title,
      ...fields,
    });
  const capitals = { text: title.toUpperCase(), fontSize: fontSize - 2.5 };

  switch (style.id) {
    case "minimal":
      return createColumn([createTitle({ isTrimmed: true })], { padding });
    case "glass": {
      const label = createTitle({ fontWeight: "medium", alignment: "center", isTrimmed: true });
      return createColumn([label], { padding });
    }
    case "bold": {
      const { fg, bg } = theme.colors;
      const paint = { color: raiseContrast(bg, [fg], MIN_TEXT_CONTRAST), opacity: 1 };
      const tag = createRow([createTitle({ ...capitals, paint, letterSpacing: 0.05 })], {
        background: primary,
        cornerRadius: 4,
        padding: { top: 2.5, bottom: 2.5, left: 6, right: 6 },
      });
      return createColumn([tag], { padding, alignment: "start" });
    }
    case "editorial": {
      const label = createTitle({ ...capitals, letterSpacing: 0.09, isTrimmed: true });
      const rule = createColumn([], { height: 1, background: primary });
      return createColumn([label, rule], { padding, gap: 4 });
    }
    case "terminal": {
      const prompt = createTitle({ text: ">", fontSize: fontSize - 1.5, accessibilityLabel: "" });
      const label = createTitle({ paint: primary, fontWeight: "medium", fontSize: fontSize - 1.5 });
      const cursor = createColumn([], { width: 5, height: fontSize - 2, background: accent });
      return createRow([prompt, label, cursor], {
        gap: 4,
        background: theme.panel,
        padding: { ...padding, top: 10, bottom: 7 },
      });
    }
  }
}

/** Without a visible title, `content` takes the whole area; VoiceOver still reads the title. */
export function buildStyleFrame(
  theme: Theme,
  { title, hideTitle, size }: Pick<Design, "title" | "hideTitle" | "size">,
  content: LayoutNode,
): LayoutNode {
  const { margin } = theme.style;
  const text = sanitizeText(title);
  const hasHeader = hasVisibleTitle({ title, hideTitle });
  const [fontSize, headerGap] = size === "large" ? [15, 12] : [13.5, 8];
  const padding = {
    top: hasHeader ? headerGap : margin,
    right: margin,
    bottom: margin,
    left: margin,
  };
  return createColumn([
    hasHeader ? buildHeader(theme, text, fontSize) : createColumn([], { accessibilityLabel: text }),
    createColumn([{ flex: 1, ...content }], { flex: 1, padding }),
  ]);
}
