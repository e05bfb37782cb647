/** Halves `items`, keeping the first and the last. */
export function dropAlternateItems<Item>(items: Item[]): Item[] {
  return items.filter((_item, index) => index % 2 === 0 || index === items.length - 1);
}
