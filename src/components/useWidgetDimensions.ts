import { useWindowDimensions } from "react-native";

import type { Dimensions } from "../core/render/displayList";
import { getWidgetDimensions } from "../core/render/widgetDimensions";
import type { WidgetSize } from "../core/schema/design";

/** Returns the dimensions that a widget of `size` has on this iPhone's Home Screen. */
export function useWidgetDimensions(size: WidgetSize): Dimensions {
  return getWidgetDimensions(size, useWindowDimensions());
}
