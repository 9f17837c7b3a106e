import { relations } from "drizzle-orm";
import { logAdjustments, logPhotos, ratings } from "./log-records";
import { blends, blendVersions, cookLogs } from "./notebook";
import { ingredientLines, spiceLines, steps } from "./recipe-lines";

const relateToVersion = <Table extends typeof spiceLines | typeof ingredientLines | typeof steps>(
  table: Table,
) =>
  relations(table, ({ one }) => ({
    version: one(blendVersions, { fields: [table.versionId], references: [blendVersions.id] }),
  }));

const relateToLog = <Table extends typeof ratings | typeof logPhotos | typeof logAdjustments>(
  table: Table,
) =>
  relations(table, ({ one }) => ({
    log: one(cookLogs, { fields: [table.logId], references: [cookLogs.id] }),
  }));

/** The tables of `database.query`, which reads a record with its child rows in one statement. */
export const relationalSchema = {
  blends,
  blendVersions,
  spiceLines,
  ingredientLines,
  steps,
  cookLogs,
  ratings,
  logPhotos,
  logAdjustments,
  blendRelations: relations(blends, ({ one, many }) => ({
    versions: many(blendVersions),
    bestLog: one(cookLogs, { fields: [blends.bestLogId], references: [cookLogs.id] }),
  })),
  versionRelations: relations(blendVersions, ({ one, many }) => ({
    blend: one(blends, { fields: [blendVersions.blendId], references: [blends.id] }),
    spices: many(spiceLines),
    ingredients: many(ingredientLines),
    steps: many(steps),
  })),
  logRelations: relations(cookLogs, ({ one, many }) => ({
    blend: one(blends, { fields: [cookLogs.blendId], references: [blends.id] }),
    version: one(blendVersions, { fields: [cookLogs.versionId], references: [blendVersions.id] }),
    ratings: many(ratings),
    photos: many(logPhotos),
    adjustments: many(logAdjustments),
  })),
  spiceLineRelations: relateToVersion(spiceLines),
  ingredientLineRelations: relateToVersion(ingredientLines),
  stepRelations: relateToVersion(steps),
  ratingRelations: relateToLog(ratings),
  photoRelations: relateToLog(logPhotos),
  adjustmentRelations: relateToLog(logAdjustments),
};
