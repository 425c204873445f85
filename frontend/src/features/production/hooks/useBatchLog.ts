import { isWithin, type BatchFilter, type ProductTotal } from '@graat/domain';
import { groupBy, noop, orderBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useRemotePages, type Remote } from '../../../hooks/useRemote.ts';
import { useAppSelector } from '../../../hooks/useRuntime.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { useRecentFrom, useSync } from '../../sync/hooks/useSync.ts';
import { selectQueuedBatches } from '../../sync/store/selectors.ts';
import { withQueuedBatches, type ShownBatch } from '../store/selectors.ts';
import { totalOf, useBatches } from './useBatches.ts';

export type SizeTotal = Omit<ProductTotal, 'speciesId'>;

interface Log {
  batches: ShownBatch[];
  totals: SizeTotal[];
}

function matches(batch: ShownBatch, filter: BatchFilter): boolean {
  const statuses = { noRate: batch.noRate, invoiced: !!batch.invoiceId, uninvoiced: !batch.invoiceId };
  return (
    isWithin(batch.date, filter) &&
    (['clientId', 'locationId', 'speciesId', 'sizeId'] as const).every(
      (field) => !filter[field] || filter[field] === batch[field],
    ) &&
    (!filter.status || statuses[filter.status])
  );
}

function counted({ sizeId, netKg, revenue, noRate }: ShownBatch, sign: 1 | -1): SizeTotal {
  return {
    sizeId,
    batches: sign,
    noRateBatches: noRate ? sign : 0,
    netKg: sign * netKg,
    revenue: sign * revenue,
  };
}

/** The matching batches, and their totals added to those of the ones that have not been read yet. */
function logOf(candidates: ShownBatch[], filter: BatchFilter, unread: SizeTotal[]): Log {
  const batches = candidates.filter((batch) => matches(batch, filter));
  const perSize = groupBy([...unread, ...batches.map((batch) => counted(batch, 1))], ({ sizeId }) => sizeId);
  const totals = Object.entries(perSize).map(([sizeId, parts]) => ({
    sizeId,
    batches: totalOf(parts, 'batches'),
    noRateBatches: totalOf(parts, 'noRateBatches'),
    netKg: totalOf(parts, 'netKg'),
    revenue: totalOf(parts, 'revenue'),
  }));
  return {
    batches,
    totals: orderBy(
      totals.filter((total) => total.batches > 0),
      ['netKg'],
      ['desc'],
    ),
  };
}

/** Any period's batches: recent ones from the phone, older ones from the server. Unsent work counts in both. */
export function useBatchLog(filter: BatchFilter): Remote<Log> & { readMore(): void } {
  const recent = useBatches();
  const setup = useSetup();
  const queue = useAppSelector(selectQueuedBatches);
  const sync = useSync();
  const onPhone = filter.from >= useRecentFrom();
  const { data: pages, ...remote } = useRemotePages('getBatchLog', onPhone ? null : { query: filter });
  useEffect(() => void sync.pull().catch(noop), [sync]);

  const data = useMemo(() => {
    if (onPhone) return logOf(recent, filter, []);
    if (!pages) return undefined;
    const read = pages.flatMap(({ items }) => items);
    const readIds = new Set(read.map(({ id }) => id));
    // An edit of a batch that has not been read would count twice.
    const known = queue.filter(
      ({ write }) => write.kind !== 'putBatch' || !write.madeOn || readIds.has(write.id),
    );
    const unread = [...(pages[0]?.totals ?? []), ...read.map((batch) => counted(batch, -1))];
    return logOf(withQueuedBatches(read, known, setup), filter, unread);
  }, [onPhone, recent, filter, pages, queue, setup]);
  return { ...remote, data, ...(onPhone && { failure: undefined, refetch: sync.run }) };
}
