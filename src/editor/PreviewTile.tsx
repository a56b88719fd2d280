/** An option whose sample is the small widget that choosing it would give. */
import type { ReactNode } from "react";

import { WidgetPreview } from "../components/DesignPreview";
import { useWidgetDimensions } from "../components/useWidgetDimensions";
import type { WidgetContent } from "../core/design/widgetContent";
import { WIDGET_CORNER_RADIUS_PT } from "../core/render/widgetDimensions";
import { ChoiceTile } from "./ChoiceTile";

type PreviewTileProps = {
  content: WidgetContent;
  width: number;
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

export function PreviewTile({ content, width, ...props }: PreviewTileProps): ReactNode {
  const scale = width / useWidgetDimensions("small").width;
  return (
    <ChoiceTile {...props} sampleWidth={width} sampleRadius={WIDGET_CORNER_RADIUS_PT * scale}>
      <WidgetPreview content={content} size="small" displayWidth={width} imageQuality="tile" />
    </ChoiceTile>
  );
}
