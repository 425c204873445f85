import { useFeedback } from '../../../components/index.ts';
import { useRuntime } from '../../../hooks/useRuntime.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useSyncStatus } from '../../sync/hooks/useQueue.ts';

/** Signs out after a question, which warns of unsynced work. */
export function useSignOut(): () => Promise<void> {
  const { t } = useWords();
  const { session } = useRuntime();
  const { confirm } = useFeedback();
  const { unsynced, failed } = useSyncStatus();
  const count = unsynced + failed;
  return async () => {
    const message = count > 0 ? t('session.signOutUnsynced', { count }) : t('session.signOutMessage');
    if (
      await confirm({ title: t('session.signOutTitle'), message, action: t('session.signOut'), danger: true })
    ) {
      await session.signOut();
    }
  };
}
