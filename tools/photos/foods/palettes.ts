// Colour ramps that several groups of foods share.
export const CUCUMBER_SKIN = ['#22401a', '#345c22', '#5c8034'];
export const EGG_WHITE = ['#f2eee4', '#eee8da'];
export const FRESH_CHEESE = ['#f0ebdc', '#ece4d0'];
export const ROMAINE_LEAF = ['#c8d884', '#94b848', '#64942c'];
export const SMOKED_SALMON = ['#f49058', '#ec7440', '#e06034'];
export const TOMATO_SKIN = ['#dc642c', '#c8401c', '#b03014'];
