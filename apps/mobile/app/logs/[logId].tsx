import { LogDetailScreen } from "@dabba/app/features/log-detail/screen";
import { useLocalSearchParams } from "expo-router";

export default function LogDetailRoute() {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  return <LogDetailScreen logId={logId} />;
}
