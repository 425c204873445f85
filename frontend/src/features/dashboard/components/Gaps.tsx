import type { Dashboard, DashboardQuery } from '@graat/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/index.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';

export interface FiguresProps {
  figures: Dashboard;
  query: DashboardQuery;
}

// Each notice stands above the figures that it makes incomplete, and leads to where that is mended.

export function RevenueGaps({ figures: { gaps }, query }: FiguresProps): ReactElement | null {
  const { t } = useWords();
  const navigate = useNavigate();
  if (gaps.noRateBatches === 0) return null;
  return (
    <Notice
      icon="pricetag-outline"
      title={t('dashboard.noRate', { count: gaps.noRateBatches })}
      detail={t('dashboard.noRateDetail')}
      onPress={() => navigate('Batches', { ...query, status: 'noRate' })}
    />
  );
}

export function ProfitGaps({ figures }: FiguresProps): ReactElement {
  const { t, format } = useWords();
  const navigate = useNavigate();
  const {
    hoursWithoutProduction: idle,
    kgWithoutHours: unmanned,
    memberIdsWithoutCost: unpaid,
  } = figures.gaps;
  return (
    <>
      {idle && (
        <Notice
          icon="time-outline"
          title={t('dashboard.idleHours', { hours: format.oneDecimal(idle.amount) })}
          detail={t('dashboard.idleHoursDetail', {
            cost: format.wholeEuro(figures.unallocatedLaborCost),
            date: format.shortDate(idle.date),
          })}
          onPress={() => navigate('Batches', { from: idle.date, to: idle.date, locationId: idle.locationId })}
        />
      )}
      {unmanned && (
        <Notice
          icon="fish-outline"
          title={t('dashboard.unmanned', { kg: format.kg(unmanned.amount) })}
          detail={t('dashboard.unmannedDetail', { date: format.shortDate(unmanned.date) })}
          onPress={() =>
            navigate('Tabs', {
              screen: 'Hours',
              params: { date: unmanned.date, locationId: unmanned.locationId },
            })
          }
        />
      )}
      {unpaid.length > 0 && (
        <Notice
          icon="person-outline"
          title={t('dashboard.noCost', { count: unpaid.length })}
          detail={t('dashboard.noCostDetail')}
          onPress={() => navigate('MemberForm', { id: unpaid[0] })}
        />
      )}
    </>
  );
}

export function HourGaps({ figures: { gaps } }: FiguresProps): ReactElement | null {
  const { t } = useWords();
  const navigate = useNavigate();
  return gaps.flaggedEntries > 0 ? (
    <Notice
      title={t('hours.flaggedCount', { count: gaps.flaggedEntries })}
      onPress={() => navigate('FlaggedEntries')}
    />
  ) : null;
}
