import type { z } from "zod";
import type { spiceStockSchema } from "../schemas/stock";

export type SpiceStock = z.infer<typeof spiceStockSchema>;
