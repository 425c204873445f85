import { comparisonPeriod, revenuePer } from '../periods.ts';

test('a running period is compared with the same days of the one before', () => {
  const week = { from: '2026-03-23', to: '2026-03-29' };
  expect(comparisonPeriod(week, '2026-03-25')).toEqual({ from: '2026-03-16', to: '2026-03-18' });
  expect(comparisonPeriod(week, '2026-04-01')).toEqual({ from: '2026-03-16', to: '2026-03-22' });
  expect(comparisonPeriod({ from: '2026-03-01', to: '2026-03-31' }, '2026-03-30')).toEqual({
    from: '2026-02-01',
    to: '2026-02-28',
  });
});

test('bars keep the empty weeks, and reach no further than the period', () => {
  const days = [
    { date: '2026-03-01', revenue: 5 },
    { date: '2026-03-09', revenue: 0.1 },
    { date: '2026-03-10', revenue: 0.2 },
  ];
  expect(revenuePer('week', { from: '2026-03-01', to: '2026-03-10' }, days)).toEqual([
    { from: '2026-03-01', to: '2026-03-01', revenue: 5 },
    { from: '2026-03-02', to: '2026-03-08', revenue: 0 },
    { from: '2026-03-09', to: '2026-03-10', revenue: 0.3 },
  ]);
});
