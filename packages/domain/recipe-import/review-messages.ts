import { MAX_LINE_COUNT, MAX_SERVINGS, MIN_SERVINGS } from "../model/recipe";
import type { DoubtReason, OmissionReason, ServingsDoubt } from "./review";

export const DOUBT_MESSAGES: Record<DoubtReason, string> = {
  missingAmount: "No amount is given",
  amountRange: "Choose one amount",
  amountPerServing: "This is for one serving, so enter the total",
  ambiguousAmount: "The amount can be read in more than one way",
  impreciseMeasure: "This is a rough measure, so check the amount",
  multipleItems: "This line lists more than one thing",
  unknownUnit: "Check the amount and unit",
  unknownWeight: "Enter the weight in grams",
  unknownName: "Check what this is",
  outOfRange: "The amount is too large or too small",
};

export const OMISSION_MESSAGES: Record<OmissionReason, string> = {
  salt: "Dabba calculates salt from the ingredient weights",
  extraText: "Not an ingredient or a step",
  listFull: `A list holds up to ${MAX_LINE_COUNT} lines`,
};

export const SERVINGS_DOUBT_MESSAGES: Record<ServingsDoubt, string> = {
  missing: "The recipe doesn't say how many it serves",
  range: "The recipe gives a range, so choose one number",
  outOfRange: `A blend serves ${MIN_SERVINGS} to ${MAX_SERVINGS}, and this recipe doesn't`,
};
