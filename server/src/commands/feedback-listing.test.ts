import { beforeEach, expect, test } from "vitest";
import { INSTALL_ID } from "../../test/api-client.ts";
import { setUpTestDatabase } from "../../test/database.ts";
import { runScript } from "../../test/processes.ts";
import { runWithConnection } from "../db/client.ts";
import { createFeedbackRepository } from "../db/feedback-repository.ts";
import { formatFeedbackList, parseFeedbackFilter } from "./feedback-listing.ts";

const { url, queryRows } = setUpTestDatabase();

beforeEach(async () => {
  await queryRows(`
    insert into feedback (install_id, category, text, app_version, created_at) values
      ('${INSTALL_ID}', 'bug', 'first', '1.0.0', '2027-01-01T23:59:59.999Z'),
      ('${INSTALL_ID}', 'request', 'second', null, '2027-01-02T00:00Z'),
      ('${INSTALL_ID}', 'bug', 'third', null, '2027-01-03T08:30Z')`);
});

test("prints the matching reports, newest first", async () => {
  const args = ["src/commands/list-feedback.ts", "--category", "bug"];

  const { stdout } = await runScript(args, { DATABASE_URL: url });

  expect(stdout.split("\n")).toEqual([
    `2027-01-03T08:30:00.000Z  bug  version -  install ${INSTALL_ID}`,
    "    third",
    "",
    `2027-01-01T23:59:59.999Z  bug  version 1.0.0  install ${INSTALL_ID}`,
    "    first",
    "",
  ]);
});

test.each([
  [[], ["third", "second", "first"]],
  [["--since=2027-01-02"], ["third", "second"]],
  [["--until=2027-01-01"], ["first"]],
  [["--since=2027-01-02", "--category=bug"], ["third"]],
])("filters by %j", async (args, expectedTexts) => {
  const reports = await runWithConnection(url, (database) =>
    createFeedbackRepository(database).listFeedback(parseFeedbackFilter(args)),
  );

  expect(reports.map(({ text }) => text)).toEqual(expectedTexts);
});

test.each([
  [["--since=2027-02-30"], "since: Expected a date as YYYY-MM-DD"],
  [["--since=2027-01-02", "--until=2027-01-01"], "since is later than until"],
  [["--category=praise"], "category: "],
  [["--unknown"], "Unknown option '--unknown'"],
])("rejects %j", (args, expectedMessage) => {
  expect(() => parseFeedbackFilter(args)).toThrow(expectedMessage);
});

test("escapes terminal control characters and indents every line of text", () => {
  const report = {
    createdAt: new Date("2027-01-01"),
    category: "bug",
    installId: INSTALL_ID,
    appVersion: "1\n2",
    text: "\u001b[2Jहल्दी\r\nline\rtwo\u202e",
  };

  expect(formatFeedbackList([report]).split("\n")).toEqual([
    `2027-01-01T00:00:00.000Z  bug  version 1\\u000a2  install ${INSTALL_ID}`,
    "    \\u001b[2Jहल्दी",
    "    line\\u000dtwo\\u202e",
  ]);
});

test("reports an empty result", () => {
  expect(formatFeedbackList([])).toBe("No feedback matches.");
});
