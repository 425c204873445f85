import type { ReactElement } from 'react';
import { FormChecklist, FormPicker, FormText } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { RecordFormScreen } from '../components/RecordFormScreen.tsx';
import { useRecordForm } from '../hooks/useRecordForm.ts';
import { optionsOf, preselect, useSetup } from '../hooks/useSetup.ts';

export function LocationFormScreen({ route: { params } }: ScreenProps<'LocationForm'>): ReactElement {
  const { t } = useWords();
  const { clients, members } = useSetup();
  const form = useRecordForm('locations', params.id, {
    name: '',
    clientId: preselect(optionsOf(clients)),
    leaderIds: new Array<string>(),
    archived: false,
  });
  const { clientId, leaderIds } = form.values;
  const leaders = members.filter(
    ({ id, role, active }) => (role === 'leader' && active) || leaderIds.includes(id),
  );
  return (
    <RecordFormScreen kind="locations" id={params.id} form={form}>
      <FormText name="name" kind="name" label={t('common.name')} hint={t('setup.locations.nameHint')} />
      <FormPicker name="clientId" label={t('common.client')} options={optionsOf(clients, clientId)} />
      <FormChecklist
        name="leaderIds"
        title={t('setup.locations.leaders')}
        options={optionsOf(leaders)}
        note={t(leaders.length > 0 ? 'setup.locations.leadersHint' : 'setup.locations.noLeaders')}
      />
    </RecordFormScreen>
  );
}
