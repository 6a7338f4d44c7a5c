import { screen } from '@testing-library/react-native';
import { createFakeLinks, createFakeServices } from '../fakes';
import {
  buildEntry,
  buildFreeUser,
  buildQuickEntry,
  buildSubscriber,
  chooseEntryOption,
  choosePlanOption,
  getField,
  launchApp,
  launchOnTab,
  listTexts,
  openUrl,
  pressButton,
  pressRadio,
  RICE_BOWL,
  selectDay,
  SKYR_BOWL,
  SOUVLAKI,
  TUESDAY,
  typeText,
  WEDNESDAY,
} from '../support';

const TODAY_URL = 'gramwise://today';
const ENTRIES = [
  buildQuickEntry(),
  buildEntry(RICE_BOWL, { slot: 'dinner' }),
  buildEntry(SKYR_BOWL, { slot: 'breakfast' }),
  buildEntry(SOUVLAKI, { date: WEDNESDAY }),
];
const ANSWER_LINES = [
  `Breakfast: ${SKYR_BOWL.titles.en}.`,
  `Dinner: ${RICE_BOWL.titles.en}.`,
  'Snack: Shake.',
];
const UTTERANCE = { text: ANSWER_LINES.join('\n'), language: 'en' };

describe('the answer lists the meals of today in slot order', () => {
  test('from the button on Plan, spoken and as text', async () => {
    const { speaker } = await launchOnTab('Plan', buildSubscriber({ entries: ENTRIES }));
    await selectDay('Wednesday');

    await pressButton('What am I eating today?');

    expect(speaker.utterances).toEqual([UTTERANCE]);
    expect(listTexts(/^(Breakfast|Lunch|Dinner|Snack)$/)).toEqual(['Breakfast', 'Dinner', 'Snack']);
    expect(listTexts(/ bowl$|^Shake$/)).toEqual([
      SKYR_BOWL.titles.en,
      RICE_BOWL.titles.en,
      'Shake',
    ]);
  });

  test('from a link that launches the app', async () => {
    const services = createFakeServices({ links: createFakeLinks(TODAY_URL) });

    await launchApp(buildSubscriber({ entries: ENTRIES }), services);

    expect(services.speaker.utterances).toEqual([UTTERANCE]);
  });

  test('from a link to the running app', async () => {
    const services = await launchApp(buildSubscriber({ entries: ENTRIES }));

    await openUrl(services, TODAY_URL);

    expect(services.speaker.utterances).toEqual([UTTERANCE]);
  });
});

test('a link that arrives on a new day, before the foreground event, uses that day', async () => {
  const services = await launchApp(buildSubscriber({ entries: ENTRIES }));
  services.clock.setNow(new Date(`${WEDNESDAY}T07:00`));

  await openUrl(services, TODAY_URL);

  expect(services.speaker.utterances).toMatchObject([{ text: `Lunch: ${SOUVLAKI.titles.en}.` }]);
});

test('a link does not discard typed text without confirmation', async () => {
  const services = await launchOnTab('Plan', buildSubscriber());
  await choosePlanOption('Quick entry');
  await typeText('Name', 'Pizza');

  await openUrl(services, TODAY_URL);
  await pressButton('Keep editing');

  expect(getField('Name')).toHaveDisplayValue('Pizza');
});

test('after Discard, the answer to that link opens', async () => {
  const services = await launchOnTab('Plan', buildSubscriber({ entries: ENTRIES }));
  await choosePlanOption('Quick entry');
  await typeText('Name', 'Pizza');
  await openUrl(services, TODAY_URL);

  await pressButton('Discard');

  expect(services.speaker.utterances).toEqual([UTTERANCE]);
});

test.each([
  ['en', 'Nothing planned today', 'Dinner:'],
  ['fr', 'Rien de prévu aujourd’hui', 'Dîner\u00a0:'],
  ['es', 'No hay nada planificado para hoy', 'Cena:'],
  ['de', 'Heute ist nichts geplant', 'Abendessen:'],
] as const)('the answers are in language %s', async (language, emptyAnswer, slotLabel) => {
  const entries = [buildEntry(RICE_BOWL, { date: WEDNESDAY, slot: 'dinner' })];
  const services = await launchApp(buildSubscriber({ entries, settings: { language } }));

  await openUrl(services, TODAY_URL);

  expect(services.speaker.utterances).toEqual([{ text: emptyAnswer, language }]);
  expect(services.voiceAssistant.savedAnswers.at(-1)).toEqual({
    answersByDate: { [WEDNESDAY]: `${slotLabel} ${RICE_BOWL.titles[language]}.` },
    defaultAnswer: emptyAnswer,
  });
});

describe('speech', () => {
  test('Say it again repeats the answer', async () => {
    const services = await launchApp(buildSubscriber({ entries: ENTRIES }));
    await openUrl(services, TODAY_URL);

    await pressButton('Say it again');

    expect(services.speaker.utterances).toEqual([UTTERANCE, UTTERANCE]);
  });

  test('closing the answer stops it', async () => {
    const services = await launchApp(buildFreeUser());
    await openUrl(services, TODAY_URL);

    await pressButton('Close');

    expect(services.speaker.stopCount).toBe(1);
  });

  test('without a voice, the text still shows', async () => {
    const services = await launchApp(buildFreeUser());
    services.speaker.shouldFail = true;

    await openUrl(services, TODAY_URL);

    expect(screen.getByText('Nothing planned today')).toBeOnTheScreen();
    expect(screen.getByText(/can’t read the answer aloud/)).toBeOnTheScreen();
  });
});

describe('the sentences for Siri', () => {
  test('follow a change of the plan', async () => {
    const { voiceAssistant } = await launchOnTab('Plan', buildSubscriber({ entries: ENTRIES }));

    await chooseEntryOption(RICE_BOWL, 'Remove');

    expect(voiceAssistant.savedAnswers.at(-1)?.answersByDate).toEqual({
      [TUESDAY]: `Breakfast: ${SKYR_BOWL.titles.en}.\nSnack: Shake.`,
      [WEDNESDAY]: `Lunch: ${SOUVLAKI.titles.en}.`,
    });
  });

  test('follow a change of language', async () => {
    const { voiceAssistant } = await launchOnTab('Me', buildSubscriber());
    await pressButton('Language, English');

    await pressRadio('Deutsch');

    expect(voiceAssistant.savedAnswers.at(-1)?.defaultAnswer).toBe('Heute ist nichts geplant');
  });

  test('are emptied by Delete all data', async () => {
    const { voiceAssistant } = await launchOnTab('Me', buildSubscriber({ entries: ENTRIES }));

    await pressButton('Delete all data');
    await pressButton('Delete');

    expect(voiceAssistant.savedAnswers.at(-1)?.answersByDate).toEqual({});
  });
});
