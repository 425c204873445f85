import { may } from '@graat/domain';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { useStepsLeft } from '../hooks/useProgress.ts';

/** Opens Setup at the first list that is still empty. */
export function SetupButton(): ReactElement {
  const { t } = useWords();
  const navigate = useNavigate();
  const [tab = 'locations'] = useStepsLeft();
  return (
    <Button
      icon="options-outline"
      label={t('setup.goTo')}
      onPress={() => navigate('Tabs', { screen: 'Setup', params: { tab } })}
    />
  );
}

export function NoLocations(): ReactElement {
  const { t } = useWords();
  const { role } = useMe();
  return (
    <EmptyState
      icon="location-outline"
      title={t('setup.locations.none')}
      message={t(`setup.locations.noneFor.${role}`)}
    >
      {may(role, 'manageSetup') && <SetupButton />}
    </EmptyState>
  );
}
