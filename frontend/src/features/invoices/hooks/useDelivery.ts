import { invoiceHtml, type Invoice } from '@graat/domain';
import { useFeedback } from '../../../components/index.ts';
import { useChange } from '../../../hooks/useAction.ts';
import { useRuntime } from '../../../hooks/useRuntime.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';

/** The three ways in which a final invoice leaves the app. */
export function useDelivery({
  id,
  clientId,
}: Invoice): Record<'share' | 'email' | 'export', () => Promise<void>> {
  const { t } = useWords();
  const { confirm, tell } = useFeedback();
  const { session, services } = useRuntime();
  const change = useChange();
  const address = useSetup().byId.clients[clientId]?.billingEmail;
  return {
    async share() {
      const document = await session.api().getInvoiceDocument({ id });
      await services.sharePdf(
        { id, fileName: `${document.number}.pdf`, html: invoiceHtml(document) },
        session.api(),
      );
    },
    async email() {
      if (
        !(await confirm({
          title: t('invoices.emailTitle'),
          message: t('invoices.emailMessage', { address }),
          action: t('invoices.send'),
        }))
      ) {
        return;
      }
      await change((api) => api.emailInvoice({ id }));
      tell(t('invoices.emailed'));
    },
    async export() {
      const { status } = await change((api) => api.exportInvoice({ id }));
      if (status === 'exported') tell(t('invoices.exported'));
    },
  };
}
