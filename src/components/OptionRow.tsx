/** A single choice in a bottom sheet, and the list row that shows the choice and opens the sheet. */
import { useState, type ReactNode } from "react";

import { ListCard } from "./Card";
import type { ChoiceProps } from "./choiceProps";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet, type SheetProps } from "./Sheet";

type OptionSheetProps<Value> = ChoiceProps<Value> &
  Omit<SheetProps, "title"> & { children?: ReactNode };

function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  isOpen,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={label} isOpen={isOpen} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            trailing={option.value === value ? <Icon name="check" /> : null}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListCard>
      {children}
    </Sheet>
  );
}

export function OptionRow<Value>(props: ChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow title={props.label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
