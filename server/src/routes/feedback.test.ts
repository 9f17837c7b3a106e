import { expect, test } from "vitest";
import { buildErrorResponse, INSTALL_ID } from "../../test/api-client.ts";
import { createTestApp } from "../../test/app.ts";
import { setUpTestDatabase } from "../../test/database.ts";

const { url, queryRows } = setUpTestDatabase();
const KEY_HEADER = { "Idempotency-Key": "report-1" };

test("stores a report and answers 201 with its id", async () => {
  const { status, body } = await createTestApp(url).postFeedback({
    category: "request",
    text: "  Please add a timer.\n",
    appVersion: "1.2.0",
  });

  expect(status).toBe(201);
  expect(await queryRows("select * from feedback")).toMatchObject([
    {
      id: body.id,
      install_id: INSTALL_ID,
      category: "request",
      text: "Please add a timer.",
      app_version: "1.2.0",
    },
  ]);
});

test.each([undefined, ""])("stores no version when appVersion is %j", async (appVersion) => {
  await createTestApp(url).postFeedback({ appVersion });

  expect(await queryRows("select app_version from feedback")).toEqual([{ app_version: null }]);
});

test.each([
  ["10 characters", "0123456789"],
  ["2000 characters", "a".repeat(2000)],
  ["2000 emoji", "🍛".repeat(2000)],
  ["several lines of Devanagari", "हल्दी कम है\nजीरा ज़्यादा है"],
  ["SQL", "'); drop table feedback; --"],
])("stores text of %s unchanged", async (_name, text) => {
  await createTestApp(url).postFeedback({ text });

  expect(await queryRows("select text from feedback")).toEqual([{ text }]);
});

test.each([
  ["U+0000", "\0"],
  ["a lone surrogate", "\uD83C"],
])("stores %s as a replacement character", async (_name, character) => {
  await createTestApp(url).postFeedback({
    text: `Pasted ${character} text`,
    appVersion: `1${character}`,
  });

  expect(await queryRows("select text, app_version from feedback")).toEqual([
    { text: "Pasted \uFFFD text", app_version: "1\uFFFD" },
  ]);
});

test.each([
  ["text of 9 characters after trimming", { text: "  012345678  " }, /^text: .*10 characters/],
  ["text of 2001 characters", { text: "a".repeat(2001) }, /^text: .*2000 characters/],
  ["an unknown category", { category: "praise" }, /^category: /],
  ["a numeric appVersion", { appVersion: 1 }, /^appVersion: /],
])("rejects %s and names the field", async (_name, fields, expectedMessage) => {
  const response = await createTestApp(url).postFeedback(fields);

  expect(response).toMatchObject(buildErrorResponse(400, "invalid_request"));
  expect(response.body.error.message).toMatch(expectedMessage);
});

test("rejects an Idempotency-Key of 256 characters", async () => {
  const response = await createTestApp(url).postFeedback(
    {},
    { "Idempotency-Key": "k".repeat(256) },
  );

  expect(response).toMatchObject(buildErrorResponse(400, "invalid_request"));
});

test("stores one row for concurrent requests with one Idempotency-Key", async () => {
  const { postFeedback } = createTestApp(url);

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => postFeedback({}, KEY_HEADER)),
  );

  const rows = await queryRows("select id from feedback");
  expect(rows).toHaveLength(1);
  expect(responses).toMatchObject(Array(8).fill({ status: 201, body: rows[0] }));
});

test("keeps the edit when a report is sent again with its Idempotency-Key", async () => {
  const { postFeedback } = createTestApp(url);

  await postFeedback({ text: "The first wording" }, KEY_HEADER);
  await postFeedback({ text: "The second wording" }, KEY_HEADER);

  expect(await queryRows("select text from feedback")).toEqual([{ text: "The second wording" }]);
});

test("scopes an Idempotency-Key to its install", async () => {
  const { postFeedback } = createTestApp(url);

  await postFeedback({}, KEY_HEADER);
  await postFeedback({ installId: crypto.randomUUID() }, KEY_HEADER);

  expect(await queryRows("select id from feedback")).toHaveLength(2);
});

test("stores every request that has no Idempotency-Key", async () => {
  const { postFeedback } = createTestApp(url);

  await postFeedback();
  await postFeedback();

  expect(await queryRows("select id from feedback")).toHaveLength(2);
});
