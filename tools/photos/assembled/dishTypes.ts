// Descriptions of the dishes whose main body is modelled as a whole instead of piled from pieces.
import type { Component, DishBase, Portion } from '../dish';
import type { BreadName } from './bodies/bread';
import type { CeramicDishName } from './bodies/ceramicDish';
import type { GlassName } from './bodies/glass';
import type { Batter } from './surfaces/batters';
import type { InclusionName } from './surfaces/inclusions';
import type { Paste } from './surfaces/pastes';

export interface ToppedDish extends DishBase {
  /** Laid side by side on the top of the body. */
  toppings?: Portion[];
  /** A spoonful on the top of the body, beside the toppings. */
  spoonful?: Paste;
  /** Strewn more densely than a garnish, as chocolate shavings are. */
  sprinkles?: Portion;
  /** A few pieces next to the body, on the plate or the table. */
  loosePieces?: Portion[];
}

/** A stack of wide pancakes, or of small thick ones. */
export interface PancakeDish extends ToppedDish {
  style: 'pancakes';
  size: 'large' | 'small';
  inclusions?: InclusionName[];
  /** Transmittance of the syrup that runs down the sides. */
  syrupColor?: string;
}

/** Two slices of bread with a spread and toppings. */
export interface ToastDish extends ToppedDish {
  style: 'toast';
  bread: BreadName;
  spread?: Paste;
}

/** Components on a plate with bread behind them. */
export interface PlatterDish extends DishBase {
  style: 'platter';
  bread: BreadName;
  components: Component[];
  /** Laid on the first component. */
  top?: Portion;
}

/** Layers in a glass. */
export interface GlassDish extends ToppedDish {
  style: 'glass';
  glass: GlassName;
  /** From the bottom, each with its share of the height. */
  layers: [paste: Paste, share: number][];
  isDrink?: boolean;
}

/** A cream or a bake in a small bowl, a ramekin, a mug or a baking dish. */
export interface PotDish extends ToppedDish {
  style: 'pot';
  pot: CeramicDishName | 'bowl';
  filling: Paste | Batter;
  /** Half sunk in the filling. */
  pieces?: Portion[];
  /** Fraction of the filling that `pieces` cover. */
  pieceCoverage?: number;
}

/** Scoops of ice cream or dough in a small bowl. */
export interface ScoopDish extends DishBase {
  style: 'scoops';
  /** Laid in the hollows between the scoops. */
  toppings?: Portion[];
  paste: Paste;
}

/** A half-moon omelette with its filling showing at the open edge. */
export interface OmeletteDish extends DishBase {
  style: 'omelette';
  filling: Portion[];
  side: Portion;
}

/** A thick round omelette with one wedge pulled out. */
export interface FrittataDish extends DishBase {
  style: 'frittata';
  batter: Batter;
  /** Half sunk in the top. */
  pieces?: Portion[];
  side?: Component;
}

/** Finger food on a small plate. */
export interface BiteDish extends DishBase {
  style: 'bites';
  bites: Portion;
  plateRadius: number;
  /** A few pieces on the table beside the plate. */
  loosePieces?: Portion[];
}

/** Pieces that point outwards from a centre, as mussels on a platter do. */
export interface RingDish extends DishBase {
  style: 'ring';
  pieces: Portion;
  center: Component;
}

export interface DipDish extends DishBase {
  style: 'dip';
  paste: Paste;
  dippers: Portion[];
}

export interface MuffinDish extends DishBase {
  style: 'muffins';
  batter: Batter;
  pieces: Portion[];
}

/** Slices of ham rolled around a paste and a gherkin. */
export interface RollDish extends DishBase {
  style: 'hamRolls';
  paste: Paste;
  loosePieces?: Portion[];
}

export interface TacoDish extends DishBase {
  style: 'tacos';
  slaw: Portion;
  /** Laid in a row on the slaw. */
  filling: Portion;
  loosePieces?: Portion[];
}

export type AssembledDish =
  | PancakeDish
  | ToastDish
  | PlatterDish
  | GlassDish
  | PotDish
  | ScoopDish
  | OmeletteDish
  | FrittataDish
  | BiteDish
  | RingDish
  | DipDish
  | MuffinDish
  | RollDish
  | TacoDish;
