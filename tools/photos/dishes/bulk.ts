import { BATTERS } from '../assembled/surfaces/batters';
import type { DishTable } from '../dish';
import { EGG_NOODLE, PAPRIKA_RUB, SPAGHETTI, TOMATO_SAUCE, YOGHURT } from './colors';

export const DISHES: DishTable = {
  'beef-tomato-penne': {
    style: 'tossed',
    mix: [{ food: 'penne', share: 2.4 }, 'beef-mince', 'chopped-tomatoes'],
    sauce: TOMATO_SAUCE,
    isSaucy: true,
    garnish: ['parmesan', 'basil'],
  },
  'chicken-burrito-bowl': {
    style: 'sectors',
    sectors: [
      { food: 'chicken-thigh:strips', coating: PAPRIKA_RUB },
      'avocado',
      'black-beans',
      'basmati-rice',
      'tomato',
      'sweetcorn',
    ],
    garnish: ['cheddar'],
  },
  'chicken-biryani-almonds': {
    style: 'tossed',
    mix: [
      { food: 'basmati-rice', coating: '#eab848' },
      { food: 'chicken-thigh:chunks', coating: '#c07424' },
      { food: 'onion', coating: '#9c5a20', share: 0.4 },
    ],
    garnish: ['almonds:chopped', 'mint'],
  },
  'chicken-chorizo-jambalaya': {
    style: 'tossed',
    vessel: 'skillet',
    mix: [
      { food: 'basmati-rice', coating: '#d86c28' },
      'chicken-breast:chunks',
      'chorizo',
      'red-pepper:chunks',
    ],
    garnish: ['thyme'],
  },
  'ham-pea-spaghetti-carbonara': {
    style: 'tossed',
    mix: [
      { noodles: 'spaghetti', color: SPAGHETTI, coating: '#f2d27c' },
      { food: 'ham:diced', coating: '#b86448', scale: 0.85 },
      { food: 'peas', share: 0.5 },
    ],
    garnish: ['parmesan'],
  },
  'butter-chicken-rice': {
    style: 'stew',
    liquid: { color: '#dc7428', texture: 'creamy', swirl: '#f4dcb8' },
    pieces: ['chicken-breast:chunks'],
    side: 'basmati-rice',
    garnish: ['almonds'],
  },
  'steak-eggs': {
    style: 'plate',
    main: 'beef-steak',
    sides: [
      'sweet-potato',
      { food: 'egg:fried', scale: 0.9 },
      { mix: ['spinach:wilted', 'avocado:cubes'] },
    ],
  },
  'massaman-beef-potato-curry': {
    style: 'stew',
    liquid: { color: '#b8742c', texture: 'creamy', flecks: ['#6c3412'] },
    pieces: ['beef-steak:chunks', 'potato:cubes'],
    side: 'basmati-rice',
    garnish: ['peanuts:halves'],
  },
  'swedish-meatballs-mash': {
    style: 'plate',
    main: { food: 'pork-mince:meatballs', coating: '#9c6430', scale: 0.9 },
    sides: [{ puree: 'potato', color: '#f4deaa', texture: 'mash' }, 'peas'],
    sauce: { color: '#c49a5c', texture: 'creamy' },
  },
  'pork-yakisoba': {
    style: 'tossed',
    mix: [
      { noodles: 'egg-noodles', color: EGG_NOODLE },
      { food: 'pork-tenderloin:strips', coating: '#8c4818', share: 1.5 },
      'white-cabbage',
      'carrot:grated',
    ],
    sauce: '#b87838',
    garnish: ['spring-onion'],
  },
  'lamb-chickpea-pilaf': {
    style: 'tossed',
    mix: [
      { food: 'basmati-rice', coating: '#dcb068' },
      { food: 'lamb-leg', scale: 0.8 },
      { food: 'chickpeas', share: 0.4 },
      { food: 'carrot:diced', share: 0.3 },
      'dates',
    ],
    dollop: YOGHURT,
  },
  'honey-soy-salmon': {
    style: 'sectors',
    sectors: [
      { food: 'salmon', coating: '#9c4c16', scale: 0.74 },
      'avocado',
      'basmati-rice',
      'edamame',
    ],
    garnish: ['sesame-seeds'],
  },
  'tuna-sweetcorn-pasta-bake': {
    style: 'pot',
    pot: 'ovalDish',
    filling: BATTERS.gratin,
    pieces: [
      { food: 'penne', coating: '#e0a448', scale: 0.8, share: 2.4 },
      { food: 'tinned-tuna', coating: '#c89868', scale: 0.8 },
      'sweetcorn',
    ],
    pieceCoverage: 0.9,
    garnish: ['spring-onion'],
  },
  'nasi-goreng-prawns-egg': {
    style: 'plate',
    main: { mix: [{ food: 'basmati-rice', coating: '#b8702c' }, 'prawns', 'white-cabbage'] },
    sides: ['egg:fried', 'cucumber'],
    garnish: ['peanuts'],
  },
  'halloumi-chickpea-couscous': {
    style: 'tossed',
    mix: [
      'couscous',
      { food: 'chickpeas', coating: '#dc9c50' },
      'red-pepper:diced',
      { food: 'courgette', scale: 0.8 },
    ],
    top: { food: 'halloumi', share: 1.4 },
  },
  'tempeh-rendang-rice': {
    style: 'sectors',
    sectors: [{ mix: ['tempeh'], sauce: '#944c1a', isSaucy: true }, 'basmati-rice', 'green-beans'],
    garnish: ['lime', 'chilli'],
  },
  'seitan-black-bean-feijoada': {
    style: 'stew',
    liquid: { color: '#54301e', texture: 'chunky' },
    pieces: ['black-beans', { food: 'seitan:chunks', coating: '#a86434' }],
    side: 'basmati-rice',
    garnish: [{ food: 'orange', scale: 0.75 }],
  },
  'peanut-butter-date-power-porridge': {
    style: 'cream',
    cream: { color: '#e2d0ac', texture: 'porridge' },
    toppings: ['banana', 'dates'],
    drizzle: { color: '#b87a38', isOpaque: true },
  },
  'big-breakfast-eggs-ham-beans': {
    style: 'plate',
    main: 'egg:fried',
    sides: [
      { food: 'ham', coating: '#c8805c' },
      { mix: ['white-beans'], sauce: TOMATO_SAUCE, isSaucy: true },
      'mushrooms',
    ],
  },
  'chocolate-almond-granola-parfait': {
    style: 'cream',
    cream: { color: '#9a6c52', texture: 'whipped' },
    toppings: ['banana', 'granola'],
    garnish: ['almonds'],
  },
};
