/**
 * The code area: line numbers, marked error lines, and an input with transparent text over colored
 * text. Lines do not wrap, so every position follows from a line index and a column.
 */
import range from "lodash/range";
import { type ReactNode, type Ref, useEffect, useRef, useState } from "react";
import { ScrollView, Text, TextInput, useWindowDimensions, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { MAX_SOURCE_LENGTH } from "../core/canvas/canvasConstants";
import { CodeLines } from "./CodeLines";
import {
  CODE_PADDING_PT,
  countColumns,
  getCodeFont,
  getColumnWidth,
  getRevealOffset,
} from "./codeMetrics";
import type { EditorAction, EditorState } from "./editorState";

/** Text with a longer line, such as minified JSON, wraps in a plain input until it is formatted. */
const MAX_COLUMN_COUNT = 800;
/** Only the blocks of lines in and beside the viewport are colored. */
const BLOCK_LINE_COUNT = 20;
const CURSOR_MARGIN_COLUMN_COUNT = 4;
/** The content widens in steps, so that typed text does not wrap before the next layout. */
const WIDTH_STEP_COLUMN_COUNT = 16;

type CodeInputProps = {
  ref: Ref<TextInput>;
  state: EditorState;
  dispatch: (action: EditorAction) => void;
};

export function CodeInput({ ref, state, dispatch }: CodeInputProps): ReactNode {
  const { text, selection, isSelectionControlled, result } = state;
  const { theme } = useUnistyles();
  const { fontScale } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [blockIndex, setBlockIndex] = useState(0);
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef({ x: 0, y: 0 });

  const font = getCodeFont(fontScale);
  const { lineHeight } = font;
  const columnWidth = getColumnWidth(font);
  const lines = text.slice(0, MAX_SOURCE_LENGTH).split("\n");
  const columnCount = lines.reduce((max, line) => Math.max(max, countColumns(line)), 0);
  const isPlain = columnCount > MAX_COLUMN_COUNT || text.length > MAX_SOURCE_LENGTH;
  const gutterWidth = isPlain
    ? 0
    : Math.ceil(columnWidth * (Math.max(2, String(lines.length).length) + 2));
  const codeWidth = Math.max(0, viewport.width - gutterWidth);
  const widthStepCount = Math.ceil(
    (columnCount + 2 * CURSOR_MARGIN_COLUMN_COUNT) / WIDTH_STEP_COLUMN_COUNT,
  );
  const contentDimensions = isPlain
    ? viewport
    : {
        width: Math.max(codeWidth, widthStepCount * WIDTH_STEP_COLUMN_COUNT * columnWidth),
        height: Math.max(viewport.height, (lines.length + 1) * lineHeight + 2 * CODE_PADDING_PT),
      };

  const firstLineIndex = Math.max(0, (blockIndex - 1) * BLOCK_LINE_COUNT);
  const renderedLineCount = Math.ceil(viewport.height / lineHeight) + 3 * BLOCK_LINE_COUNT;
  const renderedLines = isPlain
    ? []
    : lines.slice(firstLineIndex, firstLineIndex + renderedLineCount);
  const renderedTop = CODE_PADDING_PT + firstLineIndex * lineHeight;
  const errorLines = isPlain ? [] : [...new Set(result.errors.map(({ line }) => line))];

  const linesBeforeCursor = text.slice(0, isPlain ? 0 : selection.end).split("\n");
  const linePrefix = linesBeforeCursor[linesBeforeCursor.length - 1];
  const cursorX = countColumns(linePrefix) * columnWidth;
  // After a toolbar edit or a jump to an error, the start of the line comes into view too.
  const revealStartX = isSelectionControlled ? linePrefix.search(/\S|$/) * columnWidth : cursorX;
  const cursorY = CODE_PADDING_PT + (linesBeforeCursor.length - 1) * lineHeight;
  // The user may be dragging `selection.start`, so a range does not scroll to `selection.end`.
  const isCursorFollowed = !isPlain && (isSelectionControlled || selection.start === selection.end);
  const controlledSelection = isSelectionControlled ? selection : undefined;

  useEffect(() => {
    if (!isCursorFollowed || codeWidth === 0) return;
    const margin = CURSOR_MARGIN_COLUMN_COUNT * columnWidth;
    const scrollOffset = scrollOffsetRef.current;
    const x = getRevealOffset(scrollOffset.x, codeWidth, revealStartX - margin, cursorX + margin);
    const y = getRevealOffset(
      scrollOffset.y,
      viewport.height,
      cursorY - lineHeight,
      cursorY + 2 * lineHeight,
    );
    if (x !== scrollOffset.x) horizontalScrollRef.current?.scrollTo({ x, animated: false });
    if (y !== scrollOffset.y) verticalScrollRef.current?.scrollTo({ y, animated: false });
  }, [
    isCursorFollowed,
    controlledSelection,
    revealStartX,
    cursorX,
    cursorY,
    codeWidth,
    viewport.height,
    columnWidth,
    lineHeight,
  ]);

  return (
    <ScrollView
      ref={verticalScrollRef}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrollOffsetRef.current.y = contentOffset.y;
        setBlockIndex(Math.floor(contentOffset.y / lineHeight / BLOCK_LINE_COUNT));
      }}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {errorLines.map((line) => (
        <View
          key={line}
          testID={`error-line-${line}`}
          style={[
            styles.errorLine,
            { top: CODE_PADDING_PT + (line - 1) * lineHeight, height: lineHeight },
          ]}
        />
      ))}
      <View aria-hidden style={[styles.gutter, { width: gutterWidth }]}>
        <Text allowFontScaling={false} style={[styles.lineNumbers, font, { top: renderedTop }]}>
          {range(firstLineIndex + 1, firstLineIndex + renderedLines.length + 1).join("\n")}
        </Text>
      </View>
      <ScrollView
        ref={horizontalScrollRef}
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrollOffsetRef.current.x = contentOffset.x;
        }}
      >
        <View style={contentDimensions}>
          <CodeLines lines={renderedLines} fontScale={fontScale} top={renderedTop} />
          <TextInput
            ref={ref}
            aria-label="Canvas JSON"
            multiline
            allowFontScaling={false}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            smartInsertDelete={false}
            spellCheck={false}
            rejectResponderTermination={false}
            scrollEnabled={isPlain}
            selectionColor={theme.syntax.key}
            value={text}
            selection={controlledSelection}
            onChangeText={(nextText) => dispatch({ type: "typed", text: nextText })}
            onSelectionChange={({ nativeEvent }) =>
              dispatch({ type: "selected", selection: nativeEvent.selection })
            }
            style={[styles.input, font, isPlain && styles.plainInput]}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewport: { backgroundColor: theme.surface.raised, flex: 1 },
  content: { flexDirection: "row" },
  errorLine: {
    backgroundColor: theme.statusFill.danger,
    borderLeftColor: theme.text.danger,
    borderLeftWidth: 3,
    left: 0,
    position: "absolute",
    right: 0,
  },
  gutter: { borderRightColor: theme.border.hairline, borderRightWidth: StyleSheet.hairlineWidth },
  lineNumbers: {
    color: theme.text.secondary,
    left: 0,
    position: "absolute",
    right: 6,
    textAlign: "right",
  },
  input: {
    color: "transparent",
    flex: 1,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingBottom: 0,
    paddingHorizontal: CODE_PADDING_PT,
    paddingTop: CODE_PADDING_PT,
    verticalAlign: "top",
    _web: {
      caretColor: theme.syntax.key,
      _selection: { backgroundColor: theme.border.hairline },
    },
  },
  plainInput: { color: theme.text.primary },
}));
