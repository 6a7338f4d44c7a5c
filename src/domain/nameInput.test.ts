import { parseNameInput } from './nameInput';

it('trims and collapses white space', () => {
  expect(parseNameInput('  Oat\n milk ')).toEqual({ name: 'Oat milk' });
});

it('treats control characters as white space', () => {
  expect(parseNameInput('Oat\u001bmilk\0')).toEqual({ name: 'Oat milk' });
});

it('refuses a blank name', () => {
  expect(parseNameInput(' \t')).toEqual({ error: 'empty' });
});

it('counts a surrogate pair as one character', () => {
  expect(parseNameInput('🥛'.repeat(80))).toEqual({ name: '🥛'.repeat(80) });
});

it('refuses 81 characters', () => {
  expect(parseNameInput('a'.repeat(81))).toEqual({ error: 'tooLong' });
});
