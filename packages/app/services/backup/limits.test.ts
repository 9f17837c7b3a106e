import { createInstall } from "@dabba/app/test/backup";
import { generateNotebook } from "@dabba/dev/sample-data/generate-notebook";
import { buildSampleNotebook } from "@dabba/dev/sample-data/sample-notebook";
import { createBackup } from "./create-backup";

jest.mock("./archive-format", () => ({
  ...jest.requireActual("./archive-format"),
  MAX_DOCUMENT_BYTES: 100_000,
  MAX_BACKUP_PHOTO_COUNT: 4,
}));

test.each([
  ["document-too-large", () => generateNotebook({ blendCount: 2, logCount: 60, seed: 1 })],
  ["too-many-photos", buildSampleNotebook],
])("reports %s at backup time, as a restore does", async (kind, buildNotebook) => {
  const install = await createInstall(buildNotebook());

  expect((await createBackup(install)).problem).toEqual({ kind });
  await expect(install.openFile(install.backupFiles.createdFile.bytes)).rejects.toMatchObject({
    problem: { kind },
  });
});
