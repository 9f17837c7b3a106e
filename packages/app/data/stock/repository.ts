import type { Executor } from "@dabba/app/db/database";
import { blends, blendVersions } from "@dabba/app/db/schema/notebook";
import { spiceLines } from "@dabba/app/db/schema/recipe-lines";
import { spiceStock } from "@dabba/app/db/schema/stock";
import type { SpiceStock } from "@dabba/domain/model/stock";
import { getNameKey } from "@dabba/domain/name-key";
import { spiceStockSchema } from "@dabba/domain/schemas/stock";
import { desc, eq, getTableColumns } from "drizzle-orm";

/** Without an `id`, a new item. */
export type StockInput = Omit<SpiceStock, "id"> & { id?: string };

type StockUpdate = Pick<SpiceStock, "id"> & Partial<Pick<SpiceStock, "inStock" | "openedOn">>;

/** Every stock item, by name. */
export async function listStock(executor: Executor): Promise<SpiceStock[]> {
  const { nameKey, ...columns } = getTableColumns(spiceStock);
  return executor.select(columns).from(spiceStock).orderBy(nameKey);
}

/** Inserts or updates an item and returns its id. The unique index rejects a duplicate name. */
export async function saveStockItem(executor: Executor, input: StockInput): Promise<string> {
  const item = spiceStockSchema.parse({ ...input, id: input.id ?? executor.createId() });
  const row = { ...item, nameKey: getNameKey(item.name) };
  await executor
    .insert(spiceStock)
    .values(row)
    .onConflictDoUpdate({ target: spiceStock.id, set: row });
  return row.id;
}

/** Adds each name as in stock with no opened date, skipping names that are already registered. */
export async function addStockItems(executor: Executor, names: string[]): Promise<void> {
  if (names.length === 0) return;
  await executor
    .insert(spiceStock)
    .values(names.map((name) => ({ id: executor.createId(), name, nameKey: getNameKey(name) })))
    .onConflictDoNothing({ target: spiceStock.nameKey });
}

export async function updateStockItem(executor: Executor, { id, ...changes }: StockUpdate) {
  await executor.update(spiceStock).set(changes).where(eq(spiceStock.id, id));
}

export async function deleteStockItem(executor: Executor, stockId: string): Promise<void> {
  await executor.delete(spiceStock).where(eq(spiceStock.id, stockId));
}

/** The distinct spice names in the latest version of every blend that is not archived. */
export async function listBlendSpiceNames(executor: Executor): Promise<string[]> {
  const latestVersionQuery = executor
    .select({ id: blendVersions.id })
    .from(blendVersions)
    .where(eq(blendVersions.blendId, blends.id))
    .orderBy(desc(blendVersions.number))
    .limit(1);
  const rows = await executor
    .selectDistinct({ name: spiceLines.name })
    .from(blends)
    .innerJoin(spiceLines, eq(spiceLines.versionId, latestVersionQuery))
    .where(eq(blends.archived, false))
    .orderBy(spiceLines.name);
  return [...new Map(rows.map(({ name }) => [getNameKey(name), name])).values()];
}
