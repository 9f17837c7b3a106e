import type { NamedRecipe } from "../model/recipe";

export const TADKA_DAL: NamedRecipe = {
  name: "Tadka dal",
  baseServings: 4,
  saltPercent: "3/5",
  spices: [
    { name: "Cumin seeds", amount: "1", unit: "tsp", phase: "tempering", stockId: null },
    { name: "Mustard seeds", amount: "1/2", unit: "tsp", phase: "tempering", stockId: null },
    { name: "Dried red chilli", amount: "2", unit: "piece", phase: "tempering", stockId: null },
    { name: "Asafoetida", amount: "1/4", unit: "tsp", phase: "tempering", stockId: null },
    { name: "Coriander", amount: "1", unit: "tsp", phase: "powder", stockId: null },
    { name: "Turmeric", amount: "1/2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Kashmiri chilli", amount: "1/2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Garam masala", amount: "1/4", unit: "tsp", phase: "finishing", stockId: null },
  ],
  ingredients: [
    { name: "Red lentils", grams: "200", countsForSalt: true },
    { name: "Water", grams: "800", countsForSalt: true },
    { name: "Onion", grams: "150", countsForSalt: true },
    { name: "Tomato", grams: "120", countsForSalt: true },
    { name: "Garlic", grams: "15", countsForSalt: true },
    { name: "Ginger", grams: "10", countsForSalt: true },
    { name: "Lemon juice", grams: "15", countsForSalt: true },
    { name: "Ghee", grams: "30", countsForSalt: false },
  ],
  steps: [
    {
      text: "Rinse the lentils. Simmer them in the water with the turmeric until they fall apart.",
      minutes: 20,
    },
    {
      text: "In a second pan, heat the ghee and fry the tempering spices until the mustard seeds pop.",
      minutes: 1,
    },
    { text: "Add the chopped onion, garlic and ginger and fry until golden.", minutes: 7 },
    { text: "Add the chopped tomato and the other powder spices. Cook until soft.", minutes: 4 },
    { text: "Pour it all into the lentils, add the salt and simmer.", minutes: 5 },
    { text: "Stir in the garam masala and lemon juice.", minutes: null },
  ],
};
