import { describeFailure } from "@dabba/app/services/describe-failure";
import { Button } from "@dabba/ui/elements/button";
import { StatusIcon, StatusPanel } from "@dabba/ui/elements/status-panel";
import { useIsFocused } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { NotFoundPanel } from "./not-found-panel";

interface QueryContentProps<Data> {
  query: { data: Data | null | undefined; error: Error | null; refetch: () => unknown };
  /** What is read, as it appears inside a sentence: "this blend", "your logs". */
  subject: string;
  skeleton: ReactNode;
  /** Shown above the loading, error and not-found states only. */
  fallbackHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error or not-found (null) state. */
export function QueryContent<Data>({
  query,
  subject,
  skeleton,
  fallbackHeader,
  children,
}: QueryContentProps<Data>) {
  const { data, error, refetch } = query;
  if (data !== undefined && data !== null) return children(data);

  return (
    <>
      {fallbackHeader}
      {data === undefined && !error && skeleton}
      {data === undefined && error && (
        <StatusPanel
          illustration={<StatusIcon icon={TriangleAlert} />}
          title={`Couldn't open ${subject}`}
          message={describeFailure(error)}
        >
          <Button label="Try again" onPress={() => refetch()} />
        </StatusPanel>
      )}
      {data === null && <FocusedNotFoundPanel subject={subject} />}
    </>
  );
}

/** A screen that deletes its own record is still visible while it closes. */
function FocusedNotFoundPanel({ subject }: { subject: string }) {
  return useIsFocused() && <NotFoundPanel subject={subject} />;
}
