import "reflect-metadata";
import { generateKeyPairSync, KeyObject, sign } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { onTestFinished } from "vitest";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1";
const DER_NULL = new Uint8Array([5, 0]);

export function generatePrivateKey(type: "ec" | "rsa"): string {
  const { privateKey } =
    type === "ec"
      ? generateKeyPairSync("ec", { namedCurve: "P-256" })
      : generateKeyPairSync("rsa", { modulusLength: 2048 });
  return privateKey.export({ type: "pkcs8", format: "pem" }).toString();
}

/** Returns the path of a file that is deleted when the test ends. */
export function writeTemporaryFile(content: string | Buffer): string {
  const directory = mkdtempSync(join(tmpdir(), "dabba-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, "credential");
  writeFileSync(path, content);
  return path;
}

async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, [
    "sign",
    "verify",
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date("2024-01-01"),
    notAfter: new Date("2026-01-01"),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Creates a certificate chain shaped like Apple's, valid in 2024 and 2025, that signs JWS. */
export async function createAppleSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate("CN=Test Root", [authority]);
  const intermediateExtensions = [
    authority,
    new Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL),
  ];
  const intermediate = await createCertificate(
    "CN=Test Intermediate",
    intermediateExtensions,
    root,
  );
  const leafExtensions = [new Extension(APPLE_LEAF_OID, false, DER_NULL)];
  const leaf = await createCertificate("CN=Test Leaf", leafExtensions, intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));

  function signPayload(payload: object): string {
    const signingInput = [{ alg: "ES256", x5c }, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
      .join(".");
    const signature = sign("sha256", Buffer.from(signingInput), {
      key: KeyObject.from(leaf.privateKey),
      dsaEncoding: "ieee-p1363",
    });
    return `${signingInput}.${signature.toString("base64url")}`;
  }

  return { rootCertificate: root.der, signPayload };
}

/** Returns the five Apple variables, with generated files behind the two paths. */
export async function createAppleVariables() {
  return {
    APPLE_APP_ID: "1234567890",
    APPLE_ISSUER_ID: "issuer-id",
    APPLE_KEY_ID: "key-id",
    APPLE_PRIVATE_KEY_PATH: writeTemporaryFile(generatePrivateKey("ec")),
    APPLE_ROOT_CERTIFICATE_PATHS: writeTemporaryFile((await createAppleSigner()).rootCertificate),
  };
}
