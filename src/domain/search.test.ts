import { createSearchText, matchesSearchTerms, parseSearchTerms } from './search';

const isMatch = (query: string, text: string) =>
  matchesSearchTerms(createSearchText(text), parseSearchTerms(query));

it.each([
  ['oeuf', 'Œufs'],
  ['ŒUF', 'Oeufs'],
  ['hahnchen', 'Hähnchen'],
  ['haehnchen', 'Hähnchen'],
  ['ha\u0308hnchen', 'Hähnchen'],
  ['suss', 'Süßkartoffel'],
  ['suess', 'Süßkartoffel'],
  ['pina', 'Piña'],
  ["d'agneau", 'Curry d’agneau'],
  ['  rice   chicken ', 'Sesame chicken rice bowl'],
  ['stir fry', 'Beef stir-fry'],
])('"%s" finds "%s"', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

it('needs every term', () => {
  expect(isMatch('chicken pasta', 'Sesame chicken rice bowl')).toBe(false);
});

it('treats regular expression syntax as text', () => {
  expect(isMatch('[a-z]*', 'Sesame chicken rice bowl')).toBe(false);
});
