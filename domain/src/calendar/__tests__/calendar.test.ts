import { expect, test } from 'vitest';
import {
  addDays,
  dateFormats,
  dateIn,
  instantAt,
  isoWeekOf,
  periodAround,
  stampEdit,
  stepPeriod,
  timeIn,
} from '../../index.ts';

const zone = 'Europe/Amsterdam';

test("a moment is shown in the company's zone, wherever it was clocked", () => {
  const inBucharest = '2026-03-16T00:30:00+02:00';
  expect([dateIn(inBucharest, zone), timeIn(inBucharest, zone)]).toEqual(['2026-03-15', '23:30']);
  expect(isoWeekOf('2026-03-15')).toEqual({ year: 2026, week: 11 });
});

test('wall-clock times follow both daylight-saving changes', () => {
  expect(instantAt('2026-03-28', '22:00', zone)).toBe('2026-03-28T21:00:00.000Z');
  expect(instantAt('2026-03-29', '06:00', zone)).toBe('2026-03-29T04:00:00.000Z');
  expect(instantAt('2026-10-25', '06:00', zone)).toBe('2026-10-25T05:00:00.000Z');
  expect(addDays('2026-03-28', 2)).toBe('2026-03-30');
});

test('weeks are ISO weeks with their ISO year', () => {
  expect(isoWeekOf('2027-01-01')).toEqual({ year: 2026, week: 53 });
  expect(periodAround('2027-01-01', 'week')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('a period steps by its length, and whole months by months', () => {
  expect(stepPeriod({ from: '2026-03-16', to: '2026-03-22' }, 1)).toEqual({
    from: '2026-03-23',
    to: '2026-03-29',
  });
  expect(stepPeriod({ from: '2026-03-01', to: '2026-03-31' }, -1)).toEqual({
    from: '2026-02-01',
    to: '2026-02-28',
  });
});

test('a period names its month and year once', () => {
  expect(dateFormats('en').period({ from: '2026-03-16', to: '2026-03-22' })).toBe('16 – 22 Mar 2026');
  expect(dateFormats('nl').period({ from: '2026-12-28', to: '2027-01-03' })).toBe('28 dec 2026 – 3 jan 2027');
});

test('an edit is stamped later than the version that it was made on', () => {
  expect(stampEdit(Date.parse('2026-03-02T09:00:00Z'), '2026-03-02T10:00:00.000Z')).toBe(
    '2026-03-02T10:00:00.001Z',
  );
});
