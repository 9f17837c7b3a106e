import { importRecipe } from "./import-recipe";

const importLine = (line, stock = []) =>
  importRecipe(`Ingredients\n${line}`, stock).review.entries[1];

describe("a spice line", () => {
  test.each([
    ["- 1 ½ tsp cumin", "Cumin", "3/2", "tsp"],
    ["▢ 1-1/2 teaspoons ground cumin", "Cumin", "3/2", "tsp"],
    ["1,5 tsp cumin", "Cumin", "3/2", "tsp"],
    ["Cumin – 1.5 TSP", "Cumin", "3/2", "tsp"],
    ["1½\u00A0tsp\u00A0cumin powder", "Cumin", "3/2", "tsp"],
    ["One and a half teaspoons cumin", "Cumin", "3/2", "tsp"],
    ["２ tsp cumin (whole)", "Cumin seeds", "2", "tsp"],
    ["1. .5 tsp crushed red pepper", "Chilli flakes", "1/2", "tsp"],
    ["⅓ tsp cardamom", "Ground cardamom", "1/3", "tsp"],
    ["1 tsp (3 g) haldi", "Turmeric", "1", "tsp"],
    ["a pinch of hing", "Asafoetida", "1", "pinch"],
    ["Hing - a pinch", "Asafoetida", "1", "pinch"],
    ["3 cloves", "Cloves", "3", "piece"],
    ["1 star anise", "Star anise", "1", "piece"],
    ["2 inch cinnamon", "Cinnamon stick", "1", "piece"],
    ["1T coriander seeds", "Coriander seeds", "1", "tbsp"],
    ["1t ground coriander", "Coriander", "1", "tsp"],
    ["10 ml paprika", "Paprika", "2", "tsp"],
    ["1 tsp ancho chile powder", "Ancho chile powder", "1", "tsp"],
    ["1 tsp goda masala", "Goda masala", "1", "tsp"],
    ["JEERA | जीरा 1 TSP", "Cumin seeds", "1", "tsp"],
    ["Coriander powder - 1.1/2 tsp", "Coriander", "3/2", "tsp"],
    ["1 n half tsp dhania powder", "Coriander", "3/2", "tsp"],
    ["three quarters of a teaspoon of cumin", "Cumin", "3/4", "tsp"],
    ["1 tsp or more chilli powder", "Chilli powder", "1", "tsp"],
    ['Cinnamon 1" 2 pcs', "Cinnamon stick", "2", "piece"],
    ["[10/01/27, 6:40 pm] Mum: 1 tsp jeera", "Cumin seeds", "1", "tsp"],
  ])("reads %j as %s, %s %s", (line, name, amount, unit) => {
    expect(importLine(line)).toMatchObject({ kind: "spice", line: { name, amount, unit } });
  });

  test("takes the name that the spice has in stock", () => {
    const stock = [{ id: "7", name: "Haldi", inStock: true }];
    expect(importLine("1 tsp ground turmeric", stock).line).toMatchObject({
      name: "Haldi",
      stockId: "7",
    });
  });

  test("does not take the stock name of another form", () => {
    const stock = [{ id: "7", name: "Jeera", inStock: true }];
    expect(importLine("1 tsp ground cumin", stock).line).toMatchObject({
      name: "Cumin",
      stockId: null,
    });
  });
});

describe("an ingredient line", () => {
  test.each([
    ["3 cloves garlic", "Garlic", "12"],
    ["2 tbsp fresh coriander", "Fresh coriander", "4"],
    ["300g/10½oz onions, sliced", "Onions", "300"],
    ["1 x 400g tin tomatoes", "Tomatoes", "400"],
    ["2 (14-ounce) cans coconut milk", "Coconut milk", "794"],
    ["2 cans (15 oz) kidney beans, drained", "Kidney beans", "850"],
    ["Paneer – 200 gm", "Paneer", "200"],
    ["500g or 1lb of boneless, skinless chicken", "Boneless skinless chicken", "500"],
    ["2 medium (320 g) onions", "Onions", "320"],
    ["2 onions (200 g)", "Onions", "200"],
    ["4 (6-ounce) salmon fillets", "Salmon fillets", "680"],
    ["Green chilli 2 no", "Green chilli", "10"],
    ["Chicken (1 inch cubes) - 500 g", "Chicken", "500"],
    ["Tomatoes (400 g tin) - 2", "Tomatoes", "800"],
    ["1 cup 240 ml water", "Water", "240"],
    ["100 g butter without salt", "Butter", "100"],
    ["6 cloves, garlic", "Garlic", "24"],
    ["4 lamb chops (100 g each)", "Lamb chops", "400"],
    ["1 cup (190 g) toor dal", "Toor dal", "190"],
    ["1 cup yogurt or 100 g cream", "Yogurt", "245"],
    ["1 tbsp cornflour, mixed with 50 ml water", "Cornflour", "8"],
    ["1 cup chicken or vegetable stock", "Chicken stock", "240"],
    ["1 large onion finely chopped", "Onion", "225"],
    ["1 (2-inch) piece ginger", "Ginger", "20"],
    ["Juice of half a lime", "Lime juice", "15"],
    ["1 red pepper", "Red pepper", "150"],
    ["2 green chillies 🌶️", "Green chillies", "10"],
    ["Fresh coriander, to garnish", "Fresh coriander", "0"],
    ["naan breads or cooked rice, to serve", "Naan breads", "0"],
    ["twenty-five grams butter", "Butter", "25"],
    ["two hundred and fifty grams paneer", "Paneer", "250"],
    ["two and a quarter cups water", "Water", "540"],
    ["1 n 1/2 cup water", "Water", "360"],
    ["Onion (big) - 2", "Onion", "450"],
    ["2 onions, large", "Onions", "450"],
    ["ONION | प्याज़ 2 MEDIUM SIZED (SLICED)", "Onion", "300"],
    ["200 g पनीर", "पनीर", "200"],
    ["zest and juice 1 lime", "Lime juice", "30"],
  ])("reads %j as %s, %s g", (line, name, grams) => {
    expect(importLine(line)).toMatchObject({ kind: "ingredient", line: { name, grams } });
  });

  test("marks an estimated weight", () => {
    expect(importLine("Two onions").estimateText).toBe("2 onions ≈ 300 g");
  });

  test("does not count oil toward salt", () => {
    expect(importLine("2 tbsp mustard oil").line.countsForSalt).toBe(false);
  });
});

