import { StepSection } from "@dabba/app/components/step-section";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { ScreenBody } from "@dabba/ui/elements/screen";
import { RecipeLines } from "./recipe-lines";

/** The Recipe tab of a finished log. */
export function RecipeTab({ log }: { log: LogDetail }) {
  return (
    <ScreenBody>
      <RecipeLines log={log} />
      <StepSection steps={log.snapshot.steps} />
    </ScreenBody>
  );
}
