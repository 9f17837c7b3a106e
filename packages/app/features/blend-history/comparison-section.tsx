import { DiffCard } from "@dabba/app/components/diff-card";
import { QueryContent } from "@dabba/app/components/query-content";
import { useLogDiff } from "@dabba/app/data/blend-history/queries";
import type { CookSummary } from "@dabba/app/data/blend-history/repository";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { Text } from "@dabba/ui/elements/text";
import { Icon } from "@dabba/ui/icons/icon";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import { memo, useState } from "react";
import { View } from "react-native";
import { CookPickerButton } from "./cook-picker-button";
import { CookPickerSheet } from "./cook-picker-sheet";
import { EmptyCard } from "./empty-card";
import { RadarChart } from "./radar-chart";
import {
  type CookPair,
  type CookPairIds,
  listRatedAxes,
  type PairSide,
  replacePairSide,
  selectCookPair,
} from "./select-cooks";
import { SectionSkeleton } from "./skeleton";

const SIDE_LABELS = { base: "Compare from", target: "Compare to" };

interface ComparisonSectionProps {
  cooks: CookSummary[];
  bestLogId: string | undefined;
}

export function ComparisonSection(props: ComparisonSectionProps) {
  const [selectedIds, setSelectedIds] = useState<CookPairIds | null>(null);
  const pair = selectCookPair(props.cooks, selectedIds);
  return (
    <Section title="Compare two cooks">
      {pair ? (
        <>
          <Card className="gap-4">
            <PairPicker {...props} pair={pair} onChange={setSelectedIds} />
            <PairRatings {...pair} />
          </Card>
          <PairDiff base={pair.base.id} target={pair.target.id} />
        </>
      ) : (
        <EmptyCard
          icon={GitCompareArrows}
          title="One more cook to go"
          message="After your next cook, see what you changed and how the taste moved."
        />
      )}
    </Section>
  );
}

interface PairPickerProps extends ComparisonSectionProps {
  pair: CookPair;
  onChange: (ids: CookPairIds) => void;
}

function PairPicker({ cooks, bestLogId, pair, onChange }: PairPickerProps) {
  const [openSide, setOpenSide] = useState<PairSide | null>(null);
  const renderButton = (side: PairSide) => (
    <CookPickerButton
      label={SIDE_LABELS[side]}
      side={side}
      cook={pair[side]}
      onPress={() => setOpenSide(side)}
    />
  );
  return (
    <View className="flex-row gap-1">
      {renderButton("base")}
      <View className="justify-center">
        <Icon as={ArrowRight} size={16} />
      </View>
      {renderButton("target")}
      {openSide && (
        <CookPickerSheet
          title={SIDE_LABELS[openSide]}
          cooks={cooks}
          selectedId={pair[openSide].id}
          bestLogId={bestLogId}
          onSelect={(cookId) => {
            onChange(replacePairSide(pair, openSide, cookId));
            setOpenSide(null);
          }}
          onClose={() => setOpenSide(null)}
        />
      )}
    </View>
  );
}

function PairRatings({ base, target }: CookPair) {
  const unratedCooks = [base, target].filter((cook) => listRatedAxes([cook]).length === 0);
  const isPairUnrated = unratedCooks.length === 2;
  return (
    <>
      {!isPairUnrated && <RadarChart base={base} target={target} />}
      {unratedCooks[0] && (
        <Text variant="secondary" className="text-center">
          {isPairUnrated
            ? "Neither cook has been rated."
            : `Cook ${unratedCooks[0].cookNumber} hasn't been rated.`}
        </Text>
      )}
    </>
  );
}

const PairDiff = memo(function PairDiff({ base, target }: CookPairIds) {
  return (
    <QueryContent
      query={useLogDiff(base, target)}
      subject="these cooks"
      skeleton={<SectionSkeleton />}
    >
      {(diff) => <DiffCard diff={diff} unchangedText="Nothing changed" />}
    </QueryContent>
  );
});
