import { yearOf, type IsoDate } from '@graat/domain';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useToday } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { nearDayName } from '../PeriodStepper.tsx';
import { Calendar } from './Calendar.tsx';
import { ChosenValue, FieldFrame, type FieldProps } from './FieldFrame.tsx';

export interface DateFieldProps extends FieldProps {
  /** Empty when no date is chosen. */
  value: IsoDate;
  placeholder?: string;
  latest?: IsoDate;
  onChange(date: IsoDate): void;
}

export function DateField({
  label,
  error,
  hint,
  value,
  placeholder = '',
  latest,
  onChange,
}: DateFieldProps): ReactElement {
  const words = useWords();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const spell = yearOf(value) === yearOf(today) ? words.format.shortDay : words.format.date;
  const shown = value && (nearDayName(words, value, today) ?? spell(value));
  const date = value || today;
  return (
    <FieldFrame error={error} hint={hint}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown || placeholder}`}
        onPress={() => setOpen(true)}
        className="active:bg-tint"
      >
        <ChosenValue label={label} value={shown} placeholder={placeholder} icon="calendar-outline" />
      </Pressable>
      {open && (
        <Calendar
          period={{ from: date, to: date }}
          latest={latest}
          onPick={({ from }) => onChange(from)}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
