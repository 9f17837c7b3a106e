import { DiscardDialog } from "@dabba/app/components/discard-dialog";
import { useSetNote } from "@dabba/app/data/logs/queries";
import { useAppStateChange } from "@dabba/app/provider/use-app-state-change";
import { noteSchema } from "@dabba/domain/schemas/cook-log";
import { useIsFocused, usePreventRemove } from "expo-router";
import { createContext, type PropsWithChildren, use, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

const AUTOSAVE_DELAY_MS = 400;
const MAX_AUTOSAVE_DELAY_MS = 3_000;

interface Draft {
  text: string;
  status: "unsaved" | "saved" | "failed";
}

interface NoteDraft {
  text: string;
  validationError: string | undefined;
  hasWriteFailed: boolean;
  changeText: (text: string) => void;
  saveDraft: () => void;
  /** Discards any unsaved text, so that it cannot block `navigate`. */
  leaveScreen: (navigate: () => void) => void;
}

const NoteDraftContext = createContext<NoteDraft | null>(null);

export function useNoteDraft(): NoteDraft {
  const noteDraft = use(NoteDraftContext);
  if (!noteDraft) throw new Error("useNoteDraft requires a NoteDraftProvider ancestor");
  return noteDraft;
}

/**
 * Autosaves the note, and keeps the screen open while it cannot be saved. It is a provider so that
 * the text outlives the Result tab, and a keystroke re-renders only the field.
 */
export function NoteDraftProvider({
  logId,
  storedNote,
  children,
}: PropsWithChildren<{ logId: string; storedNote: string }>) {
  const { mutateAsync: setNote } = useSetNote(logId);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const text = draft?.text ?? storedNote;
  const isDirty = draft !== null && draft.status !== "saved";
  const validationError = draft
    ? noteSchema.safeParse(draft.text).error?.issues[0]?.message
    : undefined;

  // The same log can be edited on a screen above this one.
  const isFocused = useIsFocused();
  if (!isFocused && draft?.status === "saved") setDraft(null);

  /** Resolves to whether `text` is stored. */
  async function saveDraft(): Promise<boolean> {
    if (!isDirty) return true;
    if (validationError) return false;
    const isSaved = await setNote(text).then(
      () => true,
      () => false,
    );
    const status = isSaved ? "saved" : "failed";
    setDraft((latestDraft) => (latestDraft?.text === text ? { text, status } : latestDraft));
    return isSaved;
  }

  const scheduleSave = useDebouncedCallback(saveDraft, AUTOSAVE_DELAY_MS, {
    maxWait: MAX_AUTOSAVE_DELAY_MS,
  });

  // Timers do not run in the background. Scheduling first also retries a failed write.
  useAppStateChange(() => {
    scheduleSave();
    scheduleSave.flush();
  });

  function changeText(newText: string) {
    setDraft({ text: newText, status: "unsaved" });
    scheduleSave();
  }

  function leaveScreen(navigate: () => void) {
    setDraft(null);
    setBlockedNavigation(null);
    disablePrevention();
    navigate();
  }

  const disablePrevention = usePreventRemove(isDirty, async ({ repeat }) => {
    if (await saveDraft()) leaveScreen(repeat);
    else setBlockedNavigation({ repeat });
  });

  const hasWriteFailed = draft?.status === "failed";
  return (
    <NoteDraftContext
      value={{ text, validationError, hasWriteFailed, changeText, saveDraft, leaveScreen }}
    >
      {children}
      {blockedNavigation && (
        <DiscardDialog
          title="Your note isn't saved"
          message={`${validationError ?? "Saving it failed"}. If you leave now, your latest changes to it are lost.`}
          onDiscard={() => leaveScreen(blockedNavigation.repeat)}
          onCancel={() => setBlockedNavigation(null)}
        />
      )}
    </NoteDraftContext>
  );
}
