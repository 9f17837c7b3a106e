import { AXIS_LABELS } from "@dabba/domain/labels";
import { RATING_AXES, RATING_VALUES, type Ratings } from "@dabba/domain/model/cook-log";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import { View } from "react-native";
import { CardSection, CardText } from "./card-text";

export function RatingSection({ ratings }: { ratings: Ratings }) {
  const hasRating = RATING_AXES.some((axis) => ratings[axis]);
  return (
    <CardSection title="Taste" className="gap-2">
      {hasRating ? (
        RATING_AXES.map((axis) => (
          <RatingBar key={axis} label={AXIS_LABELS[axis]} value={ratings[axis]} />
        ))
      ) : (
        <CardText variant="label">Not rated</CardText>
      )}
    </CardSection>
  );
}

function RatingBar({ label, value }: { label: string; value: number | undefined }) {
  return (
    <View
      accessible
      role="img"
      aria-label={value ? `${label} ${value} of ${RATING_VALUES.length}` : `${label} not rated`}
      className="flex-row items-center gap-[3px]"
    >
      <CardText className="flex-1">{label}</CardText>
      {value ? (
        RATING_VALUES.map((level) => (
          <View
            key={level}
            className={mergeClasses("h-2 w-4 rounded", level <= value ? "bg-primary" : "bg-border")}
          />
        ))
      ) : (
        <CardText variant="label">Not rated</CardText>
      )}
    </View>
  );
}
