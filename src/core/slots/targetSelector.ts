/** A target has no source type, so the form of `targetSelector` says how it is read. */
import type { Connection } from "../schema/connection";
import { parseCellName } from "./a1Notation";

type TargetBinding = { source: "cell" | "column" | "fixed"; selector: string };

/** In a sheet, `C2` is a cell, `C:C` is a column's total, and any other text is a name. */
export function parseTargetSelector(
  selector: string,
  connectionType: Connection["type"],
): TargetBinding {
  if (connectionType === "json" || parseCellName(selector)) return { source: "cell", selector };
  const columnName = /^\s*\$?([a-z]{1,3}):\$?\1\s*$/i.exec(selector)?.[1];
  return columnName ? { source: "column", selector: columnName } : { source: "fixed", selector };
}

export function formatTargetSelector({ source, selector }: TargetBinding): string {
  return source === "column" ? `${selector}:${selector}` : selector;
}
