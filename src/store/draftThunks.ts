/** Opens, edits and closes drafts. */
import type { Design } from "../core/schema/design";
import { selectCanCreateDesign } from "./billingSlice";
import { deleteUnusedPhotos } from "./cleanupThunks";
import { selectDesign } from "./designsSlice";
import { draftClosed, draftEdited, draftOpened, selectDraft } from "./draftsSlice";
import { refreshDesignSources } from "./refreshThunks";
import type { AppThunk, PaywallResult } from "./thunkTypes";

export function createDraft(
  design: Design,
): AppThunk<{ status: "ok"; designId: string } | PaywallResult> {
  return (dispatch, getState, { device }) => {
    if (!selectCanCreateDesign(getState())) return { status: "paywall" };
    const id = device.createId();
    dispatch(draftOpened({ ...design, id, isStarter: false, status: "draft", savedAt: null }));
    return { status: "ok", designId: id };
  };
}

/** Keeps a draft that is already open. Returns false when no such design exists. */
export function openDraft(designId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), designId);
    const design = draft ?? selectDesign(getState(), designId);
    if (!design) return false;
    if (!draft) dispatch(draftOpened({ ...design, status: "draft" }));
    void dispatch(refreshDesignSources(design));
    return true;
  };
}

/** Applies `updateDesign` to the latest draft, which a gesture's or a promise's closure may lack. */
export function editDraft(
  designId: string,
  updateDesign: (design: Design) => Design,
  undoGroup?: string,
): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), designId);
    if (draft) dispatch(draftEdited({ design: updateDesign(draft), undoGroup }));
  };
}

export function closeDraft(designId: string): AppThunk {
  return (dispatch, getState) => {
    if (!selectDraft(getState(), designId)) return;
    dispatch(draftClosed(designId));
    void dispatch(deleteUnusedPhotos());
  };
}
