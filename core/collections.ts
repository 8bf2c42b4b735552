export function groupBy<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Keeps the first item for each key. */
export function uniqueBy<Item>(items: Iterable<Item>, getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem);
}

/** Compares by code unit, so the order does not depend on the machine's locale. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}
