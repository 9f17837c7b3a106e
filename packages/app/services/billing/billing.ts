import { getEntitlement } from "@dabba/app/data/entitlement/repository";
import type { Connectivity } from "@dabba/app/services/connectivity";
import type { CrashReporter } from "@dabba/app/services/crash-reporter";
import type { StoreClient, StorePurchase } from "@dabba/app/services/store-client";
import { restoreCodeSchema } from "@dabba/domain/schemas/restore-code";
import pTimeout, { TimeoutError } from "p-timeout";
import { match } from "ts-pattern";
import type { Billing, BillingOutcome, ConnectionFailure } from "./types";
import { createVerifier, finishInBackground, type VerifierDependencies } from "./verifier";

/**
 * Applies to each store or server request, but not to the store's own sheets. A request that times
 * out keeps running, so a late verification still unlocks Pro.
 */
const TIMEOUT = { milliseconds: 20_000 };

interface BillingDependencies extends VerifierDependencies {
  storeClient: StoreClient;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
}

/**
 * The store is the durable record of a payment: it lists a purchase for as long as the account owns
 * it, so an interrupted purchase is recovered from that list and the app persists no token.
 */
export function createBilling(dependencies: BillingDependencies): Billing {
  const { database, storeClient, connectivity, crashReporter } = dependencies;
  const verifier = createVerifier(dependencies);

  async function queryStore<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result | ConnectionFailure> {
    if (!(await connectivity.isOnline())) return "offline";
    try {
      return await pTimeout(sendRequest(), TIMEOUT);
    } catch (error) {
      return error instanceof TimeoutError ? "timeout" : "unavailable";
    }
  }

  /** Stops at the first purchase that unlocks Pro; otherwise returns the last one's outcome. */
  async function verifyPurchases(purchases: StorePurchase[]): Promise<BillingOutcome> {
    let outcome: BillingOutcome = "no-purchase";
    for (const purchase of purchases) {
      outcome = await limitDuration(verifier.verifyPurchase(purchase), "unverified");
      if (outcome === "unlocked") break;
    }
    return outcome;
  }

  async function verifyOwnedPurchases(): Promise<BillingOutcome> {
    const purchases = await queryStore(() => storeClient.getOwnedPurchases());
    return typeof purchases === "string" ? purchases : verifyPurchases(purchases);
  }

  const getProduct = () => queryStore(() => storeClient.fetchProduct());
  const isPro = async () => (await getEntitlement(database)).isPro;

  return {
    getProduct,
    isPro,

    async buy() {
      const product = await getProduct();
      if (typeof product === "string") return product;
      return match(await storeClient.requestPurchase())
        .returnType<BillingOutcome | Promise<BillingOutcome>>()
        .with({ status: "purchased" }, ({ purchase }) => verifyPurchases([purchase]))
        .with({ status: "already-owned" }, verifyOwnedPurchases)
        .otherwise(({ status }) => status);
    },

    async restorePurchase() {
      const outcome = await verifyOwnedPurchases();
      if (outcome !== "no-purchase") return outcome;
      // Syncing can ask for a password, so it is the last resort and has no timeout.
      const syncResult = await storeClient.syncPurchases().catch(() => "unavailable" as const);
      return syncResult === "synced" ? verifyOwnedPurchases() : syncResult;
    },

    async restoreWithCode(code) {
      const { data: restoreCode } = restoreCodeSchema.safeParse(code);
      if (!restoreCode) return "wrong-code";
      if (!(await connectivity.isOnline())) return "offline";
      return limitDuration(verifier.verifyCode(restoreCode), "timeout");
    },

    async syncEntitlement() {
      if (!(await connectivity.isOnline())) return true;
      await verifier.recheckEntitlement();
      const purchases = await queryStore(() => storeClient.getOwnedPurchases());
      if (typeof purchases === "string") return true;
      if (!(await isPro())) return (await verifyPurchases(purchases)) !== "unverified";

      purchases.filter(({ isPending }) => !isPending).forEach(finishInBackground);
      return true;
    },

    subscribeToPurchases: () =>
      storeClient.addPurchaseListener((purchase) => {
        verifier.verifyPurchase(purchase).catch(crashReporter.captureError);
      }),
  };
}

function limitDuration(request: Promise<BillingOutcome>, timeoutOutcome: BillingOutcome) {
  return pTimeout(request, { ...TIMEOUT, fallback: () => timeoutOutcome });
}
