import { formatCountOfLimit } from "@dabba/domain/format-count";
import { MAX_NOTE_LENGTH } from "@dabba/domain/model/cook-log";
import { countCharacters } from "@dabba/domain/model/text";
import { Button } from "@dabba/ui/elements/button";
import { FieldError } from "@dabba/ui/elements/field";
import { Input } from "@dabba/ui/elements/input";
import { Notice } from "@dabba/ui/elements/notice";
import { Section } from "@dabba/ui/elements/section";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useNoteDraft } from "./note-draft";

/** The character count appears from this length. */
const COUNTER_THRESHOLD = 1_800;

export function NoteSection() {
  const { text, validationError, hasWriteFailed, changeText, saveDraft } = useNoteDraft();
  const characterCount = countCharacters(text);
  const detail =
    characterCount >= COUNTER_THRESHOLD
      ? formatCountOfLimit(characterCount, MAX_NOTE_LENGTH)
      : "Saves as you type";
  return (
    <Section title="Note" detail={detail}>
      <Input
        label="Note"
        multiline
        placeholder="What would you change next time?"
        value={text}
        isInvalid={Boolean(validationError)}
        onChangeText={changeText}
        className="rounded-2xl px-4"
        textClassName="max-h-[240px] text-base"
      />
      <FieldError message={validationError} />
      {hasWriteFailed && (
        <Notice
          icon={TriangleAlert}
          tone="destructive"
          message="This note isn't saved yet."
          action={<Button label="Try again" variant="ghost" size="small" onPress={saveDraft} />}
          className="py-1 pr-1"
        />
      )}
    </Section>
  );
}
