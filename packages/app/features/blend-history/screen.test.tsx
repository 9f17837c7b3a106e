import { setBestLog } from "@dabba/app/data/blends/repository";
import { findLog } from "@dabba/app/data/logs/detail-repository";
import { listLogs } from "@dabba/app/data/logs/list-repository";
import { seedCookLog, seedCookLogs, seedVersion } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { createBlendApp, createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

async function createHistoryApp() {
  const app = await createBlendApp();
  return { ...app, openHistory: () => app.launch(`/blends/${app.blend.blendId}/history`) };
}

/** Two cooks of version 1, then one of version 2, which has more cumin and adds clove. */
async function openThreeCooks() {
  const { database, blend, openHistory } = await createHistoryApp();
  await seedCookLog(database, blend, { ratings: { heat: 2, aroma: 3 } });
  await seedCookLog(database, blend, { ratings: { heat: 3 } });
  const spices = [buildSpiceLine({ amount: "3/2" }), buildSpiceLine({ name: "Clove" })];
  const version = await seedVersion(database, blend, { spices });
  await seedCookLog(database, version, { ratings: { heat: 4, aroma: 5 } });
  await openHistory();
}

describe("best cook", () => {
  test("cooks its version again at its servings", async () => {
    const { database, blend, openHistory } = await createHistoryApp();
    await setBestLog(
      database,
      await seedCookLog(database, blend, { servings: 5, cookedAt: 1 }),
      true,
    );
    await seedVersion(database, blend);
    await openHistory();

    await pressButton("Cook this again");
    await pressButton("Continue");

    const [latestLog] = (await listLogs(database)).items;
    expect(await findLog(database, latestLog.id)).toMatchObject({
      status: "cooking",
      versionNumber: 1,
      snapshot: { servings: 5 },
    });
  });

  test("repeats its adjustments", async () => {
    const { database, blend, openHistory } = await createHistoryApp();
    const adjustments = [{ target: "salt", saltGrams: "14" }];
    await setBestLog(database, await seedCookLog(database, blend, { adjustments }), true);
    await openHistory();

    await pressButton("Cook this again");
    await pressButton("Continue");

    expect(await screen.findByRole("checkbox", { name: "Salt 14.0 g" })).toBeOnTheScreen();
  });

  test("explains how to mark one", async () => {
    await openThreeCooks();
    expect(await screen.findByText("No best cook yet")).toBeOnTheScreen();
  });
});

describe("line chart", () => {
  test("describes the selected axis, with an unrated cook as not rated", async () => {
    await openThreeCooks();

    await pressControl("radio", "Aroma");

    expect(screen.getByRole("img", { name: /^Aroma/ })).toHaveAccessibleName(
      "Aroma from 1 to 5. Cook 1, version 1: 3. Cook 2, version 1: not rated. Cook 3, version 2: 5.",
    );
  });

  test("pages through 300 cooks from the latest", async () => {
    const { database, blend, openHistory } = await createHistoryApp();
    await seedCookLogs(database, blend, 300, { ratings: { richness: 3 } });
    await openHistory();
    expect(await screen.findByText("Cooks 281–300")).toBeOnTheScreen();

    await pressButton("Earlier cooks");

    expect(screen.getByRole("img", { name: /^Richness from 1 to 5. Cook 261,/ })).toBeOnTheScreen();
  });
});

describe("comparison", () => {
  test("starts with the latest two cooks", async () => {
    await openThreeCooks();

    expect(await screen.findByText("Heat medium → hot")).toBeOnTheScreen();
    expect(screen.getByText("Cumin +½ tsp")).toBeOnTheScreen();
    expect(
      screen.getByRole("img", { name: /^Ratings of cook 2, then cook 3/ }),
    ).toHaveAccessibleName(/Heat: 3, then 4\..*Aroma: not rated, then 5\./);
  });

  test("compares the selected cook", async () => {
    await openThreeCooks();

    await pressButton(/^Compare from cook 2/);
    await pressControl("radio", /^Cook 1 /);

    expect(await screen.findByText("Aroma 3 → 5")).toBeOnTheScreen();
  });

  test("virtualizes the picker of 300 cooks", async () => {
    const { database, blend, openHistory } = await createHistoryApp();
    await seedCookLogs(database, blend, 300);
    await openHistory();

    await pressButton(/^Compare from/);

    expect(await screen.findByRole("radio", { name: /^Cook 299 / })).toBeChecked();
    expect(screen.getAllByRole("radio").length).toBeLessThan(30);
  });
});

describe("versions", () => {
  test("lists every change of a version on tap", async () => {
    const { database, blend, openHistory } = await createHistoryApp();
    await seedVersion(database, blend, {
      spices: [buildSpiceLine({ amount: "2" })],
      saltPercent: "2",
    });
    await openHistory();

    await pressButton("v2, Cumin +1 tsp and 1 more, No cooks");

    expect(await screen.findByText("Salt 3.0 → 6.0 g")).toBeOnTheScreen();
  });

  test("opens a version in the blend detail", async () => {
    await openThreeCooks();

    await pressButton("v1, Where it started, 2 cooks");
    await pressButton("Open this version");

    expect(await screen.findByLabelText("Cumin 1 tsp")).toBeOnTheScreen();
  });

  test("loads earlier versions on request", async () => {
    const { database, blend, openHistory } = await createHistoryApp();
    for (let number = 2; number <= 13; number++) await seedVersion(database, blend);
    await openHistory();

    await pressButton("Show earlier versions");

    expect(await screen.findByText("Where it started")).toBeOnTheScreen();
  });
});

describe("states", () => {
  test("offers a first cook if there is no log", async () => {
    const { openHistory } = await createHistoryApp();
    await openHistory();

    expect(await screen.findByText("Nothing cooked yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Cook with this" })).toBeEnabled();
  });

  test("asks for a rating and a second cook after one unrated cook", async () => {
    const { database, blend, openHistory } = await createHistoryApp();
    await seedCookLog(database, blend);
    await openHistory();

    expect(await findButton("Rate your last cook")).toBeEnabled();
    expect(screen.getByText("One more cook to go")).toBeOnTheScreen();
  });

  test("reports an unknown blend", async () => {
    await (await createTestApp()).launch("/blends/unknown/history");
    expect(await screen.findByText("Couldn't find this blend")).toBeOnTheScreen();
  });
});
