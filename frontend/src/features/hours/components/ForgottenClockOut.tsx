import { describeProblem, hoursOf, nextTimeAfter, readTypedTime, type Shift } from '@graat/domain';
import { useState, type ReactElement } from 'react';
import { Button, Card, FailureNotice, Notice, Pair, TextField } from '../../../components/index.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useNow, useTimeZone } from '../../../hooks/useClock.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { usePunches } from '../hooks/usePunches.ts';

/** Asks when work stopped, for an entry that has been open for more than 16 hours. */
export function ForgottenClockOut({ shift }: { shift: Shift }): ReactElement {
  const { t, format, language } = useWords();
  const now = useNow();
  const timeZone = useTimeZone();
  const { clockOut } = usePunches();
  const action = useAction();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const time = readTypedTime(typed);
  const end = time && nextTimeAfter(shift.start, time, timeZone);
  const past = end && Date.parse(end) <= now ? end : undefined;
  const problem = end ? t('hours.notYet') : describeProblem('time', language);

  function answer(): void {
    setTried(true);
    if (past) void action.run(() => clockOut([shift], past));
  }

  return (
    <Card>
      <Notice
        icon="alarm-outline"
        title={t('hours.forgotTitle')}
        detail={t('hours.forgotDetail', { moment: format.moment(shift.start) })}
      />
      <Pair>
        <TextField
          kind="digits"
          label={t('hours.stoppedAt')}
          placeholder={t('hours.timeForm')}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={answer}
          hint={
            past &&
            dotted(
              format.moment(past),
              t('hours.hours', { hours: format.duration(hoursOf({ ...shift, end: past }, now)) }),
            )
          }
          error={tried && !past ? problem : undefined}
        />
        <Button label={t('hours.clockOut')} onPress={answer} />
      </Pair>
      <FailureNotice failure={action.failure} />
    </Card>
  );
}
