import {
  MINUTE_MS,
  addDays,
  check,
  clockEntryInput,
  correctEntry,
  dateIn,
  describeProblem,
  instantAt,
  nextTimeAfter,
  readTypedTime,
  stampEdit,
  timesheetOf,
  type ClockEntryInput,
  type Instant,
  type Shift,
} from '@graat/domain';
import { useNewId } from '../../../hooks/useAction.ts';
import { useTimeZone, useToday } from '../../../hooks/useClock.ts';
import { useRuntime } from '../../../hooks/useRuntime.ts';
import { useCheckedForm, type Form } from '../../../hooks/useSchemaForm.ts';
import { useWords } from '../../../i18n/useWords.ts';
import type { StackParams } from '../../../navigation/routes.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { useSync } from '../../sync/hooks/useSync.ts';
import { useShifts } from './useShifts.ts';

type EntryValues = Record<'memberId' | 'locationId' | 'date' | 'start' | 'end' | 'editReason', string> & {
  dayBefore: boolean;
};

interface EntryForm {
  form: Form<EntryValues>;
  /** The typed times as moments, as far as they can be read. */
  span: { start?: Instant; end?: Instant };
  remove(reason: string): Promise<void>;
}

export function useEntryForm({ editing, values: given, replacing }: StackParams['EntryForm']): EntryForm {
  const { format, language } = useWords();
  const { now } = useRuntime();
  const me = useMe();
  const sync = useSync();
  const shifts = useShifts();
  const timeZone = useTimeZone();
  const today = useToday();
  const newId = useNewId();
  const id = given.id ?? newId;
  const startDate = given.start ? dateIn(given.start, timeZone) : (given.date ?? today);
  const defaults = {
    memberId: given.memberId ?? '',
    locationId: given.locationId ?? '',
    date: startDate,
    dayBefore: (given.date ?? startDate) < startDate,
    start: given.start ? format.time(given.start) : '',
    end: given.end ? format.time(given.end) : '',
    editReason: (replacing && given.editReason) ?? '',
  };
  const othersOf = (memberId: string): Shift[] =>
    shifts.filter((shift) => shift.memberId === memberId && shift.id !== id);

  /** A time that was left alone keeps its seconds, and one that is typed to meet another entry takes that one's. */
  function spanOf({ memberId, date, ...typed }: EntryValues): EntryForm['span'] {
    const startTime = readTypedTime(typed.start);
    const endTime = readTypedTime(typed.end);
    if (!startTime) return {};
    const minuteOf = (moment: Instant): number => Math.floor(Date.parse(moment) / MINUTE_MS);
    const meeting = (moment: Instant, side: 'start' | 'end'): Instant =>
      othersOf(memberId)
        .map((other) => other[side])
        .find((edge) => edge && minuteOf(edge) === minuteOf(moment)) ?? moment;
    const start =
      date === defaults.date && startTime === defaults.start && given.start
        ? given.start
        : meeting(instantAt(date, startTime, timeZone), 'end');
    const end = endTime && nextTimeAfter(start, endTime, timeZone);
    const endStands = end && given.end && format.moment(end) === format.moment(given.end);
    return {
      start,
      end:
        endStands || (start === given.start && endTime === defaults.end)
          ? (given.end ?? undefined)
          : end && meeting(end, 'start'),
    };
  }

  const form = useCheckedForm<EntryValues, ClockEntryInput>({
    defaults,
    check(values) {
      const span = spanOf(values);
      const date = addDays(values.date, values.dayBefore ? -1 : 0);
      const checked = check(
        clockEntryInput,
        {
          ...values,
          start: span.start,
          end: span.end,
          date,
          updatedAt: stampEdit(now(), editing?.updatedAt),
        },
        language,
      );
      const untimed = (['start', 'end'] as const).filter(
        (name) => !readTypedTime(values[name]) && (name === 'start' || values.end.trim() || editing?.end),
      );
      const fields = Object.fromEntries(untimed.map((name) => [name, describeProblem('time', language)]));
      if (span.end && span.end !== given.end && readTypedTime(values.start) === readTypedTime(values.end)) {
        fields.end = describeProblem('end_before_start', language);
      }
      return Object.keys(fields).length === 0
        ? checked
        : { ok: false, fields: { ...(!checked.ok && checked.fields), ...fields } };
    },
    async save(body, { close }) {
      // The server's own rules, on what the phone knows, so that an overlap shows before the form closes.
      const sheet = timesheetOf(body.memberId, {
        shifts: [...othersOf(body.memberId), ...(editing ? [editing] : [])],
      });
      correctEntry(sheet, id, body, { by: me.id, reach: null, now: Date.parse(body.updatedAt), timeZone });
      await sync.save([{ kind: 'putClockEntry', id, body, madeOn: editing?.updatedAt }], replacing);
      close();
    },
  });

  return {
    form,
    span: spanOf(form.values),
    async remove(reason) {
      if (editing) {
        await sync.save(
          [
            {
              kind: 'deleteClockEntry',
              id,
              query: { reason },
              was: { memberId: editing.memberId, start: editing.start },
            },
          ],
          replacing,
        );
      }
      form.close();
    },
  };
}
