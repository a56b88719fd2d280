/** The input of a typed slot, with the keyboard that its kind needs. */
import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";

import type { SlotKind } from "../../core/schema/slot";
import { CalendarButton } from "./CalendarButton";
import type { SlotControlProps } from "./slotControlProps";
import { createTypedValueCodec } from "./typedText";
import { useRegion } from "./useRegion";
import { NUMBER_INPUT_PROPS, ValueField } from "./ValueField";

const INPUT_PROPS: Record<
  SlotKind,
  Pick<
    TextInputProps,
    "placeholder" | "multiline" | "keyboardType" | "autoCorrect" | "enterKeyHint"
  > & { hint?: string }
> = {
  text: { placeholder: "Type some text", enterKeyHint: "done" },
  number: { ...NUMBER_INPUT_PROPS, placeholder: "Type a number" },
  progress: { ...NUMBER_INPUT_PROPS, placeholder: "Type a number" },
  date: { ...NUMBER_INPUT_PROPS, placeholder: "Type or pick a date" },
  list: { multiline: true, hint: "One item per line." },
  series: {
    ...NUMBER_INPUT_PROPS,
    enterKeyHint: "enter",
    multiline: true,
    hint: "One number per line.",
  },
};

export function TypedValueField({
  label,
  slot,
  resolvedSlot,
  issue,
  onChange,
  onType,
  onBlur,
}: SlotControlProps): ReactNode {
  const region = useRegion();
  // The Message layout's text is a paragraph; every other text slot is one line.
  const inputProps =
    slot.kind === "text" && slot.key === "text" ? { multiline: true } : INPUT_PROPS[slot.kind];
  return (
    <ValueField
      {...inputProps}
      isLabelHidden
      label={label}
      value={slot.typedValue}
      codec={createTypedValueCodec(slot.kind, region)}
      error={issue?.message}
      selectTextOnFocus={slot.isSample}
      trailing={
        resolvedSlot.kind === "date" && (
          <CalendarButton
            label={label}
            date={resolvedSlot.value}
            onChange={(typedValue) => onChange({ typedValue })}
          />
        )
      }
      onChange={(typedValue) => onType({ typedValue })}
      onBlur={onBlur}
    />
  );
}
