import { GuideHint } from "@dabba/app/components/guide-hint";
import { QueryContent } from "@dabba/app/components/query-content";
import { StepSection } from "@dabba/app/components/step-section";
import { useChangeEffect } from "@dabba/app/components/use-change-effect";
import {
  useCookProgress,
  useSetLineChecked,
  useSetStepIndex,
} from "@dabba/app/data/cook-progress/queries";
import type { CookProgress } from "@dabba/app/data/cook-progress/repository";
import type { CookLog } from "@dabba/app/data/logs/detail-repository";
import { Deferred } from "@dabba/ui/elements/deferred";
import { ScreenBody } from "@dabba/ui/elements/screen";
import { Skeleton, SkeletonBlock } from "@dabba/ui/elements/skeleton";
import { type ComponentRef, useRef } from "react";
import type { ScrollView } from "react-native";
import { RecipeLines } from "../recipe/recipe-lines";
import { CurrentStep } from "./current-step";

/** The Recipe tab of a log in the cooking state. */
export function CookTab({ log }: { log: CookLog }) {
  return (
    <QueryContent
      query={useCookProgress(log.id)}
      subject="the recipe"
      skeleton={
        <ScreenBody>
          <Skeleton className="p-0">
            <SkeletonBlock className="h-44" />
            <SkeletonBlock className="h-64" />
          </Skeleton>
        </ScreenBody>
      }
    >
      {(progress) => <CookContent log={log} {...progress} />}
    </QueryContent>
  );
}

function CookContent({ log, stepIndex, checkedLineKeys }: CookProgress & { log: CookLog }) {
  const { mutate: setLineChecked } = useSetLineChecked(log.id);
  const { mutate: setStepIndex } = useSetStepIndex(log.id);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // A step can be selected from the list or the footer while its card is scrolled out of view.
  useChangeEffect(stepIndex, () => scrollRef.current?.scrollTo({ y: 0, animated: false }));

  return (
    <ScreenBody ref={scrollRef}>
      <GuideHint step="rate" />
      <CurrentStep log={log} stepIndex={stepIndex} onSelectStep={setStepIndex} />
      <RecipeLines log={log} checkedLineKeys={checkedLineKeys} onCheck={setLineChecked} />
      <Deferred>
        <StepSection steps={log.snapshot.steps} currentIndex={stepIndex} onSelect={setStepIndex} />
      </Deferred>
    </ScreenBody>
  );
}
