import range from "lodash/range";

import { renderNotice } from "../../src/core/design/renderNotice";
import {
  createSampleDesign,
  getDrawnTexts,
  getPathBounds,
  renderSample,
} from "../support/widgetSamples";

function renderLayout(layoutId, size, values) {
  return renderSample(createSampleDesign({ layoutId, size }, values));
}

function getLayoutTexts(layoutId, size, values) {
  return getDrawnTexts(renderLayout(layoutId, size, values));
}

describe("number-change", () => {
  test.each([
    ["$110", "$100", "+10%"],
    [75, 100, "-25%"],
    [-50, -100, "+50%"],
    [100, 100, "0%"],
    ["$12", 0, "+$12"],
    ["5%", "4%", "+1 pts"],
    [1000001, 1000000, "+1"],
    [0.1 + 0.2, 0.3, "0%"],
    [1, 100000, "-99.9%"],
  ])("summarizes %s after %s as %s", (value, previousValue, expectedText) => {
    expect(getLayoutTexts("number-change", "small", { value, previousValue })[1]).toBe(
      expectedText,
    );
  });

  test.each([
    ["5 km", "3 mi"],
    ["1:30:00", "5"],
    ["45%", "40"],
  ])("shows no change between %s and %s", (value, previousValue) => {
    expect(getLayoutTexts("number-change", "large", { value, previousValue })).toEqual([value]);
  });

  test("shows no change without a previous value", () => {
    expect(getLayoutTexts("number-change", "large", { value: 5 })).toEqual(["5"]);
  });
});

test("number-grid omits unused cells and keeps an unreadable one", () => {
  expect(getLayoutTexts("number-grid", "medium", { value: 1, value2: 2, value4: 0 })).toEqual([
    "1",
    "2",
    "0",
  ]);
  expect(getLayoutTexts("number-grid", "medium", { value: 1, value2: 2, value3: "soon" })).toEqual([
    "1",
    "2",
    "—",
  ]);
});

describe.each(["progress-ring", "progress-bar", "gauge"])("%s", (layoutId) => {
  test.each([
    [100, "130%", "Over by, 30"],
    [200, "65%", "To go, 70"],
    [0, "–", "To go, —"],
    [null, "–", "To go, —"],
  ])("shows 130 of %s as %s", (target, expectedPercent, expectedRemainder) => {
    const displayList = renderLayout(layoutId, "large", { value: { typedValue: "130", target } });
    expect(getDrawnTexts(displayList)).toContain(expectedPercent);
    expect(displayList.accessibilityLabel).toContain(expectedRemainder);
  });
});

describe("charts", () => {
  function getColumnBounds(values) {
    const paths = renderLayout("bar-chart", "small", { values }).foreground.filter(
      ({ type }) => type === "path",
    );
    return paths.slice(-2).map(getPathBounds);
  }

  test("bars start at zero", () => {
    const [first, second] = getColumnBounds([90, 100]);
    expect(first.bottom).toBe(second.bottom);
    expect((first.bottom - first.top) / (second.bottom - second.top)).toBeCloseTo(0.9);
  });

  test("a negative bar extends down from the zero line", () => {
    const [negative, positive] = getColumnBounds([-5, 10]);
    expect(negative.top).toBe(positive.bottom);
  });

  test.each([
    [
      [3120, 7020],
      ["8K", "7K", "6K", "5K", "4K", "3K"],
    ],
    [
      [1, 2],
      ["2", "1"],
    ],
    [
      [1000100, 1000200],
      ["1,000,200", "1,000,150", "1,000,100"],
    ],
  ])("the value axis of %j has distinct, exact labels", (values, expectedLabels) => {
    expect(getLayoutTexts("line-chart", "large", { values }).slice(1, -6)).toEqual(expectedLabels);
  });

  test("statistics of a window say how many rows they cover", () => {
    const { accessibilityLabel } = renderLayout("line-chart", "large", { values: range(1, 61) });
    expect(accessibilityLabel).toContain(
      "Lowest of 50, 11, Average of 50, 35.5, Highest of 50, 60",
    );
  });

  test("weekday labels are abbreviated to the width of their columns", () => {
    const labels = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];
    const values = { labels, values: range(1, 8) };
    expect(getLayoutTexts("bar-chart", "medium", values)).toContain("Wed");
    expect(getLayoutTexts("bar-chart", "small", values).slice(2).join("")).toBe("MTWTFSS");
  });
});

