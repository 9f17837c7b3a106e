import { createRoute, type RouteHandler, z } from "@hono/zod-openapi";
import { purchaseStore } from "../db/schema/purchases.ts";
import type { EntitlementService } from "../entitlements/service.ts";
import {
  commonErrorResponses,
  describeBody,
  describeError,
  describeRateLimitError,
  describeResponse,
  installIdSchema,
  opaqueTokenSchema,
} from "./schemas.ts";

const requestSchema = z
  .object({
    installId: installIdSchema,
    store: z.enum(purchaseStore.enumValues).openapi("Store"),
    purchaseToken: opaqueTokenSchema
      .max(16_384)
      .describe("The signed transaction (JWS) from Apple, or the purchase token from Google."),
  })
  .openapi("VerifyEntitlementRequest");

const responseSchema = z
  .object({
    isPro: z.boolean(),
    purchaseId: z.uuid(),
    restoreCode: z.string().describe("16 Crockford base32 characters: XXXX-XXXX-XXXX-XXXX."),
  })
  .openapi("VerifyEntitlementResponse");

export const verifyEntitlementRoute = createRoute({
  method: "post",
  path: "/entitlement/verify",
  operationId: "verifyEntitlement",
  summary: "Verify a Pro purchase with its store",
  request: { body: describeBody(requestSchema) },
  responses: {
    200: describeResponse(responseSchema, "The purchase is genuine; `isPro` is false if refunded."),
    ...commonErrorResponses,
    409: describeError("The purchase is pending."),
    422: describeError("The token is not a Pro purchase in this app."),
    429: describeRateLimitError("The client is rate limited."),
    503: describeError(
      "The store is unreachable or not configured, or the database is unavailable.",
    ),
  },
});

export function createVerifyEntitlementHandler(
  service: EntitlementService,
): RouteHandler<typeof verifyEntitlementRoute> {
  return async (context) =>
    context.json(await service.verifyPurchase(context.req.valid("json")), 200);
}
