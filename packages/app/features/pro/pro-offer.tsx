import type { LimitName } from "@dabba/app/data/limits/limit-reached-error";
import { FREE_LOG_LIMIT, FREE_VERSION_LIMIT } from "@dabba/domain/limits";
import { ScreenBody, ScreenFooter } from "@dabba/ui/elements/screen";
import { useWindowDimensions } from "react-native";
import { match } from "ts-pattern";
import { ComparisonCard } from "./comparison-card";
import { ProHeading } from "./pro-heading";
import { PurchaseActions } from "./purchase-actions";

/** Above this text size, a footer with a notice could fill the screen, so the actions scroll. */
const MAX_FOOTER_FONT_SCALE = 1.3;

function describeLimit(limit: LimitName | undefined): string {
  return match(limit)
    .with("logs", () => `You have used all ${FREE_LOG_LIMIT} free logs.`)
    .with("versions", () => `This blend has used all ${FREE_VERSION_LIMIT} free versions.`)
    .otherwise(() => "The free plan limits logs and versions.");
}

export function ProOffer({ limit }: { limit?: LimitName }) {
  const hasFooter = useWindowDimensions().fontScale <= MAX_FOOTER_FONT_SCALE;
  return (
    <>
      <ScreenBody>
        <ProHeading
          title="Keep refining"
          message={`${describeLimit(limit)} Dabba Pro removes both limits for good.`}
        />
        <ComparisonCard />
        {!hasFooter && <PurchaseActions />}
      </ScreenBody>
      {hasFooter && (
        <ScreenFooter className="border-t-0 bg-background">
          <PurchaseActions />
        </ScreenFooter>
      )}
    </>
  );
}
