import { periodAround, type Period } from '@graat/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  Awaiting,
  EmptyState,
  Page,
  PeriodFilter,
  PickerField,
  Screen,
  StaleNotice,
  Text,
} from '../../../components/index.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useRemote } from '../../../hooks/useRemote.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { filterOptions, useSetup } from '../../setup/hooks/useSetup.ts';
import { SyncBanner } from '../../sync/components/SyncBanner.tsx';
import { HourGaps, ProfitGaps, RevenueGaps, type FiguresProps } from '../components/Gaps.tsx';
import { Headlines } from '../components/Headlines.tsx';
import { ProductivityCard } from '../components/ProductivityCard.tsx';
import { ProfitCard } from '../components/ProfitCard.tsx';
import { RevenueCard } from '../components/RevenueCard.tsx';
import { comparisonPeriod } from '../periods.ts';

const REFRESH_MS = 15_000;

function Figures(props: FiguresProps): ReactElement {
  const { t } = useWords();
  const { figures, query } = props;
  const periodBefore = comparisonPeriod(query, useToday());
  const before = useRemote('getDashboard', { query: { ...query, ...periodBefore } }, { keep: true });
  const produced = figures.products.length > 0;
  return (
    <>
      {(produced || figures.totals.hours > 0) && (
        <Headlines figures={figures} before={before.data} periodBefore={periodBefore} />
      )}
      <RevenueGaps {...props} />
      {produced ? (
        <RevenueCard {...props} />
      ) : (
        <EmptyState
          icon="bar-chart-outline"
          title={t('common.noProduction')}
          message={t('dashboard.emptyDetail')}
        />
      )}
      <ProfitGaps {...props} />
      {produced && <ProfitCard {...props} />}
      <HourGaps {...props} />
      {produced && <ProductivityCard figures={figures} of="locations" />}
      {produced && <ProductivityCard figures={figures} of="employees" />}
    </>
  );
}

/** The Dashboard tab. */
export function FiguresScreen(): ReactElement {
  const { t, format } = useWords();
  const { clients } = useSetup();
  const today = useToday();
  const [chosen, setPeriod] = useState<Period>();
  const [clientId, setClientId] = useState('');
  const query = { ...(chosen ?? periodAround(today, 'week')), clientId: clientId || undefined };
  const read = useRemote('getDashboard', { query }, { pollMs: useIsFocused() ? REFRESH_MS : 0, keep: true });
  const updated = read.data && !read.failure && (
    <Text variant="label" tone="tint" className="pr-2">
      {t('dashboard.updated', { time: format.time(read.data.generatedAt) })}
    </Text>
  );
  return (
    <Screen title={t('common.tabs.Dashboard')} actions={updated} banner={<SyncBanner />}>
      <Page onRefresh={read.refetch}>
        <PeriodFilter period={query} onChange={setPeriod}>
          <PickerField
            label={t('common.client')}
            options={filterOptions(t('common.allClients'), clients)}
            value={clientId}
            onChange={setClientId}
          />
        </PeriodFilter>
        <StaleNotice read={read} />
        {read.data ? (
          <Figures figures={read.data} query={query} />
        ) : (
          <Awaiting read={read} offlineMessage={t('dashboard.offline')} />
        )}
      </Page>
    </Screen>
  );
}
