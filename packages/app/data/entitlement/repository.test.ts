import { createTestDatabase } from "@dabba/app/test/database";
import { getEntitlement, savePurchaseStatus } from "./repository";

test("concurrent first reads return one install id", async () => {
  const database = await createTestDatabase();

  const [first, second] = await Promise.all([getEntitlement(database), getEntitlement(database)]);

  expect(first.installId).toHaveLength(36);
  expect(second.installId).toBe(first.installId);
});

test("stores a purchase before the first read", async () => {
  const database = await createTestDatabase();
  const status = { isPro: true, purchaseId: "1", restoreCode: "AB12-CD34-EF56-GH78" };

  await savePurchaseStatus(database, status);

  expect(await getEntitlement(database)).toMatchObject(status);
});
