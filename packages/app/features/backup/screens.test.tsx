import { getSettings } from "@dabba/app/data/settings/repository";
import { blends } from "@dabba/app/db/schema/notebook";
import { createEditedBackup, createSampleBackup, encodeText } from "@dabba/app/test/backup";
import { dumpTables } from "@dabba/app/test/database";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

/** Blocks calls to `service[methodName]` until the returned function is called. */
function blockMethod(service, methodName) {
  const { promise, resolve } = Promise.withResolvers();
  const method = service[methodName];
  service[methodName] = (...args) => promise.then(() => method(...args));
  return () => {
    resolve();
    return advanceTime();
  };
}

describe("backup", () => {
  async function launchBackup() {
    const app = await createTestApp();
    const path = await app.services.photoStorage.importPhoto("file:///curry.jpg");
    await seedCookLog(app.database, await seedBlend(app.database), { photoPaths: [path] });
    await app.launch("/backup");
    return app;
  }

  it("shows the empty state for an empty notebook", async () => {
    await (await createTestApp()).launch("/backup");
    expect(await screen.findByText("Nothing to back up yet")).toBeOnTheScreen();
  });

  it("shares one zip file", async () => {
    const { services } = await launchBackup();
    jest.setSystemTime(new Date(2027, 0, 2, 12));

    await pressButton("Back up now");

    expect(await screen.findByText("Your backup is ready")).toBeOnTheScreen();
    expect(screen.getByLabelText("Photos, 1")).toBeOnTheScreen();
    expect(services.shareSheet.sharedFiles).toEqual([
      { uri: "file:///cache/dabba-backup-2027-01-02.zip", mimeType: "application/zip" },
    ]);
  });

  it("stores the date of the backup", async () => {
    const { relaunch } = await launchBackup();
    jest.setSystemTime(new Date(2027, 0, 2, 12));
    await pressButton("Back up now");
    await screen.findByText("Your backup is ready");

    await relaunch("/backup");

    expect(await screen.findByText("Last backed up on 2 Jan 2027")).toBeOnTheScreen();
  });

  it("shows progress, and shares nothing after Cancel", async () => {
    const { services } = await launchBackup();
    const unblock = blockMethod(services.photoStorage, "readPhoto");

    await pressButton("Back up now");
    expect(await screen.findByText("Copying photos")).toBeOnTheScreen();
    await pressButton("Cancel");
    await unblock();

    expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(services.crashReporter.captureError).not.toHaveBeenCalled();
  });

  it("reports the count of omitted photos", async () => {
    const { services } = await launchBackup();
    services.photoStorage.files.clear();

    await pressButton("Back up now");

    expect(await screen.findByText(/^The backup leaves out 1 photo /)).toBeOnTheScreen();
  });

  it("warns about a file that a restore would refuse, and records no date", async () => {
    const { database } = await launchBackup();
    await database.update(blends).set({ name: "" });

    await pressButton("Back up now");

    expect(await screen.findByText("Dabba can't restore this backup")).toBeOnTheScreen();
    expect((await getSettings(database)).lastBackupAt).toBeNull();
  });

  it("reports a full disk, and succeeds on retry", async () => {
    const { services } = await launchBackup();
    jest.spyOn(services.backupFiles, "createFile").mockRejectedValueOnce(new Error("ENOSPC"));

    await pressButton("Back up now");
    expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
    await pressButton("Try again");

    expect(await screen.findByText("Your backup is ready")).toBeOnTheScreen();
  });
});

describe("restore", () => {
  /** Goes from an empty Blend List to the screen, and picks a file that holds `bytes`. */
  async function chooseFile(bytes) {
    const app = await createTestApp();
    app.services.backupFiles.pickedBytes = bytes;
    await app.launch();
    await screen.findByText("No blends yet");
    await pressControl("tab", "Settings");
    await pressButton("Restore from a backup");
    await pressButton("Choose a backup file");
    return app;
  }

  it("previews the record counts, then adds the records to Blend List", async () => {
    await chooseFile(await createSampleBackup());
    expect(await screen.findByLabelText("Logs, 8, 8 new")).toBeOnTheScreen();

    await pressButton("Add to my notebook");
    await pressButton("Go to my blends");

    expect(await screen.findByText("Weeknight chicken curry")).toBeOnTheScreen();
  });

  it("offers no second restore of the same file", async () => {
    const { relaunch } = await chooseFile(await createSampleBackup());
    await pressButton("Add to my notebook");
    await screen.findByText("Backup restored");

    await relaunch("/restore");
    await pressButton("Choose a backup file");

    expect(
      await screen.findByText("Everything in it is already in your notebook."),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add to my notebook" })).toBeNull();
  });

  it("stays on the first step if the picker is cancelled", async () => {
    await chooseFile(null);
    expect(screen.getByText("Bring your notebook back")).toBeOnTheScreen();
  });

  it.each([
    ["This isn't a Dabba backup", async () => encodeText("%PDF-1.7")],
    ["This file is incomplete", async () => (await createSampleBackup()).slice(0, 900)],
    ["Update Dabba first", () => createEditedBackup(({ document }) => document.formatVersion++)],
    [
      "It holds “notes.txt”, which Dabba didn't put there. Use the original file.",
      () =>
        createEditedBackup(({ files }) => Object.assign(files, { "notes.txt": encodeText("x") })),
    ],
  ])("names the cause: %s", async (text, createFile) => {
    await chooseFile(await createFile());
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it("changes nothing and shows an error if any statement fails", async () => {
    const { sqlite, services } = await chooseFile(await createSampleBackup());
    await screen.findByText("Add to my notebook");
    const rowsBefore = await dumpTables(sqlite);

    // Ends at the first index past the last statement, where the restore succeeds.
    for (let statementIndex = 0; ; statementIndex++) {
      sqlite.failStatementAt(statementIndex);
      await pressButton(/^(Add to my notebook|Try again)$/);
      await screen.findByText(/^(Backup restored|Couldn't restore the backup)$/);
      sqlite.clearFault();
      if (screen.queryByText("Backup restored")) {
        expect(statementIndex).toBeGreaterThan(15);
        break;
      }
      expect(screen.getByText(/^Your phone is out of storage/)).toBeOnTheScreen();
      expect(await dumpTables(sqlite)).toEqual(rowsBefore);
      expect(services.photoStorage.files.size).toBe(0);
    }
  });

  it.each(["Cancel", "Back"])("changes nothing if %s interrupts it", async (buttonName) => {
    const { sqlite, services } = await chooseFile(await createSampleBackup());
    const unblock = blockMethod(services.photoStorage, "writePhoto");
    const rowsBefore = await dumpTables(sqlite);

    await pressButton("Add to my notebook");
    await screen.findByText("Copying photos");
    await pressButton(buttonName);
    await unblock();

    expect(await dumpTables(sqlite)).toEqual(rowsBefore);
    expect(services.photoStorage.files.size).toBe(0);
  });
});
