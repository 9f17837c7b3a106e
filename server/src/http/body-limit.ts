import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "../api-error.ts";

export const MAX_BODY_BYTES = 64 * 1024;

function rejectBody(): never {
  throw new ApiError("payload_too_large", `Request body exceeds ${MAX_BODY_BYTES} bytes`);
}

const limitStreamedBody = bodyLimit({ maxSize: MAX_BODY_BYTES, onError: rejectBody });

/**
 * Hono's `bodyLimit` makes the Node adapter build a web stream for the body, which is slow, so it
 * handles only bodies of unknown length. Node's HTTP parser enforces a declared Content-Length.
 */
export const limitBodySize: MiddlewareHandler = (context, next) => {
  const contentLength = context.req.header("Content-Length");
  if (contentLength === undefined) return limitStreamedBody(context, next);
  return Number(contentLength) > MAX_BODY_BYTES ? rejectBody() : next();
};
