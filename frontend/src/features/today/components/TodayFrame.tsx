import { isoWeekOf } from '@graat/domain';
import type { ReactElement, ReactNode } from 'react';
import { IconButton, Screen } from '../../../components/index.ts';
import { useNow, useToday } from '../../../hooks/useClock.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { SyncBanner } from '../../sync/components/SyncBanner.tsx';

/** One for each six hours of the day. */
const GREETINGS = ['morning', 'morning', 'afternoon', 'evening'] as const;

export function TodayFrame({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactElement {
  const { t, format } = useWords();
  const now = useNow();
  const today = useToday();
  const navigate = useNavigate();
  const hour = Number(format.time(now).slice(0, 2));
  return (
    <Screen
      title={t(`today.${GREETINGS[Math.floor(hour / 6)] ?? 'morning'}`)}
      subtitle={dotted(format.dayTitle(today), t('today.week', isoWeekOf(today)))}
      actions={
        <IconButton
          icon="settings-outline"
          tone="card"
          label={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
      }
      banner={<SyncBanner />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
