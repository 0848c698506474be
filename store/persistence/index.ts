import type {PersistConfig, Persistor} from 'redux-persist';
import type {RootState} from '../slices';
import type {RowEngine} from './rowEngine';
import {FORMAT_VERSION} from './rows';

/** How a workflow waits for storage. */
export interface Persistence {
  /** Writes now and never rejects. A change that fails stays in the state and goes with the next write. */
  flush: () => Promise<void>;
  /** Writes now, and rejects with the storage error unless every change is stored. */
  commit: () => Promise<void>;
  /** Like `commit`, but only a failure to remove a row rejects. */
  commitRemovals: () => Promise<void>;
  /** Removes every row, unreadable ones included. Empty the state first, or it is written back. */
  purge: () => Promise<void>;
}

/** redux-persist reads `deserialize`, though its types leave it out. */
type Config = PersistConfig<RootState> & {deserialize: boolean};

export function persistConfig(engine: RowEngine): Config {
  return {
    key: 'root',
    version: FORMAT_VERSION,
    storage: engine,
    whitelist: ['records'],
    serialize: false,
    deserialize: false,
    // By default it gives up after 5 s, and then stores an empty state.
    timeout: 0,
  };
}

/** The persistor is fetched late because it needs the store, whose workflows need this. */
export function createPersistence(
  engine: RowEngine,
  getPersistor: () => Persistor,
): Persistence {
  const flush = (): Promise<void> => getPersistor().flush();
  return {
    flush,
    commit: () => flush().then(engine.commit),
    commitRemovals: () => flush().then(engine.commitRemovals),
    purge: () => flush().then(getPersistor().purge),
  };
}
