import { z } from "zod";
import { agedDaysSchema } from "../schemas/settings";
import { createIntegerFieldSchema } from "./amount-field";

export const agedDaysFormSchema = z.object({ agedDays: createIntegerFieldSchema(agedDaysSchema) });
