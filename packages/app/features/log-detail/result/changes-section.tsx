import { DiffCard } from "@dabba/app/components/diff-card";
import { useToday } from "@dabba/app/provider/today";
import { formatShortDate } from "@dabba/domain/dates/format-date";
import type { LogDiff } from "@dabba/domain/diff/log-change";
import { Section } from "@dabba/ui/elements/section";

interface ChangesSectionProps {
  /** Null for a blend's first log. */
  diff: LogDiff | null;
  previousCookedAt: number | undefined;
}

export function ChangesSection({ diff, previousCookedAt }: ChangesSectionProps) {
  const today = useToday();
  return (
    <Section
      title="Changes vs previous"
      detail={previousCookedAt === undefined ? undefined : formatShortDate(previousCookedAt, today)}
    >
      <DiffCard diff={diff} />
    </Section>
  );
}
