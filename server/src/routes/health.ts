import { createRoute, type RouteHandler, z } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import type { Database } from "../db/client.ts";
import { describeError, describeResponse } from "./schemas.ts";

const responseSchema = z.object({ status: z.literal("ok") }).openapi("HealthResponse");

export const healthRoute = createRoute({
  method: "get",
  path: "/health",
  operationId: "getHealth",
  summary: "Check the server and its database",
  responses: {
    200: describeResponse(responseSchema, "PostgreSQL answers."),
    503: describeError("The database is unavailable."),
  },
});

export function createHealthHandler(database: Database): RouteHandler<typeof healthRoute> {
  return async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: "ok" } as const, 200);
  };
}
