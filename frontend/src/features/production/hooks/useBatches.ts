import { sum } from '@graat/domain';
import { useAppSelector } from '../../../hooks/useRuntime.ts';
import { selectBatches, type ShownBatch } from '../store/selectors.ts';

/** The recent batches, with this phone's unsent ones, newest first. */
export function useBatches(): ShownBatch[] {
  return useAppSelector(selectBatches);
}

export function totalOf<Field extends string>(
  rows: readonly Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  return sum(rows.map((row) => row[field]));
}
