import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GROUNDS, Icon, Text } from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { useSyncStatus } from '../hooks/useQueue.ts';

const PATIENCE_MS = 1500;

/** True once a condition has held for a moment, so that a write which is sent at once does not shift the screen. */
function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}

export function SyncBanner(): ReactElement | null {
  const { t } = useWords();
  const navigate = useNavigate();
  const { reachable, unsynced, failed, setAside } = useSyncStatus();
  const lagging = useLasting(unsynced > 0);
  const troubled = failed > 0 || setAside;
  if (reachable && !lagging && !troubled) return null;

  const tone = troubled ? 'error' : 'warning';
  const waitingIcon = reachable ? 'cloud-upload-outline' : 'cloud-offline-outline';
  return (
    <Pressable
      role="button"
      onPress={() => navigate('Sync')}
      className={`active:opacity-70 ${GROUNDS[tone]}`}
    >
      <View className="min-h-11 w-full max-w-column flex-row items-center gap-2 self-center px-4 py-1">
        <Icon name={troubled ? 'alert-circle-outline' : waitingIcon} size={20} tone={tone} />
        <Text variant="labelStrong" tone={tone} className="flex-1">
          {dotted(
            !reachable && t('sync.offline'),
            setAside && t('sync.setAside'),
            failed > 0 && t('sync.failedCount', { count: failed }),
            unsynced > 0 && t('sync.unsyncedCount', { count: unsynced }),
            !troubled && unsynced === 0 && t('sync.keepWorking'),
          )}
        </Text>
        <Icon name="chevron-forward" size={18} tone={tone} />
      </View>
    </Pressable>
  );
}
