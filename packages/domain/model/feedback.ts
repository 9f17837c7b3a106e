import type { z } from "zod";
import type { feedbackFormSchema } from "../schemas/feedback";

export const FEEDBACK_CATEGORIES = ["request", "bug"] as const;
export const FEEDBACK_STATUSES = ["queued", "sent", "failed"] as const;

export const MAX_FEEDBACK_LENGTH = 2_000;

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
