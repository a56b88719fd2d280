/** The default value of every Design field. */
import { getDefaultColors } from "../appearance/defaultColors";
import { STYLES } from "../appearance/styles";
import type { Design } from "../schema/design";

/** Returns a draft without slots, with `fields` applied. Its look follows its style and background. */
export function createDesign(fields: Partial<Design> = {}): Design {
  const { styleId = "minimal", backgroundId = null, photoPlacement = null } = fields;
  return {
    id: "design",
    name: "",
    size: "small",
    layoutId: "key-number",
    styleId,
    backgroundId,
    photoUri: null,
    photoPlacement,
    fontId: STYLES[styleId].fontId,
    colors: getDefaultColors({ styleId, backgroundId, photoPlacement }),
    lookOverrides: [],
    hideTitle: false,
    title: "",
    slots: [],
    canvas: null,
    canvasText: null,
    templateUrl: null,
    isStarter: false,
    status: "draft",
    createdAt: "1970-01-01T00:00:00.000Z",
    savedAt: null,
    ...fields,
  };
}
