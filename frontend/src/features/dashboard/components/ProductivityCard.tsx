import type { Dashboard } from '@graat/domain';
import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardTitle, Folded, Footnote, Row, useSearch } from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';

/** Kilograms per hour, for each employee or each location. */
export function ProductivityCard({
  figures,
  of,
}: {
  figures: Dashboard;
  of: 'employees' | 'locations';
}): ReactElement | null {
  const { t, format } = useWords();
  const { nameOf } = useSetup();
  const search = useSearch(figures[of].length);
  const rows = figures[of].map((row) =>
    'memberId' in row
      ? { ...row, id: row.memberId, name: nameOf('members', row.memberId) }
      : { ...row, id: row.locationId, name: nameOf('locations', row.locationId) },
  );
  if (rows.length === 0) return null;
  const shown = orderBy(
    rows.filter(({ name }) => search.matches(name)),
    [({ kgPerHour }) => kgPerHour ?? -1, 'name'],
    ['desc', 'asc'],
  );
  return (
    <Card rows>
      <CardTitle title={t(`dashboard.${of}`)} />
      {search.field && <View className="pb-3">{search.field}</View>}
      <Folded items={shown}>
        {({ id, name, netKg, hours, kgPerHour }) => (
          <Row
            key={id}
            icon={of === 'employees' ? 'initials' : 'location-outline'}
            title={name}
            detail={dotted(
              format.kg(Math.round(netKg)),
              t('hours.hours', { hours: format.oneDecimal(hours) }),
            )}
            value={kgPerHour === null ? '–' : format.oneDecimal(kgPerHour)}
            valueTone="primary"
            valueDetail={t('common.kgPerHour')}
          />
        )}
      </Folded>
      <Footnote>{t(`dashboard.${of}Note`)}</Footnote>
    </Card>
  );
}
