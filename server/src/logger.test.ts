import { expect, test } from "vitest";
import { createTestApp } from "../test/app.ts";
import { setUpTestDatabase } from "../test/database.ts";
import { startDatabaseProxy } from "../test/loopback.ts";

const { url } = setUpTestDatabase();
const SECRET = "SECRET23SECRET45";

async function sendSecrets({ postFeedback, postVerify, postRestore, sendRequest }) {
  await postFeedback({ text: `${SECRET}\n    at ${SECRET} (file.ts:1:1)` });
  await postVerify({ purchaseToken: `dev-purchased:${SECRET}` });
  await postRestore({ code: SECRET });
  await sendRequest(`/entitlement/restore/${SECRET}?code=${SECRET}`);
}

test("logs one JSON line for a request", async () => {
  const { postVerify, logLines } = createTestApp(url);

  await postVerify();

  expect(logLines.map((line) => JSON.parse(line))).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      method: "POST",
      route: "/entitlement/verify",
      status: 200,
      durationMs: expect.any(Number),
      msg: "request completed",
    },
  ]);
});

test("logs no feedback text, token or code", async () => {
  const testApp = createTestApp(url);

  await sendSecrets(testApp);

  expect(testApp.logLines).toHaveLength(4);
  expect(testApp.logLines.join()).not.toContain(SECRET);
});

test("logs the code of a database error without the SQL parameters", async () => {
  const proxy = await startDatabaseProxy(url);
  await proxy.stopProxy();
  const testApp = createTestApp(proxy.url);

  await sendSecrets(testApp);

  expect(testApp.logLines.join()).toContain('"code":"ECONNREFUSED"');
  expect(testApp.logLines.join()).not.toContain(SECRET);
});

test("logs the status of a store error without the token", async () => {
  const verifyToken = async (token) => {
    throw Object.assign(new Error(`GET /tokens/${token} failed`), {
      status: 502,
      config: { token },
    });
  };
  const { postVerify, logLines } = createTestApp(url, { verifiers: { google: { verifyToken } } });

  await postVerify({ purchaseToken: SECRET });

  expect(logLines.join()).toContain('"status":502');
  expect(logLines.join()).not.toContain(SECRET);
});
