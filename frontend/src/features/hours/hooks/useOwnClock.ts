import { hoursOf, isRunning, type Shift } from '@graat/domain';
import { useEffect, useState } from 'react';
import { useFeedback, type PickerFieldProps } from '../../../components/index.ts';
import { useAction, type Action } from '../../../hooks/useAction.ts';
import { useNow } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { distinctLocations, optionsOf, preselect, useSetup } from '../../setup/hooks/useSetup.ts';
import type { ShownShift } from '../store/selectors.ts';
import { usePunches } from './usePunches.ts';
import { useOwnShifts } from './useShifts.ts';

export interface OwnClock {
  running: ShownShift | undefined;
  /** Still open after 16 hours. */
  forgotten: Shift | undefined;
  location: PickerFieldProps;
  /** Just after a punch, so that a double tap does not undo it. */
  resting: boolean;
  failure: Action['failure'];
  punch(): void;
}

const REST_MS = 1000;

export function useOwnClock(): OwnClock {
  const { t, format } = useWords();
  const { tell } = useFeedback();
  const me = useMe();
  const shifts = useOwnShifts();
  const now = useNow();
  const punches = usePunches();
  const action = useAction();
  const options = optionsOf(distinctLocations(useSetup()));
  const [picked, setPicked] = useState<string>();
  const [tried, setTried] = useState(false);
  const [resting, setResting] = useState(false);
  useEffect(() => {
    const timer = resting ? setTimeout(() => setResting(false), REST_MS) : undefined;
    return () => clearTimeout(timer);
  }, [resting]);

  const open = shifts.find(({ end }) => end === null);
  const running = open && isRunning(open, now) ? open : undefined;
  const locationId = preselect(options, picked, shifts.at(-1)?.locationId);

  async function punch(): Promise<void> {
    setTried(true);
    if (!running && !locationId) return;
    setResting(true);
    if (!running) return punches.clockIn([me.id], locationId);
    const end = (await punches.clockOut([running]))[me.id] ?? null;
    tell(t('hours.clockedOutAfter', { hours: format.duration(hoursOf({ ...running, end }, now)) }));
  }

  return {
    running,
    forgotten: running ? undefined : open,
    location: {
      label: t('common.location'),
      options,
      value: locationId,
      onChange: setPicked,
      error: tried && !locationId ? t('hours.chooseLocation') : undefined,
    },
    resting,
    failure: action.failure,
    punch: () => void action.run(punch),
  };
}
