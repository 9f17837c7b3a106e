/** Fails unless both production bundles start from the production entry and hold no dev/ file. */
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";

for (const platform of ["ios", "android"]) {
  const [mapPath] = globSync(`apps/mobile/dist/native/_expo/static/js/${platform}/*.map`);
  assert(mapPath, `No source map was exported for ${platform}`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, "utf8"));
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  assert(sources.includes("/apps/mobile/index.ts"), `${mapPath} lacks the production entry`);
  assert.deepEqual(devSources, [], `${mapPath} contains dev files: ${devSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}
