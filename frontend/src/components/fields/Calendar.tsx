import Ionicons from '@expo/vector-icons/Ionicons';
import { LOCALES, dateOfLocalTime, localNoonOf, type IsoDate, type Period } from '@graat/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { DatePickerModal, enGB, nl, registerTranslation } from 'react-native-paper-dates';
import { useWords } from '../../i18n/useWords.ts';
import { paperTheme } from '../../theme/library-themes.ts';
import type { IconName } from '../Icon.tsx';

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
  const { t, language } = useWords();
  // The picker starts over whenever it is given other Date objects.
  const [start] = useState(() => ({ from: localNoonOf(period.from), to: localNoonOf(period.to) }));
  const shared = {
    visible: true,
    locale: LOCALES[language],
    startWeekOnMonday: true,
    inputEnabled: false,
    allowEditing: false,
    animationType: 'none',
    validRange: { endDate: latest ? localNoonOf(latest) : undefined },
    saveLabel: t('common.done'),
    onDismiss: onClose,
  } as const;

  function pick(from: Date | undefined, to = from): void {
    if (from && to) onPick({ from: dateOfLocalTime(from), to: dateOfLocalTime(to) });
    onClose();
  }

  return range ? (
    <DatePickerModal
      {...shared}
      mode="range"
      startDate={start.from}
      endDate={start.to}
      startLabel={t('common.from')}
      endLabel={t('common.to')}
      onConfirm={({ startDate, endDate }) => pick(startDate, endDate)}
    />
  ) : (
    <DatePickerModal
      {...shared}
      mode="single"
      date={start.from}
      onChange={({ date }) => pick(date)}
      onConfirm={({ date }) => pick(date)}
    />
  );
}
