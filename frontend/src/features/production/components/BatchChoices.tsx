import { addDays } from '@graat/domain';
import { memo, type ReactElement } from 'react';
import { Chips, DateField, Pair, PickerField } from '../../../components/index.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { distinctLocations, optionsOf, preselect, useSetup } from '../../setup/hooks/useSetup.ts';
import type { BatchForm } from '../hooks/useBatchForm.ts';

type Props = Pick<BatchForm, 'recent' | 'errors' | 'change'> &
  Pick<BatchForm['values'], 'date' | 'locationId' | 'speciesId' | 'sizeId'>;

/** When, where and what. It does not redraw while a weight is typed. */
export const BatchChoices = memo(function BatchChoices({
  date,
  locationId,
  speciesId,
  sizeId,
  recent,
  errors,
  change,
}: Props): ReactElement {
  const { t } = useWords();
  const setup = useSetup();
  const { byId, species, sizesOf, productName } = setup;
  return (
    <>
      <Pair>
        <DateField
          label={t('common.date')}
          value={date}
          latest={addDays(useToday(), 1)}
          error={errors.date}
          onChange={(picked) => change({ date: picked })}
        />
        <PickerField
          label={t('common.location')}
          options={optionsOf(distinctLocations(setup), locationId)}
          value={locationId}
          error={errors.locationId}
          onChange={(id) => change({ locationId: id })}
        />
      </Pair>
      {recent.length > 1 && (
        <Chips
          label={t('production.recent')}
          options={recent.map(({ id }) => ({ value: id, label: productName(id) }))}
          value={sizeId}
          onChange={(id) => change({ sizeId: id, speciesId: byId.sizes[id]?.speciesId ?? '' })}
        />
      )}
      <Pair>
        <PickerField
          label={t('common.species')}
          options={optionsOf(species, speciesId)}
          value={speciesId}
          error={errors.speciesId}
          onChange={(id) =>
            change({
              speciesId: id,
              sizeId: preselect(optionsOf(sizesOf(id)), ...recent.map((size) => size.id)),
            })
          }
        />
        <PickerField
          label={t('common.size')}
          options={optionsOf(sizesOf(speciesId), sizeId)}
          value={sizeId}
          error={speciesId && sizesOf(speciesId).length === 0 ? t('production.noSizes') : errors.sizeId}
          onChange={(id) => change({ sizeId: id })}
        />
      </Pair>
    </>
  );
});
