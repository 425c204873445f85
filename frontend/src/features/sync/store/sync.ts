import { Unreachable, type Api } from '@graat/domain';
import { noop } from 'es-toolkit';
import type { Core } from '../../../store/runtime.ts';
import { openCache } from './cache.ts';
import { memoryChanged, type Memory } from './memory-slice.ts';
import { pull } from './pull.ts';
import { push } from './push.ts';
import { queueChanged } from './queue-slice.ts';
import { openQueue, type Queue } from './queue.ts';
import { recordsChanged } from './records-slice.ts';

export interface Sync {
  /** Resolves once the writes are stored and on screen. Sending follows by itself. */
  save: Queue['add'];
  dismissSetAside(): Promise<void>;
  memorize(memory: Partial<Memory>): void;
  /** Reads what has changed on the server. */
  pull(): Promise<void>;
  /** Sends the queue and then pulls. Says whether both got through. */
  run(): Promise<boolean>;
}

/** Runs work one at a time. Calls that come while it runs share one more run, which starts after them. */
function coalesced<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  return () => {
    waiting ??= last.catch(noop).then(() => {
      waiting = undefined;
      return work();
    });
    last = waiting;
    return waiting;
  };
}

/** The core as one sign-in sees it: after that has ended, its late replies reach neither screen nor storage. */
function whileSignedIn(core: Core, isSignedIn: () => boolean): Core {
  const { store, disk } = core;
  return {
    ...core,
    store: { ...store, dispatch: (action) => (isSignedIn() ? store.dispatch(action) : action) },
    disk: {
      ...disk,
      inTurn: (work) => (isSignedIn() ? disk.inTurn(work) : Promise.reject(new Error('Signed out.'))),
    },
  };
}

export async function openSync(
  shared: Core,
  api: Api,
  memberId: string,
  isSignedIn: () => boolean,
): Promise<Sync> {
  const core = whileSignedIn(shared, isSignedIn);
  const { store, disk } = core;
  const cache = await disk.inTurn(() => openCache(disk));
  const queue = await openQueue(core, memberId, {
    onChange: (changed) => store.dispatch(queueChanged(changed)),
    makeRoom: cache.makeRoom,
  });
  store.dispatch(recordsChanged(cache.records));
  store.dispatch(memoryChanged(cache.memory));

  const pullNow = coalesced(() => pull(core, api, queue, cache));
  const run = coalesced(async () => {
    const obstacle = await push(core, api, queue).catch((error: unknown) => error);
    if (obstacle instanceof Unreachable || !isSignedIn()) return false;
    return pullNow().then(
      () => !obstacle,
      () => false,
    );
  });

  return {
    save: (writes, replacing) => queue.add(writes, replacing).then(() => void run()),
    dismissSetAside: () => queue.change(() => ({ setAside: false })),
    memorize(memory) {
      store.dispatch(memoryChanged(memory));
      disk.inTurn(() => cache.saveMemory(memory)).catch(noop);
    },
    pull: pullNow,
    run,
  };
}
