export type Section = "introduction" | "ingredients" | "steps" | "notes";

const MAX_HEADING_LENGTH = 70;

function createHeadingPattern(...titles: string[]): RegExp {
  return new RegExp(
    String.raw`^(?:the |recipe |cooking )?(?:${titles.join("|")})(?: ?\(.*)?\W*$`,
    "i",
  );
}

const SECTION_HEADINGS: [Section, RegExp][] = [
  [
    "ingredients",
    createHeadingPattern(
      String.raw`ingredients?\W*(?:(?:list|for|serves|us customary|metric|\dx).*)?`,
      "(?:what )?you(?:['’]ll| will)? need",
    ),
  ],
  [
    "steps",
    createHeadingPattern(
      String.raw`(?:\w+ )?(?:directions|instructions)(?: for .*)?`,
      "direction|instruction|method|steps|preparation|procedure|process",
      "how to (?:make|cook|prepare).*",
    ),
  ],
  [
    "notes",
    createHeadingPattern(
      String.raw`(?:\S+ )?(?:notes?|tips?)(?: (?:and|&) \w+)?|nutrition.*`,
      String.raw`\S*(?:equipment|utensils)(?: needed)?|video|storage|variations?|comments[ \d]*`,
    ),
  ],
];

const GROUP_HEADING = createHeadingPattern(
  "for the [^.,:]+|for(?: [^ .,:]+){1,4}|to(?! taste)(?: [^ .,:]+){1,3}",
  "(?:whole |ground |powdered |dry |other |main )?(?:spices|spice powders|ingredients)",
  String.raw`(?:\w+ )?(?:marinade|marination|tadka|tarka|tempering|gravy|garnish(?:es)?|toppings?)`,
  "sauce|curry|masala|base|paste|spice (?:mix|blend|paste)|optional|others?",
);

const METADATA = new RegExp(
  `^(?:${[
    String.raw`(?:prep\w*|cook\w*|total|active|rest\w*|soak\w*|marinat\w*) time\b`,
    String.raw`(?:prep:?|cook:|total:?) ?\d+ ?\w+|ready in \d`,
    "(?:course|cuisine|category|author|keywords?|calories|diet|difficulty|source|notes?|tip) ?:",
    String.raw`(?:course|cuisine|author|calories|servings|yields?)\b|(?:serves|serving|makes|feeds|portions)\W*(?:\d|\w*$)`,
    String.raw`us customary|metric$|imperial$|\dx ?(?:\dx|$)|cook mode|prevent your screen`,
    "(?:print|pin|save|rate|share)(?: this)?(?: recipe|$)|jump to|advertisement|https?:",
    String.raw`\d+:\d\d\b|follow (?:me|us)\b|subscribe\b`,
    String.raw`[\d.]+ (?:from \d+ |stars?$|ratings?\b|reviews?\b)`,
    String.raw`(?:for )?[\d -]+(?:$|(?:min|hour|hr|kcal|people|serving|portion)\w*(?: minutes| hours?)?$)`,
  ].join("|")})`,
  "i",
);

const COOKING_VERBS = `add allow bake blend boil bring chop combine cook cover cut dice drain finish
  fry grind heat leave let marinate melt mix once place pour preheat put reduce remove rinse roast
  saute sauté season serve simmer soak sprinkle stir then toast transfer wash when whisk now first
  meanwhile next finally take mash peel slice turn`;
const INSTRUCTION_START = new RegExp(
  `^(?:${COOKING_VERBS.split(/\s+/).join("|")}|in an?|garnish with|pressure cook),? `,
  "i",
);

/** Returns the section that the heading `line` starts. */
export function findSectionStart(line: string): Section | undefined {
  if (line.length > MAX_HEADING_LENGTH) return undefined;
  return SECTION_HEADINGS.find(([, pattern]) => pattern.test(line))?.[0];
}

/** Detects a heading within a section, such as "For the tadka". */
export function isGroupHeading(line: string): boolean {
  if (line.length > MAX_HEADING_LENGTH || /^[^(]*\p{N}|\.$/u.test(line)) return false;
  return line.endsWith(":") ? !startsWithInstruction(line) : GROUP_HEADING.test(line);
}

/** Detects times, ratings, video chapters and the controls of a recipe page. */
export function isMetadata(line: string): boolean {
  return line === "" || METADATA.test(line);
}

export function startsWithInstruction(line: string): boolean {
  return INSTRUCTION_START.test(line);
}

export function startsWithNumber(line: string): boolean {
  return /^\p{N}/u.test(line);
}

/** Detects running text, as opposed to a list item or a title. */
export function isProse(line: string): boolean {
  if (startsWithNumber(line)) return false;
  const wordCount = line.replace(/\([^()]*\)/g, "").split(" ", 16).length;
  return wordCount > 15 || (wordCount > 6 && /[.!?]$/.test(line));
}
