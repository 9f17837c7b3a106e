import { z } from "zod";

export const FEEDBACK_CATEGORIES = ["request", "bug"] as const;
export const FEEDBACK_STATUSES = ["queued", "sent", "failed"] as const;

const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2_000;

export const feedbackFormSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z
    .string()
    .trim()
    .min(MIN_FEEDBACK_LENGTH, `Write at least ${MIN_FEEDBACK_LENGTH} characters`)
    .max(MAX_FEEDBACK_LENGTH, `Use at most ${MAX_FEEDBACK_LENGTH.toLocaleString("en")} characters`),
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

/** Counts as the schema and the server do: Unicode code points, after trimming. */
export function countFeedbackCharacters(text: string): number {
  return [...text.trim()].length;
}
