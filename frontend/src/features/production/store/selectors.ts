import { findRate, priceBatch, type Batch, type BatchInput, type Rate } from '@graat/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectSetup, type Setup } from '../../setup/store/selectors.ts';
import { selectQueuedBatches, selectTable } from '../../sync/store/selectors.ts';
import type { Queued } from '../../sync/store/writes.ts';

export type ShownBatch = Omit<Batch, 'companyId' | 'createdBy'> & { unsynced?: boolean };

export function rateOf(
  setup: Setup,
  { locationId, sizeId, date }: Pick<BatchInput, 'locationId' | 'sizeId' | 'date'>,
): Rate | undefined {
  const { clientId = '' } = setup.byId.locations[locationId] ?? {};
  return findRate(setup.ratesFor(clientId, sizeId), { clientId, sizeId, date });
}

function newestFirst(one: ShownBatch, other: ShownBatch): number {
  if (one.date !== other.date) return one.date < other.date ? 1 : -1;
  if (one.recordedAt !== other.recordedAt) return one.recordedAt < other.recordedAt ? 1 : -1;
  return one.id < other.id ? 1 : -1;
}

/** The server's batches as they will be once the queue has arrived, newest first. */
export function withQueuedBatches(
  stored: readonly Batch[],
  queue: readonly Queued[],
  setup: Setup,
): ShownBatch[] {
  const batches = new Map<string, ShownBatch>(stored.map((batch) => [batch.id, batch]));
  for (const { write, sent } of queue) {
    if (write.kind === 'deleteBatch') batches.delete(write.id);
    if (write.kind !== 'putBatch') continue;
    const { id, body } = write;
    batches.set(id, {
      id,
      ...body,
      ...priceBatch(body, rateOf(setup, body)?.pricePerKgNet),
      clientId: setup.byId.locations[body.locationId]?.clientId ?? '',
      recordedAt: batches.get(id)?.recordedAt ?? body.updatedAt,
      invoiceId: null,
      unsynced: !sent,
    });
  }
  return [...batches.values()].sort(newestFirst);
}

// Sorted apart from the queue, so that a save only has to slot its own batch in.
const selectStored = createSelector([selectTable('batches')], (batches) =>
  Object.values(batches).sort(newestFirst),
);

export const selectBatches = createSelector(
  [selectStored, selectQueuedBatches, selectSetup],
  withQueuedBatches,
);
