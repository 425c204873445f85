import { partition, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import {
  Button,
  CardList,
  CardTitle,
  Chips,
  EmptyState,
  FailureNotice,
  LinkButton,
  Row,
  Screen,
  SearchField,
  matchesSearch,
  useFeedback,
} from '../../../components/index.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { CrewMove, ScreenProps } from '../../../navigation/routes.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { MOVE_ICONS } from '../components/CrewButtons.tsx';
import { useCrew, useCrewMove, type CrewMember } from '../hooks/useCrew.ts';

/** Whom each move applies to. */
const STATES: Record<CrewMove, CrewMember['state'][]> = {
  in: ['off', 'elsewhere'],
  break: ['working'],
  resume: ['onBreak'],
  out: ['working', 'onBreak'],
};
const MOVES = Object.keys(STATES) as CrewMove[];
const SEARCH_FROM = 20;

export function CrewClockScreen({ route, navigation }: ScreenProps<'CrewClock'>): ReactElement {
  const { locationId, move } = route.params;
  const { t, format } = useWords();
  const [{ nameOf }, { tell }, crew, moveCrew, action] = [
    useSetup(),
    useFeedback(),
    useCrew(locationId),
    useCrewMove(locationId),
    useAction(),
  ];
  const [flipped, setFlipped] = useState<string[]>([]);
  const [search, setSearch] = useState('');

  const candidatesFor = (option: CrewMove): CrewMember[] =>
    crew.filter(({ state }) => STATES[option].includes(state));
  const candidates = candidatesFor(move);
  const [likely, others] = partition(candidates, ({ expected }) => move !== 'in' || expected);
  const idsOf = (members: CrewMember[]): string[] => members.map(({ id }) => id);
  const tickedIds = xor(idsOf(likely), flipped);
  const ticked = candidates.filter(({ id }) => tickedIds.includes(id));
  const count = ticked.length;

  const moves = MOVES.filter((option) => option === move || candidatesFor(option).length > 0);

  function switchTo(chosen: CrewMove): void {
    setFlipped([]);
    navigation.setParams({ move: chosen });
  }

  async function confirm(): Promise<void> {
    await moveCrew(move, ticked);
    setFlipped([]);
    navigation.goBack();
    tell(t(`hours.moves.${move}.done`, { count }));
  }

  function titleOver(members: CrewMember[], title: string): ReactElement {
    const unticked = members.filter(({ id }) => !tickedIds.includes(id));
    const all = unticked.length === 0;
    return (
      <CardTitle title={title}>
        <LinkButton
          label={t(all ? 'common.tickNone' : 'common.tickAll')}
          onPress={() => setFlipped(xor(flipped, idsOf(all ? members : unticked)))}
        />
      </CardTitle>
    );
  }

  function statusOf({ state, latest }: CrewMember): string | undefined {
    if (!latest || state === 'off') return undefined;
    return t(`hours.states.${state}`, {
      time: format.time(latest.end ?? latest.start),
      location: nameOf('locations', latest.locationId),
    });
  }

  const groups = [
    { key: 'likely', title: t(move === 'in' ? 'hours.lastCrew' : 'hours.theCrew'), members: likely },
    { key: 'others', title: t(likely.length > 0 ? 'hours.others' : 'setup.members.tab'), members: others },
  ];
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      <Button
        icon={MOVE_ICONS[move]}
        label={count > 0 ? t(`hours.moves.${move}.confirm`, { count }) : t('hours.tickSome')}
        disabled={count === 0}
        onPress={() => action.run(confirm)}
      />
    </>
  );
  return (
    <Screen title={t('hours.crewClock', { location: nameOf('locations', locationId) })} footer={footer}>
      <CardList
        header={
          <>
            {moves.length > 1 && (
              <Chips
                label={t('hours.theCrew')}
                options={moves.map((value) => ({ value, label: t(`hours.moves.${value}.name`) }))}
                value={move}
                onChange={switchTo}
              />
            )}
            {crew.length >= SEARCH_FROM && <SearchField value={search} onChange={setSearch} />}
          </>
        }
        sections={groups.map(({ key, title, members }) => {
          const items = members.filter(({ name }) => matchesSearch(name, search));
          return { key, title: titleOver(items, title), items };
        })}
        renderRow={(member) => (
          <Row
            title={member.name}
            detail={statusOf(member)}
            checked={tickedIds.includes(member.id)}
            onPress={() => setFlipped(xor(flipped, [member.id]))}
          />
        )}
        empty={
          <EmptyState icon="people-outline" title={t('hours.nobody')} message={t('hours.nobodyDetail')} />
        }
      />
    </Screen>
  );
}
