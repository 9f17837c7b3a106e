import type { Page } from "@playwright/test";
import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

const RECIPE_TEXT = `Chana masala
A weeknight version from the store cupboard.

Ingredients
2 tbsp oil
2 onions, chopped
1 x 400g tin chickpeas
1 ½ tsp ground cumin
1 tsp haldi
½–1 tsp chilli
Salt to taste
A handful of sorrel

Method
1. Fry the onions for 10 minutes.
2. Add everything else and simmer for 20 minutes.`;

const NEW_BLEND = { dataSet: "sample", path: "/editor" } as const;
const COOKED_BLEND = { dataSet: "sample", path: "/editor?blendId=chicken-curry" } as const;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last();
}

async function openReview(page: Page) {
  await getButton(page, "Paste a recipe").click();
  await page.getByLabel("Recipe text").fill(RECIPE_TEXT);
  await getButton(page, "Read recipe").click();
  await page.getByText("To check").waitFor();
}

export const scenes: Scene[] = [
  { name: "empty", ...NEW_BLEND, open: (page) => getButton(page, "Save").waitFor() },
  { name: "filled", ...COOKED_BLEND, open: (page) => getButton(page, "Save").waitFor() },
  {
    name: "long",
    dataSet: "edge-cases",
    path: "/editor?blendId=long",
    open: (page) => getButton(page, "Save").waitFor(),
  },
  ...buildReadScenes(COOKED_BLEND, "this blend"),
  {
    name: "invalid",
    ...NEW_BLEND,
    async open(page) {
      await page.getByRole("textbox", { name: "Salt" }).fill("8");
      await getButton(page, "Save").click();
      await page.getByText("Enter a name").waitFor();
    },
  },
  {
    name: "improve",
    dataSet: "sample",
    path: "/editor?logId=chicken-curry-log-3",
    open: (page) => getButton(page, "Apply changes").waitFor(),
  },
  {
    name: "leaving",
    ...COOKED_BLEND,
    async open(page) {
      await getButton(page, "Increase base servings").click();
      await getButton(page, "Close").click();
      await page.getByText("Leave without saving?").waitFor();
    },
  },
  {
    name: "spice-sheet",
    ...COOKED_BLEND,
    async open(page) {
      await getButton(page, "Add spice to tempering").click();
      await page.getByRole("textbox", { name: "Spice" }).fill("c");
      await page.getByRole("radio", { name: "½", exact: true }).click();
    },
  },
  {
    name: "ingredient-sheet",
    ...NEW_BLEND,
    async open(page) {
      await getButton(page, "Add ingredient").click();
      await getButton(page, "Onion").click();
      await page.getByRole("textbox", { name: "Amount" }).fill("2");
      await page.getByText("2 onions ≈ 300 g").waitFor();
    },
  },
  {
    name: "step-sheet",
    ...COOKED_BLEND,
    async open(page) {
      await getButton(page, /^Step 1:/).click();
      await page.getByLabel("What to do").waitFor();
    },
  },
  {
    name: "paste",
    ...NEW_BLEND,
    async open(page) {
      await getButton(page, "Paste a recipe").click();
      await page.getByLabel("Recipe text").waitFor();
    },
  },
  { name: "review", ...NEW_BLEND, open: openReview },
  {
    name: "review-sheet",
    ...NEW_BLEND,
    async open(page) {
      await openReview(page);
      await getButton(page, "Fix ½–1 tsp chilli").click();
      await page.getByText("Fix this line").waitFor();
    },
  },
];
