import { TEST_PASSWORD } from '@graat/dev/sample/logins.ts';
import { createFakeApi } from '@graat/dev/stand-ins/fake-api/index.ts';
import { phoneParts } from '@graat/dev/stand-ins/phone-parts.ts';
import { setUpFloor } from '@graat/dev/test/floor.ts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App.tsx';

export const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await wait();
  }
}

/** The whole app on the fake API and fake timers, signed in as the hall's leader or its worker. */
export async function openApp(role) {
  jest.useFakeTimers({ now: Date.parse('2026-03-25T09:12:00Z') });
  const fake = createFakeApi(() => Date.now());
  const owner = fake.connect(fake.ownerToken, () => 'en');
  const floor = await setUpFloor(owner);
  const services = phoneParts(fake.connect);
  render(
    <SafeAreaProvider initialMetrics={{ insets: INSETS, frame: { x: 0, y: 0, width: 390, height: 844 } }}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await wait();
  fireEvent.changeText(screen.getByLabelText('E-mail address'), floor[role].email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await tap('Sign in');
  await wait();
  return { ...floor, fake, owner, services };
}
