import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directory = mkdtempSync(path.join(tmpdir(), "inlay-render-"));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(name: string, contents: string | object) {
  const filePath = path.join(directory, name);
  writeFileSync(
    filePath,
    typeof contents === "string" ? contents : JSON.stringify(contents, null, 2),
  );
  return filePath;
}

function runRender(design: string | object, ...options: string[]) {
  return spawnSync(
    "npm",
    ["run", "-s", "render", "--", writeInput("design.json", design), ...options],
    {
      cwd: path.join(__dirname, "../.."),
      env: { ...process.env, TZ: "Asia/Tokyo" },
      encoding: "utf8",
    },
  );
}

test("it resolves a design against a data file in the time zone of TZ, and writes an SVG", () => {
  const slots = [
    { key: "date", kind: "date", source: "cell", selector: "due" },
    { key: "caption", kind: "text", source: "cell", selector: "name" },
  ];
  const dataPath = writeInput("data.json", '\ufeff{"due":"2027-06-20T18:00:00Z"}');
  const svgPath = path.join(directory, "widget.svg");
  const { stdout } = runRender(
    { layoutId: "countdown", slots },
    "--data",
    dataPath,
    "--now",
    "2027-06-10T00:00:00Z",
    "--svg",
    svgPath,
  );
  expect(JSON.parse(stdout)).toMatchObject({
    resolvedSlots: { date: "2027-06-21", caption: null },
    slotText: { date: "Jun 21, 2027", caption: "—" },
    slotErrors: { caption: "The latest data has no “name”." },
    displayList: { foreground: expect.arrayContaining([expect.objectContaining({ text: "11" })]) },
  });
  expect(readFileSync(svgPath, "utf8")).toContain(">11</text>");
});

test("it renders a canvas document with its defaults", () => {
  const slots = { users: { kind: "number", default: "1200" } };
  const { stdout } = runRender({ version: 1, slots, root: { type: "text", text: "{{users}}" } });
  expect(JSON.parse(stdout).slotText).toEqual({ users: "1,200" });
});

test.each([
  ["malformed JSON", '{\n"size": "small",\n"title": }', "a", /^line 3: /],
  ["an unknown layout", { size: "small", layoutId: "key-numbr" }, "a", /^line 3: .*key-number/],
  ["a color name", { colors: { fg: "red" } }, "a", /^line 3: "fg" must be a value that matches/],
  ["an unknown color", { colors: { acent: "#ff0000" } }, "a", /^line 3: .*"accent"/],
  ["invalid CSV", {}, 'a,b\n1,"2', /^line 2: data\.csv/],
  ["oversized data", {}, "a".repeat(524_289), /^line 1: .*512 KB/],
])("%s exits 1 and names the line", (_, design, csv, messagePattern) => {
  expect(runRender(design, "--data", writeInput("data.csv", csv))).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(messagePattern),
  });
});

test("a bound slot takes its omitted fields from the declaration in the design's canvas", () => {
  const canvas = {
    version: 1,
    slots: { sales: { kind: "progress", target: 200, format: "$0" } },
    root: { type: "text", text: "{{sales}} {{sales.percent}}" },
  };
  const slots = [{ key: "sales", source: "cell", selector: "A2" }];
  const { stdout } = runRender(
    { layoutId: "custom", canvas, slots },
    "--data",
    writeInput("data.csv", "Sales\n80"),
  );
  expect(JSON.parse(stdout).displayList.foreground).toMatchObject([{ text: "$80 40%" }]);
});
