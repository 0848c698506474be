export interface PhotoLibrary {
  /** Resolves with up to `limit` temporary URIs, or none if the user cancels. */
  pick: (limit: number) => Promise<string[]>;
}

/** The app's own photo folder. Records refer to a photo by its name there. */
export interface PhotoFiles {
  /** Runs at launch, before storage is read: makes the folders and keeps them out of cloud backup. */
  prepare: () => Promise<void>;
  /**
   * Keeps an upright, resized copy without metadata under a new name, which it
   * resolves with. The temporary source is removed either way.
   */
  add: (temporaryUri: string) => Promise<string>;
  uriOf: (name: string) => string;
  list: () => Promise<string[]>;
  /** A file that is already gone counts as removed. */
  remove: (names: string[]) => Promise<void>;
  /** Removes the full-size copies that the camera and the picker leave behind. */
  clearTemporary: () => Promise<void>;
  isDiskFull: () => Promise<boolean>;
}
