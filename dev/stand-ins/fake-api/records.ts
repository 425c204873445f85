import {
  DEFAULT_TIME_ZONE,
  LIMITS,
  Refusal,
  addDays,
  clockIn,
  clockOut,
  correctEntry,
  dateIn,
  entryOf,
  findRate,
  instantOf,
  judgeBatchWrite,
  may,
  priceBatch,
  removeEntry,
  timesheetOf,
  type BatchInput,
  type CheckedRequestOf,
  type Clocker,
  type EndpointName,
  type Endpoints,
  type Member,
  type Page,
  type Pricing,
  type Shift,
  type SyncedKind,
  type Timesheet,
} from '@graat/domain';
import { KINDS, NO_RECORDS } from '@graat/frontend/src/features/sync/store/records.ts';
import { cloneDeep } from 'es-toolkit';

export type FakeRoutes = {
  [Name in EndpointName]?: (request: CheckedRequestOf<Endpoints[Name]>, me: Member) => unknown;
};

const company = { id: 'company', name: 'Zeezicht Fileerwerk', timeZone: DEFAULT_TIME_ZONE };
const FOR_EMPLOYEES: SyncedKind[] = ['locations', 'clockEntries'];

/** One company's set-up, batches and hours, in memory and under the domain's rules. Lists are always whole. */
export function fakeRecords(
  owner: Member,
  clock: () => number,
): { members: Record<string, Member>; routes: FakeRoutes } {
  const tables = { ...cloneDeep(NO_RECORDS.tables), members: { [owner.id]: owner } };
  const deletedIds: string[] = [];
  const { timeZone } = company;
  let rev = 0;

  function store(kind: SyncedKind, record: { id: string }): object {
    if (deletedIds.includes(record.id)) throw new Refusal('deleted');
    const stored = { ...record, companyId: company.id };
    Object.assign(tables[kind], { [record.id]: stored });
    rev++;
    return stored;
  }

  function erase(kind: SyncedKind, id: string): void {
    Reflect.deleteProperty(tables[kind], id);
    deletedIds.push(id);
    rev++;
  }

  const put =
    (kind: SyncedKind) =>
    ({ id, body }: { id: string; body: object }) =>
      store(kind, { id, ...body });
  const remove =
    (kind: SyncedKind) =>
    ({ id }: { id: string }) =>
      erase(kind, id);
  const list = (kind: SyncedKind) => (): Page<object> => ({
    items: Object.values(tables[kind]),
    deletedIds,
    cursor: String(rev),
    hasMore: false,
  });

  const pricingOf = (batch: BatchInput & { clientId: string }): Pricing =>
    priceBatch(batch, findRate(Object.values(tables.rates), batch)?.pricePerKgNet);

  function reprice(): number {
    const changed = Object.values(tables.batches).filter(
      (batch) => pricingOf(batch).rateApplied !== batch.rateApplied,
    );
    return changed.map((batch) => store('batches', { ...batch, ...pricingOf(batch) })).length;
  }

  function onTimesheet(
    memberId: string,
    me: Member,
    rule: (sheet: Timesheet, clocker: Clocker) => Shift | null,
  ): unknown {
    const sheet = timesheetOf(memberId, {
      shifts: Object.values(tables.clockEntries).filter((entry) => entry.memberId === memberId),
    });
    const standing = rule(sheet, { by: me.id, reach: null, now: clock(), timeZone });
    for (const { shift, removed } of sheet.changes) {
      if (removed) erase('clockEntries', shift.id);
      else store('clockEntries', entryOf(shift, clock()));
    }
    return standing && entryOf(standing, clock());
  }

  const routes: FakeRoutes = {
    putMember: put('members'),
    listMembers: list('members'),
    putClient: put('clients'),
    deleteClient: remove('clients'),
    putLocation: put('locations'),
    deleteLocation: remove('locations'),
    putSpecies: put('species'),
    deleteSpecies: remove('species'),
    putSize: put('sizes'),
    deleteSize: remove('sizes'),
    putRate: (request) => ({ ...put('rates')(request), repriced: reprice() }),
    listBatches: list('batches'),
    deleteBatch: remove('batches'),
    putBatch({ id, body }, me) {
      const stored = tables.batches[id];
      if (judgeBatchWrite(body, stored, { now: clock(), timeZone }) === 'repeat') return stored;
      const batch = {
        id,
        createdBy: me.id,
        recordedAt: body.updatedAt,
        invoiceId: null,
        ...stored,
        ...body,
        clientId: tables.locations[body.locationId]?.clientId ?? '',
      };
      return store('batches', {
        ...batch,
        ...pricingOf(batch),
      });
    },
    listClockEntries: list('clockEntries'),
    clockIn: ({ body }, me) =>
      onTimesheet(body.memberId, me, (sheet, clocker) => clockIn(sheet, body, clocker)),
    clockOut: ({ body }, me) =>
      onTimesheet(body.memberId, me, (sheet, clocker) => clockOut(sheet, body.at, clocker)),
    putClockEntry: ({ id, body }, me) =>
      onTimesheet(body.memberId, me, (sheet, clocker) => correctEntry(sheet, id, body, clocker)),
    deleteClockEntry: ({ id, query }, me) =>
      onTimesheet(tables.clockEntries[id]?.memberId ?? '', me, (sheet) =>
        removeEntry(sheet, id, query.reason, me.id),
      ),
    sync: ({ query }, me) => ({
      cursor: String(rev),
      hasMore: false,
      reset: !query.cursor,
      recentFrom: addDays(dateIn(clock(), timeZone), 1 - LIMITS.recentDays),
      serverTime: instantOf(clock()),
      me,
      company,
      changes: Object.fromEntries(
        (may(me.role, 'recordProduction') ? KINDS : FOR_EMPLOYEES).map((kind) => [kind, list(kind)()]),
      ),
    }),
  };
  return { members: tables.members, routes };
}
