export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the first item with the highest value, or undefined for an empty list. */
export function maxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  const values = items.map(getValue);
  return items[values.reduce((best, value, index) => (value > values[best] ? index : best), 0)];
}

export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function roundTo(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(decimalCount)) + 0;
}
