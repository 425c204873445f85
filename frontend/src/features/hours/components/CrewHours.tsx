import { isRunning, totalHours, type IsoDate } from '@graat/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import {
  Awaiting,
  CardList,
  CardTitle,
  EmptyState,
  LinkButton,
  Notice,
  PeriodStepper,
  PickerField,
  StaleNotice,
  Text,
} from '../../../components/index.ts';
import { useNow } from '../../../hooks/useClock.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { distinctLocations, everyOption, useSetup } from '../../setup/hooks/useSetup.ts';
import { useFlaggedShifts, useShiftsIn } from '../hooks/useShifts.ts';
import { Removals } from './Audit.tsx';
import { ShiftRow } from './ShiftRow.tsx';

interface Place {
  date: IsoDate;
  locationId: string;
}

function FlaggedNotice(): ReactElement | null {
  const { t, format } = useWords();
  const navigate = useNavigate();
  const { nameOf } = useSetup();
  const [latest, ...others] = useFlaggedShifts().data;
  if (!latest) return null;
  return (
    <Notice
      title={t('hours.flaggedCount', { count: others.length + 1 })}
      detail={
        others.length === 0
          ? dotted(nameOf('members', latest.memberId), format.shortDay(latest.date))
          : undefined
      }
      onPress={() => navigate('FlaggedEntries')}
    />
  );
}

export function CrewHours({
  above,
  date,
  locationId,
  onChange,
}: Place & { above: ReactNode; onChange(change: Partial<Place>): void }): ReactElement {
  const { t, format } = useWords();
  const setup = useSetup();
  const now = useNow();
  const navigate = useNavigate();
  const filter = { from: date, to: date, locationId };
  const read = useShiftsIn(filter);
  const ranks = new Map(setup.members.map(({ id }, rank) => [id, rank]));
  const shifts = sortBy(read.data ?? [], [({ memberId }) => ranks.get(memberId)]);
  const running = shifts.filter((shift) => isRunning(shift, now)).length;
  const title =
    running > 0
      ? t('hours.clockedInCount', { count: running })
      : t('hours.people', { count: uniqBy(shifts, ({ memberId }) => memberId).length });
  return (
    <CardList
      header={
        <>
          {above}
          <PeriodStepper unit="day" period={filter} onChange={({ from }) => onChange({ date: from })}>
            <PickerField
              label={t('common.location')}
              options={everyOption(distinctLocations(setup))}
              value={locationId}
              onChange={(id) => onChange({ locationId: id })}
            />
          </PeriodStepper>
          <FlaggedNotice />
          <StaleNotice read={read} />
        </>
      }
      sections={[
        {
          key: 'day',
          title: (
            <CardTitle title={title}>
              <Text variant="strong" tone="primary" tabular>
                {format.duration(totalHours(shifts, now))}
              </Text>
            </CardTitle>
          ),
          items: shifts,
        },
      ]}
      renderRow={(shift) => <ShiftRow shift={shift} about="member" />}
      empty={
        read.data ? (
          <EmptyState icon="people-outline" title={t('hours.emptyDay')} message={t('hours.emptyDayDetail')}>
            <LinkButton
              icon="add"
              label={t('hours.addEntry')}
              onPress={() => navigate('EntryForm', { values: { date, locationId } })}
            />
          </EmptyState>
        ) : (
          <Awaiting read={read} offlineMessage={t('common.olderDays')} />
        )
      }
      footer={<Removals filter={filter} />}
      onRefresh={read.refetch}
    />
  );
}
