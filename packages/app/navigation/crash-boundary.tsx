import { RecoveryScreen } from "@dabba/app/components/recovery-screen";
import type { ErrorBoundaryProps } from "expo-router";

export function CrashBoundary({ error, retry }: ErrorBoundaryProps) {
  return <RecoveryScreen error={error} onRetry={retry} />;
}
