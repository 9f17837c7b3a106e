import { createInstall, createSampleBackup, encodeText } from "@dabba/app/test/backup";
import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { restoreBackup } from "./restore-backup";

/** An install that has one log with a photo, and the sample backup opened on it. */
async function prepareRestore() {
  const install = await createInstall();
  const { database, photoStorage } = install;
  await seedCookLog(database, await seedBlend(database), { photoPaths: ["photos/own.jpg"] });
  await photoStorage.writePhoto("photos/own.jpg", encodeText("own"));
  return { install, backup: await install.openFile(await createSampleBackup()) };
}

/** Wraps `run` so that its call number `failingIndex`, counted from 0, rejects. */
function failCallAt(failingIndex, run = async () => {}) {
  let index = 0;
  return async (...args) => {
    if (index++ === failingIndex) throw new Error("Injected fault");
    return run(...args);
  };
}

const FAULTS = {
  "statement fails": (install, index) => {
    install.sqlite.failStatementAt(index);
    return install;
  },
  "photo write fails": ({ photoStorage, ...install }, index) => ({
    ...install,
    photoStorage: { ...photoStorage, writePhoto: failCallAt(index, photoStorage.writePhoto) },
  }),
  "progress report cancels it": (install, index) => {
    const onProgress = failCallAt(index);
    return { ...install, startStage: () => onProgress };
  },
};

test.each(Object.entries(FAULTS))("changes no row or file if any %s", async (_, injectFault) => {
  const { install, backup } = await prepareRestore();
  const stateBefore = await install.dumpState();

  // Ends at the first index past the last call, where the restore succeeds.
  for (let index = 0; ; index++) {
    const [{ value }] = await Promise.allSettled([
      restoreBackup(injectFault(install, index), backup),
    ]);
    install.sqlite.clearFault();
    if (value) {
      expect(index).toBeGreaterThan(4);
      expect(value).toEqual({ blends: 3, versions: 5, logs: 8, photos: 5, stock: 12 });
      break;
    }
    expect(await install.dumpState()).toEqual(stateBefore);
  }
});

test("replaces or deletes the photo files that an interrupted restore left", async () => {
  const { install, backup } = await prepareRestore();
  const { files } = install.photoStorage;
  files.set("photos/5.jpg", encodeText("partial"));
  files.set("photos/orphan.jpg", encodeText("orphan"));

  await restoreBackup(install, backup);

  expect(files.get("photos/5.jpg")).toEqual(encodeText("pixels of dal"));
  expect(files.has("photos/orphan.jpg")).toBe(false);
  expect(files.get("photos/own.jpg")).toEqual(encodeText("own"));
});
