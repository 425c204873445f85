import { isRunning, totalHours } from '@graat/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, Card, CardTitle, LinkButton, Tiles } from '../../../components/index.ts';
import { useNow, useToday } from '../../../hooks/useClock.ts';
import { dotted, useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { MOVE_ICONS, likelyMoves } from '../../hours/components/CrewButtons.tsx';
import { useCrew } from '../../hours/hooks/useCrew.ts';
import { BatchRow } from '../../production/components/BatchRow.tsx';
import { totalOf } from '../../production/hooks/useBatches.ts';
import { useSetup } from '../../setup/hooks/useSetup.ts';
import { isIdle, type Floor } from '../hooks/useFloors.ts';

const MOST_ROWS = 5;
/** In the first minutes of a day, kilograms per hour says nothing. */
const LEAST_HOURS = 0.25;

function CrewLinks({ locationId }: { locationId: string }): ReactElement {
  const { t } = useWords();
  const navigate = useNavigate();
  return (
    <View className="flex-row flex-wrap justify-around gap-x-4">
      {likelyMoves(useCrew(locationId)).map((move) => (
        <View key={move} className="grow">
          <LinkButton
            icon={MOVE_ICONS[move]}
            label={t(`hours.moves.${move}.open`)}
            onPress={() => navigate('CrewClock', { locationId, move })}
          />
        </View>
      ))}
    </View>
  );
}

function Contents({ floor }: { floor: Floor }): ReactElement {
  const { location, date, batches, shifts } = floor;
  const locationId = location.id;
  const { t, format } = useWords();
  const { nameOf } = useSetup();
  const now = useNow();
  const today = useToday();
  const navigate = useNavigate();
  const netKg = totalOf(batches, 'netKg');
  const hours = totalHours(shifts, now);
  const running = shifts.filter((shift) => isRunning(shift, now)).length;
  const figures = [
    { value: format.number(netKg), label: t('common.kgNet') },
    { value: format.euro(totalOf(batches, 'revenue')), label: t('common.revenue') },
    { value: hours >= LEAST_HOURS ? format.oneDecimal(netKg / hours) : '–', label: t('common.kgPerHour') },
  ];
  return (
    <Card rows>
      <CardTitle
        title={location.name}
        detail={dotted(nameOf('clients', location.clientId), date !== today && format.shortDay(date))}
      >
        {shifts.length > 0 && (
          <Pressable
            role="button"
            onPress={() => navigate('Tabs', { screen: 'Hours', params: { locationId } })}
            className="min-h-11 justify-center active:opacity-60"
          >
            <Badge
              tone="primary"
              label={dotted(
                running > 0 && t('hours.clockedInCount', { count: running }),
                t('hours.hours', { hours: format.oneDecimal(hours) }),
              )}
            />
          </Pressable>
        )}
        {isIdle(floor) && <Badge tone="muted-strong" label={t('today.idle')} />}
      </CardTitle>
      {isIdle(floor) ? <View className="h-px bg-hairline" /> : <Tiles figures={figures} />}
      <CrewLinks locationId={locationId} />
      {batches.slice(0, MOST_ROWS).map((batch) => (
        <BatchRow key={batch.id} batch={batch} />
      ))}
      {batches.length > MOST_ROWS && (
        <View className="border-t border-hairline">
          <LinkButton
            leadsOn
            label={t('today.allBatches', { total: batches.length })}
            onPress={() => navigate('Batches', { from: date, to: date, locationId })}
          />
        </View>
      )}
    </Card>
  );
}

const same = (one: readonly unknown[], other: readonly unknown[]): boolean =>
  one.length === other.length && one.every((item, index) => item === other[index]);

/** A save at one location does not redraw the others. */
export const FloorCard = memo(
  Contents,
  ({ floor: was }, { floor }) =>
    was.location === floor.location && same(was.batches, floor.batches) && same(was.shifts, floor.shifts),
);
