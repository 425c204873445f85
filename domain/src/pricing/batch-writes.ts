import { addDays } from '../calendar/dates.ts';
import { refuseStampAhead } from '../calendar/stamps.ts';
import { dateIn } from '../calendar/zones.ts';
import type { Batch, BatchInput } from '../contract/production.ts';
import { Refusal } from '../contract/refusals/index.ts';

const WRITTEN = ['date', 'locationId', 'speciesId', 'sizeId', 'grossKg', 'netKg', 'note'] as const;

/**
 * Decides on a batch write, given what is stored under its id: `repeat` when it changes nothing,
 * `write` when it is to be stored. Throws the refusal otherwise.
 */
export function judgeBatchWrite(
  input: BatchInput,
  stored: (BatchInput & Pick<Batch, 'invoiceId'>) | undefined,
  { now, timeZone }: { now: number; timeZone: string },
): 'write' | 'repeat' {
  if (stored && WRITTEN.every((field) => stored[field] === input[field])) return 'repeat';
  if (stored?.invoiceId) throw new Refusal('invoiced');
  refuseStampAhead(input.updatedAt, now);
  if (input.date > addDays(dateIn(now, timeZone), 1)) throw new Refusal('date_too_late', { field: 'date' });
  if (stored && input.updatedAt <= stored.updatedAt) throw new Refusal('stale');
  return 'write';
}
