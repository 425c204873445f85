import { subjectFor } from '../subjects.ts';

test.each([
  ['last week, and not the running one', '2026-03-17', '2026-03-16', '2026-03-22'],
  ['the running week when there is nothing older', '2026-03-24', '2026-03-23', '2026-03-29'],
  ['at most a month, from the oldest batch on', '2026-01-07', '2026-01-05', '2026-02-01'],
])('a draft for unbilled work covers %s', (_, oldestDate, periodFrom, periodTo) => {
  expect(subjectFor({ clientId: 'a', oldestDate, latestDate: '2026-03-25' }, '2026-03-25')).toMatchObject({
    periodFrom,
    periodTo,
  });
});
