import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

const SAMPLE_LOGS = { dataSet: "sample", path: "/logs" } as const;
const NO_LOGS = { dataSet: "empty", path: "/logs" } as const;

export const scenes: Scene[] = [
  {
    name: "filled",
    ...SAMPLE_LOGS,
    open: (page) => page.getByText("Best", { exact: true }).waitFor(),
  },
  {
    name: "limit",
    dataSet: "edge-cases",
    path: "/logs",
    open: (page) => page.getByText("10 of 10 free logs used").waitFor(),
  },
  {
    name: "no-results",
    ...SAMPLE_LOGS,
    async open(page) {
      await page.getByRole("searchbox").fill("saffron");
      await page.getByText("No logs match").waitFor();
    },
  },
  { name: "empty", ...NO_LOGS, open: (page) => page.getByText("No logs yet").waitFor() },
  ...buildReadScenes(NO_LOGS, "your logs"),
];
