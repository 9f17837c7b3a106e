import { QueryContent } from "@dabba/app/components/query-content";
import { useFeedbackList } from "@dabba/app/data/feedback/queries";
import { useToday } from "@dabba/app/provider/today";
import { formatRelativeDate } from "@dabba/domain/dates/format-date";
import type { FeedbackItem } from "@dabba/domain/model/feedback";
import { Badge } from "@dabba/ui/elements/badge";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { Text } from "@dabba/ui/elements/text";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { CATEGORY_LABELS } from "./category-labels";

const STATUS_BADGES = {
  queued: { label: "Queued", icon: Clock, tone: "warning" },
  sent: { label: "Sent", icon: Check, tone: "secondary" },
  failed: { label: "Failed", icon: CircleAlert, tone: "destructive" },
} as const;

interface ReportListProps {
  onEdit: (item: FeedbackItem) => void;
}

export function ReportList({ onEdit }: ReportListProps) {
  return (
    <Section title="Your reports" titleVariant="overline">
      <QueryContent
        query={useFeedbackList()}
        subject="your reports"
        skeleton={
          <Skeleton className="p-0">
            <SkeletonBlock className="h-24" />
          </Skeleton>
        }
      >
        {(items) =>
          items.length === 0 ? (
            <Text variant="secondary" className="px-1">
              What you send appears here, with its status.
            </Text>
          ) : (
            <View className="gap-3">
              {items.map((item) => (
                <ReportCard key={item.id} item={item} onEdit={onEdit} />
              ))}
            </View>
          )
        }
      </QueryContent>
    </Section>
  );
}

function ReportCard({ item, onEdit }: ReportListProps & { item: FeedbackItem }) {
  const today = useToday();
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="secondary">
          {`${CATEGORY_LABELS[item.category]} · ${formatRelativeDate(item.createdAt, today)}`}
        </Text>
        <Badge {...STATUS_BADGES[item.status]} />
      </View>
      <Text numberOfLines={6}>{item.text}</Text>
      {item.status === "queued" && (
        <Text variant="secondary">Dabba will send it as soon as it can.</Text>
      )}
      {item.status === "failed" && (
        <Button
          label="Edit and send again"
          icon={Pencil}
          variant="secondary"
          size="small"
          onPress={() => onEdit(item)}
          className="mt-1"
        />
      )}
    </Card>
  );
}
