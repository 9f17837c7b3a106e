import type { SharedFile, ShareSheet } from "@dabba/app/services/share-sheet";

interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(file) {
      shareSheet.sharedFiles.push(file);
    },
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
    },
  };
  return shareSheet;
}
