import { isRunning, may } from '@graat/domain';
import type { ReactElement } from 'react';
import { IconButton, Page, Screen, Segmented } from '../../../components/index.ts';
import { useNow, useToday } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate, type TabProps } from '../../../navigation/routes.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { NoLocations } from '../../setup/components/NoLocations.tsx';
import { everyOption, preselect, useSetup } from '../../setup/hooks/useSetup.ts';
import { SyncBanner } from '../../sync/components/SyncBanner.tsx';
import { useHomeLocationId } from '../../today/hooks/useFloors.ts';
import { CrewButtons } from '../components/CrewButtons.tsx';
import { CrewHours } from '../components/CrewHours.tsx';
import { MyHours } from '../components/MyHours.tsx';
import { useShifts } from '../hooks/useShifts.ts';

export function HoursScreen({ route: { params = {} }, navigation }: TabProps<'Hours'>): ReactElement {
  const { t } = useWords();
  const { locations } = useSetup();
  const shifts = useShifts();
  const now = useNow();
  const today = useToday();
  const navigate = useNavigate();
  const leads = may(useMe().role, 'leadCrew');
  const locationId = preselect(
    everyOption(locations),
    params.locationId,
    useHomeLocationId(),
    shifts.at(-1)?.locationId,
    locations[0]?.id,
  );
  // After midnight a night shift is still on yesterday's list.
  const currentDate =
    shifts.find((shift) => shift.locationId === locationId && isRunning(shift, now))?.date ?? today;
  const date = params.date ?? currentDate;
  const showsCrew = leads && !params.mine;

  const choice = leads && (
    <Segmented
      label={t('common.tabs.Hours')}
      options={[
        { value: 'crew', label: t('hours.crew') },
        { value: 'mine', label: t('hours.mine') },
      ]}
      value={showsCrew ? 'crew' : 'mine'}
      onChange={(value) => navigation.setParams({ mine: value === 'mine' })}
    />
  );
  const frame = { title: t(leads ? 'common.tabs.Hours' : 'hours.mine'), banner: <SyncBanner /> };

  if (!showsCrew) {
    return (
      <Screen {...frame}>
        <MyHours above={choice} />
      </Screen>
    );
  }
  if (!locationId) {
    return (
      <Screen {...frame}>
        <Page>
          {choice}
          <NoLocations />
        </Page>
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      actions={
        <IconButton
          icon="add"
          tone="card"
          label={t('hours.addEntry')}
          onPress={() => navigate('EntryForm', { values: { date, locationId } })}
        />
      }
      footer={[currentDate, today].includes(date) && <CrewButtons locationId={locationId} />}
    >
      <CrewHours
        above={choice}
        date={date}
        locationId={locationId}
        onChange={(change) =>
          navigation.setParams(change.date === currentDate ? { date: undefined } : change)
        }
      />
    </Screen>
  );
}
