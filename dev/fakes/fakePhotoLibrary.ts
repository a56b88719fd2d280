/** A `PhotoLibrary` on the browser's file chooser, with the app's own photo normalization. */
import { del, entries, set } from "idb-keyval";

import { normalizePhoto } from "../../src/services/normalizePhoto";
import type { PhotoLibrary } from "../../src/services/services";
import { getDeviceState } from "./deviceState";
import { FAKE_STORES } from "./fakeStores";

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function readDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

/** Reads the stored photos first, because `getPhotoUri` is synchronous. */
export async function loadFakePhotoLibrary(): Promise<PhotoLibrary> {
  const dataUrls = new Map(await entries<string, string>(FAKE_STORES.photos));
  return {
    async importPhoto() {
      if (getDeviceState().isPhotoAccessDenied) return { status: "denied" };
      const file = await chooseFile();
      if (!file) return { status: "cancelled" };
      const photo = await normalizePhoto(URL.createObjectURL(file)).catch(() => null);
      if (!photo) return { status: "unreadable" };
      const fileName = `${crypto.randomUUID()}.jpg`;
      const dataUrl = await readDataUrl(photo.uri);
      await set(fileName, dataUrl, FAKE_STORES.photos);
      dataUrls.set(fileName, dataUrl);
      return { status: "imported", fileName, ...photo.properties };
    },
    getPhotoUri: (fileName) => dataUrls.get(fileName) ?? "data:,",
    listPhotos: async () => [...dataUrls.keys()],
    async deletePhoto(fileName) {
      dataUrls.delete(fileName);
      await del(fileName, FAKE_STORES.photos);
    },
  };
}
