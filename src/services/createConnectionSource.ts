/** The app's `ConnectionSource`: axios over an injected `fetch`, with a timeout and a size limit. */
import axios from "axios";

import type { ConnectionSource, HttpRequest, HttpResult } from "../core/sources/connectionSource";

type StreamedResponse = Pick<Response, "body" | "headers" | "ok" | "status">;
/** axios detaches its own `signal` when it settles, so `abortSignal` stops an unread body. */
type SizeLimitedRequestInit = RequestInit & { abortSignal?: AbortSignal; maxBytes?: number };

export type FetchImplementation = (url: string, init: RequestInit) => Promise<StreamedResponse>;

/** Decodes `body` as UTF-8. Resolves to `null` as soon as it exceeds `maxBytes`. */
async function readText(
  body: ReadableStream<Uint8Array>,
  maxBytes: number,
): Promise<string | null> {
  const reader = body.getReader();
  const bytes = new Uint8Array(maxBytes);
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteCount + chunk.value.length > maxBytes) return null;
    bytes.set(chunk.value, byteCount);
    byteCount += chunk.value.length;
  }
  return new TextDecoder().decode(bytes.subarray(0, byteCount));
}

export function createConnectionSource(fetchImplementation: FetchImplementation): ConnectionSource {
  // On React Native, axios applies `maxContentLength` only after it has buffered the whole body.
  async function fetchWithSizeLimit(
    url: URL | Request | string,
    { abortSignal, headers, maxBytes = 0 }: SizeLimitedRequestInit = {},
  ): Promise<Response> {
    const response = await fetchImplementation(String(url), {
      headers,
      signal: abortSignal,
      credentials: "omit",
      redirect: "manual",
    });
    // Only a 2xx body is downloaded, so an oversized error page cannot hide its status.
    const text = response.ok && response.body ? await readText(response.body, maxBytes) : "";
    const { status } = response;
    return { status, headers: response.headers, text: async () => text } as Response;
  }

  const client = axios.create({
    adapter: "fetch",
    // The null constructors make axios pass a URL string and skip its own stream handling.
    env: { fetch: fetchWithSizeLimit, Request: null as never, Response: null as never },
    // Without the axios defaults, the app and the widget extension send the same headers.
    headers: { Accept: null, "User-Agent": null },
    responseType: "text",
    transformResponse: [],
    validateStatus: null,
  });

  async function fetchResult(request: HttpRequest, abortSignal: AbortSignal): Promise<HttpResult> {
    try {
      const { status, headers, data } = await client.get<string | null>(request.url, {
        headers: request.headers,
        fetchOptions: { abortSignal, maxBytes: request.maxBytes },
      });
      if (data === null) return { type: "failure", code: "too-large" };
      const headerEntries = Object.entries(headers).map(([name, value]) => [name, String(value)]);
      return { type: "response", status, headers: Object.fromEntries(headerEntries), body: data };
    } catch {
      // The error is discarded because it contains the request's secrets.
      return { type: "failure", code: "offline" };
    }
  }

  return {
    async sendRequest(request) {
      const controller = new AbortController();
      let timer: ReturnType<typeof setTimeout> | undefined;
      // Aborting alone is not enough: an expo/fetch body that fails before its first read never settles.
      const timeout = new Promise<HttpResult>((resolve) => {
        timer = setTimeout(() => resolve({ type: "failure", code: "timeout" }), request.timeoutMs);
      });
      const result = await Promise.race([fetchResult(request, controller.signal), timeout]);
      clearTimeout(timer);
      controller.abort();
      return result;
    },
  };
}
