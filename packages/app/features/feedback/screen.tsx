import { DiscardDialog } from "@dabba/app/components/discard-dialog";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import { useDiscardConfirmation } from "@dabba/app/components/use-discard-confirmation";
import { Button } from "@dabba/ui/elements/button";
import { Notice } from "@dabba/ui/elements/notice";
import { Screen, ScreenFooter, ScreenFormBody } from "@dabba/ui/elements/screen";
import { usePreventRemove } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import { FeedbackFields } from "./feedback-fields";
import { ReportList } from "./report-list";
import { useFeedbackForm } from "./use-feedback-form";

export function FeedbackScreen() {
  const form = useFeedbackForm();
  const { confirmDiscard, dialogProps } = useDiscardConfirmation(() => form.hasUnsavedText);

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
      {dialogProps && (
        <DiscardDialog
          title="Discard your message?"
          message="What you typed hasn't been sent."
          onDiscard={() => {
            form.clearForm();
            dialogProps.onDiscard();
          }}
          onCancel={dialogProps.onCancel}
        />
      )}
    </Screen>
  );
}
