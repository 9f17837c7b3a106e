import { z } from "zod";
import { createTextSchema } from "./text";

export const FEEDBACK_CATEGORIES = ["request", "bug"] as const;
export const FEEDBACK_STATUSES = ["queued", "sent", "failed"] as const;

const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2_000;

export const feedbackFormSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  text: createTextSchema(MAX_FEEDBACK_LENGTH).min(
    MIN_FEEDBACK_LENGTH,
    `Write at least ${MIN_FEEDBACK_LENGTH} characters`,
  ),
  includesAppVersion: z.boolean(),
});

export type FeedbackFormValues = z.infer<typeof feedbackFormSchema>;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];
export type FeedbackStatus = (typeof FEEDBACK_STATUSES)[number];

export interface FeedbackContent {
  category: FeedbackCategory;
  text: string;
  appVersion: string | null;
}

export interface FeedbackItem extends FeedbackContent {
  id: string;
  status: FeedbackStatus;
  createdAt: number;
}
