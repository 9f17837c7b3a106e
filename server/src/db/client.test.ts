import { expect, onTestFinished, test } from "vitest";
import { buildErrorResponse } from "../../test/api-client.ts";
import { createTestApp } from "../../test/app.ts";
import { setUpTestDatabase } from "../../test/database.ts";
import { startDatabaseProxy } from "../../test/loopback.ts";

const { url, queryRows } = setUpTestDatabase();
const DATABASE_UNAVAILABLE = buildErrorResponse(503, "database_unavailable");
const SHORT_TIMEOUT = { variables: { DATABASE_TIMEOUT_MS: "500" } };

test.each([
  ["getHealth", 200],
  ["postFeedback", 201],
  ["postVerify", 200],
  ["postRestore", 404],
])("%s answers 503 during a database outage and %i after it", async (method, expectedStatus) => {
  const proxy = await startDatabaseProxy(url);
  const sendRequest = createTestApp(proxy.url)[method];
  await sendRequest();

  await proxy.stopProxy();
  expect(await sendRequest()).toMatchObject(DATABASE_UNAVAILABLE);

  await proxy.restartProxy();
  expect((await sendRequest()).status).toBe(expectedStatus);
});

test("logs the loss of an idle connection instead of crashing", async () => {
  const proxy = await startDatabaseProxy(url);
  const { getHealth, logLines } = createTestApp(proxy.url);
  await getHealth();

  await proxy.stopProxy();

  await expect.poll(() => logLines.join()).toContain("idle database connection failed");
});

test("times out on an unresponsive connection and replaces it", async () => {
  const proxy = await startDatabaseProxy(url);
  const { getHealth } = createTestApp(proxy.url, SHORT_TIMEOUT);
  await expect.poll(getHealth).toMatchObject({ status: 200 });

  proxy.pauseConnections();

  expect(await getHealth()).toMatchObject(DATABASE_UNAVAILABLE);
  await expect.poll(getHealth).toMatchObject({ status: 200 });
});

test("times out a statement that waits for a lock", async () => {
  const { postFeedback } = createTestApp(url, SHORT_TIMEOUT);
  await queryRows("begin; lock table feedback");
  onTestFinished(() => queryRows("rollback"));

  expect(await postFeedback()).toMatchObject(DATABASE_UNAVAILABLE);
});
