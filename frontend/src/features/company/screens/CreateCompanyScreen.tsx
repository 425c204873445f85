import { companyInput } from '@graat/domain';
import type { ReactElement } from 'react';
import { FormScreen, IconButton, Notice } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useIdentity, useSession } from '../../session/hooks/useSession.ts';
import { useSignOut } from '../../session/hooks/useSignOut.ts';
import { CompanyFields } from '../components/CompanyFields.tsx';

const BLANK = {
  name: '',
  address: '',
  postcode: '',
  city: '',
  country: 'NL',
  vatNumber: '',
  cocNumber: '',
  iban: '',
  invoicePrefix: '',
  defaultVatPct: '21',
};

export function CreateCompanyScreen({ navigation }: ScreenProps<'CreateCompany'>): ReactElement {
  const { t } = useWords();
  const email = useIdentity()?.account.email ?? '';
  const form = useSchemaForm({
    schema: companyInput,
    defaults: BLANK,
    numbers: { defaultVatPct: 'small' },
    guarded: false,
    save: useSession().createCompany,
  });
  return (
    <FormScreen
      title={t('company.create')}
      form={form}
      submitLabel={t('company.create')}
      actions={
        <IconButton icon="log-out-outline" tone="card" label={t('session.signOut')} onPress={useSignOut()} />
      }
    >
      <Notice
        tone="info"
        icon="mail-open-outline"
        title={t('session.invited')}
        detail={t('company.invitedDetail')}
        onPress={() => navigation.navigate('RedeemCode', { purpose: 'invitation', email })}
      />
      <CompanyFields />
    </FormScreen>
  );
}
