import { may, periodAround } from '@graat/domain';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button, Card, Row, usePullToRefresh } from '../../../components/index.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { useNavigate } from '../../../navigation/routes.ts';
import { useMe } from '../../session/hooks/useSession.ts';
import { NoLocations } from '../../setup/components/NoLocations.tsx';
import { ProgressCard } from '../../setup/components/ProgressCard.tsx';
import { useStepsLeft } from '../../setup/hooks/useProgress.ts';
import { useSync } from '../../sync/hooks/useSync.ts';
import { ClockCard } from '../components/ClockCard.tsx';
import { FloorCard } from '../components/FloorCard.tsx';
import { TodayFrame } from '../components/TodayFrame.tsx';
import { WorkerToday } from '../components/WorkerToday.tsx';
import { useFloors, type Floor } from '../hooks/useFloors.ts';

function Above(): ReactElement {
  const settingUp = useStepsLeft().length > 0;
  const isOwner = may(useMe().role, 'manageSetup');
  return (
    <View className="gap-3">
      {isOwner && settingUp && <ProgressCard />}
      <ClockCard />
    </View>
  );
}

function Below(): ReactElement {
  const { t } = useWords();
  const today = useToday();
  const navigate = useNavigate();
  return (
    <Card rows>
      <Row
        first
        icon="list-outline"
        title={t('today.earlier')}
        detail={t('today.earlierDetail')}
        onPress={() => navigate('Batches', periodAround(today, 'week'))}
      />
    </Card>
  );
}

const above = <Above key="above" />;
const below = <Below key="below" />;
const drawFloor = ({ item }: { item: Floor }): ReactElement => <FloorCard floor={item} />;

function LeaderToday(): ReactElement {
  const { t } = useWords();
  const floors = useFloors();
  const navigate = useNavigate();
  const hasLocations = floors.length > 0;
  const canRecord = !useStepsLeft().includes('sizes') && hasLocations;
  return (
    <TodayFrame
      footer={
        canRecord && (
          <Button icon="add" label={t('production.add')} onPress={() => navigate('BatchForm', {})} />
        )
      }
    >
      <FlatList
        data={floors}
        renderItem={drawFloor}
        ListHeaderComponent={above}
        ListEmptyComponent={NoLocations}
        ListFooterComponent={hasLocations ? below : null}
        refreshControl={usePullToRefresh(useSync().run)}
        initialNumToRender={2}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 p-4"
      />
    </TodayFrame>
  );
}

export function TodayScreen(): ReactElement {
  return may(useMe().role, 'recordProduction') ? <LeaderToday /> : <WorkerToday />;
}
