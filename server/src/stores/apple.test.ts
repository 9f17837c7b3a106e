import { expect, test } from "vitest";
import { createAppleSigner, generatePrivateKey } from "../../test/credentials.ts";
import { startMockServer } from "../../test/loopback.ts";
import { createAppleVerifier } from "./apple.ts";

const trustedSigner = await createAppleSigner();
const untrustedSigner = await createAppleSigner();

function signTransaction(fields = {}, signer = trustedSigner) {
  return signer.signPayload({
    transactionId: "2002",
    originalTransactionId: "2001",
    bundleId: "app.dabba.mobile",
    productId: "dabba_pro",
    type: "Non-Consumable",
    environment: "Production",
    signedDate: Date.parse("2025-06-01"),
    ...fields,
  });
}

function replaceSignature(token, signature) {
  return token.split(".").with(2, signature).join(".");
}

function buildTransactionResponse(fields, signer) {
  return { status: 200, body: { signedTransactionInfo: signTransaction(fields, signer) } };
}

async function startAppleMock(response = buildTransactionResponse()) {
  const requests = [];
  const url = await startMockServer((request) => {
    requests.push({ path: request.url, authorization: request.headers.authorization });
    return response;
  });
  const verifier = createAppleVerifier({
    productId: "dabba_pro",
    bundleId: "app.dabba.mobile",
    appId: 1234567890,
    issuerId: "issuer-id",
    keyId: "key-id",
    privateKey: generatePrivateKey("ec"),
    rootCertificates: [trustedSigner.rootCertificate],
    timeoutMs: response === "hang" ? 50 : 30_000,
    apiUrls: { Production: `${url}/production`, Sandbox: `${url}/sandbox` },
  });
  return { verifier, requests };
}

test.each([
  ["Production", "/production/inApps/v1/transactions/2002?"],
  ["Sandbox", "/sandbox/inApps/v1/transactions/2002?"],
])("confirms a %s purchase with that environment's API", async (environment, expectedPath) => {
  const { verifier, requests } = await startAppleMock(buildTransactionResponse({ environment }));

  expect(await verifier.verifyToken(signTransaction({ environment }))).toEqual({
    status: "purchased",
    storeKey: `${environment}:2001`,
    lookupId: `${environment}:2002`,
  });
  expect(requests).toEqual([
    { path: expectedPath, authorization: expect.stringMatching(/^Bearer ey/) },
  ]);
});

test.each([
  ["a token that is not a JWS", "dev-purchased:1"],
  ["an untrusted certificate chain", signTransaction({}, untrustedSigner)],
  [
    "a wrong signature",
    replaceSignature(signTransaction(), signTransaction({ price: 1 }).split(".")[2]),
  ],
  ["a missing signature", replaceSignature(signTransaction(), "")],
  ["another product", signTransaction({ productId: "other_product" })],
  ["another app", signTransaction({ bundleId: "com.example.other" })],
  ["the Xcode environment", signTransaction({ environment: "Xcode" })],
  ["the LocalTesting environment", signTransaction({ environment: "LocalTesting" })],
])("reports %s as invalid without calling the API", async (_name, token) => {
  const { verifier, requests } = await startAppleMock();

  expect(await verifier.verifyToken(token)).toEqual({ status: "invalid" });
  expect(requests).toEqual([]);
});

test("reports a refund that is newer than the token", async () => {
  const revocationDate = Date.parse("2025-07-01");
  const { verifier } = await startAppleMock(buildTransactionResponse({ revocationDate }));

  expect(await verifier.verifyToken(signTransaction())).toMatchObject({ status: "refunded" });
});

test("reports a signed transaction that the API does not know yet as pending", async () => {
  const { verifier } = await startAppleMock({ status: 404, body: { errorCode: 4040010 } });

  expect(await verifier.verifyToken(signTransaction())).toEqual({ status: "pending" });
});

test("fetches a stored purchase by its lookupId", async () => {
  const { verifier } = await startAppleMock();

  expect(await verifier.fetchPurchase("Production:2002")).toMatchObject({ status: "purchased" });
});

test.each([
  ["answers 500", { status: 500 }, { httpStatusCode: 500 }],
  ["rejects the API key", { status: 401 }, { httpStatusCode: 401 }],
  ["resets the connection", "reset", { code: "ECONNRESET" }],
  ["does not answer", "hang", { type: "request-timeout" }],
  [
    "answers with an untrusted signature",
    buildTransactionResponse({}, untrustedSigner),
    { status: 1 },
  ],
])("rejects when the API %s", async (_name, response, expectedError) => {
  const { verifier } = await startAppleMock(response);

  await expect(verifier.verifyToken(signTransaction())).rejects.toMatchObject(expectedError);
});
