import { daysBetween, isoWeekOf, periodAround, stepPeriod, type IsoDate, type Period } from '@graat/domain';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useToday } from '../hooks/useClock.ts';
import { useWords, type Words } from '../i18n/useWords.ts';
import { IconButton } from './Button.tsx';
import { Segmented } from './Choices.tsx';
import { Calendar } from './fields/Calendar.tsx';
import { Text } from './Text.tsx';

const UNITS = ['day', 'week', 'custom'] as const;
type Unit = (typeof UNITS)[number];

function unitOf({ from, to }: Period): Unit {
  if (from === to) return 'day';
  return isEqual({ from, to }, periodAround(from, 'week')) ? 'week' : 'custom';
}

/** "Today", "Yesterday" or "Tomorrow"; nothing for any other day. */
export function nearDayName({ t }: Words, date: IsoDate, today: IsoDate): string | undefined {
  return [t('common.yesterday'), t('common.today'), t('common.tomorrow')][daysBetween(today, date) + 1];
}

/** "Week 12" for a whole week, and else the dates. */
export function periodName({ t, format }: Words, period: Period): string {
  return unitOf(period) === 'week'
    ? t('common.weekNumber', isoWeekOf(period.from))
    : format.shortPeriod(period);
}

interface Props {
  period: Period;
  onChange(period: Period): void;
  /** Stands beside the stepper, or under it when there is no room. */
  children?: ReactNode;
}

/** Previous and next, with a calendar behind the period's name. */
export function PeriodStepper({ unit, period, onChange, children }: Props & { unit: Unit }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const title = {
    day: nearDayName(words, period.from, today) ?? format.weekday(period.from),
    week: periodName(words, period),
    custom: t('common.days', { count: daysBetween(period.from, period.to) + 1 }),
  }[unit];
  const isRecent = Math.abs(daysBetween(period.from, today)) < 180;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1 gap-y-2">
      <View className="-ml-2 max-w-full grow flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('common.previous')}
          onPress={() => onChange(stepPeriod(period, -1))}
        />
        <Pressable
          role="button"
          onPress={() => setPicking(true)}
          className="min-h-11 min-w-16 shrink justify-center active:opacity-60"
        >
          <Text variant="strong" className="text-center">
            {title}
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {isRecent ? format.shortPeriod(period) : format.period(period)}
          </Text>
        </Pressable>
        <IconButton
          icon="chevron-forward"
          label={t('common.next')}
          disabled={period.to > today}
          onPress={() => onChange(stepPeriod(period, 1))}
        />
      </View>
      {children && <View className="grow-[8] basis-36">{children}</View>}
      {picking && (
        <Calendar
          range={unit === 'custom'}
          period={period}
          onClose={() => setPicking(false)}
          onPick={(picked) => onChange(unit === 'custom' ? picked : periodAround(picked.from, unit))}
        />
      )}
    </View>
  );
}

/** A day, a week or any period. */
export function PeriodFilter(props: Props): ReactElement {
  const { t } = useWords();
  const today = useToday();
  const { period, onChange } = props;
  const [custom, setCustom] = useState(false);
  const unit = custom ? 'custom' : unitOf(period);
  function choose(chosen: Unit): void {
    setCustom(chosen === 'custom');
    if (chosen !== unit) {
      onChange(periodAround(period.to < today ? period.to : today, chosen === 'custom' ? 'month' : chosen));
    }
  }
  return (
    <>
      <Segmented
        label={t('common.period')}
        options={UNITS.map((value) => ({ value, label: t(`common.${value}`) }))}
        value={unit}
        onChange={choose}
      />
      <PeriodStepper unit={unit} {...props} />
    </>
  );
}
