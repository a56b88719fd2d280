/** Binds and resolves the paired slots of a chart. */

import { resolveSlots } from "../../src/core/slots/resolveSlots";
import { bindSlot } from "./readSlots";

export const bindChart = (labels = "A", values = "B") => [
  bindSlot(labels, { key: "labels", kind: "list" }),
  bindSlot(values, { key: "values", kind: "series" }),
];

export function readChart(data, slots = bindChart()) {
  const { labels, values } = resolveSlots(slots, () => data, {}).resolvedSlots;
  return [labels.value, values.value];
}
