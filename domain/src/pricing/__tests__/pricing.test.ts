import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findRate, judgeBatchWrite, priceBatch } from '../../index.ts';

const rates = [
  { clientId: 'a', sizeId: 'large', validFrom: '2026-04-01', pricePerKgNet: 1.3 },
  { clientId: 'a', sizeId: 'large', validFrom: '2026-03-01', pricePerKgNet: 1.2 },
  { clientId: 'b', sizeId: 'large', validFrom: '2026-01-01', pricePerKgNet: 9 },
  { clientId: 'a', sizeId: 'small', validFrom: '2026-01-01', pricePerKgNet: 8 },
];

test.each([
  ['2026-02-28', undefined],
  ['2026-03-31', 1.2],
  ['2026-04-01', 1.3],
  ['2026-04-02', 1.3],
])('on %s the rate is %s', (date, price) => {
  expect(findRate(rates, { clientId: 'a', sizeId: 'large', date })?.pricePerKgNet).toBe(price);
});

test('250 kg at €1.20 earns €300', () => {
  expect(priceBatch({ netKg: 250, grossKg: 600 }, 1.2)).toEqual({
    rateApplied: 1.2,
    revenue: 300,
    noRate: false,
    yieldPct: 41.67,
  });
});

test('without a rate a batch earns nothing and is flagged', () => {
  expect(priceBatch({ netKg: 250 }, undefined)).toEqual({
    rateApplied: 0,
    revenue: 0,
    noRate: true,
    yieldPct: null,
  });
});

test('revenue equals whole-number arithmetic', () => {
  fc.assert(
    fc.property(fc.bigInt(1n, 1_000_000n), fc.bigInt(1n, 9_990_000n), (kg, price) => {
      const cents = (kg * price + 5000n) / 10_000n;
      expect(priceBatch({ netKg: Number(kg) / 100 }, Number(price) / 10_000).revenue).toBe(
        Number(cents) / 100,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('a batch write', () => {
  const clock = { now: Date.parse('2026-03-02T23:30:00Z'), timeZone: 'Europe/Amsterdam' };
  const input = {
    date: '2026-03-02',
    locationId: 'l',
    speciesId: 's',
    sizeId: 'z',
    grossKg: null,
    netKg: 250,
    note: '',
    updatedAt: '2026-03-02T10:00:00.000Z',
  };
  const stored = { ...input, invoiceId: null };

  test('with the stored values is a repeat, even once invoiced', () => {
    expect(judgeBatchWrite(input, { ...stored, invoiceId: 'i' }, clock)).toBe('repeat');
  });

  test("may be dated the company's tomorrow", () => {
    expect(judgeBatchWrite({ ...input, date: '2026-03-04' }, undefined, clock)).toBe('write');
  });

  test.each([
    ['date_too_late', { date: '2026-03-05' }, undefined],
    ['clock_ahead', { updatedAt: '2026-03-02T23:30:05.001Z' }, undefined],
    ['stale', { netKg: 1 }, stored],
    ['invoiced', { netKg: 1 }, { ...stored, invoiceId: 'i' }],
  ])('is refused as %s', (code, change, before) => {
    expect(() => judgeBatchWrite({ ...input, ...change }, before, clock)).toThrow(code);
  });
});
