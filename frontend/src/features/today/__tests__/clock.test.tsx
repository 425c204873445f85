import { screen } from '@testing-library/react-native';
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
