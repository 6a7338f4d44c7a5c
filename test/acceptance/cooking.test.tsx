import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes';
import {
  advanceTime,
  buildEntry,
  buildFreeUser,
  buildSubscriber,
  FRIDAY,
  getControl,
  launchApp,
  launchOnTab,
  listTexts,
  MONDAY,
  openMeal,
  pressButton,
  pressCheckbox,
  pressTab,
  readCookLogs,
  readEntries,
  resumeApp,
  RICE_BOWL,
  selectDay,
  slidePortions,
  TUESDAY,
} from '../support';

const COOKED_MARK = `Cooked: ${RICE_BOWL.titles.en}`;
const TODAY_LOG = { date: TUESDAY, recipeId: RICE_BOWL.id };

describe('Mark cooked', () => {
  test.each([
    ['Monday', MONDAY, MONDAY],
    ['Friday', FRIDAY, TUESDAY],
  ])('an entry on %s (%s) is logged for %s', async (weekday, date, expectedDate) => {
    const entries = [buildEntry(RICE_BOWL, { date })];
    const services = await launchOnTab('Plan', buildSubscriber({ entries }));
    await selectDay(weekday);

    await pressCheckbox(COOKED_MARK);

    expect(getControl('checkbox', COOKED_MARK)).toBeChecked();
    expect(readCookLogs(services)).toEqual([{ date: expectedDate, recipeId: RICE_BOWL.id }]);
  });

  test('outside the plan it logs today and marks the first uncooked entry of today', async () => {
    const entries = [buildEntry(RICE_BOWL, { slot: 'dinner' }), buildEntry(RICE_BOWL)];
    const services = await launchApp(buildSubscriber({ entries }));
    await openMeal(services, RICE_BOWL);

    await pressButton('Mark cooked');

    expect(readCookLogs(services)).toEqual([TODAY_LOG]);
    expect(screen.getByText('Marked as cooked. Enjoy!')).toBeOnTheScreen();
    expect(readEntries(services)).toMatchObject([{ cooked: false }, { cooked: true }]);
  });

  test('unmarking removes the log', async () => {
    const services = await launchApp(buildFreeUser({ cookLogs: [TODAY_LOG] }));
    await openMeal(services, RICE_BOWL);

    await pressButton('Cooked');

    expect(readCookLogs(services)).toEqual([]);
  });

  test('a log that an entry of another day references is kept, and a toast says why', async () => {
    const entries = [buildEntry(RICE_BOWL, { date: FRIDAY, cooked: true, cookLogDate: TUESDAY })];
    const services = await launchApp(buildSubscriber({ entries, cookLogs: [TODAY_LOG] }));
    await openMeal(services, RICE_BOWL);

    await pressButton('Cooked');

    expect(screen.getByText(/^This meal is ticked in your plan/)).toBeOnTheScreen();
    expect(readCookLogs(services)).toEqual([TODAY_LOG]);
  });

  test('two cooked entries share one log, which is removed with the last mark', async () => {
    const entries = [buildEntry(RICE_BOWL), buildEntry(RICE_BOWL, { date: FRIDAY })];
    const services = await launchOnTab('Plan', buildSubscriber({ entries }));
    await pressCheckbox(COOKED_MARK);
    await selectDay('Friday');
    await pressCheckbox(COOKED_MARK);
    expect(readCookLogs(services)).toEqual([TODAY_LOG]);

    await pressCheckbox(COOKED_MARK);
    expect(readCookLogs(services)).toEqual([TODAY_LOG]);
    await selectDay('Tuesday');
    await pressCheckbox(COOKED_MARK);
    expect(readCookLogs(services)).toEqual([]);
  });

  test('a mark set in advance and cleared days later removes its own log', async () => {
    const entries = [buildEntry(RICE_BOWL, { date: FRIDAY })];
    const services = await launchOnTab('Plan', buildSubscriber({ entries }));
    await selectDay('Friday');
    await pressCheckbox(COOKED_MARK);
    await resumeApp(services, `${FRIDAY}T08:00`);

    await pressCheckbox(COOKED_MARK);

    expect(readCookLogs(services)).toEqual([]);
  });
});

