import { LimitReachedError } from "@dabba/app/data/limits/limit-reached-error";
import type { CrashReporter } from "@dabba/app/services/crash-reporter";
import { describeFailure } from "@dabba/app/services/describe-failure";
import {
  MutationCache,
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { type PropsWithChildren, useState } from "react";
import { toast } from "sonner-native";
import { useServices } from "./services";

declare module "@tanstack/react-query" {
  interface Register {
    /** A mutation without `errorMessage` shows its errors on its own screen. */
    mutationMeta: { errorMessage?: string };
  }
}

// The default, `setTimeout`, delays each result and optimistic update until after the next frame.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    // The default network mode would pause SQLite reads and writes while the phone is offline.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Number.POSITIVE_INFINITY },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, { meta }) => {
        if (!meta?.errorMessage || error instanceof LimitReachedError) return;
        crashReporter.captureError(error);
        // With the message as its id, a repeated failure updates its toast instead of adding one.
        toast.error(meta.errorMessage, {
          id: meta.errorMessage,
          description: describeFailure(error),
        });
      },
    }),
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
