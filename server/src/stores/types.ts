import type { Purchase } from "../db/schema/purchases.ts";

export type Store = Purchase["store"];

export interface StorePurchase {
  status: Purchase["status"];
  /** Identifies the purchase in its store: every token of one purchase has the same key. */
  storeKey: string;
  /** The argument with which `fetchPurchase` reads this purchase again. */
  lookupId: string;
  /** Present while the store awaits confirmation that the purchase was delivered. */
  acknowledge?: () => Promise<unknown>;
}

export type VerificationResult = StorePurchase | { status: "pending" } | { status: "invalid" };

/** A result is the store's definite answer. Both methods reject when the store gives none. */
export interface PurchaseVerifier {
  verifyToken(purchaseToken: string): Promise<VerificationResult>;
  fetchPurchase(lookupId: string): Promise<VerificationResult>;
}

/** A store that is not configured has no verifier. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;
