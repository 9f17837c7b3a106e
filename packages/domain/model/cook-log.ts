import type { z } from "zod";
import type { logAdjustmentSchema, ratingsSchema } from "../schemas/cook-log";
import type { ScaledRecipe } from "./recipe";

export const RATING_AXES = [
  "heat",
  "sourness",
  "sweetness",
  "saltiness",
  "richness",
  "aroma",
  "thickness",
] as const;
export const RATING_VALUES = [1, 2, 3, 4, 5] as const;
export const COOK_STATUSES = ["cooking", "finished"] as const;
export const COMPARISON_RESULTS = ["worse", "same", "better"] as const;

export const MAX_NOTE_LENGTH = 2_000;
export const MAX_PHOTO_COUNT = 6;

export type RatingAxis = (typeof RATING_AXES)[number];
export type RatingValue = (typeof RATING_VALUES)[number];
export type Ratings = z.infer<typeof ratingsSchema>;
export type CookStatus = (typeof COOK_STATUSES)[number];
export type ComparisonResult = (typeof COMPARISON_RESULTS)[number];
export type LogAdjustment = z.infer<typeof logAdjustmentSchema>;

/** The part of a cook log that the diff reads. */
export interface CookLogContent {
  snapshot: ScaledRecipe;
  adjustments: LogAdjustment[];
  ratings: Ratings;
}
