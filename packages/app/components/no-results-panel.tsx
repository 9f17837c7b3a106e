import { Button } from "@dabba/ui/elements/button";
import { StatusIcon, StatusPanel } from "@dabba/ui/elements/status-panel";
import SearchX from "lucide-react-native/icons/search-x";

interface NoResultsPanelProps {
  /** What was searched, in the plural: "blends". */
  subject: string;
  onReset: () => void;
}

export function NoResultsPanel({ subject, onReset }: NoResultsPanelProps) {
  return (
    <StatusPanel
      illustration={<StatusIcon icon={SearchX} />}
      title={`No ${subject} match`}
      message="Check the spelling, or try fewer words."
    >
      <Button label={`Show all ${subject}`} variant="secondary" onPress={onReset} />
    </StatusPanel>
  );
}
