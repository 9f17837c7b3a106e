import { z } from "zod";
import { createEnteredAmountSchema } from "./amount";
import { ingredientLineSchema, MAX_LINE_COUNT, type ScaledRecipe, spiceLineSchema } from "./recipe";
import { formatMaxLengthMessage } from "./text";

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
const MAX_SALT_GRAMS = 1_000;

/** Not trimmed, because a note is saved while it is being typed. */
export const noteSchema = z.string().max(MAX_NOTE_LENGTH, formatMaxLengthMessage(MAX_NOTE_LENGTH));

export const adjustedSaltGramsSchema = createEnteredAmountSchema(MAX_SALT_GRAMS, " g");

export const ratingsSchema = z.partialRecord(z.enum(RATING_AXES), z.literal(RATING_VALUES));

const lineIndexSchema = z.int().min(0).lt(MAX_LINE_COUNT).nullable();

/**
 * One departure from a log's snapshot, at the log's servings. `lineIndex` is the snapshot line that
 * it replaces, or null for an added line. `line` is null for an omitted line.
 */
export const logAdjustmentSchema = z.discriminatedUnion("target", [
  z.object({
    id: z.string(),
    target: z.literal("spice"),
    lineIndex: lineIndexSchema,
    line: spiceLineSchema.nullable(),
  }),
  z.object({
    id: z.string(),
    target: z.literal("ingredient"),
    lineIndex: lineIndexSchema,
    line: ingredientLineSchema.nullable(),
  }),
  z.object({ id: z.string(), target: z.literal("salt"), saltGrams: adjustedSaltGramsSchema }),
]);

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
