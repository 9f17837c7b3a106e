import { getEntitlement } from "@dabba/app/data/entitlement/repository";
import { updateSettings } from "@dabba/app/data/settings/repository";
import type { Database } from "@dabba/app/db/database";
import { entitlement } from "@dabba/app/db/schema/entitlement";
import { cookLogs } from "@dabba/app/db/schema/notebook";
import type { DeviceServices } from "@dabba/app/services/services";
import { sql } from "drizzle-orm";
import { Asset } from "expo-asset";
import type { DataSet } from "./data-sets";
import { insertNotebook } from "./insert-notebook";
import type { PhotoName } from "./notebook";

const PHOTO_MODULES: Record<PhotoName, number> = {
  curry: require("./photos/curry.jpg"),
  "curry-with-rice": require("./photos/curry-with-rice.jpg"),
  dal: require("./photos/dal.jpg"),
};

/** Replaces everything that the app has stored with `dataSet`. */
export async function loadDataSet(
  database: Database,
  services: DeviceServices,
  { buildNotebook, isPro = false }: DataSet,
) {
  await eraseAppData(database, services);
  if (!buildNotebook) return;

  await insertNotebook(database, buildNotebook(), async (photoName) => {
    const asset = await Asset.fromModule(PHOTO_MODULES[photoName]).downloadAsync();
    return services.photoStorage.importPhoto(asset.localUri ?? asset.uri);
  });
  await updateSettings(database, { guideDone: true });
  await setPro(database, isPro);
}

/** Sets Pro without a purchase, and so without a restore code. */
export async function setPro(database: Database, isPro: boolean) {
  // The first read creates the row.
  await getEntitlement(database);
  await database.update(entitlement).set({ isPro, purchaseId: null, restoreCode: null });
}

async function eraseAppData(database: Database, { notifications, photoStorage }: DeviceServices) {
  const logs = await database.select({ id: cookLogs.id }).from(cookLogs);
  await truncateTables(database);
  await notifications.cancelLogNotifications(logs.map((log) => log.id));
  await photoStorage.deletePhotos(await photoStorage.listPhotoPaths());
}

async function truncateTables(database: Database) {
  const tables = await database.values<[string]>(
    sql`select name from sqlite_schema where type = 'table'`,
  );
  // With foreign keys on, SQLite deletes row by row instead of truncating.
  await database.run(sql`pragma foreign_keys = off`);
  try {
    await database.transaction(async (transaction) => {
      for (const [name] of tables) await transaction.run(sql`delete from ${sql.identifier(name)}`);
    });
  } finally {
    await database.run(sql`pragma foreign_keys = on`);
  }
}
