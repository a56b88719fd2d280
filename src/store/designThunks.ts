/** Save, duplicate and delete. The state changes only after the design's record does. */
import noop from "lodash/noop";

import type { Design } from "../core/schema/design";
import { deleteRecord, writeRecord } from "../storage/recordStorage";
import {
  savedCountStored,
  selectCanCreateDesign,
  selectNonStarterSavedCount,
} from "./billingSlice";
import { refreshEntitlement } from "./billingThunks";
import { designSaved, selectDesign } from "./designsSlice";
import { draftSaved, selectDraft } from "./draftsSlice";
import { commitChange } from "./publicationThunks";
import { designDeleted } from "./sharedActions";
import { OK } from "./storageTask";
import type { AsyncThunk, Failure, PaywallResult, ThunkResult } from "./thunkTypes";
import { selectDesignValues, valuesResolved } from "./valuesSlice";

const DESIGN_NOT_FOUND: Failure = { status: "error", message: "This design no longer exists." };

/** Deletion stores the current count first, because existing designs can be all that records it. */
export function storeSavedCount(nonStarterSavedCount: number): AsyncThunk {
  return async (dispatch, getState, { keyValueStorage }) => {
    if (nonStarterSavedCount <= getState().billing.storedSavedCount) return;
    await writeRecord(keyValueStorage, "counters", { nonStarterSavedCount });
    dispatch(savedCountStored(nonStarterSavedCount));
  };
}

/** A subscription can lapse while the app is open. The free design never waits for the App Store. */
function refreshGating(): AsyncThunk {
  return async (dispatch, getState) => {
    if (selectNonStarterSavedCount(getState()) > 0) await dispatch(refreshEntitlement());
  };
}

function storeDesign(source: Design): AsyncThunk<ThunkResult | PaywallResult> {
  return async (dispatch, getState, { device, keyValueStorage }) => {
    const state = getState();
    const previous = selectDesign(state, source.id);
    if (!previous && !selectCanCreateDesign(state)) return { status: "paywall" };

    const savedAt = new Date(device.getCurrentTime()).toISOString();
    const design: Design = {
      ...source,
      name: source.name.trim() || source.title.trim() || "Untitled",
      isStarter: previous?.isStarter ?? false,
      status: "saved",
      createdAt: previous?.createdAt ?? savedAt,
      savedAt,
    };
    await writeRecord(keyValueStorage, "design", design);
    dispatch(designSaved(design));
    if (!previous) {
      await dispatch(storeSavedCount(selectNonStarterSavedCount(state) + 1)).catch(noop);
    }
    return OK;
  };
}

export function saveDraft(designId: string): AsyncThunk<ThunkResult | PaywallResult> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), designId);
    if (!draft) return DESIGN_NOT_FOUND;
    if (!selectDesign(getState(), designId)) await dispatch(refreshGating());
    return dispatch(
      commitChange("This design couldn't be saved.", async () => {
        // A discard or a deletion since the tap may have removed what `draft` refers to.
        if (!selectDraft(getState(), designId)) return DESIGN_NOT_FOUND;
        const result = await dispatch(storeDesign(draft));
        if (result.status === "ok") dispatch(draftSaved(draft));
        return result;
      }),
    );
  };
}

/** Copies the last good values too, since the Snapshot can lack them. Publication stores them. */
function storeDuplicate(source: Design, designId: string): AsyncThunk<ThunkResult | PaywallResult> {
  return async (dispatch, getState) => {
    const duplicate = { ...source, id: designId, name: `${source.name} copy` };
    const result = await dispatch(storeDesign(duplicate));
    const values = selectDesignValues(getState(), source.id);
    if (result.status === "ok" && values) dispatch(valuesResolved({ ...values, designId }));
    return result;
  };
}

export function duplicateDesign(
  sourceId: string,
): AsyncThunk<ThunkResult<{ designId: string }> | PaywallResult> {
  return async (dispatch, getState, { device }) => {
    await dispatch(refreshGating());
    const designId = device.createId();
    const result = await dispatch(
      commitChange("This design couldn't be duplicated.", async () => {
        const source = selectDesign(getState(), sourceId);
        if (!source) return DESIGN_NOT_FOUND;
        return dispatch(storeDuplicate(source, designId));
      }),
    );
    return result.status === "ok" ? { ...result, designId } : result;
  };
}

export function deleteDesign(designId: string): AsyncThunk<ThunkResult> {
  return commitChange(
    "This design couldn't be deleted.",
    async (dispatch, getState, { keyValueStorage }) => {
      await dispatch(storeSavedCount(selectNonStarterSavedCount(getState())));
      await deleteRecord(keyValueStorage, "design", designId);
      dispatch(designDeleted(designId));
      return OK;
    },
  );
}
