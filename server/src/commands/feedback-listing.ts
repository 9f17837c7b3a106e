import { parseArgs } from "node:util";
import { z } from "zod";
import type { FeedbackFilter } from "../db/feedback-repository.ts";
import { type Feedback, feedbackCategory } from "../db/schema/feedback.ts";
import { formatIssues } from "../format-issues.ts";

const dateSchema = z.iso.date("Expected a date as YYYY-MM-DD").optional();

const optionsSchema = z
  .object({
    category: z.enum(feedbackCategory.enumValues).optional(),
    since: dateSchema,
    until: dateSchema,
  })
  .refine(({ since, until }) => !since || !until || since <= until, "since is later than until");

/** Parses the command line. `--since` and `--until` are inclusive UTC dates. */
export function parseFeedbackFilter(args: string[]): FeedbackFilter {
  const { values } = parseArgs({
    args,
    options: { category: { type: "string" }, since: { type: "string" }, until: { type: "string" } },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(`Invalid options: ${formatIssues(result.error)}`);
  const { category, since, until } = result.data;
  return {
    category,
    from: since ? new Date(`${since}T00:00Z`) : undefined,
    before: until ? new Date(`${until}T24:00Z`) : undefined,
  };
}

/** A terminal would interpret escape sequences and bidirectional overrides in a user's text. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    /[\p{Control}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** The text is indented, so that no line of it can be mistaken for the heading of another report. */
function formatFeedback({ createdAt, category, appVersion, installId, text }: Feedback): string {
  const heading = `${createdAt.toISOString()}  ${category}  version ${appVersion ?? "-"}  install ${installId}`;
  const textLines = text.split(/\r?\n/).map((line) => `    ${line}`);
  return [heading, ...textLines].map(escapeControlCharacters).join("\n");
}

export function formatFeedbackList(reports: Feedback[]): string {
  return reports.length === 0 ? "No feedback matches." : reports.map(formatFeedback).join("\n\n");
}
