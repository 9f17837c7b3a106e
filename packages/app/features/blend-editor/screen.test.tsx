import { findBlend } from "@dabba/app/data/blends/repository";
import { deleteVersion } from "@dabba/app/data/blends/version-repository";
import { findDraft } from "@dabba/app/data/drafts/repository";
import { seedCookLog, seedVersion } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { addSpice, changeAmount } from "@dabba/mobile/test/editor-interactions";
import { fillField, findButton, pressButton } from "@dabba/mobile/test/interactions";
import { advanceTime, createBlendApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

const AUTOSAVE_TIMEOUT_MS = 3000;

async function createEditorApp() {
  const app = await createBlendApp();
  const { blend } = app;
  return {
    ...app,
    editorUrl: `/editor?blendId=${blend.blendId}&versionId=${blend.versionId}`,
    readBlend: () => findBlend(app.database, blend.blendId),
    async openEditor() {
      await app.openBlend();
      await pressButton("Edit");
    },
    async readSettledDraft() {
      await advanceTime(AUTOSAVE_TIMEOUT_MS);
      return findDraft(app.database, blend.blendId);
    },
  };
}

describe("saving", () => {
  test("shows the error of each invalid field", async () => {
    const app = await createEditorApp();
    await app.launch("/editor");
    await fillField("Salt", "8");

    await pressButton("Save");

    expect(screen.getByText("Enter a name")).toBeOnTheScreen();
    expect(screen.getByText("Use 3% or less")).toBeOnTheScreen();
    expect(screen.getByText("Add at least one spice")).toBeOnTheScreen();
  });

  test("clears the list error when a spice is added", async () => {
    const app = await createEditorApp();
    await app.launch("/editor");
    await pressButton("Save");

    await addSpice("Cumin", "1", "tsp");

    expect(screen.queryByText("Add at least one spice")).toBeNull();
  });

  test("overwrites a version that has no logs", async () => {
    const app = await createEditorApp();
    await app.openEditor();
    await changeAmount("Cumin 1 tsp", "1/3");

    await pressButton("Save");

    expect(await screen.findByRole("group", { name: "Cumin ⅓ tsp" })).toBeOnTheScreen();
    expect((await app.readBlend()).versions).toHaveLength(1);
  });

  test("creates no version for a new name alone", async () => {
    const app = await createEditorApp();
    await seedCookLog(app.database, app.blend);
    await app.openEditor();
    await screen.findByText("You have cooked version 1, so changes are saved as version 2.");
    await fillField("Name", "Sunday curry");

    await pressButton("Save");

    expect(await app.readBlend()).toMatchObject({ name: "Sunday curry", nextVersionNumber: 2 });
  });

  test("keeps the input after a failed write, and saves it on retry", async () => {
    const app = await createEditorApp();
    await app.openEditor();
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
    const app = await createEditorApp();
    await seedVersion(app.database, app.blend);
    await seedCookLog(app.database, await seedVersion(app.database, app.blend));
    await app.openEditor();
    await changeAmount("Cumin 1 tsp", "2");
    await pressButton("Save as version 4");

    await pressButton(/^Buy Pro/);

    expect(await findButton("Version 4")).toBeOnTheScreen();
  });

  test("saves a template as a new blend", async () => {
    const app = await createEditorApp();
    await app.launch("/editor?templateId=tadka-dal");

    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Tadka dal" })).toBeOnTheScreen();
  });

  test("opens a saved duplicate above its source", async () => {
    const app = await createEditorApp();
    await app.openBlend();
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
      const app = await createEditorApp();
      await app.launch(`/editor?${paramName}=unknown`);

      expect(await screen.findByText(/^Couldn't find this/)).toBeOnTheScreen();
    },
  );
});

describe("drafts", () => {
  async function renameBlend() {
    const app = await createEditorApp();
    await app.openEditor();
    await fillField("Name", "Sunday curry");
    return app;
  }

  test("stores a draft while the editor is open", async () => {
    const app = await renameBlend();
    expect(await app.readSettledDraft()).toMatchObject({ formValues: { name: "Sunday curry" } });
  });

  test("resumes the draft after a relaunch", async () => {
    const app = await renameBlend();
    await app.relaunch(app.editorUrl);
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    await pressButton("Resume");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sunday curry");
  });

  test("deletes a draft that is not resumed", async () => {
    const app = await renameBlend();
    await app.relaunch(app.editorUrl);

    await pressButton("Discard");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Weeknight curry");
    expect(await app.readSettledDraft()).toBeNull();
  });

  test("keeps the draft when the resume dialog is cancelled", async () => {
    const app = await renameBlend();
    await pressButton("Close");
    await pressButton("Keep as draft");
    await pressButton("Edit");

    await pressButton("Cancel");

    expect(await app.readSettledDraft()).toMatchObject({ formValues: { name: "Sunday curry" } });
  });

  test("stays in the editor when leaving is cancelled", async () => {
    await renameBlend();
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sunday curry");
  });

  test("leaves without a confirmation or a draft once every change is undone", async () => {
    const app = await renameBlend();
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    await fillField("Name", "Weeknight curry");

    await pressButton("Close");

    expect(await findButton("Cook with this")).toBeOnTheScreen();
    expect(await app.readSettledDraft()).toBeNull();
  });

  test("drops a pending autosave on Save", async () => {
    const app = await renameBlend();
    await pressButton("Save");

    expect(await app.readSettledDraft()).toBeNull();
  });

  test("drops a pending autosave on Discard", async () => {
    const app = await renameBlend();
    await pressButton("Close");
    await pressButton("Discard");

    expect(await app.readSettledDraft()).toBeNull();
    expect(await findButton("Cook with this")).toBeOnTheScreen();
  });
});

describe("a draft of another version", () => {
  async function editSecondVersion() {
    const app = await createEditorApp();
    const { versionId } = await seedVersion(app.database, app.blend);
    await app.openEditor();
    await changeAmount("Cumin 1 tsp", "2");
    return { app, versionId };
  }

  test("is saved to its own version", async () => {
    const { app } = await editSecondVersion();
    await app.relaunch(app.editorUrl);

    await pressButton("Resume");
    await pressButton("Save");

    expect((await app.readBlend()).version).toMatchObject({
      number: 2,
      recipe: { spices: [{ amount: "2" }] },
    });
  });

  test("becomes a new version if its own was deleted", async () => {
    const { app, versionId } = await editSecondVersion();
    await deleteVersion(app.database, versionId);
    await app.relaunch(app.editorUrl);

    await pressButton("Resume");

    expect(await findButton("Save as version 2")).toBeOnTheScreen();
  });
});

describe("improving from a log", () => {
  const cuminAdjustment = { target: "spice", lineIndex: 0, line: buildSpiceLine({ amount: "3" }) };

  async function improveLog(...adjustments) {
    const app = await createEditorApp();
    const logId = await seedCookLog(app.database, app.blend, { servings: 4, adjustments });
    await app.launch(`/editor?logId=${logId}`);
    return { app, logId };
  }

  test("stores an unchanged version with its parent log", async () => {
    const { app, logId } = await improveLog();

    await pressButton("Save as version 2");

    expect((await app.readBlend()).version).toMatchObject({ number: 2, parentLogId: logId });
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
