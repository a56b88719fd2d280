import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";

import { photoLibrary } from "../../src/services/ios/photoLibrary";
import { normalizePhoto } from "../../src/services/normalizePhoto";

const mockFileUris = new Set();

jest.mock("../../src/services/normalizePhoto", () => ({ normalizePhoto: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => "uuid" }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => {
  const join = (...parts) => parts.map((part) => part.uri ?? part).join("/");
  class FileSystemEntry {
    constructor(...parts) {
      this.uri = join(...parts);
    }
    create() {}
    delete() {
      mockFileUris.delete(this.uri);
    }
    async move(destination) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  }
  return {
    Directory: FileSystemEntry,
    File: FileSystemEntry,
    Paths: { document: "documents", join },
  };
});

function createFile(uri) {
  mockFileUris.add(uri);
  return uri;
}

beforeEach(() => {
  mockFileUris.clear();
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockImplementation(async () => ({
    canceled: false,
    assets: [{ uri: createFile("cache/original.heic") }],
  }));
  normalizePhoto.mockImplementation(async () => ({
    uri: createFile("cache/normalized.jpg"),
    sampleUri: createFile("cache/sample.jpg"),
    properties: { aspectRatio: 0.75 },
  }));
});

test("keeps only the normalized photo, under a relative file name", async () => {
  expect(await photoLibrary.importPhoto()).toEqual({
    status: "imported",
    fileName: "uuid.jpg",
    aspectRatio: 0.75,
  });
  expect([...mockFileUris]).toEqual([photoLibrary.getPhotoUri("uuid.jpg")]);
});

test.each([
  ["denied", () => requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false })],
  ["cancelled", () => launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })],
  ["unreadable", () => launchImageLibraryAsync.mockRejectedValue(new Error("download failed"))],
  ["unreadable", () => normalizePhoto.mockRejectedValue(new Error("decoding failed"))],
])("an import that is %s leaves no file (case %#)", async (status, configureMocks) => {
  configureMocks();
  expect(await photoLibrary.importPhoto()).toEqual({ status });
  expect([...mockFileUris]).toEqual([]);
});
