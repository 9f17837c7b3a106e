import { useLastNote } from "@dabba/app/data/logs/queries";
import { useToday } from "@dabba/app/provider/today";
import { formatRelativeDate } from "@dabba/domain/dates/format-date";
import { Text } from "@dabba/ui/elements/text";
import { memo } from "react";
import { View } from "react-native";

export const LastNoteCard = memo(function LastNoteCard({ blendId }: { blendId: string }) {
  const { data: lastNote } = useLastNote(blendId);
  const today = useToday();
  if (!lastNote) return null;
  return (
    <View accessible className="gap-1 rounded-2xl bg-secondary p-4">
      <Text variant="overline" className="text-secondary-foreground">
        Your note · {formatRelativeDate(lastNote.cookedAt, today)}
      </Text>
      <Text className="text-secondary-foreground">{lastNote.note.trim()}</Text>
    </View>
  );
});
