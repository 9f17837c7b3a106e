import { getEntitlement } from "@dabba/app/data/entitlement/repository";
import { createTestBilling, delayMethod } from "@dabba/app/test/billing";

jest.useFakeTimers();

describe("getProduct", () => {
  test("returns the store's price", async () => {
    const { billing } = await createTestBilling();

    expect(await billing.getProduct()).toEqual({ displayPrice: "$4.99" });
  });

  test("times out after exactly 20 s", async () => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.outcome = "slow";
    const onResult = jest.fn();

    billing.getProduct().then(onResult);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith("timeout");
  });
});

describe("buy", () => {
  test("stores Pro with its restore code, then finishes the transaction", async () => {
    const { billing, database, storeClient } = await createTestBilling();

    expect(await billing.buy()).toBe("unlocked");
    expect(await getEntitlement(database)).toMatchObject({
      isPro: true,
      restoreCode: "TEST-0000-0000-0001",
    });
    expect(storeClient.transaction.isFinished).toBe(true);
  });

  test.each([
    ["cancelled", "cancelled"],
    ["error", "refused"],
    ["pending", "pending"],
    ["unavailable", "unavailable"],
  ])("leaves Pro off when the store outcome is %s", async (storeOutcome, expected) => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.outcome = storeOutcome;

    expect(await billing.buy()).toBe(expected);
    expect(await billing.isPro()).toBe(false);
  });

  test("takes no payment while offline", async () => {
    const { billing, connectivity, storeClient } = await createTestBilling();
    connectivity.isConnected = false;

    expect(await billing.buy()).toBe("offline");
    expect(storeClient.transaction).toBeUndefined();
  });

  test("does not open the payment sheet after a timeout", async () => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.outcome = "slow";

    const outcome = billing.buy();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toBe("timeout");
    expect(storeClient.transaction).toBeUndefined();
  });

  test("does not time out in the payment sheet", async () => {
    const { billing, storeClient } = await createTestBilling();
    delayMethod(storeClient, "requestPurchase", 300_000);

    const outcome = billing.buy();
    await jest.advanceTimersByTimeAsync(300_000);

    expect(await outcome).toBe("unlocked");
  });

  test("unlocks Pro when the verification arrives after its timeout", async () => {
    const { billing, api, onEntitlementChange } = await createTestBilling();
    delayMethod(api, "verifyEntitlement", 25_000);

    const outcome = billing.buy();
    await jest.advanceTimersByTimeAsync(25_000);

    expect(await outcome).toBe("unverified");
    expect(await billing.isPro()).toBe(true);
    expect(onEntitlementChange).toHaveBeenCalledTimes(1);
  });

  test("leaves the transaction unfinished while the server is down", async () => {
    const { billing, api, storeClient } = await createTestBilling();
    api.outcome = "server-error";

    expect(await billing.buy()).toBe("unverified");
    expect(await billing.isPro()).toBe(false);
    expect(storeClient.transaction.isFinished).toBe(false);
  });

  test("leaves the transaction unfinished when the entitlement cannot be stored", async () => {
    const { billing, database, storeClient } = await createTestBilling();
    await billing.isPro();
    await database.run("pragma query_only = on");

    await expect(billing.buy()).rejects.toThrow('update "entitlement"');
    expect(storeClient.transaction.isFinished).toBe(false);
  });

  test("completes a purchase that the account already owns", async () => {
    const { billing, database, storeClient } = await createTestBilling();
    storeClient.transaction = { id: "earlier", state: "purchased", isFinished: false };

    expect(await billing.buy()).toBe("unlocked");
    expect(await getEntitlement(database)).toMatchObject({ purchaseId: "earlier" });
  });

  test.each([
    ["unknown-token", "invalid"],
    ["dev-pending:1", "pending"],
    ["dev-refunded:1", "refunded"],
  ])("leaves Pro off when the server finds token %s %s", async (token, expected) => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.requestPurchase = async () => ({
      status: "purchased",
      purchase: { store: "apple", token, isPending: false, async finishTransaction() {} },
    });

    expect(await billing.buy()).toBe(expected);
    expect(await billing.isPro()).toBe(false);
  });

  test("verifies once when the listener reports the same purchase", async () => {
    const { billing, api } = await createTestBilling();
    const verifyEntitlement = jest.spyOn(api, "verifyEntitlement");
    billing.subscribeToPurchases();

    await billing.buy();

    expect(verifyEntitlement).toHaveBeenCalledTimes(1);
  });

  test("unlocks Pro when a pending payment is approved", async () => {
    const { billing, storeClient } = await createTestBilling();
    billing.subscribeToPurchases();
    storeClient.outcome = "pending";
    await billing.buy();

    storeClient.updateTransaction("purchased");
    await jest.advanceTimersByTimeAsync(0);

    expect(await billing.isPro()).toBe(true);
  });
});
