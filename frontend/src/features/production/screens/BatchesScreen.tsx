import { groupBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Awaiting,
  Button,
  Card,
  CardList,
  CardTitle,
  EmptyState,
  Folded,
  IconButton,
  LinkButton,
  PeriodFilter,
  Row,
  Screen,
  Tiles,
} from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { SyncBanner } from '../../sync/components/SyncBanner.tsx';
import { BatchFilters } from '../components/BatchFilters.tsx';
import { BatchRow } from '../components/BatchRow.tsx';
import { totalOf } from '../hooks/useBatches.ts';
import { useBatchLog, type SizeTotal } from '../hooks/useBatchLog.ts';

function Totals({ totals }: { totals: SizeTotal[] }): ReactElement {
  const { t, format } = useWords();
  const { productName } = useSetup();
  const figures = [
    { value: format.number(totalOf(totals, 'netKg')), label: t('common.kgNet') },
    { value: format.euro(totalOf(totals, 'revenue')), label: t('common.revenue') },
  ];
  return (
    <Card rows>
      <View className="py-3">
        <Tiles paired figures={figures} />
      </View>
      <Folded items={totals} most={2}>
        {({ sizeId, batches, noRateBatches, netKg, revenue }) => (
          <Row
            key={sizeId}
            title={productName(sizeId)}
            detail={t('production.batchCount', { count: batches })}
            badges={[
              noRateBatches > 0 && {
                label: t('production.withoutRate', { count: noRateBatches }),
                tone: 'warning',
              },
            ]}
            value={format.kg(netKg)}
            valueDetail={format.euro(revenue)}
          />
        )}
      </Folded>
    </Card>
  );
}

export function BatchesScreen({
  route: { params: filter },
  navigation,
}: ScreenProps<'Batches'>): ReactElement {
  const { t, format } = useWords();
  const { nameOf, productName } = useSetup();
  const log = useBatchLog(filter);
  const [filtering, setFiltering] = useState(false);
  const { from, to, clientId, locationId, speciesId, sizeId, status } = filter;
  const narrowedTo = dotted(
    clientId && nameOf('clients', clientId),
    locationId && nameOf('locations', locationId),
    sizeId ? productName(sizeId) : speciesId && nameOf('species', speciesId),
    status && t(`production.statuses.${status}`),
  );
  const add = {
    icon: 'add',
    label: t('production.add'),
    onPress: () =>
      navigation.navigate('BatchForm', { values: { locationId, date: from === to ? from : undefined } }),
  } as const;
  const days = Object.entries(groupBy(log.data?.batches ?? [], ({ date }) => date));
  return (
    <Screen
      title={t('production.batches')}
      banner={<SyncBanner />}
      actions={<IconButton tone="card" {...add} />}
    >
      <CardList
        header={
          <>
            <PeriodFilter period={filter} onChange={navigation.setParams}>
              <LinkButton
                icon={narrowedTo ? 'funnel' : 'funnel-outline'}
                label={narrowedTo || t('production.filters')}
                onPress={() => setFiltering(!filtering)}
              />
            </PeriodFilter>
            {filtering && <BatchFilters filter={filter} onChange={navigation.setParams} />}
            {log.data && days.length > 0 && <Totals totals={log.data.totals} />}
          </>
        }
        sections={days.map(([date, items]) => ({
          key: date,
          title: <CardTitle title={format.dayTitle(date)} />,
          items,
        }))}
        renderRow={(batch) => <BatchRow batch={batch} withLocation={!locationId} />}
        empty={
          log.data ? (
            <EmptyState
              icon="fish-outline"
              title={t('common.noProduction')}
              message={t('production.tryOther')}
            >
              <Button kind="secondary" {...add} />
            </EmptyState>
          ) : (
            <Awaiting read={log} offlineMessage={t('common.olderDays')} />
          )
        }
        onRefresh={log.refetch}
        onEndReached={log.readMore}
      />
    </Screen>
  );
}
