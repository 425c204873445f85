import { memo, type ReactElement } from 'react';
import { Row } from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import type { ShownBatch } from '../store/selectors.ts';

export const BatchRow = memo(function BatchRow({
  batch,
  withLocation,
}: {
  batch: ShownBatch;
  withLocation?: boolean;
}): ReactElement {
  const { t, format } = useWords();
  const { nameOf, productName } = useSetup();
  const navigate = useNavigate();
  const yieldText =
    batch.yieldPct !== null && t('production.yieldShort', { pct: format.percent(batch.yieldPct) });
  return (
    <Row
      icon={batch.invoiceId ? 'lock-closed-outline' : 'fish-outline'}
      title={productName(batch.sizeId)}
      detail={dotted(
        format.time(batch.recordedAt),
        withLocation ? nameOf('locations', batch.locationId) : yieldText,
      )}
      badges={[
        batch.unsynced && { label: t('sync.unsynced'), tone: 'warning' },
        batch.noRate && { label: t('production.noRate'), tone: 'warning' },
        !!batch.invoiceId && { label: t('production.statuses.invoiced'), tone: 'muted-strong' },
        !!batch.note && { label: t('production.note'), tone: 'info' },
      ]}
      value={format.kg(batch.netKg)}
      valueDetail={format.euro(batch.revenue)}
      onPress={() =>
        batch.invoiceId
          ? navigate('LockedBatch', { batch })
          : navigate('BatchForm', { editing: batch, values: batch })
      }
    />
  );
});
