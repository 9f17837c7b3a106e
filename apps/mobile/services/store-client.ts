import type { PaymentResult, StoreClient, StorePurchase } from "@dabba/app/services/store-client";
import * as Iap from "expo-iap";
import { Platform } from "react-native";
import { match, P } from "ts-pattern";

const PRO_PRODUCT_ID = "dabba_pro";

const CONNECTION_ERROR_CODES = P.union(
  Iap.ErrorCode.NetworkError,
  Iap.ErrorCode.NotPrepared,
  Iap.ErrorCode.ServiceDisconnected,
  Iap.ErrorCode.ServiceError,
  Iap.ErrorCode.ServiceTimeout,
);

/** Returns `undefined` for another product, or if there is no token to verify. */
function toStorePurchase(purchase: Iap.Purchase): StorePurchase | undefined {
  if (purchase.productId !== PRO_PRODUCT_ID || !purchase.purchaseToken) return undefined;
  return {
    store: Platform.OS === "ios" ? "apple" : "google",
    token: purchase.purchaseToken,
    isPending: purchase.purchaseState === "pending",
    async finishTransaction() {
      if ("isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid) return;
      await Iap.finishTransaction({ purchase, isConsumable: false });
    },
  };
}

function toPaymentFailure(error: unknown): PaymentResult {
  return match(error)
    .returnType<PaymentResult>()
    .with({ code: Iap.ErrorCode.UserCancelled }, () => ({ status: "cancelled" }))
    .with({ code: Iap.ErrorCode.DeferredPayment }, () => ({ status: "pending" }))
    .with({ code: Iap.ErrorCode.AlreadyOwned }, () => ({ status: "already-owned" }))
    .with({ code: CONNECTION_ERROR_CODES }, () => ({ status: "unavailable" }))
    .otherwise(() => ({ status: "refused" }));
}

/** Runs before each request, because Google Play can drop the connection at any time. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error("initConnection returned false");
}

/**
 * Resolves with the first outcome. It normally arrives through a listener, but an error can be a
 * rejection alone, and iOS only returns a transaction that the listeners have already received.
 */
function requestPurchase(): Promise<PaymentResult> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<PaymentResult>((resolve) => {
    const handleError = (error: unknown) => resolve(toPaymentFailure(error));
    const handlePurchase = (nativePurchase: Iap.Purchase) => {
      const purchase = toStorePurchase(nativePurchase);
      if (!purchase) return;
      resolve(purchase.isPending ? { status: "pending" } : { status: "purchased", purchase });
    };

    subscriptions.push(
      Iap.purchaseUpdatedListener(handlePurchase),
      Iap.purchaseErrorListener(handleError),
    );
    Iap.requestPurchase({
      type: "in-app",
      request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
    }).then((result) => [result ?? []].flat().forEach(handlePurchase), handleError);
  }).finally(() => {
    for (const subscription of subscriptions) subscription.remove();
  });
}

export function createStoreClient(): StoreClient {
  return {
    requestPurchase,

    async fetchProduct() {
      await connectToStore();
      const [product] = (await Iap.fetchProducts({ skus: [PRO_PRODUCT_ID], type: "in-app" })) ?? [];
      if (!product) throw new Error(`The store does not list product "${PRO_PRODUCT_ID}"`);
      return { displayPrice: product.displayPrice };
    },

    async getOwnedPurchases() {
      await connectToStore();
      const purchases = await Iap.getAvailablePurchases();
      return purchases.flatMap((purchase) => toStorePurchase(purchase) ?? []);
    },

    async syncPurchases() {
      await connectToStore();
      try {
        await Iap.restorePurchases();
        return "synced";
      } catch (error) {
        if (Iap.isUserCancelledError(error)) return "cancelled";
        throw error;
      }
    },

    addPurchaseListener(listener) {
      const subscription = Iap.purchaseUpdatedListener((nativePurchase) => {
        const purchase = toStorePurchase(nativePurchase);
        if (purchase) listener(purchase);
      });
      return () => subscription.remove();
    },
  };
}
