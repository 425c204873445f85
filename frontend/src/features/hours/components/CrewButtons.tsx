import type { ReactElement } from 'react';
import { Button, ButtonRow, type IconName } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate, type CrewMove } from '../../../navigation/routes.ts';
import { useCrew, type CrewMember } from '../hooks/useCrew.ts';

export const MOVE_ICONS: Record<CrewMove, IconName> = {
  in: 'people-outline',
  break: 'cafe-outline',
  resume: 'play-outline',
  out: 'stop-circle-outline',
};

/** What a leader most likely does next with a crew; the last one is the main action. */
export function likelyMoves(crew: readonly CrewMember[]): CrewMove[] {
  const working = crew.filter(({ state }) => state === 'working').length;
  if (crew.some(({ state }) => state === 'onBreak')) return ['out', 'resume'];
  // A few who clocked in on their own phones do not make a crew at work.
  return working === 0 || crew.filter(({ expected }) => expected).length > working
    ? ['in']
    : ['break', 'out'];
}

export function CrewButtons({ locationId }: { locationId: string }): ReactElement {
  const { t } = useWords();
  const navigate = useNavigate();
  const moves = likelyMoves(useCrew(locationId));
  return (
    <ButtonRow>
      {moves.map((move) => (
        <Button
          key={move}
          kind={move === moves.at(-1) ? 'primary' : 'secondary'}
          icon={MOVE_ICONS[move]}
          label={t(`hours.moves.${move}.open`)}
          onPress={() => navigate('CrewClock', { locationId, move })}
        />
      ))}
    </ButtonRow>
  );
}