describe("donut-chart", () => {
  test("groups the smallest rows and keeps the shares true", () => {
    const values = { values: [5, 40, 20, 3, 15, 10, 7], labels: [..."ABCDEFG"] };
    expect(getLayoutTexts("donut-chart", "medium", values).join(" ")).toBe(
      "100 Total B 40% C 20% E 15% F 10% Other 15%",
    );
  });

  test("slices and their swatches have distinct opacities on a tinted Home Screen", () => {
    const opacities = renderLayout("donut-chart", "large", { values: range(1, 9) })
      .foreground.filter(({ type }) => type === "path")
      .map((path) => path.tintedOpacity ?? (path.stroke ?? path.fill).opacity);
    expect(new Set(opacities).size).toBe(6);
    expect(opacities.slice(6)).toEqual(opacities.slice(0, 6));
  });

  test("counts rows outside the row window in the shares", () => {
    const values = {
      values: [...Array(100).fill(1), 100],
      labels: [...Array(100).fill("Small"), "Large"],
    };
    expect(getLayoutTexts("donut-chart", "small", values)).toEqual(["50%", "Large"]);
  });

  test("reports negative rows and shows no total that would omit them", () => {
    const texts = getLayoutTexts("donut-chart", "medium", {
      values: [30, -5, 10],
      labels: [..."ABC"],
    });
    expect(texts).toContain("1 below zero left out");
    expect(texts).not.toContain("Total");
  });
});

describe.each(["list", "value-list"])("%s", (layoutId) => {
  test.each([
    ["small", 9],
    ["medium", 30],
    ["large", 70],
  ])("in a %s widget accounts for all %d rows", (size, rowCount) => {
    const values = {
      values: range(rowCount),
      labels: range(rowCount).map((index) => `Row ${index}`),
    };
    const texts = getLayoutTexts(layoutId, size, values);
    const drawnRowCount = texts.filter((text) => text.startsWith("Row")).length;
    expect(drawnRowCount).toBeGreaterThan(3);
    expect(texts.at(-1)).toBe(`+${rowCount - drawnRowCount} more`);
  });
});

test("a list of the last rows ends with the newest", () => {
  const labels = { typedValue: range(20).join("\n"), rowWindow: "last" };
  expect(getLayoutTexts("list", "small", { labels }).at(-2)).toBe("19");
});

describe("countdowns", () => {
  test.each([
    ["2027-06-01", ["0", "days"]],
    ["2027-06-10", ["Today"]],
    ["2027-06-11", ["1", "day"]],
    ["2027-07-22", ["42", "days"]],
  ])("%s shows %j", (date, expectedTexts) => {
    expect(getLayoutTexts("countdown", "small", { date }).slice(0, -1)).toEqual(expectedTexts);
  });

  test.each([
    ["2027-06-05", "2027-06-25", "25%"],
    ["2026-01-01", "2027-06-11", "99%"],
    ["2027-07-01", "2027-08-01", "0%"],
    ["2027-09-01", "2027-08-01", "—"],
  ])("the span from %s to %s is %s elapsed", (startDate, date, expectedPercent) => {
    expect(getLayoutTexts("countdown-progress", "small", { startDate, date })).toContain(
      expectedPercent,
    );
  });
});

test("a notice wraps its whole message", () => {
  const notice = {
    title: "Choose a design",
    message: "Touch and hold this widget, then tap Edit Widget.",
  };
  const displayList = renderNotice(notice, { width: 148, height: 148 });
  expect(getDrawnTexts(displayList).join(" ")).toBe(`${notice.title} ${notice.message}`);
});

test.each([
  ["number-change", { value: "$12", previousValue: "$10.50" }, "Difference +$1.50"],
  ["progress-ring", { value: { typedValue: "$5", target: 7.5 } }, "To go $2.50 Target $7.50"],
  ["line-chart", { values: [0.1, 0.2, -0.3] }, "Average 0 Highest"],
  ["line-chart", { values: [910, 1040] }, "1,050 1,000 950 900"],
  ["bar-chart", { values: ["7:30", "8:10"] }, "10:00 5:00 0:00"],
  ["value-list", { values: ["$1,200", 42, 0], labels: [..."ABC"] }, "A $1,200 B 42 C 0"],
  ["value-list", { values: ["$1,200", "4%"], labels: [..."AB"] }, "A $1,200 B 4%"],
  ["bar-chart", { values: ["$1,200", "4%"] }, "No values yet"],
  ["donut-chart", { values: ["3 mi", ...Array(50).fill("5 km")] }, "No shares to show"],
])("%s, case %#, draws the expected numbers", (layoutId, values, expectedText) => {
  expect(getLayoutTexts(layoutId, "large", values).join(" ")).toContain(expectedText);
});
