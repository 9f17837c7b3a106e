import { toMeasurableQuantity } from "../amounts/spoons";
import { type CatalogSpice, findCatalogSpice } from "../catalog/spice-catalog";
import type { StockSpice } from "../catalog/suggest-spices";
import { toSpiceLineFormValues } from "../forms/spice-line-form";
import { toAmount, toFraction } from "../model/amount";
import { type Quantity, SPICE_UNITS } from "../model/recipe";
import { getNameKey } from "../name-key";
import { spiceLineSchema } from "../schemas/recipe";
import { GRAMS_PER_UNIT, MILLILITERS_PER_UNIT } from "../unit-conversion/ingredient-units";
import type { Measure } from "./extract-measures";
import { matchSpice } from "./item-name";
import type { ParsedItem } from "./parse-item";
import type { DoubtReason, LineOutcome } from "./review";

/** What a name means when it is counted: "1 cinnamon" is a stick. */
const COUNTED_FORMS: Record<string, string> = {
  Cinnamon: "Cinnamon stick",
  "Kashmiri chilli": "Dried red chilli",
};
/** What a name means when it is measured: "½ tsp cardamom" is ground. */
const MEASURED_FORMS: Record<string, string> = {
  "Green cardamom": "Ground cardamom",
  Cloves: "Ground cloves",
  Mace: "Ground mace",
};
const WHOLE_FORM = /\b(?:whole|pods?|seeds?|blades?|green)\b/i;
const COLOR_WORD = /\b(?:red|green|white|yellow|brown)\b/i;

interface SpiceContext {
  stock: readonly StockSpice[];
  isTempering: boolean;
}

export function readSpice(item: ParsedItem, { stock, isTempering }: SpiceContext): LineOutcome {
  // In "cinnamon 1 inch 2 pieces", the length only describes what is counted.
  const [first, second] = item.measures;
  const measure = first?.unit === "inch" && second?.unit === "piece" ? second : first;
  const quantity = measure && toQuantity(measure);
  const { name, spice } = identifySpice(item, quantity);
  const stockItem = findStockItem(stock, item.name, name);
  const line = {
    name: stockItem?.name ?? name,
    ...(quantity ?? { amount: spice?.amount ?? "1", unit: spice?.unit ?? "tsp" }),
    phase: isTempering ? "tempering" : (spice?.phase ?? "powder"),
    stockId: stockItem?.id ?? null,
  };

  const reason =
    item.doubt ??
    (measure?.isImprecise ? "impreciseMeasure" : findUnitDoubt(quantity, spice)) ??
    (spiceLineSchema.safeParse(line).success ? null : "outOfRange");
  if (!reason) return { kind: "spice", line };
  const values = toSpiceLineFormValues(line);
  return { kind: "doubtful", reason, draft: { target: "spice", values } };
}

/** A variety that the catalog lacks, such as "ancho chilli powder", keeps its own name. */
function identifySpice({ name, note }: ParsedItem, quantity?: Quantity) {
  const match = matchSpice(name, note);
  if (!match) return { name, spice: undefined };

  const spice =
    WHOLE_FORM.test(`${name} ${note}`) && quantity?.unit !== "piece"
      ? match.item
      : findFormForUnit(match.item, quantity);
  const [color = ""] = COLOR_WORD.exec(name.toLowerCase()) ?? [];
  const isKnownColor = [spice.name, ...spice.otherNames].join().toLowerCase().includes(color);
  return { name: match.isExact && isKnownColor ? spice.name : name, spice };
}

function findFormForUnit(spice: CatalogSpice, quantity?: Quantity): CatalogSpice {
  if (!quantity || quantity.unit === "g") return spice;
  const forms = quantity.unit === "piece" ? COUNTED_FORMS : MEASURED_FORMS;
  return findCatalogSpice(forms[spice.name] ?? "") ?? spice;
}

function findStockItem(stock: readonly StockSpice[], writtenName: string, name: string) {
  const getIdentity = (spiceName: string) => findCatalogSpice(spiceName) ?? getNameKey(spiceName);
  const identity = getIdentity(name);
  const items = stock.filter((item) => getIdentity(item.name) === identity);
  return items.find((item) => getNameKey(item.name) === getNameKey(writtenName)) ?? items[0];
}

function toQuantity({ amount, unit, isImprecise }: Measure): Quantity | undefined {
  if (isImprecise && unit !== "pinch") return undefined;
  const spiceUnit = SPICE_UNITS.find((candidate) => candidate === unit);
  if (spiceUnit) return { amount, unit: spiceUnit };
  // A length describes one stick: "2 inch cinnamon".
  if (unit === "inch") return { amount: "1", unit: "piece" };

  const value = toFraction(amount);
  if (unit === "oz") return { amount: toAmount(value.mul(GRAMS_PER_UNIT.oz).round(1)), unit: "g" };
  if (unit !== "ml" && unit !== "cup") return undefined;
  const tablespoons = value.mul(MILLILITERS_PER_UNIT[unit]).div(MILLILITERS_PER_UNIT.tbsp);
  return toMeasurableQuantity({ amount: toAmount(tablespoons), unit: "tbsp" });
}

/** A count of a spice that is never counted, as in "2 turmeric", has lost its unit. */
function findUnitDoubt(quantity?: Quantity, spice?: CatalogSpice): DoubtReason | null {
  return !quantity || (quantity.unit === "piece" && spice?.unit !== "piece") ? "unknownUnit" : null;
}
