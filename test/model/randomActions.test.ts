import { DATA_ACTIONS } from './actions/dataActions';
import { EVENTS, TIME_ZONES } from './actions/events';
import { GROCERY_ACTIONS } from './actions/groceryActions';
import { PLAN_ACTIONS } from './actions/planActions';
import { PROGRESS_ACTIONS } from './actions/progressActions';
import { findDifference, sortFacts } from './comparison';
import { readStoredFacts, selectFigures } from './observeApp';
import { calculateFigures } from './reference/figures';
import { isPro } from './reference/model';
import { startSimulation, waitForPromises } from './simulation';
import type { Simulation, Step } from './simulation';

const USER_ACTIONS = { ...PLAN_ACTIONS, ...GROCERY_ACTIONS, ...PROGRESS_ACTIONS, ...DATA_ACTIONS };
const ACTIONS_PER_RUN = 1000;
const EVENT_PROBABILITY = 0.15;
/** Every run must contain these, whatever the weights of the steps. */
const REQUIRED_EVENT_NAMES = [
  'restart',
  'stayOpenPastMidnight',
  'changeTimeZone',
  'changeLanguage',
];

/** A run lasts about two months, so these cross clock changes, a leap day and the ends of years. */
const RUNS = [
  '2026-12-10',
  '2027-02-20',
  '2027-03-15',
  '2027-06-01',
  '2027-08-20',
  '2027-10-01',
  '2027-12-05',
  '2028-02-01',
  '2028-09-15',
  '2028-12-15',
].map((date, index) => ({
  seed: index + 1,
  date,
  timeZone: TIME_ZONES[index % TIME_ZONES.length],
}));

function pickStep(simulation: Simulation, steps: Record<string, Step>): [string, Step] {
  const namedSteps = Object.entries(steps);
  const totalWeight = namedSteps.reduce((sum, [, step]) => sum + step.weight, 0);
  let remainingWeight = simulation.random() * totalWeight;
  const [name, step] =
    namedSteps.find(([, { weight }]) => (remainingWeight -= weight) < 0) ?? namedSteps[0];
  return step.isAvailable?.(simulation) === false ? pickStep(simulation, steps) : [name, step];
}

function findMismatch({ model, services, store }: Simulation): string | null {
  const storedFacts = readStoredFacts(services.keyValueStorage.entries);
  return findDifference(
    { facts: sortFacts(storedFacts), figures: selectFigures(store.getState()) },
    { facts: sortFacts(model.facts), figures: calculateFigures(model) },
  );
}

interface RunResult {
  /** The first mismatch together with the steps before it, or null. */
  mismatch: string | null;
  stepNames: string[];
  /** How often Pro ended although the store reported no refund. */
  expiryCount: number;
}

async function runRandomSteps(simulation: Simulation): Promise<RunResult> {
  const { model } = simulation;
  const stepNames: string[] = [];
  let expiryCount = 0;
  for (let actionCount = 0; actionCount < ACTIONS_PER_RUN;) {
    const isEvent = simulation.random() < EVENT_PROBABILITY;
    const [name, step] = pickStep(simulation, isEvent ? EVENTS : USER_ACTIONS);
    stepNames.push(name);
    if (!isEvent) actionCount += 1;

    const wasPro = isPro(model);
    await step.runStep(simulation);
    await waitForPromises();
    if (wasPro && !isPro(model) && model.cachedEntitlement?.isPro) expiryCount += 1;

    const difference = findMismatch(simulation);
    if (difference) {
      const lastSteps = stepNames.slice(-8).join(', ');
      const mismatch = `app${difference}. Step ${stepNames.length}, after ${lastSteps}`;
      return { mismatch, stepNames, expiryCount };
    }
  }
  return { mismatch: null, stepNames, expiryCount };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date'] }));
afterEach(() => jest.clearAllTimers());

test.each(RUNS)(
  `the app agrees with the reference model over ${ACTIONS_PER_RUN} actions from $date, seed $seed`,
  async ({ seed, date, timeZone }) => {
    const simulation = await startSimulation(seed, `${date}T12:00Z`, timeZone);

    const { mismatch, stepNames, expiryCount } = await runRandomSteps(simulation);

    expect(mismatch).toBeNull();
    expect(stepNames).toEqual(expect.arrayContaining(REQUIRED_EVENT_NAMES));
    expect(expiryCount).toBeGreaterThan(0);
  },
);
