import type { Context, MiddlewareHandler } from "hono";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../api-error.ts";
import type { AddressGetter } from "./client-address.ts";

const WINDOW_SECONDS = 60 * 60;

interface RateLimitOptions {
  limitPerHour: number;
  getClientAddress: AddressGetter;
  /** The HTTP status of a rejected request. */
  status: 429 | 503;
}

function rejectRequest(context: Context, usage: RateLimiterRes, status: 429 | 503): never {
  const retryAfterSeconds = Math.max(1, Math.ceil(usage.msBeforeNext / 1000));
  context.header("Retry-After", String(retryAfterSeconds));
  throw new ApiError("rate_limited", `Rate limit exceeded; retry in ${retryAfterSeconds} s`, {
    status,
  });
}

/** Limits the requests of each client address. */
export function limitRequests(options: RateLimitOptions): MiddlewareHandler {
  const { limitPerHour, getClientAddress, status } = options;
  const limiter = new RateLimiterMemory({ points: limitPerHour, duration: WINDOW_SECONDS });
  return async (context, next) => {
    await limiter
      .consume(getClientAddress(context))
      .catch((usage: RateLimiterRes) => rejectRequest(context, usage, status));
    await next();
  };
}

/** Limits the 4xx responses of each client address. Successes and outages are not counted. */
export function limitFailures(options: RateLimitOptions): MiddlewareHandler {
  const { limitPerHour, getClientAddress, status } = options;
  const limiter = new RateLimiterMemory({ points: limitPerHour, duration: WINDOW_SECONDS });
  return async (context, next) => {
    const address = getClientAddress(context);
    const previousUsage = await limiter.get(address);
    if (previousUsage?.remainingPoints === 0 && previousUsage.msBeforeNext > 0) {
      rejectRequest(context, previousUsage, status);
    }
    await next();
    if (context.res.status >= 400 && context.res.status < 500) {
      await limiter
        .consume(address)
        .catch((usage: RateLimiterRes) => rejectRequest(context, usage, status));
    }
  };
}
