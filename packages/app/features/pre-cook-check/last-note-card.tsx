import { useToday } from "@dabba/app/provider/today";
import { formatRelativeDate } from "@dabba/domain/dates/format-date";
import { Text } from "@dabba/ui/elements/text";
import { memo } from "react";
import { View } from "react-native";

interface LastNoteCardProps {
  note: string;
  cookedAt: number;
}

export const LastNoteCard = memo(function LastNoteCard({ note, cookedAt }: LastNoteCardProps) {
  const today = useToday();
  return (
    <View accessible className="gap-1 rounded-2xl bg-secondary p-4">
      <Text variant="overline" className="text-secondary-foreground">
        Your note · {formatRelativeDate(cookedAt, today)}
      </Text>
      <Text className="text-secondary-foreground">{note.trim()}</Text>
    </View>
  );
});
