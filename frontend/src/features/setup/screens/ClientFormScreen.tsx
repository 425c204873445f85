import { LANGUAGES, mayReverseCharge } from '@graat/domain';
import type { ReactElement } from 'react';
import {
  AddressFields,
  FormCheck,
  FormPicker,
  FormText,
  Pair,
  SectionTitle,
} from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useCompany } from '../../company/hooks/useCompany.ts';
import { RecordFormScreen } from '../components/RecordFormScreen.tsx';
import { useRecordForm } from '../hooks/useRecordForm.ts';

const BLANK = {
  name: '',
  billingEmail: '',
  address: '',
  postcode: '',
  city: '',
  country: 'NL',
  paymentDays: '30',
  language: 'nl',
  cocNumber: '',
  vatNumber: '',
  vatPct: '',
  reverseCharge: false,
  reference: '',
  accountingRelationId: '',
  archived: false,
};

export function ClientFormScreen({ route: { params } }: ScreenProps<'ClientForm'>): ReactElement {
  const { t, format } = useWords();
  const { country: homeCountry = '', defaultVatPct } = useCompany();
  const form = useRecordForm('clients', params.id, BLANK, { paymentDays: 'small', vatPct: 'small' });
  const { country, reverseCharge } = form.values;
  return (
    <RecordFormScreen kind="clients" id={params.id} form={form}>
      <FormText name="name" kind="name" label={t('common.name')} />
      <FormText name="billingEmail" kind="email" label={t('setup.clients.billingEmail')} />
      <AddressFields />
      <Pair>
        <FormText name="paymentDays" kind="digits" label={t('setup.clients.paymentDays')} />
        <FormPicker
          name="language"
          label={t('setup.clients.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        />
      </Pair>
      <SectionTitle>{t('setup.clients.optional')}</SectionTitle>
      <FormText name="vatNumber" kind="registration" label={t('common.vatNumber')} />
      {(reverseCharge || mayReverseCharge(country, homeCountry)) && (
        <FormCheck
          name="reverseCharge"
          label={t('common.reverseCharge')}
          detail={t('setup.clients.reverseChargeDetail')}
        />
      )}
      <Pair>
        <FormText name="cocNumber" kind="registration" label={t('common.cocNumber')} />
        <FormText
          name="vatPct"
          kind="decimal"
          label={t('setup.clients.vatPct')}
          placeholder={format.field(reverseCharge ? 0 : defaultVatPct)}
        />
      </Pair>
      <FormText
        name="reference"
        label={t('setup.clients.reference')}
        hint={t('setup.clients.referenceHint')}
      />
      <FormText name="accountingRelationId" label={t('setup.clients.relation')} />
    </RecordFormScreen>
  );
}
