import type { StoreProduct } from "@dabba/app/services/store-client";

/** The store or the server gave no answer. */
export type ConnectionFailure = "offline" | "timeout" | "unavailable";

export type BillingOutcome =
  | ConnectionFailure
  | "unlocked"
  | "cancelled"
  /** The store is waiting for a deferred payment. */
  | "pending"
  /** The store declined the payment. */
  | "refused"
  /** Paid, but the server has not answered. `syncEntitlement` completes it later. */
  | "unverified"
  /** The server rejected the store's token. */
  | "invalid"
  | "refunded"
  | "no-purchase"
  | "wrong-code"
  | "rate-limited";

/** Expected failures are returned as outcomes, not thrown. */
export interface Billing {
  getProduct(): Promise<StoreProduct | ConnectionFailure>;
  buy(): Promise<BillingOutcome>;
  /** Restores the purchase of the device's store account. */
  restorePurchase(): Promise<BillingOutcome>;
  restoreWithCode(code: string): Promise<BillingOutcome>;
  /** Reads the stored entitlement, so it works offline. */
  isPro(): Promise<boolean>;
  /**
   * Completes interrupted purchases and runs the daily refund check. Resolves to false if a paid
   * purchase is still unverified.
   */
  syncEntitlement(): Promise<boolean>;
  /** Completes each purchase that the store reports. Returns the function that unsubscribes. */
  subscribeToPurchases(): () => void;
}
