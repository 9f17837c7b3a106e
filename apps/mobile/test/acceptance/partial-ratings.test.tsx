import { seedBlend, seedCookLog } from "@dabba/app/test/seed";
import { screen } from "@testing-library/react-native";
import { pressButton, pressControl } from "../interactions";
import { createTestApp } from "../test-app";

test("a log finished with only aroma rated is saved, and shows the other axes as unrated", async () => {
  const { database, launch, relaunch } = await createTestApp();
  const logId = await seedCookLog(database, await seedBlend(database), { status: "cooking" });
  await launch(`/logs/${logId}`);

  await pressControl("tab", "Result");
  await pressControl("radio", "Aroma 4");
  await pressButton("Mark finished");
  await relaunch(`/logs/${logId}`);

  expect(await screen.findByText("Cook 1")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Aroma 4");
  expect(screen.getAllByText("Not rated")).toHaveLength(6);
});
