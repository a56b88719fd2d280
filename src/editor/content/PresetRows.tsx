/** The Format and Scale rows. Each opens a sheet of presets with a field for any other value. */
import { useState, type ReactNode } from "react";

import { ChipGroup } from "../../components/ChipGroup";
import type { ChoiceProps } from "../../components/choiceProps";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { describeResolvedSlot } from "../../components/slotText";
import { DEFAULT_NUMBER_FORMAT } from "../../core/slots/formatNumber";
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

const FORMAT_PRESETS = {
  number: NUMBER_FORMAT_PRESETS,
  date: DATE_FORMAT_PRESETS,
  any: [...DATE_FORMAT_PRESETS, ...NUMBER_FORMAT_PRESETS.filter(({ format }) => format !== null)],
};

/** Money has two decimals, where the automatic format would show `12,845.5`. */
const CENTS = { scaleFactor: 0.01, format: "#,##0.00" };

type PresetRowProps<Value> = ChoiceProps<Value> & {
  /** The row's text when `value` is not in `options`. */
  customLabel: string;
  children: ReactNode;
};

/** The sheet stays open, so that the user can try presets against the result. */
function PresetRow<Value>({ customLabel, children, ...props }: PresetRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const preset = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow
        title={props.label}
        value={preset?.label ?? customLabel}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={props.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {children}
        <ChipGroup {...props} isWrapping />
      </Sheet>
    </>
  );
}

export function FormatRow(props: SlotControlProps & { formatType: FormatType }): ReactNode {
  const { slot, resolvedSlot, formatType, onChange, onType, onBlur } = props;
  return (
    <PresetRow
      label="Format"
      options={FORMAT_PRESETS[formatType].map(({ label, format }) => ({ value: format, label }))}
      value={slot.format}
      customLabel={slot.format ?? ""}
      onChange={(format) => onChange({ format })}
    >
      <ValueField
        isCode
        label="Custom pattern"
        enterKeyHint="done"
        placeholder={`Such as ${formatType === "number" ? '0.0" km"' : "d mmmm yyyy"}`}
        value={slot.format}
        codec={PATTERN_CODEC}
        error={findFormatIssue(slot)?.message}
        hint={`Shows ${describeResolvedSlot(resolvedSlot)}`}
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
      onChange={(scaleFactor) =>
        onChange({
          scaleFactor,
          format: slot.format ?? (scaleFactor === CENTS.scaleFactor ? CENTS.format : null),
        })
      }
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
