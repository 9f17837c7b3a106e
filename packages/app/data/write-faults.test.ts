import { stepTimers } from "@dabba/app/db/schema/log-records";
import { createTestDatabase, dumpTables } from "@dabba/app/test/database";
import { createFaultySqlite } from "@dabba/app/test/faulty-sqlite";
import { buildNamedRecipe, seedBlend, seedCookLog, seedVersion } from "@dabba/app/test/seed";
import { NEW_BLEND_FORM_VALUES } from "@dabba/domain/forms/blend-form";
import { buildStep } from "@dabba/domain/test/builders";
import { saveAdjustment } from "./adjustments/repository";
import { deleteBlend } from "./blends/repository";
import { saveBlend } from "./blends/save-blend";
import { deleteVersion } from "./blends/version-repository";
import { saveDraft } from "./drafts/repository";
import { deleteLog, finishLog, startCook } from "./logs/repository";

async function seedNotebook(database) {
  const locked = await seedBlend(database);
  const unlocked = await seedVersion(database, locked);
  const logId = await seedCookLog(database, locked, {
    status: "cooking",
    ratings: { heat: 3 },
    photoPaths: ["a.jpg"],
    adjustments: [{ target: "salt", saltGrams: "4" }],
  });
  await database.insert(stepTimers).values({ logId, stepIndex: 0, durationMs: 1, endsAt: 1 });
  for (const target of [{ kind: "new" }, { kind: "edit", ...locked }]) {
    await saveDraft(database, { target, formValues: NEW_BLEND_FORM_VALUES });
  }
  return { blendId: locked.blendId, locked, unlocked, logId };
}

const saveRecipe = (database, target) =>
  saveBlend(database, { target, recipe: buildNamedRecipe({ name: "New", steps: [buildStep()] }) });

const WRITES = {
  "saving a new blend": (database) => saveRecipe(database, { kind: "new" }),
  "saving in place": (database, { unlocked }) =>
    saveRecipe(database, { kind: "edit", ...unlocked }),
  "saving a new version": (database, { locked }) =>
    saveRecipe(database, { kind: "edit", ...locked }),
  "saving an improvement": (database, ids) => saveRecipe(database, { kind: "improve", ...ids }),
  "starting a cook": (database, { unlocked }) => startCook(database, { ...unlocked, servings: 2 }),
  "adjusting a log": (database, { logId }) =>
    saveAdjustment(database, logId, { target: "salt", saltGrams: "5" }),
  "finishing a log": (database, { logId }) => finishLog(database, logId),
  "deleting a log": (database, { logId }) => deleteLog(database, logId),
  "deleting a version": (database, { unlocked }) => deleteVersion(database, unlocked.versionId),
  "deleting a blend": (database, { blendId }) => deleteBlend(database, blendId),
};

test.each(Object.entries(WRITES))("%s changes nothing if any statement fails", async (_, write) => {
  const connection = createFaultySqlite();
  const database = await createTestDatabase(connection);
  const ids = await seedNotebook(database);
  const rowsBefore = await dumpTables(connection);

  // Ends at the first index past the write's last statement, where the write succeeds.
  for (let statementIndex = 0; ; statementIndex++) {
    connection.failStatementAt(statementIndex);
    const [{ status, reason }] = await Promise.allSettled([write(database, ids)]);
    connection.clearFault();
    if (status === "fulfilled") {
      expect(statementIndex).toBeGreaterThan(3);
      break;
    }
    expect((reason.cause ?? reason).message).toBe("database or disk is full");
    expect(await dumpTables(connection)).toEqual(rowsBefore);
  }
  expect(await dumpTables(connection)).not.toEqual(rowsBefore);
});
