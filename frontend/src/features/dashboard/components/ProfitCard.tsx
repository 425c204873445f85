import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Card, CardTitle, Folded, Footnote, Meter, Row, Text } from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import type { FiguresProps } from './Gaps.tsx';

/** Losses come first, so that they never hide under the fold. */
export function ProfitCard({ figures, query }: FiguresProps): ReactElement {
  const { t, format } = useWords();
  const { productName } = useSetup();
  const navigate = useNavigate();
  const products = orderBy(
    figures.products,
    [({ profit }) => profit < 0, ({ profit }) => Math.abs(profit)],
    ['desc', 'desc'],
  );
  const largest = Math.max(...products.map(({ profit }) => Math.abs(profit)));
  return (
    <Card rows>
      <CardTitle title={t('dashboard.products')} />
      <Folded items={products}>
        {({ speciesId, sizeId, netKg, yieldPct, revenue, laborCost, profit, noRateBatches }) => (
          <Row
            key={sizeId}
            title={productName(sizeId)}
            detail={dotted(
              format.kg(Math.round(netKg)),
              yieldPct !== null && t('production.yield', { pct: format.percent(yieldPct) }),
            )}
            badges={[
              noRateBatches > 0 && {
                label: t('production.withoutRate', { count: noRateBatches }),
                tone: 'warning',
              },
            ]}
            value={format.wholeEuro(profit)}
            valueTone={profit < 0 ? 'error' : 'primary'}
            valueDetail={profit < 0 ? t('dashboard.loss') : undefined}
            onPress={() => navigate('Batches', { ...query, speciesId, sizeId })}
          >
            <Meter share={Math.abs(profit) / largest} loss={profit < 0} />
            <Text variant="caption" tone="muted">
              {t('dashboard.revenueLessLabour', {
                revenue: format.wholeEuro(revenue),
                labour: format.wholeEuro(laborCost),
              })}
            </Text>
          </Row>
        )}
      </Folded>
      <Footnote>{t('dashboard.productsNote')}</Footnote>
    </Card>
  );
}
