import { replaceBlurhash } from './blurhash';

const createText = (first: string, second: string) => `[
  { "photoKey": "soup-bowl",
    "blurhash": "${first}" },
  { "photoKey": "soup",
    "blurhash": "${second}" }
]`;

test('only the blurhash of the named photo is replaced', () => {
  expect(replaceBlurhash(createText('a', 'b'), 'soup', 'c')).toBe(createText('a', 'c'));
});

test('dollar signs in a blurhash are written literally', () => {
  expect(replaceBlurhash(createText('a', 'b'), 'soup', 'U$1$$')).toBe(createText('a', 'U$1$$'));
});

test('an unknown photo key is rejected', () => {
  expect(() => replaceBlurhash(createText('a', 'b'), 'stew', 'c')).toThrow('"stew"');
});
