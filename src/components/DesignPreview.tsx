/** Live widget previews: laid out at the real widget size, then scaled to fit. */
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { renderDesign } from "../core/design/renderDesign";
import type { WidgetContent } from "../core/design/widgetContent";
import type { Dimensions } from "../core/render/displayList";
import { WIDGET_CORNER_RADIUS_PT } from "../core/render/widgetDimensions";
import type { Design, WidgetSize } from "../core/schema/design";
import { useThumbnailContent } from "../store/contentHooks";
import { AppText } from "./AppText";
import { useStartOfToday } from "./useStartOfToday";
import { useWidgetDimensions } from "./useWidgetDimensions";
import { WidgetView } from "./WidgetView";

type PreviewOptions = {
  /** Defaults to the design's own size. */
  size?: WidgetSize;
  /** Scales the preview up or down to exactly this width. */
  displayWidth?: number;
  maxWidth?: number;
  maxHeight?: number;
  imageQuality?: "full" | "tile";
};

type RenderedContentProps = Pick<PreviewOptions, "imageQuality"> & {
  content: WidgetContent;
  size: WidgetSize;
  dimensions: Dimensions;
  scale: number;
};

function RenderedContent({ content, size, dimensions, ...props }: RenderedContentProps): ReactNode {
  const now = useStartOfToday();
  return <WidgetView displayList={renderDesign(content, { size, dimensions, now })} {...props} />;
}

export function WidgetPreview({
  content,
  size,
  displayWidth,
  maxWidth,
  maxHeight,
  imageQuality,
}: PreviewOptions & { content: WidgetContent }): ReactNode {
  const widgetSize = size ?? content.design.size;
  const dimensions = useWidgetDimensions(widgetSize);
  const { width, height } = dimensions;
  const scale = Math.min(
    (displayWidth ?? width) / width,
    (maxWidth ?? Infinity) / width,
    (maxHeight ?? Infinity) / height,
  );
  return (
    <View style={styles.frame(width * scale, height * scale, WIDGET_CORNER_RADIUS_PT * scale)}>
      <ErrorBoundary
        resetKeys={[content]}
        fallback={
          <AppText variant="detail" tone="secondary">
            No preview
          </AppText>
        }
      >
        <RenderedContent
          content={content}
          size={widgetSize}
          dimensions={dimensions}
          scale={scale}
          imageQuality={imageQuality}
        />
      </ErrorBoundary>
    </View>
  );
}

/** Draws `design` from its last good values, so it never loads a Snapshot. */
export function DesignPreview({
  design,
  ...options
}: PreviewOptions & { design: Design }): ReactNode {
  return <WidgetPreview content={useThumbnailContent(design)} {...options} />;
}

const styles = StyleSheet.create((theme) => ({
  frame: (width: number, height: number, borderRadius: number) => ({
    alignItems: "center",
    backgroundColor: theme.surface.sunken,
    borderRadius,
    boxShadow: theme.shadow.widget,
    height,
    justifyContent: "center",
    pointerEvents: "none",
    width,
  }),
}));
