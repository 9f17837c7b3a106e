import { ServingsStepper } from "@dabba/app/components/servings-stepper";
import type { ImportReview } from "@dabba/domain/recipe-import/review";
import { SERVINGS_DOUBT_MESSAGES } from "@dabba/domain/recipe-import/review-messages";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Notice } from "@dabba/ui/elements/notice";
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
        <ServingsStepper value={servings} onChange={onConfirmServings} />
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
