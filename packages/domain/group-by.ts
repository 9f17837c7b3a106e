type NonEmptyArray<Item> = [Item, ...Item[]];

/** Groups in order of first occurrence, like `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
