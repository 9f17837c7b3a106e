import { FieldError } from "@dabba/ui/elements/field";
import { useFormState } from "react-hook-form";
import type { BlendControl } from "../blend-form";

interface ListErrorProps {
  control: BlendControl;
  name: "spices" | "ingredients" | "steps";
}

/** The error about a list's length. */
export function ListError({ control, name }: ListErrorProps) {
  const error = useFormState({ control, name }).errors[name];
  return <FieldError message={error?.message ?? error?.root?.message} />;
}
