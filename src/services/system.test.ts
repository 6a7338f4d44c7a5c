import { AppState, Linking } from 'react-native';
import { subscribeToForeground, systemLinks } from './system';

// React Native's Jest preset replaces both modules with mocks.
const addAppStateListener = jest.mocked(AppState.addEventListener);
const addLinkListener = jest.mocked(Linking.addEventListener);

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('the app state %s calls the foreground listener %i times', (status, callCount) => {
  const listener = jest.fn();
  subscribeToForeground(listener);
  addAppStateListener.mock.lastCall?.[1](status);
  expect(listener).toHaveBeenCalledTimes(callCount);
});

test('the initial URL is null after a launch without a link', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(undefined);
  expect(await systemLinks.getInitialUrl()).toBeNull();
});

test('a link opened while the app runs reaches the listener', () => {
  const listener = jest.fn();
  systemLinks.subscribeToUrls(listener);
  addLinkListener.mock.lastCall?.[1]({ url: 'gramwise://today' });
  expect(listener).toHaveBeenCalledWith('gramwise://today');
});
