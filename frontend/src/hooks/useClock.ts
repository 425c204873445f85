import { MINUTE_MS, dateIn, type IsoDate } from '@graat/domain';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { selectTimeZone } from '../features/sync/store/selectors.ts';
import { useAppSelector, useRuntime } from './useRuntime.ts';

export function useTimeZone(): string {
  return useAppSelector(selectTimeZone);
}

/** The server's time, in steps. Only the component that calls it redraws on a step. */
export function useNow(stepMs: number = MINUTE_MS): number {
  const { now } = useRuntime();
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, stepMs / 5);
      return () => clearInterval(timer);
    },
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(now() / stepMs) * stepMs);
}

export function useToday(): IsoDate {
  const now = useNow();
  const timeZone = useTimeZone();
  return useMemo(() => dateIn(now, timeZone), [now, timeZone]);
}
