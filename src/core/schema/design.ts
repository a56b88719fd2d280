/** A Design: the layout, look and content of one widget. */
import * as v from "valibot";

import {
  createRecordSchema,
  hexColorSchema,
  numberSchema,
  recordIdSchema,
  timestampSchema,
} from "./fields";
import { slotSchema } from "./slot";

export const WIDGET_SIZES = ["small", "medium", "large"] as const;
export const STYLE_IDS = ["minimal", "bold", "glass", "editorial", "terminal"] as const;
export const BUILT_IN_LAYOUT_IDS = [
  "key-number",
  "number-change",
  "two-numbers",
  "number-grid",
  "number-sparkline",
  "progress-ring",
  "progress-bar",
  "gauge",
  "triple-ring",
  "line-chart",
  "bar-chart",
  "donut-chart",
  "value-list",
  "heatmap",
  "list",
  "countdown",
  "countdown-progress",
  "message",
] as const;
export const MAX_PHOTO_ZOOM = 4;

const unitIntervalSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** Independent of the widget size, so one placement holds in all three sizes. */
const photoPlacementSchema = v.object({
  /** Width divided by height of the imported file. */
  aspectRatio: v.pipe(numberSchema, v.gtValue(0)),
  /** Measured on import. */
  tonalRange: v.object({ darkest: hexColorSchema, lightest: hexColorSchema }),
  /** The point of the photo that is kept nearest to the widget's center, as fractions. */
  focusX: unitIntervalSchema,
  focusY: unitIntervalSchema,
  /** 1 is the smallest scale that covers the widget. */
  zoom: v.pipe(v.number(), v.minValue(1), v.maxValue(MAX_PHOTO_ZOOM)),
  /** Opacity of the scrim; `null` is the least that keeps text readable. */
  dim: v.nullable(unitIntervalSchema),
});

export const designSchema = v.object({
  id: recordIdSchema,
  name: v.string(),
  size: v.picklist(WIDGET_SIZES),
  layoutId: v.picklist([...BUILT_IN_LAYOUT_IDS, "custom"]),
  styleId: v.picklist(STYLE_IDS),
  backgroundId: v.nullable(v.string()),
  /** A file name relative to the photo directory, never an absolute URI. */
  photoUri: v.nullable(v.pipe(v.string(), v.regex(/^[\w-]+\.\w+$/))),
  photoPlacement: v.nullable(photoPlacementSchema),
  fontId: v.string(),
  colors: v.object({ fg: hexColorSchema, bg: hexColorSchema, accent: hexColorSchema }),
  /** The look fields that the user chose; a change of style or background keeps them. */
  lookOverrides: v.array(v.picklist(["fontId", "fg", "bg", "accent"])),
  hideTitle: v.boolean(),
  title: v.string(),
  slots: v.array(slotSchema),
  /** A validated canvas document; it is kept while a built-in layout is selected. */
  canvas: v.nullable(createRecordSchema(v.string(), v.unknown())),
  /** The source of `canvas`, with the author's formatting. */
  canvasText: v.nullable(v.string()),
  templateUrl: v.nullable(v.string()),
  isStarter: v.boolean(),
  status: v.picklist(["draft", "saved"]),
  createdAt: timestampSchema,
  savedAt: v.nullable(timestampSchema),
});

export type Design = v.InferOutput<typeof designSchema>;
export type DesignColors = Design["colors"];
export type PhotoPlacement = v.InferOutput<typeof photoPlacementSchema>;
export type PhotoProperties = Pick<PhotoPlacement, "aspectRatio" | "tonalRange">;
export type TonalRange = PhotoPlacement["tonalRange"];
export type WidgetSize = Design["size"];
export type StyleId = Design["styleId"];
export type LayoutId = Design["layoutId"];
export type BuiltInLayoutId = (typeof BUILT_IN_LAYOUT_IDS)[number];
