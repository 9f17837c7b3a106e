import assert from "node:assert";
import { eq } from "drizzle-orm";
import type { Database } from "./client.ts";
import { type Purchase, purchases } from "./schema/purchases.ts";

export function createPurchaseRepository(database: Database) {
  return {
    /**
     * Inserts the purchase or updates its state. The update leaves `restoreCode` alone, so
     * concurrent calls for one `storeKey` all return the code of the first.
     */
    async savePurchase(purchase: Omit<Purchase, "id" | "createdAt">): Promise<Purchase> {
      const { lookupId, status, checkedAt } = purchase;
      const [row] = await database
        .insert(purchases)
        .values(purchase)
        .onConflictDoUpdate({
          target: [purchases.store, purchases.storeKey],
          set: { lookupId, status, checkedAt },
        })
        .returning();
      assert(row, "purchase upsert returned no row");
      return row;
    },

    async findByRestoreCode(restoreCode: string): Promise<Purchase | undefined> {
      const [row] = await database
        .select()
        .from(purchases)
        .where(eq(purchases.restoreCode, restoreCode));
      return row;
    },

    async updateStatus(id: string, status: Purchase["status"], checkedAt: Date): Promise<void> {
      await database.update(purchases).set({ status, checkedAt }).where(eq(purchases.id, id));
    },
  };
}

export type PurchaseRepository = ReturnType<typeof createPurchaseRepository>;
