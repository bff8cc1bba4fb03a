interface BatchLimits<Item> {
  maxCount: number;
  maxBytes: number;
  getBytes: (item: Item) => number;
}

/** Splits `items` in order. An item larger than `maxBytes` gets a batch of its own. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  { maxCount, maxBytes, getBytes }: BatchLimits<Item>,
): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const itemBytes = getBytes(item);
    if (batch !== undefined && batch.length < maxCount && batchBytes + itemBytes <= maxBytes) {
      batch.push(item);
      batchBytes += itemBytes;
    } else {
      batches.push([item]);
      batchBytes = itemBytes;
    }
  }
  return batches;
}
