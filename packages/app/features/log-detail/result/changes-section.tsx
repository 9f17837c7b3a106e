import { DiffCard } from "@dabba/app/components/diff-card";
import type { LogDetail } from "@dabba/app/data/logs/detail-repository";
import { useToday } from "@dabba/app/provider/today";
import { formatShortDate } from "@dabba/domain/dates/format-date";
import { diffCookLogs } from "@dabba/domain/diff/diff-cook-logs";
import { Section } from "@dabba/ui/elements/section";

export function ChangesSection({ log }: { log: LogDetail }) {
  const today = useToday();
  const { previousLog } = log;
  return (
    <Section
      title="Changes vs previous"
      detail={previousLog ? formatShortDate(previousLog.cookedAt, today) : undefined}
    >
      <DiffCard diff={previousLog && diffCookLogs(previousLog, log)} />
    </Section>
  );
}
