import type { ReactElement } from 'react';
import { FormPicker, FormText, Pair } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { RecordFormScreen } from '../components/RecordFormScreen.tsx';
import { useRecordForm } from '../hooks/useRecordForm.ts';
import { optionsOf, preselect, useSetup } from '../hooks/useSetup.ts';

export function SizeFormScreen({ route: { params } }: ScreenProps<'SizeForm'>): ReactElement {
  const { t } = useWords();
  const { species, sizesOf } = useSetup();
  const nextOrder = (speciesId: string): string => String((sizesOf(speciesId).at(-1)?.sortOrder ?? 0) + 1);
  const first =
    params.speciesId ?? preselect(optionsOf(species), species.find(({ id }) => sizesOf(id).length === 0)?.id);
  const form = useRecordForm(
    'sizes',
    params.id,
    { speciesId: first, label: '', sortOrder: nextOrder(first), archived: false },
    { sortOrder: 'small' },
  );
  const { speciesId } = form.values;
  return (
    <RecordFormScreen kind="sizes" id={params.id} form={form}>
      <FormPicker
        name="speciesId"
        label={t('common.species')}
        options={optionsOf(
          species.filter(({ id }) => !params.id || id === speciesId),
          speciesId,
        )}
        onPick={(picked) => form.set({ sortOrder: nextOrder(picked) })}
      />
      <Pair>
        <FormText name="label" label={t('common.size')} hint={t('setup.sizes.labelHint')} />
        <FormText
          name="sortOrder"
          kind="digits"
          label={t('setup.sizes.order')}
          hint={t('setup.sizes.orderHint')}
        />
      </Pair>
    </RecordFormScreen>
  );
}
