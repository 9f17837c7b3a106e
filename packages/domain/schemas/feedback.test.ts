import { feedbackFormSchema } from "./feedback";

function getTextError(text) {
  const result = feedbackFormSchema.safeParse({ category: "bug", text, includesAppVersion: true });
  return result.error?.issues[0].message;
}

test.each([
  ["10 characters", "a".repeat(10)],
  ["2,000 characters", "a".repeat(2_000)],
  ["2,000 emoji", "🍛".repeat(2_000)],
])("accepts %s", (_name, text) => {
  expect(getTextError(text)).toBeUndefined();
});

test.each([
  ["9 characters", "a".repeat(9), "Write at least 10 characters"],
  ["5 emoji", "🍛".repeat(5), "Write at least 10 characters"],
  ["a word padded with whitespace", "   hello   \n", "Write at least 10 characters"],
  ["2,001 characters", "a".repeat(2_001), "Use 2,000 characters or fewer"],
])("rejects %s", (_name, text, expected) => {
  expect(getTextError(text)).toBe(expected);
});
