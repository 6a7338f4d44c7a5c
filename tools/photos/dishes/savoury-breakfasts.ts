import { PASTES } from '../assembled/pasteLibrary';
import { BATTERS } from '../assembled/surfaces/batters';
import type { DishTable } from '../dish';
import { YOGHURT } from './colors';

export const DISHES: DishTable = {
  'shakshuka-feta': {
    style: 'stew',
    vessel: 'skillet',
    liquid: { color: '#b03c18', texture: 'chunky' },
    pieces: ['red-pepper', 'chopped-tomatoes'],
    top: [{ food: 'egg:poached', scale: 0.9 }],
    garnish: [{ food: 'feta', scale: 0.8, share: 0.5 }, 'parsley'],
  },
  'turkish-eggs-garlic-yoghurt': {
    style: 'platter',
    bread: 'wholemeal',
    components: [{ puree: 'greek-yoghurt', ...YOGHURT, color: '#efe6d0', swirl: '#eca04c' }],
    top: 'egg:poached',
    drizzle: { color: '#f4a848' },
    garnish: ['chilli-flakes', 'dill'],
  },
  'smoked-salmon-egg-breakfast-plate': {
    style: 'platter',
    bread: 'rye',
    components: [
      'cucumber',
      { food: 'smoked-salmon', share: 2.5 },
      { food: 'egg:halves', scale: 0.9 },
      'cottage-cheese',
    ],
    garnish: ['dill'],
  },
  'spinach-feta-egg-white-omelette': {
    style: 'omelette',
    filling: ['spinach:wilted', 'feta'],
    side: { food: 'cherry-tomatoes:halves', share: 2 },
    garnish: ['feta'],
  },
  'ham-potato-hash': {
    style: 'tossed',
    vessel: 'skillet',
    mix: [
      { food: 'potato:cubes', scale: 0.75, share: 1.8 },
      { food: 'ham:diced', coating: '#c87058', share: 1 },
      { food: 'red-pepper:diced', share: 0.3 },
    ],
    top: { food: 'egg:fried', scale: 0.82 },
    garnish: ['chives'],
  },
  'mexican-black-beans': {
    style: 'plate',
    vessel: 'shallowBowl',
    main: 'egg:fried',
    sides: [
      'black-beans',
      { mix: ['tomato', 'red-onion:diced'] },
      { puree: 'greek-yoghurt', ...YOGHURT },
    ],
    garnish: ['coriander', 'chilli'],
  },
  'cottage-cheese-tomato-rye-toast': {
    style: 'toast',
    bread: 'rye',
    spread: PASTES.cottageCheese,
    toppings: [{ food: 'tomato:slices', scale: 0.72 }],
    garnish: ['basil'],
  },
  'chive-scrambled-eggs': {
    style: 'plate',
    main: 'egg:scrambled',
    sides: ['mushrooms'],
    garnish: ['chives'],
  },
  'savoury-miso-oats': {
    style: 'cream',
    vessel: 'bowl',
    cream: { color: '#dcc494', texture: 'porridge' },
    toppings: ['edamame', { food: 'egg:halves', scale: 0.85 }],
    garnish: ['spring-onion'],
  },
  'masala-egg-bhurji': {
    style: 'plate',
    main: {
      mix: [
        { food: 'egg:scrambled', coating: '#ecb440', share: 3 },
        { food: 'tomato', share: 0.25, scale: 0.75 },
      ],
    },
    sides: ['pitta'],
    garnish: ['coriander', 'chilli'],
  },
  'herb-quark-radishes-egg': {
    style: 'platter',
    bread: 'rye',
    components: [
      'cucumber',
      { puree: 'quark', ...YOGHURT, flecks: ['#5c8428'] },
      'egg:halves',
      'radishes',
    ],
    garnish: ['chives'],
  },
  'smoky-beans-poached-eggs': {
    style: 'tossed',
    mix: ['white-beans'],
    sauce: '#bc5028',
    isSaucy: true,
    top: 'egg:poached',
    garnish: ['smoked-paprika'],
  },
  'turkey-sweet-potato-breakfast-pan': {
    style: 'tossed',
    vessel: 'skillet',
    mix: [
      { food: 'turkey-mince', share: 2, scale: 1.3 },
      { food: 'sweet-potato', scale: 0.8, share: 0.6 },
      { food: 'red-onion:roasted', share: 0.5 },
      'spinach:wilted',
    ],
    top: { food: 'egg:fried', scale: 0.85 },
    garnish: ['thyme'],
  },
  'smoked-mackerel-kedgeree': {
    style: 'tossed',
    mix: [{ food: 'basmati-rice', coating: '#e8c050' }, 'smoked-mackerel', 'peas'],
    top: 'egg:halves',
    garnish: ['parsley', 'lemon'],
  },
  'courgette-pea-mint-frittata': {
    style: 'frittata',
    batter: { ...BATTERS.egg, inclusions: ['herb'] },
    pieces: ['courgette:halfMoons', 'peas', 'feta'],
    garnish: ['mint', 'spring-onion'],
  },
  'chicken-ginger-congee': {
    style: 'pot',
    pot: 'bowl',
    seed: 1,
    filling: PASTES.ricePudding,
    toppings: [{ food: 'chicken-breast:shredded', coating: '#d09c58', scale: 0.8 }],
    sprinkles: 'spring-onion',
    garnish: [{ food: 'ginger', scale: 0.7 }, 'spring-onion'],
  },
  'turmeric-tofu-scramble': {
    style: 'platter',
    bread: 'wholemeal',
    components: [
      {
        mix: [
          { food: 'tofu:scrambled', scale: 1.3 },
          { food: 'cherry-tomatoes', share: 0.3 },
          'spinach:wilted',
        ],
      },
    ],
    garnish: ['nutritional-yeast'],
  },
  'maple-tempeh-tomatoes-beans': {
    style: 'plate',
    main: { food: 'tempeh:slices', coating: '#a05824' },
    sides: [
      { mix: [{ food: 'white-beans', coating: '#d8b078' }, 'cherry-tomatoes:halves', 'mushrooms'] },
    ],
  },
  'smoked-tofu-potato-breakfast-hash': {
    style: 'tossed',
    vessel: 'skillet',
    mix: [
      { food: 'smoked-tofu', scale: 0.8, coating: '#a45c24' },
      { food: 'potato:cubes', scale: 0.75 },
      { food: 'red-pepper:diced', scale: 1.15 },
    ],
    garnish: [{ food: 'parsley', scale: 1.4 }, 'parsley'],
  },
};
