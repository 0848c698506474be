import {configureStore, type Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services';
import {createPersistence, persistConfig} from './persistence';
import {loadRecords} from './persistence/loadRecords';
import {createRowEngine} from './persistence/rowEngine';
import {createQueue} from './queue';
import {rootReducer, type RootState} from './slices';
import {launched} from './slices/launch';
import {recoverFromLastRun} from './workflows/recovery';
import type {AppDispatch, WorkflowContext} from './workflows/workflow';

export type {AppDispatch, RootState};
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Rejects when the records can't be loaded. Nothing has been written then, so it can be called again. */
export async function openStore(services: Services): Promise<AppStore> {
  await services.photoFiles.prepare();
  const {records, unreadableCount} = await loadRecords(services.storage);
  const engine = createRowEngine(services.storage, records);

  let persistor: Persistor;
  const context: WorkflowContext = {
    ...services,
    inTurn: createQueue(),
    persistence: createPersistence(engine, () => persistor),
    requestsInFlight: new Map(),
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig(engine), rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks walk the whole log on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await new Promise<void>(onRehydrated => {
    persistor = persistStore(store, null, onRehydrated);
  });

  store.dispatch(
    launched({regionUnits: services.regionUnits, unreadableCount}),
  );
  await store.dispatch(recoverFromLastRun());
  return store;
}
