import { setBestLog } from "@dabba/app/data/blends/repository";
import { setComparisonResult } from "@dabba/app/data/logs/repository";
import { seedBlend, seedCookLog, seedCookLogs, seedPro } from "@dabba/app/test/seed";
import { fillField, findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { createTestApp } from "@dabba/mobile/test/test-app";
import { screen, within } from "@testing-library/react-native";

async function launchWithTwoBlends() {
  const { database, launch } = await createTestApp();
  await seedCookLog(database, await seedBlend(database, { name: "Dal" }), {
    cookedAt: Date.parse("2025-03-10T12:00"),
    note: "Needs more lemon",
  });
  await seedCookLog(database, await seedBlend(database, { name: "Keema" }), {
    cookedAt: Date.parse("2025-04-10T12:00"),
  });
  await launch("/logs");
}

async function listCardBlendNames() {
  const cards = await screen.findAllByRole("button", { name: /First cook of this blend$/ });
  return cards.map((card) => within(card).getByText(/^(Dal|Keema)$/).children[0]);
}

test("shows the empty state when there is no log", async () => {
  const { launch } = await createTestApp();
  await launch("/logs");

  expect(await screen.findByText("Cook a blend to create your first log.")).toBeOnTheScreen();
});

test("lists the newest log first", async () => {
  await launchWithTwoBlends();

  expect(await listCardBlendNames()).toEqual(["Keema", "Dal"]);
});

test("shows a heading for each month", async () => {
  await launchWithTwoBlends();

  expect(await screen.findByRole("heading", { name: "April 2025" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "March 2025" })).toBeOnTheScreen();
});

test.each([
  [2, "Same as last time"],
  [4, "Servings 2 → 4 and 1 more"],
])("summarizes a cook for %i servings after one for 2", async (servings, expectedSummary) => {
  const { database, launch } = await createTestApp();
  const blend = await seedBlend(database);
  await seedCookLog(database, blend, { cookedAt: 1 });
  await seedCookLog(database, blend, { servings });
  await launch("/logs");

  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
});

test("filters by blend", async () => {
  await launchWithTwoBlends();

  await pressControl("radio", "Dal");

  expect(await listCardBlendNames()).toEqual(["Dal"]);
});

test("drops the filter when its last log is deleted", async () => {
  await launchWithTwoBlends();
  await pressControl("radio", "Dal");

  await pressButton(/^Dal /);
  await pressButton("More actions");
  await pressButton("Delete log");
  await pressButton("Delete log");

  expect(await findButton(/^Keema /)).toBeOnTheScreen();
});

test("searches the notes", async () => {
  await launchWithTwoBlends();

  await fillField("Search notes and spices", "LEMON");

  expect(await listCardBlendNames()).toEqual(["Dal"]);
});

test("shows the no-results state when the search matches nothing", async () => {
  await launchWithTwoBlends();

  await fillField("Search notes and spices", "_");

  expect(await screen.findByText("No logs match")).toBeOnTheScreen();
});

test("shows a log's best mark, comparison result and first change", async () => {
  const { database, launch } = await createTestApp();
  const blend = await seedBlend(database, { name: "Dal" });
  await seedCookLog(database, blend, { ratings: { heat: 3, aroma: 3 } });
  const logId = await seedCookLog(database, blend, { ratings: { heat: 4, aroma: 5 } });
  await setBestLog(database, logId, true);
  await setComparisonResult(database, logId, "better");
  await launch("/logs");

  expect(
    await screen.findByRole("button", {
      name: "Dal Today · v1 Best Better Heat medium → hot and 1 more",
    }),
  ).toBeOnTheScreen();
});

test.each([
  { isPro: false, expected: "3 of 10 free logs used" },
  { isPro: true, expected: "3 logs" },
])("counts the logs as $expected when isPro is $isPro", async ({ isPro, expected }) => {
  const { database, launch } = await createTestApp();
  await seedCookLogs(database, await seedBlend(database), 3);
  await seedPro(database, isPro);
  await launch("/logs");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
