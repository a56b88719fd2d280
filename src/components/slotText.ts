/** Describes a slot's binding and its current value in the user's words. */
import type { Connection } from "../core/schema/connection";
import type { Slot } from "../core/schema/slot";
import { formatNumber, MISSING_VALUE_TEXT } from "../core/slots/formatNumber";
import type { ResolvedSlot } from "../core/slots/resolvedSlot";

const MAX_LISTED_ITEM_COUNT = 4;

export function describeSelector(
  { source, selector }: Pick<Slot, "source" | "selector">,
  connectionType: Connection["type"],
): string {
  if (connectionType === "json") return selector ?? "";
  if (source === "fixed") return `Next to “${selector}”`;
  return `${source === "column" ? "Column" : "Cell"} ${selector}`;
}

export function describeResolvedSlot(slot: ResolvedSlot): string {
  if (slot.kind !== "list" && slot.kind !== "series") return slot.text || MISSING_VALUE_TEXT;
  const items =
    slot.kind === "list"
      ? slot.value
      : slot.value?.map((value) => formatNumber(value, slot.numberFormat));
  if (!items?.length) return MISSING_VALUE_TEXT;
  if (items.length <= MAX_LISTED_ITEM_COUNT) return items.join(" · ");
  return `${items[0]} · ${items[1]} … ${items.at(-1)}`;
}
