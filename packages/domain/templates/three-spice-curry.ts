import type { NamedRecipe } from "../model/recipe";

export const THREE_SPICE_CURRY: NamedRecipe = {
  name: "Japanese three-spice curry",
  baseServings: 2,
  saltPercent: "4/5",
  spices: [
    { name: "Coriander", amount: "2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Cumin", amount: "2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Turmeric", amount: "1/2", unit: "tsp", phase: "powder", stockId: null },
  ],
  ingredients: [
    { name: "Chicken thighs", grams: "300", countsForSalt: true },
    { name: "Onion", grams: "200", countsForSalt: true },
    { name: "Tomato", grams: "150", countsForSalt: true },
    { name: "Garlic", grams: "5", countsForSalt: true },
    { name: "Ginger", grams: "10", countsForSalt: true },
    { name: "Water", grams: "100", countsForSalt: true },
    { name: "Yogurt", grams: "80", countsForSalt: true },
    { name: "Oil", grams: "15", countsForSalt: false },
  ],
  steps: [
    {
      text: "Fry the finely chopped onion, garlic and ginger in the oil until dark brown.",
      minutes: 10,
    },
    { text: "Add the chopped tomato and mash it down to a thick paste.", minutes: 4 },
    { text: "On low heat, stir in the spices and salt.", minutes: 1 },
    {
      text: "Add the chicken in bite-size pieces and the water. Cover and simmer until cooked through.",
      minutes: 12,
    },
    { text: "Stir in the yogurt and warm it without boiling. Serve with rice.", minutes: 2 },
  ],
};
