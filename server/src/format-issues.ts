import type { ZodError } from "zod";

/** Formats a validation error as one line that names each field and repeats no input value. */
export function formatIssues(error: ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message))
    .join("; ");
}
