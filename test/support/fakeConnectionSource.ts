/** A ConnectionSource that answers from a table of URL prefixes and records each request. */
import type { HttpRequest, HttpResult } from "../../src/core/sources/connectionSource";

type Responder = HttpResult | ((request: HttpRequest) => HttpResult | Promise<HttpResult>);

export function createResponse(status: number, body = "", headers = {}): HttpResult {
  return { type: "response", status, headers, body };
}

export function createJsonResponse(value: unknown, status = 200) {
  return createResponse(status, JSON.stringify(value), { "content-type": "application/json" });
}

export function createCsvResponse(body: string) {
  return createResponse(200, body, { "content-type": "text/csv" });
}

export function createHtmlResponse(body: string) {
  return createResponse(200, `<!DOCTYPE html><html>${body}</html>`, {
    "content-type": "text/html",
  });
}

export function createRedirect(location: string) {
  return createResponse(307, "", { location });
}

export function createFailure(code: "offline" | "timeout" | "too-large"): HttpResult {
  return { type: "failure", code };
}

/** A URL without a responder is offline. */
export function createFakeConnectionSource() {
  const responders = new Map<string, Responder>();
  const requests: HttpRequest[] = [];
  return {
    requests,
    setResponse(urlPrefix: string, responder: Responder) {
      responders.set(urlPrefix, responder);
    },
    /** Holds the next request to `urlPrefix`; resolves, once it arrives, to its respond function. */
    holdNextRequest(urlPrefix: string) {
      const previous = responders.get(urlPrefix) ?? createFailure("offline");
      return new Promise<(result: HttpResult) => void>((resolveArrival) => {
        responders.set(urlPrefix, () => {
          responders.set(urlPrefix, previous);
          return new Promise((respond) => resolveArrival(respond));
        });
      });
    },
    async sendRequest(request: HttpRequest) {
      requests.push(request);
      const [, responder = createFailure("offline")] =
        [...responders].find(([urlPrefix]) => request.url.startsWith(urlPrefix)) ?? [];
      return typeof responder === "function" ? responder(request) : responder;
    },
  };
}
