/** Content for the thumbnails of the Layout tab. It is never saved. */
import type { BuiltInLayoutId } from "../schema/design";
import { createSlot } from "../schema/slot";
import { formatNumber, formatPercent } from "../slots/formatNumber";
import type { ResolvedNumber, ResolvedProgress, ResolvedSlot } from "../slots/resolvedSlot";
import { resolveSlots } from "../slots/resolveSlots";
import { changeLayout } from "./changeLayout";
import { getSampleTarget } from "./sampleSlots";
import { getVisibleSlots } from "./slotDefinitions";
import type { WidgetContent } from "./widgetContent";

function isNumeric(slot: ResolvedSlot): slot is ResolvedNumber | ResolvedProgress {
  return slot.kind === "number" || slot.kind === "progress";
}

function addSampleTarget(slot: ResolvedSlot): ResolvedSlot {
  if (!isNumeric(slot) || (slot.kind === "progress" && slot.target !== null)) return slot;
  const target = getSampleTarget(slot.value ?? 0);
  if (slot.value === null || target === null) return slot;
  const ratio = slot.value / target;
  const targetText = formatNumber(target, slot.numberFormat);
  return {
    ...slot,
    kind: "progress",
    target,
    targetText,
    ratio,
    percentText: formatPercent(ratio),
  };
}

/** Shows `layoutId` with the user's own values where they fit, and with samples elsewhere. */
export function getLayoutPreviewContent(
  content: WidgetContent,
  layoutId: BuiltInLayoutId,
  now: number,
): WidgetContent {
  if (layoutId === content.design.layoutId) return content;
  // A bound number becomes a typed one, from which related samples are derived.
  const typedSlots = content.design.slots.flatMap((slot) => {
    if (slot.source === "typed") return slot.typedValue || slot.key === "caption" ? [slot] : [];
    const value = content.resolvedSlots[slot.key]?.value;
    const { key, kind } = slot;
    return typeof value === "number" ? [createSlot({ key, kind, typedValue: String(value) })] : [];
  });
  const design = changeLayout({ ...content.design, slots: typedSlots }, layoutId, now);
  const slots = getVisibleSlots(design);
  const samples = resolveSlots(slots, () => undefined, {}).resolvedSlots;
  const entries = slots.map(({ key, kind }) => {
    const [own, sample] = [content.resolvedSlots[key], samples[key]];
    const isCompatible = own && (own.kind === kind || (isNumeric(own) && isNumeric(sample)));
    const slot = isCompatible && own.value !== null ? own : sample;
    return [key, kind === "progress" ? addSampleTarget(slot) : slot];
  });
  return { ...content, design, resolvedSlots: Object.fromEntries(entries), isStale: false };
}
