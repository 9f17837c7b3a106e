import { expect, test } from "vitest";
import { buildErrorResponse } from "../test/api-client.ts";
import { createAppleVariables } from "../test/credentials.ts";
import { setUpTestDatabase } from "../test/database.ts";
import { runScript, startTestServer } from "../test/processes.ts";

const { url, queryRows } = setUpTestDatabase();

function startProductionServer(variables = {}) {
  return startTestServer("src/main.ts", { DATABASE_URL: url, ...variables });
}

test("rejects the dev token, whether or not the store is configured", async () => {
  const { postVerify } = await startProductionServer(await createAppleVariables());

  const appleResponse = await postVerify({ store: "apple", purchaseToken: "dev-purchased:1" });
  const googleResponse = await postVerify({ store: "google", purchaseToken: "dev-purchased:1" });

  expect(appleResponse).toMatchObject(buildErrorResponse(422, "purchase_invalid"));
  expect(googleResponse).toMatchObject(buildErrorResponse(503, "store_unavailable"));
  expect(await queryRows("select id from purchases")).toEqual([]);
});

test("sends no CORS header", async () => {
  const { postFeedback } = await startProductionServer();

  const { status, headers } = await postFeedback({}, { Origin: "http://localhost:8081" });

  expect(status).toBe(201);
  expect(headers.get("Access-Control-Allow-Origin")).toBeNull();
});

test("limits the size of a chunked body", async () => {
  const { postBody } = await startProductionServer();

  const response = await postBody("/feedback", new Blob([" ".repeat(65_537)]).stream());

  expect(response).toMatchObject(buildErrorResponse(413, "payload_too_large"));
});

test("answers a request in progress before exiting on SIGTERM", async () => {
  const server = await startProductionServer({ DATABASE_TIMEOUT_MS: "60000" });
  const findWaitingLocks = () =>
    queryRows("select pid from pg_locks where relation = 'feedback'::regclass and not granted");
  await queryRows("begin; lock table feedback");
  const response = server.postFeedback();
  await expect.poll(findWaitingLocks).toHaveLength(1);

  const exitCode = server.stopProcess();
  await expect.poll(() => server.getHealth().catch(({ cause }) => cause.code)).toBe("ECONNREFUSED");
  await queryRows("commit");

  expect((await response).status).toBe(201);
  expect(await exitCode).toBe(0);
});

test("exits with one line when the configuration is invalid", async () => {
  expect(await runScript(["src/main.ts"], {})).toEqual({
    exitCode: 1,
    stdout: "",
    stderr: "Invalid environment: DATABASE_URL: Expected a postgres:// URL\n",
  });
});
