import type { DishTable } from '../dish';
import { SPAGHETTI } from './colors';

export const DISHES: DishTable = {
  'crispy-tofu-peanut-noodles': {
    style: 'sectors',
    sectors: [
      { food: 'tofu:cubes', share: 0.75 },
      { noodles: 'rice-noodles', color: '#e4bc78', width: 0.45, isFlat: true, coating: '#cc9044' },
      { food: 'red-cabbage', share: 0.45 },
      'edamame',
      { food: 'carrot:grated', share: 0.5 },
    ],
    garnish: ['lime'],
  },
  'smoky-soya-bean-chilli': {
    style: 'stew',
    liquid: { color: '#b4501c', texture: 'chunky', flecks: ['#6c3418'] },
    pieces: [
      { food: 'soy-mince', scale: 1.2 },
      { food: 'kidney-beans', scale: 1.15, coating: '#6c2018', share: 1.5 },
      { food: 'red-pepper:diced', share: 0.5 },
    ],
    seed: 1,
    top: [
      { food: 'kidney-beans', scale: 1.1 },
      { food: 'soy-mince', scale: 1.3, coating: '#84401c' },
    ],
    garnish: [{ food: 'lime', share: 2 }, 'coriander:chopped', { food: 'coriander', scale: 1.3 }],
  },
  'soya-mince-spaghetti-bolognese': {
    style: 'tossed',
    mix: [{ noodles: 'spaghetti', color: SPAGHETTI }],
    top: {
      mix: [
        { food: 'soy-mince', scale: 1.15, share: 2 },
        { food: 'carrot:diced', scale: 0.7, share: 0.12 },
        'chopped-tomatoes',
      ],
      sauce: '#a44c1c',
      isSaucy: true,
    },
    garnish: ['nutritional-yeast', 'oregano'],
    seed: 1,
  },
  'mapo-tofu-mushrooms': {
    style: 'stew',
    liquid: { color: '#b4481a', texture: 'chunky', flecks: ['#6c3418', '#8c2410'] },
    pieces: [
      { food: 'tofu:plain', coating: '#e8a860', share: 0.7 },
      'soy-mince',
      'mushrooms:chopped',
    ],
    side: 'basmati-rice',
    garnish: ['spring-onion'],
  },
  'sticky-tempeh-green-beans': {
    style: 'sectors',
    sectors: [{ food: 'tempeh:cubes', coating: '#a4541c' }, 'basmati-rice', 'green-beans:pieces'],
    garnish: ['lime', 'chilli'],
  },
  'black-pepper-seitan-stir-fry': {
    style: 'tossed',
    mix: [
      { food: 'seitan:strips', coating: '#94541c', scale: 0.85, share: 1.6 },
      { food: 'broccoli', scale: 0.85, share: 1.3 },
      'red-pepper:strips',
      { food: 'onion', coating: '#c48c44', share: 0.6 },
    ],
  },
  'tofu-chickpea-coconut-curry': {
    style: 'stew',
    liquid: {
      color: '#dc8c30',
      texture: 'creamy',
      flecks: ['#b8481c', '#8c5c1c'],
      swirl: '#f2e4c4',
    },
    pieces: ['tofu:cubes', 'chickpeas', { food: 'spinach:wilted', scale: 0.75, share: 2 }],
  },
  'miso-soup-tofu-edamame': {
    style: 'broth',
    color: '#c89848',
    submerged: [
      { food: 'edamame', share: 0.5 },
      { food: 'tofu:plain', scale: 0.7, share: 0.4 },
    ],
    floating: [
      { food: 'tofu:plain', scale: 0.85 },
      { food: 'edamame', share: 0.5 },
      { food: 'mushrooms', scale: 0.85 },
      { food: 'pak-choi', scale: 0.65, share: 0.5 },
    ],
    garnish: ['spring-onion'],
  },
  'smoked-tofu-lentil-stew': {
    style: 'stew',
    seed: 2,
    liquid: { color: '#b87c3c', texture: 'creamy' },
    pieces: [{ food: 'green-lentils', coating: '#8c6830', scale: 1.25 }],
    top: [
      { food: 'carrot', scale: 0.7, share: 0.5 },
      { food: 'leek', scale: 0.85, share: 0.6 },
      { food: 'smoked-tofu:cubes', coating: '#d08c3c' },
    ],
    garnish: ['thyme'],
  },
  'tempeh-quinoa-bowl': {
    style: 'sectors',
    seed: 1,
    sectors: [
      { food: 'tempeh:slices', share: 0.6, coating: '#8c4818' },
      { food: 'broccoli', share: 1.6, scale: 0.9 },
      'quinoa',
      { food: 'sweet-potato', scale: 0.85 },
    ],
    dollop: { color: '#ecdcb4', texture: 'whipped' },
    garnish: ['lemon'],
  },
  'dan-dan-noodles': {
    style: 'tossed',
    vessel: 'bowl',
    mix: [
      { noodles: 'spaghetti', color: SPAGHETTI, coating: '#cc8c40' },
      { food: 'pak-choi', share: 0.5, scale: 0.75 },
    ],
    top: { food: 'soy-mince', coating: '#84481c', share: 2.5 },
    garnish: ['spring-onion', 'chilli-flakes'],
  },
  'west-african-peanut-stew': {
    style: 'stew',
    liquid: { color: '#c46c2c', texture: 'creamy', flecks: ['#a83c18', '#e0b070'] },
    pieces: ['seitan:chunks', { food: 'sweet-potato', coating: '#ec8c2c' }, 'spinach:wilted'],
    garnish: ['chilli'],
  },
  'gado-gado-salad-tempeh': {
    style: 'sectors',
    sectors: [
      { food: 'tempeh:cubes', scale: 0.8, share: 0.75 },
      'green-beans:pieces',
      { food: 'potato:boiled', scale: 0.75 },
      'cucumber',
      { puree: 'peanut-butter', color: '#d4a060', texture: 'whipped' },
      { food: 'white-cabbage', share: 0.5 },
    ],
  },
  'harissa-tofu-roast-vegetables': {
    style: 'tossed',
    mix: [
      'couscous',
      { food: 'tofu:cubes', coating: '#c4602c', scale: 0.85 },
      { food: 'courgette', scale: 0.85 },
      { food: 'red-pepper:chunks', scale: 0.8 },
    ],
    garnish: ['mint'],
  },
  'silken-tofu-alfredo': {
    style: 'tossed',
    mix: [
      { food: 'penne', coating: '#f2e2b4', share: 2.4 },
      { food: 'peas', share: 0.5 },
    ],
    sauce: '#f0e4c0',
    isSaucy: true,
    garnish: [{ food: 'smoked-tofu:cubes', scale: 0.55 }, 'nutritional-yeast'],
  },
  'red-lentil-soup': {
    style: 'stew',
    liquid: { color: '#e08c34', texture: 'creamy', flecks: ['#f0b458', '#c05c1c'] },
    pieces: [],
    top: [{ food: 'smoked-tofu:cubes', scale: 0.85, share: 1.3 }],
    garnish: ['lemon', 'cumin'],
  },
};
