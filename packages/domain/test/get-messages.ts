import type { z } from "zod";

/** Returns the first message of each field, which is the one that a form shows. */
export function getMessages(schema: z.ZodType, input: unknown): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const issue of schema.safeParse(input).error?.issues ?? []) {
    messages[issue.path.join(".")] ??= issue.message;
  }
  return messages;
}
