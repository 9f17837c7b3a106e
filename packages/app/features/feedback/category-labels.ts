import type { FeedbackCategory } from "@dabba/domain/model/feedback";

export const CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  request: "Request",
  bug: "Bug report",
};
