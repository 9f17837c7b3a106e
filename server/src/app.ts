import { OpenAPIHono } from "@hono/zod-openapi";
import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";
import { ApiError } from "./api-error.ts";
import type { Database } from "./db/client.ts";
import { createFeedbackRepository } from "./db/feedback-repository.ts";
import { createPurchaseRepository } from "./db/purchase-repository.ts";
import { createEntitlementService } from "./entitlements/service.ts";
import type { Env } from "./env.ts";
import { formatIssues } from "./format-issues.ts";
import { limitBodySize } from "./http/body-limit.ts";
import { type AddressGetter, createClientAddressGetter } from "./http/client-address.ts";
import { createErrorHandler } from "./http/error-handler.ts";
import { limitFailures, limitRequests } from "./http/rate-limit.ts";
import { logRequests } from "./http/request-log.ts";
import { createFeedbackHandler, feedbackRoute } from "./routes/feedback.ts";
import { createHealthHandler, healthRoute } from "./routes/health.ts";
import {
  createRestoreEntitlementHandler,
  restoreEntitlementRoute,
} from "./routes/restore-entitlement.ts";
import {
  createVerifyEntitlementHandler,
  verifyEntitlementRoute,
} from "./routes/verify-entitlement.ts";
import type { PurchaseVerifiers } from "./stores/types.ts";

export interface AppOptions {
  env: Env;
  database: Database;
  verifiers: PurchaseVerifiers;
  logger: Logger;
  /** Returns the address of the socket's peer, which only the HTTP adapter knows. */
  getPeerAddress: AddressGetter;
  /** Runs before every route. */
  middleware?: MiddlewareHandler;
}

/** Builds the request handler without opening a socket. */
export function createApp({
  env,
  database,
  verifiers,
  logger,
  getPeerAddress,
  middleware,
}: AppOptions) {
  const app = new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) throw new ApiError("invalid_request", formatIssues(result.error));
    },
  });
  const handleError = createErrorHandler(logger);
  app.onError(handleError);
  app.notFound((context) =>
    handleError(new ApiError("route_not_found", "No route has this method and path"), context),
  );

  app.use(logRequests(logger));
  if (middleware) app.use(middleware);
  app.use(limitBodySize);

  const getClientAddress = createClientAddressGetter(env.TRUSTED_PROXY_COUNT, getPeerAddress);
  app.post(
    feedbackRoute.path,
    // The app marks a report as failed on any 4xx, and keeps it queued on a 5xx.
    limitRequests({ limitPerHour: env.FEEDBACK_REQUESTS_PER_HOUR, getClientAddress, status: 503 }),
  );
  app.post(
    verifyEntitlementRoute.path,
    limitRequests({ limitPerHour: env.VERIFY_REQUESTS_PER_HOUR, getClientAddress, status: 429 }),
  );
  app.post(
    restoreEntitlementRoute.path,
    limitFailures({ limitPerHour: env.RESTORE_FAILURES_PER_HOUR, getClientAddress, status: 429 }),
  );

  const entitlements = createEntitlementService(
    createPurchaseRepository(database),
    verifiers,
    logger,
  );
  app.openapi(healthRoute, createHealthHandler(database));
  app.openapi(feedbackRoute, createFeedbackHandler(createFeedbackRepository(database)));
  app.openapi(verifyEntitlementRoute, createVerifyEntitlementHandler(entitlements));
  app.openapi(restoreEntitlementRoute, createRestoreEntitlementHandler(entitlements));
  return app;
}
