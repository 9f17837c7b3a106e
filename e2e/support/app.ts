import {
  type DeveloperOptions,
  OPTION_LABELS,
  OPTION_NAMES,
  type OptionName,
  PANEL_SHORTCUT_KEY,
} from "@dabba/dev/panel/options";
import { DATA_SETS, type DataSetName } from "@dabba/dev/sample-data/data-sets";
import { expect, type Locator, type Page } from "@playwright/test";

/** Allows for a Metro rebuild, or for inserting the largest data set. */
const SETUP_TIMEOUT_MS = 90_000;

export interface AppSetup {
  dataSet: DataSetName;
  isPro?: boolean;
  /** Applied after the data set is loaded and before `path` is opened. */
  options?: Partial<DeveloperOptions>;
  /** A route to open from the blend list, such as "/blends/chicken-curry". */
  path?: string;
}

/** Launches the app and prepares it through the developer panel, with a single page load. */
export async function openApp(page: Page, { dataSet, isPro, options = {}, path }: AppSetup) {
  await page.goto("/");
  // Each test has its own browser storage, so it starts as a fresh install.
  if (dataSet !== "fresh-install") await loadDataSet(page, dataSet);
  if (isPro !== undefined) await runPanelWrite(page, isPro ? "Pro on" : "Pro off");

  await runInPanel(page, async (panel) => {
    for (const name of OPTION_NAMES) {
      const value = options[name];
      if (value) await selectOption(panel, name, value);
    }
    if (path) {
      const pathInput = panel.getByLabel("Open a path");
      await pathInput.fill(path);
      await pathInput.press("Enter");
    }
  });
}

/** Replaces all stored data and returns to the first screen. */
export function loadDataSet(page: Page, dataSet: DataSetName) {
  return runPanelWrite(page, DATA_SETS[dataSet].label);
}

/** The current screen stays as it is, and the value survives `page.reload()`. */
export function setDeveloperOption<Name extends OptionName>(
  page: Page,
  name: Name,
  value: DeveloperOptions[Name],
) {
  return runInPanel(page, (panel) => selectOption(panel, name, value));
}

/** Opens the developer panel, runs `task` and returns to the app. */
export async function runInPanel(page: Page, task: (panel: Locator) => Promise<void>) {
  const panel = page.getByRole("complementary", { name: "Developer panel" });
  await page
    .getByTestId("developer-panel-container")
    .waitFor({ state: "attached", timeout: SETUP_TIMEOUT_MS });
  await page.keyboard.press(PANEL_SHORTCUT_KEY);
  await panel.waitFor();
  await task(panel);
  await page.keyboard.press(PANEL_SHORTCUT_KEY);
  await panel.waitFor({ state: "detached" });
}

function selectOption(panel: Locator, name: OptionName, value: string) {
  return panel
    .getByRole("radiogroup", { name: OPTION_LABELS[name] })
    .getByRole("radio", { name: value, exact: true })
    .click();
}

function runPanelWrite(page: Page, buttonLabel: string) {
  return runInPanel(page, async (panel) => {
    await panel.getByRole("button", { name: buttonLabel, exact: true }).click();
    await panel.getByText(/^Write (complete|failed)$/).waitFor({ timeout: SETUP_TIMEOUT_MS });
    expect(await panel.innerText()).toContain("Write complete");
  });
}
