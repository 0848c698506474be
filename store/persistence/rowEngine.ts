import type {RowStorage} from '../../services/rowStorage';
import {createQueue} from '../queue';
import type {Records} from '../slices/records';
import {inBatches} from './batches';
import {keyOf, serialize, type StoredRecord} from './rows';

interface PersistedState {
  records: Records;
}

export interface RowEngine {
  getItem: () => Promise<PersistedState>;
  /** Never rejects. Whatever fails to be written goes with the next write. */
  setItem: (key: string, state: PersistedState) => Promise<void>;
  /** Removes every row, unreadable ones included. */
  removeItem: () => Promise<void>;
  /** Rejects unless storage now matches the last state that was set. */
  commit: () => Promise<void>;
  /** The same for removed records alone, so that a full disk can't fail it. */
  commitRemovals: () => Promise<void>;
}

interface Difference {
  changed: StoredRecord[];
  removed: StoredRecord[];
}

function allOf({analyses, entries, settings}: Records): Set<StoredRecord> {
  return new Set([
    ...Object.values(analyses),
    ...Object.values(entries),
    ...(settings ? [settings] : []),
  ]);
}

/** Records are never changed in place, so a new object is a changed record. */
function compare(
  stored: Set<StoredRecord>,
  wanted: Set<StoredRecord>,
): Difference {
  const changed = [...wanted].filter(record => !stored.has(record));
  const changedKeys = new Set(changed.map(keyOf));
  const removed = [...stored].filter(
    record => !wanted.has(record) && !changedKeys.has(keyOf(record)),
  );
  return {changed, removed};
}

/** Removed in this order, no entry is ever left without its analysis. */
function entryJustBeforeItsAnalysis(a: StoredRecord, b: StoredRecord): number {
  return keyOf(a) > keyOf(b) ? -1 : 1;
}

/**
 * Storage for redux-persist with one row for each record, since Android can't
 * read a row over 2 MB. It starts from what was loaded, so there is no engine
 * to write after a failed load, and rows that did not load are left alone.
 */
export function createRowEngine(
  storage: RowStorage,
  loaded: Records,
): RowEngine {
  const inTurn = createQueue();
  let stored = allOf(loaded);
  let latest = loaded;

  async function remove(records: StoredRecord[]): Promise<void> {
    for (const batch of inBatches(records.sort(entryJustBeforeItsAnalysis))) {
      await storage.removeMany(batch.map(keyOf));
      batch.forEach(record => stored.delete(record));
    }
  }

  async function write(): Promise<void> {
    const wanted = allOf(latest);
    const {changed, removed} = compare(stored, wanted);
    await remove(removed);
    if (changed.length > 0) {
      await storage.setMany(serialize(changed));
      stored = wanted;
    }
  }

  async function removeEveryRow(): Promise<void> {
    await remove([...stored]);
    for (const unreadableKeys of inBatches(await storage.getAllKeys())) {
      await storage.removeMany(unreadableKeys);
    }
  }

  return {
    getItem: async () => ({records: loaded}),
    setItem: async (_key, {records}): Promise<void> => {
      latest = records;
      await Promise.allSettled([inTurn(write)]);
    },
    removeItem: () => inTurn(removeEveryRow),
    commit: () => inTurn(write),
    commitRemovals: () =>
      inTurn(() => remove(compare(stored, allOf(latest)).removed)),
  };
}
