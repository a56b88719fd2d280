/** Names the sample values that a draft still shows beside bound data, and offers to clear them. */
import type { ReactNode } from "react";

import { getSlotDefinitions, getVisibleSlots } from "../core/design/slotDefinitions";
import type { Design } from "../core/schema/design";
import { createSlot } from "../core/schema/slot";
import { editDraft } from "../store/draftThunks";
import { useAppDispatch } from "../store/hooks";
import { Banner } from "./Banner";
import { findRemainingSamples, replaceSlots } from "./slotBindings";

/** `design` is an open draft with its linked template applied. */
export function SampleBanner({ design }: { design: Design }): ReactNode {
  const dispatch = useAppDispatch();
  const samples = findRemainingSamples(getVisibleSlots(design));
  if (samples.length === 0) return null;

  const labels = getSlotDefinitions(design).flatMap(({ key, label }) =>
    samples.some((slot) => slot.key === key) ? label : [],
  );
  const emptySlots = samples.map(({ key, kind }) => createSlot({ key, kind }));
  return (
    <Banner
      tone="warning"
      message="Sample content is shown beside your data"
      detail={labels.join(", ")}
      action={{
        label: "Clear",
        onPress: () => dispatch(editDraft(design.id, (draft) => replaceSlots(draft, emptySlots))),
      }}
    />
  );
}
