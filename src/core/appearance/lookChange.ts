/** Every edit of the Look tab, as a pure function. No change reads or writes a design's content. */
import clamp from "lodash/clamp";
import union from "lodash/union";

import { CENTERED_PLACEMENT } from "../render/photoCrop";
import {
  type Design,
  type DesignColors,
  MAX_PHOTO_ZOOM,
  type PhotoPlacement,
  type PhotoProperties,
  type StyleId,
} from "../schema/design";
import { getBackdrop } from "./backdrop";
import { getExtremes, isReadable, MIN_TEXT_CONTRAST, raiseContrast } from "./colorMath";
import { findContrastProblem } from "./contrast";
import { getDefaultColors } from "./defaultColors";
import { STYLES } from "./styles";

const COLOR_ROLES = ["fg", "bg", "accent"] as const;
const NO_PHOTO = { photoUri: null, photoPlacement: null };

export type LookChange =
  | { type: "style"; styleId: StyleId }
  /** `null` selects the plain color. Either choice replaces the photo. */
  | { type: "background"; backgroundId: string | null }
  | { type: "font"; fontId: string }
  | { type: "color"; role: keyof DesignColors; color: string }
  | { type: "palette"; colors: DesignColors }
  | { type: "reset-colors" }
  | { type: "fix-contrast" }
  | ({ type: "photo"; fileName: string } & PhotoProperties)
  | { type: "photo-placement"; placement: Partial<Omit<PhotoPlacement, keyof PhotoProperties>> }
  | { type: "remove-photo" }
  | { type: "hide-title"; hideTitle: boolean };

/** Resets each color outside `lookOverrides` to a default that suits the chosen colors. */
function applyDefaultColors(design: Design): Design {
  const { lookOverrides } = design;
  const defaultColors = getDefaultColors(design);
  const colors = { ...defaultColors };
  for (const role of COLOR_ROLES) {
    if (lookOverrides.includes(role)) colors[role] = design.colors[role];
  }
  if (!lookOverrides.includes("fg")) {
    const backdrops = getBackdrop({ ...design, colors }).colors;
    if (!isReadable(colors.fg, backdrops)) colors.fg = getExtremes(colors.bg)[1];
  } else if (!isReadable(colors.fg, [colors.bg]) && isReadable(colors.fg, [design.colors.bg])) {
    colors.bg = design.colors.bg;
  }
  if (!lookOverrides.includes("accent") && colors.bg !== defaultColors.bg) {
    colors.accent = raiseContrast(colors.accent, [colors.bg], MIN_TEXT_CONTRAST);
  }
  return { ...design, colors };
}

function overrideColors(design: Design, colors: Partial<DesignColors>): Design {
  const roles = COLOR_ROLES.filter((role) => role in colors);
  return {
    ...design,
    colors: { ...design.colors, ...colors },
    lookOverrides: union(design.lookOverrides, roles),
  };
}

function clampPlacement(placement: PhotoPlacement): PhotoPlacement {
  return {
    ...placement,
    focusX: clamp(placement.focusX, 0, 1),
    focusY: clamp(placement.focusY, 0, 1),
    zoom: clamp(placement.zoom, 1, MAX_PHOTO_ZOOM),
    dim: placement.dim === null ? null : clamp(placement.dim, 0, 1),
  };
}

export function applyLookChange(design: Design, change: LookChange): Design {
  switch (change.type) {
    case "style": {
      const { fontId } = design.lookOverrides.includes("fontId") ? design : STYLES[change.styleId];
      return applyDefaultColors({ ...design, styleId: change.styleId, fontId });
    }
    case "background":
      return applyDefaultColors({ ...design, ...NO_PHOTO, backgroundId: change.backgroundId });
    case "font": {
      const lookOverrides = union(design.lookOverrides, ["fontId"] as const);
      return { ...design, fontId: change.fontId, lookOverrides };
    }
    case "color": {
      const nextDesign = overrideColors(design, { [change.role]: change.color });
      return change.role === "bg" ? applyDefaultColors(nextDesign) : nextDesign;
    }
    case "palette":
      return overrideColors(design, change.colors);
    case "reset-colors": {
      const lookOverrides = design.lookOverrides.filter((field) => field === "fontId");
      return { ...design, colors: getDefaultColors(design), lookOverrides };
    }
    case "fix-contrast":
      return { ...design, ...findContrastProblem(design)?.fix };
    case "photo": {
      const { aspectRatio, tonalRange } = change;
      const photoPlacement = { ...CENTERED_PLACEMENT, aspectRatio, tonalRange, dim: null };
      return applyDefaultColors({ ...design, photoUri: change.fileName, photoPlacement });
    }
    case "photo-placement": {
      const current = design.photoPlacement;
      const photoPlacement = current && clampPlacement({ ...current, ...change.placement });
      return { ...design, photoPlacement };
    }
    case "remove-photo":
      return applyDefaultColors({ ...design, ...NO_PHOTO });
    case "hide-title":
      return { ...design, hideTitle: change.hideTitle };
  }
}
