/** Each key is a variable in one SQL statement, and older Androids allow only 999. */
const BATCH_SIZE = 500;

export function inBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    batches.push(keys.slice(start, start + BATCH_SIZE));
  }
  return batches;
}
