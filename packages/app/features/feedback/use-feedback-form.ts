import { useEnqueueFeedback } from "@dabba/app/data/feedback/queries";
import { useStartFeedbackSync } from "@dabba/app/provider/feedback-queue";
import type { FeedbackFormValues, FeedbackItem } from "@dabba/domain/model/feedback";
import { feedbackFormSchema } from "@dabba/domain/schemas/feedback";
import { zodResolver } from "@hookform/resolvers/zod";
import Constants from "expo-constants";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { toast } from "sonner-native";

const EMPTY_FORM: FeedbackFormValues = { category: "request", text: "", includesAppVersion: true };

/** The form's state, for a new report or for a failed one that is sent again. */
export function useFeedbackForm() {
  const appVersion = Constants.expoConfig?.version ?? null;
  const enqueueFeedback = useEnqueueFeedback();
  const startSync = useStartFeedbackSync();
  const [editedItemId, setEditedItemId] = useState<string>();
  // `isPending` changes only on the next render, too late to stop a double tap.
  const isSavingRef = useRef(false);
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: EMPTY_FORM,
  });

  function clearForm() {
    setEditedItemId(undefined);
    reset(EMPTY_FORM);
  }

  function editItem({ id, category, text, appVersion }: FeedbackItem) {
    setEditedItemId(id);
    setFocus("text");
    reset({ category, text, includesAppVersion: appVersion !== null });
  }

  function saveReport({ category, text, includesAppVersion }: FeedbackFormValues) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const content = { category, text, appVersion: includesAppVersion ? appVersion : null };
    enqueueFeedback.mutate(
      { content, replacedId: editedItemId },
      {
        onSuccess() {
          clearForm();
          Keyboard.dismiss();
          toast.success("Thank you. It's saved under Your reports.", { id: "feedback-saved" });
          startSync();
        },
        onSettled() {
          isSavingRef.current = false;
        },
      },
    );
  }

  return {
    control,
    appVersion,
    editedItemId,
    hasUnsavedText: Boolean(formState.dirtyFields.text),
    isSaving: enqueueFeedback.isPending,
    clearForm,
    editItem,
    submitForm: () => handleSubmit(saveReport)(),
  };
}
