import { buildSpiceLine } from "../test/builders";
import { groupSpicesByPhase } from "./group-spices-by-phase";

test("returns the non-empty phases in the order of use", () => {
  const methi = buildSpiceLine({ name: "Kasuri methi", phase: "finishing" });
  const mustard = buildSpiceLine({ name: "Mustard", phase: "tempering" });
  const cumin = buildSpiceLine({ phase: "tempering" });
  expect(groupSpicesByPhase([mustard, methi, cumin])).toEqual([
    { phase: "tempering", lines: [mustard, cumin] },
    { phase: "finishing", lines: [methi] },
  ]);
});
