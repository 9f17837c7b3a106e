import type { BackupFiles } from "@dabba/app/services/backup-files";
import { createFakeBackupFiles } from "../backup-files";
import { chooseFiles } from "./file-transfer";

export function createBrowserBackupFiles(): BackupFiles {
  return {
    async createFile() {
      const chunks: BlobPart[] = [];
      return {
        async writeChunk(chunk) {
          chunks.push(chunk.slice());
        },
        finish: async () => URL.createObjectURL(new Blob(chunks, { type: "application/zip" })),
        discard: async () => {},
      };
    },

    async pickFile() {
      const [file] = await chooseFiles();
      const backupFiles = createFakeBackupFiles();
      if (file) backupFiles.pickedBytes = new Uint8Array(await file.arrayBuffer());
      return backupFiles.pickFile();
    },
  };
}
