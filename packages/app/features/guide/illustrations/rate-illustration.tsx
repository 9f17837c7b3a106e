import { RatingRow } from "@dabba/app/components/rating-row";
import { RATING_AXES, type Ratings } from "@dabba/domain/model/cook-log";
import { Card } from "@dabba/ui/elements/card";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useIllustrationSize } from "./use-illustration-size";

/** In a narrower window each label wraps above its levels, so fewer rows fit. */
const MIN_SINGLE_LINE_WIDTH = 390;

const EXAMPLE_RATINGS: Ratings = { heat: 4, sourness: 2, saltiness: 3, richness: 4, aroma: 5 };

export function RateIllustration() {
  const { rowCount } = useIllustrationSize();
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width >= MIN_SINGLE_LINE_WIDTH * fontScale;
  const axisCount = isSingleLine ? rowCount + 2 : Math.min(rowCount, 4);
  const [ratings, setRatings] = useState(EXAMPLE_RATINGS);
  return (
    <Card className="-mx-1 px-3 py-1">
      <SeparatedRows>
        {RATING_AXES.slice(0, axisCount).map((axis) => (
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
