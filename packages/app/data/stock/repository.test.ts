import { setBlendArchived } from "@dabba/app/data/blends/repository";
import { createTestDatabase } from "@dabba/app/test/database";
import { seedBlend, seedStockItem, seedVersion } from "@dabba/app/test/seed";
import { buildSpiceLine } from "@dabba/domain/test/builders";
import {
  addStockItems,
  deleteStockItem,
  listBlendSpiceNames,
  listStock,
  saveStockItem,
  updateStockItem,
} from "./repository";

const UNOPENED = { inStock: true, openedOn: null, note: null };

test.each([
  ["Garam masala", " garam  MASALA "],
  ["Épazote", "épazote"],
  ["Зира", "зира"],
  ["クミン", "ｸﾐﾝ"],
])("rejects a duplicate of %j spelled %j", async (storedName, name) => {
  const database = await createTestDatabase();
  await seedStockItem(database, { name: storedName });
  await expect(saveStockItem(database, { ...UNOPENED, name })).rejects.toMatchObject({
    cause: { message: "UNIQUE constraint failed: spice_stock.name_key" },
  });
  expect(await listStock(database)).toMatchObject([{ name: storedName }]);
});

test("lets an item change the case of its own name", async () => {
  const database = await createTestDatabase();
  const id = await seedStockItem(database, { name: "cumin" });
  await saveStockItem(database, { ...UNOPENED, id, name: "Cumin" });
  expect(await listStock(database)).toEqual([{ ...UNOPENED, id, name: "Cumin" }]);
});

test("keeps the opened date when an item goes out of stock", async () => {
  const database = await createTestDatabase();
  const id = await seedStockItem(database, { openedOn: "2026-01-01" });
  await updateStockItem(database, { id, inStock: false });
  expect(await listStock(database)).toMatchObject([{ inStock: false, openedOn: "2026-01-01" }]);
});

test("deletes one item", async () => {
  const database = await createTestDatabase();
  await seedStockItem(database, { name: "Mace" });
  await deleteStockItem(database, await seedStockItem(database));
  expect(await listStock(database)).toMatchObject([{ name: "Mace" }]);
});

test("adds each unregistered name once and leaves registered ones as they are", async () => {
  const database = await createTestDatabase();
  await seedStockItem(database, { inStock: false });
  await addStockItems(database, ["CUMIN", "Ajwain", "ajwain"]);
  expect(await listStock(database)).toMatchObject([
    { name: "Ajwain", inStock: true },
    { name: "Cumin", inStock: false },
  ]);
});

test("lists the spices of the latest versions of blends that are not archived", async () => {
  const database = await createTestDatabase();
  const buildSpices = (...names) => ({ spices: names.map((name) => buildSpiceLine({ name })) });
  const blend = await seedBlend(database, buildSpices("Fenugreek"));
  await seedVersion(database, blend, buildSpices("Mace", "Cumin"));
  await seedBlend(database, buildSpices("CUMIN"));
  await setBlendArchived(database, (await seedBlend(database, buildSpices("Clove"))).blendId, true);
  expect(await listBlendSpiceNames(database)).toEqual(["Cumin", "Mace"]);
});
