import type { Invoice } from '@graat/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  CardTitle,
  FailureNotice,
  Icon,
  LinkButton,
  Notice,
  Page,
  Row,
  Screen,
  Text,
  periodName,
} from '../../../components/index.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useRemote } from '../../../hooks/useRemote.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useCompany } from '../../company/hooks/useCompany.ts';
import { LinesCard, statusBadge } from '../components/InvoiceParts.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { useDelivery } from '../hooks/useDelivery.ts';

function Step({ at, done, pending }: { at: string | null; done: string; pending?: string }): ReactElement {
  const { format } = useWords();
  return (
    <View accessible className="flex-row items-center gap-2">
      <Icon name={at ? 'checkmark-circle' : 'ellipse-outline'} tone={at ? 'primary' : 'muted'} />
      <Text variant="label" tone={at ? 'ink' : 'muted'} className="flex-1">
        {at ? done : pending}
      </Text>
      {!!at && (
        <Text variant="caption" tone="muted">
          {format.moment(at)}
        </Text>
      )}
    </View>
  );
}

function DeliveryButtons({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useWords();
  const delivery = useDelivery(invoice);
  const { run, running, failure } = useAction();
  const doing = (way: keyof typeof delivery): { busy: boolean; onPress(): void } => ({
    busy: running === way,
    onPress: () => run(delivery[way], way),
  });
  return (
    <>
      <FailureNotice failure={failure} />
      <ButtonRow>
        <Button kind="secondary" icon="share-outline" label={t('invoices.share')} {...doing('share')} />
        <Button
          kind={invoice.status === 'final' ? 'primary' : 'secondary'}
          icon="mail-outline"
          label={t('invoices.email')}
          {...doing('email')}
        />
      </ButtonRow>
      {invoice.status === 'export_failed' && (
        <Button icon="refresh" label={t('common.retry')} {...doing('export')} />
      )}
      {(invoice.status === 'final' || invoice.status === 'sent') && (
        <Button
          kind={invoice.sentAt ? 'primary' : 'secondary'}
          icon="paper-plane-outline"
          label={t('invoices.export')}
          {...doing('export')}
        />
      )}
    </>
  );
}

export function InvoiceScreen({ route, navigation }: ScreenProps<'Invoice'>): ReactElement {
  const { id } = route.params;
  const words = useWords();
  const { t, format } = words;
  const { accountingLinked } = useCompany();
  const read = useRemote('getInvoice', { id });

  function draw(invoice: Invoice): ReactElement {
    const { clientId, periodFrom, periodTo, correctsInvoiceId, dueAt, exportError } = invoice;
    const term = correctsInvoiceId
      ? t('invoices.correction')
      : dueAt && t('invoices.due', { date: format.shortDate(dueAt) });
    return (
      <Screen title={invoice.number ?? t('invoices.draft')} footer={<DeliveryButtons invoice={invoice} />}>
        <Page onRefresh={read.refetch}>
          <Card rows>
            <Row
              first
              title={invoice.clientName}
              detail={dotted(periodName(words, { from: periodFrom, to: periodTo }), term)}
              valueBadge={statusBadge(words, invoice.status)}
              value={format.euro(invoice.total)}
              valueTone="primary"
            />
          </Card>
          {!!exportError && (
            <Notice
              tone="error"
              title={t('invoices.exportFailed')}
              detail={exportError}
              onPress={accountingLinked ? undefined : () => navigation.navigate('CompanyDetails')}
            />
          )}
          <LinesCard amounts={invoice} reverseCharge={invoice.reverseCharge}>
            <LinkButton
              leadsOn
              label={t('production.batchCount', { count: invoice.batchIds.length })}
              onPress={() => navigation.navigate('InvoiceWork', { id })}
            />
          </LinesCard>
          <Card>
            <Step at={invoice.issuedAt} done={t('invoices.finalized')} />
            <Step at={invoice.sentAt} done={t('invoices.emailed')} pending={t('invoices.notEmailed')} />
            <Step at={invoice.exportedAt} done={t('invoices.exported')} pending={t('invoices.notExported')} />
          </Card>
          <Card rows>
            <CardTitle title={t('invoices.corrections')} />
            {!!correctsInvoiceId && (
              <Row
                icon="receipt-outline"
                title={t('invoices.original')}
                onPress={() => navigation.push('Invoice', { id: correctsInvoiceId })}
              />
            )}
            {invoice.corrections.map((correction) => (
              <Row
                key={correction.id}
                icon="receipt-outline"
                title={correction.number ?? t('invoices.statuses.draft')}
                detail={t('invoices.correction')}
                onPress={() =>
                  navigation.push(correction.number ? 'Invoice' : 'Draft', { id: correction.id })
                }
              />
            ))}
            {invoice.creditableBatches > 0 && (
              <Row
                icon="return-up-back-outline"
                title={t('invoices.correct')}
                detail={t('invoices.correctDetail')}
                onPress={() =>
                  navigation.push('Draft', {
                    subject: { clientId, periodFrom, periodTo, correctsInvoiceId: id },
                  })
                }
              />
            )}
          </Card>
        </Page>
      </Screen>
    );
  }

  return <Loaded read={read}>{draw}</Loaded>;
}
