import { configureStore } from '@reduxjs/toolkit';
import { createAppService } from '@/services/app';
import { createChangePacer } from './changePacer';
import storage, {
  refreshOverview,
  storedDataChanged,
  upgradeBegan,
} from './slices/storageSlice';
import sync, { syncStatusChanged } from './slices/syncSlice';
import view from './slices/viewSlice';

/** SQLite is the truth. The store holds status, choices and small results, and no key. */
export function createAppStore(parts, build) {
  const pacer = createChangePacer(() => store.dispatch(storedDataChanged()));
  const app = createAppService({
    ...parts,
    // A change with no tables is the keychain's.
    onChange: (tables, writer) =>
      tables
        ? pacer.written(tables, writer)
        : store.dispatch(refreshOverview()),
    onUpgrade: () => store.dispatch(upgradeBegan()),
    onSyncStatus(status) {
      store.dispatch(syncStatusChanged(status));
      pacer.setSyncing(store.getState().sync.running);
    },
  });
  const store = configureStore({
    reducer: { storage, sync, view, build: () => build },
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: { app } },
        // The state is small, so a slow check would only show that the machine is busy.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
    devTools: false,
  });
  return { store, app: { ...app, clock: parts.clock } };
}
