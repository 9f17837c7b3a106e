import { getEntitlement } from "@dabba/app/data/entitlement/repository";
import { createTestBilling, delayMethod } from "@dabba/app/test/billing";
import { createResponseError } from "@dabba/dev/fakes/dev-api";

jest.useFakeTimers();

const CODE = "AB12-CD34-EF56-GH78";

describe("restorePurchase", () => {
  test("restores the account's purchase without a sign-in prompt", async () => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.transaction = { id: "1", state: "purchased", isFinished: true };
    const syncPurchases = jest.spyOn(storeClient, "syncPurchases");

    expect(await billing.restorePurchase()).toBe("unlocked");
    expect(syncPurchases).not.toHaveBeenCalled();
  });

  test("restores a purchase that is listed only after a sync", async () => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.syncPurchases = async () => {
      storeClient.transaction = { id: "1", state: "purchased", isFinished: true };
      return "synced";
    };

    expect(await billing.restorePurchase()).toBe("unlocked");
  });

  test("reports an account without a purchase", async () => {
    const { billing } = await createTestBilling();

    expect(await billing.restorePurchase()).toBe("no-purchase");
  });

  test("reports a dismissed sign-in prompt", async () => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.syncPurchases = async () => "cancelled";

    expect(await billing.restorePurchase()).toBe("cancelled");
  });

  test("reports an unreachable store", async () => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.outcome = "unavailable";

    expect(await billing.restorePurchase()).toBe("unavailable");
  });
});

describe("restoreWithCode", () => {
  test("stores Pro with the normalized code", async () => {
    const { billing, api, database } = await createTestBilling();
    api.purchases.push({ purchaseId: "1", restoreCode: CODE, isPro: true });

    expect(await billing.restoreWithCode(" ab12 cd34 ef56 gh78")).toBe("unlocked");
    expect(await getEntitlement(database)).toMatchObject({ isPro: true, restoreCode: CODE });
  });

  test.each([CODE, "too short"])("reports %j as a wrong code", async (code) => {
    const { billing } = await createTestBilling();

    expect(await billing.restoreWithCode(code)).toBe("wrong-code");
  });

  test("keeps Pro when the code belongs to another, refunded purchase", async () => {
    const { billing, api, database } = await createTestBilling();
    await billing.buy();
    api.purchases.push({ purchaseId: "other", restoreCode: CODE, isPro: false });

    expect(await billing.restoreWithCode(CODE)).toBe("refunded");
    expect(await getEntitlement(database)).toMatchObject({
      isPro: true,
      restoreCode: "TEST-0000-0000-0001",
    });
  });

  test("reports that the device is offline", async () => {
    const { billing, connectivity } = await createTestBilling();
    connectivity.isConnected = false;

    expect(await billing.restoreWithCode(CODE)).toBe("offline");
  });

  test.each([
    [429, "rate_limited", "rate-limited"],
    [503, "database_unavailable", "unavailable"],
  ])("maps status %i (%s) to %s", async (status, errorCode, expected) => {
    const { billing, api } = await createTestBilling();
    api.restoreEntitlement = () => Promise.reject(createResponseError({}, status, errorCode));

    expect(await billing.restoreWithCode(CODE)).toBe(expected);
  });

  test("times out after 20 s", async () => {
    const { billing, api } = await createTestBilling();
    delayMethod(api, "restoreEntitlement", 25_000);

    const outcome = billing.restoreWithCode(CODE);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await outcome).toBe("timeout");
  });
});
