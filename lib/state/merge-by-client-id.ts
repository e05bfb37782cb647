/** An item of `newerItems` replaces the one with its clientId, at that index; the others are appended. */
export function mergeByClientId<Item extends { clientId: string }>(
  items: Item[],
  newerItems: Item[],
): Item[] {
  return [...new Map([...items, ...newerItems].map((item) => [item.clientId, item])).values()];
}
