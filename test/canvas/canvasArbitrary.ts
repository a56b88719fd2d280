/** Generates valid canvases over `SAMPLE_SLOTS`, with every property and its extreme values. */
import fc from "fast-check";

import { FONT_IDS } from "../../src/core/appearance/fonts";
import { ICON_NAMES } from "../../src/core/appearance/icons";
import { listNodes } from "../../src/core/canvas/listNodes";
import { WIDGET_SIZES } from "../../src/core/schema/design";
import { SAMPLE_SLOTS, writeCanvas } from "./canvasSamples";

const createRange = (min: number, max: number) =>
  fc.oneof(fc.integer({ min, max }), fc.double({ min, max, noNaN: true }));
const length = fc.oneof(createRange(0, 400), createRange(0, 12));
const fraction = createRange(0, 1);
const operand = fc.oneof(
  fc.integer(),
  fc.constantFrom(0, 1e-320, 1e308, "50%", "{{count}}", "{{empty}}"),
);
const condition = fc.record({ slot: fc.constantFrom("count", "revenue", "launch"), gte: operand });
const colorValue = fc.constantFrom("fg", "bg", "accent", "#f00", "#30A46C", "#00000080");
const color = fc.oneof(
  colorValue,
  fc.tuple(condition, colorValue).map(([rule, value]) => [{ ...rule, color: value }]),
);

/** Each optional property appears in about a quarter of the nodes. */
function createNode(requiredFields: object, optionalFields: object) {
  const sizes = fc.subarray([...WIDGET_SIZES], { minLength: 1 });
  const commonFields = {
    width: length,
    height: length,
    flex: createRange(0, 100),
    opacity: fraction,
    when: condition,
    sizes,
  };
  const sparseFields = Object.entries({ ...commonFields, ...optionalFields }).map(
    ([key, arbitrary]) => [
      key,
      fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, arbitrary),
    ],
  );
  return fc.record({ ...requiredFields, ...Object.fromEntries(sparseFields) });
}

function createTree(levelCount: number, isInRepeat: boolean): fc.Arbitrary<object> {
  const rowPlaceholders = isInRepeat ? ["{{names}}", "{{sales}}", "{{rowNumber}}"] : [];
  const textPart = fc.constantFrom(
    ..."{{title}} {{state}} {{count}} {{revenue.percent}} {{revenue.target}} {{launch.days}}".split(
      " ",
    ),
    ..."word| |\n|👩‍👩‍👧|日本語|שלום".split("|"),
    ...rowPlaceholders,
  );
  const slot = fc.constantFrom("revenue", isInRepeat ? "sales" : "revenue");
  const progressFields = {
    target: operand,
    thickness: createRange(1, 100),
    color,
    trackColor: color,
    trackOpacity: fraction,
  };
  const leaf = fc.oneof(
    createNode(
      { type: fc.constant("text"), text: fc.string({ unit: textPart }) },
      {
        fontSize: createRange(6, 200),
        fontWeight: fc.constantFrom("regular", "medium", "bold"),
        fontFamily: fc.constantFrom(...FONT_IDS),
        alignment: fc.constantFrom("start", "center", "end"),
        maxLineCount: fc.integer({ min: 1, max: 20 }),
        textCase: fc.constantFrom("uppercase", "lowercase"),
        letterSpacing: createRange(-2, 20),
        color,
      },
    ),
    createNode(
      { type: fc.constant("bar"), slot },
      { ...progressFields, direction: fc.constant("vertical") },
    ),
    createNode({ type: fc.constant("spacer") }, {}),
    createNode(
      {
        type: fc.constant("image"),
        source: fc.oneof(
          fc.constantFrom("photo", "background:dunes"),
          fc.constantFrom(...ICON_NAMES).map((name) => `icon:${name}`),
        ),
      },
      { fit: fc.constant("contain"), cornerRadius: length, color },
    ),
  );
  if (levelCount === 1) return leaf;

  let child = createTree(levelCount - 1, isInRepeat);
  if (!isInRepeat) {
    const repeatFields = fc.record({
      repeat: fc.constantFrom("names", "sales"),
      maxRowCount: fc.integer({ min: 1, max: 10 }),
    });
    const repeatedChild = fc.tuple(createTree(levelCount - 1, true), repeatFields);
    child = fc.oneof(
      child,
      child,
      repeatedChild.map(([node, fields]) => ({ ...node, ...fields })),
    );
  }
  const children = fc.array(child, { maxLength: 4 });
  const stack = createNode(
    { type: fc.constantFrom("vstack", "hstack"), children },
    {
      gap: length,
      padding: fc.oneof(length, fc.record({ horizontal: length, top: length })),
      alignment: fc.constantFrom("start", "center", "end", "stretch", "baseline"),
      distribution: fc.constantFrom("start", "center", "end", "space-between", "space-evenly"),
      background: color,
      backgroundOpacity: fraction,
      cornerRadius: length,
      color,
    },
  );
  const ring = createNode({ type: fc.constant("ring"), slot, children }, progressFields);
  return fc.oneof({ weight: 2, arbitrary: leaf }, { weight: levelCount, arbitrary: stack }, ring);
}

const number = fc.oneof(fc.integer(), fc.double({ noNaN: true, noDefaultInfinity: true }));

export const canvasTextArbitrary = fc
  .tuple(
    createTree(6, false).filter((root) => listNodes({ root }).length <= 60),
    fc.record({
      revenue: fc.record(
        { kind: fc.constant("progress"), default: number, target: number },
        { requiredKeys: ["kind"] },
      ),
      sales: fc.record({
        kind: fc.constant("series"),
        default: fc.array(number),
        rowWindow: fc.constantFrom("first", "last"),
      }),
    }),
  )
  .map(([root, slots]) => writeCanvas(root, { ...SAMPLE_SLOTS, ...slots }));
