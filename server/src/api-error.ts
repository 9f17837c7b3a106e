/** The default HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  route_not_found: 404,
  restore_code_not_found: 404,
  purchase_pending: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  purchase_invalid: 422,
  rate_limited: 429,
  internal_error: 500,
  store_unavailable: 503,
  database_unavailable: 503,
} as const;

type ErrorCode = keyof typeof ERROR_STATUSES;
type ErrorStatus = (typeof ERROR_STATUSES)[ErrorCode];

/** An error whose `code` and `message` are sent to the client. Its `cause` is only logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: ErrorStatus;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions & { status?: ErrorStatus }) {
    super(message, options);
    this.code = code;
    this.status = options?.status ?? ERROR_STATUSES[code];
  }
}
