import { may } from '@graat/domain';
import { useNavigate } from '../../../navigation/routes.ts';
import { useShifts } from '../../hours/hooks/useShifts.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import type { Failed } from '../store/writes.ts';

/** Opens a failed write in its form, if it has one. What has been deleted since can be entered anew. */
export function useMending({ key: replacing, write, reason }: Failed): (() => void) | undefined {
  const navigate = useNavigate();
  const shifts = useShifts();
  if (!may(useMe().role, 'leadCrew')) return undefined;
  const gone = reason.code === 'deleted' || reason.code === 'not_found';
  switch (write.kind) {
    case 'putBatch': {
      const editing = gone ? undefined : { id: write.id, updatedAt: write.madeOn };
      return () => navigate('BatchForm', { editing, values: write.body, replacing });
    }
    case 'putClockEntry': {
      const editing = shifts.find(({ id }) => id === write.id);
      return () =>
        navigate('EntryForm', {
          editing,
          values: { ...write.body, id: gone ? undefined : write.id, date: write.body.date ?? undefined },
          replacing,
        });
    }
    case 'clockIn': {
      const { memberId, locationId, at: start } = write.body;
      return () => navigate('EntryForm', { values: { memberId, locationId, start }, replacing });
    }
    default:
      return undefined;
  }
}
