import type { NamedRecipe } from "../model/recipe";
import { CHICKEN_CURRY } from "./chicken-curry";
import { KEEMA } from "./keema";
import { TADKA_DAL } from "./tadka-dal";
import { THREE_SPICE_CURRY } from "./three-spice-curry";

interface BlendTemplate {
  id: string;
  /** One sentence, shown under the name. */
  description: string;
  recipe: NamedRecipe;
}

/** Starter blends. Each lists its water, because salt is calculated from the ingredient weights. */
export const BLEND_TEMPLATES: BlendTemplate[] = [
  {
    id: "chicken-curry",
    description: "A North Indian home curry on browned onion, tomato and yogurt.",
    recipe: CHICKEN_CURRY,
  },
  {
    id: "tadka-dal",
    description: "Soft red lentils with spices sizzled in ghee.",
    recipe: TADKA_DAL,
  },
  {
    id: "keema",
    description: "Minced lamb and peas, cooked almost dry with warm whole spices.",
    recipe: KEEMA,
  },
  {
    id: "three-spice-curry",
    description:
      "A light chicken curry with no roux, made with only cumin, coriander and turmeric.",
    recipe: THREE_SPICE_CURRY,
  },
];
