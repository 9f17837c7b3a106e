import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { createPhotoStorage } from "./photo-storage";

// expo-file-system runs on the in-memory native mock that it ships for jest-expo.
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const storage = createPhotoStorage();

function mockManipulator() {
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      const file = new File(Paths.cache, "encoded.jpg");
      await file.write(Uint8Array.of(1, 2, 3));
      return { uri: file.uri };
    }),
  };
  const context = { release: jest.fn(), renderAsync: jest.fn(async () => image) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe("importPhoto", () => {
  it("stores the re-encoded photo under a relative path", async () => {
    mockManipulator();

    const relativePath = await storage.importPhoto("file:///picked.heic");

    expect(relativePath).toMatch(/^photos\/[0-9a-f-]{36}\.jpg$/);
    expect(await storage.readPhoto(relativePath)).toEqual(Uint8Array.of(1, 2, 3));
  });

  it("bounds both sides to 2,048 px", async () => {
    mockManipulator();

    await storage.importPhoto("file:///picked.heic");

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith("file:///picked.heic", {
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  it("stores nothing when the source cannot be decoded", async () => {
    mockManipulator().context.renderAsync.mockRejectedValue(new Error("Could not load the image"));

    await expect(storage.importPhoto("file:///corrupt.jpg")).rejects.toThrow("Could not load");
    expect(await storage.listPhotoPaths()).toEqual([]);
  });

  it("releases the native bitmaps when encoding fails", async () => {
    const { context, image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error("No space left on device"));

    await expect(storage.importPhoto("file:///picked.heic")).rejects.toThrow("No space left");
    expect(image.release).toHaveBeenCalledTimes(1);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

it("resolves a path against the current document directory", () => {
  expect(storage.getUri("photos/a.jpg")).toBe("file:///mock/document/photos/a.jpg");
});

it("reads a missing photo as null", async () => {
  expect(await storage.readPhoto("photos/missing.jpg")).toBeNull();
});

it("replaces an existing photo on write", async () => {
  await storage.writePhoto("photos/a.jpg", Uint8Array.of(1, 2));
  await storage.writePhoto("photos/a.jpg", Uint8Array.of(3));

  expect(await storage.readPhoto("photos/a.jpg")).toEqual(Uint8Array.of(3));
});

it("stores no partial photo when a write fails", async () => {
  jest.spyOn(File.prototype, "write").mockImplementation(async function (bytes) {
    this.writeSync(bytes.slice(0, 1));
    throw new Error("No space left on device");
  });

  await expect(storage.writePhoto("photos/a.jpg", Uint8Array.of(1, 2))).rejects.toThrow("No space");
  expect(await storage.listPhotoPaths()).toEqual([]);
});

it("deletes the given photos and ignores missing ones", async () => {
  await storage.writePhoto("photos/a.jpg", Uint8Array.of(1));
  await storage.writePhoto("photos/b.jpg", Uint8Array.of(2));

  await storage.deletePhotos(["photos/missing.jpg", "photos/a.jpg"]);

  expect(await storage.listPhotoPaths()).toEqual(["photos/b.jpg"]);
});

it.each(["SQLite/dabba.db", "photos/../a.jpg", "photos/%2e%2e%2fa.jpg", "/photos/a.jpg"])(
  "refuses to access %s",
  async (relativePath) => {
    const message = "relativePath must match photos/<id>.jpg";

    await expect(storage.writePhoto(relativePath, Uint8Array.of(1))).rejects.toThrow(message);
    await expect(storage.readPhoto(relativePath)).rejects.toThrow(message);
    await expect(storage.deletePhotos([relativePath])).rejects.toThrow(message);
  },
);
