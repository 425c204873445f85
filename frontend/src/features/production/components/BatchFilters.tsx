import type { BatchFilter } from '@graat/domain';
import type { ReactElement } from 'react';
import { Pair, PickerField, type Option } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { distinctLocations, filterOptions, useSetup } from '../../setup/hooks/useSetup.ts';

type Narrowing = Exclude<keyof BatchFilter, 'from' | 'to'>;
const STATUSES = ['noRate', 'uninvoiced', 'invoiced'] as const;

export function BatchFilters({
  filter,
  onChange,
}: {
  filter: BatchFilter;
  onChange(change: Partial<BatchFilter>): void;
}): ReactElement {
  const { t } = useWords();
  const setup = useSetup();
  const all = t('common.all');
  const field = (
    name: Narrowing,
    label: string,
    options: Option[],
    cleared?: Partial<BatchFilter>,
  ): ReactElement => (
    <PickerField
      label={label}
      options={options}
      value={filter[name] ?? ''}
      onChange={(value) => onChange({ ...cleared, [name]: value || undefined })}
    />
  );
  return (
    <>
      <Pair>
        {field('clientId', t('common.client'), filterOptions(all, setup.clients), { locationId: undefined })}
        {field('locationId', t('common.location'), filterOptions(all, distinctLocations(setup)), {
          clientId: undefined,
        })}
      </Pair>
      <Pair>
        {field('speciesId', t('common.species'), filterOptions(all, setup.species), { sizeId: undefined })}
        {field('sizeId', t('common.size'), filterOptions(all, setup.sizesOf(filter.speciesId)))}
      </Pair>
      {field(
        'status',
        t('common.status'),
        filterOptions(
          all,
          STATUSES.map((id) => ({ id, name: t(`production.statuses.${id}`) })),
        ),
      )}
    </>
  );
}
