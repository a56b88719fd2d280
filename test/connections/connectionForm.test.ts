import {
  createFormResolver,
  createFormValues,
  createUniqueName,
  getPastedValues,
  isPastedChange,
} from "../../src/connections/form/connectionForm";
import { createConnection } from "../../src/core/schema/connection";
import { analyzePastedUrl } from "../../src/core/sources/pastedUrl";

const saved = createConnection({
  id: "status",
  name: "Status",
  type: "json",
  url: "https://api.example.com/status",
  authMode: "headers",
  headerNames: ["X-Key"],
  secretRef: "secret.1",
});

test.each([
  ["an unchanged connection", {}, []],
  ["a saved header in another letter case", { headers: [{ name: "x-key", value: "" }] }, []],
  ["a renamed header", { headers: [{ name: "X-Other", value: "" }] }, ["headers.0.value"]],
  ["another origin", { url: "https://api.example.com:8443/status" }, ["headers.0.value"]],
  ["another auth mode", { authMode: "bearer" }, ["secret"]],
  [
    "a line break in a header",
    { headers: [{ name: "X-Key", value: "a\nb" }] },
    ["headers.0.value"],
  ],
  ["a query key with an accent", { authMode: "query", queryParamName: "key", secret: "clé" }, []],
  ["a query key without a name", { authMode: "query", secret: "1" }, ["queryParamName"]],
  ["hidden auth fields", { authMode: "none", headers: [{ name: "Host", value: "" }] }, []],
  ["a blank name and a sheet type", { name: " ", type: "sheet" }, ["url", "name"]],
])("validates %s", async (_, change, expectedPaths) => {
  const listPaths = (errors, path = []) =>
    errors.message
      ? [path.join(".")]
      : Object.entries(errors).flatMap(([key, error]) => listPaths(error, [...path, key]));
  const { errors } = await createFormResolver(saved)({ ...createFormValues(saved), ...change });
  expect(listPaths(errors)).toEqual(expectedPaths);
});

test.each([
  ["", "typed"],
  ["https://api.example.com/old", "typed"],
  ["https://other.example.com/status", ""],
])("after the link %j, a paste leaves the secret %j", (previousUrl, expectedSecret) => {
  const values = {
    ...createFormValues(saved),
    secret: "typed",
    headers: [{ name: "X-Key", value: "typed" }],
  };
  const { secret, headers } = {
    ...values,
    ...getPastedValues(values, previousUrl, analyzePastedUrl(saved.url)),
  };
  expect([secret, headers[0].value]).toEqual([expectedSecret, expectedSecret]);
});

test.each([
  ["", "https://a.example", true],
  ["https://a.example/long/path", "https://b.test", true],
  ["https://a.example", "https://ab.example", false],
  ["https://a.example/aa", "https://a.example/aaa", false],
  ["https://a.example/path", "https://a.example", false],
])("the edit from %j to %j is a paste: %s", (previousText, text, expected) => {
  expect(isPastedChange(previousText, text)).toBe(expected);
});

test("a proposed name differs from the existing ones", () => {
  expect(createUniqueName("Runs", ["Runs", "Runs 2"])).toBe("Runs 3");
});

function pasteUrl(values, url) {
  const editedValues = { ...values, url };
  return { ...editedValues, ...getPastedValues(editedValues, values.url, analyzePastedUrl(url)) };
}

test("a plain word in a `token` parameter does not replace header auth", () => {
  const url = `${saved.url}?token=ETH`;
  expect(pasteUrl(createFormValues(saved), url)).toMatchObject({ url, authMode: "headers" });
});

test("the chosen tab survives another link to the same sheet, but not to another sheet", () => {
  const createUrl = (letter) => `https://docs.google.com/spreadsheets/d/${letter.repeat(44)}/edit`;
  const values = { ...createFormValues(undefined), url: createUrl("a"), sheetGid: "7" };
  expect(pasteUrl(values, `${createUrl("a")}?usp=sharing`).sheetGid).toBe("7");
  expect(pasteUrl(values, `${createUrl("a")}#gid=0`).sheetGid).toBe("0");
  expect(pasteUrl(values, createUrl("b")).sheetGid).toBeNull();
});
