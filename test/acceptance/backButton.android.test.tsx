import { fireEvent } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { createFakeServices } from '../fakes';
import {
  buildEntry,
  buildFreeUser,
  buildSubscriber,
  CAESAR_SALAD,
  choosePlanOption,
  findOpenModal,
  getControl,
  getField,
  getHeading,
  launchApp,
  launchOnTab,
  openEntry,
  openMeal,
  pressButton,
  readStorage,
  renderApp,
  RICE_BOWL,
  runAndSettle,
  slidePortions,
  typeText,
} from '../support';

/** Android sends the button to an open modal, and otherwise to `BackHandler`. */
async function pressBackButton(): Promise<void> {
  const modal = findOpenModal();
  await runAndSettle(() => {
    if (modal) fireEvent(modal, 'requestClose');
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

test('on Explore it leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
  await launchApp(buildFreeUser());

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('in onboarding it returns to the previous step', async () => {
  await renderApp(createFakeServices());
  await pressButton('Continue');

  await pressBackButton();

  expect(getHeading('Welcome to Gramwise')).toBeOnTheScreen();
});

test('it closes the Paywall, then the meal, then the search', async () => {
  const services = await launchApp(buildFreeUser());
  await pressButton('Search');
  await openMeal(services, CAESAR_SALAD);
  await pressButton('Unlock with Pro');

  await pressBackButton();
  expect(getHeading(CAESAR_SALAD.titles.en)).toBeOnTheScreen();
  await pressBackButton();
  expect(getControl('button', 'Close search')).toBeOnTheScreen();
  await pressBackButton();
  expect(getControl('button', 'Search')).toBeOnTheScreen();
});

test.each([
  ['Plan', 'Plan options'],
  ['Me', 'Delete all data'],
])('in %s it closes "%s" and changes nothing', async (tab, button) => {
  const services = await launchOnTab(tab, buildSubscriber({ entries: [buildEntry(RICE_BOWL)] }));
  const storage = readStorage(services);
  await pressButton(button);

  await pressBackButton();

  expect(findOpenModal()).toBeUndefined();
  expect(getHeading(tab)).toBeOnTheScreen();
  expect(readStorage(services)).toEqual(storage);
});

test('with typed text it asks for confirmation, and a second press returns to the text', async () => {
  await launchOnTab('Plan', buildSubscriber());
  await choosePlanOption('Quick entry');
  await typeText('Name', 'Pizza');

  await pressBackButton();
  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  await pressBackButton();
  expect(getField('Name')).toHaveDisplayValue('Pizza');
});

test('on a changed plan entry it asks for confirmation', async () => {
  await launchOnTab('Plan', buildSubscriber({ entries: [buildEntry(RICE_BOWL)] }));
  await openEntry('Lunch');
  await slidePortions(2);

  await pressBackButton();

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});

test('with a running timer it asks for confirmation, and Leave returns to the meal', async () => {
  const services = await launchApp(buildFreeUser());
  await openMeal(services, RICE_BOWL);
  await pressButton('Cook mode');
  await pressButton(/^Start .* timer$/);

  await pressBackButton();
  await pressButton('Leave');

  expect(getControl('button', 'Cook mode')).toBeOnTheScreen();
});
