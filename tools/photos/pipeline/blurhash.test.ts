import { replaceBlurhash } from './blurhash';

const createRecipeText = (first: string, second: string) => `[
  { "photoKey": "soup-bowl",
    "blurhash": "${first}" },
  { "photoKey": "soup",
    "blurhash": "${second}" }
]`;

test('only the blurhash of the named photo is replaced', () => {
  expect(replaceBlurhash(createRecipeText('a', 'b'), 'soup', 'c')).toBe(createRecipeText('a', 'c'));
});

test('dollar signs in a blurhash are written literally', () => {
  expect(replaceBlurhash(createRecipeText('a', 'b'), 'soup', 'U$1$$')).toBe(
    createRecipeText('a', 'U$1$$'),
  );
});

test('an unknown photo key is rejected', () => {
  expect(() => replaceBlurhash(createRecipeText('a', 'b'), 'stew', 'c')).toThrow('"stew"');
});
