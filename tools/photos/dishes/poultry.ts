import type { DishTable } from '../dish';
import {
  HERB_FLECK,
  PAPRIKA_RUB,
  RICE_NOODLE,
  SOY_GLAZE,
  TOMATO_STEW,
  YOGHURT,
  YOGHURT_DRIZZLE,
} from './colors';

export const DISHES: DishTable = {
  'sesame-chicken-rice-bowl': {
    style: 'sectors',
    sectors: [
      { food: 'chicken-breast:chunks', coating: SOY_GLAZE },
      'basmati-rice',
      { food: 'broccoli', scale: 0.85, share: 1.4 },
    ],
    garnish: ['spring-onion', 'sesame-seeds', 'chilli-flakes'],
  },
  'chicken-tikka-masala': {
    style: 'stew',
    liquid: { color: '#d0661f', texture: 'creamy', flecks: ['#7a2c10'], swirl: '#eab078' },
    pieces: ['chicken-breast:chunks'],
    side: 'basmati-rice',
    garnish: ['coriander'],
  },
  'chicken-souvlaki-tzatziki': {
    style: 'plate',
    seed: 2,
    main: 'chicken-breast:skewers',
    sides: [
      { food: 'pitta', scale: 0.85 },
      { puree: 'greek-yoghurt', ...YOGHURT, flecks: ['#8fae58', HERB_FLECK] },
      { mix: [{ food: 'tomato:wedges', scale: 0.8 }, 'red-onion'] },
    ],
    garnish: ['oregano'],
  },
  'chicken-caesar-salad': {
    style: 'tossed',
    seed: 1,
    mix: ['romaine', { food: 'wholemeal-bread', scale: 0.85 }, 'parmesan:shavings'],
    top: 'chicken-breast',
    drizzle: YOGHURT_DRIZZLE,
  },
  'lemon-chicken-potato-tray-bake': {
    style: 'tossed',
    vessel: 'tray',
    mix: ['potato:cubes', 'green-beans'],
    top: 'chicken-thigh',
    garnish: ['lemon', 'oregano'],
  },
  'chicken-fajita-pan': {
    style: 'tossed',
    vessel: 'skillet',
    mix: [
      { food: 'chicken-breast:strips', coating: PAPRIKA_RUB },
      'red-pepper',
      'red-onion:roasted',
    ],
    dollop: YOGHURT,
    garnish: ['lime', 'coriander'],
  },
  'basil-chilli-turkey': {
    style: 'sectors',
    sectors: [
      { mix: ['turkey-mince', { food: 'green-beans:pieces', share: 0.4 }], sauce: '#a8702e' },
      'basmati-rice',
    ],
    garnish: ['basil', 'chilli'],
  },
  'teriyaki-chicken-pak-choi': {
    style: 'sectors',
    sectors: [
      { food: 'chicken-thigh:sliced', coating: '#8c4414' },
      'short-grain-rice',
      { food: 'pak-choi:halves', share: 0.8 },
    ],
  },
  'chicken-pho-rice-noodles': {
    style: 'broth',
    color: '#dcb068',
    submerged: [{ noodles: 'rice-noodles', color: '#fcfaf4', width: 0.4, isFlat: true }],
    toppings: [
      { food: 'chicken-breast:poached', share: 0.7, scale: 0.85, coating: '#ecc890' },
      { food: 'pak-choi:halves', scale: 0.85, share: 1.3 },
    ],
    garnish: ['lime', { food: 'coriander', scale: 1.25 }, 'chilli'],
  },
  'harissa-chicken-couscous': {
    style: 'tossed',
    mix: ['couscous', 'courgette', 'carrot'],
    top: { food: 'chicken-breast', coating: '#c0481a' },
    drizzle: YOGHURT_DRIZZLE,
    garnish: ['mint'],
  },
  'chicken-satay-noodle-salad': {
    style: 'tossed',
    mix: [
      { noodles: 'rice-noodles', color: RICE_NOODLE, coating: '#e0a450' },
      { food: 'red-cabbage', share: 2 },
      { food: 'carrot:grated', share: 2 },
      'cucumber:halfMoons',
    ],
    top: 'chicken-breast:strips',
    drizzle: { color: '#c98a42', isOpaque: true },
  },
  'chicken-cacciatore-white-beans': {
    style: 'stew',
    vessel: 'skillet',
    liquid: TOMATO_STEW,
    pieces: ['white-beans', 'mushrooms', 'red-pepper', 'olives'],
    top: ['chicken-thigh'],
    garnish: ['oregano'],
  },
  'mustard-chicken-leeks': {
    style: 'stew',
    liquid: { color: '#eed29c', texture: 'creamy', flecks: ['#a87428'] },
    pieces: ['leek'],
    top: ['chicken-breast:whole'],
    side: { food: 'potato:boiled', scale: 0.85 },
    garnish: ['thyme'],
  },
  'pesto-chicken-penne': {
    style: 'tossed',
    mix: [
      { food: 'penne', coating: '#9aa040', share: 3 },
      'chicken-breast:chunks',
      'cherry-tomatoes',
      'rocket',
    ],
  },
  'chicken-vegetable-noodle-soup': {
    style: 'broth',
    color: '#e4c070',
    submerged: [{ noodles: 'egg-noodles', color: '#f4e0a8' }],
    floating: [
      { food: 'carrot', scale: 0.75 },
      { food: 'leek', scale: 0.8 },
    ],
    toppings: [{ food: 'chicken-breast:poached', scale: 0.85, share: 0.55 }],
    garnish: ['parsley'],
  },
  'kung-pao-chicken': {
    style: 'sectors',
    sectors: [
      { mix: ['chicken-breast:chunks', 'red-pepper:chunks'], sauce: '#a04c18' },
      'basmati-rice',
    ],
    garnish: ['peanuts:halves', 'spring-onion', 'chilli-flakes'],
  },
  'chicken-shawarma-bulgur-bowl': {
    style: 'sectors',
    sectors: [
      { food: 'chicken-thigh:strips', coating: '#b8702a' },
      'red-cabbage',
      'bulgur',
      'tomato',
    ],
    dollop: { color: '#eee0c0', texture: 'whipped' },
  },
  'chicken-mushroom-risotto': {
    style: 'tossed',
    mix: [
      { food: 'short-grain-rice', coating: '#dcc088' },
      'chicken-breast:chunks',
      { food: 'mushrooms', coating: '#94602c' },
    ],
    garnish: ['parsley'],
  },
  'coconut-chicken-squash-curry': {
    style: 'stew',
    liquid: { color: '#e0a83c', texture: 'creamy', flecks: ['#9a5c1a'] },
    pieces: ['chicken-thigh:chunks', 'butternut-squash', 'spinach:wilted'],
    side: 'basmati-rice',
    garnish: ['lime'],
  },
  'chicken-piccata-asparagus': {
    style: 'plate',
    main: { food: 'chicken-breast:whole', share: 1.6, scale: 0.82 },
    sides: ['asparagus'],
    sauce: { color: '#e2b868', texture: 'creamy', flecks: [HERB_FLECK] },
    garnish: ['lemon', 'capers', 'parsley'],
  },
  'spiced-chicken-pineapple-salsa': {
    style: 'sectors',
    sectors: [
      { food: 'chicken-breast', coating: '#a85420' },
      { mix: ['basmati-rice', 'kidney-beans'] },
      'pineapple',
    ],
    garnish: ['lime', 'spring-onion', 'chilli'],
  },
  'balsamic-chicken-tomatoes': {
    style: 'stew',
    vessel: 'skillet',
    liquid: { color: '#7c3414', texture: 'chunky', flecks: ['#3c1c0c'] },
    pieces: [{ food: 'cherry-tomatoes:roasted', scale: 0.85 }],
    top: [{ food: 'chicken-breast:whole', coating: '#a85420', share: 2, scale: 0.8 }],
    garnish: [{ food: 'mozzarella:torn', scale: 0.8 }],
  },
  'turkey-meatballs-tomato-orzo': {
    style: 'tossed',
    mix: [
      { food: 'orzo', coating: '#d4682a' },
      { food: 'turkey-mince:meatballs', share: 2, coating: '#a85420' },
      'chopped-tomatoes',
      'spinach:wilted',
    ],
    garnish: ['parmesan', 'oregano'],
  },
  'turkey-black-bean-chilli': {
    style: 'stew',
    liquid: { ...TOMATO_STEW, color: '#a8401a' },
    pieces: ['turkey-mince', 'black-beans', 'sweetcorn'],
    dollop: YOGHURT,
    garnish: ['chilli-flakes'],
  },
  'paprika-turkey-sweet-potato': {
    style: 'plate',
    main: { food: 'turkey-breast', coating: PAPRIKA_RUB },
    sides: ['sweet-potato:wedges', 'broccoli'],
  },
  'ginger-turkey-broccoli-stir-fry': {
    style: 'tossed',
    mix: ['turkey-breast:strips', 'broccoli', 'carrot'],
    sauce: '#b87430',
  },
  'vietnamese-chicken-cabbage-salad': {
    style: 'tossed',
    mix: ['white-cabbage', 'carrot:grated', 'red-onion'],
    top: { food: 'chicken-breast:shredded', coating: '#e0b878' },
    garnish: ['mint', 'peanuts', 'chilli'],
  },
  'greek-lemon-chicken-orzo-soup': {
    style: 'stew',
    liquid: { color: '#f4dc98', texture: 'creamy', flecks: [HERB_FLECK] },
    seed: 1,
    pieces: [{ food: 'orzo', coating: '#e4b860' }],
    top: [
      { food: 'carrot', scale: 0.6, share: 0.7 },
      { food: 'chicken-breast:poached', share: 0.45 },
    ],
    garnish: [{ food: 'lemon', scale: 1.15 }, 'dill'],
  },
};
