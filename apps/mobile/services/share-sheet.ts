import type { ShareSheet } from "@dabba/app/services/share-sheet";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** expo-sharing accepts only files, and React Native's `Share` cannot send a file on Android. */
export function createShareSheet(): ShareSheet {
  return {
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
