import { INVOICE_WORDS, paymentInstruction, productTitle, type InvoiceDocument } from '@graat/domain';
import XMLBuilder from 'fast-xml-builder';
import { VAT_SCHEME, electronicAddress, ublParty } from './ubl-parties.ts';

const EN_16931 = 'urn:cen.eu:en16931:2017';
const PEPPOL = {
  'cbc:CustomizationID': `${EN_16931}#compliant#urn:fdc:peppol.eu:2017:poacc:billing:3.0`,
  'cbc:ProfileID': 'urn:fdc:peppol.eu:2017:poacc:billing:01:1.0',
};
const SCHEMAS = 'urn:oasis:names:specification:ubl:schema:xsd';
const SEPA_TRANSFER = '58';

/** A credit note states what it credits as positive figures. */
const KINDS = {
  invoice: { root: 'Invoice', typeCode: '380', quantity: 'InvoicedQuantity', sign: 1 },
  credit: { root: 'CreditNote', typeCode: '381', quantity: 'CreditedQuantity', sign: -1 },
};

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  textNodeName: '#',
  format: true,
});

function vatCategory({ reverseCharge, vatPct }: InvoiceDocument): object {
  const charged = vatPct > 0 ? 'S' : 'Z';
  return { 'cbc:ID': reverseCharge ? 'AE' : charged, 'cbc:Percent': vatPct };
}

/** Peppol BIS Billing 3.0 when the client has an electronic address, else plain EN 16931. Element order matters. */
export function invoiceUbl(invoice: InvoiceDocument): string {
  const { corrects, supplier, customer, language } = invoice;
  const { root, typeCode, quantity, sign } = KINDS[corrects ? 'credit' : 'invoice'];
  const words = INVOICE_WORDS[language];
  const euros = (text: string): object => ({ '@currencyID': 'EUR', '#': text });
  const amount = (value: number): object => euros((sign * value).toFixed(2));
  const exemption = {
    'cbc:TaxExemptionReasonCode': 'VATEX-EU-AE',
    'cbc:TaxExemptionReason': words.reverseCharge,
  };

  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    [root]: {
      '@xmlns': `${SCHEMAS}:${root}-2`,
      '@xmlns:cac': `${SCHEMAS}:CommonAggregateComponents-2`,
      '@xmlns:cbc': `${SCHEMAS}:CommonBasicComponents-2`,
      ...(electronicAddress(customer) && electronicAddress(supplier)
        ? PEPPOL
        : { 'cbc:CustomizationID': EN_16931 }),
      'cbc:ID': invoice.number,
      'cbc:IssueDate': invoice.issueDate,
      'cbc:DueDate': corrects ? undefined : invoice.dueDate,
      [`cbc:${root}TypeCode`]: typeCode,
      'cbc:DocumentCurrencyCode': 'EUR',
      'cbc:BuyerReference': invoice.reference ?? `${invoice.periodFrom}/${invoice.periodTo}`,
      'cac:InvoicePeriod': { 'cbc:StartDate': invoice.periodFrom, 'cbc:EndDate': invoice.periodTo },
      'cac:BillingReference': corrects
        ? {
            'cac:InvoiceDocumentReference': {
              'cbc:ID': corrects.number,
              'cbc:IssueDate': corrects.issueDate,
            },
          }
        : undefined,
      'cac:AccountingSupplierParty': ublParty(supplier),
      'cac:AccountingCustomerParty': ublParty(customer),
      'cac:PaymentMeans': {
        'cbc:PaymentMeansCode': SEPA_TRANSFER,
        'cbc:PaymentID': invoice.number,
        'cac:PayeeFinancialAccount': { 'cbc:ID': supplier.iban, 'cbc:Name': supplier.name },
      },
      'cac:PaymentTerms': { 'cbc:Note': paymentInstruction(invoice) },
      'cac:TaxTotal': {
        'cbc:TaxAmount': amount(invoice.vatAmount),
        'cac:TaxSubtotal': {
          'cbc:TaxableAmount': amount(invoice.subtotal),
          'cbc:TaxAmount': amount(invoice.vatAmount),
          'cac:TaxCategory': {
            ...vatCategory(invoice),
            ...(invoice.reverseCharge && exemption),
            ...VAT_SCHEME,
          },
        },
      },
      'cac:LegalMonetaryTotal': {
        'cbc:LineExtensionAmount': amount(invoice.subtotal),
        'cbc:TaxExclusiveAmount': amount(invoice.subtotal),
        'cbc:TaxInclusiveAmount': amount(invoice.total),
        'cbc:PayableAmount': amount(invoice.total),
      },
      [`cac:${root}Line`]: invoice.lines.map((line, index) => ({
        'cbc:ID': index + 1,
        [`cbc:${quantity}`]: { '@unitCode': 'KGM', '#': String(sign * line.netKg) },
        'cbc:LineExtensionAmount': amount(line.amount),
        'cac:Item': {
          'cbc:Name': `${words.filleting}: ${productTitle(line)}`,
          'cac:ClassifiedTaxCategory': { ...vatCategory(invoice), ...VAT_SCHEME },
        },
        'cac:Price': { 'cbc:PriceAmount': euros(String(line.pricePerKg)) },
      })),
    },
  });
}
