import { setTimeZone } from './timeZone';

const INITIAL_MIDNIGHT_MS = new Date(2027, 0, 12).getTime();

test.each([
  ['America/Los_Angeles', '2027-01-12T08:00:00.000Z'],
  ['Europe/Berlin', '2027-01-11T23:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-11T10:00:00.000Z'],
])('local midnight in %s is %s', (timeZone, expectedInstant) => {
  setTimeZone(timeZone);

  expect(new Date(2027, 0, 12).toISOString()).toBe(expectedInstant);
});

test('the next test runs in the initial zone', () => {
  expect(new Date(2027, 0, 12).getTime()).toBe(INITIAL_MIDNIGHT_MS);
});
