import { FirstRunGuard } from "@dabba/app/features/guide/first-run-guard";
import { TabNavigator } from "@dabba/app/navigation/tab-navigator";

export default function TabsLayout() {
  return (
    <FirstRunGuard>
      <TabNavigator />
    </FirstRunGuard>
  );
}
