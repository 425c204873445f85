import { findRate } from '@graat/domain';
import type { ReactElement } from 'react';
import {
  Card,
  CardTitle,
  DeleteButton,
  Footnote,
  FormDate,
  FormPicker,
  FormScreen,
  FormText,
  Pair,
  Row,
  Text,
} from '../../../components/index.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useRateForm } from '../hooks/useRateForm.ts';
import { optionsOf, useSetup } from '../hooks/useSetup.ts';

export function RateFormScreen({ route }: ScreenProps<'RateForm'>): ReactElement {
  const { t, format } = useWords();
  const { clients, species, sizesOf, ratesFor } = useSetup();
  const today = useToday();
  const { form, editing, edit, remove } = useRateForm(route.params);
  const { clientId, speciesId, sizeId } = form.values;
  const history = [...ratesFor(clientId, sizeId)].reverse();
  const current = findRate(history, { clientId, sizeId, date: today });
  const bin = editing && (
    <DeleteButton
      title={t('setup.rates.deleteTitle', { price: format.price(editing.pricePerKgNet) })}
      message={t('setup.rates.deleteMessage')}
      action={form.action}
      onDelete={() => remove(editing)}
    />
  );
  return (
    <FormScreen title={t(editing ? 'setup.rates.edit' : 'setup.rates.add')} form={form} actions={bin}>
      <FormPicker name="clientId" label={t('common.client')} options={optionsOf(clients, clientId)} />
      <Pair>
        <FormPicker
          name="speciesId"
          label={t('common.species')}
          options={optionsOf(
            species.filter(({ id }) => sizesOf(id).length > 0),
            speciesId,
          )}
          onPick={() => form.set({ sizeId: '' })}
        />
        <FormPicker
          name="sizeId"
          label={t('common.size')}
          options={[
            { value: '', label: t('setup.rates.allSizes') },
            ...optionsOf(sizesOf(speciesId), sizeId),
          ]}
        />
      </Pair>
      <Pair>
        <FormText name="pricePerKgNet" kind="decimal" label={t('setup.rates.price')} />
        <FormDate name="validFrom" label={t('setup.rates.validFrom')} />
      </Pair>
      <Text variant="label" tone="muted">
        {t('setup.rates.effect')}
      </Text>
      {history.length > 0 && (
        <Card rows>
          <CardTitle title={t('setup.rates.history')} />
          {history.map((rate) => (
            <Row
              key={rate.id}
              title={t('setup.rates.from', { date: format.date(rate.validFrom) })}
              value={format.price(rate.pricePerKgNet)}
              badges={[
                rate === current && { label: t('setup.rates.current'), tone: 'primary' },
                rate.validFrom > today && { label: t('setup.rates.planned'), tone: 'info' },
                rate.id === editing?.id && { label: t('setup.rates.editing'), tone: 'warning' },
              ]}
              onPress={() => edit(rate)}
            />
          ))}
          <Footnote>{t('setup.rates.historyNote')}</Footnote>
        </Card>
      )}
    </FormScreen>
  );
}
