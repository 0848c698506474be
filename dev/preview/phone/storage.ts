import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {RowStorage} from '../../../services/rowStorage';
import {requireSpace, type FakeDisk} from '../../fakes/disk';

export function createBrowserStorage(disk: FakeDisk): RowStorage {
  const table = createStore('ingle-records', 'rows');
  return {
    getAllKeys: () => keys<string>(table),
    async getMany(wanted): Promise<Record<string, string | null>> {
      const rows = await getMany<string>(wanted, table);
      return Object.fromEntries(
        wanted.map((key, index) => [key, rows[index] ?? null]),
      );
    },
    async setMany(rows): Promise<void> {
      requireSpace(disk);
      await setMany(Object.entries(rows), table);
    },
    removeMany: unwanted => delMany(unwanted, table),
  };
}
