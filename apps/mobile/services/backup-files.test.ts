import { File, Paths } from "expo-file-system";
import { createBackupFiles } from "./backup-files";

const { createFile, pickFile } = createBackupFiles();

async function mockPickedFile(bytes) {
  const file = new File(Paths.document, "picked.zip");
  await file.write(bytes);
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: file });
  return file;
}

afterEach(() => jest.restoreAllMocks());

describe("createFile", () => {
  it("appends chunks to a file with the given name", async () => {
    const writer = await createFile("dabba.zip");
    await writer.writeChunk(Uint8Array.of(1, 2));
    await writer.writeChunk(Uint8Array.of(3));

    const uri = await writer.finish();

    expect(uri).toBe("file:///mock/cache/backup/dabba.zip");
    expect(await new File(uri).bytes()).toEqual(Uint8Array.of(1, 2, 3));
  });

  it("deletes the previous backup file", async () => {
    const previousWriter = await createFile("previous.zip");
    const previousUri = await previousWriter.finish();

    await createFile("next.zip");

    expect(new File(previousUri).exists).toBe(false);
  });

  it("deletes a discarded file", async () => {
    const writer = await createFile("dabba.zip");

    await writer.discard();

    expect(new File("file:///mock/cache/backup/dabba.zip").exists).toBe(false);
  });

  it("rejects when the file cannot be created", async () => {
    jest.spyOn(File.prototype, "create").mockImplementation(() => {
      throw new Error("No space left on device");
    });

    await expect(createFile("dabba.zip")).rejects.toThrow("No space left on device");
  });
});

describe("pickFile", () => {
  it("reports the size of the picked file", async () => {
    await mockPickedFile(Uint8Array.of(10, 11, 12));

    expect(await pickFile()).toMatchObject({ byteLength: 3 });
  });

  it("reads ranges in any order, up to the end of the file", async () => {
    await mockPickedFile(Uint8Array.of(10, 11, 12, 13, 14));
    const reader = await pickFile();

    expect(await reader.readBytes(3, 100)).toEqual(Uint8Array.of(13, 14));
    expect(await reader.readBytes(0, 2)).toEqual(Uint8Array.of(10, 11));
  });

  it("keeps the user's file on close", async () => {
    const file = await mockPickedFile(Uint8Array.of(10));
    const reader = await pickFile();

    await reader.close();

    expect(await file.bytes()).toEqual(Uint8Array.of(10));
  });

  it("resolves with null when the user cancels", async () => {
    jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null });

    expect(await pickFile()).toBeNull();
  });

  it("rejects when the picked file cannot be opened", async () => {
    const file = await mockPickedFile(Uint8Array.of(10));
    file.delete();

    await expect(pickFile()).rejects.toThrow("File does not exist");
  });
});
