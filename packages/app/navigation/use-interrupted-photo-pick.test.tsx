import { seedCookLog } from "@dabba/app/test/seed";
import { findButton } from "@dabba/mobile/test/interactions";
import { createBlendApp } from "@dabba/mobile/test/test-app";

test("shows a photo that was taken while the app was ended in its log", async () => {
  const { database, blend, services, launch } = await createBlendApp();
  const logId = await seedCookLog(database, blend);
  services.photoPicker.interruptedPick = { logId, uris: ["file:///camera/curry.jpg"] };

  await launch();

  expect(await findButton("View photo 1")).toBeOnTheScreen();
});
