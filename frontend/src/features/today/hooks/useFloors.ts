import { isRunning, type IsoDate, type Location } from '@graat/domain';
import { groupBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useNow, useToday } from '../../../hooks/useClock.ts';
import { useAppSelector } from '../../../hooks/useRuntime.ts';
import { useOwnShifts, useWorkDate } from '../../hours/hooks/useShifts.ts';
import { selectShiftsByLocation, type ShownShift } from '../../hours/store/selectors.ts';
import { useBatches } from '../../production/hooks/useBatches.ts';
import type { ShownBatch } from '../../production/store/selectors.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';

/** One location on one day. */
export interface Floor {
  key: string;
  location: Location;
  date: IsoDate;
  batches: ShownBatch[];
  shifts: ShownShift[];
}

/** Where the member last recorded a batch, or else last worked. */
export function useHomeLocationId(): string | undefined {
  const lastBatch = useAppSelector(({ memory }) => memory.lastBatch);
  const lastShift = useOwnShifts().at(-1);
  return (lastBatch ?? lastShift)?.locationId;
}

/**
 * Today at each location, the member's own first and idle ones last. A night shift that is still
 * running keeps its day on the list.
 */
export function useFloors(): Floor[] {
  const { locations } = useSetup();
  const batches = useBatches();
  const now = useNow();
  const today = useToday();
  const homeId = useHomeLocationId();
  const shiftsAt = useAppSelector(selectShiftsByLocation);
  const ownDate = useWorkDate();
  return useMemo(() => {
    const batchesAt = groupBy(batches, ({ locationId }) => locationId);
    const floors = locations.flatMap((location) => {
      const shifts = shiftsAt[location.id] ?? [];
      const floorOn = (day: IsoDate): Floor => ({
        key: `${location.id} ${day}`,
        location,
        date: day,
        batches: batchesAt[location.id]?.filter(({ date }) => date === day) ?? [],
        shifts: shifts.filter(({ date }) => date === day),
      });
      const days = new Set([
        ...shifts.filter((shift) => isRunning(shift, now)).map(({ date }) => date),
        location.id === homeId ? ownDate : today,
        today,
      ]);
      const busy = [...days].map(floorOn).filter((floor) => !isIdle(floor));
      return busy.length > 0 || location.archived ? busy : [floorOn(today)];
    });
    return sortBy(floors, [({ location }) => location.id !== homeId, isIdle]);
  }, [locations, batches, shiftsAt, now, today, ownDate, homeId]);
}

export function isIdle({ batches, shifts }: Floor): boolean {
  return batches.length + shifts.length === 0;
}
