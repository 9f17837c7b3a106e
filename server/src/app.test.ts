import { describe, expect, test } from "vitest";
import openApiDocument from "../openapi.json" with { type: "json" };
import { buildErrorResponse, VALID_BODIES } from "../test/api-client.ts";
import { createTestApp } from "../test/app.ts";
import { setUpTestDatabase } from "../test/database.ts";

const { url } = setUpTestDatabase();
const INVALID_REQUEST = buildErrorResponse(400, "invalid_request");

describe.each(Object.entries(VALID_BODIES))("POST %s", (path, validBody) => {
  test.each([
    ["no body", undefined],
    ["truncated JSON", '{"installId":'],
    ["null", "null"],
    ["a string", '"text"'],
    ["deeply nested arrays", "[".repeat(30_000) + "]".repeat(30_000)],
    ["bytes that are not UTF-8", new Uint8Array([0xff, 0xfe, 0x00])],
  ])("answers 400 to %s", async (_name, body) => {
    expect(await createTestApp(url).postBody(path, body)).toMatchObject(INVALID_REQUEST);
  });

  describe.each(Object.keys(validBody))("%s", (field) => {
    test.each([
      ["absent", undefined],
      ["null", null],
      ["a number", 1],
      ["an array", [validBody[field]]],
      ["too long", "a".repeat(20_000)],
    ])("answers 400 when it is %s", async (_name, value) => {
      const body = JSON.stringify({ ...validBody, [field]: value });

      expect(await createTestApp(url).postBody(path, body)).toMatchObject(INVALID_REQUEST);
    });
  });

  test.each([
    ["declared", { "Content-Length": "65537" }],
    ["undeclared", {}],
  ])("answers 413 to an oversized body of %s length", async (_name, headers) => {
    const response = await createTestApp(url).postBody(path, " ".repeat(65_537), headers);

    expect(response).toMatchObject(buildErrorResponse(413, "payload_too_large"));
  });

  test("answers 415 to a body that is not declared as JSON", async () => {
    const headers = { "Content-Type": "text/plain" };

    const response = await createTestApp(url).postBody(path, JSON.stringify(validBody), headers);

    expect(response).toMatchObject(buildErrorResponse(415, "unsupported_media_type"));
  });
});

test("answers 400 to an aborted upload", async () => {
  const abortError = Object.assign(new Error("aborted"), { code: "ECONNRESET" });
  const body = new ReadableStream({ pull: (controller) => controller.error(abortError) });

  expect(await createTestApp(url).postBody("/feedback", body)).toMatchObject(INVALID_REQUEST);
});

test("answers GET /health while PostgreSQL is reachable", async () => {
  expect(await createTestApp(url).getHealth()).toMatchObject({
    status: 200,
    body: { status: "ok" },
  });
});

test.each(["/unknown", "/feedback", "/%zz"])("answers GET %s with 404", async (path) => {
  const response = await createTestApp(url).sendRequest(path);

  expect(response).toMatchObject(buildErrorResponse(404, "route_not_found"));
});

test("answers an unexpected error with 500 and no detail", async () => {
  const { app, sendRequest } = createTestApp(url);
  app.get("/failure", () => Promise.reject(new TypeError("internal detail")));

  const { status, body } = await sendRequest("/failure");

  expect(status).toBe(500);
  expect(body).toEqual({ error: { code: "internal_error", message: "Internal server error" } });
});

test("openapi.json describes the routes that the app serves", () => {
  const { openapi, info } = openApiDocument;

  expect(createTestApp(url).app.getOpenAPI31Document({ openapi, info })).toEqual(openApiDocument);
});
