import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { sessionSlice } from '../features/session/store/session-slice.ts';
import { memorySlice } from '../features/sync/store/memory-slice.ts';
import { queueSlice } from '../features/sync/store/queue-slice.ts';
import { recordsSlice } from '../features/sync/store/records-slice.ts';
import { remote, type RemoteAccess } from './remote.ts';

const reducer = combineSlices(sessionSlice, recordsSlice, queueSlice, memorySlice, remote);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<RootState>;

export function createStore(extraArgument: RemoteAccess): AppStore {
  return configureStore({
    reducer,
    // The two checks walk thousands of records on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
        remote.middleware,
      ),
  });
}
