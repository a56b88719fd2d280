/** Runs `reconcilePublication` after each committed change, one run at a time. */
import isEqual from "lodash/isEqual";

import type { Design } from "../core/schema/design";
import { reconcilePublication } from "../publication/reconcilePublication";
import { missingPhotosChanged, publicationErrorChanged, selectAppStatus } from "./appSlice";
import {
  clearObsoleteWarnings,
  deleteUnusedPhotos,
  deleteUnusedRecords,
  deleteUnusedSecrets,
} from "./cleanupThunks";
import { selectConnections } from "./connectionsSlice";
import { omitMissingPhoto } from "./contentSelectors";
import { selectDesigns } from "./designsSlice";
import type { RootState } from "./rootReducer";
import { createStorageFailure, OK, runStorageTask } from "./storageTask";
import { selectTemplates } from "./templatesSlice";
import type { AsyncThunk, Failure, ThunkResult } from "./thunkTypes";
import { prepareDesign } from "./valueThunks";

const PUBLICATION_FAILURE = createStorageFailure("Your Home Screen widgets couldn't be updated.");

export function detectMissingPhotos(designs: Design[]): AsyncThunk<string[]> {
  return async (dispatch, getState, { photoLibrary }) => {
    const fileNames = new Set(await photoLibrary.listPhotos());
    const missingPhotos = designs.flatMap(({ photoUri }) =>
      photoUri && !fileNames.has(photoUri) ? photoUri : [],
    );
    if (!isEqual(missingPhotos, getState().app.missingPhotos)) {
      dispatch(missingPhotosChanged(missingPhotos));
    }
    return missingPhotos;
  };
}

function publishState(state: RootState): AsyncThunk<boolean> {
  return async (dispatch, _, context) => {
    const missingPhotos = await dispatch(detectMissingPhotos(selectDesigns(state)));
    return reconcilePublication(
      {
        designs: selectDesigns(state).map((design) => omitMissingPhoto(design, missingPhotos)),
        connections: selectConnections(state),
        templates: selectTemplates(state),
        unreadableRecords: state.app.unreadableRecords,
        prepareDesign: (design) => dispatch(prepareDesign(design)),
      },
      context,
      context.tasks.publicationCache,
    );
  };
}

export function publishDesigns(): AsyncThunk<ThunkResult> {
  return (dispatch, getState, { tasks }) =>
    tasks.enqueuePublication(async () => {
      const state = getState();
      // Before hydration the state is empty, and publishing it would delete every file.
      if (selectAppStatus(state) !== "ready") return PUBLICATION_FAILURE;
      const isComplete = await dispatch(publishState(state)).catch(() => false);
      dispatch(publicationErrorChanged(isComplete ? null : PUBLICATION_FAILURE.message));
      await dispatch(deleteUnusedSecrets(isComplete ? selectConnections(state) : []));
      await dispatch(deleteUnusedPhotos());
      await dispatch(deleteUnusedRecords());
      await dispatch(clearObsoleteWarnings());
      return isComplete ? OK : PUBLICATION_FAILURE;
    });
}

/** Runs a storage task, then publishes. A failed publication shows in `selectPublicationError`. */
export function commitChange<Result>(
  failureSummary: string,
  task: AsyncThunk<Result>,
): AsyncThunk<Result | Failure> {
  return async (dispatch) => {
    const result = await dispatch(runStorageTask(failureSummary, task));
    await dispatch(publishDesigns());
    return result;
  };
}
