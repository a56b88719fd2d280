import { selectDesign } from "../../src/store/designsSlice";
import { deleteDesign, duplicateDesign, saveDraft } from "../../src/store/designThunks";
import {
  draftRedone,
  draftUndone,
  selectCanRedo,
  selectCanUndo,
  selectDraft,
  selectIsDraftDirty,
  undoGroupEnded,
} from "../../src/store/draftsSlice";
import { closeDraft, openDraft } from "../../src/store/draftThunks";
import { importDraftPhoto } from "../../src/store/photoThunks";
import { publishDesigns } from "../../src/store/publicationThunks";
import { launchApp, launchBoundApp, loadWidget, waitUntilIdle } from "../support/testApp";

jest.useFakeTimers();

describe("undo", () => {
  test("each drag is one step, and a new edit clears redo", async () => {
    const app = await launchApp();
    const id = app.openNewDraft({ title: "Start" });
    const getTitle = () => selectDraft(app.getState(), id).title;
    for (const titles of [
      ["a", "ab"],
      ["abc", "abcd"],
    ]) {
      for (const title of titles) app.editFields(id, { title }, "title");
      app.dispatch(undoGroupEnded(id));
    }

    app.dispatch(draftUndone(id));
    expect(getTitle()).toBe("ab");
    app.dispatch(draftUndone(id));
    expect(getTitle()).toBe("Start");
    expect(selectCanUndo(app.getState(), id)).toBe(false);
    expect(selectIsDraftDirty(app.getState(), id)).toBe(false);

    app.dispatch(draftRedone(id));
    expect(getTitle()).toBe("ab");
    app.editFields(id, { title: "Other" }, "title");
    expect(selectCanRedo(app.getState(), id)).toBe(false);
    app.dispatch(draftUndone(id));
    expect(getTitle()).toBe("ab");
  });

  test("an edit that changes nothing adds no step", async () => {
    const app = await launchApp();
    const id = app.openNewDraft({ title: "Start" });
    app.editFields(id, { title: "Start" });
    expect(selectCanUndo(app.getState(), id)).toBe(false);
  });
});

describe("opening", () => {
  test("keeps the edits of every open draft", async () => {
    const { app, designId } = await launchBoundApp();
    const otherId = app.openNewDraft({ title: "Other" });
    app.dispatch(openDraft(designId));
    app.editFields(designId, { title: "Edited" });
    expect(app.dispatch(openDraft(designId))).toBe(true);
    expect(selectDraft(app.getState(), designId).title).toBe("Edited");
    expect(selectDraft(app.getState(), otherId).title).toBe("Other");
  });

  test.each(["unknown", "constructor", "__proto__"])("finds no design for id %s", async (id) => {
    expect((await launchApp()).dispatch(openDraft(id))).toBe(false);
  });
});

describe("photos", () => {
  async function savePhoto() {
    const { app, device, designId } = await launchBoundApp();
    app.dispatch(openDraft(designId));
    await app.dispatch(importDraftPhoto(designId));
    await app.dispatch(saveDraft(designId));
    return { app, device, designId, fileName: selectDesign(app.getState(), designId).photoUri };
  }

  test("a replaced photo stays while undo can reach it, and a discarded one is deleted", async () => {
    const { app, device, designId, fileName } = await savePhoto();
    await app.dispatch(importDraftPhoto(designId));
    await app.dispatch(importDraftPhoto(designId));
    await app.dispatch(publishDesigns());
    expect(device.photos.size).toBe(3);
    expect(await app.services.widgetBridge.listFiles("published/photos")).toEqual([
      `published/photos/${fileName}`,
    ]);

    app.dispatch(closeDraft(designId));
    await waitUntilIdle();
    expect([...device.photos.keys()]).toEqual([fileName]);
  });

  test("a duplicate keeps the photo until it is deleted too", async () => {
    const { app, device, designId, fileName } = await savePhoto();
    const hasPhoto = () => [
      device.photos.has(fileName),
      device.appGroup.has(`published/photos/${fileName}`),
    ];
    const duplicate = await app.dispatch(duplicateDesign(designId));
    await app.dispatch(deleteDesign(designId));
    expect(hasPhoto()).toEqual([true, true]);
    await app.dispatch(deleteDesign(duplicate.designId));
    expect(hasPhoto()).toEqual([false, false]);
  });

  test("a cleanup during an import leaves the new file", async () => {
    const { app, device, designId } = await savePhoto();
    const { importPhoto } = app.services.photoLibrary;
    app.services.photoLibrary.importPhoto = async () => {
      const result = await importPhoto();
      await app.dispatch(publishDesigns());
      return result;
    };
    await app.dispatch(importDraftPhoto(designId));
    expect(device.photos.has(selectDraft(app.getState(), designId).photoUri)).toBe(true);
  });

  test.each(["denied", "cancelled", "unreadable"])(
    "an import that is %s changes nothing",
    async (status) => {
      const { app, designId } = await savePhoto();
      app.services.photoLibrary.importPhoto = async () => ({ status });
      expect(await app.dispatch(importDraftPhoto(designId))).toEqual({ status });
      expect(selectIsDraftDirty(app.getState(), designId)).toBe(false);
    },
  );

  test("a missing file falls back to the color in the app and on the Home Screen", async () => {
    const { device, designId } = await savePhoto();
    const countImages = async () =>
      (await loadWidget(device, designId)).displayList.background.filter(
        ({ type }) => type === "image",
      ).length;
    expect(await countImages()).toBe(1);

    device.photos.clear();
    const app = await launchApp(device);
    expect(app.getContent(designId).design.photoUri).toBeNull();
    expect(await countImages()).toBe(0);
  });
});
