import { createRoute, type RouteHandler, z } from "@hono/zod-openapi";
import type { FeedbackRepository } from "../db/feedback-repository.ts";
import { feedbackCategory } from "../db/schema/feedback.ts";
import {
  commonErrorResponses,
  describeBody,
  describeRateLimitError,
  describeResponse,
  installIdSchema,
  opaqueTokenSchema,
} from "./schemas.ts";

/** PostgreSQL cannot store U+0000, and rejecting an invisible character would lose the report. */
function replaceNullCharacters(text: string): string {
  return text.replaceAll("\0", "\uFFFD");
}

const requestSchema = z
  .object({
    category: z.enum(feedbackCategory.enumValues).openapi("FeedbackCategory"),
    text: z
      .string()
      .trim()
      .min(10)
      .max(2000)
      .overwrite(replaceNullCharacters)
      .describe("The length is counted in Unicode code points after trimming."),
    appVersion: z.string().trim().max(100).overwrite(replaceNullCharacters).optional(),
    installId: installIdSchema,
  })
  .openapi("CreateFeedbackRequest");

const headersSchema = z.object({
  "Idempotency-Key": opaqueTokenSchema
    .max(255)
    .optional()
    .describe("Requests from one install with the same key store one report."),
});

const responseSchema = z.object({ id: z.uuid() }).openapi("CreateFeedbackResponse");

export const feedbackRoute = createRoute({
  method: "post",
  path: "/feedback",
  operationId: "createFeedback",
  summary: "Store a request or a bug report",
  request: { headers: headersSchema, body: describeBody(requestSchema) },
  responses: {
    201: describeResponse(responseSchema, "The report is stored."),
    ...commonErrorResponses,
    503: describeRateLimitError("The database is unavailable or the client is rate limited."),
  },
});

export function createFeedbackHandler(
  repository: FeedbackRepository,
): RouteHandler<typeof feedbackRoute> {
  return async (context) => {
    const { installId, category, text, appVersion } = context.req.valid("json");
    const { id } = await repository.saveFeedback({
      installId,
      category,
      text,
      appVersion: appVersion || null,
      idempotencyKey: context.req.valid("header")["Idempotency-Key"] ?? null,
    });
    return context.json({ id }, 201);
  };
}
