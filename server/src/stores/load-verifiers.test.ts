import { expect, test } from "vitest";
import {
  createAppleVariables,
  generatePrivateKey,
  writeTemporaryFile,
} from "../../test/credentials.ts";
import { parseEnv } from "../env.ts";
import { loadVerifiers } from "./load-verifiers.ts";

function loadFromVariables(variables) {
  return loadVerifiers(parseEnv({ DATABASE_URL: "postgres://localhost/dabba", ...variables }));
}

test("creates only the Apple verifier from Apple credentials with two roots", async () => {
  const variables = await createAppleVariables();
  variables.APPLE_ROOT_CERTIFICATE_PATHS += `, ${variables.APPLE_ROOT_CERTIFICATE_PATHS}`;

  expect(loadFromVariables(variables)).toEqual({ apple: expect.any(Object) });
});

test("creates only the Google verifier from a service account", () => {
  const account = { client_email: "server@example.com", private_key: generatePrivateKey("rsa") };
  const variables = { GOOGLE_SERVICE_ACCOUNT_PATH: writeTemporaryFile(JSON.stringify(account)) };

  expect(loadFromVariables(variables)).toEqual({ google: expect.any(Object) });
});

test.each([
  ["APPLE_PRIVATE_KEY_PATH", "a PEM private key"],
  ["APPLE_ROOT_CERTIFICATE_PATHS", "an X.509 certificate"],
  ["GOOGLE_SERVICE_ACCOUNT_PATH", "a service account JSON key"],
])("rejects an unusable file at %s without quoting it", async (name, description) => {
  const path = writeTemporaryFile("secret content");
  const variables = { ...(await createAppleVariables()), [name]: path };

  expect(() => loadFromVariables(variables)).toThrow(new Error(`${path} is not ${description}`));
});
