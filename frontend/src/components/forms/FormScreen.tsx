import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import type { Form } from '../../hooks/useSchemaForm.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button } from '../Button.tsx';
import { Page } from '../Lists.tsx';
import { Screen } from '../Screen.tsx';
import { FailureNotice } from '../States.tsx';
import { Text } from '../Text.tsx';

interface Props {
  title: string;
  form: Pick<Form, 'methods' | 'action' | 'submit'>;
  submitLabel?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ title, form, submitLabel, actions, children }: Props): ReactElement {
  const { t } = useWords();
  const count = Object.keys(useFormState({ control: form.methods.control }).errors).length;
  const footer = (
    <>
      <FailureNotice failure={form.action.failure} />
      {count > 0 && (
        <Text variant="labelStrong" tone="error" className="text-center">
          {t('common.checkFields', { count })}
        </Text>
      )}
      <Button
        icon="checkmark"
        label={submitLabel ?? t('common.save')}
        busy={!!form.action.running}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={title} actions={actions} footer={footer}>
      <FormProvider {...form.methods}>
        <Page>{children}</Page>
      </FormProvider>
    </Screen>
  );
}
