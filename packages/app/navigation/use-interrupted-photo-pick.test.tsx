import { seedCookLog } from "@dabba/app/test/seed";
import { findButton } from "@dabba/mobile/test/interactions";
import { createBlendApp } from "@dabba/mobile/test/test-app";

test("adds the photo of an interrupted pick to its log, and opens the log", async () => {
  const { database, blend, services, launch } = await createBlendApp();
  const logId = await seedCookLog(database, blend);
  services.photoPicker.interruptedPick = { logId, uris: ["file:///camera/curry.jpg"] };

  await launch();

  expect(await findButton("View photo 1")).toBeOnTheScreen();
});
