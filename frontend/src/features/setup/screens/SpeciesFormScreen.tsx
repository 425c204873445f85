import type { ReactElement } from 'react';
import { FormText } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { RecordFormScreen } from '../components/RecordFormScreen.tsx';
import { useRecordForm } from '../hooks/useRecordForm.ts';

export function SpeciesFormScreen({ route: { params } }: ScreenProps<'SpeciesForm'>): ReactElement {
  const { t } = useWords();
  const form = useRecordForm('species', params.id, { name: '', archived: false });
  return (
    <RecordFormScreen kind="species" id={params.id} form={form}>
      <FormText
        name="name"
        label={t('common.name')}
        hint={t('setup.species.nameHint')}
        autoFocus={!params.id}
        onSubmitEditing={form.submit}
      />
    </RecordFormScreen>
  );
}
