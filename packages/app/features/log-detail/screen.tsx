import { QueryContent } from "@dabba/app/components/query-content";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { useLog } from "@dabba/app/data/logs/queries";
import { Screen, ScreenFooter } from "@dabba/ui/elements/screen";
import { SegmentedControl } from "@dabba/ui/elements/segmented-control";
import { memo, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { CookEffects } from "./cook-mode/cook-effects";
import { CookTab } from "./cook-mode/cook-tab";
import { TimerChips } from "./cook-mode/timer-chips";
import { FinishButton, ImproveButton } from "./footer-buttons";
import { LogHeader } from "./log-header";
import { RecipeTab } from "./recipe/recipe-tab";
import { NoteDraftProvider } from "./result/note-draft";
import { ResultTab } from "./result/result-tab";
import { LogDetailSkeleton } from "./skeleton";

const TABS = ["recipe", "result"] as const;
const TAB_LABELS = { recipe: "Recipe", result: "Result" };
const DEFAULT_TABS = { cooking: "recipe", finished: "result" } as const;

export function LogDetailScreen({ logId }: { logId: string }) {
  return (
    <Screen>
      <QueryContent
        query={useLog(logId)}
        subject="this log"
        skeleton={<LogDetailSkeleton />}
        fallbackHeader={<ScreenHeader />}
      >
        {(log) => (
          <NoteDraftProvider key={log.id} logId={log.id} storedNote={log.note}>
            <DeferredLogContent log={log} />
          </NoteDraftProvider>
        )}
      </QueryContent>
    </Screen>
  );
}

/** Renders a changed log in the background, so that `RatingSection` paints a tap first. */
function DeferredLogContent({ log }: { log: LogDetail }) {
  return <LogContent log={useDeferredValue(log)} />;
}

const LogContent = memo(function LogContent({ log }: { log: LogDetail }) {
  const isCooking = log.status === "cooking";
  const [tab, setTab] = useState<(typeof TABS)[number]>(DEFAULT_TABS[log.status]);
  const [previousStatus, setPreviousStatus] = useState(log.status);
  if (log.status !== previousStatus) {
    setPreviousStatus(log.status);
    setTab(DEFAULT_TABS[log.status]);
  }

  return (
    <>
      <LogHeader log={log} />
      <View className="px-4 pt-3 pb-2">
        <SegmentedControl
          label="Log sections"
          optionRole="tab"
          options={TABS}
          getOptionLabel={(option) => TAB_LABELS[option]}
          value={tab}
          onSelect={setTab}
        />
      </View>
      {isCooking && <CookEffects logId={log.id} />}
      {tab === "recipe" && (isCooking ? <CookTab log={log} /> : <RecipeTab log={log} />)}
      {tab === "result" && <ResultTab log={log} />}
      <ScreenFooter>
        {isCooking ? (
          <>
            <TimerChips
              logId={log.id}
              isStepCardShown={tab === "recipe"}
              onStepSelected={() => setTab("recipe")}
            />
            <FinishButton logId={log.id} />
          </>
        ) : (
          <ImproveButton logId={log.id} blendId={log.blendId} />
        )}
      </ScreenFooter>
    </>
  );
});
