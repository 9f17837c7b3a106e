import type { LimitName } from "@dabba/app/data/limits/limit-reached-error";
import { ProScreen } from "@dabba/app/features/pro/screen";
import { useLocalSearchParams } from "expo-router";

export default function ProRoute() {
  const { limit } = useLocalSearchParams<{ limit?: LimitName }>();
  return <ProScreen limit={limit} />;
}
