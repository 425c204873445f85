import { hoursOf, isOverlong, may } from '@graat/domain';
import { memo, type ReactElement } from 'react';
import { Row, type RowProps } from '../../../components/index.ts';
import { useNow } from '../../../hooks/useClock.ts';
import { dotted, useWords, type Words } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import type { ShownShift } from '../store/selectors.ts';

/** "06:00 – 14:00", or "06:00 – now" for an open entry. */
export function timesOf(
  { t, format }: Words,
  { start, end }: { start: string; end: string | null },
  open = t('hours.now'),
): string {
  return `${format.time(start)}\u00a0–\u00a0${end ? format.time(end) : open}`;
}

interface Props {
  shift: ShownShift;
  /** What the list around it does not already say. */
  about: 'member' | 'place' | 'memberAndDay';
  first?: boolean;
  inert?: boolean;
}

export const ShiftRow = memo(function ShiftRow({ shift, about, first, inert }: Props): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { nameOf, byId } = useSetup();
  const { role } = useMe();
  const now = useNow();
  const navigate = useNavigate();
  const times = timesOf(words, shift);
  const member = nameOf('members', shift.memberId);
  const place = nameOf('locations', shift.locationId);
  const texts: Record<Props['about'], RowProps> = {
    member: { icon: 'initials', title: member, detail: times },
    memberAndDay: {
      icon: 'initials',
      title: member,
      detail: dotted(format.shortDay(shift.date), times, place),
    },
    place: { icon: 'time-outline', title: times, detail: place },
  };
  const correctable = may(role, 'leadCrew') && shift.locationId in byId.locations;
  const open = (): void =>
    correctable ? navigate('EntryForm', { editing: shift, values: shift }) : navigate('Entry', { shift });
  return (
    <Row
      {...texts[about]}
      first={first}
      value={format.duration(hoursOf(shift, now))}
      valueTone={shift.end ? 'ink' : 'primary'}
      badges={[
        shift.unsynced && { label: t('sync.unsynced'), tone: 'warning' },
        isOverlong(shift, now) && { label: t('hours.overlong'), tone: 'error' },
        shift.autoClosed && { label: t('hours.autoClosed'), tone: 'error' },
        !!shift.editReason && {
          label:
            about === 'place' ? t('hours.editedBecause', { reason: shift.editReason }) : t('hours.edited'),
          tone: 'info',
        },
        shift.syncedLater && { label: t('hours.syncedLater'), tone: 'muted-strong' },
      ]}
      onPress={inert ? undefined : open}
    />
  );
});
