/** The live preview: the design with the last valid canvas applied. */
import type { ReactNode } from "react";

import { WidgetPreview } from "../components/DesignPreview";
import { applyCanvas } from "../core/canvas/applyCanvas";
import type { CanvasDocument } from "../core/canvas/canvasSchema";
import type { Design, WidgetSize } from "../core/schema/design";
import { useWidgetContent } from "../store/contentHooks";

type CanvasPreviewProps = {
  design: Design;
  document: CanvasDocument | null;
  size: WidgetSize;
  maxWidth: number;
  maxHeight: number;
};

export function CanvasPreview({ design, document, ...options }: CanvasPreviewProps): ReactNode {
  const content = useWidgetContent(document ? applyCanvas(design, document, "") : design);
  return <WidgetPreview content={content} {...options} />;
}
