/** The editor's text, selection, undo history and validation result, as a reducer. */
import type { CanvasDocument } from "../core/canvas/canvasSchema";
import { parseCanvas, type ParseResult } from "../core/canvas/parseCanvas";

const MAX_UNDO_STEP_COUNT = 200;

export type Selection = { start: number; end: number };
export type TextState = { text: string; selection: Selection };

export type EditorState = TextState & {
  /** True when the editor, and not the input, set `selection`; the input must then adopt it. */
  isSelectionControlled: boolean;
  result: ParseResult<CanvasDocument>;
  lastValidDocument: CanvasDocument | null;
  undoStack: TextState[];
  redoStack: TextState[];
  /** The cursor offset at which a further keystroke joins the latest undo step. */
  undoGroupOffset: number | null;
  /** The cursor offset that iOS reports after Return, before it receives the indented text. */
  obsoleteCursorOffset: number | null;
};

/** A function of the state, so that the controls that dispatch it need not render on each keystroke. */
export type TextEdit = (state: EditorState) => TextState;

export type EditorAction =
  | { type: "typed"; text: string }
  | { type: "selected"; selection: Selection }
  | { type: "edited"; edit: TextEdit }
  | { type: "undone" }
  | { type: "redone" };

export function createTextState(text: string, start = 0, end = start): TextState {
  return { text, selection: { start, end } };
}

export function replaceSelection({ text, selection }: TextState, insertedText: string): TextState {
  const prefix = text.slice(0, selection.start) + insertedText;
  return createTextState(prefix + text.slice(selection.end), prefix.length);
}

/** A text input converts other line endings itself, which would shift every offset. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

export function createEditorState(initialText: string): EditorState {
  const result = parseCanvas(initialText);
  return {
    ...createTextState(initialText),
    isSelectionControlled: false,
    result,
    lastValidDocument: result.document,
    undoStack: [],
    redoStack: [],
    undoGroupOffset: null,
    obsoleteCursorOffset: null,
  };
}

function applyTextState(state: EditorState, { text, selection }: TextState): EditorState {
  const result = text === state.text ? state.result : parseCanvas(text);
  return {
    ...state,
    text,
    selection,
    isSelectionControlled: true,
    result,
    lastValidDocument: result.document ?? state.lastValidDocument,
    undoGroupOffset: null,
    obsoleteCursorOffset: null,
  };
}

function pushTextState(stack: TextState[], { text, selection }: TextState): TextState[] {
  return [...stack.slice(1 - MAX_UNDO_STEP_COUNT), { text, selection }];
}

function applyEdit(state: EditorState, next: TextState): EditorState {
  const nextState = applyTextState(state, next);
  return next.text === state.text
    ? nextState
    : { ...nextState, undoStack: pushTextState(state.undoStack, state), redoStack: [] };
}

export function getLineIndentation(text: string, offset: number): string {
  return /^[ \t]*/.exec(text.slice(text.lastIndexOf("\n", offset - 1) + 1, offset))?.[0] ?? "";
}

function applyKeystroke(state: EditorState, text: string): EditorState {
  const { start, end } = state.selection;
  if (text === state.text) return state;
  if (text === replaceSelection(state, "\n").text) {
    const extraIndentation = /[[{]/.test(state.text.charAt(start - 1)) ? "  " : "";
    const lineBreak = `\n${getLineIndentation(state.text, start)}${extraIndentation}`;
    return {
      ...applyEdit(state, replaceSelection(state, lineBreak)),
      obsoleteCursorOffset: start + 1,
    };
  }
  const lengthChange = text.length - state.text.length;
  const cursorOffset = Math.min(text.length, Math.max(0, end + lengthChange));
  const isOneCharacter = Math.abs(lengthChange) === 1;
  const nextState = applyEdit(state, createTextState(text, cursorOffset));
  return {
    ...nextState,
    isSelectionControlled: false,
    undoStack:
      isOneCharacter && state.undoGroupOffset === start ? state.undoStack : nextState.undoStack,
    undoGroupOffset: isOneCharacter && text[cursorOffset - 1] !== "," ? cursorOffset : null,
  };
}

function applySelection(state: EditorState, { start, end }: Selection): EditorState {
  const { selection, obsoleteCursorOffset } = state;
  const isObsolete = start === end && start === obsoleteCursorOffset;
  if (isObsolete || (start === selection.start && end === selection.end)) {
    return obsoleteCursorOffset === null ? state : { ...state, obsoleteCursorOffset: null };
  }
  return {
    ...state,
    selection: { start, end },
    isSelectionControlled: false,
    obsoleteCursorOffset: null,
  };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case "typed":
      return applyKeystroke(state, action.text);
    case "selected":
      return applySelection(state, action.selection);
    case "edited":
      return applyEdit(state, action.edit(state));
    case "undone":
    case "redone": {
      const [source, target] =
        action.type === "undone"
          ? (["undoStack", "redoStack"] as const)
          : (["redoStack", "undoStack"] as const);
      const restored = state[source].at(-1);
      if (!restored) return state;
      return {
        ...applyTextState(state, restored),
        [source]: state[source].slice(0, -1),
        [target]: pushTextState(state[target], state),
      };
    }
  }
}
