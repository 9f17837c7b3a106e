import { RatingRow } from "@dabba/app/components/rating-row";
import { useLog, useSetRating } from "@dabba/app/data/logs/queries";
import { RATING_AXES, type Ratings } from "@dabba/domain/model/cook-log";
import { Card } from "@dabba/ui/elements/card";
import { useDeferredItems } from "@dabba/ui/elements/deferred";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { memo } from "react";

/** The rows that usually fit on the screen below the changes. */
const INITIAL_ROW_COUNT = 5;

interface RatingSectionProps {
  logId: string;
  previousRatings: Ratings | undefined;
}

export const RatingSection = memo(function RatingSection({
  logId,
  previousRatings = {},
}: RatingSectionProps) {
  // The log that the parent renders is deferred.
  const ratings = useLog(logId).data?.ratings ?? {};
  const axes = useDeferredItems([...RATING_AXES], INITIAL_ROW_COUNT);
  const { mutate: setRating } = useSetRating(logId);
  return (
    <Section title="How did it taste?" detail="Tap again to clear">
      <Card className="py-1">
        <SeparatedRows>
          {axes.map((axis) => (
            <RatingRow
              key={axis}
              axis={axis}
              value={ratings[axis]}
              previousValue={previousRatings[axis]}
              onChange={setRating}
            />
          ))}
          {Object.keys(previousRatings).length > 0 && (
            <Text variant="label" className="py-3">
              A dashed ring marks last time's rating.
            </Text>
          )}
        </SeparatedRows>
      </Card>
    </Section>
  );
});
