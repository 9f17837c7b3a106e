/** A migration failed and was rolled back, so the database is still at the version before it. */
export class MigrationFailedError extends Error {
  override readonly name = "MigrationFailedError";

  constructor(targetVersion: number, cause: unknown) {
    super(`Migration to schema version ${targetVersion} failed`, { cause });
  }
}

/** A later release wrote the database. It is refused unchanged. */
export class DatabaseTooNewError extends Error {
  override readonly name = "DatabaseTooNewError";

  constructor(storedVersion: number, supportedVersion: number) {
    super(`Schema version ${storedVersion} is newer than supported version ${supportedVersion}`);
  }
}

/** A write referred to a row that does not exist. Reads return null instead. */
export class RecordNotFoundError extends Error {
  override readonly name = "RecordNotFoundError";

  constructor(tableName: string, id: string) {
    super(`No row in ${tableName} has id ${id}`);
  }
}
