import { COMPANY } from '@graat/dev/test/actors.ts';
import { invoiceAmounts, invoiceHtml, nameLines } from '@graat/domain';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { invoiceUbl } from '../ubl.ts';

const party = { ...COMPANY, country: 'NL' };
const frame = {
  number: 'ZS-2026-0001',
  language: 'en',
  issueDate: '2026-04-10',
  dueDate: '2026-05-10',
  periodFrom: '2026-03-02',
  periodTo: '2026-03-08',
  reference: null,
  reverseCharge: false,
  supplier: party,
  customer: party,
  work: [],
};
const sizes = ['a', 'b', 'c'].map((sizeId, sortOrder) => ({
  sizeId,
  sortOrder,
  speciesName: 'Cod',
  sizeLabel: sizeId,
}));
const cents = (euros) => Math.round(Number(String(euros).replace(/[€,]/g, '')) * 100) + 0;

const batch = fc.record({
  speciesId: fc.constant('cod'),
  sizeId: fc.constantFrom('a', 'b', 'c'),
  netKg: fc.integer({ min: 1, max: 1_000_000 }).map((value) => value / 100),
  pricePerKg: fc.constantFrom(1.15, 1.13, 0.9875, 2.0005),
  creditedInStep: fc.integer({ min: 1, max: 4 }),
});

function expectAllToAgree(amounts, corrects) {
  const invoice = { ...frame, ...nameLines(amounts, sizes), corrects };
  const expected = [
    ...invoice.lines.map(({ amount }) => amount),
    amounts.subtotal,
    amounts.vatAmount,
    amounts.total,
  ].map(cents);
  expect(sumBy(amounts.lines, ({ amount }) => cents(amount)) + cents(amounts.vatAmount)).toBe(
    cents(amounts.total),
  );

  const lastCells = [...invoiceHtml(invoice).matchAll(/>(-?€[\d,.]+)<\/td>\s*<\/tr>/g)];
  expect(lastCells.map(([, euros]) => cents(euros))).toEqual(expected);

  const root = corrects ? 'CreditNote' : 'Invoice';
  const ubl = new XMLParser({ removeNSPrefix: true }).parse(invoiceUbl(invoice))[root];
  const totals = [
    ubl.LegalMonetaryTotal.TaxExclusiveAmount,
    ubl.TaxTotal.TaxAmount,
    ubl.LegalMonetaryTotal.PayableAmount,
  ];
  const stated = [...[ubl[`${root}Line`]].flat().map((line) => line.LineExtensionAmount), ...totals];
  expect(stated.map((euros) => cents(corrects ? -euros : euros))).toEqual(expected);
}

test('the preview, the HTML and the UBL agree to the cent, and crediting everything comes to zero', () => {
  fc.assert(
    fc.property(
      fc.array(batch, { minLength: 1, maxLength: 25, size: 'max' }),
      fc.constantFrom(21, 9, 0, 5.5),
      (batches, vatPct) => {
        const documents = [invoiceAmounts(batches, { vatPct, standing: null })];
        expect(cents(documents[0].vatAmount)).toBe(
          Math.floor((cents(documents[0].subtotal) * vatPct + 50) / 100),
        );
        expectAllToAgree(documents[0], null);
        for (const step of new Set(batches.map(({ creditedInStep }) => creditedInStep))) {
          const standing = batches.filter(({ creditedInStep }) => creditedInStep >= step);
          documents.push(
            invoiceAmounts(
              standing.filter(({ creditedInStep }) => creditedInStep === step),
              { vatPct, standing },
            ),
          );
          expectAllToAgree(documents.at(-1), frame);
        }
        for (const figure of ['subtotal', 'vatAmount', 'total']) {
          expect(sumBy(documents, (amounts) => cents(amounts[figure]))).toBe(0);
        }
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});
