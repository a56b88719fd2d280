/**
 * The canvas format, version 1. It is a public contract: docs/canvas.md describes it, and
 * docs/canvas.schema.json is generated from this file. A custom message completes "… must be".
 */
import * as v from "valibot";

import { BACKGROUNDS } from "../appearance/backgrounds";
import { FONT_IDS } from "../appearance/fonts";
import { ICON_NAMES } from "../appearance/icons";
import { BUILT_IN_LAYOUT_IDS, WIDGET_SIZES } from "../schema/design";
import { createRecordSchema, nonArraySchema, numberSchema } from "../schema/fields";
import { SLOT_KINDS } from "../schema/slot";
import { MAX_REPEAT_ROW_COUNT } from "./canvasConstants";
import { createObjectSchema, createStrictSchema } from "./schemaIssues";

const MAX_LENGTH_PT = 400;
const ALIGNMENTS = ["start", "center", "end"] as const;

function createRangeSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  const error = `a number from ${minimum} to ${maximum}`;
  return v.pipe(v.number(error), v.minValue(minimum, error), v.maxValue(maximum, error));
}

function createCountSchema(maximum: number): v.GenericSchema<number> {
  const error = `a whole number from 1 to ${maximum}`;
  return v.pipe(
    v.number(error),
    v.integer(error),
    v.minValue(1, error),
    v.maxValue(maximum, error),
  );
}

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maxLength, `at most ${maxLength} characters long`));
}

const lengthSchema = createRangeSchema(0, MAX_LENGTH_PT);
const optionalLengthSchema = v.optional(lengthSchema);
const opacitySchema = v.optional(createRangeSchema(0, 1));
const referenceSchema = createTextSchema(60);
const operandSchema = v.optional(
  v.union([numberSchema, createTextSchema(200)], "a number, a {{placeholder}} or text"),
);

const conditionShape = {
  slot: referenceSchema,
  gt: operandSchema,
  gte: operandSchema,
  lt: operandSchema,
  lte: operandSchema,
  eq: operandSchema,
  ne: operandSchema,
  missing: v.optional(v.boolean()),
};
const conditionSchema = createObjectSchema(conditionShape);

