export type LimitName = "logs" | "versions";

/** The free tier has no slot for the new record. The screen opens Pro in response. */
export class LimitReachedError extends Error {
  override readonly name = "LimitReachedError";
  readonly limit: LimitName;

  constructor(limit: LimitName) {
    super(`Free tier limit reached: ${limit}`);
    this.limit = limit;
  }
}
