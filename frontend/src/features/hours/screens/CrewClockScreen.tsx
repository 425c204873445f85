import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Chips, FailureNotice, Screen, useFeedback } from '../../../components/index.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { CrewMove, ScreenProps } from '../../../navigation/routes.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { MOVE_ICONS } from '../components/CrewButtons.tsx';
import { CrewList } from '../components/CrewList.tsx';
import { MOVES, candidatesFor, useCrew, useCrewMove, type CrewMember } from '../hooks/useCrew.ts';

export function CrewClockScreen({ route, navigation }: ScreenProps<'CrewClock'>): ReactElement {
  const { locationId, move } = route.params;
  const { t } = useWords();
  const { nameOf } = useSetup();
  const { tell } = useFeedback();
  const moveCrew = useCrewMove(locationId);
  const action = useAction();
  const current = useCrew(locationId);
  // While the screen slides away, it goes on showing the crew that was confirmed.
  const [confirmed, setConfirmed] = useState<CrewMember[]>();
  const closing = !!confirmed && !action.failure;
  const crew = closing ? confirmed : current;

  // Only what the leader has changed is kept, so that the other ticks follow what syncs meanwhile.
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({});
  const choose = useCallback(
    (members: CrewMember[], tick: boolean) =>
      setChoices((made) => ({ ...made, ...Object.fromEntries(members.map(({ id }) => [id, tick])) })),
    [],
  );
  const ticked = useMemo(() => {
    const [likely, others] = candidatesFor(move, crew);
    return [...likely.filter(({ id }) => choices[id] ?? true), ...others.filter(({ id }) => choices[id])];
  }, [move, crew, choices]);
  const count = ticked.length;
  const moves = MOVES.filter((option) => option === move || candidatesFor(option, crew).flat().length > 0);

  function switchTo(chosen: CrewMove): void {
    setChoices({});
    navigation.setParams({ move: chosen });
  }

  async function confirm(): Promise<void> {
    setConfirmed(crew);
    await moveCrew(move, ticked);
    navigation.goBack();
    tell(t(`hours.moves.${move}.done`, { count }));
  }

  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      <Button
        icon={MOVE_ICONS[move]}
        label={count > 0 ? t(`hours.moves.${move}.confirm`, { count }) : t('hours.tickSome')}
        disabled={count === 0}
        inert={closing}
        onPress={() => action.run(confirm)}
      />
    </>
  );

  return (
    <Screen title={t('hours.crewClock', { location: nameOf('locations', locationId) })} footer={footer}>
      {moves.length > 1 && (
        <View className="px-4 pb-1 pt-3">
          <Chips
            label={t('hours.theCrew')}
            options={moves.map((value) => ({ value, label: t(`hours.moves.${value}.name`) }))}
            value={move}
            onChange={switchTo}
          />
        </View>
      )}
      <CrewList crew={crew} move={move} ticked={ticked} onChoose={choose} />
    </Screen>
  );
}
