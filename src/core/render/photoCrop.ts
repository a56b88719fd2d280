/** Converts a size-independent photo placement to a crop, and gestures to a placement. */
import clamp from "lodash/clamp";

import { MAX_PHOTO_ZOOM, type PhotoPlacement } from "../schema/design";
import type { Dimensions, Frame } from "./displayList";

export const CENTERED_PLACEMENT = { focusX: 0.5, focusY: 0.5, zoom: 1 };

/** Returns the part of the image, in fractions, that covers `dimensions` without distortion. */
export function getPhotoCrop(
  { aspectRatio, focusX, focusY, zoom }: Omit<PhotoPlacement, "dim" | "tonalRange">,
  dimensions: Dimensions,
): Frame {
  const relativeAspectRatio = dimensions.width / dimensions.height / aspectRatio;
  const width = Math.min(1, relativeAspectRatio) / zoom;
  const height = Math.min(1, 1 / relativeAspectRatio) / zoom;
  return {
    x: clamp(focusX - width / 2, 0, 1 - width),
    y: clamp(focusY - height / 2, 0, 1 - height),
    width,
    height,
  };
}

/** An axis that the crop spans completely keeps its focus, which other widget sizes still use. */
function moveFocus(focus: number, cropLength: number, translationFraction: number): number {
  if (cropLength >= 1 || translationFraction === 0) return focus;
  const [min, max] = [cropLength / 2, 1 - cropLength / 2];
  return clamp(clamp(focus, min, max) - translationFraction * cropLength, min, max);
}

/**
 * Applies a drag and a pinch to `placement`, so that the photo follows the finger.
 * The translation is in the same points as `dimensions`, the displayed size of the widget.
 */
export function transformPhotoPlacement(
  placement: PhotoPlacement,
  dimensions: Dimensions,
  { translationX = 0, translationY = 0, scale = 1 },
): PhotoPlacement {
  const zoom = clamp(placement.zoom * scale, 1, MAX_PHOTO_ZOOM);
  const crop = getPhotoCrop({ ...placement, zoom }, dimensions);
  return {
    ...placement,
    zoom,
    focusX: moveFocus(placement.focusX, crop.width, translationX / dimensions.width),
    focusY: moveFocus(placement.focusY, crop.height, translationY / dimensions.height),
  };
}
