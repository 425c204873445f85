import { REFUSALS, phrase, type Wording } from '@graat/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FailureNotice, LinkButton, Notice, useFeedback } from '../../../components/index.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useMending } from '../hooks/useMending.ts';
import { useQueue } from '../hooks/useQueue.ts';
import type { Failed } from '../store/writes.ts';
import { WriteRow } from './WriteRow.tsx';

const WORDINGS: Partial<Record<string, Wording>> = REFUSALS;

export function FailedWrite({ item }: { item: Failed }): ReactElement {
  const { t, language } = useWords();
  const { confirm } = useFeedback();
  const { retry, discard } = useQueue();
  const { run, failure } = useAction();
  const mend = useMending(item);
  const { code, message, params } = item.reason;
  const wording = WORDINGS[code];

  async function discardIfSure(): Promise<void> {
    if (
      await confirm({
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        action: t('common.discard'),
        danger: true,
      })
    ) {
      await discard(item);
    }
  }

  return (
    <WriteRow write={item.write}>
      <Notice tone="error" title={wording ? phrase(wording, language, params) : message} />
      <FailureNotice failure={failure} />
      <View className="flex-row flex-wrap justify-around gap-x-3">
        {mend && <LinkButton icon="create-outline" label={t('common.edit')} onPress={mend} />}
        <LinkButton icon="refresh" label={t('common.retry')} onPress={() => run(() => retry(item))} />
        <LinkButton
          icon="trash-outline"
          tone="error"
          label={t('common.discard')}
          onPress={() => run(discardIfSure)}
        />
      </View>
    </WriteRow>
  );
}
