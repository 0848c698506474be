import type {RowStorage} from '../../services/rowStorage';
import {createQueue} from '../queue';
import type {Records} from '../slices/records';
import {inBatches} from './batches';
import {serialize, withKeys, type KeyedRecord} from './rows';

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

function keyed({analyses, entries, settings}: Records): KeyedRecord[] {
  return withKeys({
    analyses: Object.values(analyses),
    entries: Object.values(entries),
    settings,
  });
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
  const stored = new Map(keyed(loaded));
  let latest = loaded;

  async function removeRows(keys: string[]): Promise<void> {
    // This order puts each entry just before its analysis, so stopping between
    // two batches leaves no entry without one.
    for (const batch of inBatches([...keys].sort().reverse())) {
      await storage.removeMany(batch);
      batch.forEach(key => stored.delete(key));
    }
  }

  async function removeAllBut(wanted: KeyedRecord[]): Promise<void> {
    const wantedKeys = new Set(wanted.map(([key]) => key));
    await removeRows([...stored.keys()].filter(key => !wantedKeys.has(key)));
  }

  async function writeChanged(wanted: KeyedRecord[]): Promise<void> {
    const changed = wanted.filter(
      ([key, record]) => stored.get(key) !== record,
    );
    if (changed.length > 0) {
      await storage.setMany(serialize(changed));
      changed.forEach(([key, record]) => stored.set(key, record));
    }
  }

  function commit(): Promise<void> {
    return inTurn(async () => {
      const wanted = keyed(latest);
      await removeAllBut(wanted);
      await writeChanged(wanted);
    });
  }

  return {
    getItem: async () => ({records: loaded}),
    setItem: async (_key, {records}): Promise<void> => {
      latest = records;
      await Promise.allSettled([commit()]);
    },
    removeItem: () =>
      inTurn(async () => removeRows(await storage.getAllKeys())),
    commit,
    commitRemovals: () => inTurn(() => removeAllBut(keyed(latest))),
  };
}
