import { buildEdgeCaseNotebook } from "./edge-case-notebook";
import { generateNotebook } from "./generate-notebook";
import type { Notebook } from "./notebook";
import { buildSampleNotebook } from "./sample-notebook";

export interface DataSet {
  label: string;
  /** Without it, the app is left as it was installed, with the guide still to show. */
  buildNotebook?: () => Notebook;
  isPro?: boolean;
}

function defineGeneratedSet(blendCount: number, logCount: number): DataSet {
  return {
    label: `${logCount} logs`,
    buildNotebook: () => generateNotebook({ blendCount, logCount, seed: 1 }),
    isPro: true,
  };
}

export const DATA_SETS = {
  "fresh-install": { label: "Fresh install" },
  empty: { label: "Empty notebook", buildNotebook: () => ({ blends: [], stock: [] }) },
  sample: { label: "Sample notebook", buildNotebook: buildSampleNotebook },
  "edge-cases": { label: "Edge cases", buildNotebook: buildEdgeCaseNotebook },
  "10-logs": defineGeneratedSet(5, 10),
  "500-logs": defineGeneratedSet(20, 500),
  "5000-logs": defineGeneratedSet(200, 5_000),
} satisfies Record<string, DataSet>;

export type DataSetName = keyof typeof DATA_SETS;
