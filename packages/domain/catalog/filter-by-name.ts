import { getNameKey } from "../name-key";

export interface NamedItem {
  name: string;
  otherNames: string[];
}

/** Returns 0 for the best kind of match, a higher rank for weaker kinds, and -1 for no match. */
function getMatchRank({ name, otherNames }: NamedItem, queryKey: string): number {
  const nameKey = getNameKey(name);
  const otherKeys = otherNames.map(getNameKey);
  const hasWordPrefix = (key: string) => ` ${key}`.includes(` ${queryKey}`);
  const isPluralOfName = [`${nameKey}s`, `${nameKey}es`].includes(queryKey);
  return [
    nameKey.startsWith(queryKey) || otherKeys.includes(queryKey) || isPluralOfName,
    hasWordPrefix(nameKey),
    otherKeys.some(hasWordPrefix),
    nameKey.includes(queryKey),
  ].indexOf(true);
}

/** Returns the items that match `query`, best match first. Ties keep the order of `items`. */
export function filterByName<Item extends NamedItem>(items: Item[], query: string): Item[] {
  const queryKey = getNameKey(query);
  return items
    .map((item, index) => ({ item, index, rank: getMatchRank(item, queryKey) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ item }) => item);
}
