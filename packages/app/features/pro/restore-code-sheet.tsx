import { FormTextField } from "@dabba/app/components/form-text-field";
import { restoreCodeSchema } from "@dabba/domain/schemas/restore-code";
import { Button } from "@dabba/ui/elements/button";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { OutcomeNotice } from "./outcome-notice";
import { useRestoreWithCode } from "./queries";

const formSchema = z.object({ code: restoreCodeSchema });

export function RestoreCodeSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet
      title="Restore with code"
      subtitle="Find it in Settings on your other phone."
      onClose={onClose}
    >
      <RestoreCodeForm />
    </Sheet>
  );
}

function RestoreCodeForm() {
  const { data: outcome, isPending, mutate } = useRestoreWithCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const submitCode = handleSubmit(({ code }) => mutate(code));

  return (
    <SheetBody
      footer={
        <Button
          label="Restore"
          isLoading={isPending}
          onPress={() => submitCode()}
          className="grow"
        />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label="Restore code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
      />
      <OutcomeNotice outcome={outcome} />
    </SheetBody>
  );
}
