/** The Canvas JSON Editor. Save applies the canvas to the draft; until then the text is only here. */
import { type ReactNode, useEffect, useReducer, useState } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Button, IconButton } from "../components/Button";
import { DiscardPrompt } from "../components/DiscardPrompt";
import { DraftRoute } from "../components/DraftRoute";
import { goBack } from "../components/goBack";
import { Screen } from "../components/Screen";
import { applyCanvas } from "../core/canvas/applyCanvas";
import { normalizePunctuation } from "../core/canvas/normalizePunctuation";
import type { Design } from "../core/schema/design";
import { draftEdited } from "../store/draftsSlice";
import { useAppDispatch } from "../store/hooks";
import { CanvasWorkspace } from "./CanvasWorkspace";
import { createEditorState, reduceEditorState } from "./editorState";
import { getInitialText } from "./starterCanvas";

const FILL_STYLE = { flex: 1 };

function CanvasEditor({ draft }: { draft: Design }): ReactNode {
  const dispatchToStore = useAppDispatch();
  const [initialText] = useState(() => getInitialText(draft));
  const [state, dispatch] = useReducer(reduceEditorState, initialText, createEditorState);
  const [isSaved, setIsSaved] = useState(false);
  const { text, result, undoStack, redoStack } = state;

  // Navigation waits for the render in which the discard prompt is off.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  function saveCanvas(): void {
    if (!result.document) return;
    dispatchToStore(
      draftEdited({ design: applyCanvas(draft, result.document, normalizePunctuation(text)) }),
    );
    setIsSaved(true);
  }

  return (
    <Screen
      title="Canvas"
      actions={
        <>
          <IconButton
            label="Undo"
            icon="corner-up-left"
            disabled={undoStack.length === 0}
            onPress={() => dispatch({ type: "undone" })}
          />
          <IconButton
            label="Redo"
            icon="corner-up-right"
            disabled={redoStack.length === 0}
            onPress={() => dispatch({ type: "redone" })}
          />
          <Button isCompact label="Save" disabled={!result.document} onPress={saveCanvas} />
        </>
      }
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={FILL_STYLE}>
        <CanvasWorkspace design={draft} state={state} dispatch={dispatch} />
      </KeyboardAvoidingView>
      <DiscardPrompt
        hasUnsavedChanges={!isSaved && text !== initialText}
        message="Your changes to this canvas haven't been saved."
      />
    </Screen>
  );
}

export function CanvasScreen(): ReactNode {
  return <DraftRoute>{(draft) => <CanvasEditor draft={draft} />}</DraftRoute>;
}
