import { may, type Permission } from '@graat/domain';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '../components/index.ts';
import { FiguresScreen } from '../features/dashboard/screens/FiguresScreen.tsx';
import { HoursScreen } from '../features/hours/screens/HoursScreen.tsx';
import { InvoicesScreen } from '../features/invoices/screens/InvoicesScreen.tsx';
import { useMe } from '../features/session/hooks/useSession.ts';
import { SetupScreen } from '../features/setup/screens/SetupScreen.tsx';
import { FirstSyncScreen } from '../features/sync/screens/FirstSyncScreen.tsx';
import { TodayScreen } from '../features/today/screens/TodayScreen.tsx';
import { useAppSelector } from '../hooks/useRuntime.ts';
import { useWords } from '../i18n/useWords.ts';
import type { TabParams } from './routes.ts';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = {
  Today: { screen: TodayScreen, icon: 'today', needs: 'work' },
  Hours: { screen: HoursScreen, icon: 'time', needs: 'work' },
  Dashboard: { screen: FiguresScreen, icon: 'bar-chart', needs: 'readDashboard' },
  Invoices: { screen: InvoicesScreen, icon: 'receipt', needs: 'manageInvoices' },
  Setup: { screen: SetupScreen, icon: 'options', needs: 'manageSetup' },
} as const satisfies Record<keyof TabParams, { screen: unknown; icon: string; needs: Permission }>;
const NAMES = Object.keys(TABS) as (keyof TabParams)[];

/** Each tab is as wide as its word needs, so that five fit a small phone with enlarged text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useWords();
  const ownHoursOnly = !may(useMe().role, 'leadCrew');
  return (
    <View className="border-t border-hairline bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const current = index === state.index;
          const tone = current ? 'primary' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={current}
              onPress={() => navigation.navigate(name, route.params)}
              className="min-h-14 min-w-12 grow items-center justify-center py-1 active:bg-tint"
            >
              <Icon name={current ? TABS[name].icon : `${TABS[name].icon}-outline`} size={24} tone={tone} />
              <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.1}>
                {name === 'Hours' && ownHoursOnly ? t('hours.mine') : t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  const { role } = useMe();
  const synced = useAppSelector(({ records }) => records.company !== null);
  const founded = useAppSelector(({ session }) => session.founded);
  if (!synced) return <FirstSyncScreen />;
  const names = NAMES.filter((name) => may(role, TABS[name].needs));
  return (
    <Tab.Navigator
      initialRouteName={founded ? names.at(-1) : 'Today'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {names.map((name) => (
        <Tab.Screen key={name} name={name} component={TABS[name].screen as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
