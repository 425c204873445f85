import { may, yearOf } from '@graat/domain';
import type { ReactElement } from 'react';
import { Notice, Outcome, Text } from '../../../components/index.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import type { BatchForm } from '../hooks/useBatchForm.ts';

/** The rate that was found, and what the typed weight earns at it. */
export function LivePrice({ form: { values, rate, pricing } }: { form: BatchForm }): ReactElement {
  const { t, format } = useWords();
  const navigate = useNavigate();
  const { byId, nameOf } = useSetup();
  const isOwner = may(useMe().role, 'manageSetup');
  const { locationId, speciesId, sizeId, date } = values;
  const clientId = byId.locations[locationId]?.clientId;
  const yieldText = !!pricing?.yieldPct && t('production.yield', { pct: format.percent(pricing.yieldPct) });

  if (!clientId || !sizeId) {
    return (
      <Outcome value="–">
        <Text variant="label" tone="muted-strong">
          {t('production.chooseFirst')}
        </Text>
      </Outcome>
    );
  }
  if (!rate) {
    return (
      <Notice
        icon="pricetag-outline"
        title={dotted(t('production.noRate'), yieldText)}
        detail={t(isOwner ? 'production.noRateOwner' : 'production.noRateLeader')}
        onPress={
          isOwner ? () => navigate('RateForm', { clientId, speciesId, sizeId, validFrom: date }) : undefined
        }
      />
    );
  }
  const sameYear = yearOf(rate.validFrom) === yearOf(date);
  const since = t('production.rateFrom', {
    date: (sameYear ? format.shortDate : format.date)(rate.validFrom),
  });
  return (
    <Outcome value={pricing ? format.euro(pricing.revenue) : '–'} valueDetail={yieldText || undefined}>
      <Text variant="strong">{t('production.perKg', { price: format.price(rate.pricePerKgNet) })}</Text>
      <Text variant="caption" tone="muted-strong" numberOfLines={1}>
        {dotted(since, !yieldText && nameOf('clients', clientId))}
      </Text>
    </Outcome>
  );
}
