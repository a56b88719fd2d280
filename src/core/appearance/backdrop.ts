/** What lies behind a design's text: its image, the scrim over it, and the resulting colors. */
import type { Paint } from "../render/displayList";
import type { ImageNode } from "../render/nodes";
import type { Design, TonalRange } from "../schema/design";
import { memoizeResult } from "../slots/memoize";
import { type Background, findBackground, SCENE_ASPECT_RATIO } from "./backgrounds";
import { blendColors, findLeastFraction, getExtremes, isReadable } from "./colorMath";

/** Every scene keeps its own `fg` readable down to this opacity. */
const SCENE_TEXT_OPACITY = 0.8;
/** Moving the scrim from `bg` toward black or white lets a lower opacity reach the same contrast. */
const SCRIM_DEEPENING = 0.65;
const MAX_AUTOMATIC_SCRIM_OPACITY = 0.75;
/** Applies when no automatic opacity makes `fg` readable. */
const FALLBACK_SCRIM_OPACITY = 0.68;

export type Backdrop = {
  /** `null` for a plain color. */
  image: ImageNode | null;
  scrim: Paint;
  /** The extreme colors that can appear behind text, with the scrim applied. */
  colors: string[];
};

/** Returns the representative color of a scene and both ends of its tonal range. */
function getSceneTones({ colors: { fg, bg } }: Background): string[] {
  const unreadableAmount = findLeastFraction(
    (amount) => !isReadable(fg, [blendColors(bg, fg, amount)], SCENE_TEXT_OPACITY),
  );
  return [bg, getExtremes(bg)[0], blendColors(bg, fg, unreadableAmount - 0.01)];
}

export function getPhotoTones({ darkest, lightest }: TonalRange): string[] {
  return [blendColors(darkest, lightest, 0.5), darkest, lightest];
}

/** Without `fixedOpacity`, the scrim is the least that makes `fg` readable over all `tones`. */
export function applyScrim(
  { fg, bg }: Pick<Design["colors"], "fg" | "bg">,
  tones: string[],
  fixedOpacity: number | null,
): Omit<Backdrop, "image"> {
  const color = blendColors(bg, getExtremes(bg)[0], SCRIM_DEEPENING);
  const blendTones = (opacity: number): string[] =>
    tones.map((tone) => blendColors(tone, color, opacity));
  let opacity = fixedOpacity ?? findLeastFraction((value) => isReadable(fg, blendTones(value)));
  if (fixedOpacity === null && opacity > MAX_AUTOMATIC_SCRIM_OPACITY) {
    opacity = FALLBACK_SCRIM_OPACITY;
  }
  return { scrim: { color, opacity }, colors: blendTones(opacity) };
}

/** A photo takes precedence over a scene. A scene has a scrim only under a `bg` that is not its own. */
export function getBackdrop({ photoUri, photoPlacement, backgroundId, colors }: Design): Backdrop {
  if (photoUri !== null && photoPlacement !== null) {
    const { aspectRatio, tonalRange, dim } = photoPlacement;
    const file = { kind: "photo", name: photoUri } as const;
    return {
      image: { type: "image", file, aspectRatio, fit: "cover", placement: photoPlacement },
      ...applyScrim(colors, getPhotoTones(tonalRange), dim),
    };
  }
  const scene = findBackground(backgroundId);
  if (!scene) return { image: null, scrim: { color: colors.bg, opacity: 0 }, colors: [colors.bg] };
  const tones = memoizeResult(scene, "tones", () => getSceneTones(scene));
  const file = { kind: "scene", name: scene.id } as const;
  return {
    image: { type: "image", file, aspectRatio: SCENE_ASPECT_RATIO, fit: "cover" },
    ...applyScrim(colors, tones, colors.bg === scene.colors.bg ? 0 : null),
  };
}
