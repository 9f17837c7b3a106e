import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { json } from "node:stream/consumers";
import { createApiClient } from "./client";

const REPORT = { category: "bug", text: "The chart is blank", installId: "install-1" };

let server: Server;

async function createClient(handleRequest) {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return createApiClient(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => server[Symbol.asyncDispose]());

test("posts the body and the idempotency key to the base URL", async () => {
  const api = await createClient(async (request, response) => {
    const { url, headers } = request;
    response.end(
      JSON.stringify({ url, key: headers["idempotency-key"], body: await json(request) }),
    );
  });

  const { data } = await api.createFeedback(REPORT, { "Idempotency-Key": "key-1" });

  expect(data).toEqual({ url: "/feedback", key: "key-1", body: REPORT });
});

test("rejects an HTML page that has status 200", async () => {
  const api = await createClient((_request, response) => response.end("<h1>Sign in to Wi-Fi</h1>"));

  await expect(api.createFeedback(REPORT)).rejects.toMatchObject({ code: "ERR_BAD_RESPONSE" });
});
