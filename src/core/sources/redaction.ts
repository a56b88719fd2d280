/** Finds a credential's secrets in text that a server echoes, and removes them from JSON. */
import { decodeBasicToken } from "./basicAuth";
import { type Credential, getAuthHeaders } from "./credentials";
import { replaceJsonLiterals } from "./jsonLiterals";

const REDACTED_TEXT = "[redacted]";
/** A shorter value occurs in ordinary data too often to be recognized as an echo. */
const MIN_SECRET_LENGTH = 4;
/** From this length on, an occurrence is not a coincidence. */
const MIN_DISTINCTIVE_LENGTH = 8;
/** Headers whose values (`application/json`, `2022-06-28`) are also ordinary data. */
const PUBLIC_HEADER_NAME_PATTERN = /^(?:accept(?:-\w+)?|content-type|user-agent|.*-version)$/i;

/** Returns `value` and its parts that are secrets on their own: a token, a password, a cookie. */
function splitHeaderValue(value: string): string[] {
  const [, scheme, token] = /^(\w+) +(\S+)$/.exec(value) ?? [];
  const userInfo = /^basic$/i.test(scheme) ? decodeBasicToken(token) : null;
  // Some APIs take the key as the user name, with an empty or a constant password.
  const [userName = "", ...passwordParts] = userInfo?.split(":") ?? [];
  const password = passwordParts.join(":");
  const isUserNameKey = password.length < MIN_SECRET_LENGTH || /^[\w-]{20,}$/.test(userName);
  const parameterValues = Array.from(value.matchAll(/="?([^\s";,]{8,})/g), (match) => match[1]);
  return [token ?? value, userInfo ?? "", password, isUserNameKey ? userName : ""].concat(
    parameterValues,
  );
}

function listSecrets(credential: Credential): string[] {
  if (credential.authMode === "query") return [credential.value];
  if (credential.authMode === "bearer") return [credential.token];
  return Object.entries(getAuthHeaders(credential)).flatMap(([name, value]) =>
    PUBLIC_HEADER_NAME_PATTERN.test(name) ? [] : splitHeaderValue(value),
  );
}

/** Matches `character` as it is, percent-encoded once or twice, or escaped as in nested JSON. */
function buildCharacterPattern(character: string): string {
  const unicodeEscapes = character
    .split("")
    .map((unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`);
  const codePoint = character.charCodeAt(0);
  const percentEscapes =
    codePoint < 0x80
      ? `%${codePoint.toString(16).padStart(2, "0")}`
      : encodeURIComponent(character);
  const alternatives = [
    `\\\\?${unicodeEscapes.join("")}`,
    unicodeEscapes.map((escape) => `\\${escape}`).join(""),
    percentEscapes.replaceAll("%", "%(?:25)?"),
  ];
  // Form encoding exchanges spaces and plus signs.
  if (character === " ") alternatives.push("\\+");
  if (character === "+") alternatives.push(" ");
  return `(?:${alternatives.join("|")})`;
}

function buildSecretPattern(secret: string): string {
  const pattern = secret.replace(/\\+|[^a-zA-Z\d]/gu, (text) =>
    // One quantifier for a run of backslashes, which would otherwise backtrack exponentially.
    text[0] === "\\"
      ? `(?:\\\\|%(?:25)?5c){${text.length},${2 * text.length}}`
      : buildCharacterPattern(text),
  );
  if (secret.length >= MIN_DISTINCTIVE_LENGTH && /[^\d.]/.test(secret)) return pattern;
  // A short or numeric secret matches only as a whole token, never inside a word or a number.
  return `(?:(?<![a-z\\d]|\\d[.,:/-])|(?<=%[\\da-f]{2}))${pattern}(?![a-z\\d]|[.,:/-]\\d)`;
}

/** Returns a global pattern that matches every encoding of the secrets, or `null` without any. */
export function createSecretPattern(credential: Credential): RegExp | null {
  const secrets = listSecrets(credential)
    .filter((secret) => secret.length >= MIN_SECRET_LENGTH)
    .sort((first, second) => second.length - first.length);
  return secrets.length > 0 ? new RegExp(secrets.map(buildSecretPattern).join("|"), "gi") : null;
}

/** `json` must be valid, and stays valid. A number is replaced only when it is a whole secret. */
export function redactJson(json: string, credential: Credential): string {
  const secretPattern = createSecretPattern(credential);
  if (!secretPattern || (json.search(secretPattern) < 0 && !json.includes("\\"))) return json;
  return replaceJsonLiterals(json, (text, isNumber) => {
    const redactedText = text.replace(secretPattern, REDACTED_TEXT);
    if (!isNumber) return redactedText === text ? null : redactedText;
    const isSecret = redactedText === REDACTED_TEXT && text.length >= MIN_DISTINCTIVE_LENGTH;
    return isSecret ? REDACTED_TEXT : null;
  });
}
