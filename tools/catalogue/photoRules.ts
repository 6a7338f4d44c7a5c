import { isBlurhashValid } from 'blurhash';
import type { RecipeRecord } from '../../src/domain/catalogue';
import { attachSubject, checkUniqueness } from './problem';
import type { FieldProblem, Problem } from './problem';

export interface Photo {
  fileName: string;
  byteCount: number;
  /** Null when the file cannot be decoded. */
  image: { format: string; width: number; height: number; pixelHash: string } | null;
}

const PHOTO_SIZE_PIXELS = 1024;
const MAX_PHOTO_BYTES = 200_000;
// `isBlurhashValid` checks only the length.
const BASE83_PATTERN = /^[\w#$%*+,.:;=?@[\]^{|}~-]+$/;

function getFileName(recipe: RecipeRecord): string {
  return `${recipe.photoKey}.jpg`;
}

function checkFile(fileName: string, photo: Photo | undefined): FieldProblem[] {
  const messages: string[] = [];
  if (!photo) {
    messages.push('is missing');
  } else if (photo.image?.format !== 'jpeg') {
    messages.push('is not a readable JPEG');
  } else {
    const { width, height } = photo.image;
    if (width !== PHOTO_SIZE_PIXELS || height !== PHOTO_SIZE_PIXELS) {
      messages.push(
        `is ${width} x ${height}, expected ${PHOTO_SIZE_PIXELS} x ${PHOTO_SIZE_PIXELS}`,
      );
    }
    if (photo.byteCount > MAX_PHOTO_BYTES) {
      messages.push(`has ${photo.byteCount} bytes, expected at most ${MAX_PHOTO_BYTES}`);
    }
  }
  return messages.map(message => ({ field: 'photoKey', message: `${fileName} ${message}` }));
}

function checkBlurhash({ blurhash }: RecipeRecord): FieldProblem[] {
  if (BASE83_PATTERN.test(blurhash) && isBlurhashValid(blurhash).result) return [];
  return [{ field: 'blurhash', message: `"${blurhash}" is not a valid blurhash` }];
}

export function checkPhotos(recipes: readonly RecipeRecord[], photos: readonly Photo[]): Problem[] {
  const photosByFileName = new Map(photos.map(photo => [photo.fileName, photo]));
  const expectedFileNames = new Set(recipes.map(getFileName));
  const getPhoto = (recipe: RecipeRecord): Photo | undefined =>
    photosByFileName.get(getFileName(recipe));
  return [
    ...recipes.flatMap(recipe =>
      attachSubject(`recipe ${recipe.id}`, [
        ...checkFile(getFileName(recipe), getPhoto(recipe)),
        ...checkBlurhash(recipe),
      ]),
    ),
    ...checkUniqueness('recipe', recipes, 'photoKey', ({ photoKey }) => photoKey),
    ...checkUniqueness('recipe', recipes, 'photo', recipe => getPhoto(recipe)?.image?.pixelHash),
    ...checkUniqueness('recipe', recipes, 'blurhash', ({ blurhash }) => blurhash),
    ...photos
      .filter(({ fileName }) => !expectedFileNames.has(fileName))
      .map(({ fileName }) => ({
        subject: `photo ${fileName}`,
        field: 'fileName',
        message: 'matches no photoKey',
      })),
  ];
}
