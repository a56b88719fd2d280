/** The colored text that shows through the editor's transparent input. */
import { memo, type ReactNode } from "react";
import { Text, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { normalizePunctuation } from "../core/canvas/normalizePunctuation";
import type { Theme } from "../styles/themes";
import { CODE_PADDING_PT, type CodeFont } from "./codeMetrics";
import { tokenizeLine } from "./syntaxTokens";

type CodeLineProps = { line: string; font: CodeFont; theme: Theme };

const CodeLine = memo(function CodeLine({ line, font, theme }: CodeLineProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      style={{ ...font, color: theme.text.secondary, height: font.lineHeight }}
    >
      {tokenizeLine(normalizePunctuation(line)).map(({ text, kind }, index) =>
        kind ? (
          <Text key={index} style={{ color: theme.syntax[kind] }}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
});

/** Keys each line by its text, so that inserting a line does not render the lines below it again. */
function getLineKeys(lines: string[]): string[] {
  const occurrenceCounts = new Map<string, number>();
  return lines.map((line) => {
    const occurrenceCount = (occurrenceCounts.get(line) ?? 0) + 1;
    occurrenceCounts.set(line, occurrenceCount);
    return `${occurrenceCount}:${line}`;
  });
}

type CodeLinesProps = { lines: string[]; font: CodeFont; top: number };

export function CodeLines({ lines, font, top }: CodeLinesProps): ReactNode {
  const { theme } = useUnistyles();
  const keys = getLineKeys(lines);
  return (
    <View aria-hidden style={[styles.layer, { top }]}>
      {lines.map((line, index) => (
        <CodeLine key={keys[index]} line={line} font={font} theme={theme} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: "flex-start",
    left: CODE_PADDING_PT,
    pointerEvents: "none",
    position: "absolute",
    right: 0,
  },
});
