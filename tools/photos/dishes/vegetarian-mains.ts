import { BATTERS } from '../assembled/surfaces/batters';
import type { DishTable, Liquid } from '../dish';
import { EGG_NOODLE, HERB_FLECK, SOY_GLAZE, YOGHURT } from './colors';

const HERB_YOGHURT: Liquid = { ...YOGHURT, flecks: ['#88ac50', HERB_FLECK] };

export const DISHES: DishTable = {
  'palak-tofu-yoghurt-rice': {
    style: 'stew',
    liquid: {
      color: '#607028',
      texture: 'chunky',
      flecks: ['#34501a', '#7c9030'],
      swirl: YOGHURT.color,
    },
    pieces: [],
    top: ['tofu:cubes'],
    side: 'basmati-rice',
  },
  'red-lentil-dal': {
    style: 'stew',
    liquid: { color: '#e0a434', texture: 'porridge', flecks: ['#c8541c', '#f0c460', '#7c5424'] },
    pieces: ['red-lentils'],
    top: ['egg:halves'],
    dollop: HERB_YOGHURT,
  },
  'creamy-tomato-cottage-cheese-penne': {
    style: 'tossed',
    mix: [{ food: 'penne', share: 2.4 }],
    sauce: '#e47c44',
    isSaucy: true,
    top: { food: 'cottage-cheese', share: 0.4, scale: 0.7 },
    garnish: ['basil', 'chilli-flakes'],
  },
  'jacket-potato-herb-quark': {
    style: 'plate',
    main: { food: 'potato:quarkFilled', scale: 0.88 },
    sides: [{ mix: ['radishes', 'cucumber:halfMoons'] }],
    garnish: ['chives', 'pumpkin-seeds'],
  },
  'halloumi-lentil-beetroot-salad': {
    style: 'tossed',
    mix: ['green-lentils', { food: 'rocket', share: 3 }, 'beetroot'],
    top: { food: 'halloumi:slices', share: 1.4 },
    seed: 2,
    garnish: ['mint'],
  },
  'egg-fried-rice': {
    style: 'tossed',
    vessel: 'bowl',
    mix: [
      { food: 'basmati-rice', coating: '#dcb878' },
      { food: 'egg:scrambled', scale: 0.8, share: 2 },
      { food: 'edamame', share: 0.6 },
      { food: 'carrot:diced', share: 0.6 },
    ],
    garnish: ['spring-onion'],
  },
  'seitan-gyros-bowl': {
    style: 'sectors',
    sectors: [
      'seitan:strips',
      'tomato:wedges',
      'pitta',
      { ...HERB_YOGHURT, puree: 'greek-yoghurt' },
      'cucumber',
    ],
    garnish: ['red-onion', 'oregano'],
  },
  'spanish-omelette-tomato-salad': {
    style: 'frittata',
    batter: { ...BATTERS.egg, browning: 0.38, inclusions: ['potato'] },
    side: 'tomato:slices',
  },
  'mushroom-seitan-paprikash': {
    style: 'stew',
    liquid: { color: '#c86c30', texture: 'creamy', flecks: ['#8c3414'] },
    pieces: [{ food: 'seitan:chunks', scale: 0.85, coating: '#a85828' }],
    top: [{ food: 'mushrooms', scale: 0.75, share: 0.25, coating: '#c07434' }],
    side: { noodles: 'egg-noodles', color: EGG_NOODLE },
    garnish: ['parsley'],
  },
  'broccoli-cheddar-macaroni-pan': {
    style: 'tossed',
    vessel: 'skillet',
    mix: [
      { food: 'penne', share: 2.4 },
      { food: 'broccoli', scale: 0.85 },
    ],
    sauce: '#f2cc68',
    isSaucy: true,
    garnish: ['cheddar'],
  },
  'roast-cauliflower-whipped-feta': {
    style: 'stew',
    vessel: 'shallowBowl',
    liquid: YOGHURT,
    pieces: [{ food: 'chickpeas:roasted', coating: '#cc7c30' }],
    top: [{ food: 'cauliflower', scale: 1.1 }],
    drizzle: { color: '#e87830' },
    garnish: ['lemon', 'parsley'],
  },
  'bibimbap-tofu-fried-egg': {
    style: 'sectors',
    sectors: [
      { food: 'tofu:cubes', coating: SOY_GLAZE, share: 0.55 },
      { food: 'spinach:wilted', share: 1.3 },
      { food: 'carrot:grated', share: 0.7 },
      'short-grain-rice',
      'mushrooms',
    ],
    drizzle: { color: '#c43414', isOpaque: true },
    garnish: [{ food: 'egg:fried', scale: 0.85 }],
  },
  'greek-cottage-cheese-chickpea-salad': {
    style: 'tossed',
    mix: ['chickpeas', 'tomato:wedges', 'cucumber:halfMoons', 'red-onion', 'olives'],
    top: { food: 'cottage-cheese', share: 0.45, scale: 1.2 },
    garnish: ['oregano'],
  },
  'soya-taco-bowl': {
    style: 'sectors',
    sectors: [
      { food: 'soy-mince', coating: '#9c441c' },
      'sweetcorn',
      'romaine:shredded',
      'tomato',
      'black-beans',
    ],
    dollop: YOGHURT,
    garnish: ['lime', 'cheddar'],
  },
  'aubergine-mozzarella-lentil-bake': {
    style: 'stew',
    vessel: 'skillet',
    liquid: { color: '#b4441c', texture: 'chunky', flecks: ['#70542c'] },
    pieces: ['green-lentils'],
    top: ['aubergine:slices', 'mozzarella:melted'],
    garnish: ['basil'],
  },
  'chilled-beetroot-soup': {
    style: 'stew',
    liquid: { color: '#cc5c78', texture: 'creamy', flecks: ['#8c2438', '#a82c4c'] },
    pieces: [],
    top: [{ food: 'beetroot', scale: 0.7 }, { food: 'cucumber:cubes', scale: 0.75 }, 'egg:halves'],
    garnish: ['dill:chopped', 'dill'],
  },
  'tandoori-tofu-tray-bake': {
    style: 'tossed',
    vessel: 'tray',
    mix: [{ food: 'tofu:cubes', coating: '#c85c20' }, 'cauliflower', 'red-onion:roasted'],
    dollop: HERB_YOGHURT,
    garnish: ['lemon', 'mint'],
  },
  'turkish-soya-mince-yoghurt-pasta': {
    style: 'tossed',
    mix: [{ food: 'penne', share: 2.4 }],
    sauce: '#f2ead0',
    isSaucy: true,
    top: { food: 'soy-mince', coating: '#9c5020', share: 3 },
    garnish: ['mint', 'chilli-flakes'],
  },
};
