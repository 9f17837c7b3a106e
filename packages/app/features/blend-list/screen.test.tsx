import { setBlendArchived } from "@dabba/app/data/blends/repository";
import { seedBlend, seedCookLog, seedCookLogs, seedVersion } from "@dabba/app/test/seed";
import { fillField, findButton, pressButton } from "@dabba/mobile/test/interactions";
import { createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

async function launchWithBlends(names: string[]) {
  const app = await createTestApp();
  for (const name of names) await seedBlend(app.database, { name });
  await app.launch();
}

describe("cards", () => {
  test("shows the latest version, last cook and log count", async () => {
    const { database, launch } = await createTestApp();
    const blend = await seedBlend(database, { name: "Dal" });
    await seedCookLogs(database, blend, 2);
    await seedVersion(database, blend);
    await launch();

    expect(await findButton("Dal v2 1 spice Cooked today 2 logs")).toBeOnTheScreen();
  });

  test("opens an unfinished cook from its banner", async () => {
    const { database, launch } = await createTestApp();
    await seedCookLog(database, await seedBlend(database, { name: "Dal" }), { status: "cooking" });
    await launch();

    await pressButton(/^Cooking now Dal/);

    expect(await findButton("Mark finished")).toBeOnTheScreen();
  });
});

describe("archive", () => {
  test("hides a blend that was archived on its own screen", async () => {
    await launchWithBlends(["Dal"]);

    await pressButton(/^Dal/);
    await pressButton("More actions");
    await pressButton("Archive");
    await pressButton("Back");

    expect(await findButton("Archived, 1")).toBeCollapsed();
    expect(screen.queryByRole("button", { name: /^Dal/ })).toBeNull();
  });

  test("lists archived blends when expanded", async () => {
    const { database, launch } = await createTestApp();
    const { blendId } = await seedBlend(database, { name: "Dal" });
    await setBlendArchived(database, blendId, true);
    await launch();

    await pressButton("Archived, 1");

    expect(await findButton(/^Dal/)).toBeOnTheScreen();
  });
});

describe("search", () => {
  const names = ["Dal", "Keema", "Korma", "Rasam", "Vindaloo"];

  test("is absent while the blends fit on one screen", async () => {
    await launchWithBlends(names.slice(1));
    await screen.findByText("4 blends · 0 cooks");

    expect(screen.queryByLabelText("Search blends")).toBeNull();
  });

  test("keeps only the matching blends", async () => {
    await launchWithBlends(names);

    await fillField("Search blends", " KEE ");

    expect(await screen.findAllByRole("button", { name: / v1 / })).toHaveLength(1);
    expect(screen.getByText("Keema")).toBeOnTheScreen();
  });

  test("offers all blends again when nothing matches", async () => {
    await launchWithBlends(names);
    await fillField("Search blends", "%");

    await pressButton("Show all blends");

    expect(await screen.findAllByRole("button", { name: / v1 / })).toHaveLength(5);
  });
});
