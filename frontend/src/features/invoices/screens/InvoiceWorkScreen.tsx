import { productTitle } from '@graat/domain';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { CardList, CardTitle, Row, Screen, Text } from '../../../components/index.ts';
import { useRemote } from '../../../hooks/useRemote.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Loaded } from '../components/Loaded.tsx';

/** The work behind a final invoice, as its appendix lists it. */
export function InvoiceWorkScreen({ route }: ScreenProps<'InvoiceWork'>): ReactElement {
  const { t, format } = useWords();
  return (
    <Loaded read={useRemote('getInvoiceDocument', route.params)}>
      {({ number, work }) => {
        const days = groupBy(
          work.map((row, index) => ({ ...row, id: String(index) })),
          ({ date }) => date,
        );
        return (
          <Screen title={number}>
            <CardList
              header={
                <Text variant="label" tone="muted">
                  {t('invoices.workIntro')}
                </Text>
              }
              sections={Object.entries(days).map(([date, items]) => ({
                key: date,
                title: <CardTitle title={format.dayTitle(date)} />,
                items,
              }))}
              renderRow={(row) => (
                <Row
                  icon="fish-outline"
                  title={productTitle(row)}
                  detail={row.locationName}
                  value={format.kg(row.netKg)}
                />
              )}
            />
          </Screen>
        );
      }}
    </Loaded>
  );
}
