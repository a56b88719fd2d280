import { analyzePastedUrl } from "../../src/core/sources/pastedUrl";
import {
  validateHeaderName,
  validateHeaderValue,
  validateQueryParamName,
  validateUrl,
} from "../../src/core/sources/validation";

const API = "https://api.example.com/v1/stats";
const RANDOM_KEY = "9f8e7d6c5b4a39281706f5e4d3c2b1a0";

describe("a pasted URL", () => {
  test.each([
    [API, "Example stats"],
    ["api.example.co.uk/v2/daily_sales.json", "Example daily sales"],
    [`https://example.com/api/${RANDOM_KEY}`, "Example"],
  ])("%s is named %s", (text, name) => {
    expect(analyzePastedUrl(text)).toMatchObject({ type: "json", name });
  });

  test.each([
    "api_key",
    "apiKey",
    "token",
    "access_token",
    "token_auth",
    "passwd",
    "access_code",
    "key",
    "x_cg_demo_api_key",
    "appid",
    "code",
    "client_secret",
  ])("has the parameter %s extracted", (name) => {
    expect(analyzePastedUrl(`${API}?q=a%20b&${name}=${RANDOM_KEY}%2F+&days=7`)).toMatchObject({
      url: `${API}?q=a%20b&days=7`,
      credential: { authMode: "query", name, value: `${RANDOM_KEY}/+` },
    });
  });

  test.each([
    "sort_key=date",
    "appid=440",
    "code=EUR",
    `pageToken=${RANDOM_KEY}`,
    "keyword=rain",
    "token=",
  ])("keeps the parameter %s", (pair) => {
    expect(analyzePastedUrl(`${API}?${pair}`)).toMatchObject({
      url: `${API}?${pair}`,
      credential: { authMode: "none" },
    });
  });

  test("prefers the real key to an ordinary parameter named token", () => {
    const { url, credential } = analyzePastedUrl(`${API}?token=ETH&apikey=${RANDOM_KEY}`)!;
    expect(credential).toMatchObject({ name: "apikey" });
    expect(validateUrl(url, "json")).toBeNull();
  });

  test.each([
    ["ana:p%40ss", "ana:p@ss"],
    ["ana@example.com:p@ss:1", "ana@example.com:p@ss:1"],
    ["ana:pä ss", "ana:pä ss"],
    ["ana:密码", "ana:密码"],
    ["sk_1", "sk_1:"],
  ])("has the user info %s extracted as a Basic header", (userInfo, decodedUserInfo) => {
    const value = `Basic ${Buffer.from(decodedUserInfo).toString("base64")}`;
    expect(analyzePastedUrl(API.replace("//", `//${userInfo}@`))).toMatchObject({
      url: API,
      credential: { authMode: "headers", headers: [{ name: "Authorization", value }] },
    });
  });

  test.each(["", "my budget", "mailto:ana@example.com", "https://"])("%j is no URL", (text) => {
    expect(analyzePastedUrl(text)).toBeNull();
  });
});

describe("validation", () => {
  test.each([
    API,
    `${API}?q=100%&filter[a]=b c`,
    "https://home.example.com:8123/api/states",
    "https://bücher.example/ä",
  ])("%s is accepted", (url) => {
    expect(validateUrl(url, "json")).toBeNull();
  });

  test.each([
    ["", "json", "Paste"],
    ["http://example.com", "json", "https://"],
    [API, "sheet", "Google Sheets"],
    [`${API}\nnext`, "json", "line break"],
    [`${API}?api_key=${RANDOM_KEY}`, "json", "api_key"],
    [`${API}?token=opensesame`, "template", "token"],
    ["https://ana:pass@example.com", "json", "password"],
    [API + "a".repeat(5000), "json", "too long"],
  ] as const)("URL case %# is refused", (url, type, cause) => {
    expect(validateUrl(url, type)).toContain(cause);
  });

  test.each(["Host", " hOST ", "content-LENGTH", "", "X Key", "X-Key:", "X\nKey"])(
    "the header name %j is refused",
    (name) => {
      expect(validateHeaderName(name)).not.toBeNull();
    },
  );

  test.each(["", "a\r\nb", "“a”"])("the header value %j is refused", (value) => {
    expect(validateHeaderValue(value)).not.toBeNull();
  });

  test("ordinary names and values are accepted, and a whole query pair is not a name", () => {
    expect([
      validateHeaderName("X-Forwarded-Host"),
      validateHeaderValue("Basic a+/=\n"),
      validateQueryParamName("api_key"),
    ]).toEqual([null, null, null]);
    expect(validateQueryParamName("api_key=abc")).not.toBeNull();
  });
});

test("a 16-character key is extracted, and contract addresses stay in the URL", () => {
  const url = `${API}?sellToken=0x${"1a".repeat(20)}&token=0x${"2b".repeat(20)}`;
  expect(analyzePastedUrl(`${url}&read_key=XK29DL3PQ8ZM41AB`)).toMatchObject({
    url,
    credential: { name: "read_key" },
  });
  expect(validateUrl(url, "json")).toBeNull();
});
