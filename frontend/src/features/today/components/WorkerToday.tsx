import { addDays, isWithin, periodAround, totalHours } from '@graat/domain';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  BarChart,
  Card,
  CardTitle,
  FailureNotice,
  Page,
  PickerField,
  Text,
  Tiles,
  type Bar,
} from '../../../components/index.ts';
import { useNow } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { ForgottenClockOut } from '../../hours/components/ForgottenClockOut.tsx';
import { ShiftRow } from '../../hours/components/ShiftRow.tsx';
import { useOwnClock } from '../../hours/hooks/useOwnClock.ts';
import { useOwnShifts, useWorkDate } from '../../hours/hooks/useShifts.ts';
import { NoLocations } from '../../setup/components/NoLocations.tsx';
import { useSync } from '../../sync/hooks/useSync.ts';
import { PunchButton, RunningShift } from './ClockCard.tsx';
import { TodayFrame } from './TodayFrame.tsx';

function OwnWeek(): ReactElement {
  const { t, format } = useWords();
  const workDate = useWorkDate();
  const now = useNow();
  const navigate = useNavigate();
  const week = periodAround(workDate, 'week');
  const shifts = useOwnShifts().filter(({ date }) => isWithin(date, week));
  const on = (day: string): typeof shifts => shifts.filter(({ date }) => date === day);
  const figures = [
    { value: format.duration(totalHours(on(workDate), now)), label: t('today.hoursToday') },
    { value: format.duration(totalHours(shifts, now)), label: t('today.hoursThisWeek') },
  ];
  const bars = range(7).map((offset): Bar => {
    const day = addDays(week.from, offset);
    const value = totalHours(on(day), now);
    const figure = format.duration(value);
    return {
      key: day,
      value,
      figure,
      label: format.weekday(day),
      description: `${format.longDay(day)}: ${figure}`,
      strong: day === workDate,
      onPress: () => navigate('Tabs', { screen: 'Hours' }),
    };
  });
  return (
    <>
      <Card>
        <Tiles paired figures={figures} />
        <BarChart bars={bars} height={64} />
      </Card>
      {on(workDate).length > 0 && (
        <Card rows>
          <CardTitle title={t('today.entries')} />
          {on(workDate).map((shift) => (
            <ShiftRow key={shift.id} shift={shift} about="place" />
          ))}
        </Card>
      )}
    </>
  );
}

/** For an employee the clock is the whole screen. */
export function WorkerToday(): ReactElement {
  const { t } = useWords();
  const clock = useOwnClock();
  const sync = useSync();
  const { running, forgotten, location } = clock;
  const canPunch = !forgotten && (!!running || location.options.length > 0);
  const footer = canPunch && (
    <>
      <FailureNotice failure={clock.failure} />
      <PunchButton large clock={clock} />
    </>
  );
  return (
    <TodayFrame footer={footer}>
      <Page onRefresh={sync.run}>
        {forgotten && <ForgottenClockOut shift={forgotten} />}
        {running && (
          <Card>
            <RunningShift large shift={running} />
          </Card>
        )}
        {canPunch && !running && (
          <Card>
            <Text role="heading" variant="section">
              {t('today.notClockedIn')}
            </Text>
            <PickerField {...location} />
          </Card>
        )}
        {canPunch || forgotten ? <OwnWeek /> : <NoLocations />}
      </Page>
    </TodayFrame>
  );
}
