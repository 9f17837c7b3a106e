import { DrizzleQueryError } from "drizzle-orm";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import { match, P } from "ts-pattern";
import { ApiError } from "../api-error.ts";

function convertToApiError(error: unknown): ApiError {
  return match(error)
    .with(P.instanceOf(ApiError), (apiError) => apiError)
    .with(
      P.instanceOf(HTTPException).and({ status: 400 }),
      ({ message }) => new ApiError("invalid_request", message),
    )
    .with(
      P.instanceOf(HTTPException).and({ status: 415 }),
      () => new ApiError("unsupported_media_type", "Content-Type must be application/json"),
    )
    .with(
      P.instanceOf(DrizzleQueryError),
      () => new ApiError("database_unavailable", "The database is unavailable"),
    )
    .with(
      // Database and store errors arrive wrapped, so this one is from the client's socket.
      { code: "ECONNRESET" },
      () => new ApiError("invalid_request", "The connection closed before the body ended"),
    )
    .otherwise(() => new ApiError("internal_error", "Internal server error"));
}

/** Gives every failure the documented body, and logs each 5xx other than `rate_limited`. */
export function createErrorHandler(logger: Logger): ErrorHandler {
  return (err, context) => {
    const { code, message, status } = convertToApiError(err);
    if (status >= 500 && code !== "rate_limited") logger.error({ err }, message);
    return context.json({ error: { code, message } }, status);
  };
}
