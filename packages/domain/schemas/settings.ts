import { z } from "zod";
import { MAX_AGED_DAYS, MIN_AGED_DAYS } from "../model/settings";

/** A spice is aged once it has been open for more than this many days. */
export const agedDaysSchema = z
  .int(`Use a whole number from ${MIN_AGED_DAYS} to ${MAX_AGED_DAYS}`)
  .min(MIN_AGED_DAYS)
  .max(MAX_AGED_DAYS);
