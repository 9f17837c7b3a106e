import { findBlend } from "@dabba/app/data/blends/repository";
import { logPhotos } from "@dabba/app/db/schema/log-records";
import { cookLogs } from "@dabba/app/db/schema/notebook";
import { createTestDatabase } from "@dabba/app/test/database";
import { recipeSchema } from "@dabba/domain/schemas/recipe";
import { buildEdgeCaseNotebook } from "./edge-case-notebook";
import { generateNotebook } from "./generate-notebook";
import { insertNotebook } from "./insert-notebook";
import { buildSampleNotebook } from "./sample-notebook";

const GENERATOR_OPTIONS = { blendCount: 5, logCount: 10, seed: 1, now: Date.UTC(2027, 0, 10) };

const listRecipes = ({ blends }) =>
  blends.flatMap(({ versions }) => versions.map(({ recipe }) => recipe));

async function createDatabaseWith(notebook) {
  const database = await createTestDatabase();
  await insertNotebook(database, notebook, async (name) => `photos/${name}.jpg`);
  return database;
}

it.each([
  ["sample", buildSampleNotebook()],
  ["edge-case", buildEdgeCaseNotebook()],
  ["generated", generateNotebook(GENERATOR_OPTIONS)],
])("has only valid recipes in the %s notebook", (_name, notebook) => {
  const recipes = listRecipes(notebook);
  expect(recipes).toMatchObject(recipeSchema.array().parse(recipes));
});

describe("the sample notebook", () => {
  it("has 8 logs", async () => {
    const database = await createDatabaseWith(buildSampleNotebook());
    expect(await database.$count(cookLogs)).toBe(8);
  });

  it("links a blend to its best log and a version to its parent log", async () => {
    const database = await createDatabaseWith(buildSampleNotebook());
    expect(await findBlend(database, "chicken-curry")).toMatchObject({
      logCount: 6,
      bestLog: { id: "chicken-curry-log-6", photoPath: "photos/curry.jpg" },
      version: { number: 3, parentLogId: "chicken-curry-log-5" },
    });
  });
});

describe("the edge-case notebook", () => {
  it("is at the free log limit", async () => {
    const database = await createDatabaseWith(buildEdgeCaseNotebook());
    expect(await database.$count(cookLogs)).toBe(10);
  });

  it("has a blend with a 60-character name, 20 spices and 12 steps", async () => {
    const blend = await findBlend(await createDatabaseWith(buildEdgeCaseNotebook()), "long");
    expect(blend.name).toHaveLength(60);
    expect(blend.version.recipe.spices).toHaveLength(20);
    expect(blend.version.recipe.steps).toHaveLength(12);
  });

  it("has a log with a 2,000-character note and 6 photos", async () => {
    const database = await createDatabaseWith(buildEdgeCaseNotebook());
    const logs = await database.select().from(cookLogs);
    expect(logs.find(({ id }) => id === "long-log-6").note).toHaveLength(2000);
    expect(await database.$count(logPhotos)).toBe(6);
  });
});

describe("generateNotebook", () => {
  it("depends only on its options", () => {
    const notebook = generateNotebook(GENERATOR_OPTIONS);
    expect(generateNotebook(GENERATOR_OPTIONS)).toEqual(notebook);
    expect(generateNotebook({ ...GENERATOR_OPTIONS, seed: 2 })).not.toEqual(notebook);
  });

  it("generates the same recipes for any log count", () => {
    expect(listRecipes(generateNotebook({ ...GENERATOR_OPTIONS, logCount: 500 }))).toEqual(
      listRecipes(generateNotebook(GENERATOR_OPTIONS)),
    );
  });

  it("gives the second blend 30 lines", () => {
    const { recipe } = generateNotebook(GENERATOR_OPTIONS).blends[1].versions.at(-1);
    expect([...recipe.spices, ...recipe.ingredients, ...recipe.steps]).toHaveLength(30);
  });

  it("gives the first blend 300 of 5,000 logs", async () => {
    const database = await createDatabaseWith(
      generateNotebook({ blendCount: 200, logCount: 5000, seed: 1 }),
    );
    expect(await database.$count(cookLogs)).toBe(5000);
    expect(await findBlend(database, "generated-1")).toMatchObject({ logCount: 300 });
  });
});
