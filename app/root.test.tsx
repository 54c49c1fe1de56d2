import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { dismissAllSheets } from '@/components/ui/sheet-stack';
import { replaceLoft } from '@/dev/demo/replace-loft';
import { phoneServices } from '@/services/phone';
import { makeBird } from '@/test/support/test-loft';

import { createApp } from './root';

const YOUNGSTER = makeBird('Y 1', { youngOverride: true });
const LEGACY_BILLING = { getEntitlement: async () => ({ status: 'legacy' }) };

configure({ asyncUtilTimeout: 30_000 });

const findButton = (name) => screen.findByRole('button', { name });

async function renderApp(services = { billing: LEGACY_BILLING }) {
  await AsyncStorage.clear();
  await replaceLoft(AsyncStorage, [YOUNGSTER]);
  const Root = createApp({ ...phoneServices, ...services });
  render(<Root />);
  await findButton(/^Y 1/);
}

afterEach(async () => {
  await act(async () => dismissAllSheets());
});

test('every tab renders on the phone services', async () => {
  await renderApp();
  for (const name of ['Pairs', 'Broods', 'Calendar', 'More']) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a right swipe sets cock', async () => {
  await renderApp();
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${YOUNGSTER.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 30 },
      { state: State.END, translationX: 100 },
    ]),
  );
  expect(await findButton('Y 1 · Cock')).toBeOnTheScreen();
});

test('a screen-reader action marks a bird', async () => {
  await renderApp();
  fireEvent(await findButton('Y 1'), 'accessibilityAction', { nativeEvent: { actionName: 'mark' } });
  expect(await findButton('Y 1 · Marked')).toBeOnTheScreen();
});

test('without billing, the paywall says that it is not available in this build', async () => {
  await renderApp({});
  fireEvent.press(await findButton('Add bird'));
  expect(await screen.findByText('This feature is not available in this build.')).toBeOnTheScreen();
});

test('the system’s back action closes a sheet', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  fireEvent.press(await findButton('Add bird'));
  const sheet = await screen.findByLabelText('New bird');
  if (Platform.OS === 'android') await act(async () => addBackListener.mock.lastCall[1]());
  else fireEvent(sheet, 'accessibilityEscape');
  expect(screen.queryByLabelText('New bird')).toBeNull();
});

test('the system date picker sets a calendar day', async () => {
  const lateEvening = new Date(2026, 4, 1, 23, 30);
  await renderApp();
  fireEvent.press(await findButton('Add bird'));
  fireEvent.press(await findButton('Hatch date: Choose'));
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, lateEvening));
  } else {
    fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, lateEvening);
    fireEvent.press(await findButton('Done'));
  }
  expect(await findButton('Hatch date: 1 May 2026')).toBeOnTheScreen();
});
