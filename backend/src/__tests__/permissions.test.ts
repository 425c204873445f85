import { actor, emptyCompany, serverForTests } from '@graat/dev/test/index.ts';
import { ENDPOINTS } from '@graat/domain';
import { expect, test } from 'vitest';
import { call, companyWithRequests, storedState } from './requests.ts';

const server = await serverForTests();
const { employee, leader, leaderElsewhere, owner, hall, client, cod, requestFor } =
  await companyWithRequests(server);
const stranger = await emptyCompany(server);

/** Each caller, with the ids that no answer to them may hold. */
const CALLERS = [
  [actor(server), [hall, client, cod]],
  [employee, [client, cod, leader]],
  [leader, []],
  [leaderElsewhere, [hall, client]],
  [owner, []],
  [stranger, [hall, client, cod, leader]],
];

// prettier-ignore
const TABLE = [
  // nobody, employee, leader here, leader elsewhere, owner, another company's owner
  [[200, 200, 200, 200, 200, 200], 'getHealth login'],
  [[202, 202, 202, 202, 202, 202], 'register resetPassword'],
  [[401, 401, 401, 401, 401, 401], 'confirmCode'],
  [[401, 409, 409, 409, 409, 409], 'createCompany'],
  [[401, 200, 200, 200, 200, 200], 'getMe putMe getCompany sync listMembers listLocations listClockEntries'],
  [[401, 404, 200, 200, 200, 404], 'getMember'],
  [[401, 200, 200, 404, 200, 404], 'getLocation'],
  [[401, 404, 200, 404, 200, 404], 'getClockEntry getClockAudit'],
  [[401, 403, 200, 200, 200, 200], 'listClients listSpecies listSizes listRates listBatches getBatchLog getDashboard'],
  [[401, 403, 200, 200, 200, 404], 'getSpecies getSize'],
  [[401, 403, 200, 404, 200, 404], 'getClient getRate getBatch putBatch putClockEntry'],
  [[401, 403, 204, 404, 204, 404], 'deleteBatch deleteClockEntry'],
  [[401, 200, 200, 200, 200, 200], 'listClockRemovals'],
  [[401, 403, 200, 403, 200, 422], 'clockIn'],
  [[401, 403, 200, 200, 200, 422], 'clockOut'],
  [[401, 403, 403, 403, 200, 200], 'putCompany listInvoices getInvoiceLog listUnbilled'],
  [[401, 403, 403, 403, 200, 404], 'putMember putClient putLocation putSpecies putSize putRate changeRates addSpeciesWithSizes'],
  [[401, 403, 403, 403, 200, 404], 'getInvoice putInvoice finalizeInvoice emailInvoice exportInvoice'],
  [[401, 403, 403, 403, 200, 404], 'getInvoicePdf getInvoiceUbl getInvoiceDocument'],
  [[401, 403, 403, 403, 200, 422], 'getDraftChoices'],
  [[401, 403, 403, 403, 202, 404], 'inviteMember'],
  [[401, 403, 403, 403, 204, 404], 'deleteClient deleteLocation deleteSpecies deleteSize deleteRate deleteInvoice'],
  [[401, 204, 204, 204, 204, 204], 'changePassword logout'],
].flatMap(([statuses, names]) => names.split(' ').map((name) => [name, statuses]));

test('the table has every route', () => {
  expect(TABLE.map(([name]) => name).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test.each(TABLE)('%s', async (name, statuses) => {
  const answered = [];
  for (const [caller, hidden] of CALLERS) {
    const request = await requestFor(name);
    const before = await storedState(server);
    const { status, body } = await call(caller, name, request);
    answered.push(status);
    for (const { id } of hidden) expect(JSON.stringify(body)).not.toContain(id);
    if (status >= 400) expect(await storedState(server)).toBe(before);
    // Parsing drops unknown fields, so this also finds any that the contract does not name.
    else if (ENDPOINTS[name].reply) expect(ENDPOINTS[name].reply.parse(body)).toEqual(body);
  }
  expect(answered).toEqual(statuses);
});
