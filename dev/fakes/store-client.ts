import type { PaymentResult, StoreClient, StorePurchase } from "@dabba/app/services/store-client";
import { match } from "ts-pattern";
import { createEmitter } from "./emitter";

/** Longer than the billing timeout. */
const SLOW_RESPONSE_MS = 25_000;

interface FakeTransaction {
  id: string;
  state: "purchased" | "pending" | "refunded";
  isFinished: boolean;
}

export interface FakeStoreClient extends StoreClient {
  /** "slow" and "unavailable" affect the connection; the others affect the payment sheet. */
  outcome: "success" | "cancelled" | "error" | "pending" | "slow" | "unavailable";
  /** What the store account owns. */
  transaction: FakeTransaction | undefined;
  /** Approves or refunds `transaction` and notifies the listeners, as a store does. */
  updateTransaction(state: FakeTransaction["state"]): void;
}

function toStorePurchase(transaction: FakeTransaction): StorePurchase {
  return {
    store: "google",
    // The dev server's verifier reads the state from the token.
    token: `dev-${transaction.state}:${transaction.id}`,
    isPending: transaction.state === "pending",
    async finishTransaction() {
      transaction.isFinished = true;
    },
  };
}

export function createFakeStoreClient(): FakeStoreClient {
  const purchaseEmitter = createEmitter<StorePurchase>();

  async function connectToStore() {
    if (store.outcome === "unavailable") throw new Error('The store outcome is "unavailable"');
    if (store.outcome === "slow") {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  function createTransaction(state: "purchased" | "pending"): PaymentResult {
    store.transaction = { id: Math.random().toString(36).slice(2), state, isFinished: false };
    const purchase = toStorePurchase(store.transaction);
    purchaseEmitter.emitEvent(purchase);
    return state === "pending" ? { status: state } : { status: state, purchase };
  }

  const store: FakeStoreClient = {
    outcome: "success",
    transaction: undefined,
    addPurchaseListener: purchaseEmitter.addListener,

    updateTransaction(state) {
      if (!store.transaction) return;
      store.transaction.state = state;
      purchaseEmitter.emitEvent(toStorePurchase(store.transaction));
    },

    async fetchProduct() {
      await connectToStore();
      return { displayPrice: "$4.99" };
    },

    async requestPurchase() {
      if (store.transaction?.state === "purchased") return { status: "already-owned" };
      return match(store.outcome)
        .returnType<PaymentResult>()
        .with("success", "slow", () => createTransaction("purchased"))
        .with("pending", () => createTransaction("pending"))
        .with("cancelled", "unavailable", (status) => ({ status }))
        .with("error", () => ({ status: "refused" }))
        .exhaustive();
    },

    async getOwnedPurchases() {
      await connectToStore();
      const { transaction } = store;
      return transaction && transaction.state !== "refunded" ? [toStorePurchase(transaction)] : [];
    },

    async syncPurchases() {
      await connectToStore();
      return "synced";
    },
  };
  return store;
}
