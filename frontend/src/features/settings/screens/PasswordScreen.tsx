import { passwordInput } from '@graat/domain';
import type { ReactElement } from 'react';
import { FormScreen, FormText, Text, useFeedback } from '../../../components/index.ts';
import { useChange } from '../../../hooks/useAction.ts';
import { useSchemaForm } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';

export function PasswordScreen(): ReactElement {
  const { t } = useWords();
  const { tell } = useFeedback();
  const change = useChange();
  const form = useSchemaForm({
    schema: passwordInput,
    defaults: { currentPassword: '', password: '' },
    async save(body, { close }) {
      await change((api) => api.changePassword({ body }));
      tell(t('settings.passwordChanged'));
      close();
    },
  });
  return (
    <FormScreen title={t('settings.changePassword')} form={form}>
      <Text tone="muted-strong">{t('settings.passwordIntro')}</Text>
      <FormText name="currentPassword" kind="password" label={t('settings.currentPassword')} />
      <FormText
        name="password"
        kind="newPassword"
        label={t('session.newPassword')}
        hint={t('session.passwordHint')}
      />
    </FormScreen>
  );
}
