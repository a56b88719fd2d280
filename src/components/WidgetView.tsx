/** Draws a Display List with react-native-svg, for previews, thumbnails and tiles. */
import isEqual from "lodash/isEqual";
import { createElement, type ElementType, memo, type ReactElement, useId } from "react";
import { View } from "react-native";
import { ClipPath, Defs, G, Image, LinearGradient, Path, Stop, Svg, Text } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

import { SCENE_ASSETS } from "../catalog/sceneAssets.generated";
import type { DisplayList } from "../core/render/displayList";
import { createSvgElements, type SvgElement } from "../core/render/svgElements";
import { WIDGET_CORNER_RADIUS_PT } from "../core/render/widgetDimensions";
import { useServices } from "../services/ServicesContext";

const SVG_COMPONENTS: Record<SvgElement["tag"], ElementType> = {
  clipPath: ClipPath,
  defs: Defs,
  g: G,
  image: Image,
  linearGradient: LinearGradient,
  path: Path,
  stop: Stop,
  svg: Svg,
  text: Text,
};

type WidgetViewProps = {
  displayList: DisplayList;
  /** Displayed points per Display List point. */
  scale?: number;
  /** `tile` uses the small copy of a scene. */
  imageQuality?: "full" | "tile";
};

function renderElement({ tag, attributes, children }: SvgElement, index: number): ReactElement {
  // On iOS, an Image leaks its bitmap when `href` changes, so a new source remounts it.
  const key = tag === "image" ? JSON.stringify(attributes.href) : index;
  const content = Array.isArray(children) ? children.map(renderElement) : children;
  return createElement(SVG_COMPONENTS[tag], { key, ...attributes }, content);
}

function ElementView({ element }: { element: SvgElement }): ReactElement {
  return renderElement(element, 0);
}

/** An edit changes few primitives; comparing by value skips the others. */
const MemoizedElementView = memo(ElementView, isEqual);

export function WidgetView({
  displayList,
  scale = 1,
  imageQuality = "full",
}: WidgetViewProps): ReactElement {
  const { photoLibrary } = useServices();
  const idPrefix = useId();
  const { width, height, accessibilityLabel } = displayList;
  const elements = createSvgElements(
    displayList,
    ({ kind, name }) =>
      kind === "photo" ? photoLibrary.getPhotoUri(name) : SCENE_ASSETS[name]?.[imageQuality],
    idPrefix,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      accessibilityIgnoresInvertColors
      style={styles.frame(width * scale, height * scale, WIDGET_CORNER_RADIUS_PT * scale)}
    >
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {elements.map((element, index) => (
          <MemoizedElementView key={index} element={element} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: (width: number, height: number, borderRadius: number) => ({
    width,
    height,
    borderRadius,
    borderCurve: "continuous",
    overflow: "hidden",
    // Text is measured without kerning or hinting, which is how iOS draws it.
    _web: { fontKerning: "none", textRendering: "geometricPrecision", userSelect: "none" },
  }),
});
