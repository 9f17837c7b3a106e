import { buildIngredientLine, buildSpiceAdjustment, buildSpiceLine } from "../test/builders";
import { formatDiff } from "../test/format-diff";

/** Builds recipe overrides from lines such as "Cumin 3/2 tsp" or "Cumin 1 tsp tempering". */
function buildSpices(...lines) {
  const spices = lines.map((line) => {
    const [name, amount, unit, phase = "powder"] = line.split(" ");
    return buildSpiceLine({ name, amount, unit, phase });
  });
  return { spices, ingredients: [] };
}

function buildTomato(grams) {
  return { ingredients: [buildIngredientLine({ name: "Tomato", grams, countsForSalt: false })] };
}

describe("at equal servings", () => {
  test.each([
    ["1 tsp", "3/2 tsp", "Cumin +½ tsp", "1 → 1½ tsp"],
    ["1 tsp", "1 tbsp", "Cumin +2 tsp", "1 tsp → 1 tbsp"],
    ["1 tbsp", "3/2 tbsp", "Cumin +½ tbsp", "1 → 1½ tbsp"],
    ["9/4 tbsp", "1 tbsp", "Cumin −3¾ tsp", "2¼ → 1 tbsp"],
    ["4 g", "5/2 g", "Cumin −1.5 g", "4 → 2.5 g"],
    ["1 tsp", "3 g", "Cumin 1 tsp → 3 g", null],
  ])("reports %s to %s as %j", (previous, current, text, detail) => {
    const diff = formatDiff(buildSpices(`Cumin ${previous}`), buildSpices(`Cumin ${current}`));
    expect(diff).toEqual({ rows: [text], details: [detail], measuredRows: [] });
  });

  test("ignores a change of unit at an equal amount", () => {
    expect(formatDiff(buildSpices("Cumin 3 tsp"), buildSpices("Cumin 1 tbsp")).rows).toEqual([]);
  });

  test("ignores the case of a name", () => {
    expect(formatDiff(buildSpices("Зира 1 tsp"), buildSpices("зира 1 tsp")).rows).toEqual([]);
  });

  test("lists added spices before removed ones", () => {
    const { rows } = formatDiff(buildSpices("Fenugreek 1 tsp"), buildSpices("Clove 2 piece"));
    expect(rows).toEqual(["Added: Clove 2 piece", "Removed: Fenugreek"]);
  });

  test.each([
    ["100", "200", "Tomato +100 g"],
    ["0", "20", "Tomato no amount → 20 g"],
  ])("reports an ingredient from %s to %s g", (previous, current, expected) => {
    expect(formatDiff(buildTomato(previous), buildTomato(current)).rows).toEqual([expected]);
  });

  test("reports an added garnish without an amount", () => {
    expect(formatDiff({ ingredients: [] }, buildTomato("0")).rows).toEqual(["Added: Tomato"]);
  });
});

describe("with a repeated name", () => {
  const twoLines = buildSpices("Cumin 1 tsp tempering", "Cumin 1/2 tsp tempering");

  test("sums the lines of one phase", () => {
    const current = buildSpices("Cumin 2 tsp tempering", "Cumin 1/2 tsp tempering");
    expect(formatDiff(twoLines, current).rows).toEqual(["Cumin +1 tsp"]);
  });

  test("ignores their order", () => {
    const current = buildSpices("Cumin 1/2 tsp tempering", "Cumin 1 tsp tempering");
    expect(formatDiff(twoLines, current).rows).toEqual([]);
  });

  test("compares units that do not convert separately", () => {
    const { rows } = formatDiff(
      buildSpices("Clove 1 tsp", "Clove 2 piece"),
      buildSpices("Clove 1 tsp", "Clove 3 piece"),
    );
    expect(rows).toEqual(["Clove +1 piece"]);
  });

  test("names the phase if the spice has two", () => {
    const previous = buildSpices("Cumin 1 tsp tempering", "Cumin 1 tsp");
    const current = buildSpices("Cumin 1 tsp tempering", "Cumin 3/2 tsp");
    expect(formatDiff(previous, current).rows).toEqual(["Cumin (powder) +½ tsp"]);
  });

  test("names both phases of a moved spice", () => {
    const { rows } = formatDiff(buildSpices("Cumin 1 tsp tempering"), buildSpices("Cumin 1 tsp"));
    expect(rows).toEqual(["Added: Cumin (powder) 1 tsp", "Removed: Cumin (tempering)"]);
  });
});

describe("with scaling", () => {
  const forTwoOfSix = { baseServings: 6, servings: 2 };

  test("rescales the previous log first", () => {
    const diff = formatDiff(buildSpices("Chilli 1 tsp"), {
      ...buildSpices("Chilli 3/4 tsp"),
      servings: 6,
    });
    expect(diff.rows).toEqual(["Servings 2 → 6", "Chilli −¾ tsp"]);
    expect(diff.measuredRows).toEqual(["Chilli +1¼ tsp"]);
  });

  test.each([
    ["1/2", "1", "Chilli: more in the blend, still ¼ tsp for 2"],
    ["1", "1/2", "Chilli: less in the blend, still ¼ tsp for 2"],
    ["1/4", "1", "Chilli < ¼ tsp → ¼ tsp"],
  ])(
    "reports %s to %s tsp at a third of the base servings as %j",
    (previous, current, expected) => {
      const { rows } = formatDiff(
        { ...buildSpices(`Chilli ${previous} tsp`), ...forTwoOfSix },
        { ...buildSpices(`Chilli ${current} tsp`), ...forTwoOfSix },
      );
      expect(rows).toEqual([expected]);
    },
  );

  test("does not round a log that is rescaled to its base servings", () => {
    const { rows } = formatDiff(
      { ...buildSpices("Chilli 1/8 tsp"), servings: 4 },
      buildSpices("Chilli 1/4 tsp"),
    );
    expect(rows).toEqual(["Servings 4 → 2", "Chilli +⅛ tsp"]);
  });

  test("does not let the rounding of a rescaled amount reverse a change", () => {
    const { rows } = formatDiff(
      { ...buildSpices("Chilli 13/5 g"), baseServings: 4 },
      buildSpices("Chilli 7/5 g"),
    );
    expect(rows).toEqual(["Servings 4 → 2", "Chilli +0.1 g"]);
  });
});

describe("with adjustments", () => {
  function formatAdjustedRows(log, amount) {
    const adjustments = [buildSpiceAdjustment(0, { name: "Chilli", amount })];
    return formatDiff(log, { ...log, adjustments }).rows;
  }

  test("compares the actual amounts", () => {
    expect(formatAdjustedRows({ ...buildSpices("Chilli 1 tsp"), servings: 4 }, "3")).toEqual([
      "Chilli +1 tsp",
    ]);
  });

  test("ignores an adjustment to the amount that was measured before", () => {
    expect(formatAdjustedRows({ ...buildSpices("Chilli 1/4 tsp"), servings: 1 }, "1/4")).toEqual(
      [],
    );
  });

  test("reports an adjustment from the rounded amount to the exact one", () => {
    expect(formatAdjustedRows({ ...buildSpices("Chilli 1/4 tsp"), servings: 1 }, "1/8")).toEqual([
      "Chilli −⅛ tsp",
    ]);
  });

  test("rescales the previous log's adjustment", () => {
    const log = buildSpices("Cumin 1 tsp");
    const previous = {
      ...log,
      servings: 4,
      adjustments: [buildSpiceAdjustment(0, { amount: "3" })],
    };
    expect(formatDiff(previous, log).rows).toEqual(["Servings 4 → 2", "Cumin −½ tsp"]);
  });
});
