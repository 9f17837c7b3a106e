import { PreCookCheckScreen } from "@dabba/app/features/pre-cook-check/screen";
import { parseServingsParam } from "@dabba/app/navigation/servings-param";
import { useLocalSearchParams } from "expo-router";

export default function PreCookCheckRoute() {
  const { versionId, servings, sourceLogId } = useLocalSearchParams<{
    versionId: string;
    servings?: string;
    sourceLogId?: string;
  }>();
  return (
    <PreCookCheckScreen
      versionId={versionId}
      servings={parseServingsParam(servings)}
      sourceLogId={sourceLogId}
    />
  );
}
