import { checkPhotos } from './photoRules';
import type { Photo } from './photoRules';
import { formatProblem } from './problem';
import { createRecipe } from './testCatalogue';

const recipe = createRecipe();
const image = { format: 'jpeg', width: 1024, height: 1024, pixelHash: 'first' };
const photo: Photo = { fileName: 'chicken-rice.jpg', byteCount: 200_000, image };
const secondRecipe = createRecipe({ id: 'second', blurhash: 'L6PZfSi_.AyE_3t7t7R**0o#DgR4' });
const secondPhoto: Photo = {
  ...photo,
  fileName: 'second.jpg',
  image: { ...image, pixelHash: 'second' },
};

it('accepts distinct photos at the size limit', () => {
  expect(checkPhotos([recipe, secondRecipe], [photo, secondPhoto])).toEqual([]);
});

it.each<[string, Photo[]]>([
  ['is missing', []],
  ['is not a readable JPEG', [{ ...photo, image: null }]],
  ['is 512 x 1024, expected 1024 x 1024', [{ ...photo, image: { ...image, width: 512 } }]],
  ['has 200001 bytes, expected at most 200000', [{ ...photo, byteCount: 200_001 }]],
])('reports a file that %s', (expectedMessage, photos) => {
  expect(checkPhotos([recipe], photos).map(formatProblem)).toEqual([
    `recipe chicken-rice: photoKey: chicken-rice.jpg ${expectedMessage}`,
  ]);
});

it('rejects an orphan file', () => {
  expect(checkPhotos([recipe], [photo, secondPhoto])).toMatchObject([
    { subject: 'photo second.jpg' },
  ]);
});

it('rejects two photos with the same pixels', () => {
  expect(checkPhotos([recipe, secondRecipe], [photo, { ...secondPhoto, image }])).toMatchObject([
    { subject: 'recipe second', field: 'photo' },
  ]);
});

it('rejects a shared blurhash', () => {
  const recipes = [recipe, { ...secondRecipe, blurhash: recipe.blurhash }];
  expect(checkPhotos(recipes, [photo, secondPhoto])).toMatchObject([
    { subject: 'recipe second', field: 'blurhash' },
  ]);
});

it.each(['', 'LEHV6nWB2yk8', 'LEHV6nWB2yk8pyo0adR*.7kCMd/j'])(
  'rejects the blurhash "%s"',
  blurhash => {
    expect(checkPhotos([{ ...recipe, blurhash }], [photo])).toMatchObject([{ field: 'blurhash' }]);
  },
);
