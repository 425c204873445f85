import { registerInput, resetInput } from '@graat/domain';
import type { ReactElement } from 'react';
import { FormScreen, FormText, LinkButton, Text } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useSession } from '../hooks/useSession.ts';

export function RequestCodeScreen({ route, navigation }: ScreenProps<'RequestCode'>): ReactElement {
  const { purpose, email } = route.params;
  const { t } = useWords();
  const { requestCode } = useSession();
  const form = useSchemaForm({
    schema: purpose === 'signUp' ? registerInput : resetInput,
    defaults: { name: '', email },
    guarded: false,
    save: (input) => requestCode(input).then(() => navigation.navigate('RedeemCode', { purpose, ...input })),
  });
  return (
    <FormScreen title={t(`session.${purpose}.title`)} form={form} submitLabel={t('session.sendCode')}>
      <Text tone="muted-strong">{t(`session.${purpose}.intro`)}</Text>
      {purpose === 'signUp' && (
        <FormText name="name" kind="name" label={t('session.yourName')} autoComplete="name" />
      )}
      <FormText name="email" kind="email" label={t('common.email')} onSubmitEditing={form.submit} />
      <LinkButton
        label={t('session.haveCode')}
        onPress={() => navigation.navigate('RedeemCode', { purpose, email: '' })}
      />
    </FormScreen>
  );
}
