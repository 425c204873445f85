import { shallowEqual } from 'react-redux';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime.ts';
import { madeAt } from '../store/mend-times.ts';
import type { Failed, Queued } from '../store/writes.ts';
import { useSync } from './useSync.ts';

interface SyncStatus {
  reachable: boolean;
  unsynced: number;
  failed: number;
  setAside: boolean;
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector(
    ({ session, queue }) => ({
      reachable: session.reachable,
      unsynced: queue.items.filter(({ sent }) => !sent).length,
      failed: queue.failed.length,
      setAside: queue.setAside,
    }),
    shallowEqual,
  );
}

interface QueueControls {
  waiting: Queued[];
  failed: Failed[];
  /** Queues a failed write again. An edit counts as made now; a clock time stays what it was. */
  retry(item: Failed): Promise<void>;
  discard(item: Failed): Promise<void>;
}

export function useQueue(): QueueControls {
  const { now } = useRuntime();
  const { save } = useSync();
  const { items, failed } = useAppSelector(({ queue }) => queue);
  return {
    waiting: items.filter(({ sent }) => !sent),
    failed,
    retry: ({ key, write }) => save(['id' in write ? madeAt(write, now()) : write], key),
    discard: ({ key }) => save([], key),
  };
}
