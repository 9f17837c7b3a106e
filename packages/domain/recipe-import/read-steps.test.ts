import { readSteps } from "./read-steps";

test.each([
  ["Simmer for 20 minutes", 20],
  ["Cook 15–20 mins.", 15],
  ["Braise for 1½ hours.", 90],
  ["Braise for 1 hr 30 min.", 90],
  ["Rest for half an hour.", 30],
  ["Fry for five minutes or until soft, then stir for a minute.", 6],
  ["Simmer for 30 minutes, stirring every 5 minutes.", 30],
  ["Marinate for 30 minutes, or up to 4 hours.", 30],
  ["Cook for twenty minutes.", 20],
  ["Cook for forty-five minutes.", 45],
  ["Simmer for a quarter of an hour.", 15],
  ["Braise for an hour and a quarter.", 75],
  ["Braise for an hour and a half.", 90],
  ["Simmer for 10 minutes. It can be made 2 hours ahead.", 10],
  ["Soak for 12 hours.", null],
  ["Add 2 minced chillies and fry for 30 seconds.", null],
])("parses the duration of %j as %j minutes", (text, minutes) => {
  expect(readSteps(text)).toEqual([{ text, minutes }]);
});

test("splits a long step between sentences and parses the duration of each part", () => {
  const firstPart = `Fry for 5 minutes. ${"Keep stirring. ".repeat(18)}`.trim();
  expect(readSteps(`${firstPart} Simmer for 20 minutes.`)).toEqual([
    { text: firstPart, minutes: 5 },
    { text: "Simmer for 20 minutes.", minutes: 20 },
  ]);
});

test("splits a long sentence between words", () => {
  const steps = readSteps("simmer ".repeat(50).trim());
  expect(steps.map(({ text }) => text.length)).toEqual([293, 55]);
});

test("never splits a surrogate pair", () => {
  const steps = readSteps(`a${"🍛".repeat(151)}`);
  expect(steps.map(({ text }) => text)).toEqual([`a${"🍛".repeat(149)}`, "🍛🍛"]);
});
