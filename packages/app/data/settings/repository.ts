import type { Executor } from "@dabba/app/db/database";
import { settings } from "@dabba/app/db/schema/settings";
import { DEFAULT_AGED_DAYS } from "@dabba/domain/model/settings";
import { getTableColumns } from "drizzle-orm";

export type Settings = Omit<typeof settings.$inferSelect, "id">;

const DEFAULT_SETTINGS: Settings = {
  guideDone: false,
  pendingHintIds: [],
  agedDays: DEFAULT_AGED_DAYS,
  appearance: "system",
  lastBackupAt: null,
};

export async function getSettings(executor: Executor): Promise<Settings> {
  const { id: _id, ...columns } = getTableColumns(settings);
  const [row] = await executor.select(columns).from(settings);
  return row ?? DEFAULT_SETTINGS;
}

export async function updateSettings(executor: Executor, changes: Partial<Settings>) {
  await executor
    .insert(settings)
    .values({ ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}
