import { findBlend } from "@dabba/app/data/blends/repository";
import { seedBlend, seedCookLog, seedVersion } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import { screen } from "@testing-library/react-native";
import { changeAmount } from "../editor-interactions";
import { findButton, pressButton, pressControl } from "../interactions";
import { createTestApp } from "../test-app";

async function saveCuminAmount(amount: string) {
  await pressButton("Edit");
  await changeAmount("Cumin 1 tsp", amount);
  await pressButton(/^Save as version/);
}

test("saves an edit of a cooked version as version 2 and keeps the log's amounts", async () => {
  const { database, launch, relaunch } = await createTestApp();
  const blend = await seedBlend(database);
  const logId = await seedCookLog(database, blend);
  await launch(`/blends/${blend.blendId}`);

  await saveCuminAmount("2");

  expect(await findButton("Version 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Cumin 2 tsp")).toBeOnTheScreen();

  await relaunch(`/logs/${logId}`);
  await pressControl("tab", "Recipe");

  expect(await screen.findByLabelText(/Cumin,? 1 tsp/)).toBeOnTheScreen();
});

test("lists the cumin and heat changes of a second cook", async () => {
  const { database, launch } = await createTestApp();
  const blend = await seedBlend(database);
  await seedCookLog(database, blend, { ratings: { heat: 3 } });
  await launch(`/blends/${blend.blendId}`);
  await saveCuminAmount("1 1/2");
  await findButton("Version 2");

  await pressButton("Cook with this");
  await pressButton("Continue");
  await pressButton("Mark finished");
  await pressControl("radio", "Heat 4");

  expect(await screen.findByText("Heat medium → hot")).toBeOnTheScreen();
  expect(screen.getByText("Cumin +½ tsp")).toBeOnTheScreen();
});

test("opens Pro when an edit needs a fourth free version", async () => {
  const { database, launch } = await createTestApp();
  const blend = await seedBlend(database);
  await seedVersion(database, blend);
  await seedCookLog(database, await seedVersion(database, blend));
  await launch(`/blends/${blend.blendId}`);

  await saveCuminAmount("2");

  expect(await findButton(/^Buy Pro/)).toBeOnTheScreen();
  expect((await findBlend(database, blend.blendId)).versions).toHaveLength(3);
});

test("opens a new version prefilled with the blend of the log to improve", async () => {
  const { database, launch } = await createTestApp();
  const blend = await seedBlend(database);
  await seedVersion(database, blend, { spices: [buildSpiceLine({ amount: "3" })] });
  await launch(`/logs/${await seedCookLog(database, blend)}`);

  await pressButton("Improve from this log");

  expect(await screen.findByRole("heading", { name: "Version 3" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Weeknight curry");
  expect(await findButton("Cumin 1 tsp")).toBeOnTheScreen();
});
