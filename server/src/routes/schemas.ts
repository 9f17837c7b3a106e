import { z } from "@hono/zod-openapi";
import { ERROR_STATUSES } from "../api-error.ts";
import { MAX_BODY_BYTES } from "../http/body-limit.ts";

export const installIdSchema = z.guid().openapi({ format: "uuid" });

/** A machine-generated value. Visible ASCII excludes U+0000, which PostgreSQL cannot store. */
export const opaqueTokenSchema = z.string().regex(/^[!-~]+$/, "Expected visible ASCII characters");

const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES)).openapi("ErrorCode"),
      message: z.string().describe("For developers; the app words its own messages."),
    }),
  })
  .openapi("ErrorResponse");

export function describeResponse<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { "application/json": { schema } } };
}

/** Without `required`, a request that has no body would skip validation. */
export function describeBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { "application/json": { schema } } };
}

export function describeError(description: string) {
  return describeResponse(errorResponseSchema, description);
}

export function describeRateLimitError(description: string) {
  const retryAfterSchema = z.int().optional().describe("Seconds to wait, with `rate_limited`.");
  return { ...describeError(description), headers: z.object({ "Retry-After": retryAfterSchema }) };
}

/** The error responses of every route that takes a JSON body. */
export const commonErrorResponses = {
  400: describeError("The JSON is malformed or a field is invalid."),
  413: describeError(`The body exceeds ${MAX_BODY_BYTES} bytes.`),
  415: describeError("Content-Type is not application/json."),
  500: describeError("An unexpected error."),
};
