import type { BatchFilter, BatchInput, DraftSubject, IsoDate, Shift } from '@graat/domain';
import { useNavigation, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ShownBatch } from '../features/production/store/selectors.ts';

export type SetupTab = 'clients' | 'locations' | 'species' | 'sizes' | 'rates' | 'members';
export type CrewMove = 'in' | 'break' | 'resume' | 'out';

export type TabParams = {
  Today: undefined;
  Hours: { mine?: boolean; date?: IsoDate; locationId?: string } | undefined;
  Dashboard: undefined;
  Invoices: undefined;
  Setup: { tab: SetupTab } | undefined;
};

/** Without an id, a form adds a record. */
type Editing = { id?: string };

export type StackParams = {
  SignIn: undefined;
  RequestCode: { purpose: 'signUp' | 'reset'; email: string };
  RedeemCode: { purpose: 'signUp' | 'reset' | 'invitation'; email: string; name?: string };
  CreateCompany: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Sync: undefined;
  Settings: undefined;
  Profile: undefined;
  Password: undefined;
  CompanyDetails: undefined;

  /** `replacing` is the key of a failed write that this one mends. */
  BatchForm: {
    editing?: { id: string; updatedAt?: string };
    values?: Partial<BatchInput>;
    replacing?: string;
  };
  LockedBatch: { batch: ShownBatch };
  Batches: BatchFilter;

  CrewClock: { locationId: string; move: CrewMove };
  EntryForm: { editing?: Shift; values: Partial<Shift>; replacing?: string };
  Entry: { shift: Shift };
  FlaggedEntries: undefined;

  ClientForm: Editing;
  LocationForm: Editing;
  SpeciesForm: Editing;
  CommonSpecies: undefined;
  SizeForm: Editing & { speciesId?: string };
  RateForm: { clientId?: string; speciesId?: string; sizeId?: string; validFrom?: IsoDate };
  MemberForm: Editing;

  Draft: Editing & { subject?: DraftSubject };
  Invoice: { id: string };
  InvoiceWork: { id: string };
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export interface TabProps<Name extends keyof TabParams> {
  route: RouteProp<TabParams, Name>;
  navigation: { setParams(params: TabParams[Name]): void };
}

export function useNavigate(): StackNavigationProp<StackParams>['navigate'] {
  return useNavigation<StackNavigationProp<StackParams>>().navigate;
}
