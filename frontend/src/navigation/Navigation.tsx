import { may } from '@graat/domain';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useFeedback } from '../components/index.ts';
import { CompanyDetailsScreen } from '../features/company/screens/CompanyDetailsScreen.tsx';
import { CreateCompanyScreen } from '../features/company/screens/CreateCompanyScreen.tsx';
import { CrewClockScreen } from '../features/hours/screens/CrewClockScreen.tsx';
import { EntryScreen } from '../features/hours/screens/EntryScreen.tsx';
import { EntryFormScreen } from '../features/hours/screens/EntryFormScreen.tsx';
import { FlaggedEntriesScreen } from '../features/hours/screens/FlaggedEntriesScreen.tsx';
import { DraftScreen } from '../features/invoices/screens/DraftScreen.tsx';
import { InvoiceScreen } from '../features/invoices/screens/InvoiceScreen.tsx';
import { InvoiceWorkScreen } from '../features/invoices/screens/InvoiceWorkScreen.tsx';
import { BatchFormScreen } from '../features/production/screens/BatchFormScreen.tsx';
import { BatchesScreen } from '../features/production/screens/BatchesScreen.tsx';
import { LockedBatchScreen } from '../features/production/screens/LockedBatchScreen.tsx';
import { RedeemCodeScreen } from '../features/session/screens/RedeemCodeScreen.tsx';
import { RequestCodeScreen } from '../features/session/screens/RequestCodeScreen.tsx';
import { SignInScreen } from '../features/session/screens/SignInScreen.tsx';
import { OwnNameScreen } from '../features/settings/screens/OwnNameScreen.tsx';
import { PasswordScreen } from '../features/settings/screens/PasswordScreen.tsx';
import { PreferencesScreen } from '../features/settings/screens/PreferencesScreen.tsx';
import { ClientFormScreen } from '../features/setup/screens/ClientFormScreen.tsx';
import { CommonSpeciesScreen } from '../features/setup/screens/CommonSpeciesScreen.tsx';
import { LocationFormScreen } from '../features/setup/screens/LocationFormScreen.tsx';
import { MemberFormScreen } from '../features/setup/screens/MemberFormScreen.tsx';
import { RateFormScreen } from '../features/setup/screens/RateFormScreen.tsx';
import { SizeFormScreen } from '../features/setup/screens/SizeFormScreen.tsx';
import { SpeciesFormScreen } from '../features/setup/screens/SpeciesFormScreen.tsx';
import { SyncScreen } from '../features/sync/screens/SyncScreen.tsx';
import { MeContext, useIdentity, useMe } from '../features/session/hooks/useSession.ts';
import { useKeepInSync } from '../features/sync/hooks/useSync.ts';
import { useReducedMotion } from '../hooks/useReducedMotion.ts';
import { navigationTheme } from '../theme/library-themes.ts';
import type { StackParams } from './routes.ts';
import { Tabs } from './Tabs.tsx';

const Stack = createStackNavigator<StackParams>();
const TITLE = { formatter: () => 'Graat' };

function useScreenOptions(): StackNavigationOptions {
  return { headerShown: false, cardStyle: { flex: 1 }, ...(useReducedMotion() && { animation: 'none' }) };
}

function VisitorStack({ signedIn }: { signedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      {signedIn ? (
        <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
      <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
      <Stack.Screen name="RedeemCode" component={RedeemCodeScreen} />
    </Stack.Navigator>
  );
}

/** A screen that a role may not use is not there, and closes when the role changes. */
function MemberStack(): ReactElement {
  const { role } = useMe();
  useKeepInSync();
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Settings" component={PreferencesScreen} />
      <Stack.Screen name="Profile" component={OwnNameScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Entry" component={EntryScreen} />

      {may(role, 'recordProduction') && (
        <>
          <Stack.Screen name="BatchForm" component={BatchFormScreen} />
          <Stack.Screen name="LockedBatch" component={LockedBatchScreen} />
          <Stack.Screen name="Batches" component={BatchesScreen} />
        </>
      )}
      {may(role, 'leadCrew') && (
        <>
          <Stack.Screen name="CrewClock" component={CrewClockScreen} />
          <Stack.Screen name="EntryForm" component={EntryFormScreen} />
          <Stack.Screen name="FlaggedEntries" component={FlaggedEntriesScreen} />
        </>
      )}
      {may(role, 'manageSetup') && (
        <>
          <Stack.Screen name="CompanyDetails" component={CompanyDetailsScreen} />
          <Stack.Screen name="ClientForm" component={ClientFormScreen} />
          <Stack.Screen name="LocationForm" component={LocationFormScreen} />
          <Stack.Screen name="SpeciesForm" component={SpeciesFormScreen} />
          <Stack.Screen name="CommonSpecies" component={CommonSpeciesScreen} />
          <Stack.Screen name="SizeForm" component={SizeFormScreen} />
          <Stack.Screen name="RateForm" component={RateFormScreen} />
          <Stack.Screen name="MemberForm" component={MemberFormScreen} />
        </>
      )}
      {may(role, 'manageInvoices') && (
        <>
          <Stack.Screen name="Draft" component={DraftScreen} />
          <Stack.Screen name="Invoice" component={InvoiceScreen} />
          <Stack.Screen name="InvoiceWork" component={InvoiceWorkScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

export function Navigation(): ReactElement {
  const identity = useIdentity();
  const { moveOn } = useFeedback();
  const member = identity?.member ?? null;
  return (
    <MeContext value={member}>
      <NavigationContainer
        key={member?.id ?? identity?.account.email}
        theme={navigationTheme}
        documentTitle={TITLE}
        onStateChange={moveOn}
      >
        {member ? <MemberStack /> : <VisitorStack signedIn={!!identity} />}
      </NavigationContainer>
    </MeContext>
  );
}
