import type { ReactElement } from 'react';
import { AddressFields, FormText, Pair, SectionTitle } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';

export function CompanyFields(): ReactElement {
  const { t } = useWords();
  return (
    <>
      <FormText name="name" kind="name" label={t('company.name')} />
      <AddressFields />
      <SectionTitle>{t('company.onInvoices')}</SectionTitle>
      <FormText name="vatNumber" kind="registration" label={t('common.vatNumber')} />
      <FormText name="cocNumber" kind="registration" label={t('common.cocNumber')} />
      <FormText name="iban" kind="registration" label={t('company.iban')} />
      <Pair>
        <FormText
          name="invoicePrefix"
          kind="registration"
          label={t('company.prefix')}
          hint={t('company.prefixHint')}
        />
        <FormText name="defaultVatPct" kind="decimal" label={t('company.vatPct')} />
      </Pair>
    </>
  );
}
