import fc from "fast-check";

import { getPhotoCrop, transformPhotoPlacement } from "../../src/core/render/photoCrop";
import { getWidgetDimensions } from "../../src/core/render/widgetDimensions";
import { MAX_PHOTO_ZOOM, WIDGET_SIZES } from "../../src/core/schema/design";

const SQUARE = { width: 100, height: 100 };
const LANDSCAPE = { aspectRatio: 2, focusX: 0.5, focusY: 0.2, zoom: 1, dim: null };

test("in every size the crop is inside the photo, undistorted, and contains the focus", () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  const placements = fc.record({
    aspectRatio: createRange(0.2, 5),
    focusX: createRange(0, 1),
    focusY: createRange(0, 1),
    zoom: createRange(1, MAX_PHOTO_ZOOM),
  });
  fc.assert(
    fc.property(placements, fc.constantFrom(...WIDGET_SIZES), (placement, size) => {
      const dimensions = getWidgetDimensions(size);
      const { x, y, width, height } = getPhotoCrop(placement, dimensions);
      const { aspectRatio, focusX, focusY } = placement;
      const distances = [
        x,
        y,
        1 - x - width,
        1 - y - height,
        focusX - x,
        focusY - y,
        x + width - focusX,
        y + height - focusY,
      ];
      expect(Math.min(...distances)).toBeGreaterThan(-1e-9);
      expect((width * aspectRatio) / height).toBeCloseTo(dimensions.width / dimensions.height);
    }),
    { seed: 5 },
  );
});

test("the photo follows a drag point for point", () => {
  expect(transformPhotoPlacement(LANDSCAPE, SQUARE, { translationX: 20 }).focusX).toBeCloseTo(0.4);
});

test("a drag back from an edge responds at once", () => {
  const placement = transformPhotoPlacement({ ...LANDSCAPE, focusX: 0 }, SQUARE, {
    translationX: -20,
  });
  expect(getPhotoCrop(placement, SQUARE).x).toBeCloseTo(0.1);
});

test("a drag keeps the focus of an axis that cannot move in this size", () => {
  expect(transformPhotoPlacement(LANDSCAPE, SQUARE, { translationY: 30 })).toEqual(LANDSCAPE);
});

test.each([
  [0.1, 1],
  [2, 2],
  [50, MAX_PHOTO_ZOOM],
])("a pinch of %d gives zoom %d", (scale, expectedZoom) => {
  expect(transformPhotoPlacement(LANDSCAPE, SQUARE, { scale }).zoom).toBe(expectedZoom);
});
