/** Hex entry for one color. It applies each valid value as the user types. */
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { TextField } from "../../components/TextField";
import type { ColorInputProps } from "./colorInputProps";
import { parseHexColor } from "./parseHexColor";

/** `color` is the design's color when `text` was typed; any other change of color discards the entry. */
type Entry = { text: string; color: string; isRejected: boolean };

export function HexField({ color, onChange, onComplete }: ColorInputProps): ReactNode {
  const [entry, setEntry] = useState<Entry | null>(null);
  if (entry && entry.color !== color) setEntry(null);

  function changeText(text: string): void {
    const parsedColor = parseHexColor(text);
    setEntry({ text, color: parsedColor ?? color, isRejected: false });
    if (parsedColor) onChange(parsedColor);
  }

  function completeEntry(): void {
    if (!entry) return;
    const parsedColor = parseHexColor(entry.text);
    setEntry(parsedColor ? null : { ...entry, isRejected: true });
    if (parsedColor) onComplete(parsedColor);
  }

  return (
    <TextField
      isCode
      isLabelHidden
      selectTextOnFocus
      label="Hex color"
      keyboardType="ascii-capable"
      enterKeyHint="done"
      value={entry?.text ?? color.toUpperCase()}
      error={entry?.isRejected ? "Use 3 or 6 hex digits, like 2A7 or #22AA77." : null}
      onChangeText={changeText}
      onBlur={completeEntry}
      leading={<View style={styles.sample(color)} />}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  sample: (backgroundColor: string) => ({
    backgroundColor,
    borderColor: theme.border.hairline,
    borderRadius: 10,
    borderWidth: 1,
    height: 20,
    width: 20,
  }),
}));
