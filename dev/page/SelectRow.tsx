/** A labeled drop-down list for the dev page's panels. */
import type { ReactNode } from "react";

type SelectRowProps<Value extends string> = {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function SelectRow<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  return (
    <label className="row">
      <span>{label}</span>
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
