import { DEFAULT_TIME_ZONE } from '@graat/domain';
import type { RootState } from '../../../store/store.ts';
import type { Tables } from './records.ts';
import type { Queued } from './writes.ts';

export function selectTable<Kind extends keyof Tables>(kind: Kind): (state: RootState) => Tables[Kind] {
  return ({ records }) => records.tables[kind];
}

export const selectQueued = ({ queue }: RootState): Queued[] => queue.items;

export const selectTimeZone = ({ records }: RootState): string =>
  records.company?.timeZone ?? DEFAULT_TIME_ZONE;
