import { screen } from '@testing-library/react-native';
import { openApp, tap, wait } from '../../../../test/app.tsx';

test("the revenue follows every key of our own keypad, without the phone's keyboard", async () => {
  await openApp('leader');
  await tap('Add production');
  expect(screen.getByLabelText('Net kg')).toHaveProp('inputMode', 'none');
  for (const [key, revenue] of [
    ['2', '€2.40'],
    ['5', '€30.00'],
    ['.', '€30.00'],
    ['.', '€30.00'],
    ['5', '€30.60'],
    ['Erase', '€30.00'],
  ]) {
    await tap(key);
    expect(screen.getByText(revenue)).toBeOnTheScreen();
  }
});

test('Save shows the batch on Today while the server takes 10 seconds', async () => {
  const { fake, owner } = await openApp('leader');
  fake.delayMs = 10_000;
  await tap('Add production', '2', '5', '0', 'Save');
  expect(screen.getByRole('button', { name: /Cod · Large/ })).toHaveTextContent(/Not synced.*€300.00/);
  fake.delayMs = 0;
  await wait(10_000);
  expect(screen.queryByText('Not synced')).toBeNull();
  expect((await owner.listBatches({ query: {} })).items).toMatchObject([{ revenue: 300 }]);
});

test('when storing fails, the form says so and keeps the weight', async () => {
  const { services } = await openApp('leader');
  services.storage.full = true;
  await tap('Add production', '7', 'Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  services.storage.full = false;
  await tap('Save');
  expect(screen.getByRole('button', { name: /Cod · Large/ })).toHaveTextContent(/€8.40/);
});

test('a form that stays open overnight records on the new day', async () => {
  const { owner } = await openApp('leader');
  await tap('Add production', '7', 'Save and next');
  jest.setSystemTime(Date.parse('2026-03-26T05:00:00Z'));
  await tap('8', 'Save');
  expect((await owner.listBatches({ query: {} })).items).toMatchObject([
    { netKg: 7, date: '2026-03-25' },
    { netKg: 8, date: '2026-03-26' },
  ]);
});
