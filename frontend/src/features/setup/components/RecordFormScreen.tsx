import type { ReactElement, ReactNode } from 'react';
import { DeleteButton, FormCheck, FormScreen } from '../../../components/index.ts';
import { useChange } from '../../../hooks/useAction.ts';
import type { Form } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { RESOURCES, type RecordKind } from '../hooks/useRecordForm.ts';

interface Props {
  kind: Exclude<RecordKind, 'members'>;
  id: string | undefined;
  form: Form;
  children: ReactNode;
}

/** A set-up form. A stored record can also be archived or deleted. */
export function RecordFormScreen({ kind, id, form, children }: Props): ReactElement {
  const { t } = useWords();
  const change = useChange();
  const bin = id !== undefined && (
    <DeleteButton
      title={t('setup.deleteTitle', { name: form.values.name ?? form.values.label })}
      message={t('setup.deleteMessage')}
      action={form.action}
      onDelete={() => change((api) => api[`delete${RESOURCES[kind]}`]({ id })).then(form.close)}
    />
  );
  return (
    <FormScreen title={t(`setup.${kind}.${id ? 'edit' : 'add'}`)} form={form} actions={bin}>
      {children}
      {!!id && <FormCheck name="archived" label={t('setup.archive')} detail={t('setup.archiveDetail')} />}
    </FormScreen>
  );
}
