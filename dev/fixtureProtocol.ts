/** The contract between the fixture server and its clients: the dev page and the Playwright tests. */

/** How a sample source answers, with the label that the dev page shows. */
export const BEHAVIOR_LABELS = {
  ok: "Answers normally",
  slow: "Answers after 3 seconds",
  timeout: "Never answers",
  unreachable: "Unreachable",
  unauthorized: "Refuses access (401)",
  "login-page": "Redirects to a login page",
  deleted: "Deleted (410)",
  excel: "Uploaded Excel file (400)",
  "rate-limited": "Rate limited (429)",
  "server-error": "Server error (500)",
  oversized: "Larger than 512 KB",
};

export type Behavior = keyof typeof BEHAVIOR_LABELS;

export type TunneledRequest = { url: string; headers: Record<string, string> };

/** `name` is the header or the query parameter that carries `secret`. */
export type SampleAuth = { mode: "bearer" | "headers" | "query"; name: string; secret: string };

export type SampleSource = {
  id: string;
  name: string;
  type: "sheet" | "json";
  /** The link that a user pastes into the app. */
  url: string;
  auth?: SampleAuth;
  behavior: Behavior;
  /** A JSON endpoint has exactly one. */
  tabs: { gid: string; name: string; body: string }[];
  /** Requests for data, oldest first; redirect targets and tab lists are not recorded. */
  requests: TunneledRequest[];
};

/** Carries a tunneled response's status and headers as JSON; absent when the host is unreachable. */
export const TUNNEL_HEADER = "x-tunneled-response";

/** The fixture server listens on the port after the dev page's. */
export function getFixtureServerUrl(pageOrigin: string): URL {
  const url = new URL(pageOrigin);
  url.port = String(Number(url.port) + 1);
  return url;
}

/** Returns the body of the `PATCH /sources/:id` request that replaces the contents of one tab. */
export function createBodyChange(
  { tabs }: SampleSource,
  tabIndex: number,
  body: string,
): Partial<SampleSource> {
  return { tabs: tabs.with(tabIndex, { ...tabs[tabIndex], body }) };
}
