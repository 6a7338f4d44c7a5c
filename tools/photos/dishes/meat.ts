import type { DishTable } from '../dish';
import { EGG_NOODLE, HERB_FLECK, TOMATO_STEW, YOGHURT } from './colors';

export const DISHES: DishTable = {
  'steak-chimichurri-potatoes': {
    style: 'plate',
    main: 'beef-steak',
    sides: [
      'potato:cubes',
      'cherry-tomatoes:roasted',
      {
        puree: 'parsley',
        color: '#748428',
        texture: 'chunky',
        flecks: ['#2c4410', '#3c5c14', '#a83414'],
      },
    ],
    garnish: ['parsley', 'chilli-flakes'],
  },
  'beef-broccoli-noodles': {
    style: 'tossed',
    mix: [
      { noodles: 'egg-noodles', color: EGG_NOODLE },
      { food: 'beef-steak:strips', coating: '#6c3414', share: 1.5 },
      { food: 'broccoli', share: 2 },
    ],
    sauce: '#c08840',
  },
  'chilli-con-carne': {
    style: 'stew',
    liquid: { color: '#963616', texture: 'chunky', flecks: ['#40200e'] },
    pieces: ['beef-mince', 'kidney-beans', { food: 'red-pepper:diced', share: 0.4 }],
    side: 'basmati-rice',
    garnish: ['chilli-flakes'],
  },
  'korean-beef-bowl': {
    style: 'sectors',
    sectors: [
      { food: 'beef-mince', coating: '#8c3e16' },
      'cucumber',
      'short-grain-rice',
      'carrot:grated',
    ],
    garnish: ['sesame-seeds'],
  },
  'thai-beef-salad': {
    style: 'tossed',
    mix: ['romaine', 'cucumber:halfMoons', 'cherry-tomatoes', 'red-onion'],
    top: 'beef-steak',
    garnish: ['lime', 'mint', 'chilli'],
  },
  'steak-tagliata-rocket': {
    style: 'plate',
    main: { food: 'beef-steak', scale: 1.08 },
    sides: [{ mix: [{ food: 'rocket', share: 1.5 }, 'parmesan:shavings'] }],
  },
  'beef-stroganoff-noodles': {
    style: 'sectors',
    vessel: 'shallowBowl',
    sectors: [
      {
        mix: [
          { food: 'beef-steak:strips', scale: 0.85 },
          { food: 'mushrooms', share: 0.5, scale: 0.8, coating: '#a87438' },
          { food: 'gherkins', share: 0.4, scale: 0.6 },
        ],
        sauce: '#dcb478',
        isSaucy: true,
      },
      { noodles: 'egg-noodles', color: EGG_NOODLE, width: 0.3 },
    ],
    garnish: ['smoked-paprika'],
  },
  'hungarian-beef-goulash-soup': {
    style: 'stew',
    liquid: { color: '#a83e14', texture: 'creamy', flecks: ['#54200c'] },
    pieces: [
      { food: 'beef-steak:chunks', share: 1.5, scale: 0.85 },
      'potato:cubes',
      'red-pepper:diced',
      'carrot:diced',
    ],
  },
  'beef-kofta-tabbouleh': {
    style: 'plate',
    main: { food: 'beef-mince:kofte', share: 1.7 },
    sides: [
      {
        mix: [
          'bulgur',
          { food: 'tomato', scale: 0.6 },
          { food: 'cucumber:cubes', scale: 0.6 },
          'parsley',
        ],
      },
      { puree: 'greek-yoghurt', ...YOGHURT },
    ],
    garnish: ['lemon', 'parsley'],
  },
  'keema-curry-peas': {
    style: 'tossed',
    vessel: 'bowl',
    mix: ['beef-mince', { food: 'peas', share: 0.35 }],
    sauce: '#94581c',
    isSaucy: true,
    dollop: YOGHURT,
    garnish: ['coriander'],
  },
  'peruvian-beef-potato-stir-fry': {
    style: 'tossed',
    vessel: 'skillet',
    mix: [
      { food: 'beef-steak:strips', coating: '#7c421c' },
      'potato:chips',
      'tomato:wedges',
      'red-onion',
    ],
    garnish: ['coriander', 'chilli'],
  },
  'unstuffed-cabbage-pan': {
    style: 'tossed',
    vessel: 'skillet',
    mix: [
      { food: 'white-cabbage:braised', scale: 0.8, share: 1.25 },
      { food: 'beef-mince', share: 2.4, scale: 1.25, coating: '#a85020' },
      { food: 'chopped-tomatoes', share: 3 },
    ],
    garnish: ['smoked-paprika', 'dill'],
  },
  'pork-medallions-apple-mustard': {
    style: 'plate',
    main: { food: 'pork-tenderloin:medallions', share: 1.25 },
    sides: ['potato:boiled', 'green-beans', { food: 'apple:cooked', share: 0.5 }],
    sauce: { color: '#e8c890', texture: 'creamy', flecks: ['#a87428'] },
    garnish: ['thyme'],
  },
  'sweet-sour-pork': {
    style: 'sectors',
    sectors: [
      {
        mix: [
          { food: 'pork-tenderloin:chunks', coating: '#c8501a' },
          'pineapple',
          'red-pepper:chunks',
        ],
      },
      'basmati-rice',
    ],
  },
  'pork-larb-lettuce-cups': {
    style: 'sectors',
    vessel: 'plate',
    sectors: ['romaine:porkCups', { food: 'cucumber', scale: 0.85 }],
    garnish: [{ food: 'red-onion', scale: 0.7 }, 'mint', 'chilli-flakes'],
  },
  'miso-pork-ramen': {
    style: 'broth',
    color: '#cc9c5c',
    submerged: [{ noodles: 'egg-noodles', color: EGG_NOODLE }],
    toppings: [
      { food: 'pork-tenderloin:medallions', scale: 0.9 },
      { food: 'pak-choi:halves', share: 0.7 },
      'sweetcorn',
      'egg:halves',
    ],
    garnish: ['spring-onion'],
  },
  'spanish-pork-chickpea-stew': {
    style: 'stew',
    liquid: { ...TOMATO_STEW, color: '#bc4c18' },
    pieces: ['pork-tenderloin:chunks', 'chickpeas', 'chorizo', 'spinach:wilted'],
  },
  'lamb-tagine-dates-couscous': {
    style: 'stew',
    liquid: { color: '#9c4618', texture: 'chunky', flecks: ['#4a220c'] },
    pieces: [
      { food: 'lamb-leg', share: 1.5 },
      { food: 'carrot', share: 0.5, scale: 0.85 },
      'dates',
    ],
    side: 'couscous',
    garnish: ['almonds:chopped'],
  },
  'lamb-skewers-minted-peas': {
    style: 'plate',
    main: 'lamb-leg:skewers',
    sides: ['peas', { puree: 'greek-yoghurt', ...YOGHURT, flecks: [HERB_FLECK] }],
    garnish: ['lemon', 'mint'],
  },
};
