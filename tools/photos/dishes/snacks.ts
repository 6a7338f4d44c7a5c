import { PASTES } from '../assembled/pasteLibrary';
import { BATTERS } from '../assembled/surfaces/batters';
import type { DishTable } from '../dish';
import { YOGHURT } from './colors';

const OLIVE_OIL = { color: '#ecdc74' };

export const DISHES: DishTable = {
  'chilli-lime-edamame': {
    style: 'tossed',
    vessel: 'smallBowl',
    mix: ['edamame'],
    garnish: ['chilli-flakes', 'lime'],
  },
  'tzatziki-vegetable-sticks': {
    style: 'dip',
    paste: PASTES.tzatziki,
    dippers: ['carrot:rawSticks', 'cucumber:sticks'],
    drizzle: OLIVE_OIL,
    garnish: ['dill'],
  },
  'devilled-eggs-smoked-paprika': {
    style: 'bites',
    bites: { food: 'egg:devilled', scale: 0.95 },
    plateRadius: 8.4,
    garnish: ['smoked-paprika', 'chives'],
  },
  'tuna-cucumber-boats': {
    style: 'bites',
    bites: 'cucumber:tunaBoats',
    plateRadius: 8.4,
    drizzle: { color: '#cc4c20', isOpaque: true },
    garnish: ['spring-onion'],
  },
  'cottage-cheese-pineapple-mint': {
    style: 'pot',
    pot: 'bowl',
    filling: PASTES.cottageCheese,
    toppings: [{ food: 'pineapple', scale: 0.68 }],
    garnish: ['mint'],
  },
  'apple-slices-peanut-yoghurt-dip': {
    style: 'dip',
    paste: PASTES.peanutCream,
    dippers: [{ food: 'apple:slices', scale: 1.05 }],
    garnish: ['cinnamon'],
  },
  'smoky-roasted-chickpeas': {
    style: 'cream',
    cream: YOGHURT,
    toppings: ['chickpeas:roasted', 'chickpeas:roasted'],
    drizzle: OLIVE_OIL,
    garnish: ['smoked-paprika'],
  },
  'smoked-salmon-cucumber-bites': {
    style: 'bites',
    bites: { food: 'cucumber:salmonCanapes', share: 1.3 },
    plateRadius: 8.2,
    garnish: ['dill'],
  },
  'ham-gherkin-roll-ups': {
    style: 'hamRolls',
    paste: PASTES.cottageCheese,
    loosePieces: ['gherkins'],
  },
  'caprese-skewers': {
    style: 'bites',
    bites: 'mozzarella:capreseSkewers',
    plateRadius: 9,
    drizzle: { color: '#8c5030' },
    garnish: ['basil'],
  },
  'garlic-prawns-lemon': {
    style: 'tossed',
    vessel: 'smallBowl',
    mix: ['prawns'],
    garnish: ['garlic', 'parsley', 'lemon'],
  },
  'sticky-sriracha-chicken-bites': {
    style: 'tossed',
    vessel: 'smallBowl',
    mix: ['chicken-breast:chunks'],
    sauce: '#b8481c',
  },
  'crispy-sesame-tofu-bites': {
    style: 'tossed',
    vessel: 'smallBowl',
    seed: 2,
    mix: [{ food: 'tofu', scale: 0.85 }, 'sesame-seeds'],
    drizzle: { color: '#b87434' },
    garnish: ['sesame-seeds'],
  },
  'cocoa-date-protein-balls': {
    style: 'bites',
    seed: 1,
    bites: 'dates:cocoaBalls',
    plateRadius: 6.6,
    garnish: ['oats', 'cocoa'],
    loosePieces: [{ food: 'dates:whole', share: 2 }],
  },
  'blueberry-skyr-shake': {
    style: 'glass',
    glass: 'highball',
    isDrink: true,
    layers: [[PASTES.blueberryShake, 1]],
    toppings: [{ food: 'blueberries', share: 0.15 }],
    loosePieces: ['blueberries'],
  },
  'salted-mint-lassi': {
    style: 'glass',
    glass: 'highball',
    isDrink: true,
    layers: [[PASTES.mintLassi, 1]],
    toppings: ['mint:tip'],
    garnish: ['cumin'],
    loosePieces: ['cucumber'],
  },
  'beetroot-feta-dip': {
    style: 'dip',
    paste: PASTES.beetrootDip,
    dippers: ['pitta'],
    garnish: ['feta', 'cumin'],
  },
  'white-bean-tofu-hummus': {
    style: 'dip',
    paste: PASTES.hummus,
    dippers: ['red-pepper:sticks'],
    garnish: ['cumin'],
  },
  'spinach-cheddar-egg-muffins': {
    style: 'muffins',
    batter: { ...BATTERS.egg, inclusions: ['spinach', 'redPepper'] },
    pieces: ['red-pepper:diced'],
    garnish: ['cheddar'],
  },
  'chilled-tofu-ginger-soy': {
    style: 'broth',
    vessel: 'smallBowl',
    color: '#7c4014',
    floating: ['edamame'],
    toppings: [{ food: 'silken-tofu:block', share: 0.5, scale: 1.15 }],
    drizzle: { color: '#b87434' },
    garnish: ['spring-onion', { food: 'ginger', scale: 0.6 }],
  },
  'mussels-tomato-vinaigrette': {
    style: 'ring',
    pieces: 'mussels:dressed',
    center: {
      mix: [
        { food: 'tomato', scale: 0.5 },
        { food: 'red-pepper:diced', scale: 0.55 },
        { food: 'red-onion:diced', scale: 0.7 },
      ],
    },
  },
  'smoked-mackerel-pate-rye': {
    style: 'toast',
    bread: 'rye',
    spread: PASTES.mackerelPate,
    toppings: [{ food: 'radishes', scale: 1.15 }],
  },
  'chicken-sweetcorn-egg-drop-soup': {
    style: 'broth',
    vessel: 'smallBowl',
    color: '#e0b860',
    submerged: ['egg:ribbons', 'sweetcorn'],
    floating: [
      'egg:ribbons',
      { food: 'chicken-breast:poached', scale: 0.65, coating: '#ecd0a0' },
      'sweetcorn',
    ],
    garnish: ['spring-onion'],
  },
  'banana-cinnamon-soya-shake': {
    style: 'glass',
    glass: 'highball',
    isDrink: true,
    layers: [[PASTES.bananaShake, 1]],
    toppings: ['banana'],
    garnish: ['cinnamon'],
    loosePieces: ['banana'],
  },
};
