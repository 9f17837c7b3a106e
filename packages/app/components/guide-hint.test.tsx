import { getSettings, updateSettings } from "@dabba/app/data/settings/repository";
import { seedBlend } from "@dabba/app/test/seed";
import { HINT_IDS } from "@dabba/domain/guide-steps";
import { addSpice } from "@dabba/mobile/test/editor-interactions";
import { fillField, findButton, pressButton } from "@dabba/mobile/test/interactions";
import { advanceTime, createTestApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

async function createAppWithHints() {
  const app = await createTestApp();
  await updateSettings(app.database, { pendingHintIds: [...HINT_IDS] });
  return app;
}

test("shows each hint in order during a first cook, until none is pending", async () => {
  const { database, launch } = await createAppWithHints();
  await launch("/editor");
  expect(await screen.findByText(/^Tip 1 of 4/)).toBeOnTheScreen();

  await fillField("Name", "House curry");
  await addSpice("Cumin", "1", "tsp");
  await pressButton(/^Save/);
  expect(await screen.findByText(/^Tip 2 of 4/)).toBeOnTheScreen();

  await pressButton("Cook with this");
  await pressButton("Continue");
  expect(await screen.findByText(/^Tip 3 of 4/)).toBeOnTheScreen();

  await pressButton("Mark finished");
  expect(await screen.findByText(/^Tip 4 of 4/)).toBeOnTheScreen();

  await pressButton("Improve from this log");
  await findButton(/^Save/);
  await advanceTime();
  expect(await getSettings(database)).toMatchObject({ pendingHintIds: [] });
});

test("keeps the later hints when one is dismissed", async () => {
  const { database, launch } = await createAppWithHints();
  const { blendId } = await seedBlend(database);
  await launch(`/blends/${blendId}`);

  await pressButton("Dismiss tip");

  expect(screen.queryByText(/^Tip 2 of 4/)).toBeNull();
  expect(await getSettings(database)).toMatchObject({ pendingHintIds: ["rate", "improve"] });
});

test("does not retry a failed removal of earlier hints", async () => {
  const { database, sqlite, services, launch } = await createAppWithHints();
  const { blendId } = await seedBlend(database);
  sqlite.failStatements(/^insert into "settings"/);

  await launch(`/blends/${blendId}`);
  await screen.findByText(/^Tip 2 of 4/);
  await advanceTime(1_000);

  expect(services.crashReporter.captureError).toHaveBeenCalledTimes(1);
});
