import type { EditorSource } from "@dabba/app/data/drafts/editor-content";
import { useDeleteDraft, useSaveDraft } from "@dabba/app/data/drafts/queries";
import { getTargetBlendId } from "@dabba/app/data/drafts/repository";
import { useAppStateChange } from "@dabba/app/provider/use-app-state-change";
import { hasFormChanges } from "@dabba/domain/forms/blend-form";
import { useEffect, useRef } from "react";
import { useDebouncedCallback } from "use-debounce";
import type { BlendForm } from "./blend-form";

const AUTOSAVE_DELAY_MS = 400;
const MAX_AUTOSAVE_DELAY_MS = 2000;

/** Mirrors the form in the stored draft, and deletes the draft when every change is undone. */
export function useDraftAutosave(form: BlendForm, { target, baseValues }: EditorSource) {
  const { mutate: saveDraft } = useSaveDraft();
  const { mutate: deleteDraft } = useDeleteDraft();
  const isPausedRef = useRef(false);
  /** Until this form has changed, any stored draft is an earlier one that can still be resumed. */
  const ownsDraftRef = useRef(false);

  const scheduleWrite = useDebouncedCallback(
    () => {
      if (isPausedRef.current) return;
      const formValues = form.getValues();
      if (hasFormChanges(formValues, baseValues)) saveDraft({ target, formValues });
      else deleteDraft(getTargetBlendId(target));
    },
    AUTOSAVE_DELAY_MS,
    { maxWait: MAX_AUTOSAVE_DELAY_MS },
  );

  useEffect(() => {
    function handleChange() {
      ownsDraftRef.current ||= hasFormChanges(form.getValues(), baseValues);
      if (ownsDraftRef.current) scheduleWrite();
    }

    handleChange();
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: handleChange });
    return () => {
      unsubscribe();
      scheduleWrite.flush();
    };
  }, [form, baseValues, scheduleWrite]);

  // The system can terminate a backgrounded app before the timer fires.
  useAppStateChange(scheduleWrite.flush);

  return {
    /** Call before the draft is deleted, or a pending write would store it again. */
    pause() {
      isPausedRef.current = true;
    },
    resume() {
      isPausedRef.current = false;
      if (ownsDraftRef.current) scheduleWrite();
    },
  };
}
