import { DatabaseTooNewError, MigrationFailedError } from "@dabba/app/db/errors";
import { useServices } from "@dabba/app/provider/services";
import { describeFailure } from "@dabba/app/services/describe-failure";
import { Button } from "@dabba/ui/elements/button";
import { Screen } from "@dabba/ui/elements/screen";
import { StatusPanel } from "@dabba/ui/elements/status-panel";
import { ThemeScope } from "@dabba/ui/theme/theme-scope";
import { useSystemScheme } from "@dabba/ui/theme/use-system-scheme";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { EmptyTin } from "./spice-tin";

function getRecoveryText(error: Error) {
  if (error instanceof DatabaseTooNewError) {
    return {
      title: "Update Dabba to open your notebook",
      message:
        "A newer version of Dabba saved this notebook. Nothing has been changed, and it will open once you update.",
    };
  }
  if (error instanceof MigrationFailedError) {
    return {
      title: "Couldn't update your notebook",
      message: `${describeFailure(error)} Keep Dabba installed: removing it deletes your notebook.`,
    };
  }
  return { title: "Dabba hit a problem", message: describeFailure(error) };
}

/** Replaces the whole app after a fatal error, so it depends on neither database nor settings. */
export function RecoveryScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const scheme = useSystemScheme();
  const { crashReporter } = useServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.captureError(error);
  }, [crashReporter, error]);

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <Screen>
        <StatusPanel illustration={<EmptyTin />} {...getRecoveryText(error)}>
          <Button label="Try again" onPress={onRetry} />
        </StatusPanel>
      </Screen>
    </ThemeScope>
  );
}
