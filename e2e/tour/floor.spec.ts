import { test } from '../support/sample.ts';

test('production', async ({ sample, language }) => {
  const { t, tap, tab, open, back, press, pick, fill, confirm, record, sees, setOffline, shoot } =
    await sample.phoneOf('leader');
  await shoot('production-01-today');
  await tap(t('production.add'));
  await press('250');
  await shoot('production-02-form');
  await open(`${t('common.date')}:`);
  await shoot('production-03-calendar');
  await tap(t('common.close'));
  await fill({ [t('production.grossKg')]: '200' });
  await tap(t('common.save'));
  await shoot('production-04-error');
  await fill({ [t('production.grossKg')]: '600' });
  await shoot('production-05-yield');
  await tap(t('production.saveAndNext'));
  await pick(t('common.species'), language === 'nl' ? 'Bot' : 'Flounder');
  await pick(t('common.size'), '2');
  await shoot('production-06-no-rate');
  await tap(t('production.addNote'));
  await fill({ [t('production.note')]: 'UK 46' });
  await shoot('production-07-note');
  await back();
  await shoot('production-08-leave');
  await confirm(t('common.discard'));

  await open(t('today.earlierDetail'));
  await shoot('production-09-list');
  await tap(t('production.filters'));
  await shoot('production-10-filters');
  await tap(t('production.filters'));
  await tab(t('common.custom'));
  await tap(t('common.previous'));
  await shoot('production-11-older', t('production.statuses.invoiced'));
  await open(t('production.statuses.invoiced'));
  await shoot('production-12-locked');
  await back();
  await back();

  const { items } = await sample.owner.get(
    `/batch-log?from=2026-03-25&to=2026-03-25&locationId=${sample.locationIds[0]}`,
  );
  await setOffline(true);
  await open('250 kg');
  await tap(t('production.erase'));
  await press('5');
  await shoot('production-13-edit');
  await tap(t('common.save'));
  await record('84');
  await tap(t('hours.clockOut'));
  await shoot('production-14-offline');
  await open(t('sync.offline'));
  await shoot('production-15-waiting');
  await sample.owner.delete(`/batches/${items[0].id}`);
  await setOffline(false);
  await sees(t('sync.failed'));
  await shoot('production-16-refused');
});

test('crew hours', async ({ sample }) => {
  const { t, tap, tab, open, back, shoot } = await sample.phoneOf('leader');
  await tab(t('common.tabs.Hours'));
  await shoot('hours-01-crew');
  await tap(t('hours.moves.break.open'));
  await shoot('hours-02-break');
  await tap(t('hours.moves.break.confirm', { count: 3 }));
  await shoot('hours-03-on-break');
  await open(t('hours.flaggedCount', { count: 1 }));
  await shoot('hours-04-flagged');
  await open(t('hours.overlong'));
  await shoot('hours-05-correct');
  await shoot('hours-06-audit', t('hours.audit'));
  await back();
  await back();
  await tap(t('hours.addEntry'));
  await tap(t('common.save'));
  await shoot('hours-07-add-errors');
  await back();
  await tab(t('common.tabs.Today'));
  await tap(t('hours.moves.in.open'));
  await shoot('hours-08-crew-in');
});

test('an employee', async ({ sample, server }) => {
  const { t, tap, tab, open, back, fill, shoot } = await sample.phoneOf('employee');
  await shoot('hours-09-worker-in');
  await tap(t('hours.clockOut'));
  await shoot('hours-10-worker-out');
  await tap(t('hours.clockIn'));
  await tab(t('hours.mine'));
  await shoot('hours-11-mine');
  await open('06:00');
  await shoot('hours-12-entry');
  await back();
  server.setTime('03-26 05:55');
  await tab(t('common.tabs.Today'));
  await fill({ [t('hours.stoppedAt')]: '1400' });
  await shoot('hours-13-forgotten');
});
