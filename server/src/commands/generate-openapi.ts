import { writeFile } from "node:fs/promises";
import { OpenAPIHono } from "@hono/zod-openapi";
import manifest from "../../package.json" with { type: "json" };
import { feedbackRoute } from "../routes/feedback.ts";
import { healthRoute } from "../routes/health.ts";
import { restoreEntitlementRoute } from "../routes/restore-entitlement.ts";
import { verifyEntitlementRoute } from "../routes/verify-entitlement.ts";

// Registering the definitions without their handlers needs no database or configuration.
const app = new OpenAPIHono();
for (const route of [healthRoute, feedbackRoute, verifyEntitlementRoute, restoreEntitlementRoute]) {
  app.openAPIRegistry.registerPath(route);
}
const document = app.getOpenAPI31Document({
  openapi: "3.1.0",
  info: { title: "Dabba API", version: manifest.version, description: manifest.description },
});
await writeFile(
  new URL("../../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
