/** Decides which options apply to a slot, given its kind, its source and its current value. */
import { formatCount } from "../../components/formatCount";
import type { Aggregate, Slot } from "../../core/schema/slot";
import { AGGREGATE_LABELS, getAggregates } from "../../core/slots/formatPresets";
import { parseEpochTime } from "../../core/slots/parseDate";
import type { ResolvedSlot } from "../../core/slots/resolvedSlot";
import { classifyCell } from "../../core/slots/rowSample";
import { getDatePattern } from "../../core/slots/slotFormat";

/** `any` is for text that can be a number or an epoch time. */
export type FormatType = "number" | "date" | "any";

type SlotOptions = {
  aggregates: Aggregate[];
  hasRowWindow: boolean;
  formatType: FormatType | null;
  hasScale: boolean;
};

function getFormatType(slot: Slot, resolvedSlot: ResolvedSlot): FormatType | null {
  if (resolvedSlot.kind === "date") return "date";
  if (resolvedSlot.kind !== "text" && resolvedSlot.kind !== "list") return "number";
  if (slot.format !== null) return getDatePattern(slot) ? "date" : "number";
  if (slot.source === "typed") return null;
  const text = [resolvedSlot.value ?? []].flat().find((item) => item !== "") ?? "";
  if (parseEpochTime(text) !== null) return "any";
  const cellType = classifyCell(text);
  return cellType === "number" || cellType === "date" ? cellType : null;
}

/** `slots` are all the visible slots of the design. */
export function getSlotOptions(slot: Slot, resolvedSlot: ResolvedSlot, slots: Slot[]): SlotOptions {
  const isColumn = slot.source === "column";
  const formatType = getFormatType(slot, resolvedSlot);
  const followsValues = slot.key === "labels" && slots.some(({ key }) => key === "values");
  const isScalable =
    formatType === "number" && slot.source !== "typed" && slot.aggregate !== "count";
  return {
    aggregates: isColumn ? getAggregates(slot.kind) : [],
    hasRowWindow: isColumn && "totalRowCount" in resolvedSlot && !followsValues,
    formatType,
    hasScale: isScalable || slot.scaleFactor !== null,
  };
}

/** Returns a suffix for a column's selector, such as ` · Total` or ` · 50 of 300 rows`. */
export function describeRows({ source, aggregate }: Slot, resolvedSlot: ResolvedSlot): string {
  if (source !== "column") return "";
  if (!("totalRowCount" in resolvedSlot)) return ` · ${AGGREGATE_LABELS[aggregate ?? "last"]}`;
  if (!resolvedSlot.value) return "";
  const { value, totalRowCount } = resolvedSlot;
  return ` · ${value.length < totalRowCount ? `${value.length} of ` : ""}${formatCount(totalRowCount, "row")}`;
}
