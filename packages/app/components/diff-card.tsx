import type { LogDiff } from "@dabba/domain/diff/log-change";
import { Card } from "@dabba/ui/elements/card";
import { DisclosureRow } from "@dabba/ui/elements/disclosure-row";
import { Separator } from "@dabba/ui/elements/separator";
import { useState } from "react";
import { ChangeList } from "./change-list";

interface DiffCardProps {
  /** Null if there is no log to compare with. */
  diff: LogDiff | null;
  unchangedText?: string;
}

/** The changes between two logs, with the differences before rescaling in a collapsed group. */
export function DiffCard({ diff, unchangedText }: DiffCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card className="py-1">
      <ChangeList changes={diff?.changes ?? null} unchangedText={unchangedText} />
      {diff && diff.measuredChanges.length > 0 && (
        <>
          <Separator />
          <DisclosureRow
            label="As measured"
            count={diff.measuredChanges.length}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
          {isExpanded && <ChangeList changes={diff.measuredChanges} />}
        </>
      )}
    </Card>
  );
}
