import { createConnection } from "../../src/core/schema/connection";
import { getFetchRemedy } from "../../src/core/sources/fetchRemedies";
import { fetchSnapshot } from "../../src/core/sources/fetchSnapshot";
import { getRow } from "../../src/core/sources/parsedTable";
import { analyzePastedUrl } from "../../src/core/sources/pastedUrl";
import { fetchSheetTabs } from "../../src/core/sources/sheetTabs";
import {
  createCsvResponse,
  createFailure,
  createFakeConnectionSource,
  createHtmlResponse,
  createRedirect,
  createResponse,
} from "../support/fakeConnectionSource";

const SHEETS = "https://docs.google.com/spreadsheets";

async function fetchSheet(url: string, response = createCsvResponse("a,b"), fields = {}) {
  const source = createFakeConnectionSource();
  source.setResponse(SHEETS, response);
  source.setResponse(
    "https://doc-0s-4k-sheets.googleusercontent.com/",
    createCsvResponse("Users,42"),
  );
  const connection = createConnection({ id: "sheet", type: "sheet", url, ...fields });
  const result = await fetchSnapshot(connection, null, source, () => 0);
  return { result, urls: source.requests.map((request) => request.url) };
}

describe("links", () => {
  test.each([
    [`${SHEETS}/d/ID_1-x/edit?usp=sharing`, "ID_1-x/export?format=csv"],
    [`${SHEETS}/d/ID`, "ID/export?format=csv"],
    [`${SHEETS}/d/ID/edit#gid=0`, "ID/export?format=csv&gid=0"],
    [`${SHEETS}/d/ID/edit?gid=7`, "ID/export?format=csv&gid=7"],
    [`${SHEETS}/d/ID/edit?gid=7#gid=9&range=B2`, "ID/export?format=csv&gid=9"],
    [`${SHEETS}/u/0/d/ID/htmlview`, "ID/export?format=csv"],
    [`${SHEETS}/d/ID/gviz/tq?tqx=out:csv&gid=3`, "ID/export?format=csv&gid=3"],
    [`${SHEETS}/d/ID/edit?resourcekey=0-abc#gid=1`, "ID/export?format=csv&gid=1&resourcekey=0-abc"],
    [`${SHEETS}/d/ID/edit?resourcekey#gid=1`, "ID/export?format=csv&gid=1"],
    [`${SHEETS}/d/e/2PACX-1v/pubhtml`, "e/2PACX-1v/pub?output=csv"],
    [
      `${SHEETS}/u/1/d/e/2PACX-1v/pubhtml?gid=0&single=true`,
      "e/2PACX-1v/pub?gid=0&single=true&output=csv",
    ],
    ["https://docs.google.com/a/example.com/spreadsheets/d/ID/edit", "ID/export?format=csv"],
    ["https://drive.google.com/open?id=ID", "ID/export?format=csv"],
    [" Docs.Google.com/spreadsheets/d/ID/edit\n", "ID/export?format=csv"],
    ["http://docs.google.com/spreadsheets/d/ID/edit", "ID/export?format=csv"],
  ])("%j requests %s", async (text, expectedPath) => {
    const { type, url, sheetGid } = analyzePastedUrl(text)!;
    expect(type).toBe("sheet");
    expect((await fetchSheet(url, undefined, { sheetGid })).urls).toEqual([
      `${SHEETS}/d/${expectedPath}`,
    ]);
  });

  test("the chosen tab wins over the link's", async () => {
    const { urls } = await fetchSheet(`${SHEETS}/d/ID/edit#gid=5`, undefined, { sheetGid: "0" });
    expect(urls).toEqual([`${SHEETS}/d/ID/export?format=csv&gid=0`]);
  });

  test.each([
    "https://docs.google.com/document/d/ID/edit",
    "https://docs.google.com.example.com/spreadsheets/d/ID",
    `${SHEETS}/u/0/`,
    "budget",
  ])("%s is not requested", async (url) => {
    expect(await fetchSheet(url)).toMatchObject({ result: { code: "invalid-url" }, urls: [] });
  });
});

describe("responses", () => {
  test("a shared sheet is followed to its content host", async () => {
    const redirect = createRedirect(
      "https://doc-0s-4k-sheets.googleusercontent.com/export/a/*/ID?format=csv",
    );
    const { result } = await fetchSheet(`${SHEETS}/d/ID`, redirect);
    expect(result).toMatchObject({
      payload: "Users,42",
      parsedSnapshot: { rowCount: 1, columnCount: 2 },
    });
    expect(getRow(result.parsedSnapshot, 0)).toEqual(["Users", "42"]);
  });

  test.each([
    [401, "", "sheet-not-shared"],
    [403, "", "sheet-not-shared"],
    [200, "", "sheet-not-shared"],
    [400, "#gid=5", "sheet-tab-missing"],
    [400, "?rtpof=true#gid=5", "sheet-excel-upload"],
    [404, "", "sheet-deleted"],
    [410, "", "sheet-deleted"],
    [429, "", "rate-limited"],
    [500, "", "http-error"],
  ])("HTML with status %d for %j is %s", async (status, suffix, code) => {
    const response = { ...createHtmlResponse("Sorry"), status };
    expect((await fetchSheet(`${SHEETS}/d/ID/edit${suffix}`, response)).result).toMatchObject({
      ok: false,
      code,
    });
  });

  test("a redirect to the sign-in page is not followed, and its remedy gives the steps to share", async () => {
    const { result, urls } = await fetchSheet(
      `${SHEETS}/d/ID`,
      createRedirect("https://accounts.google.com/v3/signin"),
    );
    expect(result).toMatchObject({ message: "Sheet isn't shared with anyone who has the link" });
    expect(urls).toHaveLength(1);
    expect(getFetchRemedy(result.code, "sheet")).toContain("Anyone with the link");
  });

  test.each(["offline", "timeout", "too-large"] as const)(
    "%s is reported without a retry",
    async (code) => {
      expect(await fetchSheet(`${SHEETS}/d/ID`, createFailure(code))).toMatchObject({
        result: { code },
        urls: { length: 1 },
      });
    },
  );

  test.each(['a,"unterminated', "PK\u0003\u0004\u0014\u0000"])("%j is not CSV", async (body) => {
    expect((await fetchSheet(`${SHEETS}/d/ID`, createResponse(200, body))).result).toMatchObject({
      code: "invalid-payload",
    });
  });
});

describe("tabs", () => {
  function fetchTabs(response) {
    const source = createFakeConnectionSource();
    source.setResponse(`${SHEETS}/d/ID/htmlview`, response);
    return fetchSheetTabs(`${SHEETS}/d/ID/edit#gid=0`, source, () => 0);
  }

  test("names are decoded from the page's script", async () => {
    const script = String.raw`items.push({name: "P\x26L \"27\"", pageUrl: "https:\/\/docs.google.com\/x?gid\x3d0", gid: "0",initialSheet: true});items.push({name: "M\u00e4rz {1\/2}", pageUrl: "", gid: "81"});`;
    expect(await fetchTabs(createHtmlResponse(script))).toEqual([
      { name: 'P&L "27"', gid: "0" },
      { name: "März {1/2}", gid: "81" },
    ]);
  });

  test.each([createHtmlResponse("One tab"), createFailure("too-large"), createResponse(401)])(
    "the list is empty for %j",
    async (response) => {
      expect(await fetchTabs(response)).toEqual([]);
    },
  );
});
