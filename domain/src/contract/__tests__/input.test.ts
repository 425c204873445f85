import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  amountOf,
  batchInput,
  check,
  checkForm,
  clientInput,
  companyInput,
  loginInput,
  memberInput,
  numberFormats,
  rateInput,
} from '../../index.ts';

const id = '7b0f3c1e-58a4-4c0e-9d55-0a4f4f1f9a01';
const batch = {
  date: '2026-03-02',
  locationId: id,
  speciesId: id,
  sizeId: id,
  netKg: 250,
  updatedAt: '2026-03-02T10:00:00+01:00',
};
const rate = { clientId: id, speciesId: id, sizeId: id, validFrom: '2026-03-01' };
const address = { name: 'Zeezicht', address: 'Kade 1', postcode: '8321 AA', city: 'Urk' };
const company = {
  ...address,
  vatNumber: 'NL000099998B57',
  cocNumber: '12345678',
  iban: 'NL91ABNA0417164300',
  invoicePrefix: 'ZS',
  defaultVatPct: 21,
};
const client = { ...address, billingEmail: 'a@example.com', paymentDays: 30 };

const typeWeight = (netKg, language = 'en') =>
  checkForm(batchInput, { ...batch, netKg }, { netKg: 'large' }, language);

describe('typed numbers', () => {
  test.each(['250,5', '250.5', ' 250,5 kg', '250,50KG'])('%j kg at €1.20 gives €300.60', (typed) => {
    expect(amountOf(typeWeight(typed).value.netKg, 1.2)).toBe(300.6);
  });

  test.each([
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1 250,5', 1250.5],
    ['1 250', 1250],
    ['0,250', 0.25],
    [',5', 0.5],
    ['12,', 12],
  ])('%j is %d', (typed, value) => {
    expect(typeWeight(typed).value.netKg).toBe(value);
  });

  test.each([
    ['1.250', 'Do you mean 1250 or 1.25?'],
    ['1,250', 'Do you mean 1250 or 1.25?'],
    ['12,5,5', '“12,5,5” is not a number.'],
    ['1e3', '“1e3” is not a number.'],
    ['1.250.5', '“1.250.5” is not a number.'],
    ['250.00000000000000001', '“250.00000000000000001” is not a number.'],
    ['-5', '“-5” is negative. That is not allowed here.'],
    ['', 'Fill this in.'],
    ['0', 'Must be more than 0.'],
    ['10000,01', 'Must be at most 10,000.'],
    ['1250,555', 'Use at most 2 decimals.'],
  ])('a weight of %j is refused by name', (typed, message) => {
    expect(typeWeight(typed).fields).toEqual({ netKg: message });
  });

  test('the question is asked in Dutch with a Dutch decimal sign', () => {
    expect(typeWeight('1.250', 'nl').fields.netKg).toBe('Bedoel je 1250 of 1,25?');
  });

  test.each([
    ['€ 1,250', 1.25],
    ['1.2345', 1.2345],
    ['€2,-', 2],
  ])('a price of %j is %d', (pricePerKgNet, value) => {
    const checked = checkForm(rateInput, { ...rate, pricePerKgNet }, { pricePerKgNet: 'small' }, 'nl');
    expect(checked.value.pricePerKgNet).toBe(value);
  });

  test('every weight reads back from the way that a field shows it', () => {
    const weights = fc.integer({ min: 1, max: 1_000_000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(weights, fc.constantFrom('nl', 'en'), (kg, language) => {
        expect(typeWeight(numberFormats(language).editable(kg)).value.netKg).toBe(kg);
      }),
      { seed: 1 },
    );
  });
});

describe('records', () => {
  test('a batch gets its defaults, and its stamp in UTC', () => {
    const expected = { ...batch, grossKg: null, note: '', updatedAt: '2026-03-02T09:00:00.000Z' };
    expect(check(batchInput, batch, 'en').value).toEqual(expected);
    expect(check(batchInput, { ...batch, grossKg: null, note: null }, 'en').value).toEqual(expected);
  });

  test.each([
    [batchInput, { ...batch, grossKg: 249.99 }, { grossKg: 'Gross cannot be less than net.' }],
    [batchInput, { ...batch, note: 'a\u0000' }, { note: 'This holds an invisible character.' }],
    [batchInput, { ...batch, note: 'x'.repeat(2001) }, { note: 'Use at most 2,000 characters.' }],
    [batchInput, { ...batch, date: '2026-02-30' }, { date: 'This is not a valid date (YYYY-MM-DD).' }],
    [batchInput, { ...batch, updatedAt: 'now' }, { updatedAt: 'This is not a valid time (ISO 8601).' }],
    [rateInput, { ...rate, pricePerKgNet: 1.23456 }, { pricePerKgNet: 'Use at most 4 decimals.' }],
    [rateInput, { ...rate, pricePerKgNet: 999.01 }, { pricePerKgNet: 'Must be at most 999.' }],
    [
      memberInput,
      { name: 'x'.repeat(201), role: 'owner', hourlyCost: 0, active: true },
      { name: 'Use at most 200 characters.' },
    ],
    [companyInput, { ...company, iban: 'NL91ABNA0417164301' }, { iban: expect.stringContaining('IBAN') }],
    [
      companyInput,
      { ...company, vatNumber: 'NL000099998B58' },
      { vatNumber: expect.stringContaining('VAT') },
    ],
    [companyInput, { ...company, invoicePrefix: 'Z-S' }, { invoicePrefix: 'Use 1 to 10 letters or digits.' }],
    [
      companyInput,
      { ...company, cocNumber: '1234567', city: null },
      { cocNumber: 'A KvK number has 8 digits.', city: 'Fill this in.' },
    ],
    [companyInput, null, { body: 'Fill this in.' }],
    [
      clientInput,
      { ...client, country: 'BE', reverseCharge: true },
      { vatNumber: 'Reverse charge needs the VAT number.' },
    ],
  ])('bad input names its field (%#)', (schema, input, fields) => {
    expect(check(schema, input, 'en').fields).toEqual(fields);
  });

  test.each([
    ['iban', 'nl91 abna 0417 1643 00', 'NL91ABNA0417164300'],
    ['vatNumber', 'nl 0000.99998.b57', 'NL000099998B57'],
    ['vatNumber', 'NL123456782B01', 'NL123456782B01'],
    ['vatNumber', 'BE0000000196', 'BE0000000196'],
    ['country', undefined, 'NL'],
    ['accountingEmail', ' ', null],
    ['name', ' Vis\n en  Zo 🐟', 'Vis en Zo 🐟'],
  ])("the company's %s %j is stored as %j", (field, typed, stored) => {
    expect(check(companyInput, { ...company, [field]: typed }, 'en').value[field]).toBe(stored);
  });

  test.each([
    'DE136695976',
    'FR40303265045',
    'DK13585628',
    'PL8567346215',
    'ESB58378431',
    'IT00743110157',
    'PT501964843',
    'IE6433435F',
    'ATU13585627',
    'SE123456789701',
    'EL094259216',
    'GB980780684',
    'NO995525828MVA',
    'IS00621',
    'CHE107787577IVA',
  ])('%s is a VAT number', (vatNumber) => {
    expect(check(clientInput, { ...client, vatNumber }, 'en').ok).toBe(true);
  });

  test('an e-mail address matches whatever its case or outer spaces', () => {
    expect(check(loginInput, { email: ' Anna@Example.COM ', password: 'x' }, 'en').value.email).toBe(
      'anna@example.com',
    );
  });
});
