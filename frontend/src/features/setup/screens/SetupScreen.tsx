import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  CardList,
  Chips,
  EmptyState,
  PickerField,
  Row,
  Screen,
  useSearch,
  type IconName,
} from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate, type SetupTab, type TabProps } from '../../../navigation/routes.ts';
import { useBatches } from '../../production/hooks/useBatches.ts';
import { SyncBanner } from '../../sync/components/SyncBanner.tsx';
import { useSync } from '../../sync/hooks/useSync.ts';
import { ProgressCard } from '../components/ProgressCard.tsx';
import { FORMS, STEPS, useStepsLeft, type Step } from '../hooks/useProgress.ts';
import { optionsOf, preselect, useSetup } from '../hooks/useSetup.ts';
import { useSetupSections } from '../hooks/useSetupSections.tsx';

/** Each tab's icon, and the lists that must have something before it can. */
const TABS: Record<SetupTab, { icon: IconName; needs: Exclude<Step, 'locations' | 'rates'>[] }> = {
  clients: { icon: 'business-outline', needs: [] },
  locations: { icon: 'location-outline', needs: ['clients'] },
  species: { icon: 'fish-outline', needs: [] },
  sizes: { icon: 'resize-outline', needs: ['species'] },
  rates: { icon: 'pricetag-outline', needs: ['clients', 'species', 'sizes'] },
  members: { icon: 'people-outline', needs: [] },
};

export function SetupScreen({ route, navigation }: TabProps<'Setup'>): ReactElement {
  const tab = route.params?.tab ?? 'clients';
  const { t } = useWords();
  const navigate = useNavigate();
  const setup = useSetup();
  const stepsLeft = useStepsLeft();
  const [startedUnready] = useState(stepsLeft.length > 0);
  const awaitsFirstBatch = useBatches().length === 0 && startedUnready;
  const [pickedClientId, setClientId] = useState<string>();
  const clients = optionsOf(setup.clients);
  const clientId = preselect(clients, pickedClientId, clients[0]?.value);

  // The owner is always on the list of employees.
  const isEmpty = setup[tab].length === (tab === 'members' ? 1 : 0);
  const showsProgress = (stepsLeft.length > 0 || awaitsFirstBatch) && tab !== 'members';
  const showsClient = tab === 'rates' && !isEmpty;
  const search = useSearch(tab === 'members' ? setup.members.length : 0);
  const sections = useSetupSections(tab, clientId).map((section) => ({
    ...section,
    items: section.items.filter(({ title }) => search.matches(title)),
  }));

  const missing = TABS[tab].needs.find((step) => stepsLeft.includes(step));
  const adding = missing ?? tab;
  const add = (
    <Button
      icon="add"
      label={t(`setup.${adding}.add`)}
      onPress={() => (adding === 'rates' ? navigate('RateForm', { clientId }) : navigate(FORMS[adding], {}))}
    />
  );
  const pickCommon = adding === 'species' && (
    <Button kind="secondary" label={t('setup.species.common')} onPress={() => navigate('CommonSpecies')} />
  );
  const prompt = (
    <EmptyState
      icon={TABS[tab].icon}
      title={t(`setup.${tab}.first`)}
      message={[t(`setup.${tab}.why`), missing && t(`setup.needs.${missing}`)].join(' ')}
    >
      {add}
      {pickCommon}
    </EmptyState>
  );

  return (
    <Screen title={t('common.tabs.Setup')} banner={<SyncBanner />} footer={!isEmpty && add}>
      <View className="px-4 pb-1 pt-3">
        <Chips
          label={t('common.tabs.Setup')}
          options={[...STEPS, 'members' as const].map((value) => ({
            value,
            label: t(`setup.${value}.tab`),
          }))}
          value={tab}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
      </View>
      <CardList
        key={tab}
        header={
          (showsProgress || showsClient || search.field) && (
            <>
              {search.field}
              {showsProgress && <ProgressCard />}
              {showsClient && (
                <PickerField
                  label={t('common.client')}
                  options={clients}
                  value={clientId}
                  onChange={setClientId}
                />
              )}
            </>
          )
        }
        sections={sections}
        renderRow={(row, first) => <Row {...row} first={first} />}
        empty={search.field ? undefined : prompt}
        footer={isEmpty ? tab === 'members' && prompt : pickCommon}
        onRefresh={useSync().run}
      />
    </Screen>
  );
}
