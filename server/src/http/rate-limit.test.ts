import { describe, expect, onTestFinished, test, vi } from "vitest";
import { buildErrorResponse } from "../../test/api-client.ts";
import { createTestApp } from "../../test/app.ts";
import { setUpTestDatabase } from "../../test/database.ts";

const { url } = setUpTestDatabase();

function createLimitedApp(trustedProxyCount = 0) {
  return createTestApp(url, {
    variables: {
      FEEDBACK_REQUESTS_PER_HOUR: "1",
      VERIFY_REQUESTS_PER_HOUR: "1",
      RESTORE_FAILURES_PER_HOUR: "1",
      TRUSTED_PROXY_COUNT: String(trustedProxyCount),
    },
  });
}

function setClock(time) {
  vi.setSystemTime(`2027-01-01T${time}Z`);
  onTestFinished(() => vi.useRealTimers());
}

describe.each([
  ["postFeedback", 201, 503],
  ["postVerify", 200, 429],
  ["postRestore", 404, 429],
])("%s", (method, normalStatus, limitedStatus) => {
  test(`answers ${limitedStatus} with Retry-After over the limit`, async () => {
    const sendRequest = createLimitedApp()[method];
    setClock("12:00");
    await sendRequest();
    setClock("12:50");

    const response = await sendRequest();

    expect(response).toMatchObject(buildErrorResponse(limitedStatus, "rate_limited"));
    expect(response.headers.get("Retry-After")).toBe("600");
  });

  test("accepts requests again after an hour", async () => {
    const sendRequest = createLimitedApp()[method];
    setClock("12:00");
    await sendRequest();
    setClock("13:00");

    expect((await sendRequest()).status).toBe(normalStatus);
  });
});

test("does not count successful restores", async () => {
  const { postVerify, postRestore } = createLimitedApp();
  const code = (await postVerify()).body.restoreCode;
  await postRestore({ code });

  expect((await postRestore({ code })).status).toBe(200);
});

test("rejects a correct restore code once the failures reach the limit", async () => {
  const { postVerify, postRestore } = createLimitedApp();
  const code = (await postVerify()).body.restoreCode;
  await postRestore({ code: "incorrect" });

  expect((await postRestore({ code })).status).toBe(429);
});

test("counts concurrent restore failures", async () => {
  const { postRestore } = createLimitedApp();

  const responses = await Promise.all([postRestore(), postRestore(), postRestore()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([404, 429, 429]);
});

test.each([
  ["192.0.2.1", "192.0.2.2", 201],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.2", 201],
  ["::ffff:192.0.2.1", "192.0.2.1", 503],
  ["2001:db8:0:1::1", "2001:db8:0:1::2", 503],
  ["2001:db8:0:1::1", "2001:db8:0:2::1", 201],
  ["fe80::1%br-lan", "fe80::2%br-lan", 503],
])(
  "after a report from peer %s, answers peer %s with %i",
  async (first, second, expectedStatus) => {
    const { postFeedback } = createLimitedApp();
    await postFeedback({}, { "Test-Peer-Address": first });

    expect((await postFeedback({}, { "Test-Peer-Address": second })).status).toBe(expectedStatus);
  },
);

test.each([
  ["is ignored with no trusted proxy", 0, "192.0.2.1", "192.0.2.2", 503],
  ["identifies the client behind one proxy", 1, "192.0.2.1", "192.0.2.2", 201],
  [
    "identifies the client behind two proxies",
    2,
    "192.0.2.1, 192.0.2.9",
    "192.0.2.2, 192.0.2.9",
    201,
  ],
  ["is ignored where the client wrote it", 1, "192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1", 503],
  ["is read without an IPv4 port", 1, "192.0.2.1:5001", "192.0.2.1:5002", 503],
  ["is read without an IPv6 port", 1, "[2001:db8::1]:5001", "2001:db8::1", 503],
])("X-Forwarded-For %s", async (_name, trustedProxyCount, first, second, expectedStatus) => {
  const { postFeedback } = createLimitedApp(trustedProxyCount);
  await postFeedback({}, { "X-Forwarded-For": first });

  expect((await postFeedback({}, { "X-Forwarded-For": second })).status).toBe(expectedStatus);
});
