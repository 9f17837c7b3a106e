import { LimitReachedError } from "@dabba/app/data/limits/limit-reached-error";
import { findLog } from "@dabba/app/data/logs/detail-repository";
import { deleteLog, startCook } from "@dabba/app/data/logs/repository";
import { createTestDatabase } from "@dabba/app/test/database";
import {
  buildNamedRecipe,
  seedBlend,
  seedCookLog,
  seedPro,
  seedVersion,
} from "@dabba/app/test/seed";
import { buildIngredientLine, buildSpiceLine, buildStep } from "@dabba/domain/test/builders";
import { getBlendTotals } from "./list-repository";
import { findBlend } from "./repository";
import { saveBlend } from "./save-blend";
import { deleteVersion, findVersion, listVersions } from "./version-repository";

const MORE_CUMIN = { spices: [buildSpiceLine({ amount: "3/2" })] };

async function createFixture() {
  const database = await createTestDatabase();
  const blend = await seedBlend(database);
  const { blendId, versionId } = blend;
  return {
    database,
    blend,
    saveEdit: (overrides = {}, newVersionId = undefined) =>
      saveBlend(
        database,
        { target: { kind: "edit", blendId, versionId }, recipe: buildNamedRecipe(overrides) },
        newVersionId,
      ),
    saveImprovement: (logId) =>
      saveBlend(database, {
        target: { kind: "improve", blendId, logId },
        recipe: buildNamedRecipe(),
      }),
    readCuminByVersion: async () =>
      Object.fromEntries(
        (await listVersions(database)).map(({ number, recipe }) => [
          number,
          recipe.spices[0].amount,
        ]),
      ),
  };
}

describe("a new blend", () => {
  test("reads back with exact amounts and its lines in order", async () => {
    const database = await createTestDatabase();
    const recipe = {
      baseServings: 3,
      saltPercent: "4/5",
      spices: [
        buildSpiceLine({ name: "Turmeric", amount: "1/3", stockId: "deleted-stock-id" }),
        buildSpiceLine({ name: "Clove", amount: "2", unit: "piece", phase: "tempering" }),
      ],
      ingredients: [
        buildIngredientLine({ name: "Oil", countsForSalt: false }),
        buildIngredientLine(),
      ],
      steps: [buildStep({ text: 'Stir, "gently"\n🍛', minutes: null }), buildStep({ minutes: 0 })],
    };
    const { versionId } = await seedBlend(database, recipe);
    expect((await findVersion(database, versionId)).recipe).toEqual(recipe);
  });

  test("holds 100 lines in each list", async () => {
    const database = await createTestDatabase();
    const { versionId } = await seedBlend(database, {
      spices: Array(100).fill(buildSpiceLine()),
      ingredients: Array(100).fill(buildIngredientLine()),
      steps: Array(100).fill(buildStep()),
    });
    const { spices, ingredients, steps } = (await findVersion(database, versionId)).recipe;
    expect([spices.length, ingredients.length, steps.length]).toEqual([100, 100, 100]);
  });

  test("is rejected without a spice", async () => {
    const database = await createTestDatabase();
    await expect(seedBlend(database, { spices: [] })).rejects.toThrow("spices");
  });

  test("is created once by a double tap", async () => {
    const database = await createTestDatabase();
    const input = { target: { kind: "new" }, recipe: buildNamedRecipe() };
    const [first, second] = await Promise.all([
      saveBlend(database, input, "key"),
      saveBlend(database, input, "key"),
    ]);
    expect(second).toEqual(first);
    expect((await getBlendTotals(database)).blendCount).toBe(1);
  });
});

