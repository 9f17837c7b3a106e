import type { EditorParams } from "@dabba/app/data/drafts/editor-content";
import { BlendEditorScreen } from "@dabba/app/features/blend-editor/screen";
import { useLocalSearchParams } from "expo-router";

export default function BlendEditorRoute() {
  return <BlendEditorScreen params={useLocalSearchParams<EditorParams>()} />;
}
