import type { BackupFiles } from "@dabba/app/services/backup-files";

interface FakeBackupFiles extends BackupFiles {
  /** The last file that was finished and not discarded. */
  createdFile: { fileName: string; bytes: Uint8Array } | null;
  /** Contents of the file that the user picks. Null cancels the picker. */
  pickedBytes: Uint8Array | null;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const backupFiles: FakeBackupFiles = {
    createdFile: null,
    pickedBytes: null,

    async createFile(fileName) {
      const chunks: Uint8Array[] = [];
      backupFiles.createdFile = null;
      return {
        async writeChunk(chunk) {
          chunks.push(chunk.slice());
        },
        async finish() {
          backupFiles.createdFile = { fileName, bytes: concatenateChunks(chunks) };
          return `file:///cache/${fileName}`;
        },
        async discard() {
          backupFiles.createdFile = null;
        },
      };
    },

    async pickFile() {
      const bytes = backupFiles.pickedBytes;
      if (!bytes) return null;
      return {
        byteLength: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
  };
  return backupFiles;
}
