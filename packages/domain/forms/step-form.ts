import type { z } from "zod";
import type { Step } from "../model/recipe";
import { stepSchema } from "../schemas/recipe";
import { createIntegerFieldSchema } from "./amount-field";

export const stepFormSchema = stepSchema.extend({
  minutes: createIntegerFieldSchema(stepSchema.shape.minutes),
});

type StepFormValues = z.input<typeof stepFormSchema>;

export function toStepFormValues({ text, minutes }: Step): StepFormValues {
  return { text, minutes: String(minutes ?? "") };
}
