import { GuideHint } from "@dabba/app/components/guide-hint";
import type { EditorSource } from "@dabba/app/data/drafts/editor-content";
import { Deferred } from "@dabba/ui/elements/deferred";
import { Notice } from "@dabba/ui/elements/notice";
import { ScreenFormBody } from "@dabba/ui/elements/screen";
import GitBranch from "lucide-react-native/icons/git-branch";
import { View } from "react-native";
import { AdjustmentOffer } from "./adjustment-offer";
import type { BlendForm } from "./blend-form";
import { DetailFields } from "./detail-fields";
import { getVersionNotice } from "./editor-labels";
import { ImportPrompt } from "./import-prompt";
import { IngredientSection } from "./lines/ingredient-section";
import { SpiceSection } from "./lines/spice-section";
import { StepSection } from "./lines/step-section";
import { useScrollToError } from "./use-scroll-to-error";

interface EditorBodyProps {
  form: BlendForm;
  source: EditorSource;
  onImportPress: () => void;
}

export function EditorBody({ form, source, onImportPress }: EditorBodyProps) {
  const { control } = form;
  const { blend, log } = source;
  const { scrollRef, createLayoutHandler } = useScrollToError(form);
  const versionNotice = getVersionNotice(source);

  return (
    <ScreenFormBody ref={scrollRef}>
      <GuideHint step={log ? "done" : "create"} />
      {versionNotice ? <Notice icon={GitBranch} tone="warning" message={versionNotice} /> : null}
      {blend && log && <AdjustmentOffer form={form} recipe={blend.version.recipe} log={log} />}
      <ImportPrompt control={control} onPress={onImportPress} />
      <View onLayout={createLayoutHandler("details")}>
        <DetailFields control={control} />
      </View>
      <View onLayout={createLayoutHandler("spices")}>
        <SpiceSection control={control} scrollRef={scrollRef} />
      </View>
      <Deferred>
        <View onLayout={createLayoutHandler("ingredients")}>
          <IngredientSection control={control} scrollRef={scrollRef} />
        </View>
        <View onLayout={createLayoutHandler("steps")}>
          <StepSection control={control} scrollRef={scrollRef} />
        </View>
      </Deferred>
    </ScreenFormBody>
  );
}
