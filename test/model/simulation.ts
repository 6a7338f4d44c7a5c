import { setImmediate } from 'node:timers/promises';
import type { PlanChange } from '../../src/domain/planChange';
import { createSeededRandom } from '../../src/domain/random';
import type { RandomSource } from '../../src/domain/random';
import { loadStoredData } from '../../src/storage/loadStoredData';
import { createAppStore } from '../../src/store/createAppStore';
import type { AppStore } from '../../src/store/createAppStore';
import { completeOnboarding } from '../../src/store/slices/settingsSlice';
import { startBackgroundTasks } from '../../src/store/startBackgroundTasks';
import { createFakeClock, createFakeServices } from '../fakes';
import type { FakeServices } from '../fakes';
import { setTimeZone } from '../timeZone';
import { createModel } from './reference/model';
import type { Facts, Model, Tick } from './reference/model';
import type { Edit } from './reference/plan';

interface RunningApp {
  store: AppStore;
  stopBackgroundTasks: () => void;
}

/** The app and the reference model, which every step changes together. */
export interface Simulation extends RunningApp {
  services: FakeServices;
  model: Model;
  random: RandomSource;
  /** The Undo of the visible toast. */
  undo: { appChange: PlanChange; edit: Edit; droppedTicks: Tick[] } | null;
  /** The last exported file, and the model's facts at that time. */
  backup: { text: string; facts: Facts } | null;
}

export interface Step {
  /** The relative probability among the available steps. */
  weight: number;
  isAvailable?: (simulation: Simulation) => boolean;
  runStep: (simulation: Simulation) => void | Promise<void>;
}

/** The fakes settle in microtasks, which all run before the next immediate. */
export function waitForPromises(): Promise<void> {
  return setImmediate();
}

export async function launchApp(services: FakeServices): Promise<RunningApp> {
  const result = await loadStoredData(services.keyValueStorage, 'en');
  if (result.status !== 'loaded') throw new Error(`The load has status "${result.status}"`);
  expect(result.hasInvalidValues).toBe(false);
  const store = createAppStore(services, result.data);
  return { store, stopBackgroundTasks: startBackgroundTasks(store, services) };
}

/** A new install after onboarding, at the ISO 8601 instant `start`. */
export async function startSimulation(
  seed: number,
  start: string,
  timeZone: string,
): Promise<Simulation> {
  setTimeZone(timeZone);
  const services = createFakeServices({ clock: createFakeClock(new Date(start)) });
  const model = createModel(Date.parse(start), timeZone);
  const app = await launchApp(services);
  const { kcalGoal, proteinGoal, focus } = model.facts.settings;
  app.store.dispatch(
    completeOnboarding({ goals: { kcalGoal, proteinGoal, focus }, startWeight: null }),
  );
  return { ...app, services, model, random: createSeededRandom(seed), undo: null, backup: null };
}
