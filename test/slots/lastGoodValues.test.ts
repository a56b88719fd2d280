import * as v from "valibot";

import { lastGoodValuesSchema } from "../../src/core/slots/lastGoodValues";
import { resolveSlots } from "../../src/core/slots/resolveSlots";
import { bindChart } from "./chartSlots";
import { bindSlot, createColumn, createJson, createSheet, FETCHED_AT } from "./readSlots";

const LATER_FETCH = { snapshotFetchedAt: "2027-06-01T09:00:00.000Z" };

describe("last good values", () => {
  /** Resolves against each of `responses` in turn, storing the values between them. */
  function resolveInSequence(slots, ...responses) {
    let result = resolveSlots([], () => undefined, {});
    for (const data of responses) {
      const stored = v.parse(
        lastGoodValuesSchema,
        JSON.parse(JSON.stringify(result.lastGoodValues)),
      );
      result = resolveSlots(slots, () => data, stored);
    }
    return result;
  }
  const cellSlots = [bindSlot("A2")];
  const good = createColumn(["$42"]);
  const unloaded = { ...good, snapshot: null };

  test.each(["#N/A", "#REF!", "#DIV/0!", "#NAME?", "#ERROR!", "#WERT!", "Loading...", "Loading…"])(
    "%s keeps the value and its time",
    (text) => {
      const bad = createColumn([text], LATER_FETCH);
      expect(resolveInSequence(cellSlots, good, bad, bad)).toMatchObject({
        resolvedSlots: { value: { text: "$42" } },
        slotIssues: { value: { code: "formula-error" } },
        isStale: true,
        updatedAt: FETCHED_AT,
      });
    },
  );

  test.each([
    ["data.total", null],
    ["data.items", "count"],
    ["data.items[*].v", "sum"],
  ] as const)("a rate-limit message keeps %s", (selector, aggregate) => {
    const responses = [
      createJson({ data: { total: 1, items: [{ v: 1 }] } }),
      createJson({ message: "Slow down" }),
    ];
    expect(resolveInSequence([bindSlot(selector, { aggregate })], ...responses)).toMatchObject({
      resolvedSlots: { value: { value: 1 } },
      isStale: true,
    });
  });

  test("an error object in place of a root array is not counted", () => {
    const result = resolveInSequence(
      [bindSlot("$", { aggregate: "count" })],
      createJson([1, 2]),
      createJson({ error: 1 }),
    );
    expect(result).toMatchObject({ resolvedSlots: { value: { value: 2 } }, isStale: true });
  });

  test("a good response ends the staleness", () => {
    expect(
      resolveInSequence(cellSlots, good, createColumn(["#N/A"]), createColumn(["7"])),
    ).toMatchObject({ resolvedSlots: { value: { value: 7 } }, isStale: false });
  });

  test.each(["$42", "closed", "", "#N/A"])("unloaded data reproduces the result for %j", (text) => {
    const responses = [good, createColumn([text], LATER_FETCH)];
    expect(resolveInSequence(cellSlots, ...responses, unloaded)).toEqual({
      ...resolveInSequence(cellSlots, ...responses),
      slotIssues: {},
    });
  });

  test("a bad first response stays stale while unloaded, and so does a failed fetch", () => {
    expect(resolveInSequence(cellSlots, createColumn(["#N/A"]), unloaded).isStale).toBe(true);
    expect(resolveInSequence(cellSlots, createColumn(["1"], { lastStatus: "error" })).isStale).toBe(
      true,
    );
  });

  test("another selector, revision or read option never gets the value", () => {
    const { lastGoodValues } = resolveInSequence(cellSlots, good);
    const readValue = (slots, fields) =>
      resolveSlots(slots, () => createColumn(["#N/A", "#N/A"], fields), lastGoodValues)
        .resolvedSlots.value.value;
    expect(readValue(cellSlots, {})).toBe(42);
    expect(readValue([bindSlot("A3")], {})).toBeNull();
    expect(readValue(cellSlots, { revision: 2 })).toBeNull();
    expect(readValue(cellSlots, { decimalSeparator: "," })).toBeNull();
  });

  test("paired slots fall back together, and others stay current", () => {
    const slots = [...bindChart(), bindSlot("B2")];
    const result = resolveInSequence(
      slots,
      createSheet("Name,Score|Ana,1|Ben,2"),
      createSheet("Name,Score|Ben,9|Ana,#N/A"),
    );
    expect(result.resolvedSlots).toMatchObject({
      labels: { value: ["Ana", "Ben"] },
      values: { value: [1, 2] },
      value: { value: 9 },
    });
  });

  test("the previous value falls back with the last one", () => {
    const slots = [
      bindSlot("A", { aggregate: "last" }),
      bindSlot("A", { key: "previous", aggregate: "previous" }),
    ];
    const result = resolveInSequence(
      slots,
      createColumn(["1", "2"]),
      createColumn(["1", "2", "#N/A"]),
    );
    expect(result.resolvedSlots).toMatchObject({ value: { value: 2 }, previous: { value: 1 } });
  });

  test("a value falls back with its target", () => {
    const slots = [bindSlot("A2", { kind: "progress", targetSelector: "A3" })];
    const result = resolveInSequence(
      slots,
      createColumn(["5", "10"]),
      createColumn(["80", "#REF!"]),
    );
    expect(result).toMatchObject({
      resolvedSlots: { value: { value: 5, target: 10 } },
      isStale: true,
    });
  });

  test("slot keys that name inherited properties are ordinary keys", () => {
    const slots = ["__proto__", "constructor"].map((key) => bindSlot("A2", { key }));
    expect(Object.keys(resolveSlots(slots, () => unloaded, {}).resolvedSlots)).toEqual([
      "__proto__",
      "constructor",
    ]);
  });

  test.each(["constructor", "prototype"])("the value of a slot named %s is stored", (key) => {
    const result = resolveInSequence([bindSlot("A2", { key })], good, unloaded);
    expect(result.resolvedSlots[key].text).toBe("$42");
  });

  test("a deleted connection is flagged and shows no old value", () => {
    expect(resolveInSequence(cellSlots, good, undefined)).toMatchObject({
      resolvedSlots: { value: { value: null } },
      slotIssues: { value: { code: "missing-connection" } },
    });
  });
});
