import { FormTextField } from "@dabba/app/components/form-text-field";
import { formatCountOfLimit } from "@dabba/domain/format-count";
import {
  FEEDBACK_CATEGORIES,
  type FeedbackCategory,
  type FeedbackFormValues,
  MAX_FEEDBACK_LENGTH,
} from "@dabba/domain/model/feedback";
import { countCharacters } from "@dabba/domain/model/text";
import { Card } from "@dabba/ui/elements/card";
import { SegmentedControl } from "@dabba/ui/elements/segmented-control";
import { Separator } from "@dabba/ui/elements/separator";
import { SwitchRow } from "@dabba/ui/elements/switch-row";
import { Text } from "@dabba/ui/elements/text";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import { type Control, useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { CATEGORY_LABELS } from "./category-labels";

const PLACEHOLDERS: Record<FeedbackCategory, string> = {
  request: "What would make Dabba better for you?",
  bug: "What did you do, and what went wrong?",
};

interface FeedbackFieldsProps {
  control: Control<FeedbackFormValues>;
  appVersion: string | null;
}

export function FeedbackFields({ control, appVersion }: FeedbackFieldsProps) {
  const { field: categoryField } = useController({ control, name: "category" });
  const { field: versionField } = useController({ control, name: "includesAppVersion" });
  return (
    <Card className="gap-3">
      <SegmentedControl
        label="Category"
        options={FEEDBACK_CATEGORIES}
        getOptionLabel={(category) => CATEGORY_LABELS[category]}
        value={categoryField.value}
        onSelect={categoryField.onChange}
      />
      <View className="gap-1.5">
        <FormTextField
          control={control}
          name="text"
          label="Message"
          placeholder={PLACEHOLDERS[categoryField.value]}
          multiline
          textClassName="max-h-[200px] min-h-[140px]"
        />
        <CharacterCount control={control} />
      </View>
      <Separator />
      <SwitchRow
        label="Attach app version"
        description={appVersion ? `Dabba ${appVersion}` : undefined}
        value={versionField.value}
        onChange={versionField.onChange}
      />
    </Card>
  );
}

function CharacterCount({ control }: Pick<FeedbackFieldsProps, "control">) {
  const characterCount = countCharacters(useWatch({ control, name: "text" }).trim());
  const isTooLong = characterCount > MAX_FEEDBACK_LENGTH;
  return (
    <Text
      variant="label"
      className={mergeClasses("text-right", isTooLong && "text-destructive-foreground")}
    >
      {`${formatCountOfLimit(characterCount, MAX_FEEDBACK_LENGTH)} characters`}
    </Text>
  );
}
