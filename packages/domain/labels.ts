import type { ComparisonResult, RatingAxis, RatingValue } from "./model/cook-log";
import type { SpicePhase } from "./model/recipe";

export const PHASE_LABELS: Record<SpicePhase, string> = {
  tempering: "Tempering",
  powder: "Powder",
  finishing: "Finishing",
};

export const AXIS_LABELS: Record<RatingAxis, string> = {
  heat: "Heat",
  sourness: "Sourness",
  sweetness: "Sweetness",
  saltiness: "Saltiness",
  richness: "Richness",
  aroma: "Aroma",
  thickness: "Thickness",
};

export const HEAT_LABELS: Record<RatingValue, string> = {
  1: "Mild",
  2: "Mild-medium",
  3: "Medium",
  4: "Hot",
  5: "Very hot",
};

export const COMPARISON_LABELS: Record<ComparisonResult, string> = {
  worse: "Worse",
  same: "Same",
  better: "Better",
};
