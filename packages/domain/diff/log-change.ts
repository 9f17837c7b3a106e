import type { Amount } from "../model/amount";
import type { RatingAxis, RatingValue } from "../model/cook-log";
import type { Quantity, ScaledQuantity, SpicePhase } from "../model/recipe";

export interface ValueChange<Value> {
  previous: Value;
  current: Value;
}

export interface LineIdentity {
  target: "spice" | "ingredient";
  name: string;
  /** Set only if the two logs use this spice in more than one phase. */
  phase: SpicePhase | null;
}

type Direction = "increase" | "decrease";

/** A list of quantities has one total for each group of units that convert to one another. */
export type LineChange = LineIdentity &
  (
    | { kind: "line-added"; quantities: ScaledQuantity[] }
    | { kind: "line-removed" }
    | ({
        kind: "line-amount";
        direction: Direction;
        difference: Quantity;
      } & ValueChange<ScaledQuantity>)
    // The amounts cannot be subtracted: their units do not convert, or one has no measurable size.
    | ({ kind: "line-replaced" } & ValueChange<ScaledQuantity[]>)
    // The exact amounts differ, but both round to `quantity` at `servings`.
    | {
        kind: "line-below-rounding";
        direction: Direction;
        quantity: ScaledQuantity;
        servings: number;
      }
  );

export type LogChange =
  | ({ kind: "servings" } & ValueChange<number>)
  | LineChange
  | { kind: "salt"; grams: ValueChange<Amount>; percent: ValueChange<Amount> | null }
  // `stepNumber` starts at 1. It refers to the current log, except for a removed step.
  | { kind: "step-added"; stepNumber: number; text: string }
  | { kind: "step-removed"; stepNumber: number; text: string }
  | ({ kind: "step-minutes"; stepNumber: number } & ValueChange<number | null>)
  | { kind: "step-order" }
  | ({ kind: "rating"; axis: RatingAxis } & ValueChange<RatingValue>);

export interface LogDiff {
  /** The changes at equal servings: servings, spices, ingredients, salt, steps, then ratings. */
  changes: LogChange[];
  /** The spice and ingredient changes without rescaling. Empty unless the servings differ. */
  measuredChanges: LogChange[];
}
