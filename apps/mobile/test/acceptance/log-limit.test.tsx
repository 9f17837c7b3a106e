import { getUsage } from "@dabba/app/data/limits/repository";
import { seedBlend, seedCookLogs } from "@dabba/app/test/seed";
import { findButton, pressButton } from "../interactions";
import { createTestApp } from "../test-app";

test("opens Pro and creates no log on the eleventh free cook", async () => {
  const { database, launch } = await createTestApp();
  const blend = await seedBlend(database);
  await seedCookLogs(database, blend, 10);
  await launch(`/blends/${blend.blendId}`);

  await pressButton("Cook with this");

  expect(await findButton(/^Buy Pro/)).toBeOnTheScreen();
  expect(await getUsage(database)).toEqual({ logCount: 10 });
});
