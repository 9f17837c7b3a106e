import { Button } from "@dabba/ui/elements/button";
import { StatusIcon, StatusPanel } from "@dabba/ui/elements/status-panel";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";

export function NotFoundPanel({ subject }: { subject: string }) {
  return (
    <StatusPanel
      illustration={<StatusIcon icon={SearchX} />}
      title={`Couldn't find ${subject}`}
      message="It may have been deleted, or the link is out of date."
    >
      <Button label="Go to my blends" onPress={() => router.dismissTo("/")} />
    </StatusPanel>
  );
}
