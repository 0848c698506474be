/** Each key is a variable in one SQL statement, and older Androids allow only 999. */
const BATCH_SIZE = 500;

export function inBatches<Item>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    batches.push(items.slice(start, start + BATCH_SIZE));
  }
  return batches;
}
