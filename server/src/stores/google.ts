import { androidpublisher, auth } from "@googleapis/androidpublisher";
import { isMatching, match, P } from "ts-pattern";
import type { PurchaseVerifier, VerificationResult } from "./types.ts";

export interface GoogleConfig {
  productId: string;
  packageName: string;
  clientEmail: string;
  privateKey: string;
  timeoutMs: number;
  fetchImplementation?: typeof fetch;
}

const isInvalidTokenError = isMatching({ status: P.union(400, 404, 410) });

export function createGoogleVerifier(config: GoogleConfig): PurchaseVerifier {
  const { productId, packageName } = config;
  // An explicit JWT client keeps the library from searching for default credentials.
  const authClient = new auth.JWT({
    email: config.clientEmail,
    key: config.privateKey,
    scopes: ["https://www.googleapis.com/auth/androidpublisher"],
    // These options cover the OAuth request too. Retries would outlast the app's own timeout.
    transporterOptions: {
      timeout: config.timeoutMs,
      retryConfig: { retry: 0 },
      fetchImplementation: config.fetchImplementation,
    },
  });
  const { purchases } = androidpublisher({ version: "v3", auth: authClient });

  async function findPurchase(token: string) {
    // Outside the try block: OAuth answers 400 to a revoked key, which says nothing of `token`.
    await authClient.getAccessToken();
    try {
      return (await purchases.productsv2.getproductpurchasev2({ packageName, token })).data;
    } catch (error) {
      if (isInvalidTokenError(error)) return undefined;
      throw error;
    }
  }

  async function verifyToken(token: string): Promise<VerificationResult> {
    // The token becomes a URL path segment, and the client throws on a dot segment.
    if (token === "." || token === "..") return { status: "invalid" };
    const purchase = await findPurchase(token);
    if (!purchase?.productLineItem?.some((item) => item.productId === productId)) {
      return { status: "invalid" };
    }
    // The token is the key because `orderId` is absent from a promo code purchase.
    const identifiers = { storeKey: token, lookupId: token };
    return match(purchase.purchaseStateContext?.purchaseState)
      .returnType<VerificationResult>()
      .with("PURCHASED", () => ({
        status: "purchased",
        ...identifiers,
        acknowledge:
          purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            ? undefined
            : () => purchases.products.acknowledge({ packageName, productId, token }),
      }))
      .with("CANCELLED", () => ({ status: "refunded", ...identifiers }))
      .with("PENDING", () => ({ status: "pending" }))
      .otherwise((purchaseState) => {
        throw new Error(`Unexpected purchaseState: ${purchaseState}`);
      });
  }

  return { verifyToken, fetchPurchase: verifyToken };
}
