/**
 * A streaming `fetch` through the fixture server. A direct request would need CORS, and a browser
 * hides the status and headers of a manual redirect.
 */
import type { FetchImplementation } from "../../src/services/createConnectionSource";
import { getFixtureServerUrl, TUNNEL_HEADER, type TunneledRequest } from "../fixtureProtocol";
import { getDeviceState } from "./deviceState";

export const fetchThroughTunnel: FetchImplementation = async (url, init) => {
  if (getDeviceState().isOffline) throw new TypeError("fetch failed: the device is offline");
  const request: TunneledRequest = { url, headers: Object.fromEntries(new Headers(init.headers)) };
  const response = await fetch(`${getFixtureServerUrl(location.origin)}tunnel`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(request),
    signal: init.signal,
  });
  const responseInit = response.headers.get(TUNNEL_HEADER);
  if (responseInit === null) throw new TypeError("fetch failed: the host is unreachable");
  const { status, ok, headers } = new Response(null, JSON.parse(responseInit));
  return { status, ok, headers, body: response.body };
};
