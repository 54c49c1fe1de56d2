import { execSync } from 'node:child_process';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { GoneScreen } from '@/components/ui/gone-screen';
import { Screen } from '@/components/ui/screen';
import { dismissAllSheets } from '@/components/ui/sheet-stack';
import { Busy } from '@/components/ui/states';
import { demoLoft } from '@/dev/demo';
import { replaceLoft } from '@/dev/demo/replace-loft';
import { searchGuide } from '@/lib/guide/search';
import { dayOf } from '@/lib/time/day';
import { phoneServices } from '@/services/phone';
import { makeBird } from '@/test/support/test-loft';
import { palettes } from '@/theme/palette';

import { createApp } from './root';
import { SCREENS } from './screens';

const YOUNGSTER = makeBird('Y 1', { youngOverride: true });
const LEGACY_BILLING = { getEntitlement: async () => ({ status: 'legacy' }) };

configure({ asyncUtilTimeout: 30_000 });

const findButton = (name) => screen.findByRole('button', { name });

/** A string outside Text is harmless in a browser and an error on a phone. */
const listStringsOutsideText = () =>
  screen.root
    .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

async function renderApp({ services = { billing: LEGACY_BILLING }, records = [YOUNGSTER] } = {}) {
  await AsyncStorage.clear();
  await replaceLoft(AsyncStorage, records);
  const Root = createApp({ ...phoneServices, ...services });
  render(<Root />);
  await screen.findAllByTestId('bird-row');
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
  await renderApp({ services: {} });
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
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, lateEvening));
  } else {
    fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, lateEvening);
    fireEvent.press(await findButton('Done'));
  }
  expect(await findButton('Hatch date: 1 May 2026')).toBeOnTheScreen();
});

describe('with the styles that NativeWind compiles for the phone', () => {
  const css = execSync('npx tailwindcss --input global.css', {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  }).toString();

  beforeEach(() => {
    setupAllComponents();
    registerCSS(css, { inlineRem: 16 });
  });

  test('theme variables resolve to colours', async () => {
    await renderApp();
    expect(screen.getByText('Y 1')).toHaveStyle({ color: palettes.light.foreground });
  });

  test('every screen and each of its tabs renders a demo loft without an error', async () => {
    const logError = jest.spyOn(console, 'error');
    const records = demoLoft({ birds: 30, seed: 1, today: dayOf(new Date()) });
    const getLastId = (type) => records.findLast(({ recordType }) => recordType === type).id;
    const paramsByScreen = {
      Bird: { id: getLastId('bird') },
      Pair: { id: getLastId('pair') },
      Brood: { id: getLastId('brood') },
      Show: { id: getLastId('show') },
      FindMate: { birdId: records.find(({ sex, greyed }) => sex === 'cock' && !greyed).id },
      GuidePage: { id: searchGuide('en', '')[0].pages[0].id },
    };
    await renderApp({ records });
    const { Birds, Extra, ...otherScreens } = SCREENS;
    const { navigation } = screen.UNSAFE_getByType(Birds).props;

    for (const [name, component] of Object.entries(otherScreens)) {
      const getScreen = () => screen.UNSAFE_getByType(component);
      const countElements = (...types) => getScreen().findAll(({ type }) => types.includes(type)).length;
      async function expectContent() {
        await waitFor(() => expect(countElements(Busy)).toBe(0), { interval: 10 });
        expect([name, countElements(Screen), countElements(GoneScreen)]).toEqual([name, 1, 0]);
        expect(listStringsOutsideText()).toEqual([]);
      }

      await act(async () => navigation.reset({ routes: [{ name, params: paramsByScreen[name] ?? {} }] }));
      await expectContent();
      for (const tab of within(getScreen()).queryAllByRole('tab')) {
        fireEvent.press(tab);
        await expectContent();
      }
    }
    // Timers of the navigator and of background work can fire between two act scopes.
    expect(logError.mock.calls.filter(([message]) => !/not wrapped in act/.test(message))).toEqual([]);
  });
});
