import type { IsoDate } from '@graat/domain';
import { useEffect, useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime.ts';
import { keepInSync } from '../store/schedule.ts';
import type { Sync } from '../store/sync.ts';

/** The queue and cache of the member under whom a screen was opened. */
export function useSync(): Sync {
  const [sync] = useState(useRuntime().session.sync);
  if (!sync) throw new Error('No member is signed in.');
  return sync;
}

export function useKeepInSync(): void {
  const runtime = useRuntime();
  const sync = useSync();
  useEffect(() => keepInSync(runtime, sync), [runtime, sync]);
}

/** The first day whose batches and hours are all on the phone. */
export function useRecentFrom(): IsoDate {
  return useAppSelector(({ records }) => records.recentFrom);
}

export function useReachable(): boolean {
  return useAppSelector(({ session }) => session.reachable);
}
