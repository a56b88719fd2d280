/** Reads the canvas that a design stores, and what that canvas draws in place of the style. */
import type { Design } from "../schema/design";
import type { CanvasDocument } from "./canvasSchema";
import { findCanvasIssues } from "./documentIssues";
import { listNodes } from "./listNodes";
import { listReferences } from "./references";

/** Returns `null` when the design has no canvas or an invalid one. */
export function getCanvasDocument({ canvas }: Pick<Design, "canvas">): CanvasDocument | null {
  if (!canvas) return null;
  return findCanvasIssues(canvas).length === 0 ? (canvas as CanvasDocument) : null;
}

export function drawsOwnTitle(document: CanvasDocument): boolean {
  return listNodes(document).some(
    ({ node }) => typeof node.text === "string" && listReferences(node.text).includes("title"),
  );
}
