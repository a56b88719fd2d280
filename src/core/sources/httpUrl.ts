/** Parses and builds HTTP URLs without the `URL` class, which JavaScriptCore lacks. */
import fastUri from "fast-uri";

export type HttpUrl = {
  isHttps: boolean;
  /** Scheme, lowercase host, and the port unless it is the scheme's default. */
  origin: string;
  host: string;
  /** The percent-encoded `user:password`; `formatHttpUrl` omits it. */
  userInfo: string | null;
  path: string;
  /** Percent-encoded `name=value` pairs, in their original order. */
  queryPairs: string[];
  fragment: string;
};

/** Without this option fast-uri calls `URL` to convert a host to ASCII. */
const URI_OPTIONS = { unicodeSupport: true };

function escapeStrayPercentSigns(text: string): string {
  return text.trim().replace(/%(?![\da-f]{2})/gi, "%25");
}

/** Returns `null` unless `text` is an absolute HTTP or HTTPS URL. */
export function parseHttpUrl(text: string): HttpUrl | null {
  const uri = fastUri.parse(escapeStrayPercentSigns(text), URI_OPTIONS);
  const isHttps = uri.scheme === "https";
  if (uri.error || !uri.host || !(isHttps || uri.scheme === "http")) return null;
  const hasDefaultPort = [undefined, "", isHttps ? 443 : 80].includes(uri.port);
  const host = uri.host.includes(":") ? `[${uri.host}]` : uri.host;
  return {
    isHttps,
    origin: `${uri.scheme}://${host}${hasDefaultPort ? "" : `:${uri.port}`}`,
    host,
    userInfo: uri.userinfo || null,
    path: uri.path || "/",
    queryPairs: uri.query ? uri.query.split("&") : [],
    fragment: uri.fragment ?? "",
  };
}

/** Returns the URL to request: it has neither user info nor a fragment. */
export function formatHttpUrl({ origin, path, queryPairs }: HttpUrl): string {
  return `${origin}${path}${queryPairs.length > 0 ? `?${queryPairs.join("&")}` : ""}`;
}

/** Resolves the value of a `Location` header against `baseUrl`. */
export function resolveHttpUrl(baseUrl: HttpUrl, location: string): HttpUrl | null {
  try {
    const reference = escapeStrayPercentSigns(location);
    return parseHttpUrl(fastUri.resolve(formatHttpUrl(baseUrl), reference, URI_OPTIONS));
  } catch {
    return null;
  }
}

export function getOrigin(url: string): string | null {
  return parseHttpUrl(url)?.origin ?? null;
}

/** Returns `text` unchanged when its escapes are not valid UTF-8. */
export function decodeUrlComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** A plus sign is kept, because Base64 keys are commonly pasted unescaped. */
export function decodeQueryPair(pair: string): { name: string; value: string } {
  const [name, ...valueParts] = pair.split("=");
  return { name: decodeUrlComponent(name), value: decodeUrlComponent(valueParts.join("=")) };
}

export function findQueryValue(queryPairs: string[], name: string): string | null {
  return queryPairs.map(decodeQueryPair).find((pair) => pair.name === name)?.value ?? null;
}
