import { match } from "ts-pattern";
import type { PurchaseVerifier, VerificationResult } from "../src/stores/types.ts";

async function verifyToken(token: string): Promise<VerificationResult> {
  const [, tokenStatus, purchaseId] = /^dev-([a-z]+):(.{1,200})$/.exec(token) ?? [];
  return match(tokenStatus)
    .returnType<VerificationResult>()
    .with("purchased", "refunded", (status) => ({
      status,
      storeKey: `dev:${purchaseId}`,
      lookupId: token,
    }))
    .with("pending", (status) => ({ status }))
    .otherwise(() => ({ status: "invalid" }));
}

/**
 * Accepts `dev-purchased:<id>`, `dev-pending:<id>` and `dev-refunded:<id>`. Tokens with the same
 * id are one purchase, so verifying `dev-refunded:1` refunds `dev-purchased:1`.
 */
export const fakeVerifier: PurchaseVerifier = { verifyToken, fetchPurchase: verifyToken };
