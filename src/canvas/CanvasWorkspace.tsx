/** Arranges the preview, the code, the errors and the toolbar in the height that the keyboard leaves. */
import { type ReactNode, useRef, useState } from "react";
import { type LayoutChangeEvent, type TextInput, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../components/Button";
import { SizeControl } from "../components/SizeControl";
import { Touchable } from "../components/Touchable";
import { type Design, WIDGET_SIZES } from "../core/schema/design";
import { RADIUS_PT, SCREEN_MARGIN_PT } from "../styles/tokens";
import { CanvasCounter } from "./CanvasCounter";
import { CanvasPreview } from "./CanvasPreview";
import { CodeInput } from "./CodeInput";
import {
  createTextState,
  type EditorAction,
  type EditorState,
  replaceSelection,
  type TextEdit,
} from "./editorState";
import { ErrorList } from "./ErrorList";
import { ExamplesSheet } from "./ExamplesSheet";
import { KeyboardToolbar } from "./KeyboardToolbar";
import { applySuggestion, listSuggestions } from "./suggestions";
import { TextActions } from "./TextActions";

/** Less than any on-screen keyboard, and more than the bar of a hardware keyboard. */
const MIN_KEYBOARD_HEIGHT_PT = 150;
const PREVIEW_HEIGHT_FRACTIONS = { regular: 0.2, compact: 0.11 };
const MIN_PREVIEW_HEIGHT_PT = 72;

type CanvasWorkspaceProps = {
  design: Design;
  state: EditorState;
  dispatch: (action: EditorAction) => void;
};

export function CanvasWorkspace({ design, state, dispatch }: CanvasWorkspaceProps): ReactNode {
  const { text, result, lastValidDocument } = state;
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState(design.size);
  const [isCompact, setIsCompact] = useState(false);
  const [areExamplesOpen, setAreExamplesOpen] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const maxHeightRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    maxHeightRef.current = Math.max(maxHeightRef.current, layout.height);
    setIsCompact(maxHeightRef.current - layout.height >= MIN_KEYBOARD_HEIGHT_PT);
  }

  function applyEdit(edit: TextEdit): void {
    dispatch({ type: "edited", edit });
  }

  function editAtCursor(edit: TextEdit): void {
    inputRef.current?.focus();
    applyEdit(edit);
  }

  const previewHeight = Math.max(
    MIN_PREVIEW_HEIGHT_PT,
    Math.round(height * PREVIEW_HEIGHT_FRACTIONS[isCompact ? "compact" : "regular"]),
  );
  const counter = <CanvasCounter document={result.value ?? lastValidDocument} />;
  const errorList = result.errors.length > 0 && (
    <ErrorList
      errors={result.errors}
      isCompact={isCompact}
      onSelect={({ offset }) => editAtCursor((current) => createTextState(current.text, offset))}
    />
  );

  return (
    <View onLayout={handleLayout} style={styles.workspace}>
      <View style={styles.previewRow(previewHeight)}>
        <Touchable
          testID="canvas-preview"
          accessibilityHint="Shows the next widget size"
          onPress={() =>
            setSize(WIDGET_SIZES[(WIDGET_SIZES.indexOf(size) + 1) % WIDGET_SIZES.length])
          }
        >
          <CanvasPreview
            design={design}
            document={lastValidDocument}
            size={size}
            maxWidth={(width - 2 * SCREEN_MARGIN_PT) * (isCompact ? 0.45 : 1)}
            maxHeight={previewHeight}
          />
        </Touchable>
        {isCompact && (errorList || counter)}
      </View>
      {!isCompact && (
        <>
          <View style={styles.controls}>
            <View style={styles.sizeControl}>
              <SizeControl value={size} onChange={setSize} />
            </View>
            <Button
              isCompact
              variant="secondary"
              label="Examples"
              onPress={() => setAreExamplesOpen(true)}
            />
          </View>
          <View style={styles.codeHeader}>
            {counter}
            <TextActions text={text} canFormat={result.value !== undefined} onEdit={applyEdit} />
          </View>
        </>
      )}
      <CodeInput ref={inputRef} state={state} dispatch={dispatch} />
      {!isCompact && errorList}
      <KeyboardToolbar
        groups={listSuggestions(state)}
        isKeyboardOpen={isCompact}
        onSuggestionPress={(kind, name) =>
          editAtCursor((current) => applySuggestion(current, kind, name))
        }
        onCharacterPress={(character) =>
          editAtCursor((current) => replaceSelection(current, character))
        }
      />
      <ExamplesSheet
        design={design}
        isOpen={areExamplesOpen}
        onClose={() => setAreExamplesOpen(false)}
        onSelect={(exampleText) => applyEdit(() => createTextState(exampleText))}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  workspace: { flex: 1 },
  previewRow: (height: number) => ({
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    height,
    justifyContent: "center",
    marginBottom: 10,
    paddingHorizontal: SCREEN_MARGIN_PT,
  }),
  controls: { flexDirection: "row", gap: 8, marginBottom: 10, paddingHorizontal: SCREEN_MARGIN_PT },
  sizeControl: { flex: 1 },
  codeHeader: {
    alignItems: "center",
    backgroundColor: theme.surface.raised,
    borderBottomColor: theme.border.hairline,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS_PT.card,
    borderTopRightRadius: RADIUS_PT.card,
    flexDirection: "row",
    paddingHorizontal: SCREEN_MARGIN_PT,
  },
}));
