/** An item of `newerItems` replaces the one with the same `key`, at that index; the others are appended. */
export function upsertItems<Item>(items: Item[], newerItems: Item[], key: keyof Item): Item[] {
  return [...new Map([...items, ...newerItems].map((item) => [item[key], item])).values()];
}
