import { NotFoundPanel } from "@dabba/app/components/not-found-panel";
import { QueryContent } from "@dabba/app/components/query-content";
import { ScreenHeader } from "@dabba/app/components/screen-header";
import { useVersion } from "@dabba/app/data/blends/queries";
import { useLog } from "@dabba/app/data/logs/queries";
import { Screen } from "@dabba/ui/elements/screen";
import { match, P } from "ts-pattern";
import { buildBlendCardContent, buildLogCardContent } from "./card-content";
import { CardExporter } from "./card-exporter";
import { ShareCardSkeleton } from "./skeleton";

interface ShareCardScreenProps {
  logId?: string;
  versionId?: string;
  /** Applies to `versionId`, and defaults to its base servings. */
  servings?: number;
}

export function ShareCardScreen(props: ShareCardScreenProps) {
  return (
    <Screen>
      <ScreenHeader title="Share card" leadingButton="close" />
      {match(props)
        .with({ logId: P.string }, ({ logId }) => <LogCardExporter key={logId} logId={logId} />)
        .with({ versionId: P.string }, (source) => <BlendCardExporter {...source} />)
        .otherwise(() => (
          <NotFoundPanel subject="this card" />
        ))}
    </Screen>
  );
}

function LogCardExporter({ logId }: { logId: string }) {
  return (
    <QueryContent query={useLog(logId)} subject="this log" skeleton={<ShareCardSkeleton />}>
      {(log) => <CardExporter content={buildLogCardContent(log)} />}
    </QueryContent>
  );
}

function BlendCardExporter({ versionId, servings }: { versionId: string; servings?: number }) {
  return (
    <QueryContent
      query={useVersion(versionId)}
      subject="this blend"
      skeleton={<ShareCardSkeleton />}
    >
      {(version) => <CardExporter content={buildBlendCardContent(version, servings)} />}
    </QueryContent>
  );
}
