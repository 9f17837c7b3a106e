import { Card } from "@dabba/ui/elements/card";
import { CardSummary } from "@dabba/ui/elements/card-summary";
import type { IconComponent } from "@dabba/ui/icons/icon";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

interface EmptyCardProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** The empty state of one section. `children` is its action. */
export function EmptyCard({ icon, title, message, children }: PropsWithChildren<EmptyCardProps>) {
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <CardSummary icon={icon} title={title} description={message} />
      </View>
      {children}
    </Card>
  );
}
