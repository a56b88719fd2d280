/** Changes to preferences. They apply at once and are stored afterwards. */
import uniq from "lodash/uniq";

import type { Preferences } from "../storage/records";
import { writeRecord } from "../storage/recordStorage";
import { preferencesChanged, selectRecentColors } from "./preferencesSlice";
import { runOptionalStorageTask } from "./storageTask";
import type { AsyncThunk } from "./thunkTypes";

const MAX_RECENT_COLOR_COUNT = 12;

function changePreferences(changes: Partial<Preferences>): AsyncThunk {
  return (dispatch, getState, { keyValueStorage }) => {
    dispatch(preferencesChanged(changes));
    return dispatch(
      runOptionalStorageTask(() =>
        writeRecord(keyValueStorage, "preferences", getState().preferences),
      ),
    );
  };
}

export function markAddWidgetSheetSeen(): AsyncThunk {
  return changePreferences({ hasSeenAddWidgetSheet: true });
}

export function addRecentColor(hexColor: string): AsyncThunk {
  return (dispatch, getState) => {
    const colors = uniq([hexColor.toLowerCase(), ...selectRecentColors(getState())]);
    return dispatch(changePreferences({ recentColors: colors.slice(0, MAX_RECENT_COLOR_COUNT) }));
  };
}
