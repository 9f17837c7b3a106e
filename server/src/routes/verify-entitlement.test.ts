import { expect, test } from "vitest";
import { buildErrorResponse } from "../../test/api-client.ts";
import { createTestApp } from "../../test/app.ts";
import { setUpTestDatabase } from "../../test/database.ts";

const { url, queryRows } = setUpTestDatabase();

function createAppWithAcknowledgement(acknowledge) {
  const verifyToken = async () => ({
    status: "purchased",
    storeKey: "1",
    lookupId: "1",
    acknowledge,
  });
  return createTestApp(url, { verifiers: { google: { verifyToken } } });
}

test.each(["apple", "google"])(
  "grants Pro and a restore code for a purchase from %s",
  async (store) => {
    const { status, body } = await createTestApp(url).postVerify({ store });

    const [{ id }] = await queryRows("select id from purchases");
    expect(status).toBe(200);
    expect(body).toEqual({
      isPro: true,
      purchaseId: id,
      restoreCode: expect.stringMatching(/^([0-9A-HJKMNP-TV-Z]{4}-){3}[0-9A-HJKMNP-TV-Z]{4}$/),
    });
  },
);

test("gives one code to concurrent verifications of one purchase", async () => {
  const { postVerify } = createTestApp(url);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => postVerify({ installId: crypto.randomUUID() })),
  );

  expect(responses).toMatchObject(Array(20).fill({ status: 200, body: responses[0].body }));
  expect(await queryRows("select id from purchases")).toHaveLength(1);
});

test("gives each purchase its own code", async () => {
  const { postVerify } = createTestApp(url);

  const first = await postVerify({ purchaseToken: "dev-purchased:1" });
  const second = await postVerify({ purchaseToken: "dev-purchased:2" });

  expect(second.status).toBe(200);
  expect(second.body.restoreCode).not.toBe(first.body.restoreCode);
});

test("answers isPro false once the purchase is refunded", async () => {
  const { postVerify } = createTestApp(url);
  const { body } = await postVerify({ purchaseToken: "dev-purchased:1" });

  const response = await postVerify({ purchaseToken: "dev-refunded:1" });

  expect(response).toMatchObject({ status: 200, body: { ...body, isPro: false } });
});

test.each([
  ["dev-pending:1", 409, "purchase_pending"],
  ["unknown-token", 422, "purchase_invalid"],
  ["", 400, "invalid_request"],
  ["dev-purchased:\0", 400, "invalid_request"],
])("answers the token %j with %i and stores nothing", async (purchaseToken, status, code) => {
  const response = await createTestApp(url).postVerify({ purchaseToken });

  expect(response).toMatchObject(buildErrorResponse(status, code));
  expect(await queryRows("select id from purchases")).toEqual([]);
});

test.each([
  ["not configured", {}],
  ["unreachable", { google: { verifyToken: () => Promise.reject(new Error("ECONNRESET")) } }],
])("answers 503 when the store is %s", async (_name, verifiers) => {
  const response = await createTestApp(url, { verifiers }).postVerify();

  expect(response).toMatchObject(buildErrorResponse(503, "store_unavailable"));
});

test("stores the purchase before acknowledging it", async () => {
  let rowsAtAcknowledgement = [];
  const { postVerify } = createAppWithAcknowledgement(async () => {
    rowsAtAcknowledgement = await queryRows("select status from purchases");
  });

  await postVerify();

  expect(rowsAtAcknowledgement).toEqual([{ status: "purchased" }]);
});

test("grants Pro when the acknowledgement fails", async () => {
  const { postVerify } = createAppWithAcknowledgement(() => Promise.reject(new Error("timeout")));

  expect(await postVerify()).toMatchObject({ status: 200, body: { isPro: true } });
});
