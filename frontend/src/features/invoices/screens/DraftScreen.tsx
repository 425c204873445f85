import { Refusal, type Invoice } from '@graat/domain';
import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import {
  Awaiting,
  Button,
  ButtonRow,
  CardList,
  CardTitle,
  DeleteButton,
  EmptyState,
  FailureNotice,
  LinkButton,
  Row,
  Screen,
  Segmented,
  Text,
  useFeedback,
} from '../../../components/index.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { optionsOf, preselect, useSetup } from '../../setup/hooks/useSetup.ts';
import { DraftHeader } from '../components/DraftHeader.tsx';
import { LinesCard } from '../components/InvoiceParts.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { useDraft, type Draft } from '../hooks/useDraft.ts';
import { useStoredDraft } from '../hooks/useStoredDraft.ts';
import { lastWeek, subjectOf } from '../subjects.ts';

function NothingYet({ draft: { subject, choices, periodError } }: { draft: Draft }): ReactElement | null {
  const { t } = useWords();
  if (!subject.clientId) {
    return (
      <EmptyState
        icon="business-outline"
        title={t('invoices.chooseClient')}
        message={t('invoices.chooseClientDetail')}
      />
    );
  }
  if (periodError) return null;
  if (!choices.data) return <Awaiting read={choices} offlineMessage={t('invoices.offline')} />;
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('invoices.nothingFree')}
      message={t('invoices.nothingFreeDetail')}
    />
  );
}

function DraftEditor({
  route,
  navigation,
  stored,
}: ScreenProps<'Draft'> & { stored?: Invoice }): ReactElement {
  const { t, format } = useWords();
  const { confirm, tell } = useFeedback();
  const { clients, nameOf, productName } = useSetup();
  const today = useToday();
  const given = stored
    ? pick(stored, ['clientId', 'periodFrom', 'periodTo', 'correctsInvoiceId'])
    : route.params.subject;
  const draft = useDraft(stored, given ?? subjectOf(preselect(optionsOf(clients)), lastWeek(today)));
  const { subject, amounts, chosen } = draft;
  const { batches = [], reverseCharge = false } = draft.choices.data ?? {};
  const [view, setView] = useState<'lines' | 'batches'>(
    subject.correctsInvoiceId && !stored ? 'batches' : 'lines',
  );
  const lacksRate = chosen.some(({ pricePerKg }) => pricePerKg === 0);
  const action = useAction(JSON.stringify([subject, lacksRate]));
  const release = useLeaveGuard(draft.changed);
  const allChosen = chosen.length === batches.length;

  function close(message: string): void {
    release();
    navigation.goBack();
    tell(message);
  }

  async function finalize(total: number): Promise<void> {
    if (lacksRate) throw new Refusal('invoice_no_rate');
    const message = t('invoices.finalizeMessage', {
      total: format.euro(total),
      client: nameOf('clients', subject.clientId ?? ''),
    });
    if (!(await confirm({ title: t('invoices.finalizeTitle'), message, action: t('invoices.finalize') }))) {
      return;
    }
    await draft.finalize(total);
    release();
    navigation.replace('Invoice', { id: draft.id });
  }

  const footer = (action.failure || (amounts && chosen.length > 0)) && (
    <>
      <FailureNotice failure={action.failure} />
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('invoices.saveDraft')}
          busy={action.running === 'save'}
          onPress={() => action.run(() => draft.save().then(() => close(t('invoices.draftSaved'))), 'save')}
        />
        <Button
          label={t('invoices.finalize')}
          busy={action.running === 'main'}
          onPress={() => action.run(() => finalize(amounts?.total ?? 0))}
        />
      </ButtonRow>
    </>
  );
  const bin = stored && (
    <DeleteButton
      title={t('invoices.deleteTitle')}
      message={t('invoices.deleteMessage')}
      action={action}
      onDelete={() => draft.remove().then(() => close(t('invoices.draftDeleted')))}
    />
  );
  const views = [
    { value: 'lines', label: t('invoices.preview') },
    { value: 'batches', label: t('invoices.batchesChosen', { part: chosen.length, whole: batches.length }) },
  ] as const;
  const batchesTitle = (
    <CardTitle title={format.euro(amounts?.total ?? 0)} detail={t('invoices.withVat')}>
      <LinkButton
        label={t(allChosen ? 'common.tickNone' : 'common.tickAll')}
        onPress={() => draft.chooseAll(!allChosen)}
      />
    </CardTitle>
  );
  const plainTitle = stored ? 'invoices.draft' : 'invoices.new';

  return (
    <Screen
      title={t(subject.correctsInvoiceId ? 'invoices.correction' : plainTitle)}
      actions={bin}
      footer={footer}
    >
      <CardList
        header={
          <>
            <DraftHeader draft={draft} />
            {batches.length > 0 && (
              <Segmented label={t('invoices.invoice')} options={views} value={view} onChange={setView} />
            )}
            {batches.length > 0 && amounts && view === 'lines' && (
              <LinesCard amounts={amounts} reverseCharge={reverseCharge}>
                <Text variant="label" tone="muted">
                  <Text variant="strong" tone="primary" tabular>
                    {format.euro(amounts.total)}
                  </Text>{' '}
                  {t('invoices.withVat')}
                </Text>
              </LinesCard>
            )}
          </>
        }
        sections={view === 'batches' ? [{ key: 'batches', title: batchesTitle, items: batches }] : []}
        renderRow={({ id, sizeId, date, locationId, netKg, pricePerKg }) => (
          <Row
            title={productName(sizeId)}
            detail={dotted(format.shortDay(date), nameOf('locations', locationId))}
            badges={[pricePerKg === 0 && { label: t('production.noRate'), tone: 'warning' }]}
            value={format.kg(netKg)}
            checked={draft.isChosen(id)}
            onPress={() => draft.toggle(id)}
          />
        )}
        empty={batches.length === 0 ? <NothingYet draft={draft} /> : undefined}
        onRefresh={draft.choices.refetch}
      />
    </Screen>
  );
}

export function DraftScreen(props: ScreenProps<'Draft'>): ReactElement {
  const { id } = props.route.params;
  const read = useStoredDraft(id);
  return id ? (
    <Loaded read={read}>{(stored) => <DraftEditor {...props} stored={stored} />}</Loaded>
  ) : (
    <DraftEditor {...props} />
  );
}
