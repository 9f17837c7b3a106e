import { GuideHint } from "@dabba/app/components/guide-hint";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { ScreenFormBody } from "@dabba/ui/elements/screen";
import { PhotoSection } from "../photos/photo-section";
import { ChangesSection } from "./changes-section";
import { ComparisonCard } from "./comparison-card";
import { NoteSection } from "./note-section";
import { RatingSection } from "./rating-section";

export function ResultTab({ log }: { log: LogDetail }) {
  return (
    <ScreenFormBody>
      <GuideHint step={log.status === "cooking" ? "rate" : "improve"} />
      <ChangesSection log={log} />
      <RatingSection
        logId={log.id}
        ratings={log.ratings}
        previousRatings={log.previousLog?.ratings}
      />
      <ComparisonCard
        logId={log.id}
        hasPreviousLog={log.previousLog !== null}
        comparisonResult={log.comparisonResult}
        isBest={log.isBest}
      />
      <PhotoSection logId={log.id} photos={log.photos} />
      <NoteSection />
    </ScreenFormBody>
  );
}