describe("a doubtful line", () => {
  test.each([
    ["½–1 tsp chilli", "amountRange"],
    ["1/2-3/4 tsp chilli", "amountRange"],
    ["750 g to 1 kg lamb", "amountRange"],
    ["1 (or 2) onions", "amountRange"],
    ["1 (3- to 4-pound) chicken", "amountRange"],
    ["4.2 onions", "ambiguousAmount"],
    ["3.1 tsp turmeric", "ambiguousAmount"],
    ["3.1/2 tsp turmeric", "ambiguousAmount"],
    ["1 tsp cumin (x2)", "ambiguousAmount"],
    ["2/3 bay leaves", "ambiguousAmount"],
    ["1/2 green chillies", "ambiguousAmount"],
    ["200/250 g paneer", "ambiguousAmount"],
    ["1,000 g potatoes", "ambiguousAmount"],
    ["1.000 g potatoes", "ambiguousAmount"],
    ["1 lb 2 oz lamb", "ambiguousAmount"],
    ["1 kg 200 g chicken", "ambiguousAmount"],
    ["1 tbsp 1 tsp cumin", "ambiguousAmount"],
    ["1 tbsp + 1 tsp cumin", "ambiguousAmount"],
    ["Potato 2 (200 g)", "ambiguousAmount"],
    ["3 (250 g) potatoes", "ambiguousAmount"],
    ["4 lamb shanks (400 g)", "ambiguousAmount"],
    ["120 g lamb per person", "amountPerServing"],
    ["pepper to taste", "missingAmount"],
    ["Salt and pepper", "missingAmount"],
    ["Rice, soaked for 30 minutes", "missingAmount"],
    ["Onion, cut into 4", "missingAmount"],
    ["1 heaped tsp turmeric", "impreciseMeasure"],
    ["a handful of spinach", "impreciseMeasure"],
    ["15 shallots", "impreciseMeasure"],
    ["10 small onions", "impreciseMeasure"],
    ["1 tsp jeera 1 tsp rai", "multipleItems"],
    ["Turmeric 1/2 tsp chilli powder 1 tsp", "multipleItems"],
    ["1 each red and green bell pepper", "multipleItems"],
    ["1 tsp each cumin and coriander", "multipleItems"],
    ["1 tsp salt, 1 tsp turmeric", "multipleItems"],
    ["2 turmeric", "unknownUnit"],
    ["1 cup jackfruit", "unknownWeight"],
    ["1 head garlic", "unknownWeight"],
    ["1 whole garlic", "unknownWeight"],
    ["1 tsp baking soda", "unknownName"],
    ["60 kg onions", "outOfRange"],
    ["0 tsp cumin", "outOfRange"],
  ])("flags %j as %s", (line, reason) => {
    expect(importLine(line)).toMatchObject({ kind: "doubtful", reason, sourceText: line });
  });

  test("prefills the spice sheet with what was understood", () => {
    expect(importLine("½–1 tsp chilli").draft).toEqual({
      target: "spice",
      values: { name: "Chilli powder", amount: "½", unit: "tsp", phase: "powder", stockId: null },
    });
  });

  test("prefills the ingredient sheet with what was understood", () => {
    expect(importLine("2 to 3 tbsp oil").draft).toEqual({
      target: "ingredient",
      values: { name: "Oil", amount: "2", unit: "tbsp", grams: "", countsForSalt: false },
    });
  });
});

test.each(["Salt", "½ to 1 tsp fine sea salt", "salt, to taste"])("does not import %j", (line) => {
  expect(importLine(line)).toMatchObject({ kind: "notImported", reason: "salt" });
});
