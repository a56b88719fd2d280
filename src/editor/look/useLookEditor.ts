import { applyLookChange, type LookChange } from "../../core/appearance/lookChange";
import { undoGroupEnded } from "../../store/draftsSlice";
import { editDraft } from "../../store/draftThunks";
import { useAppDispatch } from "../../store/hooks";

type LookEditor = {
  /** Changes that share an `undoGroup` form one undo step until `endUndoGroup` is called. */
  changeLook: (change: LookChange, undoGroup?: string) => void;
  endUndoGroup: () => void;
};

/** Applies look changes to the draft of `designId`. */
export function useLookEditor(designId: string): LookEditor {
  const dispatch = useAppDispatch();
  return {
    changeLook: (change, undoGroup) =>
      dispatch(editDraft(designId, (design) => applyLookChange(design, change), undoGroup)),
    endUndoGroup: () => void dispatch(undoGroupEnded(designId)),
  };
}
