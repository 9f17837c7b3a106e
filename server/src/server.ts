import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { getRequestListener } from "@hono/node-server";
import { getConnInfo } from "@hono/node-server/conninfo";
import closeWithGrace from "close-with-grace";
import { type AppOptions, createApp } from "./app.ts";
import { createDatabasePool } from "./db/client.ts";
import { purchaseStore } from "./db/schema/purchases.ts";
import { createLogger } from "./logger.ts";

const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Stops accepting connections and resolves when the requests in progress have been answered. */
async function closeServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const interval = setInterval(() => server.closeIdleConnections(), 100);
  await once(server.close(), "close");
  clearInterval(interval);
}

/** Listens on the configured address until the process receives a termination signal. */
export async function startServer(options: Pick<AppOptions, "env" | "verifiers" | "middleware">) {
  const { env, verifiers } = options;
  const logger = createLogger(env.LOG_LEVEL);
  const database = createDatabasePool(env.DATABASE_URL, env.DATABASE_TIMEOUT_MS, logger);
  const app = createApp({
    ...options,
    database,
    logger,
    getPeerAddress: (context) => getConnInfo(context).remote.address ?? "unknown",
  });

  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(env.PORT, env.HOST), "listening");

  const shutdownOptions: closeWithGrace.Options = {
    delay: SHUTDOWN_TIMEOUT_MS,
    onTimeout: (timeoutMs) => logger.error({ timeoutMs }, "shutdown timed out"),
    onSecondSignal: (signal) => logger.info({ signal }, "server stopping immediately"),
    logger: { error: (err: unknown) => logger.error({ err }, "shutdown failed") },
  };
  closeWithGrace(shutdownOptions, async ({ signal, err }) => {
    if (err) logger.error({ err }, "uncaught error");
    logger.info({ signal }, "server stopping");
    await closeServer(server);
    await database.$client.end();
  });

  for (const store of purchaseStore.enumValues) {
    if (!verifiers[store]) logger.warn({ store }, "store is not configured");
  }
  logger.info({ address: server.address() }, "server listening");
}
