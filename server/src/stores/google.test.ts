import { expect, test } from "vitest";
import { generatePrivateKey } from "../../test/credentials.ts";
import { startMockServer } from "../../test/loopback.ts";
import { createGoogleVerifier } from "./google.ts";

const PRIVATE_KEY = generatePrivateKey("rsa");
const PURCHASES_PATH = "/androidpublisher/v3/applications/app.dabba.mobile/purchases";
const OAUTH_REQUEST = "POST /token";
const LOOKUP_REQUEST = `GET ${PURCHASES_PATH}/productsv2/tokens/play-token`;
const ACKNOWLEDGE_REQUEST = `POST ${PURCHASES_PATH}/products/dabba_pro/tokens/play-token:acknowledge`;

function buildPurchaseResponse({
  productId = "dabba_pro",
  purchaseState = "PURCHASED",
  acknowledgementState = "ACKNOWLEDGEMENT_STATE_PENDING",
} = {}) {
  const body = {
    productLineItem: [{ productId }],
    purchaseStateContext: { purchaseState },
    acknowledgementState,
  };
  return { status: 200, body };
}

/** The mock knows one token of one app, and answers 400 to any other. */
async function startGoogleMock({
  lookup = buildPurchaseResponse(),
  oauth = { status: 200, body: { access_token: "access-token", expires_in: 3600 } },
  ...config
} = {}) {
  const responses = { [LOOKUP_REQUEST]: lookup, [ACKNOWLEDGE_REQUEST]: { status: 200 } };
  const requests = [];
  const mockUrl = await startMockServer(({ method, url, headers }) => {
    const request = `${method} ${url}`;
    requests.push(request);
    if (request === OAUTH_REQUEST) return oauth;
    if (headers.authorization !== "Bearer access-token") return { status: 401 };
    return responses[request] ?? { status: 400 };
  });
  const verifier = createGoogleVerifier({
    productId: "dabba_pro",
    packageName: "app.dabba.mobile",
    clientEmail: "server@example.com",
    privateKey: PRIVATE_KEY,
    timeoutMs: 30_000,
    fetchImplementation: (url, init) => fetch(mockUrl + new URL(url).pathname, init),
    ...config,
  });
  return { verifyToken: (token = "play-token") => verifier.verifyToken(token), requests };
}

test("confirms a purchase without acknowledging it", async () => {
  const { verifyToken, requests } = await startGoogleMock();

  expect(await verifyToken()).toMatchObject({
    status: "purchased",
    storeKey: "play-token",
    lookupId: "play-token",
  });
  expect(requests).toEqual([OAUTH_REQUEST, LOOKUP_REQUEST]);
});

test("acknowledges a purchase on request", async () => {
  const { verifyToken, requests } = await startGoogleMock();

  await (await verifyToken()).acknowledge();

  expect(requests).toEqual([OAUTH_REQUEST, LOOKUP_REQUEST, ACKNOWLEDGE_REQUEST]);
});

test("offers no second acknowledgement", async () => {
  const lookup = buildPurchaseResponse({
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
  });
  const { verifyToken } = await startGoogleMock({ lookup });

  expect(await verifyToken()).toMatchObject({ status: "purchased", acknowledge: undefined });
});

test.each([
  ["PENDING", { status: "pending" }],
  ["CANCELLED", { status: "refunded", storeKey: "play-token", lookupId: "play-token" }],
])("maps the purchaseState %s", async (purchaseState, expectedResult) => {
  const { verifyToken } = await startGoogleMock({
    lookup: buildPurchaseResponse({ purchaseState }),
  });

  expect(await verifyToken()).toEqual(expectedResult);
});

test.each([
  "dev-purchased:1",
  "..",
  "other/../play-token",
  "play-token?a",
  "play-token#a",
  "play%2Dtoken",
])("reports the token %s as invalid", async (token) => {
  const { verifyToken } = await startGoogleMock();

  expect(await verifyToken(token)).toEqual({ status: "invalid" });
});

test.each([
  ["another product", { lookup: buildPurchaseResponse({ productId: "other_product" }) }],
  ["another app", { packageName: "com.example.other" }],
  ["a 404 response", { lookup: { status: 404 } }],
  ["a 410 response", { lookup: { status: 410 } }],
])("reports %s as invalid", async (_name, options) => {
  const { verifyToken } = await startGoogleMock(options);

  expect(await verifyToken()).toEqual({ status: "invalid" });
});

test.each([
  ["the API answers 500", { lookup: { status: 500 } }, /500/],
  ["the service account lacks permission", { lookup: { status: 403 } }, /403/],
  ["the API resets the connection", { lookup: "reset" }, /fetch failed/],
  ["the API does not answer", { lookup: "hang", timeoutMs: 500 }, /timeout/],
  ["OAuth does not answer", { oauth: "hang", timeoutMs: 50 }, /timeout/],
  [
    "OAuth rejects the key",
    { oauth: { status: 400, body: { error: "invalid_grant" } } },
    /invalid_grant/,
  ],
  ["the state is unknown", { lookup: buildPurchaseResponse({ purchaseState: "NEW" }) }, /NEW/],
])("rejects without a retry when %s", async (_name, options, expectedMessage) => {
  const { verifyToken, requests } = await startGoogleMock(options);

  await expect(verifyToken()).rejects.toThrow(expectedMessage);
  expect(requests).toEqual([...new Set(requests)]);
});
