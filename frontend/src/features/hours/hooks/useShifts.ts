import { addDays, isFlagged, isWithin, workDate, type IsoDate, type Period } from '@graat/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useNow, useTimeZone } from '../../../hooks/useClock.ts';
import { useRemote, type Remote } from '../../../hooks/useRemote.ts';
import { useAppSelector } from '../../../hooks/useRuntime.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { useRecentFrom, useSync } from '../../sync/hooks/useSync.ts';
import { selectQueuedClocking } from '../../sync/store/selectors.ts';
import { selectOwnShifts, selectShifts, withQueuedShifts, type ShownShift } from '../store/selectors.ts';

export type ShiftFilter = Period & { locationId?: string; memberId?: string };
type RemoteShifts = Remote<ShownShift[]> & { readAt: number | undefined };

/** The recent entries, with this phone's unsent clocking, oldest first. */
export function useShifts(): ShownShift[] {
  return useAppSelector(selectShifts);
}

export function useOwnShifts(): ShownShift[] {
  return useAppSelector(selectOwnShifts);
}

/** The date that the member is working on. */
export function useWorkDate(): IsoDate {
  const open = useOwnShifts().find(({ end }) => end === null);
  return workDate(open, useNow(), useTimeZone());
}

function useServerShifts(query: (Partial<ShiftFilter> & { flagged?: 'true' }) | null): RemoteShifts {
  const queue = useAppSelector(selectQueuedClocking);
  const { id } = useMe();
  const timeZone = useTimeZone();
  const { data, ...remote } = useRemote('listClockEntries', query && { query }, { keep: true });
  return {
    ...remote,
    data: useMemo(
      () => data && withQueuedShifts(data.items, queue, id, timeZone),
      [data, queue, id, timeZone],
    ),
  };
}

/** Any period's entries: recent ones from the phone, older ones from the server. */
export function useShiftsIn(filter: ShiftFilter): RemoteShifts {
  const onPhone = filter.from >= useRecentFrom();
  const local = { data: useShifts(), failure: undefined, readAt: undefined, refetch: useSync().run };
  const remote = useServerShifts(onPhone ? null : filter);
  const read = onPhone ? local : remote;
  const data = read.data?.filter(
    ({ date, locationId, memberId }) =>
      isWithin(date, filter) &&
      locationId === (filter.locationId ?? locationId) &&
      memberId === (filter.memberId ?? memberId),
  );
  return { ...read, data };
}

/** A closed entry's flag does not depend on the time, so each of the thousands is judged once. */
const isClosedFlagged = weakMapMemoize((shift: ShownShift) => isFlagged(shift, 0));

/** The flagged entries of any day at the member's own locations, newest first. */
export function useFlaggedShifts(): Remote<ShownShift[]> & { data: ShownShift[] } {
  const recent = useShifts();
  const now = useNow();
  const { byId } = useSetup();
  const { data: older, ...remote } = useServerShifts({ flagged: 'true', to: addDays(useRecentFrom(), -1) });
  const data = useMemo(() => {
    const flagged = [...(older ?? []), ...recent].filter(
      (shift) =>
        shift.locationId in byId.locations && (shift.end ? isClosedFlagged(shift) : isFlagged(shift, now)),
    );
    return uniqBy(flagged.reverse(), ({ id }) => id);
  }, [older, recent, now, byId]);
  return { ...remote, data };
}
