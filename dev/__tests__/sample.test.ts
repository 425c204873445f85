import { INVOICE_STATUSES } from '@graat/domain';
import { expect, onTestFinished, test } from 'vitest';
import { addSampleCompany } from '../sample/company.ts';
import { SMALL } from '../sample/plans.ts';
import { actor } from '../test/actors.ts';
import { startTestServer } from '../test/server.ts';

test.each(['2027-01-01 00:00', '2027-01-04 00:05', '2027-03-28 03:30', '2027-10-31 23:59'])(
  'at %s the sample company has invoices in every status, and work still to invoice',
  async (time) => {
    const server = await startTestServer();
    onTestFinished(server.close);
    server.setTime(time);
    const owner = actor(server, (await addSampleCompany(server, SMALL)).tokens.owner);
    const { items } = await owner.get('/invoices');
    expect(new Set(items.map(({ status }) => status))).toEqual(new Set(INVOICE_STATUSES));
    expect((await owner.get('/unbilled')).items).toHaveLength(SMALL.clients);
  },
);
