/** Format, Copy and Paste, each for the whole text. */
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../components/Button";
import { normalizePunctuation } from "../core/canvas/normalizePunctuation";
import { normalizeLineEndings } from "./editorState";
import { formatJson } from "./formatJson";

type TextActionsProps = { text: string; canFormat: boolean; onReplace: (text: string) => void };

export function TextActions({ text, canFormat, onReplace }: TextActionsProps): ReactNode {
  const [copiedText, setCopiedText] = useState<string | null>(null);

  async function copyText(): Promise<void> {
    if (await setStringAsync(normalizePunctuation(text))) setCopiedText(text);
  }

  async function pasteText(): Promise<void> {
    // The text stays when the clipboard is empty or the user refuses access to it.
    const pastedText = await getStringAsync().catch(() => "");
    if (pastedText.trim() !== "") onReplace(normalizeLineEndings(pastedText));
  }

  return (
    <View style={styles.actions}>
      <Button
        isCompact
        variant="plain"
        label="Format"
        disabled={!canFormat}
        onPress={() => onReplace(formatJson(text))}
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
