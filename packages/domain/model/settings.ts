import { z } from "zod";

export const APPEARANCES = ["system", "light", "dark"] as const;

export const MIN_AGED_DAYS = 30;
export const MAX_AGED_DAYS = 730;
export const DEFAULT_AGED_DAYS = 180;

/** A spice is aged once it has been open for more than this many days. */
export const agedDaysSchema = z
  .int(`Use a whole number from ${MIN_AGED_DAYS} to ${MAX_AGED_DAYS}`)
  .min(MIN_AGED_DAYS)
  .max(MAX_AGED_DAYS);

export type Appearance = (typeof APPEARANCES)[number];
