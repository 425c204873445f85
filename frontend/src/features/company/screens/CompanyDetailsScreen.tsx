import { companyInput } from '@graat/domain';
import type { ReactElement } from 'react';
import { FormScreen, FormText, SectionTitle } from '../../../components/index.ts';
import { useChange } from '../../../hooks/useAction.ts';
import { useSchemaForm } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { CompanyFields } from '../components/CompanyFields.tsx';
import { useCompany } from '../hooks/useCompany.ts';

export function CompanyDetailsScreen(): ReactElement {
  const { t, format } = useWords();
  const company = useCompany();
  const change = useChange();
  const form = useSchemaForm({
    schema: companyInput,
    defaults: {
      ...company,
      accountingEmail: company.accountingEmail ?? '',
      defaultVatPct: format.field(company.defaultVatPct),
      standardHourlyCost: format.field(company.standardHourlyCost),
      nextInvoiceNo: '',
    },
    numbers: { defaultVatPct: 'small', standardHourlyCost: 'small', nextInvoiceNo: 'large' },
    save: (body, { close }) => change((api) => api.putCompany({ body })).then(close),
  });
  return (
    <FormScreen title={t('company.details')} form={form}>
      <CompanyFields />
      <FormText
        name="nextInvoiceNo"
        kind="digits"
        label={t('company.nextNumber')}
        placeholder={format.field(company.nextInvoiceNo)}
        hint={t('company.nextNumberHint')}
      />
      <SectionTitle>{t('company.accounting')}</SectionTitle>
      <FormText
        name="accountingEmail"
        kind="email"
        label={t('company.accountingEmail')}
        hint={t('company.accountingHint')}
      />
      <SectionTitle>{t('company.hoursAndCosts')}</SectionTitle>
      <FormText
        name="standardHourlyCost"
        kind="decimal"
        label={t('company.standardCost')}
        hint={t('company.standardCostHint')}
      />
      <FormText name="timeZone" kind="name" label={t('company.timeZone')} />
    </FormScreen>
  );
}
