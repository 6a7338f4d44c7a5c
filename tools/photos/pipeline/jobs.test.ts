import { DISHES } from '../dishes';
import { readJobs, selectJobs } from './jobs';

const jobs = readJobs();

test('recipes and dish descriptions correspond one to one', () => {
  expect(Object.keys(DISHES).sort()).toEqual(jobs.map(({ id }) => id).sort());
});

test('a recipe ID selects that recipe', () => {
  expect(selectJobs(jobs, [jobs[3].id])).toEqual([jobs[3]]);
});

test('a file name selects the recipes of that file', () => {
  const expected = jobs.filter(({ recipePath }) => recipePath.endsWith('seafood.json'));
  expect(selectJobs(jobs, ['seafood'])).toEqual(expected);
});

test('an unknown selector is rejected', () => {
  expect(() => selectJobs(jobs, ['no-such-dish'])).toThrow('"no-such-dish"');
});
