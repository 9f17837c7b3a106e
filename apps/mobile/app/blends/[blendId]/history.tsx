import { BlendHistoryScreen } from "@dabba/app/features/blend-history/screen";
import { useLocalSearchParams } from "expo-router";

export default function BlendHistoryRoute() {
  const { blendId } = useLocalSearchParams<{ blendId: string }>();
  return <BlendHistoryScreen blendId={blendId} />;
}
