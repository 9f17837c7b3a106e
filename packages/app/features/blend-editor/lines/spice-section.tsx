import { AddLineButton } from "@dabba/app/components/add-line-button";
import { SpiceLineSheet } from "@dabba/app/components/line-sheets/spice-line-sheet";
import { PhaseHeading } from "@dabba/app/components/phase-heading";
import { SpiceChart } from "@dabba/app/components/spice-chart";
import { formatGrams } from "@dabba/domain/amounts/format-amount";
import { SPICE_PHASES, type SpicePhase } from "@dabba/domain/model/recipe";
import { calculateSpiceShares } from "@dabba/domain/proportions/spice-shares";
import { Card } from "@dabba/ui/elements/card";
import { useDeferredItems } from "@dabba/ui/elements/deferred";
import { Section } from "@dabba/ui/elements/section";
import { Fragment, memo, useMemo, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { INITIAL_SPICE_ROW_COUNT, SPICE_VIEW } from "./line-views";
import { ListError } from "./list-error";
import { SortableLines } from "./sortable-lines";
import { type LineSectionProps, useLineList } from "./use-line-list";

export const SpiceSection = memo(function SpiceSection({ control, scrollRef }: LineSectionProps) {
  const array = useFieldArray({ control, name: "spices" });
  const spices = array.fields;
  const { addLine, editLine, moveLine, sheetProps } = useLineList(array, SPICE_VIEW);
  const [newLinePhase, setNewLinePhase] = useState<SpicePhase>();
  const { shares, totalGrams } = calculateSpiceShares(spices);
  const mountedSpices = useDeferredItems(spices, INITIAL_SPICE_ROW_COUNT);
  const groups = useMemo(
    () =>
      SPICE_PHASES.map((phase) => ({
        phase,
        lines: mountedSpices.filter((line) => line.phase === phase),
      })),
    [mountedSpices],
  );

  return (
    <Section
      title="Spices"
      detail={shares.length > 0 ? formatGrams(totalGrams) : undefined}
      accessory={<SpiceChart spices={spices} size={40} />}
    >
      <Card className="py-1">
        {groups.map(({ phase, lines }) => (
          <Fragment key={phase}>
            <PhaseHeading phase={phase} />
            <SortableLines
              lines={lines}
              view={SPICE_VIEW}
              scrollRef={scrollRef}
              onEdit={editLine}
              onMove={moveLine}
            />
            <AddLineButton
              label="Add spice"
              aria-label={`Add spice to ${phase}`}
              onPress={() => {
                setNewLinePhase(phase);
                addLine();
              }}
            />
          </Fragment>
        ))}
      </Card>
      <ListError control={control} name="spices" />
      {sheetProps && <SpiceLineSheet {...sheetProps} phase={newLinePhase} />}
    </Section>
  );
});
