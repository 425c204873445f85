import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useFeedback } from '../components/Feedback.tsx';
import { useWords } from '../i18n/useWords.ts';

/** Asks before a screen with unsaved changes is left. Gives the function that lets it go without asking. */
export function useLeaveGuard(changed: boolean): () => void {
  const { t } = useWords();
  const { confirm } = useFeedback();
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    const question = {
      title: t('common.leaveTitle'),
      message: t('common.leaveMessage'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
      danger: true,
    };
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    released.current = true;
  }, []);
}
