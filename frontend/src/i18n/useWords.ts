import {
  dateFormats,
  dateIn,
  numberFormats,
  timeIn,
  type DateFormats,
  type Instant,
  type Language,
  type NumberFormats,
} from '@graat/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTimeZone } from '../hooks/useClock.ts';
import { useAppSelector, useRuntime } from '../hooks/useRuntime.ts';
import { i18n } from './i18n.ts';

interface Formats extends NumberFormats, DateFormats {
  /** Wednesday 25 March, with a capital in Dutch too. */
  dayTitle(date: string): string;
  /** 06:00, in the company's zone. */
  time(moment: Instant | number): string;
  /** 22 Mar, 09:14 */
  moment(moment: Instant | number): string;
  /** Hours as 4:12. */
  duration(hours: number): string;
  /** A number for a text field, or nothing. */
  field(value: number | null | undefined): string;
}

export interface Words {
  language: Language;
  t: TFunction;
  format: Formats;
}

const wordsFor = weakMapMemoize((language: Language, timeZone: string): Words => {
  const format: Formats = {
    ...numberFormats(language),
    ...dateFormats(language),
    dayTitle: (date) => upperFirst(format.longDay(date)),
    time: (moment) => timeIn(moment, timeZone),
    moment: (moment) => `${format.shortDate(dateIn(moment, timeZone))}, ${format.time(moment)}`,
    duration(hours) {
      const minutes = Math.round(hours * 60);
      return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
    },
    field: (value) => (value == null ? '' : format.editable(value)),
  };
  return { language, t: i18n.getFixedT(language), format };
});

/** Texts, numbers, dates and times, in the user's language and the company's zone. */
export function useWords(): Words {
  return wordsFor(useAppSelector(useRuntime().language), useTimeZone());
}

/** The parts that are given, with a dot between them. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
