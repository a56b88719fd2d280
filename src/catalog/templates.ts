/** The bundled templates, and the draft that each one starts. */
import { lightFormat } from "date-fns/lightFormat";
import compact from "lodash/compact";
import kebabCase from "lodash/kebabCase";
import keyBy from "lodash/keyBy";
import unzip from "lodash/unzip";

import { PALETTE_COLORS } from "../core/appearance/palettes";
import { createDesign } from "../core/design/createDesign";
import { LAYOUTS } from "../core/layouts/layouts";
import type { Design, WidgetSize } from "../core/schema/design";
import { createSlot, type Slot, type SlotDefinition } from "../core/schema/slot";
import { BUSINESS_TEMPLATES } from "./templateData/business";
import { COUNTDOWN_TEMPLATES } from "./templateData/countdowns";
import { FITNESS_TEMPLATES } from "./templateData/fitness";
import { HOME_TEMPLATES } from "./templateData/home";
import { MONEY_TEMPLATES } from "./templateData/money";
import { PERSONAL_TEMPLATES } from "./templateData/personal";
import type { SampleSlot, SampleValue, Template } from "./templateData/template";

const DEFINITIONS_BY_CATEGORY = {
  Business: BUSINESS_TEMPLATES,
  Fitness: FITNESS_TEMPLATES,
  Home: HOME_TEMPLATES,
  Money: MONEY_TEMPLATES,
  Personal: PERSONAL_TEMPLATES,
  Countdowns: COUNTDOWN_TEMPLATES,
};

export const TEMPLATE_CATEGORIES = Object.keys(DEFINITIONS_BY_CATEGORY);

/** The categories are interleaved, so that the start of the gallery shows one template of each. */
export const TEMPLATES: Template[] = compact(
  unzip(
    Object.entries(DEFINITIONS_BY_CATEGORY).map(([category, definitions]) =>
      definitions.map((definition) => ({
        ...definition,
        id: kebabCase(definition.name),
        category,
      })),
    ),
  ).flat(),
);

function createSampleSlot(
  { key, kind }: SlotDefinition,
  sample: SampleValue | SampleSlot,
  now: number,
): Slot {
  const { value, ...options } =
    typeof sample === "object" && "value" in sample ? sample : { value: sample };
  const content = typeof value === "function" ? value(now) : value;
  const typedValue =
    content instanceof Date ? lightFormat(content, "yyyy-MM-dd") : [content].flat().join("\n");
  return createSlot({ key, kind, typedValue, isSample: true, ...options });
}

/** The draft has the template's id until the store assigns one. */
export function createTemplateDesign(template: Template, size: WidgetSize, now: number): Design {
  const { id, name, title = name, layoutId, styleId, backgroundId = null, palette } = template;
  return createDesign({
    id,
    name,
    title,
    size,
    layoutId,
    styleId,
    backgroundId,
    ...(palette && { colors: PALETTE_COLORS[palette] }),
    slots: LAYOUTS[layoutId].slots.map((slot) =>
      createSampleSlot(slot, template.slots[slot.key], now),
    ),
    createdAt: new Date(now).toISOString(),
  });
}

/** Returns a small draft of each template in `templateIds`. */
export function createSampleDesigns(templateIds: string[], now: number): Design[] {
  const templatesById = keyBy(TEMPLATES, "id");
  return templateIds.map((id) => createTemplateDesign(templatesById[id], "small", now));
}
