import { pgEnum, pgTable, text, timestamp, unique, uuid } from "drizzle-orm/pg-core";

export const purchaseStore = pgEnum("purchase_store", ["apple", "google"]);
export const purchaseStatus = pgEnum("purchase_status", ["purchased", "refunded"]);

export const purchases = pgTable(
  "purchases",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    store: purchaseStore("store").notNull(),
    storeKey: text("store_key").notNull(),
    lookupId: text("lookup_id").notNull(),
    status: purchaseStatus("status").notNull(),
    /** Not hashed, because every verification of the purchase returns the same code. */
    restoreCode: text("restore_code").notNull().unique(),
    /** The install that first verified the purchase. */
    installId: uuid("install_id").notNull(),
    /** When the store last answered for this purchase. */
    checkedAt: timestamp("checked_at", { withTimezone: true }).notNull(),
    createdAt: timestamp("created_at", { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [unique().on(table.store, table.storeKey)],
);

export type Purchase = typeof purchases.$inferSelect;
