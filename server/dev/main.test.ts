import { expect, onTestFinished, test } from "vitest";
import { startDatabaseProxy } from "../test/loopback.ts";
import { runScript, startTestServer } from "../test/processes.ts";
import { DEV_DATABASE_URL, dropDatabase, generateTemporaryDatabaseUrl } from "./database.ts";

function startDevServer() {
  const databaseUrl = generateTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return startTestServer("dev/main.ts", { DATABASE_URL: databaseUrl });
}

test("creates its database and accepts the dev token", async () => {
  const { postVerify } = await startDevServer();

  const response = await postVerify({ purchaseToken: "dev-purchased:1" });

  expect(response).toMatchObject({ status: 200, body: { isPro: true } });
});

test("allows the browser preview to send Idempotency-Key", async () => {
  const { url } = await startDevServer();

  const { headers } = await fetch(`${url}/feedback`, {
    method: "OPTIONS",
    headers: {
      Origin: "http://localhost:8081",
      "Access-Control-Request-Method": "POST",
      "Access-Control-Request-Headers": "content-type,idempotency-key",
    },
  });

  expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(headers.get("Access-Control-Allow-Headers")).toBe("content-type,idempotency-key");
});

test("lets the browser preview read an error response", async () => {
  const { postRestore } = await startDevServer();

  const { status, headers } = await postRestore({}, { Origin: "http://localhost:8081" });

  expect(status).toBe(404);
  expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
});

test("exits with one line when PostgreSQL is unreachable", async () => {
  const proxy = await startDatabaseProxy(DEV_DATABASE_URL);
  await proxy.stopProxy();

  expect(await runScript(["dev/main.ts"], { DATABASE_URL: proxy.url })).toEqual({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringMatching(/^PostgreSQL is unreachable at 127\.0\.0\.1:\d+ .*\n$/),
  });
});
