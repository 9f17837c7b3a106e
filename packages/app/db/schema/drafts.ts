import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { blends } from "./notebook";

/** What the editor was opened on, which decides what Save writes. */
export type EditorTarget =
  | { kind: "new" }
  | { kind: "edit"; blendId: string; versionId: string }
  | { kind: "improve"; blendId: string; logId: string };

export const editorDrafts = sqliteTable("editor_drafts", {
  /** The blend's id, or "new". A unique `blendId` alone would allow many null rows. */
  key: text().primaryKey(),
  blendId: text().references(() => blends.id, { onDelete: "cascade" }),
  target: text({ mode: "json" }).$type<EditorTarget>().notNull(),
  /** Validated on read, because another release may have written it. */
  formValues: text({ mode: "json" }).notNull(),
  updatedAt: integer().notNull(),
});
