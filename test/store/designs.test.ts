import { createDesign } from "../../src/core/design/createDesign";
import { INACTIVE_ENTITLEMENT } from "../../src/core/schema/entitlement";
import { selectPublicationError } from "../../src/store/appSlice";
import { selectCanCreateDesign, selectNonStarterSavedCount } from "../../src/store/billingSlice";
import { purchasePlan } from "../../src/store/billingThunks";
import { selectDesign, selectDesigns } from "../../src/store/designsSlice";
import { deleteDesign, duplicateDesign, saveDraft } from "../../src/store/designThunks";
import { selectDraft, selectIsDraftDirty } from "../../src/store/draftsSlice";
import { createDraft, openDraft } from "../../src/store/draftThunks";
import { deleteAllData } from "../../src/store/lifecycleThunks";
import { publishDesigns } from "../../src/store/publicationThunks";
import { refreshAllSources } from "../../src/store/refreshThunks";
import { launchApp, launchBoundApp, loadWidget } from "../support/testApp";

jest.useFakeTimers();

describe("gating", () => {
  test("the first design is free, and the second opens the paywall", async () => {
    const app = await launchApp();
    expect(selectDesigns(app.getState()).map((design) => design.isStarter)).toEqual([true, true]);
    const designId = await app.addDesign();

    expect(app.dispatch(createDraft(createDesign()))).toEqual({ status: "paywall" });
    expect(await app.dispatch(duplicateDesign(designId))).toEqual({ status: "paywall" });
    app.dispatch(openDraft(designId));
    app.editFields(designId, { title: "Edited" });
    expect(await app.dispatch(saveDraft(designId))).toEqual({ status: "ok" });
  });

  test("an edited starter does not count, but its duplicate does", async () => {
    const app = await launchApp();
    const [{ id }] = selectDesigns(app.getState());
    app.dispatch(openDraft(id));
    app.editFields(id, { title: "Edited" });
    await app.dispatch(saveDraft(id));
    expect(selectNonStarterSavedCount(app.getState())).toBe(0);

    const { designId } = await app.dispatch(duplicateDesign(id));
    expect(selectDesign(app.getState(), designId)).toMatchObject({
      title: "Edited",
      isStarter: false,
    });
    expect(selectNonStarterSavedCount(app.getState())).toBe(1);
  });

  test("two concurrent saves get one free design, and a double tap counts once", async () => {
    const app = await launchApp();
    const [firstId, secondId] = [app.openNewDraft(), app.openNewDraft()];
    const results = await Promise.all(
      [firstId, firstId, secondId].map((id) => app.dispatch(saveDraft(id))),
    );
    expect(results.map((result) => result.status)).toEqual(["ok", "ok", "paywall"]);
    expect(selectNonStarterSavedCount(app.getState())).toBe(1);
  });

  test.each([
    ["deleting the design", deleteDesign],
    ["deleting all data", deleteAllData],
  ])("%s keeps the count, also after a failed counter write", async (_, createDeletion) => {
    const app = await launchApp();
    app.device.shouldFailWrite = (operation) => operation.includes("counters");
    const designId = await app.addDesign();
    expect(await app.dispatch(createDeletion(designId))).toMatchObject({ status: "error" });

    app.device.shouldFailWrite = () => false;
    const restarted = await launchApp(app.device);
    expect(await restarted.dispatch(createDeletion(designId))).toEqual({ status: "ok" });
    expect(selectCanCreateDesign((await launchApp(app.device)).getState())).toBe(false);
  });

  test("a lapse before Save opens the paywall and keeps the draft", async () => {
    const { app, device } = await launchBoundApp();
    const designId = app.openNewDraft({ title: "Second" });
    device.entitlement = INACTIVE_ENTITLEMENT;
    expect(await app.dispatch(saveDraft(designId))).toEqual({ status: "paywall" });

    await app.dispatch(purchasePlan("yearly"));
    await app.dispatch(saveDraft(designId));
    expect(selectDesign(app.getState(), designId).title).toBe("Second");
  });
});

describe("saving", () => {
  async function editTitle() {
    const context = await launchBoundApp();
    context.app.dispatch(openDraft(context.designId));
    context.app.editFields(context.designId, { title: "Edited" });
    const readLabel = async () =>
      (await loadWidget(context.device, context.designId)).displayList.accessibilityLabel;
    return { ...context, readLabel };
  }

  test("the Home Screen changes only after Save, which requests a reload", async () => {
    const { app, device, designId, readLabel } = await editTitle();
    await app.dispatch(refreshAllSources());
    expect(await readLabel()).not.toMatch(/edited/i);

    device.writeLog.length = 0;
    await app.dispatch(saveDraft(designId));
    expect(await readLabel()).toMatch(/edited/i);
    expect(device.writeLog).toContain("reloadWidgets");
    expect(selectIsDraftDirty(app.getState(), designId)).toBe(false);
  });

  test("an edit during the write is neither saved nor marked clean", async () => {
    const { app, designId } = await editTitle();
    const saving = app.dispatch(saveDraft(designId));
    app.editFields(designId, { title: "Later" });
    await saving;
    expect(selectDesign(app.getState(), designId).title).toBe("Edited");
    expect(selectIsDraftDirty(app.getState(), designId)).toBe(true);
  });

  test("a failed write keeps the draft and the saved design, and says so", async () => {
    const { app, device, designId } = await editTitle();
    device.shouldFailWrite = () => true;
    expect((await app.dispatch(saveDraft(designId))).message).toMatch(/couldn't be saved/);
    expect(selectDraft(app.getState(), designId).title).toBe("Edited");
    expect(selectIsDraftDirty(app.getState(), designId)).toBe(true);
    expect(selectDesign(app.getState(), designId).title).toBe("");
  });

  test("a write that takes effect but reports failure is rolled back", async () => {
    const { app, device, designId } = await editTitle();
    app.services.keyValueStorage.setItem = async (key, value) => {
      device.storage.set(key, value);
      throw new Error("The manifest write failed.");
    };
    expect(await app.dispatch(saveDraft(designId))).toMatchObject({ status: "error" });
    expect(selectDesign((await launchApp(device)).getState(), designId).title).toBe("");
  });

  test("a draft that could not be read back is not written", async () => {
    const { app, device, designId } = await editTitle();
    app.editFields(designId, { colors: { fg: "red", bg: "#ffffff", accent: "#000000" } });
    expect(await app.dispatch(saveDraft(designId))).toMatchObject({ status: "error" });
    expect(selectDesign((await launchApp(device)).getState(), designId)).toBeDefined();
  });

  test.each(["writeFile", "reloadWidgets"])(
    "a failed %s is reported until a retry",
    async (method) => {
      const { app, device, designId, readLabel } = await editTitle();
      device.shouldFailWrite = (operation) => operation.startsWith(method);
      expect(await app.dispatch(saveDraft(designId))).toEqual({ status: "ok" });
      expect(selectPublicationError(app.getState())).toMatch(/Home Screen/);

      device.shouldFailWrite = () => false;
      device.writeLog.length = 0;
      expect(await app.dispatch(publishDesigns())).toEqual({ status: "ok" });
      expect(device.writeLog).toContain("reloadWidgets");
      expect(selectPublicationError(app.getState())).toBeNull();
      expect(await readLabel()).toMatch(/edited/i);
    },
  );
});
