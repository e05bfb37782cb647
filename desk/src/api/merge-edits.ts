/** The inputs of a three-way merge, which keeps what a colleague saved while a form was open. */
export interface Versions<Value> {
  /** When the form was opened. */
  initial: Value;
  /** In the form now. */
  edited: Value;
  /** On the server now. */
  current: Value;
}

/** Returns `current` with the fields that the form changed. */
export function mergeFields<Value extends object>({ initial, edited, current }: Versions<Value>): Value {
  const merged = { ...current };
  for (const field in edited) {
    if (edited[field] !== initial[field]) merged[field] = edited[field];
  }
  return merged;
}

/** Keeps the additions, removals and field changes of both sides. An item that the form added has no `id`. */
export function mergeLists<Item extends { id?: string }>({
  initial,
  edited,
  current,
}: Versions<Item[]>): Item[] {
  const initialById = indexById(initial);
  const currentById = indexById(current);
  const editedItems = edited.flatMap((item) => {
    const initialItem = initialById.get(item.id);
    const currentItem = currentById.get(item.id);
    if (!initialItem) return [item];
    return currentItem ? [mergeFields({ initial: initialItem, edited: item, current: currentItem })] : [];
  });
  const editedById = indexById(editedItems);
  const currentItems = current
    .map((item) => (initialById.has(item.id) ? editedById.get(item.id) : item))
    .filter((item) => item !== undefined);
  return isReordered(initial, edited)
    ? insertMissingItems(editedItems, currentItems)
    : insertMissingItems(currentItems, editedItems);
}

function indexById<Item extends { id?: string }>(items: Item[]): Map<string | undefined, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function isReordered(initial: { id?: string }[], edited: { id?: string }[]): boolean {
  const initialIds = initial.map(({ id }) => id);
  const keptIds = edited.map(({ id }) => id).filter((id) => initialIds.includes(id));
  return initialIds.filter((id) => keptIds.includes(id)).some((id, index) => id !== keptIds[index]);
}

/** Inserts each item that only `otherItems` has after its predecessor there. */
function insertMissingItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  const merged = [...items];
  let previousIndex = -1;
  for (const item of otherItems) {
    if (!merged.includes(item)) merged.splice(previousIndex + 1, 0, item);
    previousIndex = merged.indexOf(item);
  }
  return merged;
}
