import { configureStore } from '@reduxjs/toolkit';
import { createAppService } from '@/services/appService';
import storage, { storedDataChanged } from './slices/storageSlice';
import sync, { syncStatusChanged } from './slices/syncSlice';
import view from './slices/viewSlice';

/** SQLite is the truth. The store holds status, choices and small results, and no key. */
export function createAppStore(parts, build) {
  const app = createAppService({
    ...parts,
    onChange: () => store.dispatch(storedDataChanged()),
    onSyncStatus: status => store.dispatch(syncStatusChanged(status)),
  });
  const store = configureStore({
    reducer: { storage, sync, view, build: () => build },
    middleware: getDefault =>
      getDefault({ thunk: { extraArgument: { app, clock: parts.clock } } }),
    devTools: false,
  });
  return store;
}
