import { z } from "zod";
import { MAX_NOTE_LENGTH, RATING_AXES, RATING_VALUES } from "../model/cook-log";
import { MAX_LINE_COUNT } from "../model/recipe";
import { createEnteredAmountSchema } from "./amount";
import { ingredientLineSchema, spiceLineSchema } from "./recipe";
import { formatMaxLengthMessage } from "./text";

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
