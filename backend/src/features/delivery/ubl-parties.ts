import type { InvoiceParty } from '@graat/domain';

interface Identifier {
  '@schemeID'?: string;
  '#': string;
}

const KVK = '0106';
const BELGIAN_ENTERPRISE = '0208';

/** Peppol's electronic address scheme for each country's VAT numbers. */
// prettier-ignore
const VAT_SCHEMES: Partial<Record<string, string>> = {
  AT: '9914', BG: '9926', CH: '9927', CY: '9928', CZ: '9929', DE: '9930', EE: '9931', ES: '9920', FR: '9957',
  GB: '9932', GR: '9933', HR: '9934', HU: '9910', IE: '9935', IT: '0211', LT: '9937', LU: '9938', LV: '9939',
  MT: '9943', NL: '9944', PL: '9945', PT: '9946', RO: '9947', SI: '9949', SK: '9950',
};

function kvkNumber({ country, cocNumber }: InvoiceParty): Identifier | undefined {
  return country === 'NL' && cocNumber ? { '@schemeID': KVK, '#': cocNumber } : undefined;
}

export function electronicAddress(party: InvoiceParty): Identifier | undefined {
  const { country, vatNumber } = party;
  const kvk = kvkNumber(party);
  if (kvk || !vatNumber) return kvk;
  if (vatNumber.startsWith('BE')) {
    return { '@schemeID': BELGIAN_ENTERPRISE, '#': vatNumber.slice(2).padStart(10, '0') };
  }
  const scheme = VAT_SCHEMES[country];
  return scheme ? { '@schemeID': scheme, '#': vatNumber } : undefined;
}

export const VAT_SCHEME = { 'cac:TaxScheme': { 'cbc:ID': 'VAT' } };

export function ublParty(party: InvoiceParty): object {
  return {
    'cac:Party': {
      'cbc:EndpointID': electronicAddress(party),
      'cac:PartyName': { 'cbc:Name': party.name },
      'cac:PostalAddress': {
        'cbc:StreetName': party.address,
        'cbc:CityName': party.city,
        'cbc:PostalZone': party.postcode,
        'cac:Country': { 'cbc:IdentificationCode': party.country },
      },
      'cac:PartyTaxScheme': party.vatNumber ? { 'cbc:CompanyID': party.vatNumber, ...VAT_SCHEME } : undefined,
      'cac:PartyLegalEntity': {
        'cbc:RegistrationName': party.name,
        'cbc:CompanyID': kvkNumber(party) ?? party.cocNumber ?? undefined,
      },
    },
  };
}
