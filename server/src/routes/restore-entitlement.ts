import { createRoute, type RouteHandler, z } from "@hono/zod-openapi";
import type { EntitlementService } from "../entitlements/service.ts";
import {
  commonErrorResponses,
  describeBody,
  describeError,
  describeRateLimitError,
  describeResponse,
  installIdSchema,
} from "./schemas.ts";

const requestSchema = z
  .object({
    installId: installIdSchema,
    code: z.string().max(200).describe("A restore code in any case, with or without separators."),
  })
  .openapi("RestoreEntitlementRequest");

const responseSchema = z
  .object({ isPro: z.boolean(), purchaseId: z.uuid() })
  .openapi("RestoreEntitlementResponse");

export const restoreEntitlementRoute = createRoute({
  method: "post",
  path: "/entitlement/restore",
  operationId: "restoreEntitlement",
  summary: "Look up a Pro purchase by its restore code",
  request: { body: describeBody(requestSchema) },
  responses: {
    200: describeResponse(responseSchema, "The code is known; `isPro` is false if refunded."),
    ...commonErrorResponses,
    404: describeError("No purchase has this code."),
    429: describeRateLimitError("The client has sent too many failed requests."),
    503: describeError("The database is unavailable."),
  },
});

export function createRestoreEntitlementHandler(
  service: EntitlementService,
): RouteHandler<typeof restoreEntitlementRoute> {
  return async (context) =>
    context.json(await service.restorePurchase(context.req.valid("json").code), 200);
}
