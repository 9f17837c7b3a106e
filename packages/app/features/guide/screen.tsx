import { ScreenHeader } from "@dabba/app/components/screen-header";
import { SpiceTin } from "@dabba/app/components/spice-tin";
import { useUpdateSettings } from "@dabba/app/data/settings/queries";
import { HINT_IDS, type HintId } from "@dabba/domain/guide-steps";
import { Button } from "@dabba/ui/elements/button";
import { useDeferredItems } from "@dabba/ui/elements/deferred";
import { Screen, ScreenFooter } from "@dabba/ui/elements/screen";
import { Text } from "@dabba/ui/elements/text";
import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { GuideCard } from "./guide-card";
import { GUIDE_CARDS } from "./guide-cards";
import { PageIndicator } from "./page-indicator";
import { usePager } from "./use-pager";

/** On the first run the guide replaces the tabs. A replay is a stack screen above them. */
export function GuideScreen({ isFirstRun = false }: { isFirstRun?: boolean }) {
  const updateSettings = useUpdateSettings();
  const { pageIndex, pageWidth, showPage, scrollViewProps } = usePager();
  const isLastPage = pageIndex === GUIDE_CARDS.length - 1;
  const Header = isFirstRun ? BrandHeader : ScreenHeader;
  const cards = useDeferredItems(GUIDE_CARDS, 1);

  function closeGuide(pendingHintIds: HintId[]) {
    updateSettings.mutate({ guideDone: true, pendingHintIds });
    if (!isFirstRun) router.dismissTo("/");
  }

  function startFirstBlend() {
    closeGuide([...HINT_IDS]);
    router.navigate("/editor");
  }

  return (
    <Screen>
      <Header>
        <Button
          label="Skip"
          variant="ghost"
          className="-mr-3 min-h-[44px] px-3"
          onPress={() => closeGuide([])}
        />
      </Header>
      <ScrollView {...scrollViewProps} role="group" aria-label="Guide" className="flex-1">
        {cards.map((card) => (
          <GuideCard key={card.title} {...card} width={pageWidth} />
        ))}
      </ScrollView>
      <ScreenFooter className="border-t-0 bg-background">
        <PageIndicator pageIndex={pageIndex} pageCount={GUIDE_CARDS.length} />
        <Button
          label={isLastPage ? "Start" : "Next"}
          isRepeatable={!isLastPage}
          onPress={isLastPage ? startFirstBlend : () => showPage(pageIndex + 1)}
        />
      </ScreenFooter>
    </Screen>
  );
}

function BrandHeader({ children }: PropsWithChildren) {
  return (
    <View className="flex-row items-center gap-2.5 px-4 py-2">
      <SpiceTin size={30} />
      <Text variant="cardTitle" className="flex-1">
        Dabba
      </Text>
      {children}
    </View>
  );
}
