import type { AppSetup } from "./app";
import { getVisibleText } from "./get-visible-text";
import type { Scene } from "./scene";

/** The "loading" and "error" scenes of a screen that reads `subject`, such as "your logs". */
export function buildReadScenes(setup: AppSetup, subject: string): Scene[] {
  return [
    {
      ...setup,
      name: "loading",
      options: { databaseReads: "stalled" },
      open: (page) => page.getByRole("progressbar", { name: "Loading" }).last().waitFor(),
    },
    {
      ...setup,
      name: "error",
      options: { databaseReads: "failing" },
      open: (page) => getVisibleText(page, `Couldn't open ${subject}`).waitFor(),
    },
  ];
}
