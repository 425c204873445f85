import { LOCALES, type Language } from '../language.ts';
import { yearOf, type IsoDate, type Period } from './dates.ts';

type Format = (date: IsoDate) => string;

export interface DateFormats {
  /** 25 Mar */
  shortDate: Format;
  /** 25 Mar 2026 */
  date: Format;
  /** 25 March 2026 */
  longDate: Format;
  /** Wed */
  weekday: Format;
  /** Wed 25 Mar */
  shortDay: Format;
  /** Wednesday 25 March */
  longDay: Format;
  /** Mar */
  month: Format;
  /** 16 – 22 Mar 2026 */
  period: (period: Period) => string;
  /** 16 – 22 Mar */
  shortPeriod: (period: Period) => string;
}

const made = new Map<Language, DateFormats>();

function make(language: Language): DateFormats {
  const showing = (options: Intl.DateTimeFormatOptions): Format => {
    const format = new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' });
    return (value) => format.format(Date.parse(value));
  };
  const dayOnly = showing({ day: 'numeric' });
  const shortDate = showing({ day: 'numeric', month: 'short' });
  const date = showing({ day: 'numeric', month: 'short', year: 'numeric' });
  const range =
    (last: Format) =>
    ({ from, to }: Period): string => {
      if (from === to) return last(to);
      if (yearOf(from) !== yearOf(to)) return `${last(from)} – ${last(to)}`;
      return `${from.slice(0, 7) === to.slice(0, 7) ? dayOnly(from) : shortDate(from)} – ${last(to)}`;
    };
  return {
    shortDate,
    date,
    longDate: showing({ day: 'numeric', month: 'long', year: 'numeric' }),
    weekday: showing({ weekday: 'short' }),
    shortDay: showing({ weekday: 'short', day: 'numeric', month: 'short' }),
    longDay: showing({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: showing({ month: 'short' }),
    period: range(date),
    shortPeriod: range(shortDate),
  };
}

export function dateFormats(language: Language): DateFormats {
  const formats = made.get(language) ?? make(language);
  made.set(language, formats);
  return formats;
}
