import { QueryContent } from "@dabba/app/components/query-content";
import { useQueuedFeedbackCount } from "@dabba/app/data/feedback/queries";
import { useSettings } from "@dabba/app/data/settings/queries";
import { useToday } from "@dabba/app/provider/today";
import { formatShortDate } from "@dabba/domain/dates/format-date";
import { Card } from "@dabba/ui/elements/card";
import { ListRow } from "@dabba/ui/elements/list-row";
import { Screen, ScreenBody } from "@dabba/ui/elements/screen";
import { ScreenTitle } from "@dabba/ui/elements/screen-title";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import Constants from "expo-constants";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Download from "lucide-react-native/icons/download";
import MessageSquare from "lucide-react-native/icons/message-square";
import Upload from "lucide-react-native/icons/upload";
import { memo, type PropsWithChildren } from "react";
import { AgedDaysRow } from "./aged-days-row";
import { AppearanceRow } from "./appearance-row";
import { PlanCard } from "./plan-card";
import { PrivacyPolicyRow } from "./privacy-policy-row";

export const SettingsScreen = memo(function SettingsScreen() {
  const today = useToday();
  const queuedCount = useQueuedFeedbackCount().data ?? 0;
  const privacyPolicyUrl: string | undefined = Constants.expoConfig?.extra?.privacyPolicyUrl;
  return (
    <Screen>
      <ScreenTitle title="Settings" />
      {/* The settings are read before the first screen renders, so they need no skeleton. */}
      <QueryContent query={useSettings()} subject="your settings" skeleton={null}>
        {({ agedDays, appearance, lastBackupAt }) => (
          <ScreenBody>
            <PlanCard />
            <SettingsGroup title="Kitchen">
              <AgedDaysRow agedDays={agedDays} />
              <AppearanceRow appearance={appearance} />
            </SettingsGroup>
            <SettingsGroup title="Your notebook">
              <ListRow
                icon={Download}
                label="Back up"
                value={
                  lastBackupAt === null
                    ? "Not yet"
                    : `Last on ${formatShortDate(lastBackupAt, today)}`
                }
                onPress={() => router.navigate("/backup")}
              />
              <ListRow
                icon={Upload}
                label="Restore from a backup"
                onPress={() => router.navigate("/restore")}
              />
            </SettingsGroup>
            <SettingsGroup title="Help">
              <ListRow
                icon={BookOpen}
                label="Replay the guide"
                onPress={() => router.navigate("/guide")}
              />
              <ListRow
                icon={MessageSquare}
                label="Send feedback"
                value={queuedCount > 0 ? `${queuedCount} queued` : undefined}
                onPress={() => router.navigate("/feedback")}
              />
              {privacyPolicyUrl ? <PrivacyPolicyRow url={privacyPolicyUrl} /> : null}
            </SettingsGroup>
            <Text variant="secondary" className="pt-2 text-center">
              Dabba {Constants.expoConfig?.version}
            </Text>
          </ScreenBody>
        )}
      </QueryContent>
    </Screen>
  );
});

function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Section title={title} titleVariant="overline">
      <Card className="py-0.5">
        <SeparatedRows>{children}</SeparatedRows>
      </Card>
    </Section>
  );
}
