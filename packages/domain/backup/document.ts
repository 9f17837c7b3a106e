import { z } from "zod";
import { COMPARISON_RESULTS, COOK_STATUSES, MAX_PHOTO_COUNT } from "../model/cook-log";
import type { SpiceStock } from "../model/stock";
import { logAdjustmentSchema, noteSchema, ratingsSchema } from "../schemas/cook-log";
import { nameSchema, recipeSchema, scaledRecipeSchema } from "../schemas/recipe";

// docs/backup-format.md describes this format and how to change it.

export const BACKUP_FORMAT = "dabba-backup";
export const BACKUP_FORMAT_VERSION = 1;

/** The range of `Date`. Formatting a timestamp outside it throws. */
const MAX_TIMESTAMP = 8.64e15;

const idSchema = z.string().min(1);

export const timestampSchema = z.int().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);

export const backupBlendSchema = z.object({
  id: idSchema,
  name: nameSchema,
  archived: z.boolean(),
  bestLogId: idSchema.nullable(),
  createdAt: timestampSchema,
});

export const backupVersionSchema = z.object({
  id: idSchema,
  blendId: idSchema,
  number: z.int32().min(1),
  parentLogId: idSchema.nullable(),
  createdAt: timestampSchema,
  recipe: recipeSchema,
});

export const backupLogSchema = z.object({
  id: idSchema,
  blendId: idSchema,
  versionId: idSchema,
  cookedAt: timestampSchema,
  status: z.enum(COOK_STATUSES),
  note: noteSchema,
  comparisonResult: z.enum(COMPARISON_RESULTS).nullable(),
  comparedLogId: idSchema.nullable(),
  snapshot: scaledRecipeSchema,
  ratings: ratingsSchema,
  adjustments: z.array(logAdjustmentSchema),
  photos: z.array(z.object({ path: z.string(), createdAt: timestampSchema })).max(MAX_PHOTO_COUNT),
});

export type BackupBlend = z.infer<typeof backupBlendSchema>;
export type BackupVersion = z.infer<typeof backupVersionSchema>;
export type BackupLog = z.infer<typeof backupLogSchema>;

export interface BackupRecords {
  blends: BackupBlend[];
  versions: BackupVersion[];
  /** In insertion order, which orders logs with an equal `cookedAt`. */
  logs: BackupLog[];
  stock: SpiceStock[];
}

export interface BackupDocument extends BackupRecords {
  format: typeof BACKUP_FORMAT;
  formatVersion: typeof BACKUP_FORMAT_VERSION;
  createdAt: number;
}

export function buildDocument(records: BackupRecords, createdAt: number): BackupDocument {
  return { format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, createdAt, ...records };
}

export function getPhotoPaths(logs: BackupLog[]): string[] {
  return logs.flatMap((log) => log.photos.map((photo) => photo.path));
}
