import { stampEdit, type Instant, type Shift } from '@graat/domain';
import { useRuntime } from '../../../hooks/useRuntime.ts';
import { useSync } from '../../sync/hooks/useSync.ts';

interface Punches {
  clockIn(memberIds: readonly string[], locationId: string): Promise<void>;
  /** Ends entries now, or at a typed time. Gives each member's clock-out time. */
  clockOut(shifts: readonly Shift[], typedAt?: Instant): Promise<Record<string, Instant>>;
}

export function usePunches(): Punches {
  const { services, now } = useRuntime();
  const { save } = useSync();
  return {
    async clockIn(memberIds, locationId) {
      const at = stampEdit(now());
      await save(
        memberIds.map((memberId) => ({
          kind: 'clockIn',
          body: { id: services.newId(), memberId, locationId, at },
        })),
      );
      services.buzz('saved');
    },
    async clockOut(shifts, typedAt) {
      const time = now();
      const bodies = shifts.map(({ memberId, start }) => ({
        memberId,
        at: typedAt ?? stampEdit(time, start),
      }));
      await save(bodies.map((body) => ({ kind: 'clockOut', body, typed: !!typedAt })));
      services.buzz('saved');
      return Object.fromEntries(bodies.map(({ memberId, at }) => [memberId, at]));
    },
  };
}
