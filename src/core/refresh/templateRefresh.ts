/** Refreshes a template URL and orders the results, for the app and the widget extension alike. */
import * as v from "valibot";

import { parseTemplate } from "../canvas/parseCanvas";
import { type TemplateSnapshot, templateSnapshotSchema } from "../schema/connection";
import { timestampSchema } from "../schema/fields";
import { hashText } from "../slots/hashText";
import { fetchText } from "../sources/fetchText";
import type { RefreshHost } from "./connectionRefresh";
import { getRequestStart, isLaterRequest } from "./requestOrder";

/** A template URL with its latest attempt and its last good response. */
export const templateLinkSchema = v.object({
  url: v.string(),
  attemptedAt: timestampSchema,
  /** The message that the user sees; `null` when the latest attempt succeeded. */
  error: v.nullable(v.string()),
  snapshot: v.nullable(templateSnapshotSchema),
});

export type TemplateLink = v.InferOutput<typeof templateLinkSchema>;

type TemplateResult = TemplateLink &
  ({ error: null; snapshot: TemplateSnapshot } | { error: string; snapshot: null });

/** Names the URL's storage record and App Group files. */
export function getTemplateId(url: string): string {
  return hashText(url);
}

/** Sends no secret, and never rejects. The result describes this request alone. */
export async function fetchTemplateLink(
  url: string,
  previous: TemplateLink | null | undefined,
  host: RefreshHost,
): Promise<TemplateResult> {
  const attemptedAt = getRequestStart(previous?.attemptedAt ?? null, host.getCurrentTime());
  const result = await fetchText(url, host, host.getCurrentTime);
  if (!result.ok) return { url, attemptedAt, error: result.message, snapshot: null };
  const firstError = parseTemplate(result.text).errors.at(0);
  if (firstError) {
    const error = `The template isn't valid. Line ${firstError.line}: ${firstError.message}`;
    return { url, attemptedAt, error, snapshot: null };
  }
  const snapshot = { url, fetchedAt: attemptedAt, payload: result.text };
  return { url, attemptedAt, error: null, snapshot };
}

/** The latest request start wins, for the status and for the last good response. */
export function mergeTemplateLinks(
  current: TemplateLink | null | undefined,
  result: TemplateLink,
  now: number,
): TemplateLink {
  if (!current) return result;
  const getFetchedAt = (link: TemplateLink): string | null => link.snapshot?.fetchedAt ?? null;
  const hasLaterResponse = isLaterRequest(getFetchedAt(result), getFetchedAt(current), now);
  return {
    ...(isLaterRequest(result.attemptedAt, current.attemptedAt, now) ? result : current),
    snapshot: (hasLaterResponse ? result : current).snapshot,
  };
}
