/** Counts Unicode code points, as zod's length checks do. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
