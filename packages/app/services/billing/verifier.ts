import type { ApiClient } from "@dabba/app/api/client";
import {
  getEntitlement,
  markEntitlementChecked,
  type PurchaseStatus,
  savePurchaseStatus,
} from "@dabba/app/data/entitlement/repository";
import type { Database } from "@dabba/app/db/database";
import type { StorePurchase } from "@dabba/app/services/store-client";
import { isAxiosError } from "axios";
import { differenceInHours } from "date-fns/differenceInHours";
import { match } from "ts-pattern";
import type { BillingOutcome } from "./types";

const RECHECK_INTERVAL_HOURS = 24;

export interface VerifierDependencies {
  database: Database;
  api: ApiClient;
  onEntitlementChange(): void;
}

/** Asks the server about purchases and restore codes, and stores its answers. */
export function createVerifier({ database, api, onEntitlementChange }: VerifierDependencies) {
  const verificationsByToken = new Map<string, Promise<BillingOutcome>>();

  async function applyPurchaseStatus(status: PurchaseStatus): Promise<BillingOutcome> {
    await savePurchaseStatus(database, status);
    onEntitlementChange();
    return status.isPro ? "unlocked" : "refunded";
  }

  async function requestVerification(purchase: StorePurchase): Promise<BillingOutcome> {
    const { installId } = await getEntitlement(database);
    try {
      const { store, token: purchaseToken } = purchase;
      const { data } = await api.verifyEntitlement({ installId, store, purchaseToken });
      const outcome = await applyPurchaseStatus(data);
      finishInBackground(purchase);
      return outcome;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return match(error.response?.status)
        .returnType<BillingOutcome>()
        .with(409, () => "pending")
        .with(422, () => "invalid")
        .otherwise(() => "unverified");
    }
  }

  /** The payment sheet and the store's listener report the same purchase; they share a request. */
  async function verifyPurchase(purchase: StorePurchase): Promise<BillingOutcome> {
    if (purchase.isPending) return "pending";
    const verification =
      verificationsByToken.get(purchase.token) ??
      requestVerification(purchase).finally(() => verificationsByToken.delete(purchase.token));
    verificationsByToken.set(purchase.token, verification);
    return verification;
  }

  async function verifyCode(restoreCode: string): Promise<BillingOutcome> {
    const { installId } = await getEntitlement(database);
    try {
      const { data } = await api.restoreEntitlement({ installId, code: restoreCode });
      return await applyPurchaseStatus({ ...data, restoreCode });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return match(error.response?.status)
        .returnType<BillingOutcome>()
        .with(404, () => "wrong-code")
        .with(429, () => "rate-limited")
        .otherwise(() => "unavailable");
    }
  }

  /** Detects a refund, at most daily. A request without an answer does not count as a check. */
  async function recheckEntitlement(): Promise<void> {
    const { restoreCode, lastCheckedAt } = await getEntitlement(database);
    // The absolute value covers a clock that was set back.
    const isRecent =
      lastCheckedAt &&
      Math.abs(differenceInHours(new Date(), lastCheckedAt)) < RECHECK_INTERVAL_HOURS;
    if (!restoreCode || isRecent) return;
    if ((await verifyCode(restoreCode)) === "wrong-code") await markEntitlementChecked(database);
  }

  return { verifyPurchase, verifyCode, recheckEntitlement };
}

/** A failure must not withhold Pro. The store keeps listing the purchase, so the next sync retries. */
export function finishInBackground(purchase: StorePurchase): void {
  purchase.finishTransaction().catch(() => undefined);
}
