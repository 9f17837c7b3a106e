import { MAX_SERVINGS, MIN_SERVINGS } from "@dabba/domain/model/recipe";
import type { ImportReview } from "@dabba/domain/recipe-import/review";
import { SERVINGS_DOUBT_MESSAGES } from "@dabba/domain/recipe-import/review-messages";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Notice } from "@dabba/ui/elements/notice";
import { Stepper } from "@dabba/ui/elements/stepper";
import { Text } from "@dabba/ui/elements/text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

interface ReviewSummaryProps {
  review: ImportReview;
  onConfirmServings: (servings: number) => void;
}

export function ReviewSummary({ review, onConfirmServings }: ReviewSummaryProps) {
  const { name, servings, servingsDoubt } = review;
  return (
    <Card className="gap-3">
      {name ? (
        <Text role="heading" variant="section">
          {name}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-3">
        <Text className="flex-1">Serves</Text>
        <Stepper
          label="servings"
          value={servings}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
          onChange={onConfirmServings}
        />
      </View>
      {servingsDoubt && (
        <>
          <Notice
            icon={TriangleAlert}
            tone="warning"
            message={SERVINGS_DOUBT_MESSAGES[servingsDoubt]}
          />
          <Button
            label={`It serves ${servings}`}
            variant="secondary"
            size="small"
            onPress={() => onConfirmServings(servings)}
          />
        </>
      )}
    </Card>
  );
}
