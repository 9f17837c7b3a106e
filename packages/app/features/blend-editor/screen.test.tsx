import { findBlend } from "@dabba/app/data/blends/repository";
import { deleteVersion } from "@dabba/app/data/blends/version-repository";
import { findDraft } from "@dabba/app/data/drafts/repository";
import { seedBlend, seedCookLog, seedVersion } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { addSpice, changeAmount, findButton } from "@dabba/mobile/test/editor-interactions";
import { fillField, pressButton } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

const AUTOSAVE_TIMEOUT_MS = 3000;

let app;
let blend;

beforeEach(async () => {
  app = await createTestApp();
  blend = await seedBlend(app.database);
});

async function openEditor() {
  await app.launch(`/blends/${blend.blendId}`);
  await pressButton("Edit");
}

function readBlend() {
  return findBlend(app.database, blend.blendId);
}

async function readSettledDraft() {
  await advanceTime(AUTOSAVE_TIMEOUT_MS);
  return findDraft(app.database, blend.blendId);
}

describe("saving", () => {
  test("shows the error of each invalid field", async () => {
    await app.launch("/editor");
    await fillField("Salt", "8");

    await pressButton("Save");

    expect(screen.getByText("Enter a name")).toBeOnTheScreen();
    expect(screen.getByText("Use 3% or less")).toBeOnTheScreen();
    expect(screen.getByText("Add at least one spice")).toBeOnTheScreen();
  });

  test("clears the list error when a spice is added", async () => {
    await app.launch("/editor");
    await pressButton("Save");

    await addSpice("Cumin", "1", "tsp");

    expect(screen.queryByText("Add at least one spice")).toBeNull();
  });

  test("overwrites a version that has no logs", async () => {
    await openEditor();
    await changeAmount("Cumin 1 tsp", "1/3");

    await pressButton("Save");

    expect(await screen.findByRole("group", { name: "Cumin ⅓ tsp" })).toBeOnTheScreen();
    expect((await readBlend()).versions).toHaveLength(1);
  });

  test("creates no version for a new name alone", async () => {
    await seedCookLog(app.database, blend);
    await openEditor();
    await screen.findByText("You have cooked version 1, so changes are saved as version 2.");
    await fillField("Name", "Sunday curry");

    await pressButton("Save");

    expect(await readBlend()).toMatchObject({ name: "Sunday curry", nextVersionNumber: 2 });
  });

  test("keeps the input after a failed write, and saves it on the next try", async () => {
    await openEditor();
    await fillField("Name", "Sunday curry");
    app.sqlite.failStatements();

    await pressButton("Save");

    expect(await screen.findByText("Couldn't save the blend.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sunday curry");

    app.sqlite.clearFault();
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Sunday curry" })).toBeOnTheScreen();
  });

  test("saves the fourth version after Pro is bought", async () => {
    await seedVersion(app.database, blend);
    await seedCookLog(app.database, await seedVersion(app.database, blend));
    await openEditor();
    await changeAmount("Cumin 1 tsp", "2");
    await pressButton("Save as version 4");

    await pressButton(/^Buy Pro/);

    expect(await findButton("Version 4")).toBeOnTheScreen();
  });

  test("saves a template as a new blend", async () => {
    await app.launch("/editor?templateId=tadka-dal");

    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Tadka dal" })).toBeOnTheScreen();
  });

  test("opens a saved duplicate above its source", async () => {
    await app.launch(`/blends/${blend.blendId}`);
    await pressButton("More actions");
    await pressButton(/^Duplicate/);

    await pressButton("Save");
    await screen.findByRole("heading", { name: "Weeknight curry copy" });
    await pressButton("Back");

    expect(await screen.findByRole("heading", { name: "Weeknight curry" })).toBeOnTheScreen();
  });

  test.each(["blendId", "logId", "templateId", "sourceVersionId"])(
    "shows the not-found state for an unknown %s",
    async (paramName) => {
      await app.launch(`/editor?${paramName}=unknown`);

      expect(await screen.findByText(/^Couldn't find this/)).toBeOnTheScreen();
    },
  );
});

describe("drafts", () => {
  beforeEach(async () => {
    await openEditor();
    await fillField("Name", "Sunday curry");
  });

  test("stores a draft while the editor is open", async () => {
    expect(await readSettledDraft()).toMatchObject({ formValues: { name: "Sunday curry" } });
  });

  test("resumes the draft after a relaunch", async () => {
    await app.relaunch(`/editor?blendId=${blend.blendId}`);
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    await pressButton("Resume");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sunday curry");
  });

  test("deletes a draft that is not resumed", async () => {
    await app.relaunch(`/editor?blendId=${blend.blendId}`);

    await pressButton("Discard");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Weeknight curry");
    expect(await readSettledDraft()).toBeNull();
  });

  test("keeps the draft when the question to resume is cancelled", async () => {
    await pressButton("Close");
    await pressButton("Keep as draft");
    await pressButton("Edit");

    await pressButton("Cancel");

    expect(await readSettledDraft()).toMatchObject({ formValues: { name: "Sunday curry" } });
  });

  test("stays in the editor when leaving is cancelled", async () => {
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sunday curry");
  });

  test("leaves without a question or a draft once every change is undone", async () => {
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    await fillField("Name", "Weeknight curry");

    await pressButton("Close");

    expect(await findButton("Cook with this")).toBeOnTheScreen();
    expect(await readSettledDraft()).toBeNull();
  });

  test("drops a pending autosave on Save", async () => {
    await pressButton("Save");

    expect(await readSettledDraft()).toBeNull();
  });

  test("drops a pending autosave on Discard", async () => {
    await pressButton("Close");
    await pressButton("Discard");

    expect(await readSettledDraft()).toBeNull();
    expect(await findButton("Cook with this")).toBeOnTheScreen();
  });
});

describe("a draft of another version", () => {
  let secondVersion;

  beforeEach(async () => {
    secondVersion = await seedVersion(app.database, blend);
    await openEditor();
    await changeAmount("Cumin 1 tsp", "2");
  });

  async function resumeFromFirstVersion() {
    await app.relaunch(`/editor?blendId=${blend.blendId}&versionId=${blend.versionId}`);
    await pressButton("Resume");
  }

  test("is saved to its own version", async () => {
    await resumeFromFirstVersion();

    await pressButton("Save");

    expect((await readBlend()).version).toMatchObject({
      number: 2,
      recipe: { spices: [{ amount: "2" }] },
    });
  });

  test("becomes a new version if its own was deleted", async () => {
    await deleteVersion(app.database, secondVersion.versionId);

    await resumeFromFirstVersion();

    expect(await findButton("Save as version 2")).toBeOnTheScreen();
  });
});

describe("improving from a log", () => {
  const cuminAdjustment = { target: "spice", lineIndex: 0, line: buildSpiceLine({ amount: "3" }) };

  async function improveLog(...adjustments) {
    const logId = await seedCookLog(app.database, blend, { servings: 4, adjustments });
    await app.launch(`/editor?logId=${logId}`);
    return logId;
  }

  test("stores an unchanged version with its parent log", async () => {
    const logId = await improveLog();

    await pressButton("Save as version 2");

    expect((await readBlend()).version).toMatchObject({ number: 2, parentLogId: logId });
  });

  test("converts applied adjustments to the base servings", async () => {
    await improveLog(cuminAdjustment);

    await pressButton("Apply changes");

    expect(await findButton("Cumin 1½ tsp")).toBeOnTheScreen();
  });

  test("asks before the adjustments replace an edit", async () => {
    await improveLog(cuminAdjustment);
    await changeAmount("Onion 300 g", "400");

    await pressButton("Apply changes");

    expect(screen.getByText("Replace your edits?")).toBeOnTheScreen();
  });

  test("warns when an adjustment exceeds a limit", async () => {
    await improveLog({ target: "salt", saltGrams: "30" });

    await pressButton("Apply changes");

    expect(screen.getByText("Salt is set to 3%, the most a blend can have.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Salt")).toHaveDisplayValue("3");
  });
});
