import { readFileSync } from "node:fs";
import { parseEnv as parseEnvFile } from "node:util";
import { expect, test } from "vitest";
import { parseEnv } from "./env.ts";

const DATABASE_URL = "postgres://dabba:password@localhost:5432/dabba";

test(".env.example holds the default values", () => {
  const example = parseEnvFile(readFileSync(new URL("../.env.example", import.meta.url), "utf8"));

  expect(parseEnv(example)).toEqual(parseEnv({ DATABASE_URL }));
});

test("treats a blank variable as unset", () => {
  expect(parseEnv({ DATABASE_URL, PORT: " " }).PORT).toBe(4100);
});

test.each([
  ["DATABASE_URL", ""],
  ["PORT", "65536"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["STORE_TIMEOUT_MS", "0"],
  ["LOG_LEVEL", "verbose"],
])("rejects %s=%j and names the variable", (name, value) => {
  expect(() => parseEnv({ DATABASE_URL, [name]: value })).toThrow(`Invalid environment: ${name}: `);
});

test.each(["mysql://dabba:password@localhost/dabba", "postgres://dabba:pass/word@localhost/dabba"])(
  "rejects DATABASE_URL=%s without repeating it",
  (value) => {
    expect(() => parseEnv({ DATABASE_URL: value })).toThrow(
      /^Invalid environment: DATABASE_URL: Expected a postgres:\/\/ URL$/,
    );
  },
);

test("rejects incomplete Apple credentials", () => {
  expect(() => parseEnv({ DATABASE_URL, APPLE_KEY_ID: "key-id" })).toThrow(
    "APPLE_ISSUER_ID: Required when any other Apple credential is set",
  );
});
