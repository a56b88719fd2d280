/** Operations on slots that the Content tab and the Field Picker share. */
import type { Connection } from "../core/schema/connection";
import type { Design } from "../core/schema/design";
import type { Slot } from "../core/schema/slot";
import { isDurationFormat, isPercentFormat } from "../core/slots/formatNumber";
import { resolveSlot } from "../core/slots/resolveSlot";
import type { ParsedSnapshot } from "../core/sources/parseSnapshot";

/** `slot.target` is a fraction for a percentage and days for a duration, so it suits one unit only. */
export function getTargetUnit(
  slot: Slot,
  data: { connection: Connection; parsedSnapshot: ParsedSnapshot } | null,
): "number" | "percent" | "duration" {
  const slotData = data && {
    connection: data.connection,
    snapshot: { parsedSnapshot: data.parsedSnapshot, fetchedAt: "" },
  };
  const { resolvedSlot } = resolveSlot(slot, slotData ?? undefined);
  if (resolvedSlot.kind !== "progress") return "number";
  if (isPercentFormat(resolvedSlot.numberFormat)) return "percent";
  return isDurationFormat(resolvedSlot.numberFormat) ? "duration" : "number";
}

export function isSameField(firstSlot: Slot, secondSlot: Slot): boolean {
  return (["source", "connectionId", "selector"] as const).every(
    (name) => firstSlot[name] === secondSlot[name],
  );
}

/** Replaces slots by key, and appends those that only a linked template has declared so far. */
export function replaceSlots(design: Design, slots: Slot[]): Design {
  const slotsByKey = new Map([...design.slots, ...slots].map((slot) => [slot.key, slot]));
  return { ...design, slots: [...slotsByKey.values()] };
}

/** Returns the visible `slots` that hold a sample value, or none if no slot is bound. */
export function findRemainingSamples(slots: Slot[]): Slot[] {
  if (slots.every(({ source }) => source === "typed")) return [];
  return slots.filter(
    ({ isSample, source, typedValue }) => isSample && source === "typed" && typedValue,
  );
}
