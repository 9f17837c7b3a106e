import { DiscardDialog } from "@dabba/app/components/discard-dialog";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import { Button } from "@dabba/ui/elements/button";
import { Notice } from "@dabba/ui/elements/notice";
import { Screen, ScreenFooter, ScreenFormBody } from "@dabba/ui/elements/screen";
import { usePreventRemove } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { FeedbackFields } from "./feedback-fields";
import { ReportList } from "./report-list";
import { useFeedbackForm } from "./use-feedback-form";

export function FeedbackScreen() {
  const form = useFeedbackForm();
  const [discardRequest, setDiscardRequest] = useState<{ onConfirm: () => void } | null>(null);

  function confirmDiscard(onConfirm: () => void) {
    if (form.hasUnsavedText) setDiscardRequest({ onConfirm });
    else onConfirm();
  }

  function discardText() {
    form.clearForm();
    setDiscardRequest(null);
    discardRequest?.onConfirm();
  }

  usePreventRemove(form.hasUnsavedText, ({ repeat }) => confirmDiscard(repeat));

  return (
    <Screen>
      <ScreenHeader title="Send feedback" />
      <ScreenFormBody>
        {form.editedItemId ? (
          <Notice
            icon={Pencil}
            message="Editing a failed report"
            className="py-0.5 pr-0"
            action={
              <Button
                label="Stop editing"
                variant="ghost"
                size="small"
                onPress={() => confirmDiscard(form.clearForm)}
              />
            }
          />
        ) : null}
        <FeedbackFields control={form.control} appVersion={form.appVersion} />
        <ReportList onEdit={(item) => confirmDiscard(() => form.editItem(item))} />
      </ScreenFormBody>
      <ScreenFooter>
        <Button label="Send" icon={Send} isLoading={form.isSaving} onPress={form.submitForm} />
      </ScreenFooter>
      {discardRequest && (
        <DiscardDialog
          title="Discard your message?"
          message="What you typed hasn't been sent."
          onDiscard={discardText}
          onCancel={() => setDiscardRequest(null)}
        />
      )}
    </Screen>
  );
}
