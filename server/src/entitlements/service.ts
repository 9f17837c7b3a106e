import type { Logger } from "pino";
import { match, P } from "ts-pattern";
import { ApiError } from "../api-error.ts";
import type { PurchaseRepository } from "../db/purchase-repository.ts";
import type { Purchase } from "../db/schema/purchases.ts";
import type { PurchaseVerifiers, Store, StorePurchase } from "../stores/types.ts";
import { formatRestoreCode, generateRestoreCode, parseRestoreCode } from "./restore-code.ts";

const RECHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

interface PurchaseClaim {
  installId: string;
  store: Store;
  purchaseToken: string;
}

export function createEntitlementService(
  repository: PurchaseRepository,
  verifiers: PurchaseVerifiers,
  logger: Logger,
) {
  async function verifyToken(store: Store, purchaseToken: string): Promise<StorePurchase> {
    const verifier = verifiers[store];
    if (!verifier) throw new ApiError("store_unavailable", `Store "${store}" is not configured`);
    const result = await verifier.verifyToken(purchaseToken).catch((cause: unknown) => {
      throw new ApiError("store_unavailable", `Store "${store}" is unavailable`, { cause });
    });
    return match(result)
      .with({ status: "pending" }, () => {
        throw new ApiError("purchase_pending", "The store has not completed the purchase");
      })
      .with({ status: "invalid" }, () => {
        throw new ApiError("purchase_invalid", "purchaseToken is not a Pro purchase in this app");
      })
      .with({ status: P.union("purchased", "refunded") }, (storePurchase) => storePurchase)
      .exhaustive();
  }

  /** A failure does not withhold Pro: the app acknowledges too, and the next recheck retries. */
  async function acknowledgePurchase({ acknowledge }: StorePurchase, purchaseId: string) {
    await acknowledge?.().catch((err: unknown) => {
      logger.warn({ err, purchaseId }, "purchase acknowledgement failed");
    });
  }

  /** Returns the status that the store reports now, or the stored one if it reports none. */
  async function recheckStatus(purchase: Purchase): Promise<Purchase["status"]> {
    const { id: purchaseId, store, lookupId } = purchase;
    const result = await verifiers[store]?.fetchPurchase(lookupId).catch((err: unknown) => {
      logger.warn({ err, purchaseId }, "purchase recheck failed");
      return undefined;
    });
    // A purchase that the store no longer finds was not necessarily refunded.
    if (result?.status !== "purchased" && result?.status !== "refunded") return purchase.status;

    await repository.updateStatus(purchaseId, result.status, new Date());
    await acknowledgePurchase(result, purchaseId);
    return result.status;
  }

  return {
    async verifyPurchase({ installId, store, purchaseToken }: PurchaseClaim) {
      const storePurchase = await verifyToken(store, purchaseToken);
      const { id, status, restoreCode } = await repository.savePurchase({
        installId,
        store,
        storeKey: storePurchase.storeKey,
        lookupId: storePurchase.lookupId,
        status: storePurchase.status,
        restoreCode: generateRestoreCode(),
        checkedAt: new Date(),
      });
      await acknowledgePurchase(storePurchase, id);
      return {
        isPro: status === "purchased",
        purchaseId: id,
        restoreCode: formatRestoreCode(restoreCode),
      };
    },

    async restorePurchase(code: string) {
      const restoreCode = parseRestoreCode(code);
      const purchase = restoreCode && (await repository.findByRestoreCode(restoreCode));
      if (!purchase) throw new ApiError("restore_code_not_found", "No purchase has this code");

      const isStale = Date.now() - purchase.checkedAt.getTime() > RECHECK_INTERVAL_MS;
      const status = isStale ? await recheckStatus(purchase) : purchase.status;
      return { isPro: status === "purchased", purchaseId: purchase.id };
    },
  };
}

export type EntitlementService = ReturnType<typeof createEntitlementService>;
