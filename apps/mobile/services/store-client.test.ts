import { EventEmitter } from "node:events";
import { Platform } from "react-native";
import { createStoreClient } from "./store-client";

let mockNativeModule = {};

// expo-iap's JavaScript runs for real, over a mock of its native module.
jest.mock("expo-iap/build/ExpoIapModule", () => ({
  __esModule: true,
  default: new Proxy({}, { get: (_target, name) => mockNativeModule?.[name] }),
  getNativeModule: () => mockNativeModule,
}));

const STORE = Platform.select({ ios: "apple", android: "google" });
const FINISH_METHOD = Platform.select({
  ios: "finishTransaction",
  android: "acknowledgePurchaseAndroid",
});

const storeClient = createStoreClient();
let nativeEvents: EventEmitter;
let transactionCount = 0;

/** Each has its own id, because expo-iap drops an iOS transaction that it has already emitted. */
function buildPurchase(overrides) {
  const id = `transaction-${++transactionCount}`;
  return {
    id,
    transactionId: id,
    productId: "dabba_pro",
    purchaseToken: "token-1",
    purchaseState: "purchased",
    store: STORE,
    quantity: 1,
    isAutoRenewing: false,
    transactionDate: 1_800_000_000_000,
    ...overrides,
  };
}

function emitOnPurchaseRequest(eventName, payload) {
  mockNativeModule.requestPurchase.mockImplementation(async () => {
    setImmediate(() => nativeEvents.emit(eventName, payload));
    return [];
  });
}

beforeEach(() => {
  nativeEvents = new EventEmitter();
  mockNativeModule = {
    addListener(eventName, listener) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    },
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [
      { id: "dabba_pro", platform: Platform.OS, displayPrice: "4,99 €" },
    ]),
    requestPurchase: jest.fn(),
    getAvailableItems: jest.fn(async () => []),
    syncIOS: jest.fn(async () => true),
    [FINISH_METHOD]: jest.fn(),
  };
});

describe("fetchProduct", () => {
  test("returns the store's formatted price", async () => {
    expect(await storeClient.fetchProduct()).toEqual({ displayPrice: "4,99 €" });
  });

  test("rejects when the store omits the product", async () => {
    mockNativeModule.fetchProducts.mockResolvedValue([]);

    await expect(storeClient.fetchProduct()).rejects.toThrow('does not list product "dabba_pro"');
  });

  test("connects again after a failed connection", async () => {
    mockNativeModule.initConnection.mockResolvedValueOnce(false);

    await expect(storeClient.fetchProduct()).rejects.toThrow("initConnection returned false");
    expect(await storeClient.fetchProduct()).toEqual({ displayPrice: "4,99 €" });
  });
});

describe("requestPurchase", () => {
  test("returns the purchase that the listener receives", async () => {
    emitOnPurchaseRequest("purchase-updated", buildPurchase());

    expect(await storeClient.requestPurchase()).toMatchObject({
      status: "purchased",
      purchase: { store: STORE, token: "token-1", isPending: false },
    });
  });

  test("returns a purchase that is not emitted again", async () => {
    mockNativeModule.requestPurchase.mockResolvedValue(buildPurchase());

    expect(await storeClient.requestPurchase()).toMatchObject({ status: "purchased" });
  });

  test("maps a purchase in the pending state to pending", async () => {
    emitOnPurchaseRequest("purchase-updated", buildPurchase({ purchaseState: "pending" }));

    expect(await storeClient.requestPurchase()).toEqual({ status: "pending" });
  });

  describe.each([
    ["user-cancelled", "cancelled"],
    ["deferred-payment", "pending"],
    ["already-owned", "already-owned"],
    ["network-error", "unavailable"],
    ["purchase-error", "refused"],
  ])("error code %s", (code, status) => {
    test(`is ${status} when emitted`, async () => {
      emitOnPurchaseRequest("purchase-error", { code });

      expect(await storeClient.requestPurchase()).toEqual({ status });
    });

    test(`is ${status} when rejected`, async () => {
      mockNativeModule.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));

      expect(await storeClient.requestPurchase()).toEqual({ status });
    });
  });

  test("removes its listeners afterwards", async () => {
    emitOnPurchaseRequest("purchase-error", { code: "user-cancelled" });

    await storeClient.requestPurchase();

    expect(nativeEvents.eventNames()).toEqual([]);
  });
});

describe("getOwnedPurchases", () => {
  test("omits other products", async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([
      buildPurchase({ productId: "other", purchaseToken: "token-2" }),
      buildPurchase(),
    ]);

    expect(await storeClient.getOwnedPurchases()).toMatchObject([{ token: "token-1" }]);
  });

  test("finishes a purchase without consuming it", async () => {
    const nativePurchase = buildPurchase();
    mockNativeModule.getAvailableItems.mockResolvedValue([nativePurchase]);
    const [purchase] = await storeClient.getOwnedPurchases();

    await purchase.finishTransaction();

    expect(mockNativeModule[FINISH_METHOD].mock.calls).toEqual([
      Platform.select({ ios: [nativePurchase, false], android: ["token-1"] }),
    ]);
  });

  test("does not acknowledge a purchase twice", async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([
      buildPurchase({ isAcknowledgedAndroid: true }),
    ]);
    const [purchase] = await storeClient.getOwnedPurchases();

    await purchase.finishTransaction();

    expect(mockNativeModule[FINISH_METHOD]).not.toHaveBeenCalled();
  });
});

describe("syncPurchases", () => {
  const SYNC_METHOD = Platform.select({ ios: "syncIOS", android: "getAvailableItems" });

  test("resolves to synced", async () => {
    expect(await storeClient.syncPurchases()).toBe("synced");
  });

  test("maps a dismissed sign-in prompt to cancelled", async () => {
    mockNativeModule[SYNC_METHOD].mockRejectedValue({ code: "user-cancelled" });

    expect(await storeClient.syncPurchases()).toBe("cancelled");
  });

  test("rejects on any other error", async () => {
    mockNativeModule[SYNC_METHOD].mockRejectedValue({ code: "service-error" });

    await expect(storeClient.syncPurchases()).rejects.toMatchObject({ code: "service-error" });
  });
});

test("reports purchases to a listener until it unsubscribes", () => {
  const tokens = [];
  const unsubscribe = storeClient.addPurchaseListener(({ token }) => tokens.push(token));

  nativeEvents.emit("purchase-updated", buildPurchase());
  unsubscribe();
  nativeEvents.emit("purchase-updated", buildPurchase({ purchaseToken: "token-2" }));

  expect(tokens).toEqual(["token-1"]);
});
