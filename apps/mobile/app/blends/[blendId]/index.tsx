import { BlendDetailScreen } from "@dabba/app/features/blend-detail/screen";
import { useLocalSearchParams } from "expo-router";

export default function BlendDetailRoute() {
  const { blendId, versionId } = useLocalSearchParams<{ blendId: string; versionId?: string }>();
  return <BlendDetailScreen blendId={blendId} versionId={versionId} />;
}
