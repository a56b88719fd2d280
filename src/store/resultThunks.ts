/** Storage tasks that keep a fetch result, unless a later request or an edit has superseded it. */
import isEqual from "lodash/isEqual";

import {
  type ConnectionResult,
  hasLaterSnapshot,
  mergeConnectionAttempt,
} from "../core/refresh/connectionRefresh";
import { mergeTemplateLinks, type TemplateLink } from "../core/refresh/templateRefresh";
import { writeRecord } from "../storage/recordStorage";
import { connectionSaved, selectConnection } from "./connectionsSlice";
import { snapshotLoaded } from "./snapshotsSlice";
import { selectTemplate, templateSaved } from "./templatesSlice";
import type { AsyncThunk } from "./thunkTypes";

export function storeConnectionResult({ attempt, response }: ConnectionResult): AsyncThunk {
  return async (dispatch, getState, { device, keyValueStorage }) => {
    const current = selectConnection(getState(), attempt.id);
    if (!current) return;
    const now = device.getCurrentTime();
    const connection = mergeConnectionAttempt(current, attempt, now);
    if (isEqual(connection, current)) return;

    const laterResponse = hasLaterSnapshot(attempt, current, now) ? response : null;
    if (laterResponse) await writeRecord(keyValueStorage, "snapshot", laterResponse.snapshot);
    await writeRecord(keyValueStorage, "connection", connection);
    if (laterResponse) dispatch(snapshotLoaded(connection, laterResponse));
    dispatch(connectionSaved(connection));
  };
}

export function storeTemplateResult(result: TemplateLink): AsyncThunk {
  return async (dispatch, getState, { device, keyValueStorage }) => {
    const current = selectTemplate(getState(), result.url);
    const template = mergeTemplateLinks(current, result, device.getCurrentTime());
    if (isEqual(template, current)) return;
    await writeRecord(keyValueStorage, "template", template);
    dispatch(templateSaved(template));
  };
}
