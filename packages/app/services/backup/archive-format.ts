export const DOCUMENT_ENTRY_NAME = "notebook.json";

export const BYTES_PER_MEGABYTE = 1_000_000;

/** The document is parsed in memory. This holds about 45,000 typical logs. */
export const MAX_DOCUMENT_BYTES = 128 * BYTES_PER_MEGABYTE;
/** Above the uncompressed size of the largest stored photo, 2,048 × 2,048 px. */
export const MAX_PHOTO_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_PHOTO_COUNT = 100_000;

/** Hermes has neither API. Turning both off makes tests and benchmarks run the phone's codec. */
export const CODEC_OPTIONS = { useWebWorkers: false, useCompressionStream: false };
