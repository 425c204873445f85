import { may } from '@graat/domain';
import type { ReactElement } from 'react';
import { Button, Card, Notice, Outcome, Page, Row, Screen, Text } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';

export function LockedBatchScreen({ route, navigation }: ScreenProps<'LockedBatch'>): ReactElement {
  const { batch } = route.params;
  const { invoiceId, grossKg, yieldPct } = batch;
  const { t, format } = useWords();
  const { nameOf, productName } = useSetup();
  const isOwner = may(useMe().role, 'manageInvoices');
  const footer = isOwner && invoiceId && (
    <Button
      icon="receipt-outline"
      label={t('production.openInvoice')}
      onPress={() => navigation.navigate('Invoice', { id: invoiceId })}
    />
  );
  return (
    <Screen title={t('production.batch')} footer={footer}>
      <Page>
        <Notice
          tone="info"
          icon="lock-closed-outline"
          title={t('production.locked')}
          detail={t(isOwner ? 'production.lockedOwner' : 'production.lockedLeader')}
        />
        <Card rows>
          <Row
            first
            icon="fish-outline"
            title={productName(batch.sizeId)}
            detail={format.longDate(batch.date)}
            value={format.kg(batch.netKg)}
          />
          <Row
            icon="location-outline"
            title={nameOf('locations', batch.locationId)}
            detail={nameOf('clients', batch.clientId)}
          />
          {grossKg !== null && (
            <Row
              icon="scale-outline"
              title={t('production.gross')}
              detail={t('production.yield', { pct: format.percent(yieldPct ?? 0) })}
              value={format.kg(grossKg)}
            />
          )}
          {!!batch.note && <Row icon="create-outline" title={t('production.note')} detail={batch.note} />}
        </Card>
        <Outcome value={format.euro(batch.revenue)}>
          <Text variant="strong">{t('production.perKg', { price: format.price(batch.rateApplied) })}</Text>
        </Outcome>
      </Page>
    </Screen>
  );
}
