import { periodAround, totalHours, type Period } from '@graat/domain';
import { groupBy, sortBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Awaiting,
  Card,
  CardList,
  CardTitle,
  EmptyState,
  PeriodStepper,
  StaleNotice,
  Text,
  Tiles,
} from '../../../components/index.ts';
import { useNow, useToday } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { useShiftsIn } from '../hooks/useShifts.ts';
import { Removals } from './Audit.tsx';
import { ShiftRow } from './ShiftRow.tsx';

export function MyHours({ above }: { above: ReactNode }): ReactElement {
  const { t, format } = useWords();
  const me = useMe();
  const now = useNow();
  const today = useToday();
  const [chosenWeek, setWeek] = useState<Period>();
  const filter = { ...(chosenWeek ?? periodAround(today, 'week')), memberId: me.id };
  const read = useShiftsIn(filter);
  const shifts = read.data ?? [];
  const days = Object.entries(groupBy(sortBy(shifts, ['date']), ({ date }) => date)).reverse();
  const figures = [
    { value: format.duration(totalHours(shifts, now)), label: t('hours.weekTotal') },
    { value: format.whole(days.length), label: t('hours.daysWorked', { count: days.length }) },
  ];
  return (
    <CardList
      header={
        <>
          {above}
          <PeriodStepper unit="week" period={filter} onChange={setWeek} />
          <StaleNotice read={read} />
          {days.length > 0 && (
            <Card>
              <Tiles paired figures={figures} />
            </Card>
          )}
        </>
      }
      sections={days.map(([date, items]) => ({
        key: date,
        title: (
          <CardTitle title={format.dayTitle(date)}>
            <Text variant="strong" tone="primary" tabular>
              {format.duration(totalHours(items, now))}
            </Text>
          </CardTitle>
        ),
        items,
      }))}
      renderRow={(shift) => <ShiftRow shift={shift} about="place" />}
      empty={
        read.data ? (
          <EmptyState icon="time-outline" title={t('hours.emptyWeek')} message={t('hours.emptyWeekDetail')} />
        ) : (
          <Awaiting read={read} offlineMessage={t('common.olderDays')} />
        )
      }
      footer={<Removals filter={filter} />}
      onRefresh={read.refetch}
    />
  );
}
