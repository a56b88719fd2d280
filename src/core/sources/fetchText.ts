/** Fetches the body of an HTTPS URL, treating any status but 2xx as a failure. */
import type { ConnectionSource } from "./connectionSource";
import type { Credential } from "./credentials";
import { type FetchFailure, findStatusFailure } from "./fetchErrors";
import { followRedirects } from "./followRedirects";

export type TextResult = { ok: true; text: string } | FetchFailure;

/** The text is not redacted: a caller that passes `credential` must do that. */
export async function fetchText(
  url: string,
  source: ConnectionSource,
  getCurrentTime: () => number,
  credential?: Credential,
): Promise<TextResult> {
  const result = await followRedirects({ url, credential }, source, getCurrentTime);
  if (!result.ok) return result;
  return findStatusFailure(result.response.status) ?? { ok: true, text: result.response.body };
}
