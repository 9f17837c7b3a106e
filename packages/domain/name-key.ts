/** Returns the key by which names match in stock, chart, ratio, diff and search. */
export function getNameKey(name: string): string {
  return name.normalize("NFKC").trim().replace(/\s+/g, " ").toUpperCase().toLowerCase();
}
