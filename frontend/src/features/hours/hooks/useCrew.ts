import { HOUR_MS, isRunning, type Instant, type Member, type Shift } from '@graat/domain';
import { omit, partition } from 'es-toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useNow, useToday } from '../../../hooks/useClock.ts';
import { useAppSelector } from '../../../hooks/useRuntime.ts';
import type { CrewMove } from '../../../navigation/routes.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { useSync } from '../../sync/hooks/useSync.ts';
import { selectLatestShifts, selectShiftsByLocation } from '../store/selectors.ts';
import { usePunches } from './usePunches.ts';

export interface CrewMember extends Member {
  state: 'working' | 'onBreak' | 'elsewhere' | 'off';
  /** Their latest entry, wherever that was. */
  latest: Shift | undefined;
  /** Ticked at first when the crew is clocked in. */
  expected: boolean;
}

/** Whom each move applies to. */
const STATES: Record<CrewMove, CrewMember['state'][]> = {
  in: ['off', 'elsewhere'],
  break: ['working'],
  resume: ['onBreak'],
  out: ['working', 'onBreak'],
};
export const MOVES = Object.keys(STATES) as CrewMove[];

/** Those to whom a move applies: the ones who are ticked at first, and the others. */
export function candidatesFor(move: CrewMove, crew: readonly CrewMember[]): [CrewMember[], CrewMember[]] {
  const candidates = crew.filter(({ state }) => STATES[move].includes(state));
  return partition(candidates, ({ expected }) => move !== 'in' || expected);
}

/** After this long, a break was the end of the day. */
const LONGEST_BREAK_MS = 4 * HOUR_MS;

function useBreaks(): Record<string, Instant> {
  return useAppSelector(({ memory }) => memory.breaks, shallowEqual);
}

/** Every active member, as seen from one location. */
export function useCrew(locationId: string): CrewMember[] {
  const { members } = useSetup();
  const now = useNow();
  const today = useToday();
  const latestShifts = useAppSelector(selectLatestShifts);
  const here = useAppSelector(selectShiftsByLocation)[locationId];
  const breaks = useBreaks();

  return useMemo(() => {
    function stateAfter(shift: Shift | undefined): CrewMember['state'] {
      if (shift && isRunning(shift, now)) return shift.locationId === locationId ? 'working' : 'elsewhere';
      const paused =
        shift?.end &&
        shift.locationId === locationId &&
        breaks[shift.memberId] === shift.end &&
        now - Date.parse(shift.end) < LONGEST_BREAK_MS;
      return paused ? 'onBreak' : 'off';
    }
    const crewOn = (day: string | undefined): Set<string> =>
      new Set(here?.filter(({ date }) => date === day).map(({ memberId }) => memberId));
    const todays = crewOn(today);
    const previous = crewOn(here?.filter(({ date }) => date < today).at(-1)?.date);
    const atWork = here?.some((shift) => isRunning(shift, now));
    // While others are still at work, whoever has clocked out today has gone home.
    const isExpected = (id: string): boolean => (todays.has(id) ? !atWork : previous.has(id));

    return members
      .filter(({ active }) => active)
      .map((member) => {
        const latest = latestShifts[member.id];
        const state = stateAfter(latest);
        return { ...member, latest, state, expected: state === 'off' && isExpected(member.id) };
      });
  }, [members, latestShifts, here, breaks, locationId, now, today]);
}

/** A break is only the gap between two entries; the phone remembers whom to offer for Resume. */
export function useCrewMove(
  locationId: string,
): (move: CrewMove, members: readonly CrewMember[]) => Promise<void> {
  const { clockIn, clockOut } = usePunches();
  const { memorize } = useSync();
  const breaks = useBreaks();
  return async (move, members) => {
    const ids = members.map(({ id }) => id);
    if (move === 'in' || move === 'resume') return clockIn(ids, locationId);
    const stopped = await clockOut(
      members.flatMap(({ state, latest }) => (state === 'working' && latest ? [latest] : [])),
    );
    memorize({ breaks: move === 'break' ? { ...breaks, ...stopped } : omit(breaks, ids) });
  };
}
