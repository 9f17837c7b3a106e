import { join } from "node:path";
import type { Page } from "@playwright/test";
import { chooseBackup } from "../support/choose-backup";
import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

const BACKUP_PATH = join(__dirname, "../../packages/app/test/fixtures/backup-v1.zip");
const BACKUP_SETUP = { dataSet: "sample", path: "/backup" } as const;
const RESTORE_SETUP = { dataSet: "sample", path: "/restore" } as const;

async function startRestore(page: Page) {
  await chooseBackup(page, BACKUP_PATH);
  await page.getByRole("button", { name: "Add to my notebook" }).click();
}

export const scenes: Scene[] = [
  { name: "intro", ...BACKUP_SETUP, open: (page) => page.getByText("No backup yet").waitFor() },
  {
    name: "empty",
    ...BACKUP_SETUP,
    dataSet: "empty",
    open: (page) => page.getByText("Nothing to back up yet").waitFor(),
  },
  ...buildReadScenes(BACKUP_SETUP, "your notebook"),
  {
    name: "ready",
    ...BACKUP_SETUP,
    async open(page) {
      await page.getByRole("button", { name: "Back up now" }).click();
      await page.getByText("Your backup is ready").waitFor();
    },
  },
  {
    name: "restore-intro",
    ...RESTORE_SETUP,
    open: (page) => page.getByText("Bring your notebook back").waitFor(),
  },
  {
    name: "restore-progress",
    ...RESTORE_SETUP,
    options: { databaseReads: "stalled" },
    async open(page) {
      await chooseBackup(page, BACKUP_PATH);
      await page.getByRole("progressbar", { name: "Checking photos" }).waitFor();
    },
  },
  {
    name: "restore-preview",
    ...RESTORE_SETUP,
    async open(page) {
      await chooseBackup(page, BACKUP_PATH);
      await page.getByText("In this backup").waitFor();
    },
  },
  {
    name: "restore-truncated",
    ...RESTORE_SETUP,
    async open(page) {
      const buffer = Buffer.from("PK");
      await chooseBackup(page, { name: "backup.zip", mimeType: "application/zip", buffer });
      await page.getByText("This file is incomplete").waitFor();
    },
  },
  {
    name: "restore-error",
    ...RESTORE_SETUP,
    options: { databaseWrites: "failing" },
    async open(page) {
      await startRestore(page);
      await page.getByText("Couldn't restore the backup").waitFor();
    },
  },
  {
    name: "restore-done",
    ...RESTORE_SETUP,
    async open(page) {
      await startRestore(page);
      await page.getByText("Backup restored").waitFor();
    },
  },
];
