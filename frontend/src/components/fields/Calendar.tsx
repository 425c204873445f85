import Ionicons from '@expo/vector-icons/Ionicons';
import { LOCALES, dateOfLocalTime, localNoonOf, type IsoDate, type Period } from '@graat/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Calendar as PaperCalendar, enGB, nl, registerTranslation } from 'react-native-paper-dates';
import { useWords } from '../../i18n/useWords.ts';
import { paperTheme } from '../../theme/library-themes.ts';
import { Button } from '../Button.tsx';
import type { IconName } from '../Icon.tsx';
import { Sheet } from '../Sheet.tsx';

registerTranslation(LOCALES.nl, nl);
registerTranslation(LOCALES.en, enGB);

const ICONS: Record<string, IconName> = {
  close: 'close',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-up': 'chevron-up',
  'menu-down': 'chevron-down',
};

const SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactElement => (
    <Ionicons aria-hidden name={ICONS[name] ?? 'calendar-outline'} size={size} color={color} />
  ),
};

/** Gives the calendars our colours, font and icons. */
export function CalendarTheme({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperProvider theme={paperTheme} settings={SETTINGS}>
      {children}
    </PaperProvider>
  );
}

interface Props {
  /** Whether it picks a period rather than one day. */
  range?: boolean;
  period: Period;
  latest?: IsoDate;
  onPick(period: Period): void;
  onClose(): void;
}

export function Calendar({ range, period, latest, onPick, onClose }: Props): ReactElement {
  const { t, format, language } = useWords();
  const [days, setDays] = useState<{ startDate?: Date; endDate?: Date }>(() => ({
    startDate: localNoonOf(period.from),
    endDate: localNoonOf(period.to),
  }));
  const { startDate, endDate } = days;
  const shared = {
    locale: LOCALES[language],
    startWeekOnMonday: true,
    validRange: { endDate: latest ? localNoonOf(latest) : undefined },
  };
  const periodOf = (from: Date | undefined, to = from): Period =>
    from && to ? { from: dateOfLocalTime(from), to: dateOfLocalTime(to) } : period;

  function pick(picked: Period): void {
    onPick(picked);
    onClose();
  }

  return range ? (
    <Sheet
      hasOwnScrolling
      title={endDate ? format.period(periodOf(startDate, endDate)) : t('common.chooseLastDay')}
      onClose={onClose}
    >
      <View className="-mx-4 h-[420px]">
        <PaperCalendar {...shared} mode="range" startDate={startDate} endDate={endDate} onChange={setDays} />
      </View>
      <Button label={t('common.done')} onPress={() => pick(periodOf(startDate, endDate))} />
    </Sheet>
  ) : (
    <Sheet title={t('common.chooseDay')} onClose={onClose}>
      <View className="-mx-4 h-[460px]">
        <PaperCalendar
          {...shared}
          mode="single"
          date={startDate}
          onChange={({ date }) => pick(periodOf(date))}
        />
      </View>
    </Sheet>
  );
}
