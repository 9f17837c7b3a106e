import { expect, test, vi } from "vitest";
import { fakeVerifier } from "../../dev/fake-verifier.ts";
import { buildErrorResponse } from "../../test/api-client.ts";
import { createTestApp } from "../../test/app.ts";
import { setUpTestDatabase } from "../../test/database.ts";

const { url, queryRows } = setUpTestDatabase();

async function createPurchase({ hoursSinceCheck = 0, purchaseToken = "dev-purchased:1" } = {}) {
  const fetchPurchase = vi.fn(fakeVerifier.fetchPurchase);
  const verifiers = { google: { ...fakeVerifier, fetchPurchase } };
  const { postVerify, postRestore } = createTestApp(url, { verifiers });
  const { purchaseId, restoreCode } = (await postVerify({ purchaseToken })).body;
  await queryRows(`update purchases set checked_at = now() - interval '${hoursSinceCheck} hours'`);
  const restorePurchase = (code = restoreCode) =>
    postRestore({ code, installId: crypto.randomUUID() });
  return { purchaseId, restoreCode, fetchPurchase, restorePurchase };
}

test("restores Pro on another install", async () => {
  const { purchaseId, restorePurchase } = await createPurchase();

  const { status, body } = await restorePurchase();

  expect(status).toBe(200);
  expect(body).toEqual({ isPro: true, purchaseId });
});

test("accepts the code in lower case without separators", async () => {
  const { restoreCode, restorePurchase } = await createPurchase();

  const response = await restorePurchase(restoreCode.toLowerCase().replaceAll("-", ""));

  expect(response.body.isPro).toBe(true);
});

test.each(["0000-0000-0000-0000", "too short", "", "\0"])(
  "answers 404 to the code %j",
  async (code) => {
    const { restorePurchase } = await createPurchase();

    expect(await restorePurchase(code)).toMatchObject(
      buildErrorResponse(404, "restore_code_not_found"),
    );
  },
);

test("does not call the store within a day of the last check", async () => {
  const { fetchPurchase, restorePurchase } = await createPurchase({ hoursSinceCheck: 23 });

  await restorePurchase();

  expect(fetchPurchase).not.toHaveBeenCalled();
});

test("calls the store once after a day", async () => {
  const { fetchPurchase, restorePurchase } = await createPurchase({ hoursSinceCheck: 25 });

  await restorePurchase();
  await restorePurchase();

  expect(fetchPurchase).toHaveBeenCalledExactlyOnceWith("dev-purchased:1");
});

test("reports and stores a refund that the recheck finds", async () => {
  const { fetchPurchase, restorePurchase } = await createPurchase({ hoursSinceCheck: 25 });
  fetchPurchase.mockResolvedValue({ status: "refunded" });

  expect(await restorePurchase()).toMatchObject({ status: 200, body: { isPro: false } });
  expect(await queryRows("select status from purchases")).toEqual([{ status: "refunded" }]);
});

test("acknowledges a purchase that the recheck finds unacknowledged", async () => {
  const { fetchPurchase, restorePurchase } = await createPurchase({ hoursSinceCheck: 25 });
  const acknowledge = vi.fn(async () => {});
  fetchPurchase.mockResolvedValue({ status: "purchased", acknowledge });

  await restorePurchase();

  expect(acknowledge).toHaveBeenCalledOnce();
});

test.each([
  [true, "dev-purchased:1"],
  [false, "dev-refunded:1"],
])("keeps isPro %s when the store does not answer", async (isPro, purchaseToken) => {
  const { fetchPurchase, restorePurchase } = await createPurchase({
    hoursSinceCheck: 25,
    purchaseToken,
  });
  fetchPurchase.mockRejectedValue(new Error("timeout"));

  expect(await restorePurchase()).toMatchObject({ status: 200, body: { isPro } });
});

test.each(["invalid", "pending"])("keeps Pro when the recheck answers %s", async (status) => {
  const { fetchPurchase, restorePurchase } = await createPurchase({ hoursSinceCheck: 25 });
  fetchPurchase.mockResolvedValue({ status });

  expect(await restorePurchase()).toMatchObject({ status: 200, body: { isPro: true } });
});

test("keeps Pro when the store is no longer configured", async () => {
  const { restoreCode } = await createPurchase({ hoursSinceCheck: 25 });

  const response = await createTestApp(url, { verifiers: {} }).postRestore({ code: restoreCode });

  expect(response).toMatchObject({ status: 200, body: { isPro: true } });
});
