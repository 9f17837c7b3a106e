import type { UnitOfMeasureDefinitions } from "parse-ingredient";
import type { IngredientUnit } from "../unit-conversion/ingredient-units";

export type MeasureUnit = IngredientUnit | "pinch" | "inch" | "bunch" | "head" | "package";

interface UnitDefinition {
  unit: MeasureUnit;
  /** How many of `unit` it holds. */
  factor?: string;
  /** `factor` is only a starting value for the user to check. */
  isImprecise?: boolean;
  /** Spellings that parse-ingredient lacks. */
  spellings?: string[];
}

/** Keyed by parse-ingredient's unit id. Its other units, such as "clove", stay part of the name. */
export const UNIT_DEFINITIONS: Record<string, UnitDefinition> = {
  gram: { unit: "g", spellings: ["gm", "gms", "gr", "grm", "grms", "grammes"] },
  kilogram: { unit: "kg", spellings: ["kgs", "kilo", "kilos"] },
  ounce: { unit: "oz" },
  pound: { unit: "lb" },
  teaspoon: { unit: "tsp", spellings: ["tsps", "tspn", "teasp", "tea spoon", "tea spoons"] },
  tablespoon: {
    unit: "tbsp",
    spellings: [
      "tbsps",
      "tb",
      "tbs",
      "tbl",
      "tbls",
      "tblsp",
      "tbspn",
      "table spoon",
      "table spoons",
    ],
  },
  dessertspoon: { unit: "tsp", factor: "2", spellings: ["dessertspoons", "dsp"] },
  cup: { unit: "cup" },
  milliliter: { unit: "ml", spellings: ["millilitre", "millilitres", "mls", "cc"] },
  centiliter: { unit: "ml", factor: "10", spellings: ["cl"] },
  deciliter: { unit: "ml", factor: "100" },
  liter: { unit: "ml", factor: "1000", spellings: ["litre", "litres", "ltr"] },
  "fluid ounce": { unit: "ml", factor: "30", spellings: ["fl. oz"] },
  pint: { unit: "cup", factor: "2", isImprecise: true },
  quart: { unit: "cup", factor: "4" },
  gallon: { unit: "cup", factor: "16" },
  pinch: { unit: "pinch" },
  dash: { unit: "pinch", isImprecise: true },
  spoon: { unit: "tbsp", isImprecise: true, spellings: ["spoons", "spoonful", "spoonfuls"] },
  splash: { unit: "tbsp", isImprecise: true, spellings: ["knob", "dollop", "glug", "squeeze"] },
  handful: { unit: "cup", factor: "1/2", isImprecise: true, spellings: ["handfuls"] },
  sprig: { unit: "tbsp", isImprecise: true },
  inch: { unit: "inch" },
  centimeter: { unit: "inch", factor: "2/5" },
  thumb: { unit: "inch", factor: "2", spellings: ["thumbs"] },
  piece: { unit: "piece", spellings: ["no", "no.", "nos"] },
  dozen: { unit: "piece", factor: "12" },
  bunch: { unit: "bunch" },
  head: { unit: "head", spellings: ["heads", "bulb", "bulbs"] },
  can: { unit: "can", spellings: ["tin", "tins"] },
  package: { unit: "package", spellings: ["packet", "packets", "jar", "jars", "block", "blocks"] },
  pack: { unit: "package" },
  bag: { unit: "package" },
  box: { unit: "package" },
  carton: { unit: "package" },
  container: { unit: "package" },
};

export const ADDITIONAL_UNITS: UnitOfMeasureDefinitions = Object.fromEntries(
  Object.entries(UNIT_DEFINITIONS).flatMap(([id, { spellings }]) =>
    spellings ? [[id, { short: id, plural: id, alternates: spellings }]] : [],
  ),
);
