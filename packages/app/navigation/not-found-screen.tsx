import { NotFoundPanel } from "@dabba/app/components/not-found-panel";
import { Screen } from "@dabba/ui/elements/screen";

export function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundPanel subject="this page" />
    </Screen>
  );
}
