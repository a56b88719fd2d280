/** A list row that shows the selected option, and opens a bottom sheet with all `options`. */
import { useState, type ReactNode } from "react";

import { ListCard } from "./Card";
import type { ChoiceProps } from "./choiceProps";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export function OptionRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow title={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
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
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
