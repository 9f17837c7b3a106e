import { findBlend } from "@dabba/app/data/blends/repository";
import { seedCookLog, seedCookLogs, seedVersion } from "@dabba/app/test/seed";
import { buildIngredientLine, buildSpiceLine } from "@dabba/domain/test/builders";
import { findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { createBlendApp, createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

describe("recipe", () => {
  test("orders the phases by use", async () => {
    const { openBlend } = await createBlendApp({
      spices: [
        buildSpiceLine({ name: "Garam masala", phase: "finishing" }),
        buildSpiceLine({ name: "Turmeric", phase: "powder" }),
        buildSpiceLine({ name: "Mustard seeds", phase: "tempering" }),
      ],
    });
    await openBlend();

    const headings = await screen.findAllByText(/^(Tempering|Powder|Finishing)$/);

    expect(headings.map((heading) => heading.children[0])).toEqual([
      "Tempering",
      "Powder",
      "Finishing",
    ]);
  });

  test("shows salt with its basis and teaspoons", async () => {
    const { openBlend } = await createBlendApp({
      saltPercent: "4/5",
      ingredients: [buildIngredientLine({ grams: "1000" })],
    });
    await openBlend();

    expect(await screen.findByText("8.0 g")).toBeOnTheScreen();
    expect(screen.getByText("0.8% of 1,000 g")).toBeOnTheScreen();
    expect(screen.getByText("≈ 1¼ tsp")).toBeOnTheScreen();
  });

  test("asks for weights when no ingredient counts for salt", async () => {
    const { openBlend } = await createBlendApp({ ingredients: [] });
    await openBlend();

    expect(await screen.findByText("Add ingredient weights to calculate salt.")).toBeOnTheScreen();
  });

  test("explains why a blend of pieces has no chart", async () => {
    const { openBlend } = await createBlendApp({ spices: [buildSpiceLine({ unit: "piece" })] });
    await openBlend();

    expect(await screen.findByText(/^No chart or ratio yet/)).toBeOnTheScreen();
    expect(screen.queryByRole("img", { name: /^Spice chart/ })).toBeNull();
  });

  test("scales the spices that are listed by the piece", async () => {
    const { openBlend } = await createBlendApp({
      baseServings: 2,
      spices: [buildSpiceLine({ name: "Cloves", amount: "3", unit: "piece" })],
    });
    await openBlend();

    await pressButton("Increase servings");

    expect(screen.getByText("By the piece: Cloves 5")).toBeOnTheScreen();
  });

  test("stops the stepper at one serving", async () => {
    const { openBlend } = await createBlendApp({ baseServings: 2 });
    await openBlend();

    await pressButton("Decrease servings");

    expect(screen.getByRole("button", { name: "Decrease servings" })).toBeDisabled();
  });
});

describe("versions", () => {
  test("shows the version that is picked", async () => {
    const { database, blend, openBlend } = await createBlendApp({
      spices: [buildSpiceLine({ name: "Cumin", amount: "1" })],
    });
    await seedVersion(database, blend, {
      spices: [buildSpiceLine({ name: "Cumin", amount: "2" })],
    });
    await openBlend();

    await pressButton("Version 2");
    await pressControl("radio", /^Version 1/);

    expect(await screen.findByLabelText("Cumin 1 tsp")).toBeOnTheScreen();
  });

  test("deletes a version that has no logs", async () => {
    const { database, blend, openBlend } = await createBlendApp();
    await seedVersion(database, blend);
    await openBlend();

    await pressButton("Version 2");
    await pressButton("Delete version 2");
    await pressButton("Delete version");
    await pressButton("Close sheet");

    expect(await findButton("Version 1")).toBeOnTheScreen();
  });

  test("offers no deletion of a version that has logs", async () => {
    const { database, blend, openBlend } = await createBlendApp();
    await seedCookLog(database, blend);
    await seedVersion(database, blend);
    await openBlend();

    await pressButton("Version 2");

    expect(screen.getAllByRole("button", { name: /^Delete version/ })).toHaveLength(1);
  });

  test("offers no deletion of the only version", async () => {
    const { openBlend } = await createBlendApp();
    await openBlend();

    await pressButton("Version 1");

    expect(screen.queryByRole("button", { name: /^Delete version/ })).toBeNull();
  });
});

describe("deletion", () => {
  test("names the logs that are deleted with the blend", async () => {
    const { database, blend, openBlend } = await createBlendApp();
    await seedCookLogs(database, blend, 6);
    await openBlend();

    await pressButton("More actions");
    await pressButton("Delete blend");

    expect(screen.getByText(/and its 6 logs/)).toBeOnTheScreen();
  });

  test("returns to a list without the blend", async () => {
    const { openBlend } = await createBlendApp();
    await openBlend();

    await pressButton("More actions");
    await pressButton("Delete blend");
    await pressButton("Delete blend");

    expect(await screen.findByText("No blends yet")).toBeOnTheScreen();
  });

  test("reports a failed write and keeps the blend", async () => {
    const { database, sqlite, blend, openBlend } = await createBlendApp();
    await openBlend();
    await pressButton("More actions");
    await pressButton("Delete blend");

    sqlite.failStatements();
    await pressButton("Delete blend");

    expect(await screen.findByText("Couldn't delete the blend.")).toBeOnTheScreen();
    expect(await findBlend(database, blend.blendId)).toMatchObject({ name: "Weeknight curry" });
  });
});

describe("states", () => {
  test("shows not found for an unknown id", async () => {
    const app = await createTestApp();
    await app.launch("/blends/unknown");

    expect(await screen.findByText("Couldn't find this blend")).toBeOnTheScreen();
  });

  test("recovers from a failed read on Try again", async () => {
    const { sqlite, openBlend } = await createBlendApp();
    sqlite.failStatements(/from "blends"/);
    await openBlend();
    await screen.findByText("Couldn't open this blend");

    sqlite.clearFault();
    await pressButton("Try again");

    expect(await screen.findByRole("heading", { name: "Weeknight curry" })).toBeOnTheScreen();
  });
});