describe("an edit", () => {
  test("overwrites a version that has no logs", async () => {
    const { saveEdit, readCuminByVersion } = await createFixture();
    await saveEdit(MORE_CUMIN);
    expect(await readCuminByVersion()).toEqual({ 1: "3/2" });
  });

  test("appends a version after a cook and leaves the log as it was", async () => {
    const { database, blend, saveEdit, readCuminByVersion } = await createFixture();
    const logId = await seedCookLog(database, blend);
    await saveEdit(MORE_CUMIN);
    expect(await readCuminByVersion()).toEqual({ 1: "1", 2: "3/2" });
    expect((await findLog(database, logId)).snapshot.spices[0].amount).toBe("1");
  });

  test("appends a version when a cook starts concurrently", async () => {
    const { database, blend, saveEdit, readCuminByVersion } = await createFixture();
    await Promise.all([startCook(database, { ...blend, servings: 2 }), saveEdit(MORE_CUMIN)]);
    expect(await readCuminByVersion()).toEqual({ 1: "1", 2: "3/2" });
  });

  test("of locked version 1 beside version 2 creates version 3", async () => {
    const { database, blend, saveEdit, readCuminByVersion } = await createFixture();
    await seedCookLog(database, blend);
    await seedVersion(database, blend, { spices: [buildSpiceLine({ amount: "2" })] });
    await saveEdit(MORE_CUMIN);
    expect(await readCuminByVersion()).toEqual({ 1: "1", 2: "2", 3: "3/2" });
  });

  test("overwrites a version again once its last log is deleted", async () => {
    const { database, blend, saveEdit, readCuminByVersion } = await createFixture();
    await deleteLog(database, await seedCookLog(database, blend));
    await saveEdit(MORE_CUMIN);
    expect(await readCuminByVersion()).toEqual({ 1: "3/2" });
  });

  test("appends a version if the edited one was deleted meanwhile", async () => {
    const { database, blend, saveEdit, readCuminByVersion } = await createFixture();
    await seedVersion(database, blend);
    await deleteVersion(database, blend.versionId);
    await saveEdit(MORE_CUMIN);
    expect(await readCuminByVersion()).toEqual({ 2: "1", 3: "3/2" });
  });

  test("creates no version when only the name changes", async () => {
    const { database, blend, saveEdit } = await createFixture();
    await seedCookLog(database, blend);
    await saveEdit({ name: "Sunday curry" });
    expect(await findBlend(database, blend.blendId)).toMatchObject({
      name: "Sunday curry",
      versions: [{ number: 1 }],
    });
  });

  test("appends one version on a double tap", async () => {
    const { database, blend, saveEdit, readCuminByVersion } = await createFixture();
    await seedCookLog(database, blend);
    await Promise.all([saveEdit(MORE_CUMIN, "key"), saveEdit(MORE_CUMIN, "key")]);
    expect(await readCuminByVersion()).toEqual({ 1: "1", 2: "3/2" });
  });
});

describe("an improvement", () => {
  test("is stored even when unchanged, and refers to its log", async () => {
    const { database, blend, saveImprovement } = await createFixture();
    const logId = await seedCookLog(database, blend);
    const { versionId } = await saveImprovement(logId);
    expect(await findVersion(database, versionId)).toMatchObject({ number: 2, parentLogId: logId });
  });

  test("is stored without a parent if its log was deleted meanwhile", async () => {
    const { database, saveImprovement } = await createFixture();
    const { versionId } = await saveImprovement("deleted-log-id");
    expect(await findVersion(database, versionId)).toMatchObject({ number: 2, parentLogId: null });
  });

  test("loses only its parent when the log is deleted later", async () => {
    const { database, blend, saveImprovement } = await createFixture();
    const logId = await seedCookLog(database, blend);
    const { versionId } = await saveImprovement(logId);
    await deleteLog(database, logId);
    expect(await findVersion(database, versionId)).toMatchObject({ number: 2, parentLogId: null });
  });
});

describe("at the version limit", () => {
  async function createLimitFixture() {
    const fixture = await createFixture();
    const { database, blend } = fixture;
    const logId = await seedCookLog(database, blend);
    const secondVersion = await seedVersion(database, blend);
    await seedVersion(database, blend);
    return { ...fixture, logId, secondVersion };
  }

  test("refuses a fourth version together with its new name", async () => {
    const { database, blend, saveEdit } = await createLimitFixture();
    await expect(saveEdit({ ...MORE_CUMIN, name: "Renamed" })).rejects.toMatchObject({
      limit: "versions",
    });
    expect((await findBlend(database, blend.blendId)).name).toBe("Weeknight curry");
  });

  test("refuses an improvement", async () => {
    const { saveImprovement, logId } = await createLimitFixture();
    await expect(saveImprovement(logId)).rejects.toThrow(LimitReachedError);
  });

  test("allows a rename", async () => {
    const { saveEdit } = await createLimitFixture();
    expect((await saveEdit({ name: "Renamed" })).versionNumber).toBe(1);
  });

  test("allows another blend", async () => {
    const { database } = await createLimitFixture();
    expect((await seedBlend(database)).versionNumber).toBe(1);
  });

  test("allows a fourth version with Pro", async () => {
    const { database, saveEdit } = await createLimitFixture();
    await seedPro(database);
    expect((await saveEdit(MORE_CUMIN)).versionNumber).toBe(4);
  });

  test("frees a slot when a version is deleted, without renumbering", async () => {
    const { database, secondVersion, saveEdit, readCuminByVersion } = await createLimitFixture();
    await deleteVersion(database, secondVersion.versionId);
    await saveEdit(MORE_CUMIN);
    expect(await readCuminByVersion()).toEqual({ 1: "1", 3: "1", 4: "3/2" });
  });
});
