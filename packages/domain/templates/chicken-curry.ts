import type { NamedRecipe } from "../model/recipe";

export const CHICKEN_CURRY: NamedRecipe = {
  name: "Chicken curry",
  baseServings: 4,
  saltPercent: "4/5",
  spices: [
    { name: "Cumin seeds", amount: "1", unit: "tsp", phase: "tempering", stockId: null },
    { name: "Green cardamom", amount: "4", unit: "piece", phase: "tempering", stockId: null },
    { name: "Cloves", amount: "3", unit: "piece", phase: "tempering", stockId: null },
    { name: "Bay leaf", amount: "1", unit: "piece", phase: "tempering", stockId: null },
    { name: "Coriander", amount: "1", unit: "tbsp", phase: "powder", stockId: null },
    { name: "Kashmiri chilli", amount: "3/2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Cumin", amount: "1", unit: "tsp", phase: "powder", stockId: null },
    { name: "Turmeric", amount: "1/2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Garam masala", amount: "1", unit: "tsp", phase: "finishing", stockId: null },
    { name: "Kasuri methi", amount: "1", unit: "tsp", phase: "finishing", stockId: null },
  ],
  ingredients: [
    { name: "Chicken thighs", grams: "600", countsForSalt: true },
    { name: "Onion", grams: "300", countsForSalt: true },
    { name: "Tomato", grams: "240", countsForSalt: true },
    { name: "Yogurt", grams: "100", countsForSalt: true },
    { name: "Garlic", grams: "20", countsForSalt: true },
    { name: "Ginger", grams: "20", countsForSalt: true },
    { name: "Water", grams: "200", countsForSalt: true },
    { name: "Oil", grams: "40", countsForSalt: false },
  ],
  steps: [
    { text: "Heat the oil and fry the tempering spices until the cumin crackles.", minutes: 1 },
    { text: "Add the chopped onion and fry until deep golden.", minutes: 12 },
    { text: "Stir in the grated garlic and ginger.", minutes: 2 },
    {
      text: "Add the chopped tomato and the powder spices. Cook until the oil separates.",
      minutes: 6,
    },
    {
      text: "Lower the heat, stir in the yogurt, then add the chicken and salt and turn to coat.",
      minutes: 5,
    },
    { text: "Add the water, cover and simmer until the chicken is cooked through.", minutes: 20 },
    { text: "Stir in the finishing spices and rest off the heat.", minutes: 5 },
  ],
};
