import { goBack } from "@dabba/app/navigation/go-back";
import { formatTime, formatWeekdayDate } from "@dabba/domain/dates/format-date";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";

interface ResumeDraftDialogProps {
  name: string;
  /** The version that the draft started from. Undefined for a new blend. */
  versionNumber: number | undefined;
  updatedAt: number;
  onResume: () => void;
  onDiscard: () => void;
}

/** Cancelling closes the editor and keeps the draft. */
export function ResumeDraftDialog({
  name,
  versionNumber,
  updatedAt,
  onResume,
  onDiscard,
}: ResumeDraftDialogProps) {
  const blendText = name.trim() ? `“${name.trim()}”` : "an unnamed blend";
  const subject = versionNumber ? `version ${versionNumber} of ${blendText}` : blendText;
  const date = formatWeekdayDate(updatedAt, Date.now());
  return (
    <ConfirmDialog
      title="Resume your draft?"
      message={`You have unsaved changes to ${subject} from ${date}, ${formatTime(updatedAt)}.`}
      actions={[
        { label: "Resume", onPress: onResume },
        { label: "Discard", variant: "destructive", onPress: onDiscard },
      ]}
      onCancel={goBack}
    />
  );
}
