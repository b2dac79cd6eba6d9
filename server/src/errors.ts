const STATUS_CODES = {
  invalid_request: 400,
  unauthorized: 401,
  wrong_code: 401,
  code_expired: 401,
  not_found: 404,
  purchase_claimed: 409,
  invalid_purchase: 422,
  rate_limited: 429,
  service_unavailable: 503,
};

export type ErrorCode = keyof typeof STATUS_CODES;

/** `code` and `message` are sent to the client. `cause` is only logged. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.statusCode = STATUS_CODES[code];
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterMs: number) {
    super('rate_limited', message);
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}
