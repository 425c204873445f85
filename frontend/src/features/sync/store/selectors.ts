import { DEFAULT_TIME_ZONE } from '@graat/domain';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../../store/store.ts';
import type { Tables } from './records.ts';
import { isBatchWrite, type Queued } from './writes.ts';

export function selectTable<Kind extends keyof Tables>(kind: Kind): (state: RootState) => Tables[Kind] {
  return ({ records }) => records.tables[kind];
}

const selectQueued = ({ queue }: RootState): Queued[] => queue.items;

/** The queue's batches or its clocking. It stays the same list while only the other part changes. */
function selectQueuedPart(part: 'batches' | 'clocking'): (state: RootState) => Queued[] {
  return createSelector(
    [selectQueued],
    (items) => items.filter(({ write }) => isBatchWrite(write) === (part === 'batches')),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

export const selectQueuedBatches = selectQueuedPart('batches');
export const selectQueuedClocking = selectQueuedPart('clocking');

export const selectTimeZone = ({ records }: RootState): string =>
  records.company?.timeZone ?? DEFAULT_TIME_ZONE;
