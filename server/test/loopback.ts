import assert from "node:assert";
import { once } from "node:events";
import { createServer as createHttpServer, type IncomingMessage } from "node:http";
import { connect, createServer, type Server, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";

async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, "127.0.0.1"), "listening");
  const address = server.address();
  assert(address && typeof address === "object");
  return address.port;
}

/** `"hang"` leaves the request unanswered, and `"reset"` destroys its connection. */
type MockResponse = { status: number; body?: object } | "hang" | "reset";

/** Serves JSON until the test ends, and returns the base URL. */
export async function startMockServer(getResponse: (request: IncomingMessage) => MockResponse) {
  const server = createHttpServer((request, response) => {
    const mockResponse = getResponse(request);
    if (mockResponse === "reset") request.socket.destroy();
    if (typeof mockResponse === "string") return;
    response.writeHead(mockResponse.status, { "Content-Type": "application/json" });
    response.end(JSON.stringify(mockResponse.body ?? {}));
  });
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server)}`;
}

/** Forwards TCP to PostgreSQL, so that a test can cause an outage for its own connections only. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const port = await listenOnLoopback(server);
  url.host = `127.0.0.1:${port}`;

  async function stopProxy() {
    for (const socket of sockets) socket.destroy();
    await once(server.close(), "close");
  }
  onTestFinished(stopProxy);

  return {
    url: url.href,
    stopProxy,
    restartProxy: () => listenOnLoopback(server, port),
    /** Leaves the current connections open but forwards nothing, as in a network partition. */
    pauseConnections() {
      for (const socket of sockets) socket.pause();
    },
  };
}
