import type { NamedRecipe } from "../model/recipe";

export const KEEMA: NamedRecipe = {
  name: "Keema",
  baseServings: 4,
  saltPercent: "4/5",
  spices: [
    { name: "Cumin seeds", amount: "1", unit: "tsp", phase: "tempering", stockId: null },
    { name: "Cinnamon stick", amount: "1", unit: "piece", phase: "tempering", stockId: null },
    { name: "Black cardamom", amount: "1", unit: "piece", phase: "tempering", stockId: null },
    { name: "Cloves", amount: "4", unit: "piece", phase: "tempering", stockId: null },
    { name: "Coriander", amount: "2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Cumin", amount: "1", unit: "tsp", phase: "powder", stockId: null },
    { name: "Chilli powder", amount: "1", unit: "tsp", phase: "powder", stockId: null },
    { name: "Turmeric", amount: "1/2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Black pepper", amount: "1/2", unit: "tsp", phase: "powder", stockId: null },
    { name: "Garam masala", amount: "1", unit: "tsp", phase: "finishing", stockId: null },
  ],
  ingredients: [
    { name: "Minced lamb", grams: "500", countsForSalt: true },
    { name: "Onion", grams: "225", countsForSalt: true },
    { name: "Tomato", grams: "180", countsForSalt: true },
    { name: "Peas", grams: "120", countsForSalt: true },
    { name: "Garlic", grams: "20", countsForSalt: true },
    { name: "Ginger", grams: "20", countsForSalt: true },
    { name: "Green chilli", grams: "5", countsForSalt: true },
    { name: "Water", grams: "120", countsForSalt: true },
    { name: "Oil", grams: "25", countsForSalt: false },
  ],
  steps: [
    { text: "Heat the oil and fry the tempering spices until fragrant.", minutes: 1 },
    { text: "Fry the finely chopped onion until brown at the edges.", minutes: 10 },
    { text: "Add the minced garlic, ginger and green chilli.", minutes: 1 },
    { text: "Add the lamb and brown it, breaking up any lumps.", minutes: 7 },
    { text: "Stir in the powder spices, chopped tomato and salt.", minutes: 5 },
    { text: "Add the water, cover and cook on low heat.", minutes: 15 },
    {
      text: "Add the peas and cook uncovered until almost dry, then stir in the garam masala.",
      minutes: 5,
    },
  ],
};
