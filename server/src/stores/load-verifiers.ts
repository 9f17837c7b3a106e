import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";
import type { AppleEnv, Env } from "../env.ts";
import { type AppleConfig, createAppleVerifier } from "./apple.ts";
import { createGoogleVerifier, type GoogleConfig } from "./google.ts";
import type { PurchaseVerifiers } from "./types.ts";

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** A parser's own error can quote the file, so it is replaced with one that names the path. */
function readCredential<Value>(
  path: string,
  description: string,
  parse: (content: Buffer) => Value,
) {
  const content = readFileSync(path);
  try {
    return parse(content);
  } catch {
    throw new Error(`${path} is not ${description}`);
  }
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: "pkcs8", format: "pem" }).toString();
}

function parseServiceAccount(content: Buffer) {
  const account = serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(content)));
  return { clientEmail: account.client_email, privateKey: parsePrivateKey(account.private_key) };
}

function loadAppleConfig(env: Env, apple: AppleEnv): AppleConfig {
  return {
    productId: env.PRO_PRODUCT_ID,
    bundleId: env.APPLE_BUNDLE_ID,
    timeoutMs: env.STORE_TIMEOUT_MS,
    appId: apple.APPLE_APP_ID,
    issuerId: apple.APPLE_ISSUER_ID,
    keyId: apple.APPLE_KEY_ID,
    privateKey: readCredential(apple.APPLE_PRIVATE_KEY_PATH, "a PEM private key", parsePrivateKey),
    rootCertificates: apple.APPLE_ROOT_CERTIFICATE_PATHS.map((path) =>
      readCredential(path, "an X.509 certificate", (content) => new X509Certificate(content).raw),
    ),
  };
}

function loadGoogleConfig(env: Env, serviceAccountPath: string): GoogleConfig {
  return {
    productId: env.PRO_PRODUCT_ID,
    packageName: env.GOOGLE_PACKAGE_NAME,
    timeoutMs: env.STORE_TIMEOUT_MS,
    ...readCredential(serviceAccountPath, "a service account JSON key", parseServiceAccount),
  };
}

/** Creates a verifier for each configured store. An unusable credential file throws at startup. */
export function loadVerifiers(env: Env): PurchaseVerifiers {
  const { apple, GOOGLE_SERVICE_ACCOUNT_PATH: googlePath } = env;
  return {
    apple: apple ? createAppleVerifier(loadAppleConfig(env, apple)) : undefined,
    google: googlePath ? createGoogleVerifier(loadGoogleConfig(env, googlePath)) : undefined,
  };
}
