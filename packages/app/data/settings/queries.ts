import { useDatabaseMutation } from "@dabba/app/data/use-database-mutation";
import { useDatabase } from "@dabba/app/provider/database";
import { DEFAULT_AGED_DAYS } from "@dabba/domain/model/settings";
import { useQuery } from "@tanstack/react-query";
import { getSettings, type Settings, updateSettings } from "./repository";

const SETTINGS_KEY = ["settings"] as const;

export function useSettings() {
  const database = useDatabase();
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => getSettings(database) });
}

export function useAgedDays(): number {
  return useSettings().data?.agedDays ?? DEFAULT_AGED_DAYS;
}

export function useUpdateSettings() {
  return useDatabaseMutation({
    affectedKey: SETTINGS_KEY,
    errorMessage: "Couldn't save the setting.",
    write: updateSettings,
    optimistic: {
      queryKey: SETTINGS_KEY,
      update: (current: Settings, changes) => ({ ...current, ...changes }),
    },
  });
}
