import { useEffect, type ReactElement } from 'react';
import { Awaiting, IconButton, Page, Screen } from '../../../components/index.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useSignOut } from '../../session/hooks/useSignOut.ts';
import { useSync } from '../hooks/useSync.ts';

/** Stands in for the tabs until a phone has its first copy of the company. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useWords();
  const { pull } = useSync();
  const { run, failure } = useAction();
  useEffect(() => void run(pull), [run, pull]);
  return (
    <Screen
      title="Graat"
      actions={
        <IconButton icon="log-out-outline" tone="card" label={t('session.signOut')} onPress={useSignOut()} />
      }
    >
      <Page>
        <Awaiting read={{ failure, refetch: () => run(pull) }} offlineMessage={t('sync.firstSync')} />
      </Page>
    </Screen>
  );
}
