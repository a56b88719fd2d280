/** Imports a photo into a draft. */
import { applyLookChange } from "../core/appearance/lookChange";
import type { PhotoImportResult } from "../services/services";
import { deleteUnusedPhotos } from "./cleanupThunks";
import { editDraft } from "./draftThunks";
import type { AsyncThunk } from "./thunkTypes";

/** Each import has a new file name, so the saved design's photo is never replaced. */
export function importDraftPhoto(designId: string): AsyncThunk<Pick<PhotoImportResult, "status">> {
  return async (dispatch, _, { photoLibrary, tasks }) => {
    tasks.photoImportCount++;
    const result = await photoLibrary
      .importPhoto()
      .catch((): PhotoImportResult => ({ status: "unreadable" }));
    tasks.photoImportCount--;
    if (result.status === "imported") {
      dispatch(
        editDraft(designId, (design) => applyLookChange(design, { type: "photo", ...result })),
      );
    }
    await dispatch(deleteUnusedPhotos());
    return { status: result.status };
  };
}
