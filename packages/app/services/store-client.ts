import type { Store } from "@dabba/app/api/generated/dabba-api";

export interface StoreProduct {
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  store: Store;
  token: string;
  /** True until a deferred payment, such as cash or a parent's approval, completes. */
  isPending: boolean;
  /** Tells the store that Pro was delivered. Idempotent. */
  finishTransaction(): Promise<void>;
}

export type PaymentResult =
  | { status: "purchased"; purchase: StorePurchase }
  | { status: "already-owned" }
  | { status: "cancelled" | "pending" | "refused" | "unavailable" };

/** The App Store or Google Play, for the Pro product. Each request connects if it has to. */
export interface StoreClient {
  /** Rejects if the store is unreachable or does not list the product. */
  fetchProduct(): Promise<StoreProduct>;
  /** Opens the payment sheet and resolves when it closes. Call `fetchProduct` first. */
  requestPurchase(): Promise<PaymentResult>;
  /** Lists the store account's purchases, finished or not, without any prompt. */
  getOwnedPurchases(): Promise<StorePurchase[]>;
  /** Refreshes what `getOwnedPurchases` lists. The App Store may show a sign-in prompt. */
  syncPurchases(): Promise<"synced" | "cancelled">;
  /** Reports each new or changed purchase. Returns the function that unsubscribes. */
  addPurchaseListener(listener: (purchase: StorePurchase) => void): () => void;
}
