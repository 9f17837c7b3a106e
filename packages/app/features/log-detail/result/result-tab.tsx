import { GuideHint } from "@dabba/app/components/guide-hint";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { diffCookLogs } from "@dabba/domain/diff/diff-cook-logs";
import { Deferred } from "@dabba/ui/elements/deferred";
import { ScreenFormBody } from "@dabba/ui/elements/screen";
import { View } from "react-native";
import { PhotoSection } from "../photos/photo-section";
import { ChangesSection } from "./changes-section";
import { ComparisonCard } from "./comparison-card";
import { NoteSection } from "./note-section";
import { RatingSection } from "./rating-section";
import { useScrollAnchor } from "./use-scroll-anchor";

export function ResultTab({ log }: { log: LogDetail }) {
  const diff = log.previousLog && diffCookLogs(log.previousLog, log);
  // A rating can add a change row, which would shift the rating rows between two taps.
  const { scrollRef, handleScroll, handleListLayout } = useScrollAnchor(diff?.changes.length ?? 0);

  return (
    <ScreenFormBody ref={scrollRef} onScroll={handleScroll}>
      <GuideHint step={log.status === "cooking" ? "rate" : "improve"} />
      <View onLayout={handleListLayout}>
        <ChangesSection diff={diff} previousCookedAt={log.previousLog?.cookedAt} />
      </View>
      <RatingSection logId={log.id} previousRatings={log.previousLog?.ratings} />
      <Deferred>
        <ComparisonCard
          logId={log.id}
          hasPreviousLog={log.previousLog !== null}
          comparisonResult={log.comparisonResult}
          isBest={log.isBest}
        />
        <PhotoSection logId={log.id} photos={log.photos} />
        <NoteSection />
      </Deferred>
    </ScreenFormBody>
  );
}
