import { CompareIllustration } from "./illustrations/compare-illustration";
import { CookIllustration } from "./illustrations/cook-illustration";
import { CreateIllustration } from "./illustrations/create-illustration";
import { ImproveIllustration } from "./illustrations/improve-illustration";
import { RateIllustration } from "./illustrations/rate-illustration";

export const GUIDE_CARDS = [
  {
    title: "Write your blend",
    message: "Start with the curry you make now. Dabba draws its spices and works out their ratio.",
    Illustration: CreateIllustration,
  },
  {
    title: "Cook for any table",
    message:
      "Change the servings and the spices and salt follow. Each cook is logged as you made it.",
    Illustration: CookIllustration,
  },
  {
    title: "Rate the result",
    message: "Score heat, aroma and five more, or only what you noticed. Add a photo and a note.",
    Illustration: RateIllustration,
  },
  {
    title: "See what changed",
    message:
      "Each cook is set beside the last one, so you know which half teaspoon made the difference.",
    Illustration: CompareIllustration,
  },
  {
    title: "Make it better",
    message: "Turn any log into your next version. The earlier ones stay just as you cooked them.",
    Illustration: ImproveIllustration,
  },
];
