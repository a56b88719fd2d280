/** The HTTP boundary that the app (axios) and the widget extension (URLSession) each implement. */

export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_RESPONSE_BYTES = 512 * 1024;

export type HttpRequest = {
  url: string;
  headers: Record<string, string>;
  /** Bounds the whole exchange, including the body. */
  timeoutMs: number;
  /** Enforced while the body streams. */
  maxBytes: number;
};

export type HttpResponse = {
  type: "response";
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  /** Decoded as UTF-8, without a byte order mark. */
  body: string;
};

/** Carries only a code, because an HTTP client's error object contains the request's secrets. */
type HttpFailure = {
  type: "failure";
  code: "offline" | "timeout" | "too-large";
};

export type HttpResult = HttpResponse | HttpFailure;

export type ConnectionSource = {
  /** Sends one GET request. It follows no redirect and never rejects. */
  sendRequest: (request: HttpRequest) => Promise<HttpResult>;
};
