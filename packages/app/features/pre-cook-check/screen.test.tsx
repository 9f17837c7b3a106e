import { getUsage } from "@dabba/app/data/limits/repository";
import { seedCookLog, seedCookLogs, seedStockItem } from "@dabba/app/test/seed";
import { buildIngredientLine, buildSpiceLine } from "@dabba/domain/test/builders";
import { findButton, pressButton } from "@dabba/mobile/test/interactions";
import { advanceTime, createBlendApp } from "@dabba/mobile/test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

async function createPreCookApp() {
  const app = await createBlendApp({
    baseServings: 2,
    saltPercent: "1",
    spices: [buildSpiceLine({ name: "Cumin" }), buildSpiceLine({ name: "Turmeric" })],
    ingredients: [buildIngredientLine({ grams: "300" })],
  });

  async function requestCook() {
    await app.openBlend();
    await pressButton("Cook with this");
  }

  return { ...app, requestCook };
}

describe("content", () => {
  test("summarizes the cook at the selected servings", async () => {
    const { blend, launch } = await createPreCookApp();
    await launch(`/blends/${blend.blendId}`);

    await pressButton("Increase servings");
    await pressButton("Cook with this");

    expect(await screen.findByText("Version 1 · 3 servings · 4.5 g salt")).toBeOnTheScreen();
  });

  test("uses the base servings when a link has invalid ones", async () => {
    const { blend, launch } = await createPreCookApp();
    await launch(`/pre-cook-check?versionId=${blend.versionId}&servings=500`);

    expect(await screen.findByText("Version 1 · 2 servings · 3.0 g salt")).toBeOnTheScreen();
  });

  test("lists a spice that is not registered", async () => {
    const { database, requestCook } = await createPreCookApp();
    await seedStockItem(database, { name: "cumin" });
    await requestCook();

    expect(await screen.findByLabelText("Turmeric: Not in your stock")).toBeOnTheScreen();
    expect(screen.getByText("The other spice is ready")).toBeOnTheScreen();
  });

  test("has no warning after the unregistered spices are added to stock", async () => {
    const { requestCook } = await createPreCookApp();
    await requestCook();

    await pressButton("Add 2 spices to my stock");

    expect(await screen.findByText("Every spice is in stock and fresh")).toBeOnTheScreen();
  });

  test("shows the note of the last cook", async () => {
    const { database, blend, requestCook } = await createPreCookApp();
    await seedCookLog(database, blend, { note: "Less chilli next time" });
    await requestCook();

    expect(await screen.findByText("Less chilli next time")).toBeOnTheScreen();
  });
});

describe("log creation", () => {
  test("creates no log on Cancel", async () => {
    const { database, requestCook } = await createPreCookApp();
    await requestCook();

    await pressButton("Cancel");

    expect(await getUsage(database)).toEqual({ logCount: 0 });
  });

  test("creates one log on a double tap of Continue", async () => {
    const { database, requestCook } = await createPreCookApp();
    await requestCook();
    const button = await findButton("Continue");

    await fireEvent.press(button);
    await fireEvent.press(button);
    await advanceTime();

    expect(await getUsage(database)).toEqual({ logCount: 1 });
  });

  test("reports a failed write and stays open", async () => {
    const { sqlite, requestCook } = await createPreCookApp();
    await requestCook();

    sqlite.failStatements();
    await pressButton("Continue");

    expect(await screen.findByText("Couldn't start cooking.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
  });

  test("opens Pro if the limit was reached after the sheet opened", async () => {
    const { database, blend, requestCook } = await createPreCookApp();
    await requestCook();

    await seedCookLogs(database, blend, 10);
    await pressButton("Continue");

    expect(await findButton(/^Buy Pro/)).toBeOnTheScreen();
  });

  test("opens after Pro is bought at the log limit", async () => {
    const { database, blend, requestCook } = await createPreCookApp();
    await seedCookLogs(database, blend, 10);
    await requestCook();

    await pressButton(/^Buy Pro/);

    expect(await screen.findByText("Before you cook")).toBeOnTheScreen();
  });
});

describe("with an unfinished cook", () => {
  test("resumes it without creating a log", async () => {
    const { database, blend, requestCook } = await createPreCookApp();
    await seedCookLog(database, blend, { status: "cooking" });
    await requestCook();

    await pressButton("Resume that cook");

    expect(await findButton("Mark finished")).toBeOnTheScreen();
    expect(await getUsage(database)).toEqual({ logCount: 1 });
  });

  test("starts another", async () => {
    const { database, blend, requestCook } = await createPreCookApp();
    await seedCookLog(database, blend, { status: "cooking" });
    await requestCook();

    await pressButton("Start another");
    await pressButton("Continue");

    expect(await getUsage(database)).toEqual({ logCount: 2 });
  });
});
