import { z } from "zod";
import { spiceStockSchema } from "../schemas/stock";
import { BackupError } from "./backup-error";
import { createProgressCounter, type ProgressCallback, splitIntoBatches } from "./batches";
import { checkReferences } from "./check-references";
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupDocument,
  backupBlendSchema,
  backupLogSchema,
  backupVersionSchema,
  buildDocument,
  timestampSchema,
} from "./document";

/** The fields that every format version has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.int().min(1) });

const bodySchema = z.object({
  createdAt: timestampSchema,
  blends: z.array(z.unknown()),
  versions: z.array(z.unknown()),
  logs: z.array(z.unknown()),
  stock: z.array(z.unknown()),
});

/** Validates every record and reference of `json`, in batches. Rejects with `BackupError`. */
export async function parseDocument(
  json: unknown,
  onProgress?: ProgressCallback,
): Promise<BackupDocument> {
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError({ kind: "foreign-file" });
  if (header.formatVersion > BACKUP_FORMAT_VERSION) throw new BackupError({ kind: "newer-format" });

  const { createdAt, ...lists } = parseValue(bodySchema, json);
  const addProgress = createProgressCounter(Object.values(lists).flat().length, onProgress);

  async function parseList<Item>(schema: z.ZodType<Item>, values: unknown[]) {
    const items: Item[] = [];
    for (const batch of splitIntoBatches(values)) {
      items.push(...batch.map((value) => parseValue(schema, value)));
      await addProgress(batch.length);
    }
    return items;
  }

  const records = {
    blends: await parseList(backupBlendSchema, lists.blends),
    versions: await parseList(backupVersionSchema, lists.versions),
    logs: await parseList(backupLogSchema, lists.logs),
    stock: await parseList(spiceStockSchema, lists.stock),
  };
  checkReferences(records);
  return buildDocument(records, createdAt);
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError({ kind: "invalid-document" }, result.error);
  return result.data;
}
