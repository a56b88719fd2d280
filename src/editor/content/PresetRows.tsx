/** The Format and Scale rows. Each opens a sheet of presets with a field for any other value. */
import { useState, type ReactNode } from "react";

import type { ChoiceProps } from "../../components/choiceProps";
import { ListRow } from "../../components/ListRow";
import { OptionSheet } from "../../components/OptionSheet";
import { describeResolvedSlot } from "../../components/slotText";
import { useStartOfToday } from "../../components/useStartOfToday";
import { formatDate } from "../../core/slots/dates";
import { DEFAULT_NUMBER_FORMAT, formatNumber } from "../../core/slots/formatNumber";
import {
  DATE_FORMAT_PRESETS,
  NUMBER_FORMAT_PRESETS,
  SCALE_PRESETS,
} from "../../core/slots/formatPresets";
import { findFormatIssue } from "../../core/slots/slotFormat";
import type { SlotControlProps } from "./slotControlProps";
import type { FormatType } from "./slotOptions";
import { createNumberCodec, PATTERN_CODEC } from "./typedText";
import { useRegion } from "./useRegion";
import { NUMBER_INPUT_PROPS, ValueField } from "./ValueField";

const EXAMPLE_NUMBER = 1234.5;

/** `customLabel` stands in the row for a value that is not a preset. */
function PresetRow<Value>({
  customLabel,
  ...props
}: ChoiceProps<Value> & { customLabel: string; children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const preset = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow
        title={props.label}
        value={preset?.label ?? customLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function FormatRow(props: SlotControlProps & { formatType: FormatType }): ReactNode {
  const { slot, resolvedSlot, formatType, onChange, onType, onBlur } = props;
  const today = useStartOfToday();
  const exampleNumber =
    [resolvedSlot.value].flat().findLast((value) => typeof value === "number") ?? EXAMPLE_NUMBER;
  const numberOptions = NUMBER_FORMAT_PRESETS.map(({ label, format }) => ({
    value: format,
    label,
    detail: format ? formatNumber(exampleNumber, { pattern: format }) : "As it's written",
  }));
  const dateOptions = DATE_FORMAT_PRESETS.map(({ label, format }) => ({
    value: format,
    label,
    detail: format ? formatDate(today, format) : undefined,
  }));
  const options = {
    number: numberOptions,
    date: dateOptions,
    any: [...dateOptions, ...numberOptions.slice(1)],
  }[formatType];

  return (
    <PresetRow
      label="Format"
      options={options}
      value={slot.format}
      customLabel={slot.format ?? ""}
      onChange={(format) => onChange({ format })}
    >
      <ValueField
        isCode
        label="Custom pattern"
        enterKeyHint="done"
        placeholder={formatType === "number" ? '0.0" km"' : "d mmmm yyyy"}
        value={slot.format}
        codec={PATTERN_CODEC}
        error={findFormatIssue(slot)?.message}
        hint={`As in a spreadsheet. Shows ${describeResolvedSlot(resolvedSlot)}`}
        onChange={(format) => onType({ format })}
        onBlur={onBlur}
      />
    </PresetRow>
  );
}

export function ScaleRow({
  slot,
  resolvedSlot,
  onChange,
  onType,
  onBlur,
}: SlotControlProps): ReactNode {
  const codec = createNumberCodec(DEFAULT_NUMBER_FORMAT, useRegion());
  return (
    <PresetRow
      label="Scale"
      options={SCALE_PRESETS.map(({ label, scaleFactor }) => ({ value: scaleFactor, label }))}
      value={slot.scaleFactor}
      customLabel={`× ${codec.formatValue(slot.scaleFactor)}`}
      onChange={(scaleFactor) => onChange({ scaleFactor })}
    >
      <ValueField
        {...NUMBER_INPUT_PROPS}
        label="Multiply by"
        placeholder="1"
        value={slot.scaleFactor}
        codec={codec}
        hint={`Shows ${describeResolvedSlot(resolvedSlot)}`}
        onChange={(scaleFactor) => onType({ scaleFactor })}
        onBlur={onBlur}
      />
    </PresetRow>
  );
}
