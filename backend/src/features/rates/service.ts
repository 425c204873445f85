import type { Rate } from '@graat/domain';
import { compact } from 'es-toolkit';
import type { MemberVisit } from '../../platform/context.ts';
import { deleteRecord, findLiving, storeRecord, write } from '../records/writes.ts';
import { rateView, reprice } from './queries.ts';

/** Writes and deletes rates, reprices the batches that they touch, and counts those. */
export function changeRates(
  visit: MemberVisit,
  { put = [], deleteIds = [] }: { put?: Rate[]; deleteIds?: string[] },
): Promise<number> {
  return write(visit, async (writing) => {
    const former: (Rate | undefined)[] = [];
    for (const id of deleteIds) former.push(await deleteRecord(writing, rateView, id));
    for (const { id, ...input } of put) {
      former.push(await findLiving(writing, rateView, id));
      await storeRecord(writing, rateView.table, id, input);
    }
    return reprice(writing, [...compact(former), ...put]);
  });
}
