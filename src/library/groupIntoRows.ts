import type { Design } from "../core/schema/design";

/** Groups `designs` into grid rows in order; a small design fills the last row that has a free column. */
export function groupIntoRows(designs: readonly Design[]): Design[][] {
  const rows: Design[][] = [];
  let incompleteRow: Design[] | null = null;
  for (const design of designs) {
    if (design.size === "small" && incompleteRow) {
      incompleteRow.push(design);
      incompleteRow = null;
    } else {
      const row = [design];
      rows.push(row);
      if (design.size === "small") incompleteRow = row;
    }
  }
  return rows;
}
