/**
 * The canvas format, version 1. It is a public contract: docs/canvas.md describes it, and
 * docs/canvas.schema.json is generated from this file. A custom `error` completes "… must be".
 */
import * as z from "zod/mini";

import { BACKGROUNDS } from "../appearance/backgrounds";
import { FONT_IDS } from "../appearance/fonts";
import { ICON_NAMES } from "../appearance/icons";
import { BUILT_IN_LAYOUT_IDS, WIDGET_SIZES } from "../schema/design";
import { SLOT_KINDS } from "../schema/slot";
import { MAX_REPEAT_ROW_COUNT } from "./canvasConstants";

const MAX_LENGTH_PT = 400;
const ALIGNMENTS = ["start", "center", "end"] as const;

function createRangeSchema(minimum: number, maximum: number): z.ZodMiniNumber<number> {
  const error = `a number from ${minimum} to ${maximum}`;
  return z.number(error).check(z.gte(minimum, error), z.lte(maximum, error));
}

function createCountSchema(maximum: number): z.ZodMiniNumberFormat {
  const error = `a whole number from 1 to ${maximum}`;
  return z.int(error).check(z.gte(1, error), z.lte(maximum, error));
}

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(maxLength, `at most ${maxLength} characters long`));
}

const lengthSchema = createRangeSchema(0, MAX_LENGTH_PT);
const optionalLengthSchema = z.optional(lengthSchema);
const opacitySchema = z.optional(createRangeSchema(0, 1));
const referenceSchema = createTextSchema(60);
const operandSchema = z.optional(
  z.union([z.number(), createTextSchema(200)], "a number, a {{placeholder}} or text"),
);

const conditionShape = {
  slot: referenceSchema,
  gt: operandSchema,
  gte: operandSchema,
  lt: operandSchema,
  lte: operandSchema,
  eq: operandSchema,
  ne: operandSchema,
  missing: z.optional(z.boolean()),
};
const conditionSchema = z.strictObject(conditionShape);

