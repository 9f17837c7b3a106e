import { servingsSchema } from "@dabba/domain/schemas/recipe";

/** Returns undefined for a missing or invalid value, since a link can carry any text. */
export function parseServingsParam(param: string | undefined): number | undefined {
  return servingsSchema.safeParse(Number(param)).data;
}
