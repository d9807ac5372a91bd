/** Lists each item under every key that `getKeys` returns for it, in the order of `items`. */
export function groupItems<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => Iterable<string>,
): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const keyItems = itemsByKey.get(key);
      if (keyItems) keyItems.push(item);
      else itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}
