export type BackupProblem =
  | { kind: "unreadable" }
  | { kind: "foreign-file" }
  | { kind: "truncated" }
  | { kind: "corrupted" }
  | { kind: "newer-format" }
  | { kind: "unexpected-entry"; entryName: string }
  | { kind: "missing-photo" }
  | { kind: "invalid-document" }
  | { kind: "document-too-large" }
  | { kind: "photo-too-large" }
  | { kind: "too-many-photos" };

/** A file that cannot be restored. */
export class BackupError extends Error {
  override readonly name = "BackupError";
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, cause?: unknown) {
    super(`The backup file cannot be restored: ${problem.kind}`, { cause });
    this.problem = problem;
  }
}
