import type { PlatingStyle } from '../plating';
import type { AssembledDish } from './dishTypes';
import { plateBites } from './styles/bites';
import { plateDip } from './styles/dip';
import { plateFrittata } from './styles/frittata';
import { plateGlass } from './styles/glass';
import { plateHamRolls } from './styles/hamRolls';
import { plateMuffins } from './styles/muffins';
import { plateOmelette } from './styles/omelette';
import { platePancakes } from './styles/pancakes';
import { platePlatter } from './styles/platter';
import { platePot } from './styles/pot';
import { plateRing } from './styles/ring';
import { plateScoops } from './styles/scoops';
import { plateTacos } from './styles/tacos';
import { plateToast } from './styles/toast';

export type { AssembledDish } from './dishTypes';

export const plateAssembledDish: PlatingStyle<AssembledDish> = (context, dish) => {
  switch (dish.style) {
    case 'pancakes':
      return platePancakes(context, dish);
    case 'toast':
      return plateToast(context, dish);
    case 'platter':
      return platePlatter(context, dish);
    case 'glass':
      return plateGlass(context, dish);
    case 'pot':
      return platePot(context, dish);
    case 'scoops':
      return plateScoops(context, dish);
    case 'omelette':
      return plateOmelette(context, dish);
    case 'frittata':
      return plateFrittata(context, dish);
    case 'bites':
      return plateBites(context, dish);
    case 'ring':
      return plateRing(context, dish);
    case 'dip':
      return plateDip(context, dish);
    case 'muffins':
      return plateMuffins(context, dish);
    case 'hamRolls':
      return plateHamRolls(context, dish);
    case 'tacos':
      return plateTacos(context, dish);
  }
};
