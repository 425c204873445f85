import { memo, type ReactElement } from 'react';
import { CardList, CardTitle, EmptyState, LinkButton, Row, useSearch } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { CrewMove } from '../../../navigation/routes.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { candidatesFor, type CrewMember } from '../hooks/useCrew.ts';

interface Props {
  crew: CrewMember[];
  move: CrewMove;
  ticked: CrewMember[];
  onChoose(members: CrewMember[], tick: boolean): void;
}

/** Those to whom a move applies, to tick. */
export const CrewList = memo(function CrewList({ crew, move, ticked, onChoose }: Props): ReactElement {
  const { t, format } = useWords();
  const { nameOf } = useSetup();
  const search = useSearch(crew.length);
  const [likely, others] = candidatesFor(move, crew);

  function titleOver(members: CrewMember[], title: string): ReactElement {
    const all = members.every((member) => ticked.includes(member));
    return (
      <CardTitle title={title}>
        <LinkButton
          label={t(all ? 'common.tickNone' : 'common.tickAll')}
          onPress={() => onChoose(members, !all)}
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
  return (
    <CardList
      header={search.field}
      sections={groups.map(({ key, title, members }) => {
        const items = members.filter(({ name }) => search.matches(name));
        return { key, title: titleOver(items, title), items };
      })}
      renderRow={(member) => (
        <Row
          title={member.name}
          detail={statusOf(member)}
          checked={ticked.includes(member)}
          onPress={() => onChoose([member], !ticked.includes(member))}
        />
      )}
      empty={<EmptyState icon="people-outline" title={t('hours.nobody')} message={t('hours.nobodyDetail')} />}
    />
  );
});
