import { Refusal, judgeBatchWrite, priceBatch, type Batch, type BatchInput } from '@graat/domain';
import type { MemberVisit } from '../../platform/context.ts';
import { refuseForeignLocation } from '../records/view.ts';
import { findLiving, storeRecord, write } from '../records/writes.ts';
import { batchView, findClientAndPrice, leaveUnfittingDraft } from './queries.ts';

export function saveBatch(visit: MemberVisit, id: string, input: BatchInput): Promise<Batch> {
  const { caller, now } = visit;
  return write(visit, async (writing) => {
    const [stored, found] = await Promise.all([
      findLiving(writing, batchView, id),
      findClientAndPrice(writing, input),
    ]);
    if (!found) throw new Refusal('unknown_id', { field: 'locationId' });
    refuseForeignLocation(caller, input.locationId);
    if (judgeBatchWrite(input, stored, { now, timeZone: caller.timeZone }) === 'repeat' && stored) {
      return stored;
    }

    const pricing = priceBatch(input, found.price || null);
    const fields = {
      ...input,
      clientId: found.clientId,
      rateApplied: pricing.rateApplied,
      createdBy: stored?.createdBy ?? caller.memberId,
      recordedAt: stored?.recordedAt ?? input.updatedAt,
    };
    await storeRecord(writing, batchView.table, id, fields);
    if (stored) await leaveUnfittingDraft(writing, id);
    return { id, companyId: caller.companyId, ...fields, ...pricing, invoiceId: null };
  });
}

export function refuseInvoiced({ invoiceId }: Batch): void {
  if (invoiceId) throw new Refusal('invoiced');
}
