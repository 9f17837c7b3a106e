import type { Database } from "@dabba/app/db/database";
import { entitlement } from "@dabba/app/db/schema/entitlement";
import { eq } from "drizzle-orm";

type Entitlement = Omit<typeof entitlement.$inferSelect, "id">;

/** The server's answer about one purchase. */
export interface PurchaseStatus {
  isPro: boolean;
  purchaseId: string;
  restoreCode: string;
}

/** The first call creates the row, with a new `installId`. */
export async function getEntitlement(database: Database): Promise<Entitlement> {
  const [storedRow] = await database.select().from(entitlement);
  if (storedRow) return storedRow;

  // A concurrent call may have inserted the row since the read.
  await database
    .insert(entitlement)
    .values({ installId: database.createId(), isPro: false })
    .onConflictDoNothing();
  return getEntitlement(database);
}

/** A refund applies only to the stored purchase, so it never revokes Pro that another one paid for. */
export async function savePurchaseStatus(
  database: Database,
  { isPro, purchaseId, restoreCode }: PurchaseStatus,
): Promise<void> {
  const { installId } = await getEntitlement(database);
  await database
    .update(entitlement)
    .set({ isPro, purchaseId, restoreCode, lastCheckedAt: Date.now() })
    .where(isPro ? eq(entitlement.installId, installId) : eq(entitlement.purchaseId, purchaseId));
}

export async function markEntitlementChecked(database: Database): Promise<void> {
  await database.update(entitlement).set({ lastCheckedAt: Date.now() });
}
