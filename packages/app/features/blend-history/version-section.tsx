import { QueryContent } from "@dabba/app/components/query-content";
import { useVersionHistory } from "@dabba/app/data/blend-history/queries";
import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { Section } from "@dabba/ui/elements/section";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { SectionSkeleton } from "./skeleton";
import { VersionRow } from "./version-row";

export function VersionSection({ blendId }: { blendId: string }) {
  const { query, loadNextPage } = useVersionHistory(blendId);
  return (
    <Section title="Versions">
      <QueryContent query={query} subject="the versions" skeleton={<SectionSkeleton />}>
        {(versions) => (
          <Card className="py-0.5">
            <SeparatedRows>
              {versions.map((version) => (
                <VersionRow key={version.id} blendId={blendId} version={version} />
              ))}
            </SeparatedRows>
          </Card>
        )}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label={
            query.isFetchNextPageError ? "Couldn't load more. Try again" : "Show earlier versions"
          }
          variant="ghost"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={loadNextPage}
        />
      )}
    </Section>
  );
}
