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
  {
    name: "loading",
    ...NO_LOGS,
    options: { databaseReads: "stalled" },
    open: (page) => page.getByRole("progressbar", { name: "Loading" }).last().waitFor(),
  },
  {
    name: "error",
    ...NO_LOGS,
    options: { databaseReads: "failing" },
    open: (page) => page.getByText("Couldn't open your logs").waitFor(),
  },
];
