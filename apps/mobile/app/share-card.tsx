import { ShareCardScreen } from "@dabba/app/features/share-card/screen";
import { parseServingsParam } from "@dabba/app/navigation/servings-param";
import { useLocalSearchParams } from "expo-router";

export default function ShareCardRoute() {
  const { logId, versionId, servings } = useLocalSearchParams<{
    logId?: string;
    versionId?: string;
    servings?: string;
  }>();
  return (
    <ShareCardScreen logId={logId} versionId={versionId} servings={parseServingsParam(servings)} />
  );
}
