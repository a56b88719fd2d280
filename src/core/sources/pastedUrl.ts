/** Derives a connection's type and name from a pasted URL, and separates its credential from it. */
import type { Connection } from "../schema/connection";
import { encodeBasicToken } from "./basicAuth";
import { type Credential, NO_CREDENTIAL } from "./credentials";
import { decodeQueryPair, formatHttpUrl, type HttpUrl, parseHttpUrl } from "./httpUrl";
import { parseSheetLink } from "./sheetLink";

export type PastedUrl = {
  type: Connection["type"];
  /** The URL without `credential`. */
  url: string;
  name: string;
  sheetGid: string | null;
  credential: Credential;
};

/** Both patterns apply to a lowercase parameter name without punctuation. */
const SECRET_NAME_PATTERN =
  /^(?:key|token|auth|authorization|tokenauth|jwt|pwd|pass(?:wd)?)$|(?:api|access|auth|app|secret|private|client|subscription|license|session|bearer|user)(?:key|token)$|(?:secret|password)$/;
/** These are also names of ordinary parameters (`appid=440`, `code=EUR`, `sort_key=date`). */
const POSSIBLE_SECRET_NAME_PATTERN =
  /^(?:appid|(?:access|auth|pass)?code|sig|signature)$|^(?!.*page).*(?:key|token)$/;
const RANDOM_VALUE_PATTERN = /^(?=.*\d)\S{16,}$/;
/** Price APIs name a cryptocurrency token by its public contract address. */
const CONTRACT_ADDRESS_PAIR_PATTERN = /token=0x[\da-f]{40}$/i;

/** `token=ETH` or `key=revenue` can be an ordinary parameter, so it may stay in a URL. */
export function isWordPair(pair: string): boolean {
  return /^(?:key|token)=[a-z]{1,12}$/i.test(pair);
}

/** Returns the query pairs that hold a credential, the most certain first. */
export function findSecretPairs({ queryPairs }: HttpUrl): string[] {
  const secretPairs = queryPairs.filter((pair) => {
    if (CONTRACT_ADDRESS_PAIR_PATTERN.test(pair)) return false;
    const { name, value } = decodeQueryPair(pair);
    const plainName = name.toLowerCase().replace(/[^a-z]/g, "");
    if (SECRET_NAME_PATTERN.test(plainName)) return value !== "";
    return POSSIBLE_SECRET_NAME_PATTERN.test(plainName) && RANDOM_VALUE_PATTERN.test(value);
  });
  return secretPairs.sort(
    (first, second) => Number(isWordPair(first)) - Number(isWordPair(second)),
  );
}

function extractCredential(url: HttpUrl): Pick<PastedUrl, "url" | "credential"> {
  if (url.userInfo) {
    const headers = [{ name: "Authorization", value: `Basic ${encodeBasicToken(url.userInfo)}` }];
    return { url: formatHttpUrl(url), credential: { authMode: "headers", headers } };
  }
  const [secretPair] = findSecretPairs(url);
  const queryPairs = url.queryPairs.filter((pair) => pair !== secretPair);
  return {
    url: formatHttpUrl({ ...url, queryPairs }),
    credential: secretPair ? { authMode: "query", ...decodeQueryPair(secretPair) } : NO_CREDENTIAL,
  };
}

/** `https://api.open-meteo.com/v1/forecast` gives "Open-meteo forecast". */
function proposeEndpointName({ host, path }: HttpUrl): string {
  const isIpAddress = /^[\d.]+$|:/.test(host);
  const domain = host.replace(/(?:\.(?:co|com|org|gov|ac|net))?\.[^.]+$/, "");
  const siteName = isIpAddress ? host : domain.slice(domain.lastIndexOf(".") + 1);
  const resourceName = path
    .replace(/\.json$/i, "")
    .split("/")
    .filter((segment) => /^(?!api$)[a-z][a-z_-]{1,23}$/i.test(segment))
    .at(-1);
  const name = resourceName ? `${siteName} ${resourceName.replace(/[_-]/g, " ")}` : siteName;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns `null` when `text` is not an HTTP URL, with or without its scheme. */
export function analyzePastedUrl(text: string): PastedUrl | null {
  const absoluteUrl = text
    .trim()
    .replace(/^(?=[\w-]+(?:\.[\w-]+)+(?::\d+)?(?:[/?]|$))/, "https://")
    // Only the last `@` of the authority ends the user info; earlier ones are part of it.
    .replace(/^https?:\/\/[^/?#]*(?=@)/i, (prefix) => prefix.replaceAll("@", "%40"));
  const url = parseHttpUrl(absoluteUrl);
  if (!url) return null;
  const link = parseSheetLink(absoluteUrl);
  if (!link) {
    return {
      type: "json",
      name: proposeEndpointName(url),
      sheetGid: null,
      ...extractCredential(url),
    };
  }
  return {
    type: "sheet",
    url: formatHttpUrl(url) + (url.fragment && `#${url.fragment}`),
    name: "Google Sheet",
    sheetGid: link.gid,
    credential: NO_CREDENTIAL,
  };
}
