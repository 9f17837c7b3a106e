import type { BlendVersion } from "@dabba/app/data/blends/version-repository";
import type { CookLog } from "@dabba/app/data/logs/detail-repository";
import { applyAdjustments } from "@dabba/domain/adjustments/apply-adjustments";
import { formatFullDate } from "@dabba/domain/dates/format-date";
import { formatCount } from "@dabba/domain/format-count";
import type { Ratings } from "@dabba/domain/model/cook-log";
import type { ScaledRecipe } from "@dabba/domain/model/recipe";
import { scaleRecipe } from "@dabba/domain/scaling/scale-recipe";

export interface CardContent {
  title: string;
  subtitle: string;
  recipe: ScaledRecipe;
  photoPath: string | null;
  /** Null on a blend's card. */
  result: { ratings: Ratings; note: string } | null;
}

export function buildBlendCardContent(
  { blendName, number, recipe }: BlendVersion,
  servings = recipe.baseServings,
): CardContent {
  return {
    title: blendName,
    subtitle: `Version ${number}`,
    recipe: scaleRecipe(recipe, servings),
    photoPath: null,
    result: null,
  };
}

export function buildLogCardContent(log: CookLog): CardContent {
  const servingsText = formatCount(log.snapshot.servings, "serving");
  return {
    title: log.blendName,
    subtitle: `Version ${log.versionNumber} · ${servingsText} · ${formatFullDate(log.cookedAt)}`,
    recipe: applyAdjustments(log.snapshot, log.adjustments),
    photoPath: log.photos[0]?.path ?? null,
    result: { ratings: log.ratings, note: collapseBlankLines(log.note) },
  };
}

function collapseBlankLines(text: string): string {
  return text.trim().replace(/\n\s*\n/g, "\n\n");
}
