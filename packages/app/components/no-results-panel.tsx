import { Button } from "@dabba/ui/elements/button";
import { StatusIcon, StatusPanel } from "@dabba/ui/elements/status-panel";
import SearchX from "lucide-react-native/icons/search-x";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

interface NoResultsPanelProps {
  /** What was searched, in the plural: "blends". */
  subject: string;
  onReset: () => void;
}

export function NoResultsPanel({ subject, onReset }: NoResultsPanelProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <StatusPanel
        illustration={<StatusIcon icon={SearchX} />}
        title={`No ${subject} match`}
        message="Check the spelling, or try fewer words."
      >
        <Button label={`Show all ${subject}`} variant="secondary" onPress={onReset} />
      </StatusPanel>
    </KeyboardAvoidingView>
  );
}
