import { INVOICE_STATUSES, type InvoiceStatus, type InvoiceSummary, type Unbilled } from '@graat/domain';
import { useState, type ReactElement } from 'react';
import {
  Awaiting,
  Button,
  Card,
  CardList,
  CardTitle,
  EmptyState,
  Folded,
  Pair,
  PickerField,
  Row,
  Screen,
  periodName,
} from '../../../components/index.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useRemote, useRemotePages } from '../../../hooks/useRemote.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { SetupButton } from '../../setup/components/NoLocations.tsx';
import { filterOptions, useSetup } from '../../setup/hooks/useSetup.ts';
import { SyncBanner } from '../../sync/components/SyncBanner.tsx';
import { useReachable } from '../../sync/hooks/useSync.ts';
import { statusBadge } from '../components/InvoiceParts.tsx';
import { subjectFor } from '../subjects.ts';

function UnbilledCard({ items }: { items: Unbilled[] }): ReactElement {
  const { t, format } = useWords();
  const { nameOf } = useSetup();
  const today = useToday();
  const navigate = useNavigate();
  return (
    <Card rows>
      <CardTitle title={t('invoices.unbilled')} />
      <Folded items={items} most={3}>
        {(item) => (
          <Row
            key={item.clientId}
            title={nameOf('clients', item.clientId)}
            detail={dotted(
              t('production.batchCount', { count: item.batches }),
              t('invoices.since', { date: format.shortDate(item.oldestDate) }),
            )}
            badges={[
              item.noRateBatches > 0 && {
                label: t('production.withoutRate', { count: item.noRateBatches }),
                tone: 'warning',
              },
            ]}
            value={format.euro(item.revenue)}
            valueTone="primary"
            onPress={() => navigate('Draft', { subject: subjectFor(item, today) })}
          />
        )}
      </Folded>
    </Card>
  );
}

function InvoiceRow({ invoice, first }: { invoice: InvoiceSummary; first: boolean }): ReactElement {
  const words = useWords();
  const navigate = useNavigate();
  const { id, status, periodFrom: from, periodTo: to } = invoice;
  return (
    <Row
      first={first}
      title={invoice.clientName}
      detail={dotted(invoice.number, periodName(words, { from, to }))}
      valueBadge={statusBadge(words, status)}
      badges={[
        !!invoice.correctsInvoiceId && { label: words.t('invoices.correction'), tone: 'muted-strong' },
      ]}
      value={words.format.euro(invoice.total)}
      onPress={() => navigate(status === 'draft' ? 'Draft' : 'Invoice', { id })}
    />
  );
}

export function InvoicesScreen(): ReactElement {
  const { t } = useWords();
  const { clients } = useSetup();
  const reachable = useReachable();
  const navigate = useNavigate();
  const [query, setQuery] = useState<{ status?: InvoiceStatus; clientId?: string }>({});
  const unbilled = useRemote('listUnbilled', undefined);
  const log = useRemotePages('getInvoiceLog', { query });
  const read = {
    failure: reachable ? log.failure : ({ kind: 'offline' } as const),
    refetch: () => Promise.all([log.refetch(), unbilled.refetch()]),
  };
  const invoices = read.failure ? undefined : log.data?.flatMap(({ items }) => items);
  const filtered = !!(query.status ?? query.clientId);
  const statuses = INVOICE_STATUSES.map((id) => ({ id, name: t(`invoices.statuses.${id}`) }));

  const header = !read.failure && (
    <>
      {!!unbilled.data?.items.length && <UnbilledCard items={unbilled.data.items} />}
      {(filtered || !!invoices?.length) && (
        <Pair>
          <PickerField
            label={t('common.status')}
            options={filterOptions(t('common.all'), statuses)}
            value={query.status ?? ''}
            onChange={(value) =>
              setQuery({ ...query, status: INVOICE_STATUSES.find((status) => status === value) })
            }
          />
          <PickerField
            label={t('common.client')}
            options={filterOptions(t('common.allClients'), clients)}
            value={query.clientId ?? ''}
            onChange={(value) => setQuery({ ...query, clientId: value || undefined })}
          />
        </Pair>
      )}
    </>
  );
  const footer = !read.failure && clients.length > 0 && (
    <Button icon="add" label={t('invoices.new')} onPress={() => navigate('Draft', {})} />
  );
  return (
    <Screen title={t('common.tabs.Invoices')} banner={<SyncBanner />} footer={footer}>
      <CardList
        header={header}
        sections={[{ key: 'invoices', items: invoices ?? [] }]}
        renderRow={(invoice, first) => <InvoiceRow invoice={invoice} first={first} />}
        empty={
          invoices ? (
            <EmptyState
              icon="receipt-outline"
              title={t(filtered ? 'invoices.noneFound' : 'invoices.none')}
              message={t(filtered ? 'invoices.noneFoundDetail' : 'invoices.noneDetail')}
            >
              {clients.length === 0 && <SetupButton />}
            </EmptyState>
          ) : (
            <Awaiting read={read} offlineMessage={t('invoices.offline')} />
          )
        }
        onRefresh={read.refetch}
        onEndReached={log.readMore}
      />
    </Screen>
  );
}
