import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_PHOTO_COUNT,
  MAX_DOCUMENT_BYTES,
  MAX_PHOTO_BYTES,
} from "@dabba/app/services/backup/archive-format";
import type { BackupProblem } from "@dabba/domain/backup/backup-error";
import { formatCount } from "@dabba/domain/format-count";
import { match } from "ts-pattern";

const DAMAGED_TITLE = "This backup is damaged";
const CHANGED_TITLE = "This backup has been changed";
const TOO_LARGE_TITLE = "This backup is too large";

const formatMegabytes = (byteCount: number) => `${byteCount / BYTES_PER_MEGABYTE} MB`;

export function describeProblem(problem: BackupProblem): { title: string; message: string } {
  return match(problem)
    .with({ kind: "unreadable" }, () => ({
      title: "Couldn't read this file",
      message: "If it is in cloud storage, download it to this phone first.",
    }))
    .with({ kind: "foreign-file" }, () => ({
      title: "This isn't a Dabba backup",
      message: "Look for a zip file whose name starts with “dabba-backup”.",
    }))
    .with({ kind: "truncated" }, () => ({
      title: "This file is incomplete",
      message: "Its end is missing or damaged. Download or copy it again.",
    }))
    .with({ kind: "corrupted" }, () => ({
      title: DAMAGED_TITLE,
      message: "Part of it no longer matches what was saved. Try another copy.",
    }))
    .with({ kind: "invalid-document" }, () => ({
      title: DAMAGED_TITLE,
      message: "Some of its blends, logs or spices can't be read.",
    }))
    .with({ kind: "newer-format" }, () => ({
      title: "Update Dabba first",
      message: "A newer version of Dabba made this backup. It will open once you update.",
    }))
    .with({ kind: "unexpected-entry" }, ({ entryName }) => ({
      title: CHANGED_TITLE,
      message: `It holds “${entryName}”, which Dabba didn't put there. Use the original file.`,
    }))
    .with({ kind: "missing-photo" }, () => ({
      title: CHANGED_TITLE,
      message: "One of its photos has been removed. Use the original file.",
    }))
    .with({ kind: "document-too-large" }, () => ({
      title: TOO_LARGE_TITLE,
      message: `Dabba restores up to ${formatMegabytes(MAX_DOCUMENT_BYTES)} of blends and logs, not counting photos.`,
    }))
    .with({ kind: "photo-too-large" }, () => ({
      title: TOO_LARGE_TITLE,
      message: `Dabba restores photos of up to ${formatMegabytes(MAX_PHOTO_BYTES)} each.`,
    }))
    .with({ kind: "too-many-photos" }, () => ({
      title: TOO_LARGE_TITLE,
      message: `Dabba restores up to ${formatCount(MAX_BACKUP_PHOTO_COUNT, "photo")}.`,
    }))
    .exhaustive();
}
