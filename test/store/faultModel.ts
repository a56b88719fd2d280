/** The commands of the fault test. Each updates a plain model only by what the user was told. */
import fc from "fast-check";

import { selectConnection } from "../../src/store/connectionsSlice";
import { deleteConnection, saveConnection } from "../../src/store/connectionThunks";
import { selectDesign } from "../../src/store/designsSlice";
import { deleteDesign, duplicateDesign, saveDraft } from "../../src/store/designThunks";
import { draftUndone, selectDraft } from "../../src/store/draftsSlice";
import { closeDraft, openDraft } from "../../src/store/draftThunks";
import { deleteAllData, runBackgroundRefresh } from "../../src/store/lifecycleThunks";
import { importDraftPhoto } from "../../src/store/photoThunks";
import { createBoundSlot, createConnectionInput, launchApp, loadWidget } from "../support/testApp";

type ModelDesign = { title: string; photoUri: string | null; connectionId: string | null };

export type Model = {
  app: Awaited<ReturnType<typeof launchApp>>;
  designs: Map<string, ModelDesign>;
  /** Each draft's undo history, ending with its current version. */
  drafts: Map<string, ModelDesign[]>;
  /** Host `N` is `https://host-N.example.com`, and its secret is `token-N`. */
  hostNumbers: Map<string, number>;
  savedTitles: Set<string>;
  isOffline: boolean;
  sequenceNumber: number;
};

type Choose = (entries: Map<string, unknown>) => string | undefined;
type Command = (model: Model, chooseId: Choose) => unknown;

function createCommand(collection: "designs" | "drafts" | "hostNumbers", run): Command {
  return (model, chooseId) => {
    const id = chooseId(model[collection]);
    return id && run(model, id, chooseId);
  };
}

function recordEdit({ drafts }: Model, id: string, changes: Partial<ModelDesign>) {
  drafts.get(id).push({ ...drafts.get(id).at(-1), ...changes });
}

function chooseContent(model: Model, chooseId: Choose) {
  const title = `title-${++model.sequenceNumber}`;
  const connectionId = chooseId(model.hostNumbers) ?? null;
  const fields = { title, slots: connectionId ? [createBoundSlot(connectionId)] : [] };
  return { fields, changes: { title, connectionId } };
}

function recordConnectionDeletion({ designs, drafts, hostNumbers }: Model, id: string) {
  hostNumbers.delete(id);
  for (const design of [...designs.values(), ...drafts.values()].flat()) {
    if (design.connectionId === id) design.connectionId = null;
  }
}

async function submitConnection(model: Model, connectionId: string | null) {
  const hostNumber = ++model.sequenceNumber;
  const url = `https://host-${hostNumber}.example.com/`;
  const fields = { connectionId, url, authMode: "bearer", secret: `token-${hostNumber}` };
  const result = await model.app.dispatch(saveConnection(createConnectionInput(fields)));
  if (result.status === "ok") model.hostNumbers.set(result.connectionId, hostNumber);
}

export const COMMANDS: Record<string, Command> = {
  createDraft(model, chooseId) {
    const { fields, changes } = chooseContent(model, chooseId);
    model.drafts.set(model.app.openNewDraft(fields), [{ ...changes, photoUri: null }]);
  },
  openDraft: createCommand("designs", ({ app, designs, drafts }, id) => {
    app.dispatch(openDraft(id));
    if (!drafts.has(id)) drafts.set(id, [designs.get(id)]);
  }),
  editDraft: createCommand("drafts", (model, id, chooseId) => {
    const { fields, changes } = chooseContent(model, chooseId);
    model.app.editFields(id, { ...fields, layoutId: "key-number" });
    recordEdit(model, id, changes);
  }),
  importPhoto: createCommand("drafts", async (model, id) => {
    if ((await model.app.dispatch(importDraftPhoto(id))).status !== "imported") return;
    recordEdit(model, id, { photoUri: selectDraft(model.app.getState(), id).photoUri });
  }),
  undoEdit: createCommand("drafts", ({ app, drafts }, id) => {
    app.dispatch(draftUndone(id));
    if (drafts.get(id).length > 1) drafts.get(id).pop();
  }),
  saveDraft: createCommand("drafts", async ({ app, designs, drafts, savedTitles }, id) => {
    if ((await app.dispatch(saveDraft(id))).status !== "ok") return;
    designs.set(id, drafts.get(id).at(-1));
    savedTitles.add(designs.get(id).title);
  }),
  discardDraft: createCommand("drafts", ({ app, drafts }, id) => {
    app.dispatch(closeDraft(id));
    drafts.delete(id);
  }),
  duplicateDesign: createCommand("designs", async ({ app, designs }, id) => {
    const result = await app.dispatch(duplicateDesign(id));
    if (result.status === "ok") designs.set(result.designId, designs.get(id));
  }),
  deleteDesign: createCommand("designs", async ({ app, designs, drafts }, id) => {
    if ((await app.dispatch(deleteDesign(id))).status !== "ok") return;
    designs.delete(id);
    drafts.delete(id);
  }),
  addConnection: (model) => submitConnection(model, null),
  editConnection: createCommand("hostNumbers", submitConnection),
  deleteConnection: createCommand("hostNumbers", async (model, id) => {
    const result = await model.app.dispatch(deleteConnection(id));
    if (result.status === "ok") recordConnectionDeletion(model, id);
  }),
  refreshInApp: ({ app }) => app.dispatch(runBackgroundRefresh()),
  refreshInExtension: createCommand("designs", ({ app }, id) => loadWidget(app.device, id)),
  toggleNetwork: (model) => (model.isOffline = !model.isOffline),
  async deleteAllData(model) {
    const { app, designs, drafts, hostNumbers } = model;
    const isComplete = (await app.dispatch(deleteAllData())).status === "ok";
    // After a reported failure, any subset can remain.
    const listDeletedIds = (entries, selectEntry) =>
      [...entries.keys()].filter((id) => isComplete || !selectEntry(app.getState(), id));
    for (const id of listDeletedIds(designs, selectDesign)) designs.delete(id);
    for (const id of listDeletedIds(drafts, selectDraft)) drafts.delete(id);
    for (const id of listDeletedIds(hostNumbers, selectConnection))
      recordConnectionDeletion(model, id);
  },
  async restartApp(model) {
    model.app = await launchApp(model.app.device);
    model.drafts.clear();
  },
};

const FREQUENT_COMMANDS = [
  "saveDraft",
  "saveDraft",
  "editDraft",
  "openDraft",
  "refreshInExtension",
];

/** `once` fails one write, `persistent` the rest of the command's, and `crash` also restarts. */
export const FAULT_MODES = ["once", "persistent", "crash"];

function createStepArbitrary(...names: string[]) {
  return fc.record({
    name: fc.constantFrom(...names),
    choiceIndex: fc.nat(5),
    fault: fc.option(fc.record({ mode: fc.constantFrom(...FAULT_MODES), writeIndex: fc.nat(12) }), {
      freq: 2,
    }),
  });
}

/** Each sequence starts by saving a bound design, so that later commands have something to act on. */
export const stepsArbitrary = fc
  .tuple(
    ...["addConnection", "createDraft", "saveDraft"].map((name) => createStepArbitrary(name)),
    fc.array(createStepArbitrary(...Object.keys(COMMANDS), ...FREQUENT_COMMANDS), {
      minLength: 1,
      maxLength: 24,
      size: "max",
    }),
  )
  .map((steps) => steps.flat());
