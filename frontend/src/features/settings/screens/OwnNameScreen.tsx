import { profileInput } from '@graat/domain';
import type { ReactElement } from 'react';
import { FormScreen, FormText } from '../../../components/index.ts';
import { useChange } from '../../../hooks/useAction.ts';
import { useSchemaForm } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useMe } from '../../session/hooks/useSession.ts';

export function OwnNameScreen(): ReactElement {
  const { t } = useWords();
  const { name, email } = useMe();
  const change = useChange();
  const form = useSchemaForm({
    schema: profileInput,
    defaults: { name, email },
    save: (body, { close }) => change((api) => api.putMe({ body })).then(close),
  });
  return (
    <FormScreen title={t('settings.profile')} form={form}>
      <FormText name="name" kind="name" label={t('session.yourName')} hint={t('settings.nameHint')} />
      <FormText name="email" kind="email" label={t('common.email')} hint={t('settings.emailHint')} readOnly />
    </FormScreen>
  );
}
