import { defineConfig } from "orval";

export default defineConfig({
  dabba: {
    input: "../../../server/openapi.json",
    output: { target: "generated/dabba-api.ts", client: "axios", headers: true, clean: true },
  },
});
