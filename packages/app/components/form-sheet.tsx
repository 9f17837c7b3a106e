import { Button, type ButtonVariant } from "@dabba/ui/elements/button";
import { Sheet, SheetBody } from "@dabba/ui/elements/sheet";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useForm,
} from "react-hook-form";
import type { z } from "zod";
import { DiscardDialog } from "./discard-dialog";
import { type ConfirmDiscard, useDiscardConfirmation } from "./use-discard-confirmation";

/** The props that the owner of a form sheet supplies. Only the owner closes the sheet. */
export interface FormSheetOptions<Output> {
  title: string;
  subtitle?: string;
  /** Shown above the fields. An action that replaces them must go through `confirmDiscard`. */
  renderHeader?: (confirmDiscard: ConfirmDiscard) => ReactNode;
  /** Called by Done with the parsed values. */
  onSubmit: (output: Output) => void;
  /** Called when the sheet is dismissed, after a confirmation if a field has changed. */
  onClose: () => void;
  /** Adds an "Add another" button, which passes the parsed values and then resets the fields. */
  onAddAnother?: (output: Output) => void;
  /** A button that ignores the fields, such as Remove. */
  secondaryAction?: { label: string; variant?: ButtonVariant; onPress: () => void };
}

interface FormSheetProps<Values extends FieldValues, Output> extends FormSheetOptions<Output> {
  schema: z.ZodType<Output, Values>;
  initialValues: DefaultValues<Values>;
  firstFieldName: FieldPath<Values>;
  children: (form: UseFormReturn<Values, unknown, Output>) => ReactNode;
}

/** The sheet, form state and buttons around a few fields. */
export function FormSheet<Values extends FieldValues, Output>(
  props: FormSheetProps<Values, Output>,
) {
  const { title, subtitle, renderHeader, onClose } = props;
  const isDirtyRef = useRef(false);
  const { confirmDiscard, dialogProps } = useDiscardConfirmation(() => isDirtyRef.current);

  return (
    <>
      <Sheet title={title} subtitle={subtitle} onClose={() => confirmDiscard(onClose)}>
        <SheetForm {...props} header={renderHeader?.(confirmDiscard)} isDirtyRef={isDirtyRef} />
      </Sheet>
      {dialogProps && (
        <DiscardDialog
          title="Discard what you entered?"
          message="Tap Done to keep it."
          {...dialogProps}
        />
      )}
    </>
  );
}

function SheetForm<Values extends FieldValues, Output>({
  schema,
  initialValues,
  firstFieldName,
  header,
  isDirtyRef,
  onSubmit,
  onClose,
  onAddAnother,
  secondaryAction,
  children,
}: FormSheetProps<Values, Output> & { header: ReactNode; isDirtyRef: Ref<boolean> }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
  const { isDirty } = form.formState;
  const [hasAddedOutput, setHasAddedOutput] = useState(false);
  useImperativeHandle(isDirtyRef, () => isDirty, [isDirty]);

  async function submitAndReset() {
    await form.handleSubmit((output) => onAddAnother?.(output))();
    if (!schema.safeParse(form.getValues()).success) return;
    form.setFocus(firstFieldName);
    form.reset(undefined, { keepFieldsRef: true });
    setHasAddedOutput(true);
  }

  function submitOrClose() {
    if (hasAddedOutput && !isDirty) onClose();
    else void form.handleSubmit((output) => onSubmit(output))();
  }

  return (
    <SheetBody
      footer={
        <>
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} className="min-w-[136px] grow" />
          )}
          {onAddAnother && (
            <Button
              label="Add another"
              variant="secondary"
              className="min-w-[136px] grow"
              onPress={submitAndReset}
            />
          )}
          <Button label="Done" className="min-w-[136px] grow" onPress={submitOrClose} />
        </>
      }
    >
      {header}
      {children(form)}
    </SheetBody>
  );
}
