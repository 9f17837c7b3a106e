import type { Executor } from "@dabba/app/db/database";
import { entitlement } from "@dabba/app/db/schema/entitlement";
import { blendVersions, cookLogs } from "@dabba/app/db/schema/notebook";
import { canCreateLog, canCreateVersion } from "@dabba/domain/limits";
import { eq } from "drizzle-orm";
import { LimitReachedError } from "./limit-reached-error";

/** Counts what the free tier limits across all blends, archived ones included. */
export async function getUsage(executor: Executor): Promise<{ logCount: number }> {
  return { logCount: await executor.$count(cookLogs) };
}

/** Throws `LimitReachedError` unless another log is allowed. */
export async function checkLogLimit(executor: Executor): Promise<void> {
  const { logCount } = await getUsage(executor);
  const isPro = await getIsPro(executor);
  if (!canCreateLog({ isPro, logCount })) throw new LimitReachedError("logs");
}

/** Throws `LimitReachedError` unless another version of `blendId` is allowed. */
export async function checkVersionLimit(executor: Executor, blendId: string): Promise<void> {
  const versionCount = await executor.$count(blendVersions, eq(blendVersions.blendId, blendId));
  const isPro = await getIsPro(executor);
  if (!canCreateVersion({ isPro, versionCount })) throw new LimitReachedError("versions");
}

async function getIsPro(executor: Executor): Promise<boolean> {
  const [row] = await executor.select({ isPro: entitlement.isPro }).from(entitlement);
  return row?.isPro ?? false;
}
