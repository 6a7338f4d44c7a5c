// The creams, drinks, soaked grains and compotes that dish descriptions share.
import type { Paste } from './surfaces/pastes';

const WHITE = ['#f4f0e6', '#ebe4d2'];
const IVORY = ['#f5edd8', '#ecdebc'];

export const PASTES = {
  yoghurt: { colors: WHITE, texture: 'smooth' },
  vanillaCream: { colors: IVORY, texture: 'smooth' },
  lemonCream: { colors: ['#f8eed4', '#f4e2b4'], texture: 'smooth' },
  peanutCream: { colors: ['#e8d0a8', '#dcbc8c'], texture: 'smooth', rippleColor: '#c08c4c' },
  raspberryRipple: { colors: ['#f6eae4', '#f0dcd8'], texture: 'smooth', rippleColor: '#c42848' },
  coffeeRipple: { colors: ['#f0e4cc', '#e8d8b8'], texture: 'smooth', rippleColor: '#8c5c34' },
  stracciatella: { colors: IVORY, texture: 'smooth', inclusions: ['chocolateFlake'] },
  chocolateMousse: { colors: ['#8c6248', '#64402c'], texture: 'aerated' },
  chocolateCream: { colors: ['#5c3624', '#48281a'], texture: 'smooth' },
  cocoaPowder: { colors: ['#845034', '#58301e'], texture: 'powder' },
  cottageCheese: { colors: ['#f8f5ea', '#e8dfc6'], texture: 'curds' },
  tzatziki: { colors: ['#f2f0e2', '#dce4bc'], texture: 'mashed', inclusions: ['herb'] },
  beetrootDip: { colors: ['#bc5070', '#983050'], texture: 'aerated' },
  hummus: { colors: ['#eadab4', '#d8c08c'], texture: 'aerated' },
  mackerelPate: { colors: ['#eee0c8', '#d8c0a0'], texture: 'mashed', inclusions: ['fish'] },
  oats: { colors: ['#f0e4cc', '#dcc8a0', '#b08c5c'], texture: 'oats' },
  spicedOats: { colors: ['#ecd8b4', '#d8bc8c', '#b08850'], texture: 'oats', inclusions: ['spice'] },
  chocolateOats: { colors: ['#a8805c', '#7c5438', '#583420'], texture: 'oats' },
  coffeeOats: { colors: ['#b8905c', '#8c6034', '#5c381c'], texture: 'oats' },
  ricePudding: { colors: ['#f4e8cc', '#e8d6ac'], texture: 'oats' },
  quinoaPorridge: { colors: ['#f0e0b8', '#dcc08c', '#b08c54'], texture: 'grains' },
  chiaPudding: {
    colors: ['#eee8d6', '#dcd2b8'],
    texture: 'aerated',
    inclusions: ['chia', 'chia', 'chia'],
  },
  granola: { colors: ['#dcb478', '#b88044', '#784820'], texture: 'crumbs' },
  nutButter: { colors: ['#c89454', '#b07838'], texture: 'smooth' },
  redCompote: { colors: ['#d04048', '#a41c2c', '#701020'], texture: 'compote' },
  cherryCompote: { colors: ['#a82438', '#741024', '#480c1c'], texture: 'compote' },
  blueberryCompote: { colors: ['#84305c', '#541840', '#30122c'], texture: 'compote' },
  pineappleCompote: { colors: ['#f8e48c', '#f0d058', '#e4bc3c'], texture: 'compote' },
  mangoIce: { colors: ['#f8d884', '#f0bc54'], texture: 'aerated' },
  bananaIce: { colors: ['#eedcb4', '#d8bc88'], texture: 'aerated', rippleColor: '#c49050' },
  cookieDough: { colors: ['#dcb884', '#c09860'], texture: 'aerated', inclusions: ['chocolate'] },
  mochaShake: { colors: ['#b89070', '#946848'], texture: 'froth' },
  mochaFoam: { colors: ['#d4b898', '#a88058'], texture: 'froth' },
  strawberryShake: { colors: ['#ecb4a8', '#dc8c84'], texture: 'froth' },
  blueberryShake: { colors: ['#b094b0', '#8c6c94'], texture: 'froth', inclusions: ['berrySkin'] },
  bananaShake: { colors: ['#f0e0b8', '#e0c898'], texture: 'froth', inclusions: ['spice'] },
  mintLassi: { colors: ['#eaf0d8', '#d4e0b4'], texture: 'froth', inclusions: ['blendedHerb'] },
} satisfies Record<string, Paste>;
