/** A Design: the layout, look and content of one widget. */
import * as z from "zod/mini";

import { hexColorSchema, recordIdSchema, timestampSchema } from "./fields";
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

const unitIntervalSchema = z.number().check(z.gte(0), z.lte(1));

/** Independent of the widget size, so one placement holds in all three sizes. */
const photoPlacementSchema = z.object({
  /** Width divided by height of the imported file. */
  aspectRatio: z.number().check(z.positive()),
  /** Measured on import. */
  tonalRange: z.object({ darkest: hexColorSchema, lightest: hexColorSchema }),
  /** The point of the photo that is kept nearest to the widget's center, as fractions. */
  focusX: unitIntervalSchema,
  focusY: unitIntervalSchema,
  /** 1 is the smallest scale that covers the widget. */
  zoom: z.number().check(z.gte(1), z.lte(MAX_PHOTO_ZOOM)),
  /** Opacity of the scrim; `null` is the least that keeps text readable. */
  dim: z.nullable(unitIntervalSchema),
});

export const designSchema = z.object({
  id: recordIdSchema,
  name: z.string(),
  size: z.enum(WIDGET_SIZES),
  layoutId: z.enum([...BUILT_IN_LAYOUT_IDS, "custom"]),
  styleId: z.enum(STYLE_IDS),
  backgroundId: z.nullable(z.string()),
  /** A file name relative to the photo directory, never an absolute URI. */
  photoUri: z.nullable(z.string().check(z.regex(/^[\w-]+\.\w+$/))),
  photoPlacement: z.nullable(photoPlacementSchema),
  fontId: z.string(),
  colors: z.object({ fg: hexColorSchema, bg: hexColorSchema, accent: hexColorSchema }),
  /** The look fields that the user chose; a change of style or background keeps them. */
  lookOverrides: z.array(z.enum(["fontId", "fg", "bg", "accent"])),
  hideTitle: z.boolean(),
  title: z.string(),
  slots: z.array(slotSchema),
  /** A validated canvas document; it is kept while a built-in layout is selected. */
  canvas: z.nullable(z.record(z.string(), z.unknown())),
  /** The source of `canvas`, with the author's formatting. */
  canvasText: z.nullable(z.string()),
  templateUrl: z.nullable(z.string()),
  isStarter: z.boolean(),
  status: z.enum(["draft", "saved"]),
  createdAt: timestampSchema,
  savedAt: z.nullable(timestampSchema),
});

export type Design = z.infer<typeof designSchema>;
export type DesignColors = Design["colors"];
export type PhotoPlacement = z.infer<typeof photoPlacementSchema>;
export type PhotoProperties = Pick<PhotoPlacement, "aspectRatio" | "tonalRange">;
export type TonalRange = PhotoPlacement["tonalRange"];
export type WidgetSize = Design["size"];
export type StyleId = Design["styleId"];
export type LayoutId = Design["layoutId"];
export type BuiltInLayoutId = (typeof BUILT_IN_LAYOUT_IDS)[number];
