import type { ReactElement } from 'react';
import { Awaiting, Page, Screen } from '../../../components/index.ts';
import type { Remote } from '../../../hooks/useRemote.ts';
import { useWords } from '../../../i18n/useWords.ts';

/** Draws an invoice's screen once the server has answered. */
export function Loaded<Data>({
  read,
  children: draw,
}: {
  read: Remote<Data>;
  children(data: Data): ReactElement;
}): ReactElement {
  const { t } = useWords();
  if (read.data) return draw(read.data);
  return (
    <Screen title={t('invoices.invoice')}>
      <Page>
        <Awaiting read={read} offlineMessage={t('invoices.offline')} />
      </Page>
    </Screen>
  );
}
