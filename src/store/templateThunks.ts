/** Links a draft to a template URL, and unlinks it. */
import { applyTemplate, linkDesignToTemplate } from "../core/design/applyTemplate";
import { fetchTemplateLink } from "../core/refresh/templateRefresh";
import { validateUrl } from "../core/sources/validation";
import { editDraft } from "./draftThunks";
import { commitChange } from "./publicationThunks";
import { storeTemplateResult } from "./resultThunks";
import { OK } from "./storageTask";
import { selectTemplate } from "./templatesSlice";
import type { AppThunk, AsyncThunk, ThunkResult } from "./thunkTypes";

/** Changes the draft only after `url` has returned a valid template. */
export function linkTemplate(designId: string, url: string): AsyncThunk<ThunkResult> {
  return async (dispatch, getState, { refreshHost }) => {
    const urlError = validateUrl(url, "template");
    if (urlError) return { status: "error", message: urlError };
    const templateUrl = url.trim();
    const previous = selectTemplate(getState(), templateUrl);
    const result = await fetchTemplateLink(templateUrl, previous, refreshHost);
    if (result.error !== null) return { status: "error", message: result.error };
    return dispatch(
      // Saved designs that link the same URL follow the new response too.
      commitChange("The template couldn't be saved.", async () => {
        await dispatch(storeTemplateResult(result));
        dispatch(editDraft(designId, (design) => linkDesignToTemplate(design, result.snapshot)));
        return OK;
      }),
    );
  };
}

/** Keeps the layout that the template currently gives. */
export function unlinkTemplate(designId: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      editDraft(designId, (design) => ({
        ...applyTemplate(design, selectTemplate(getState(), design.templateUrl)?.snapshot ?? null),
        templateUrl: null,
      })),
    );
}
