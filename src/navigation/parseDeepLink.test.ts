import { parseDeepLink } from './parseDeepLink';

it.each(['gramwise://today', 'gramwise://today/', 'Gramwise://Today?source=shortcut'])(
  'reads "%s" as the voice question',
  url => {
    expect(parseDeepLink(url)).toEqual({ kind: 'today' });
  },
);

it('reads the recipe id of a meal link', () => {
  expect(parseDeepLink('gramwise://meal/berry-skyr-bowl')).toEqual({
    kind: 'meal',
    recipeId: 'berry-skyr-bowl',
  });
});

it.each(['', 'gramwise://', 'gramwise://meal/', 'gramwise://todays', 'other://today'])(
  'ignores "%s"',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
