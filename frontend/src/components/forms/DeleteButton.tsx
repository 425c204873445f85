import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction.ts';
import { useWords } from '../../i18n/useWords.ts';
import { IconButton } from '../Button.tsx';
import { useFeedback } from '../Feedback.tsx';

interface Props {
  title: string;
  message: string;
  action: Action;
  onDelete(): Promise<unknown>;
}

/** The bin in a form's band, which asks first. */
export function DeleteButton({ title, message, action, onDelete }: Props): ReactElement {
  const { t } = useWords();
  const { confirm } = useFeedback();
  async function deleteIfSure(): Promise<void> {
    if (await confirm({ title, message, action: t('common.delete'), danger: true })) {
      await action.run(onDelete, 'delete');
    }
  }
  return <IconButton icon="trash-outline" tone="card" label={t('common.delete')} onPress={deleteIfSure} />;
}
