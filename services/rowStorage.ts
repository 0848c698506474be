/** The part of AsyncStorage that the app uses. Each call is one transaction. */
export interface RowStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (rows: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}
