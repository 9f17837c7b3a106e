import assert from "node:assert";
import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import fetch from "node-fetch";
import type { PurchaseVerifier, VerificationResult } from "./types.ts";

const API_URLS = {
  [Environment.PRODUCTION]: "https://api.storekit.apple.com",
  [Environment.SANDBOX]: "https://api.storekit-sandbox.apple.com",
};

/** The library skips the signature check in its other environments, Xcode and LocalTesting. */
type SignedEnvironment = keyof typeof API_URLS;

export interface AppleConfig {
  productId: string;
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  timeoutMs: number;
  apiUrls?: typeof API_URLS;
}

/** Adds the request timeout that Apple's client lacks, through its protected transport method. */
class TimeoutApiClient extends AppStoreServerAPIClient {
  readonly #apiUrl: string;
  readonly #timeoutMs: number;

  constructor(config: AppleConfig, environment: SignedEnvironment) {
    super(config.privateKey, config.keyId, config.issuerId, config.bundleId, environment);
    this.#apiUrl = (config.apiUrls ?? API_URLS)[environment];
    this.#timeoutMs = config.timeoutMs;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    return fetch(`${this.#apiUrl}${path}?${query}`, {
      method,
      body,
      headers,
      timeout: this.#timeoutMs,
    });
  }
}

function createEnvironmentClients(config: AppleConfig, environment: SignedEnvironment) {
  const { rootCertificates, bundleId, appId } = config;
  // Online checks would reject an old purchase once its signing certificate expires. Every
  // transaction is confirmed with Apple's API instead.
  const enableOnlineChecks = false;
  return {
    api: new TimeoutApiClient(config, environment),
    decoder: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      bundleId,
      appId,
    ),
  };
}

export function createAppleVerifier(config: AppleConfig): PurchaseVerifier {
  const production = createEnvironmentClients(config, Environment.PRODUCTION);
  const sandbox = createEnvironmentClients(config, Environment.SANDBOX);

  /** App Review and TestFlight buy in Sandbox but call the production server. */
  async function decodeToken(token: string): Promise<JWSTransactionDecodedPayload | undefined> {
    for (const { decoder } of [production, sandbox]) {
      try {
        return await decoder.verifyAndDecodeTransaction(token);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) break;
      }
    }
    return undefined;
  }

  /** `lookupId` is `<environment>:<transactionId>`. */
  async function fetchPurchase(lookupId: string): Promise<VerificationResult> {
    const [environment, transactionId] = lookupId.split(":");
    assert(transactionId, "lookupId has no transactionId");
    const { api, decoder } = environment === Environment.SANDBOX ? sandbox : production;
    try {
      const { signedTransactionInfo } = await api.getTransactionInfo(transactionId);
      assert(signedTransactionInfo, "response has no signedTransactionInfo");
      const transaction = await decoder.verifyAndDecodeTransaction(signedTransactionInfo);
      return {
        status: transaction.revocationDate === undefined ? "purchased" : "refunded",
        storeKey: `${environment}:${transaction.originalTransactionId ?? transactionId}`,
        lookupId,
      };
    } catch (error) {
      // Apple signed this transaction, so "not found" cannot mean that it is invalid.
      if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) {
        return { status: "pending" };
      }
      throw error;
    }
  }

  async function verifyToken(purchaseToken: string): Promise<VerificationResult> {
    const transaction = await decodeToken(purchaseToken);
    // SignedDataVerifier checks the bundle id but not the product id.
    if (transaction?.productId !== config.productId) return { status: "invalid" };
    // The token holds the state at signing, so only the API reports a later refund.
    return fetchPurchase(`${transaction.environment}:${transaction.transactionId}`);
  }

  return { verifyToken, fetchPurchase };
}
