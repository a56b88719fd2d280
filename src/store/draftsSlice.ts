/** The working copies that Editors have open, with undo history. They are never persisted. */
import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import isEqual from "lodash/isEqual";

import type { Design } from "../core/schema/design";
import { unbindSlots } from "../storage/slotBindings";
import { findById } from "./findById";
import { allDataDeleted, connectionDeleted, designDeleted } from "./sharedActions";

const MAX_UNDO_STEP_COUNT = 100;

type Draft = {
  design: Design;
  /** The design as it was opened or last saved. */
  baseline: Design;
  undoStack: Design[];
  redoStack: Design[];
  /** The group of the latest edit; the next edit of the same group joins its undo step. */
  undoGroup: string | null;
};

const initialState: Record<string, Draft> = {};

function restoreFromStack(draft: Draft, sourceStack: Design[], targetStack: Design[]): void {
  const design = sourceStack.pop();
  if (!design) return;
  targetStack.push(draft.design);
  draft.design = design;
  draft.undoGroup = null;
}

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftOpened(state, { payload: design }: PayloadAction<Design>) {
      state[design.id] = {
        design,
        baseline: design,
        undoStack: [],
        redoStack: [],
        undoGroup: null,
      };
    },
    draftEdited(state, action: PayloadAction<{ design: Design; undoGroup?: string }>) {
      const { design, undoGroup = null } = action.payload;
      const draft = findById(state, design.id);
      if (!draft || isEqual(original(draft.design), design)) return;
      if (undoGroup === null || undoGroup !== draft.undoGroup) {
        if (draft.undoStack.push(draft.design) > MAX_UNDO_STEP_COUNT) draft.undoStack.shift();
      }
      draft.design = design;
      draft.redoStack = [];
      draft.undoGroup = undoGroup;
    },
    undoGroupEnded(state, action: PayloadAction<string>) {
      const draft = findById(state, action.payload);
      if (draft) draft.undoGroup = null;
    },
    draftUndone(state, action: PayloadAction<string>) {
      const draft = findById(state, action.payload);
      if (draft) restoreFromStack(draft, draft.undoStack, draft.redoStack);
    },
    draftRedone(state, action: PayloadAction<string>) {
      const draft = findById(state, action.payload);
      if (draft) restoreFromStack(draft, draft.redoStack, draft.undoStack);
    },
    /** The payload is the draft as it was submitted, so an edit during the write stays dirty. */
    draftSaved(state, { payload: design }: PayloadAction<Design>) {
      const draft = findById(state, design.id);
      if (draft) draft.baseline = design;
    },
    draftClosed(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(allDataDeleted, () => initialState)
      .addCase(designDeleted, (state, { payload }) => {
        delete state[payload];
      })
      .addCase(connectionDeleted, (state, { payload }) => {
        const unbindDesign = (design: Design): Design =>
          unbindSlots(design, (id) => id === payload);
        for (const draft of Object.values(state)) {
          draft.design = unbindDesign(draft.design);
          draft.baseline = unbindDesign(draft.baseline);
          draft.undoStack = draft.undoStack.map(unbindDesign);
          draft.redoStack = draft.redoStack.map(unbindDesign);
        }
      }),
  selectors: {
    selectDraft: (state, designId: string) => findById(state, designId)?.design,
    selectIsDraftDirty(state, designId: string) {
      const draft = findById(state, designId);
      return !isEqual(draft?.design, draft?.baseline);
    },
    selectCanUndo: (state, designId: string) =>
      Boolean(findById(state, designId)?.undoStack.length),
    selectCanRedo: (state, designId: string) =>
      Boolean(findById(state, designId)?.redoStack.length),
    /** Every version that an open draft shows, or can reach through undo and redo. */
    selectDraftVersions: (state) =>
      Object.values(state).flatMap((draft) => [
        draft.design,
        ...draft.undoStack,
        ...draft.redoStack,
      ]),
  },
});

export const {
  draftOpened,
  draftEdited,
  undoGroupEnded,
  draftUndone,
  draftRedone,
  draftSaved,
  draftClosed,
} = draftsSlice.actions;
export const {
  selectDraft,
  selectIsDraftDirty,
  selectCanUndo,
  selectCanRedo,
  selectDraftVersions,
} = draftsSlice.selectors;
