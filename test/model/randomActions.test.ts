import { DATA_ACTIONS } from './actions/dataActions';
import { EVENTS, TIME_ZONES } from './actions/events';
import { GROCERY_ACTIONS } from './actions/groceryActions';
import { PLAN_ACTIONS } from './actions/planActions';
import { PROGRESS_ACTIONS } from './actions/progressActions';
import { findDifference, sortFacts } from './comparison';
import { readStoredFacts, selectFigures } from './observeApp';
import { calculateFigures } from './reference/figures';
import { startSimulation, waitForPromises } from './simulation';
import type { Simulation, Step } from './simulation';

const USER_ACTIONS = { ...PLAN_ACTIONS, ...GROCERY_ACTIONS, ...PROGRESS_ACTIONS, ...DATA_ACTIONS };
const ACTIONS_PER_RUN = 1000;
const EVENT_PROBABILITY = 0.15;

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

/** Returns the first mismatch together with the steps before it, or null. */
async function runRandomSteps(simulation: Simulation): Promise<string | null> {
  const stepNames: string[] = [];
  for (let actionCount = 0; actionCount < ACTIONS_PER_RUN;) {
    const isEvent = simulation.random() < EVENT_PROBABILITY;
    const [name, step] = pickStep(simulation, isEvent ? EVENTS : USER_ACTIONS);
    stepNames.push(name);
    if (!isEvent) actionCount += 1;

    await step.run(simulation);
    await waitForPromises();

    const mismatch = findMismatch(simulation);
    if (mismatch) {
      return `app${mismatch}. Step ${stepNames.length}, after ${stepNames.slice(-8).join(', ')}`;
    }
  }
  return null;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date'] }));
afterEach(() => jest.clearAllTimers());

test.each(RUNS)(
  `the app agrees with the reference model over ${ACTIONS_PER_RUN} actions from $date, seed $seed`,
  async ({ seed, date, timeZone }) => {
    const simulation = await startSimulation(seed, `${date}T12:00Z`, timeZone);

    expect(await runRandomSteps(simulation)).toBeNull();
  },
);
