/** A text field for a stored value. It keeps the user's spelling while typing, and follows undo and redo. */
import { useState, type ComponentProps, type ReactNode } from "react";

import { TextField } from "../../components/TextField";
import type { TextCodec } from "./typedText";

/** The decimal pad lacks the minus sign, the colon and Return. */
export const NUMBER_INPUT_PROPS = {
  autoCorrect: false,
  enterKeyHint: "done",
  keyboardType: "numbers-and-punctuation",
} as const;

type ValueFieldProps<Value> = Omit<
  ComponentProps<typeof TextField>,
  "value" | "onChange" | "onBlur"
> & {
  value: Value;
  codec: TextCodec<Value>;
  onChange: (value: Value) => void;
  onBlur: () => void;
};

type Entry<Value> = { text: string; value: Value; error?: string };

export function ValueField<Value>({
  value,
  codec,
  error,
  onChange,
  onBlur,
  ...props
}: ValueFieldProps<Value>): ReactNode {
  const [entry, setEntry] = useState<Entry<Value> | null>(null);
  // Inside a sheet, `value` arrives one commit after the keystroke, so only a change drops the entry.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (entry?.value !== value) setEntry(null);
  }
  return (
    <TextField
      {...props}
      value={entry?.text ?? codec.formatValue(value)}
      error={entry?.error ?? error}
      onChangeText={(text) => {
        const result = codec.parseText(text);
        setEntry({ text, ...result });
        onChange(result.value);
      }}
      onBlur={() => {
        // The stored value replaces the entry, which shows the user how it was read.
        if (!entry?.error) setEntry(null);
        onBlur();
      }}
    />
  );
}
