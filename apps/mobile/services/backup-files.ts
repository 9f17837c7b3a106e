import type { BackupFiles } from "@dabba/app/services/backup-files";
import { Directory, File, FileMode, Paths } from "expo-file-system";

const OUTPUT_DIRECTORY = "backup";

export function createBackupFiles(): BackupFiles {
  return {
    async createFile(fileName) {
      const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
      if (directory.exists) directory.delete();

      const file = new File(directory, fileName);
      file.create({ intermediates: true });
      const handle = file.open(FileMode.WriteOnly);

      return {
        writeChunk: (chunk) => handle.writeBytes(chunk),
        async finish() {
          handle.close();
          return file.uri;
        },
        async discard() {
          handle.close();
          if (file.exists) file.delete();
        },
      };
    },

    async pickFile() {
      // Unfiltered, because mail and storage apps label a zip file with differing MIME types.
      const { result: file } = await File.pickFileAsync();
      if (!file) return null;

      const handle = file.open(FileMode.ReadOnly);
      return {
        // An Android document provider may report no size, so the descriptor is asked first.
        byteLength: handle.size ?? file.size,
        async readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },
  };
}
