import type { ReactElement } from 'react';
import { Notice, PeriodFilter, PickerField } from '../../../components/index.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { optionsOf, useSetup } from '../../setup/hooks/useSetup.ts';
import type { Draft } from '../hooks/useDraft.ts';
import { subjectFor, subjectOf } from '../subjects.ts';

/** The client and the period, and what deserves a look before finalizing. */
export function DraftHeader({ draft }: { draft: Draft }): ReactElement {
  const { t, format } = useWords();
  const { clients, productName } = useSetup();
  const today = useToday();
  const navigate = useNavigate();
  const { subject, setSubject, periodError } = draft;
  const clientId = subject.clientId ?? '';
  const period = { from: subject.periodFrom ?? today, to: subject.periodTo ?? today };
  const earlier = draft.choices.data?.earlier;
  const unpriced = draft.chosen.filter(({ pricePerKg }) => pricePerKg === 0);
  const [oldest] = unpriced;
  return (
    <>
      {subject.correctsInvoiceId ? (
        <Notice
          tone="info"
          icon="return-up-back-outline"
          title={t('invoices.correctionTitle')}
          detail={t('invoices.correctionDetail')}
        />
      ) : (
        <>
          <PickerField
            label={t('common.client')}
            options={optionsOf(clients, clientId)}
            value={clientId}
            onChange={(id) => setSubject(subjectOf(id, period))}
          />
          <PeriodFilter period={period} onChange={(picked) => setSubject(subjectOf(clientId, picked))} />
        </>
      )}
      {!!periodError && <Notice tone="error" title={periodError} />}
      {earlier && (
        <Notice
          tone="info"
          icon="hourglass-outline"
          title={t('invoices.earlier', { count: earlier.batches })}
          detail={t('invoices.earlierDetail', {
            amount: format.euro(earlier.revenue),
            date: format.shortDate(earlier.oldestDate),
          })}
          onPress={() => setSubject(subjectFor({ ...earlier, latestDate: period.to }, today))}
        />
      )}
      {oldest && (
        <Notice
          icon="pricetag-outline"
          title={t('dashboard.noRate', { count: unpriced.length })}
          detail={t('invoices.addRateFirst', { product: productName(oldest.sizeId) })}
          onPress={() =>
            navigate('RateForm', {
              clientId,
              speciesId: oldest.speciesId,
              sizeId: oldest.sizeId,
              validFrom: oldest.date,
            })
          }
        />
      )}
    </>
  );
}
