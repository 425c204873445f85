import { randomUUID } from 'node:crypto';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { INSETS, openApp, tap, wait } from '../../../test/app.tsx';

/** How much padding on one side the views around an element add up to. */
function paddingAround(element, side) {
  const own = typeof element.type === 'string' ? (StyleSheet.flatten(element.props.style)?.[side] ?? 0) : 0;
  return own + (element.parent ? paddingAround(element.parent, side) : 0);
}

test('the title clears the notch, and the main button the home bar and the keyboard', async () => {
  await openApp('leader');
  expect(paddingAround(screen.getByRole('tab', { name: 'Today' }), 'paddingBottom')).toBe(INSETS.bottom);
  await tap('Settings', /Marek Bosman/);
  const underSave = () => paddingAround(screen.getByRole('button', { name: 'Save' }), 'paddingBottom');
  expect([paddingAround(screen.getByText('Profile'), 'paddingTop'), underSave()]).toEqual([
    INSETS.top,
    INSETS.bottom,
  ]);

  const frame = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .at(-1)
    .find(({ type }) => type === 'View');
  fireEvent(frame, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
  act(
    () =>
      void DeviceEventEmitter.emit(Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }), {
        endCoordinates: { screenY: 544, height: 300 },
      }),
  );
  await wait();
  expect(underSave()).toBe(300);
});

test('going back, on Android by its own button, asks before a typed weight is lost', async () => {
  await openApp('leader');
  const goBack = Platform.select({
    ios: () => tap('Back'),
    android: () => act(async () => void DeviceEventEmitter.emit('hardwareBackPress')),
  });
  await tap('Add production', '5');
  await goBack();
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.getByLabelText('Net kg')).toHaveDisplayValue('5');
  await goBack();
  await tap('Discard');
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});

test("a picker is a wheel in a sheet on iOS, and Android's own dialog behind the field", async () => {
  const { owner, hall } = await openApp('employee');
  const other = await owner.putLocation({ id: randomUUID(), body: { ...hall, name: 'Hall 9' } });
  await wait(5000);
  expect(screen.UNSAFE_queryAllByType(Picker)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  if (Platform.OS === 'ios') await tap('Location: Choose…');
  const native = screen
    .UNSAFE_getByType(Picker)
    .find(({ type }) => typeof type === 'string' && type.includes('Picker'));
  expect(native).toHaveProp('accessibilityLabel', 'Location');
  fireEvent(native, Platform.OS === 'ios' ? 'change' : 'select', {
    nativeEvent: { newValue: other.id, newIndex: 2, position: 2 },
  });
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Clock in');
  expect((await owner.listClockEntries({ query: {} })).items).toMatchObject([{ locationId: other.id }]);
});
