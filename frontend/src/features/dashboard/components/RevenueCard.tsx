import { daysBetween, isWithin, yearOf, isoWeekOf, type IsoDate } from '@graat/domain';
import { orderBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, Card, CardTitle, Folded, Meter, Row, Segmented } from '../../../components/index.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { grainsFor, revenuePer, type Grain } from '../periods.ts';
import type { FiguresProps } from './Gaps.tsx';

function OverTime({ figures, query, grain }: FiguresProps & { grain: Grain }): ReactElement {
  const { t, format } = useWords();
  const today = useToday();
  const navigate = useNavigate();
  const labels: Record<Grain, (from: IsoDate) => string> = {
    day: (from) =>
      daysBetween(query.from, query.to) < 7
        ? format.weekday(from)
        : `${format.weekday(from)}\n${format.shortDate(from)}`,
    week: (from) => `${t('dashboard.shortWeek', isoWeekOf(from))}\n${format.shortDate(from)}`,
    month: (from) => `${format.month(from)}\n${yearOf(from)}`,
    quarter: (from) =>
      `${t('dashboard.shortQuarter', { quarter: Math.ceil(Number(from.slice(5, 7)) / 3) })}\n${yearOf(from)}`,
    year: (from) => String(yearOf(from)),
  };
  const bars = revenuePer(grain, query, figures.revenueByDay).map(({ revenue, ...part }) => ({
    key: part.from,
    value: revenue,
    figure: format.whole(revenue),
    label: labels[grain](part.from),
    description: `${format.period(part)}: ${format.euro(revenue)}`,
    strong: isWithin(today, part),
    onPress: () => navigate('Batches', { ...query, ...part }),
  }));
  return (
    <View className="pb-3">
      <BarChart bars={bars} height={112} />
    </View>
  );
}

function PerClient({ figures, query }: FiguresProps): ReactElement {
  const { format } = useWords();
  const { nameOf } = useSetup();
  const navigate = useNavigate();
  const clients = orderBy(figures.revenueByClient, ['revenue'], ['desc']);
  return (
    <Folded items={clients}>
      {({ clientId, revenue }) => (
        <Row
          key={clientId}
          title={nameOf('clients', clientId)}
          value={format.wholeEuro(revenue)}
          valueTone="primary"
          onPress={() => navigate('Batches', { ...query, clientId })}
        >
          <Meter share={revenue / (clients[0]?.revenue ?? 1)} />
        </Row>
      )}
    </Folded>
  );
}

export function RevenueCard(props: FiguresProps): ReactElement {
  const { t } = useWords();
  const { from, to } = props.query;
  const grains = grainsFor(props.query);
  const views = from === to ? (['client', 'day'] as const) : ([...grains, 'client'] as const);
  const [chosen, setChosen] = useState<Grain | 'client'>();
  const view = views.find((option) => option === chosen) ?? views[0];
  return (
    <Card rows>
      <View className="py-2">
        <CardTitle title={t('dashboard.revenue')}>
          <Segmented
            compact
            label={t('dashboard.revenue')}
            options={views.map((value) => ({ value, label: t(`dashboard.per.${value}`) }))}
            value={view}
            onChange={setChosen}
          />
        </CardTitle>
      </View>
      {view === 'client' ? <PerClient {...props} /> : <OverTime {...props} grain={view} />}
    </Card>
  );
}
