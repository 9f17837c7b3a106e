import { seedCookLog } from "@dabba/app/test/seed";
import { findButton, pressButton, pressControl } from "@dabba/mobile/test/interactions";
import { advanceTime, createBlendApp } from "@dabba/mobile/test/test-app";
import { screen } from "@testing-library/react-native";

async function launchUntilIdle(app) {
  await app.launch();
  await findButton(/^Weeknight curry/);
  await advanceTime(1_000);
}

test("reads the other tabs before they are opened", async () => {
  const app = await createBlendApp();
  await seedCookLog(app.database, app.blend);
  await launchUntilIdle(app);
  app.sqlite.failStatements(/^select/);

  await pressControl("tab", "Logs");

  expect(screen.getByText("First cook of this blend")).toBeOnTheScreen();
});

test("updates a preloaded tab that a write has outdated when it is first opened", async () => {
  await launchUntilIdle(await createBlendApp());
  await pressButton(/^Weeknight curry/);
  await pressButton("Cook with this");
  await pressButton("Continue");
  await findButton("Mark finished");
  await pressButton("Back");
  await pressButton("Back");

  await pressControl("tab", "Logs");

  expect(await screen.findByText("First cook of this blend")).toBeOnTheScreen();
});