describe('cook mode', () => {
  const [firstMinutes, secondMinutes] = RICE_BOWL.stepTimerMinutes as number[];
  const startTimer = (minutes: number): Promise<void> => pressButton(`Start ${minutes} min timer`);

  async function launchCookMode(): Promise<FakeServices> {
    const services = await launchApp(buildFreeUser());
    await openMeal(services, RICE_BOWL);
    await pressButton('Cook mode');
    return services;
  }

  async function advancePastFirstTimer(services: FakeServices): Promise<void> {
    services.clock.advanceBy(firstMinutes * 60_000 - 1000);
    await advanceTime(services, 5000);
  }

  test('it shows one step at a time', async () => {
    const [firstStep, secondStep] = RICE_BOWL.steps.en;
    await launchCookMode();

    await pressButton('Next');
    expect(screen.getByText(secondStep)).toBeOnTheScreen();
    expect(screen.queryByText(firstStep)).not.toBeOnTheScreen();
    await pressButton('Previous');
    expect(screen.getByText(firstStep)).toBeOnTheScreen();
  });

  test('the scaled ingredients keep their ticks across steps', async () => {
    const services = await launchApp(buildSubscriber());
    await openMeal(services, RICE_BOWL);
    await slidePortions(2);
    await pressButton('Cook mode');
    await pressTab('Ingredients');

    await pressCheckbox('Chicken breast, 400 g');
    await pressButton('Go to step 1');
    await pressButton('Next');
    await pressTab('Ingredients');

    expect(getControl('checkbox', 'Chicken breast, 400 g')).toBeChecked();
  });

  test('the ingredients lead back to the step from which they were opened', async () => {
    await launchCookMode();
    await pressTab('Ingredients');

    await pressButton('Go to step 1');

    expect(screen.getByText(RICE_BOWL.steps.en[0])).toBeOnTheScreen();
  });

  test('the screen stays awake only while it is open', async () => {
    const { device } = await launchCookMode();
    expect(device.isKeptAwake).toBe(true);

    await pressButton('Close');

    expect(device.isKeptAwake).toBe(false);
  });

  test('the last step marks the meal cooked', async () => {
    const services = await launchCookMode();
    for (let index = 1; index < RICE_BOWL.steps.en.length; index += 1) await pressButton('Next');

    await pressButton('Mark cooked');

    expect(readCookLogs(services)).toEqual([TODAY_LOG]);
    expect(getControl('button', 'Cooked')).toBeOnTheScreen();
  });

  test('a step with a timer says that timers ring only in the open app', async () => {
    await launchCookMode();

    expect(screen.getByText('Timers ring only while Gramwise is open.')).toBeOnTheScreen();
  });

  test('timers of two steps run concurrently', async () => {
    const services = await launchCookMode();
    await startTimer(firstMinutes);
    await advanceTime(services, 2000);
    await pressButton('Next');
    await startTimer(secondMinutes);

    await advanceTime(services, 3000);

    expect(listTexts(/^\d+:\d\d$/)).toEqual([`${firstMinutes - 1}:55`, `${secondMinutes - 1}:57`]);
  });

  test('a timer keeps the right time across the background', async () => {
    const services = await launchCookMode();
    await startTimer(firstMinutes);

    await resumeApp(services, `${TUESDAY}T08:05`);

    expect(screen.getByText(`${firstMinutes - 5}:00`)).toBeOnTheScreen();
  });

  test('a timer ends with one vibration and one spoken message', async () => {
    const services = await launchCookMode();
    await startTimer(firstMinutes);

    await advancePastFirstTimer(services);

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
    expect(services.device.vibrationCount).toBe(1);
    expect(services.speaker.utterances).toEqual([
      { text: 'Time’s up for step 1.', language: 'en' },
    ]);
  });

  test('an ended timer rings again every 20 seconds', async () => {
    const services = await launchCookMode();
    await startTimer(firstMinutes);
    await advancePastFirstTimer(services);

    await advanceTime(services, 40_000);

    expect(services.device.vibrationCount).toBe(3);
  });

  test('an ended timer stops ringing once it is dismissed', async () => {
    const services = await launchCookMode();
    await startTimer(firstMinutes);
    await advancePastFirstTimer(services);

    await pressButton('Stop the timer for step 1');
    await advanceTime(services, 40_000);

    expect(services.device.vibrationCount).toBe(1);
  });

  test('a stopped timer does not ring', async () => {
    const services = await launchCookMode();
    await startTimer(firstMinutes);

    await pressButton('Stop the timer for step 1');
    await advancePastFirstTimer(services);

    expect(services.device.vibrationCount).toBe(0);
  });

  test('closing with a running timer asks for confirmation', async () => {
    await launchCookMode();
    await startTimer(firstMinutes);

    await pressButton('Close');
    await pressButton('Keep cooking');

    expect(screen.getByText(`${firstMinutes}:00`)).toBeOnTheScreen();
  });
});
