import type { ReactElement } from 'react';
import { CardList, EmptyState, Notice, Screen, Text } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { ShiftRow } from '../components/ShiftRow.tsx';
import { useFlaggedShifts } from '../hooks/useShifts.ts';

export function FlaggedEntriesScreen(): ReactElement {
  const { t } = useWords();
  const { data, failure, refetch } = useFlaggedShifts();
  return (
    <Screen title={t('hours.flagged')}>
      <CardList
        header={
          <>
            {failure && (
              <Notice
                icon="cloud-offline-outline"
                title={t('common.needsConnection')}
                detail={t('common.olderDays')}
              />
            )}
            {data.length > 0 && (
              <Text variant="label" tone="muted">
                {t('hours.flaggedIntro')}
              </Text>
            )}
          </>
        }
        sections={[{ key: 'flagged', items: data }]}
        renderRow={(shift, first) => <ShiftRow shift={shift} first={first} about="memberAndDay" />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('hours.noneFlagged')}
            message={t('hours.noneFlaggedDetail')}
          />
        }
        onRefresh={refetch}
      />
    </Screen>
  );
}
