import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { openApp, tap, wait } from '../../../../test/app.tsx';

test('a double tap on Clock in does not clock out again, and the ticking timer redraws only itself', async () => {
  await openApp('employee');
  await tap('Clock in', 'Clock out');
  await wait(10_000);
  const drawn = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
  const before = drawn();
  await wait(7000);
  expect(drawn().filter((props) => !before.includes(props))).toMatchObject([
    { role: 'timer', children: expect.stringMatching(/^0:00:1[67]$/) },
  ]);
});

test('a server that fails or is out of reach signs nobody out, and a 401 does', async () => {
  const { fake } = await openApp('employee');
  fake.failure = 'server_error';
  await tap('Clock in');
  fake.failure = 'unreachable';
  await wait(30_000);
  expect(screen.getByText('Offline · 1 change not synced')).toBeOnTheScreen();
  fake.failure = 'unauthorized';
  await wait(60_000);
  expect(screen.getByText('Sign in again')).toBeOnTheScreen();
});

test("the crew's ticks follow who clocks in elsewhere, and keep the leader's own choices", async () => {
  const { owner, hall, leader, employee, services } = await openApp('leader');
  const { newId } = services;
  const other = await owner.putLocation({ id: newId(), body: { ...hall, name: 'Hall 9' } });
  const clockIn = ({ id: memberId }, { id: locationId }, at) =>
    owner.clockIn({ body: { id: newId(), memberId, locationId, at } });
  for (const member of [leader, employee]) {
    await clockIn(member, hall, '2026-03-24T05:00:00Z');
    await owner.clockOut({ body: { memberId: member.id, at: '2026-03-24T13:00:00Z' } });
  }
  await wait(6000);
  fireEvent.press(screen.getAllByRole('button', { name: 'Clock crew in' })[0]);
  await wait();
  fireEvent.press(screen.getByRole('checkbox', { name: /Marek/ }));
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Anna/);

  for (const member of [leader, employee]) await clockIn(member, other, '2026-03-25T09:00:00Z');
  await wait(6000);
  expect(screen.getAllByText('Now at Hall 9')).toHaveLength(2);
  expect(screen.queryAllByRole('checkbox', { checked: true }).length).toBe(0);
});