const COLOR_ERROR = '"fg", "bg", "accent" or a hex color such as "#e5484d"';
const colorValueSchema = v.pipe(
  v.string(COLOR_ERROR),
  v.regex(/^(fg|bg|accent|#([\da-fA-F]{3}|[\da-fA-F]{6}|[\da-fA-F]{8}))$/, COLOR_ERROR),
);
const colorRulesSchema = v.pipe(
  v.array(createObjectSchema({ ...conditionShape, color: colorValueSchema })),
  v.maxLength(8, "a list of at most 8 color rules"),
);
const colorSchema = v.optional(v.union([colorValueSchema, colorRulesSchema], COLOR_ERROR));

const commonShape = {
  width: optionalLengthSchema,
  height: optionalLengthSchema,
  flex: v.optional(createRangeSchema(0, 100)),
  opacity: opacitySchema,
  when: v.optional(conditionSchema),
  repeat: v.optional(referenceSchema),
  maxRowCount: v.optional(createCountSchema(MAX_REPEAT_ROW_COUNT)),
  sizes: v.optional(
    v.pipe(v.array(v.picklist(WIDGET_SIZES)), v.minLength(1, "a list of at least one size")),
  ),
};

const paddingSchema = v.union(
  [
    lengthSchema,
    createObjectSchema({
      horizontal: optionalLengthSchema,
      vertical: optionalLengthSchema,
      top: optionalLengthSchema,
      right: optionalLengthSchema,
      bottom: optionalLengthSchema,
      left: optionalLengthSchema,
    }),
  ],
  'a number or an object such as { "horizontal": 8, "top": 4 }',
);

const stackSchema = createStrictSchema({
  type: v.picklist(["vstack", "hstack"]),
  gap: optionalLengthSchema,
  padding: v.optional(paddingSchema),
  alignment: v.optional(v.picklist([...ALIGNMENTS, "stretch", "baseline"])),
  distribution: v.optional(v.picklist([...ALIGNMENTS, "space-between", "space-evenly"])),
  color: colorSchema,
  background: colorSchema,
  backgroundOpacity: opacitySchema,
  cornerRadius: optionalLengthSchema,
  ...commonShape,
});

const textSchema = createStrictSchema({
  type: v.literal("text"),
  text: createTextSchema(500),
  fontSize: v.optional(createRangeSchema(6, 200)),
  fontWeight: v.optional(v.picklist(["regular", "medium", "bold"])),
  fontFamily: v.optional(v.picklist(FONT_IDS)),
  color: colorSchema,
  alignment: v.optional(v.picklist(ALIGNMENTS)),
  maxLineCount: v.optional(createCountSchema(20)),
  textCase: v.optional(v.picklist(["uppercase", "lowercase"])),
  letterSpacing: v.optional(createRangeSchema(-2, 20)),
  ...commonShape,
});

const progressShape = {
  slot: referenceSchema,
  target: operandSchema,
  thickness: v.optional(createRangeSchema(1, 100)),
  color: colorSchema,
  trackColor: colorSchema,
  trackOpacity: opacitySchema,
  ...commonShape,
};

const barSchema = createStrictSchema({
  type: v.literal("bar"),
  direction: v.optional(v.picklist(["horizontal", "vertical"])),
  ...progressShape,
});

const ringSchema = createStrictSchema({
  type: v.literal("ring"),
  ...progressShape,
});

const spacerSchema = createStrictSchema({ type: v.literal("spacer"), ...commonShape });

const imageSchema = createStrictSchema({
  type: v.literal("image"),
  source: v.picklist(
    [
      "photo",
      ...ICON_NAMES.map((iconName) => `icon:${iconName}`),
      ...BACKGROUNDS.map(({ id }) => `background:${id}`),
    ],
    '"photo", or the name of an icon or a background, such as "icon:star" or "background:dunes"',
  ),
  fit: v.optional(v.picklist(["cover", "contain"])),
  cornerRadius: optionalLengthSchema,
  color: colorSchema,
  ...commonShape,
});

export const childrenSchema = v.optional(v.array(v.lazy(() => canvasNodeSchema)));

export const NODE_SCHEMAS = [
  textSchema,
  createStrictSchema({ ...stackSchema.entries, children: childrenSchema }),
  barSchema,
  createStrictSchema({ ...ringSchema.entries, children: childrenSchema }),
  spacerSchema,
  imageSchema,
];

const canvasNodeSchema: v.GenericSchema<unknown, CanvasNode> = v.pipe(
  nonArraySchema,
  v.variant("type", NODE_SCHEMAS),
);

const defaultItemSchema = v.union([numberSchema, createTextSchema(2000)], "text or a number");

const slotDeclarationSchema = createObjectSchema({
  kind: v.picklist(SLOT_KINDS),
  label: v.optional(createTextSchema(60)),
  default: v.optional(
    v.union(
      [...defaultItemSchema.options, v.array(defaultItemSchema)],
      "text, a number or a list of them",
    ),
  ),
  target: v.optional(numberSchema),
  format: v.optional(createTextSchema(60)),
  rowWindow: v.optional(v.picklist(["first", "last"])),
});

const headerShape = {
  /** Read only by desktop editors. */
  $schema: v.optional(v.string()),
  version: v.literal(1, "1, the only version that this release of Inlay reads"),
  slots: v.optional(
    createRecordSchema(v.pipe(v.string(), v.regex(/^[A-Za-z][\w-]{0,39}$/)), slotDeclarationSchema),
  ),
};

export const canvasSchema = createObjectSchema({ ...headerShape, root: canvasNodeSchema });

/** The other document that a template URL can serve. */
export const layoutTemplateSchema = createObjectSchema({
  ...headerShape,
  layoutId: v.picklist(BUILT_IN_LAYOUT_IDS),
});

/** The schemas that the JSON Schema defines once, by name. */
export const NAMED_SCHEMAS = {
  node: canvasNodeSchema,
  slot: slotDeclarationSchema,
  condition: conditionSchema,
  operand: operandSchema.wrapped,
  color: colorSchema.wrapped,
  length: lengthSchema,
};

export type CanvasDocument = v.InferOutput<typeof canvasSchema>;
export type TemplateDocument = CanvasDocument | v.InferOutput<typeof layoutTemplateSchema>;
export type SlotDeclaration = v.InferOutput<typeof slotDeclarationSchema>;
export type CanvasNode =
  | CanvasStack
  | CanvasText
  | CanvasProgress
  | CanvasImage
  | v.InferOutput<typeof spacerSchema>;
export type CanvasStack = v.InferOutput<typeof stackSchema> & { children?: CanvasNode[] };
export type CanvasText = v.InferOutput<typeof textSchema>;
export type CanvasProgress =
  | v.InferOutput<typeof barSchema>
  | (v.InferOutput<typeof ringSchema> & { children?: CanvasNode[] });
export type CanvasImage = v.InferOutput<typeof imageSchema>;
export type CanvasColor = v.InferOutput<typeof colorSchema>;
export type Condition = v.InferOutput<typeof conditionSchema>;
