import { act, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { writeStoredData } from '../../dev/scenarios';
import { App } from '../../src/App';
import type { StoredData } from '../../src/domain/userData';
import { createFakeClock, createFakeServices } from '../fakes';
import type { FakeServices } from '../fakes';
import { RECIPES } from './catalogue';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
// Longer than the closing animation of a sheet, and shorter than a toast.
const SETTLE_DURATION_MS = 300;
const TIME_STEP_MS = 250;

let consoleError: jest.SpyInstance;

// These hooks apply to each test file that imports this module.
beforeEach(() => {
  // The app reads the injected clock. A different system date exposes code that does not.
  jest.useFakeTimers({ now: new Date(2020, 5, 15) });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  const messages = drainConsoleErrors();
  jest.clearAllTimers();
  consoleError.mockRestore();
  // The recorded calls of React Native's mocks would keep every rendered tree in memory.
  jest.clearAllMocks();
  expect(messages).toEqual([]);
});

/** Returns and forgets the `console.error` messages so far. Any that remain fail the test. */
export function drainConsoleErrors(): string[] {
  const messages = consoleError.mock.calls.map(args => format(...args));
  consoleError.mockClear();
  return messages;
}

/** Runs the pending promises, renders and animations. */
export async function settleApp(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

export async function runAndSettle(action: () => void): Promise<void> {
  await act(async () => action());
  await settleApp();
}

/** `now` is a local time, such as `2027-01-12T08:00`. */
export function createServicesAt(now: string): FakeServices {
  return createFakeServices({ clock: createFakeClock(new Date(now)) });
}

/** Starts the app on whatever the storage and the photo cache of `services` hold. */
export async function renderApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await settleApp();
}

/** Starts the app with `data` stored. Every photo is cached, which keeps the tree small. */
export async function launchApp(
  data: StoredData,
  services = createFakeServices(),
): Promise<FakeServices> {
  const { signal } = new AbortController();
  await Promise.all(RECIPES.map(({ photoKey }) => services.photoCache.loadPhoto(photoKey, signal)));
  await writeStoredData(services.keyValueStorage, data);
  await renderApp(services);
  return services;
}

export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  jest.clearAllTimers();
  await renderApp(services);
}

/** Lets `durationMs`, a multiple of `TIME_STEP_MS`, pass with the app in the foreground. */
export async function advanceTime(services: FakeServices, durationMs: number): Promise<void> {
  // `act` defers rendering to its end, so short steps let timers and renders alternate.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    services.clock.advanceBy(TIME_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

/** Returns to the foreground at the local time `now`. No timer ran in the background. */
export async function resumeApp(services: FakeServices, now: string): Promise<void> {
  services.clock.setNow(new Date(now));
  await runAndSettle(() => services.device.emitForeground());
}
