import type { Dashboard, Period } from '@graat/domain';
import type { ReactElement } from 'react';
import { Card, Text, Tiles, type Figure } from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';

interface Props {
  figures: Dashboard;
  before: Dashboard | undefined;
  periodBefore: Period;
}

export function Headlines({ figures, before, periodBefore }: Props): ReactElement {
  const { t, format } = useWords();

  function tile(
    name: 'revenue' | 'profit' | 'netKg' | 'kgPerHour',
    label: string,
    show: (value: number) => string,
  ): Figure {
    const value = figures.totals[name];
    const was = before?.totals[name];
    if (value === null) return { value: '–', label };
    const change = was ? Math.round(((value - was) / Math.abs(was)) * 100) : null;
    const trend =
      change !== null && `${['▼', '=', '▲'][Math.sign(change) + 1]}\u00a0${format.whole(Math.abs(change))}%`;
    return { value: show(value), label: dotted(label, trend), tone: value < 0 ? 'error' : 'primary' };
  }

  const { standardHourlyCost } = figures;
  const notes = [
    !!before?.totals.netKg && t('dashboard.comparedWith', { period: format.period(periodBefore) }),
    standardHourlyCost !== null && t('dashboard.standardCost', { cost: format.euro(standardHourlyCost) }),
  ].filter(Boolean);
  return (
    <Card>
      <Tiles
        paired
        figures={[
          tile('revenue', t('common.revenue'), format.wholeEuro),
          tile('profit', t('dashboard.profit'), format.wholeEuro),
          tile('netKg', t('common.kgNet'), format.whole),
          tile('kgPerHour', t('common.kgPerHour'), format.oneDecimal),
        ]}
      />
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
