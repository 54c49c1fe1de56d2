import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { AppContext } from '@/context/app-context';
import { make, makeBird } from '@/test/support/test-loft';

import { useScheduleRefresh } from './use-schedule-refresh';

const bird = makeBird('A 1');
const markRevision = { before: bird, after: { ...bird, marked: true } };
const showRevision = { before: undefined, after: make('show', { name: 'Club show', date: '2026-11-14' }) };

/** Renders the hook and lets its start-up refresh pass. */
function renderScheduleRefresh() {
  const app = { store: { state: createStore(() => ({ revisions: [], damage: [] })) } };
  const refresh = jest.fn(async () => {});
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  renderHook(() => useScheduleRefresh(refresh), {
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
  jest.runOnlyPendingTimers();
  const startUpCallCount = refresh.mock.calls.length;
  refresh.mockClear();
  return {
    refresh,
    startUpCallCount,
    publishRevision: (revision) => app.store.state.setState({ revisions: [revision] }),
    setAppState: addEventListener.mock.lastCall[1],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the start causes one refresh', () => {
  expect(renderScheduleRefresh().startUpCallCount).toBe(1);
});

test('a series of edits causes one delayed refresh', () => {
  const { refresh, publishRevision } = renderScheduleRefresh();
  publishRevision(showRevision);
  publishRevision(showRevision);
  expect(refresh).not.toHaveBeenCalled();
  jest.runOnlyPendingTimers();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('marking a bird causes no refresh', () => {
  const { refresh, publishRevision } = renderScheduleRefresh();
  publishRevision(markRevision);
  jest.runOnlyPendingTimers();
  expect(refresh).not.toHaveBeenCalled();
});

test('a pending refresh runs at once when the app goes to the background', () => {
  const { refresh, publishRevision, setAppState } = renderScheduleRefresh();
  publishRevision(showRevision);
  setAppState('background');
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a return to the foreground causes a refresh', () => {
  const { refresh, setAppState } = renderScheduleRefresh();
  setAppState('active');
  jest.runOnlyPendingTimers();
  expect(refresh).toHaveBeenCalledTimes(1);
});
