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

test("refetches a hidden tab on returning from a write, before it is selected", async () => {
  const app = await createBlendApp();
  await launchUntilIdle(app);
  await pressButton(/^Weeknight curry/);
  await pressButton("Cook with this");
  await pressButton("Continue");
  await findButton("Mark finished");
  await pressButton("Back");
  await pressButton("Back");
  app.sqlite.failStatements(/^select/);

  await pressControl("tab", "Logs");

  expect(screen.getByText("First cook of this blend")).toBeOnTheScreen();
});
