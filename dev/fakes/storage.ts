import type {RowStorage} from '../../services/rowStorage';
import {requireSpace, type FakeDisk} from './disk';

/** Android's SQLite cursor can't read a row larger than this, though it can write one. */
const ROW_READ_LIMIT = 2 * 1024 * 1024;

export interface FakeStorage extends RowStorage {
  rows: Map<string, string>;
}

export function createFakeStorage(disk: FakeDisk): FakeStorage {
  const rows = new Map<string, string>();

  function read(key: string): string | null {
    const row = rows.get(key) ?? null;
    if (row !== null && row.length > ROW_READ_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return row;
  }

  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, read(key)])),
    async setMany(changed): Promise<void> {
      requireSpace(disk);
      Object.entries(changed).forEach(([key, row]) => rows.set(key, row));
    },
    async removeMany(keys): Promise<void> {
      keys.forEach(key => rows.delete(key));
    },
  };
}
