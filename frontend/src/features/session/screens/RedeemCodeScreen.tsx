import { confirmInput } from '@graat/domain';
import type { ReactElement } from 'react';
import { FormScreen, FormText, LinkButton, Text, useFeedback } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useSession } from '../hooks/useSession.ts';

export function RedeemCodeScreen({ route: { params } }: ScreenProps<'RedeemCode'>): ReactElement {
  const { purpose, email } = params;
  const { t } = useWords();
  const { tell } = useFeedback();
  const { redeem, requestCode } = useSession();
  const form = useSchemaForm({
    schema: confirmInput,
    defaults: { email, code: '', password: '' },
    guarded: false,
    save: redeem,
  });
  const justSent = purpose !== 'invitation' && email !== '';
  const sendAgain = (): Promise<void> => requestCode(params).then(() => tell(t('session.sentAgain')));
  return (
    <FormScreen title={t(`session.${purpose}.title`)} form={form} submitLabel={t('session.continue')}>
      <Text tone="muted-strong">
        {justSent ? t(`session.${purpose}.sent`, { email }) : t('session.codeIntro')}
      </Text>
      {!justSent && <FormText name="email" kind="email" label={t('common.email')} />}
      <FormText name="code" kind="code" label={t('session.code')} />
      <FormText
        name="password"
        kind="newPassword"
        label={t('session.newPassword')}
        hint={t('session.passwordHint')}
        onSubmitEditing={form.submit}
      />
      {justSent && (
        <LinkButton
          icon="refresh"
          label={t('session.sendAgain')}
          onPress={() => form.action.run(sendAgain)}
        />
      )}
    </FormScreen>
  );
}
