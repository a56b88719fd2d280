/** A response body without an end, for the size limit and timeout tests of both HTTP clients. */
import type { ServerResponse } from "node:http";

export function writeUnboundedBody(response: ServerResponse, chunk: string) {
  const timer = setInterval(() => response.write(chunk), 5);
  response.on("close", () => clearInterval(timer));
}
