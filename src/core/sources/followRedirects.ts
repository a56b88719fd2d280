/** Sends a GET request and follows its redirects within one timeout, keeping secrets on one origin. */
import {
  type ConnectionSource,
  type HttpResponse,
  MAX_RESPONSE_BYTES,
  REQUEST_TIMEOUT_MS,
} from "./connectionSource";
import { type Credential, getAuthHeaders, NO_CREDENTIAL } from "./credentials";
import { createFetchFailure, type FetchFailure } from "./fetchErrors";
import {
  decodeQueryPair,
  formatHttpUrl,
  type HttpUrl,
  parseHttpUrl,
  resolveHttpUrl,
} from "./httpUrl";
import { createSecretPattern } from "./redaction";

const MAX_REDIRECT_COUNT = 5;
export const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

type RequestOptions = {
  url: string;
  credential?: Credential;
  /** When it returns false, the redirect response itself is the result. */
  shouldFollow?: (url: HttpUrl) => boolean;
};

function addQueryKey(url: HttpUrl, credential: Credential): string {
  if (credential.authMode !== "query") return formatHttpUrl(url);
  const queryPairs = url.queryPairs
    .filter((pair) => decodeQueryPair(pair).name !== credential.name)
    .concat(`${encodeURIComponent(credential.name)}=${encodeURIComponent(credential.value)}`);
  return formatHttpUrl({ ...url, queryPairs });
}

/** Drops the query parameters that echo a secret; returns `null` when one remains elsewhere. */
function removeSecrets(url: HttpUrl, credential: Credential): string | null {
  const secretPattern = createSecretPattern(credential);
  const hasSecret = (text: string): boolean => !!secretPattern && text.search(secretPattern) >= 0;

  const queryKey = credential.authMode === "query" ? credential.value : null;
  const queryPairs = url.queryPairs.filter(
    (pair) => !hasSecret(pair) && decodeQueryPair(pair).value !== queryKey,
  );
  const requestUrl = formatHttpUrl({ ...url, queryPairs });
  return hasSecret(requestUrl) ? null : requestUrl;
}

/** Resolves to the final response, whatever its status. */
export async function followRedirects(
  { url: initialUrl, credential = NO_CREDENTIAL, shouldFollow }: RequestOptions,
  source: ConnectionSource,
  getCurrentTime: () => number,
): Promise<{ ok: true; response: HttpResponse } | FetchFailure> {
  let url = parseHttpUrl(initialUrl);
  if (!url?.isHttps || url.userInfo) return createFetchFailure("invalid-url");
  const initialOrigin = url.origin;
  const deadline = getCurrentTime() + REQUEST_TIMEOUT_MS;
  let timeoutMs = REQUEST_TIMEOUT_MS;

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const isInitialOrigin = url.origin === initialOrigin;
    const requestUrl = (isInitialOrigin ? addQueryKey : removeSecrets)(url, credential);
    if (!requestUrl) return createFetchFailure("insecure-redirect");
    const response = await source.sendRequest({
      url: requestUrl,
      headers: isInitialOrigin ? getAuthHeaders(credential) : {},
      timeoutMs,
      maxBytes: MAX_RESPONSE_BYTES,
    });
    if (response.type === "failure") return createFetchFailure(response.code);
    const { location } = response.headers;
    if (!location || !REDIRECT_STATUSES.includes(response.status)) return { ok: true, response };

    url = resolveHttpUrl(url, location);
    if (!url?.isHttps) return createFetchFailure("insecure-redirect");
    if (shouldFollow?.(url) === false) return { ok: true, response };
    timeoutMs = Math.min(timeoutMs, Math.floor(deadline - getCurrentTime()));
    if (timeoutMs <= 0) return createFetchFailure("timeout");
  }
  return createFetchFailure("too-many-redirects");
}
