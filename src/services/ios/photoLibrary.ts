/** The system photo picker, and the directory of imported photos under the app's documents. */
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";

import { normalizePhoto } from "../normalizePhoto";
import type { PhotoImportResult, PhotoLibrary } from "../services";

const photoDirectory = new Directory(Paths.document, "photos");

async function storePhoto(pickedUri: string): Promise<PhotoImportResult> {
  try {
    const { uri, sampleUri, properties } = await normalizePhoto(pickedUri);
    new File(sampleUri).delete();
    const fileName = `${randomUUID()}.jpg`;
    photoDirectory.create({ idempotent: true });
    await new File(uri).move(new File(photoDirectory, fileName));
    return { status: "imported", fileName, ...properties };
  } finally {
    // The picker's copy in the cache directory still has the location metadata.
    new File(pickedUri).delete();
  }
}

export const photoLibrary: PhotoLibrary = {
  async importPhoto() {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return { status: "denied" };
    try {
      const selection = await launchImageLibraryAsync({ mediaTypes: "images" });
      return selection.canceled
        ? { status: "cancelled" }
        : await storePhoto(selection.assets[0].uri);
    } catch {
      return { status: "unreadable" };
    }
  },
  getPhotoUri: (fileName) => Paths.join(photoDirectory, fileName),
  listPhotos: async () =>
    photoDirectory.exists ? photoDirectory.list().map(({ name }) => name) : [],
  async deletePhoto(fileName) {
    const file = new File(photoDirectory, fileName);
    if (file.exists) file.delete();
  },
};
