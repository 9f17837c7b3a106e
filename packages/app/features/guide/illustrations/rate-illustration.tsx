import { RatingRow } from "@dabba/app/components/rating-row";
import type { RatingAxis, Ratings } from "@dabba/domain/model/cook-log";
import { Card } from "@dabba/ui/elements/card";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { useState } from "react";
import { useIllustrationSize } from "./use-illustration-size";

/** At most four, because a row is taller where its label wraps above the levels. */
const EXAMPLE_AXES: RatingAxis[] = ["heat", "aroma", "richness", "sourness"];

export function RateIllustration() {
  const { rowCount } = useIllustrationSize();
  const [ratings, setRatings] = useState<Ratings>({ heat: 3, aroma: 5, richness: 4 });
  return (
    <Card className="py-2">
      <SeparatedRows>
        {EXAMPLE_AXES.slice(0, rowCount).map((axis) => (
          <RatingRow
            key={axis}
            axis={axis}
            value={ratings[axis]}
            onChange={({ value }) => setRatings({ ...ratings, [axis]: value ?? undefined })}
          />
        ))}
      </SeparatedRows>
    </Card>
  );
}
