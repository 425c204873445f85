import type { ReactElement } from 'react';
import {
  Button,
  CardList,
  CardTitle,
  EmptyState,
  LinkButton,
  Notice,
  Screen,
} from '../../../components/index.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { FailedWrite } from '../components/FailedWrite.tsx';
import { WriteRow } from '../components/WriteRow.tsx';
import { useQueue, useSyncStatus } from '../hooks/useQueue.ts';
import { useSync } from '../hooks/useSync.ts';
import type { Failed, Queued } from '../store/writes.ts';

const withIds = (items: (Queued | Failed)[]): ((Queued | Failed) & { id: string })[] =>
  items.map((item) => ({ ...item, id: item.key }));

export function SyncScreen(): ReactElement {
  const { t } = useWords();
  const sync = useSync();
  const { waiting, failed } = useQueue();
  const { reachable, setAside } = useSyncStatus();
  const { run, running } = useAction();
  const header = (!reachable || setAside) && (
    <>
      {!reachable && (
        <Notice icon="cloud-offline-outline" title={t('sync.offline')} detail={t('sync.offlineDetail')} />
      )}
      {setAside && <Notice tone="error" title={t('sync.setAside')} detail={t('sync.setAsideDetail')} />}
      {setAside && (
        <LinkButton icon="checkmark" label={t('sync.dismiss')} onPress={() => run(sync.dismissSetAside)} />
      )}
    </>
  );
  return (
    <Screen
      title={t('sync.title')}
      footer={<Button icon="sync" label={t('sync.now')} busy={!!running} onPress={() => run(sync.run)} />}
    >
      <CardList
        header={header}
        sections={[
          { key: 'failed', title: <CardTitle title={t('sync.failed')} />, items: withIds(failed) },
          { key: 'waiting', title: <CardTitle title={t('sync.waiting')} />, items: withIds(waiting) },
        ]}
        renderRow={(item) =>
          'reason' in item ? <FailedWrite item={item} /> : <WriteRow write={item.write} />
        }
        empty={
          <EmptyState
            icon="cloud-done-outline"
            title={t('sync.allSynced')}
            message={t('sync.allSyncedDetail')}
          />
        }
        onRefresh={sync.run}
      />
    </Screen>
  );
}
