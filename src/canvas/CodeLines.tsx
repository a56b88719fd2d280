/** The colored text that shows through the editor's transparent input. */
import { memo, type ReactNode } from "react";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { normalizePunctuation } from "../core/canvas/normalizePunctuation";
import { CODE_PADDING_PT, getCodeFont } from "./codeMetrics";
import { tokenizeLine } from "./syntaxTokens";

const CodeLine = memo(function CodeLine({
  line,
  fontScale,
}: {
  line: string;
  fontScale: number;
}): ReactNode {
  const font = getCodeFont(fontScale);
  return (
    <Text allowFontScaling={false} style={[styles.line, font, { height: font.lineHeight }]}>
      {tokenizeLine(normalizePunctuation(line)).map(({ text, kind }, index) =>
        kind ? (
          <Text key={index} style={styles[kind]}>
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

type CodeLinesProps = { lines: string[]; fontScale: number; top: number };

export function CodeLines({ lines, fontScale, top }: CodeLinesProps): ReactNode {
  const keys = getLineKeys(lines);
  return (
    <View aria-hidden style={[styles.layer, { top }]}>
      {lines.map((line, index) => (
        <CodeLine key={keys[index]} line={line} fontScale={fontScale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { color: theme.text.secondary },
  key: { color: theme.syntax.key },
  string: { color: theme.syntax.string },
  number: { color: theme.syntax.number },
  keyword: { color: theme.syntax.keyword },
  layer: {
    alignItems: "flex-start",
    left: CODE_PADDING_PT,
    pointerEvents: "none",
    position: "absolute",
    right: 0,
  },
}));
