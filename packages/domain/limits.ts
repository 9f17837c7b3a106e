/** Logs across all blends. */
export const FREE_LOG_LIMIT = 10;
/** Versions of one blend. */
export const FREE_VERSION_LIMIT = 3;

export function canCreateLog({ isPro, logCount }: { isPro: boolean; logCount: number }): boolean {
  return isPro || logCount < FREE_LOG_LIMIT;
}

export function canCreateVersion({
  isPro,
  versionCount,
}: {
  isPro: boolean;
  versionCount: number;
}): boolean {
  return isPro || versionCount < FREE_VERSION_LIMIT;
}
