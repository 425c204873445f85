import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MINUTE_MS,
  clockIn,
  clockOut,
  instantOf,
  nextTimeAfter,
  readTypedTime,
  reaches,
  timesheetOf,
} from '../../index.ts';

const DAWN = Date.parse('2026-03-28T05:00:00Z');
const clock = { now: Date.parse('2026-05-01T00:00:00Z'), timeZone: 'Europe/Amsterdam' };
const minutes = fc.oneof(fc.constantFrom(1, 15, 30, 60), fc.integer({ min: 1, max: 600 }));

/** What one phone queues: clock-ins in order of time, most of them followed by a clock-out. */
function queue(by, reach, locations) {
  const stint = fc.record({
    rest: minutes,
    work: fc.option(minutes),
    locationId: fc.constantFrom(...locations),
  });
  return fc.array(stint, { maxLength: 4 }).map((stints) => {
    let time = DAWN;
    const after = (passed) => instantOf((time += passed * MINUTE_MS));
    return stints.flatMap(({ rest, work, locationId }, index) => [
      { by, reach, id: `${by}${index}`, locationId, at: after(rest) },
      ...(work ? [{ by, reach, at: after(work) }] : []),
    ]);
  });
}

function deliver(sheet, { by, reach, ...punch }) {
  const clocker = { ...clock, by, reach };
  return punch.id ? clockIn(sheet, punch, clocker) : clockOut(sheet, punch.at, clocker);
}

test("a leader's and a worker's queues merge in any order, with repeats", () => {
  fc.assert(
    fc.property(
      queue('leader', ['a'], ['a']),
      queue('worker', null, ['a', 'a', 'b']),
      fc.infiniteStream(fc.nat()),
      (led, own, dice) => {
        const roll = (sides) => dice.next().value % sides;
        const sheet = timesheetOf('worker');
        const arrived = [];
        for (let queues = [[...led], [...own]]; (queues = queues.filter(({ length }) => length)).length;) {
          const punch = queues[roll(queues.length)].shift();
          if (!punch.id && sheet.shifts.every(({ start }) => start >= punch.at)) {
            expect(() => deliver(sheet, punch)).toThrow('not_clocked_in');
            continue;
          }
          deliver(sheet, punch);
          arrived.push(punch);

          const before = structuredClone(sheet);
          deliver(sheet, arrived[roll(arrived.length)]);
          expect(sheet).toEqual(before);

          const times = sortBy(sheet.shifts, ['start']).flatMap(({ start, end }) => [start, end ?? 'open']);
          expect(times).toEqual([...times].sort());
          expect(sheet.shifts.filter(({ start, end }) => start === end)).toEqual([]);

          for (const { at, reach } of arrived.filter(({ id }) => !id)) {
            const runsThrough = ({ start, end, locationId }) =>
              reaches(reach, locationId) && start < at && at < (end ?? 'open');
            expect(sheet.shifts.filter(runsThrough)).toEqual([]);
          }
        }
      },
    ),
    { seed: 2, numRuns: 1000 },
  );
}, 60_000);

test.each([
  ['6', '06:00'],
  ['630', '06:30'],
  ['130', '01:30'],
  ['1430', '14:30'],
  [' 6.30 ', '06:30'],
  ['6u', '06:00'],
  ['24:00', '00:00'],
  ['25', undefined],
  ['6:5', undefined],
  ['12:60', undefined],
])('the typed time %j is %j', (typed, time) => {
  expect(readTypedTime(typed)).toBe(time);
});

test('an end time before the start falls on the next day', () => {
  expect(nextTimeAfter('2026-03-28T21:00:00.000Z', '06:00', clock.timeZone)).toBe('2026-03-29T04:00:00.000Z');
});
