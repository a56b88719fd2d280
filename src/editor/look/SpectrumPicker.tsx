/** The full color picker: a saturation and brightness panel above a hue slider. */
import { useState, type ReactNode } from "react";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";

import { RADIUS_PT, TOUCH_TARGET_PT } from "../../styles/tokens";
import type { ColorInputProps } from "./colorInputProps";

export function SpectrumPicker({ color, onChange, onComplete }: ColorInputProps): ReactNode {
  // `color` lags behind the UI thread during a drag, and passing it on would move the thumb back.
  const [colorAtDragStart, setColorAtDragStart] = useState<string | null>(null);
  return (
    <ColorPicker
      boundedThumb
      value={colorAtDragStart ?? color}
      sliderThickness={TOUCH_TARGET_PT}
      thumbSize={28}
      style={{ gap: 12 }}
      onChangeJS={({ hex }) => {
        setColorAtDragStart((startColor) => startColor ?? color);
        onChange(hex);
      }}
      onCompleteJS={({ hex }) => {
        setColorAtDragStart(null);
        onComplete(hex);
      }}
    >
      <Panel1 style={{ borderRadius: RADIUS_PT.field, height: 116 }} />
      <HueSlider style={{ borderRadius: RADIUS_PT.field }} />
    </ColorPicker>
  );
}
