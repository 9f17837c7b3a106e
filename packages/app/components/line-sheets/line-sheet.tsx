import { Button, type ButtonVariant } from "@dabba/ui/elements/button";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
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

/** The props that the owner of any line sheet supplies. Only the owner closes the sheet. */
export interface LineSheetOptions<Line> {
  title: string;
  subtitle?: string;
  /** Shown above the fields. */
  header?: ReactNode;
  /** Called by Done with the valid line. */
  onSubmit: (line: Line) => void;
  /** Called when the sheet is dismissed, after a confirmation if a field has changed. */
  onClose: () => void;
  /** Adds an "Add another" button, which passes the valid line and then resets the fields. */
  onAddAnother?: (line: Line) => void;
  /** A button that ignores the fields, such as Remove. */
  secondaryAction?: { label: string; variant?: ButtonVariant; onPress: () => void };
}

interface LineSheetProps<Values extends FieldValues, Line> extends LineSheetOptions<Line> {
  schema: z.ZodType<Line, Values>;
  initialValues: DefaultValues<Values>;
  firstFieldName: FieldPath<Values>;
  children: (form: UseFormReturn<Values, unknown, Line>) => ReactNode;
}

/** The sheet, form state and buttons around the fields of one recipe line. */
export function LineSheet<Values extends FieldValues, Line>(props: LineSheetProps<Values, Line>) {
  const { title, subtitle, onClose } = props;
  const isDirtyRef = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose() {
    if (isDirtyRef.current) setIsConfirming(true);
    else onClose();
  }

  return (
    <>
      <Sheet title={title} subtitle={subtitle} onClose={requestClose}>
        <LineForm {...props} isDirtyRef={isDirtyRef} />
      </Sheet>
      {isConfirming && (
        <ConfirmDialog
          title="Discard what you entered?"
          message="Tap Done to keep it."
          actions={[{ label: "Discard", variant: "destructive", onPress: onClose }]}
          cancelLabel="Keep editing"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function LineForm<Values extends FieldValues, Line>({
  schema,
  initialValues,
  firstFieldName,
  header,
  isDirtyRef,
  onSubmit,
  onAddAnother,
  secondaryAction,
  children,
}: LineSheetProps<Values, Line> & { isDirtyRef: Ref<boolean> }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
  const { isDirty } = form.formState;
  useImperativeHandle(isDirtyRef, () => isDirty, [isDirty]);

  async function addAnotherLine() {
    await form.handleSubmit((line) => onAddAnother?.(line))();
    if (!schema.safeParse(form.getValues()).success) return;
    form.setFocus(firstFieldName);
    form.reset(undefined, { keepFieldsRef: true });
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
              onPress={addAnotherLine}
            />
          )}
          <Button
            label="Done"
            className="min-w-[136px] grow"
            onPress={() => form.handleSubmit((line) => onSubmit(line))()}
          />
        </>
      }
    >
      {header}
      {children(form)}
    </SheetBody>
  );
}
