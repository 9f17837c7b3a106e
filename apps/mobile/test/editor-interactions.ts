import { fillField, pressButton, pressControl } from "./interactions";

export async function addSpice(name: string, amount: string, unit: string) {
  await pressButton("Add spice to powder");
  await fillField("Spice", name);
  await fillField("Amount", amount);
  await pressControl("radio", unit);
  await pressButton("Done");
}

export async function addIngredient(name: string, amount: string, unit = "g") {
  await pressButton("Add ingredient");
  await fillField("Ingredient", name);
  await pressControl("radio", unit);
  await fillField("Amount", amount);
  await pressButton("Done");
}

/** Sets the amount of the row that is labelled `rowLabel`, such as "Cumin 1 tsp". */
export async function changeAmount(rowLabel: string, amount: string) {
  await pressButton(rowLabel);
  await fillField("Amount", amount);
  await pressButton("Done");
}
