/** Format, Copy and Paste. A pasted canvas replaces the text, and a fragment goes in at the cursor. */
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../components/Button";
import { normalizePunctuation } from "../core/canvas/normalizePunctuation";
import {
  createTextState,
  normalizeLineEndings,
  replaceSelection,
  type TextEdit,
} from "./editorState";
import { formatJson } from "./formatJson";

type TextActionsProps = { text: string; canFormat: boolean; onEdit: (edit: TextEdit) => void };

export function TextActions({ text, canFormat, onEdit }: TextActionsProps): ReactNode {
  const [copiedText, setCopiedText] = useState<string | null>(null);

  async function copyText(): Promise<void> {
    if (await setStringAsync(normalizePunctuation(text))) setCopiedText(text);
  }

  async function pasteText(): Promise<void> {
    // The text stays when the clipboard is empty or the user refuses access to it.
    const pastedText = normalizeLineEndings(await getStringAsync().catch(() => ""));
    if (pastedText === "") return;
    const isWholeCanvas = /["“]root["”]\s*:/.test(pastedText);
    onEdit((state) =>
      isWholeCanvas ? createTextState(pastedText) : replaceSelection(state, pastedText),
    );
  }

  return (
    <View style={styles.actions}>
      <Button
        isCompact
        variant="plain"
        label="Format"
        disabled={!canFormat}
        onPress={() => onEdit((state) => createTextState(formatJson(state.text)))}
        style={styles.action}
      />
      <Button
        isCompact
        variant="plain"
        label={copiedText === text ? "Copied" : "Copy"}
        onPress={() => void copyText()}
        style={styles.action}
      />
      <Button
        isCompact
        variant="plain"
        label="Paste"
        onPress={() => void pasteText()}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", marginRight: -10 },
  action: { paddingHorizontal: 10 },
});
