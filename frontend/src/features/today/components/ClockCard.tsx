import { totalHours } from '@graat/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, Card, FailureNotice, PickerField, Text } from '../../../components/index.ts';
import { useNow, useToday } from '../../../hooks/useClock.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { ForgottenClockOut } from '../../hours/components/ForgottenClockOut.tsx';
import { Timer } from '../../hours/components/Timer.tsx';
import { useOwnClock, type OwnClock } from '../../hours/hooks/useOwnClock.ts';
import { useOwnShifts } from '../../hours/hooks/useShifts.ts';
import type { ShownShift } from '../../hours/store/selectors.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';

export function PunchButton({
  clock: { running, resting, punch },
  large,
}: {
  clock: OwnClock;
  large?: boolean;
}): ReactElement {
  const { t } = useWords();
  return running ? (
    <Button
      large={large}
      inert={resting}
      kind="secondary"
      icon="stop-circle-outline"
      label={t('hours.clockOut')}
      onPress={punch}
    />
  ) : (
    <Button
      large={large}
      inert={resting}
      icon="play-circle-outline"
      label={t('hours.clockIn')}
      onPress={punch}
    />
  );
}

export function RunningShift({ shift, large }: { shift: ShownShift; large?: boolean }): ReactElement {
  const { t, format } = useWords();
  const { nameOf } = useSetup();
  return (
    <View className={large ? 'items-center gap-1' : 'items-start'}>
      <Timer since={shift.start} variant={large ? 'hero' : 'display'} />
      <Text variant="label" tone="muted" className={large ? 'text-center' : 'text-left'}>
        {dotted(nameOf('locations', shift.locationId), t('hours.since', { time: format.time(shift.start) }))}
      </Text>
      {shift.unsynced && !large && <Badge tone="warning" label={t('sync.unsynced')} />}
    </View>
  );
}

/** A leader's or owner's own clock, kept small above their locations. */
export function ClockCard(): ReactElement | null {
  const { t, format } = useWords();
  const clock = useOwnClock();
  const now = useNow();
  const today = useToday();
  const worked = useOwnShifts().filter(({ date }) => date === today);
  if (clock.forgotten) return <ForgottenClockOut shift={clock.forgotten} />;
  if (!clock.running && clock.location.options.length === 0) return null;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow-[9] basis-36">
          {clock.running ? <RunningShift shift={clock.running} /> : <PickerField {...clock.location} />}
        </View>
        <View className="grow">
          <PunchButton clock={clock} />
        </View>
      </View>
      {!clock.running && worked.length > 0 && (
        <Text variant="label" tone="muted">
          {t('today.workedToday', { hours: format.duration(totalHours(worked, now)) })}
        </Text>
      )}
      <FailureNotice failure={clock.failure} />
    </Card>
  );
}
