/** Renders a notice for a widget that has no design to show. */
import { createTheme } from "../appearance/theme";
import { createColumn, createLabel } from "../layouts/elements";
import { buildDisplayList } from "../render/buildDisplayList";
import type { Dimensions, DisplayList } from "../render/displayList";
import { createDesign } from "./createDesign";
import { buildBackgroundLayers } from "./styleBackground";

export function renderNotice(
  { title, message }: { title: string; message: string },
  dimensions: Dimensions,
): DisplayList {
  const theme = createTheme(createDesign());
  const fields = { alignment: "center", minScale: 0.8, maxLineCount: 5 } as const;
  const notice = createColumn(
    [
      createLabel({ theme }, title, 16, { ...fields, fontWeight: "medium", paint: theme.primary }),
      createLabel({ theme }, message, 13, fields),
    ],
    { gap: 5, padding: theme.style.margin, distribution: "center" },
  );
  return buildDisplayList(
    { background: buildBackgroundLayers(theme), foreground: [notice] },
    dimensions,
  );
}
