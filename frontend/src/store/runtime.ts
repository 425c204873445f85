import type { Language } from '@graat/domain';
import { createSession, type Session } from '../features/session/store/session.ts';
import type { Services } from '../services/services.ts';
import { openDisk, type Disk } from './disk.ts';
import { createStore, type AppStore } from './store.ts';

export interface Core {
  services: Services;
  store: AppStore;
  disk: Disk;
  language(): Language;
  /** The server's time, as well as the phone knows it. */
  now(): number;
}

/** The app without its screens. */
export interface Runtime extends Core {
  session: Session;
}

export function createRuntime(services: Services): Runtime {
  const language = (): Language => store.getState().session.language ?? services.language;
  const store: AppStore = createStore({ api: () => session.api(), language });
  const core: Core = {
    services,
    store,
    disk: openDisk(services.storage),
    language,
    now: () => services.clock() + store.getState().session.clockOffset,
  };
  const session = createSession(core);
  return { ...core, session };
}
