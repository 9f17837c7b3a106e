import { Button } from "@dabba/ui/elements/button";
import { StatusIcon, StatusPanel } from "@dabba/ui/elements/status-panel";
import { router } from "expo-router";
import NotebookPen from "lucide-react-native/icons/notebook-pen";

export function LogListEmptyState() {
  return (
    <StatusPanel
      illustration={<StatusIcon icon={NotebookPen} />}
      title="No logs yet"
      message="Cook a blend to create your first log."
    >
      <Button label="Go to my blends" onPress={() => router.navigate("/")} />
    </StatusPanel>
  );
}
