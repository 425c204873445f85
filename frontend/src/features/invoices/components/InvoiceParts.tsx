import { lineKey, productTitle, type Amounts, type InvoiceLine, type InvoiceStatus } from '@graat/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardTitle, Outcome, Row, Text, type BadgeProps } from '../../../components/index.ts';
import { useWords, type Words } from '../../../i18n/useWords.ts';

const TONES: Record<InvoiceStatus, BadgeProps['tone']> = {
  draft: 'muted-strong',
  final: 'warning',
  sent: 'info',
  exported: 'primary',
  export_failed: 'error',
};

export function statusBadge({ t }: Words, status: InvoiceStatus): BadgeProps {
  return { label: t(`invoices.statuses.${status}`), tone: TONES[status] };
}

function Sum({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <Text tone="muted-strong" className="flex-1">
        {label}
      </Text>
      <Text tone="muted-strong" tabular>
        {value}
      </Text>
    </View>
  );
}

/** An invoice's lines and totals. The children stand beside the title. */
export function LinesCard({
  amounts,
  reverseCharge,
  children,
}: {
  amounts: Amounts<InvoiceLine>;
  reverseCharge: boolean;
  children?: ReactNode;
}): ReactElement {
  const { t, format } = useWords();
  return (
    <Card rows>
      <CardTitle title={t('invoices.lines')}>{children}</CardTitle>
      {amounts.lines.map((line) => (
        <Row
          key={lineKey(line)}
          title={productTitle(line)}
          detail={
            line.pricePerKg > 0
              ? `${format.kg(line.netKg)} × ${format.price(line.pricePerKg)}`
              : format.kg(line.netKg)
          }
          badges={[line.pricePerKg === 0 && { label: t('production.noRate'), tone: 'warning' }]}
          value={format.euro(line.amount)}
        />
      ))}
      <View className="gap-2 border-t border-hairline py-3">
        <Sum label={t('invoices.subtotal')} value={format.euro(amounts.subtotal)} />
        <Sum
          label={
            reverseCharge
              ? t('common.reverseCharge')
              : t('invoices.vat', { pct: format.number(amounts.vatPct) })
          }
          value={format.euro(amounts.vatAmount)}
        />
        <Outcome value={format.euro(amounts.total)}>
          <Text variant="strong">{t('invoices.total')}</Text>
        </Outcome>
      </View>
    </Card>
  );
}
