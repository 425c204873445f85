export const en = {
  create: 'Create company',
  details: 'Company details',
  invitedDetail: 'Then you need no company of your own.',
  name: 'Company name',
  onInvoices: 'On your invoices',
  iban: 'IBAN',
  prefix: 'Invoice prefix',
  prefixHint: 'Such as your initials',
  vatPct: 'Default VAT (%)',
  nextNumber: 'Next invoice number',
  nextNumberHint: 'Can be set until this year’s first invoice is final.',
  accounting: 'Accounting',
  accountingEmail: 'Inbox address of your accounting package',
  accountingHint:
    'Exact Online, Moneybird, SnelStart, Yuki and Basecone each give you an e-mail address for sales invoices.',
  hoursAndCosts: 'Hours and costs',
  standardCost: 'Standard hourly cost (€)',
  standardCostHint:
    'Team leaders see profit at this cost, never at true wages. Empty: your crew’s mean, rounded to €5.',
  timeZone: 'Time zone',
};

export const nl: typeof en = {
  create: 'Bedrijf aanmaken',
  details: 'Bedrijfsgegevens',
  invitedDetail: 'Dan heb je geen eigen bedrijf nodig.',
  name: 'Bedrijfsnaam',
  onInvoices: 'Op je facturen',
  iban: 'IBAN',
  prefix: 'Factuurvoorvoegsel',
  prefixHint: 'Zoals je initialen',
  vatPct: 'Standaard btw (%)',
  nextNumber: 'Volgend factuurnummer',
  nextNumberHint: 'In te stellen tot de eerste factuur van dit jaar definitief is.',
  accounting: 'Boekhouding',
  accountingEmail: 'Inboxadres van je boekhoudpakket',
  accountingHint:
    'Exact Online, Moneybird, SnelStart, Yuki en Basecone geven je elk een e-mailadres voor verkoopfacturen.',
  hoursAndCosts: 'Uren en kosten',
  standardCost: 'Standaard uurkosten (€)',
  standardCostHint:
    'Ploegleiders zien winst tegen deze kosten, nooit tegen echte lonen. Leeg: het gemiddelde van je ploeg, afgerond op € 5.',
  timeZone: 'Tijdzone',
};
