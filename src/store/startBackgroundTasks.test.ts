import { createFakeServices } from '../../test/fakes';
import { createEmptyUserData } from '../domain/userData';
import { createAppStore } from './createAppStore';
import { saveWeight } from './slices/weightsSlice';
import { startBackgroundTasks } from './startBackgroundTasks';
import { flushWrites } from './thunks/dataThunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("does not let a stopped store's failed write overwrite the next store's data", async () => {
  const services = createFakeServices();
  const { faults, entries } = services.keyValueStorage;
  const createStore = () =>
    createAppStore(services, { ...createEmptyUserData('en'), entitlement: null });
  const stoppedStore = createStore();
  const stopBackgroundTasks = startBackgroundTasks(stoppedStore, services);
  faults.failWrites = true;
  stoppedStore.dispatch(saveWeight({ date: '2027-01-12', kg: 80 }));
  await stoppedStore.dispatch(flushWrites());
  stopBackgroundTasks();
  faults.failWrites = false;

  createStore().dispatch(saveWeight({ date: '2027-01-12', kg: 81 }));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(entries.get('weights/2027-01')).toBe('[{"date":"2027-01-12","kg":81}]');
});
