import { useDatabase } from "@dabba/app/provider/database";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { DataSet } from "../sample-data/data-sets";
import { loadDataSet, setPro } from "../sample-data/load-data-set";
import type { DevServices } from "./dev-services";
import { updateOptions } from "./option-store";
import type { OptionName } from "./options";

/** Resetting these would reopen the database, unmount the app or abort a sync. */
const PROVIDER_QUERY_NAMES: unknown[] = ["database", "settings", "sync"];

export function usePanelActions(services: DevServices) {
  const database = useDatabase();
  const queryClient = useQueryClient();

  const resetScreenQueries = () =>
    queryClient.resetQueries({
      predicate: ({ queryKey }) => !PROVIDER_QUERY_NAMES.includes(queryKey[0]),
    });

  const {
    mutate: runWrite,
    status,
    error,
  } = useMutation({
    mutationFn: async (write: () => Promise<void>) => {
      updateOptions({ databaseReads: "normal", databaseWrites: "normal" });
      await write();
      await queryClient.invalidateQueries({ queryKey: ["settings"] });
      await resetScreenQueries();
    },
  });

  return {
    status,
    error,

    selectDataSet(dataSet: DataSet) {
      services.storeClient.transaction = undefined;
      runWrite(() => loadDataSet(database, services, dataSet), { onSuccess: openFirstScreen });
    },

    selectPro: (isPro: boolean) => runWrite(() => setPro(database, isPro)),

    selectOption(name: OptionName, value: string) {
      updateOptions({ [name]: value });
      // Cached results would hide the loading and error states.
      if (name === "databaseReads") void resetScreenQueries();
    },
  };
}

function openFirstScreen() {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}
