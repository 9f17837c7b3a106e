import { z } from "zod";
import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_LENGTH } from "../model/feedback";
import { createTextSchema } from "./text";

const MIN_FEEDBACK_LENGTH = 10;

export const feedbackFormSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  text: createTextSchema(MAX_FEEDBACK_LENGTH).min(
    MIN_FEEDBACK_LENGTH,
    `Write at least ${MIN_FEEDBACK_LENGTH} characters`,
  ),
  includesAppVersion: z.boolean(),
});
