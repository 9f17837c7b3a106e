import { createTestBilling } from "@dabba/app/test/billing";
import { addHours } from "date-fns/addHours";

jest.useFakeTimers();

function advanceClock(hourCount) {
  jest.setSystemTime(addHours(Date.now(), hourCount));
}

async function createProBilling() {
  const context = await createTestBilling();
  await context.billing.buy();
  return { ...context, restoreEntitlement: jest.spyOn(context.api, "restoreEntitlement") };
}

describe("interrupted purchases", () => {
  test("completes a purchase when the app was killed after payment", async () => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.transaction = { id: "1", state: "purchased", isFinished: false };

    await billing.syncEntitlement();

    expect(await billing.isPro()).toBe(true);
    expect(storeClient.transaction.isFinished).toBe(true);
  });

  test("completes a purchase at the first launch after a server outage", async () => {
    const { billing, api, relaunchBilling } = await createTestBilling();
    api.outcome = "server-error";
    await billing.buy();
    expect(await relaunchBilling().syncEntitlement()).toBe(false);

    api.outcome = "success";

    expect(await relaunchBilling().syncEntitlement()).toBe(true);
    expect(await billing.isPro()).toBe(true);
  });

  test("finishes a transaction when the app was killed after storing Pro", async () => {
    const { storeClient, relaunchBilling } = await createProBilling();
    storeClient.transaction.isFinished = false;

    await relaunchBilling().syncEntitlement();

    expect(storeClient.transaction.isFinished).toBe(true);
  });

  test("unlocks Pro when finishing the transaction fails", async () => {
    const { billing, storeClient } = await createTestBilling();
    const finishTransaction = () => Promise.reject(new Error("service-disconnected"));
    storeClient.getOwnedPurchases = async () => [
      { store: "google", token: "dev-purchased:1", isPending: false, finishTransaction },
    ];

    await billing.syncEntitlement();

    expect(await billing.isPro()).toBe(true);
  });

  test("neither unlocks nor finishes a pending purchase", async () => {
    const { billing, storeClient } = await createTestBilling();
    storeClient.transaction = { id: "1", state: "pending", isFinished: false };

    await billing.syncEntitlement();

    expect(await billing.isPro()).toBe(false);
    expect(storeClient.transaction.isFinished).toBe(false);
  });
});

describe("daily recheck", () => {
  test("sends no request within 24 hours of the last answer", async () => {
    const { billing, api, restoreEntitlement } = await createProBilling();
    const verifyEntitlement = jest.spyOn(api, "verifyEntitlement");
    advanceClock(23);

    await billing.syncEntitlement();

    expect(restoreEntitlement).not.toHaveBeenCalled();
    expect(verifyEntitlement).not.toHaveBeenCalled();
  });

  test.each([24, -24])("posts the stored code once after %i hours", async (hourCount) => {
    const { billing, restoreEntitlement } = await createProBilling();
    advanceClock(hourCount);

    await billing.syncEntitlement();
    await billing.syncEntitlement();

    expect(restoreEntitlement.mock.calls).toMatchObject([[{ code: "TEST-0000-0000-0001" }]]);
  });

  test("turns Pro off after a refund", async () => {
    const { billing, api, storeClient } = await createProBilling();
    storeClient.transaction.state = "refunded";
    api.purchases[0].isPro = false;
    advanceClock(24);

    await billing.syncEntitlement();

    expect(await billing.isPro()).toBe(false);
  });

  test("keeps Pro after a year offline", async () => {
    const { billing, connectivity } = await createProBilling();
    connectivity.isConnected = false;
    advanceClock(365 * 24);

    await billing.syncEntitlement();

    expect(await billing.isPro()).toBe(true);
  });

  test.each(["client-error", "server-error"])("keeps Pro after a %s", async (outcome) => {
    const { billing, api } = await createProBilling();
    api.outcome = outcome;
    advanceClock(24);

    await billing.syncEntitlement();

    expect(await billing.isPro()).toBe(true);
  });

  test("keeps Pro when the server does not know the stored code", async () => {
    const { billing, api, storeClient, restoreEntitlement } = await createProBilling();
    api.purchases.pop();
    storeClient.transaction = undefined;
    advanceClock(24);

    await billing.syncEntitlement();
    await billing.syncEntitlement();

    expect(await billing.isPro()).toBe(true);
    expect(restoreEntitlement).toHaveBeenCalledTimes(1);
  });
});