const COLOR_ERROR = '"fg", "bg", "accent" or a hex color such as "#e5484d"';
const colorValueSchema = z
  .string(COLOR_ERROR)
  .check(z.regex(/^(fg|bg|accent|#([\da-fA-F]{3}|[\da-fA-F]{6}|[\da-fA-F]{8}))$/, COLOR_ERROR));
const colorRulesSchema = z
  .array(z.strictObject({ ...conditionShape, color: colorValueSchema }))
  .check(z.maxLength(8, "a list of at most 8 color rules"));
const colorSchema = z.optional(z.union([colorValueSchema, colorRulesSchema], COLOR_ERROR));

const commonShape = {
  width: optionalLengthSchema,
  height: optionalLengthSchema,
  flex: z.optional(createRangeSchema(0, 100)),
  opacity: opacitySchema,
  when: z.optional(conditionSchema),
  repeat: z.optional(referenceSchema),
  maxRowCount: z.optional(createCountSchema(MAX_REPEAT_ROW_COUNT)),
  sizes: z.optional(
    z.array(z.enum(WIDGET_SIZES)).check(z.minLength(1, "a list of at least one size")),
  ),
};

const paddingSchema = z.union(
  [
    lengthSchema,
    z.strictObject({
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

const stackSchema = z.strictObject({
  type: z.enum(["vstack", "hstack"]),
  gap: optionalLengthSchema,
  padding: z.optional(paddingSchema),
  alignment: z.optional(z.enum([...ALIGNMENTS, "stretch", "baseline"])),
  distribution: z.optional(z.enum([...ALIGNMENTS, "space-between", "space-evenly"])),
  color: colorSchema,
  background: colorSchema,
  backgroundOpacity: opacitySchema,
  cornerRadius: optionalLengthSchema,
  ...commonShape,
});

const textSchema = z.strictObject({
  type: z.literal("text"),
  text: createTextSchema(500),
  fontSize: z.optional(createRangeSchema(6, 200)),
  fontWeight: z.optional(z.enum(["regular", "medium", "bold"])),
  fontFamily: z.optional(z.enum(FONT_IDS)),
  color: colorSchema,
  alignment: z.optional(z.enum(ALIGNMENTS)),
  maxLineCount: z.optional(createCountSchema(20)),
  textCase: z.optional(z.enum(["uppercase", "lowercase"])),
  letterSpacing: z.optional(createRangeSchema(-2, 20)),
  ...commonShape,
});

const progressShape = {
  slot: referenceSchema,
  target: operandSchema,
  thickness: z.optional(createRangeSchema(1, 100)),
  color: colorSchema,
  trackColor: colorSchema,
  trackOpacity: opacitySchema,
  ...commonShape,
};

const barSchema = z.strictObject({
  type: z.literal("bar"),
  direction: z.optional(z.enum(["horizontal", "vertical"])),
  ...progressShape,
});

const ringSchema = z.strictObject({
  type: z.literal("ring"),
  ...progressShape,
});

const spacerSchema = z.strictObject({ type: z.literal("spacer"), ...commonShape });

const imageSchema = z.strictObject({
  type: z.literal("image"),
  source: z.enum(
    [
      "photo",
      ...ICON_NAMES.map((iconName) => `icon:${iconName}`),
      ...BACKGROUNDS.map(({ id }) => `background:${id}`),
    ],
    '"photo", or the name of an icon or a background, such as "icon:star" or "background:dunes"',
  ),
  fit: z.optional(z.enum(["cover", "contain"])),
  cornerRadius: optionalLengthSchema,
  color: colorSchema,
  ...commonShape,
});

export const childrenSchema = z.optional(z.array(z.lazy(() => canvasNodeSchema)));

const canvasNodeSchema: z.ZodMiniType<CanvasNode> = z.discriminatedUnion("type", [
  textSchema,
  z.strictObject({ ...stackSchema.shape, children: childrenSchema }),
  barSchema,
  z.strictObject({ ...ringSchema.shape, children: childrenSchema }),
  spacerSchema,
  imageSchema,
]);

const defaultItemSchema = z.union([z.number(), createTextSchema(2000)], "text or a number");

const slotDeclarationSchema = z.strictObject({
  kind: z.enum(SLOT_KINDS),
  label: z.optional(createTextSchema(60)),
  default: z.optional(
    z.union(
      [...defaultItemSchema.def.options, z.array(defaultItemSchema)],
      "text, a number or a list of them",
    ),
  ),
  target: z.optional(z.number()),
  format: z.optional(createTextSchema(60)),
  rowWindow: z.optional(z.enum(["first", "last"])),
});

const headerShape = {
  /** Read only by desktop editors. */
  $schema: z.optional(z.string()),
  version: z.literal(1, "1, the only version that this release of Inlay reads"),
  slots: z.optional(
    z.record(z.string().check(z.regex(/^[A-Za-z][\w-]{0,39}$/)), slotDeclarationSchema),
  ),
};

export const canvasSchema = z.strictObject({ ...headerShape, root: canvasNodeSchema });

/** The other document that a template URL can serve. */
export const layoutTemplateSchema = z.strictObject({
  ...headerShape,
  layoutId: z.enum(BUILT_IN_LAYOUT_IDS),
});

/** The schemas that the JSON Schema defines once, by name. */
export const NAMED_SCHEMAS = {
  node: canvasNodeSchema,
  slot: slotDeclarationSchema,
  condition: conditionSchema,
  operand: operandSchema.def.innerType,
  color: colorSchema.def.innerType,
  length: lengthSchema,
};

export type CanvasDocument = z.infer<typeof canvasSchema>;
export type TemplateDocument = CanvasDocument | z.infer<typeof layoutTemplateSchema>;
export type SlotDeclaration = z.infer<typeof slotDeclarationSchema>;
export type CanvasNode =
  | CanvasStack
  | CanvasText
  | CanvasProgress
  | CanvasImage
  | z.infer<typeof spacerSchema>;
export type CanvasStack = z.infer<typeof stackSchema> & { children?: CanvasNode[] };
export type CanvasText = z.infer<typeof textSchema>;
export type CanvasProgress =
  | z.infer<typeof barSchema>
  | (z.infer<typeof ringSchema> & { children?: CanvasNode[] });
export type CanvasImage = z.infer<typeof imageSchema>;
export type CanvasColor = z.infer<typeof colorSchema>;
export type Condition = z.infer<typeof conditionSchema>;
