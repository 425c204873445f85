import { isEqual, noop } from 'es-toolkit';
import type { Core } from '../../../store/runtime.ts';
import { sessionChanged, type SessionState } from './session-slice.ts';

/** Changes a session value that outlives a restart. It still holds for now when storing it fails. */
export function remember<Key extends 'language' | 'clockOffset' | 'identity'>(
  { store, disk }: Core,
  key: Key,
  value: SessionState[Key],
): void {
  if (isEqual(store.getState().session[key], value)) return;
  store.dispatch(sessionChanged({ [key]: value }));
  disk.inTurn(() => disk.write(key, value)).catch(noop);
}
