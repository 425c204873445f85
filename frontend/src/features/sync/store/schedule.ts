import type { Core } from '../../../store/runtime.ts';
import { sessionChanged } from '../../session/store/session-slice.ts';
import type { Sync } from './sync.ts';

const POLL_MS = 5000;
const LONGEST_WAIT_MS = 60_000;

/** Syncs now, on a timer with back-off, on reconnecting and on returning to the app, until it is stopped. */
export function keepInSync({ services, store }: Core, sync: Pick<Sync, 'run'>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let awake = true;

  async function round(): Promise<void> {
    failures = (await sync.run()) ? 0 : failures + 1;
    clearTimeout(timer);
    if (awake) {
      timer = setTimeout(round, failures ? Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS) : POLL_MS);
    }
  }

  function restart(): void {
    failures = 0;
    void round();
  }

  const watches = [
    services.watchConnected((connected) =>
      connected ? restart() : store.dispatch(sessionChanged({ reachable: false })),
    ),
    services.watchForeground((inFront) => {
      awake = inFront;
      if (inFront) restart();
    }),
  ];
  restart();
  return () => {
    awake = false;
    clearTimeout(timer);
    for (const stop of watches) stop();
  };
}
