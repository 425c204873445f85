import { expect, test } from 'vitest';
import { amountOf, difference, numberFormats, percentOf, sum } from '../../index.ts';

test('money is exact, with halves rounded away from zero', () => {
  expect(amountOf(100.5, 1.13)).toBe(113.57);
  expect(amountOf(-100.5, 1.13)).toBe(-113.57);
  expect(percentOf(624, 21)).toBe(131.04);
  expect(percentOf(-624, 0)).toBe(0);
  expect(sum([0.1, 0.2])).toBe(0.3);
  expect(difference(300, 218.8)).toBe(81.2);
});

test('figures are written as each language does', () => {
  const [en, nl] = [numberFormats('en'), numberFormats('nl')];
  expect([en.euro(300), en.price(1.2345), en.kg(1040.5), en.wholeEuro(-0.4)]).toEqual([
    '€300.00',
    '€1.2345',
    '1,040.5\u00a0kg',
    '€0',
  ]);
  expect([nl.euro(1063.7), nl.percent(41.67), nl.decimalSign]).toEqual(['€\u00a01.063,70', '41,7%', ',']);
});
