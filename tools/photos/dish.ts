// A dish description: the plating style and the role and cut of each visible ingredient.
import type { AssembledDish } from './assembled';

/** `ingredientId` (its default cut) or `ingredientId:cut`. The recipe must list the ingredient. */
export type FoodReference = string;

export interface PortionOptions {
  food: FoodReference;
  /** Colour of a marinade, glaze or spice rub on the pieces. */
  coating?: string;
  /** Multiplies the recipe's grams, as when an ingredient has two roles. */
  share?: number;
  /** Multiplies the size of each piece. */
  scale?: number;
}
export type Portion = FoodReference | PortionOptions;

export interface Liquid {
  color: string;
  /** Ranges from pourable (`creamy`) to stiff (`whipped`: skyr, quark, hummus with spoon marks). */
  texture: 'creamy' | 'chunky' | 'porridge' | 'mash' | 'whipped';
  /** Colours of embedded particles: herbs, spices, onion, chia seeds. */
  flecks?: string[];
  /** Colour of a second liquid that is swirled in. */
  swirl?: string;
}

/** A mound of mash, hummus or yoghurt. `puree` is an ingredient ID. */
export interface Puree extends Liquid {
  puree: string;
}

/** A nest of noodles. `noodles` is an ingredient ID; `width` is 0.24 for spaghetti. */
export interface Noodles {
  noodles: string;
  color: string;
  width?: number;
  isFlat?: boolean;
  coating?: string;
}

/** Foods tossed together. `sauce` is the colour of a sauce that coats them. */
export interface Mix {
  mix: (Portion | Noodles)[];
  sauce?: string;
  /** Adds visible sauce between the pieces, in addition to the coating. */
  isSaucy?: boolean;
}

/** The contents of one region of a vessel. */
export type Component = Portion | Puree | Noodles | Mix;

export const isPortion = (component: Component): component is Portion =>
  typeof component === 'string' || 'food' in component;
export const isNoodles = (component: Component): component is Noodles =>
  typeof component === 'object' && 'noodles' in component;
export const isPuree = (component: Component): component is Puree =>
  typeof component === 'object' && 'puree' in component;

export interface Drizzle {
  color: string;
  /** Yoghurt, tahini or nut butter, as opposed to honey, oil or soy sauce. */
  isOpaque?: boolean;
}

export type VesselKind = 'bowl' | 'shallowBowl' | 'smallBowl' | 'plate' | 'skillet' | 'tray';

export interface DishBase {
  /** Scattered last. `whole` foods, such as lemon wedges, are laid near the rim. */
  garnish?: Portion[];
  drizzle?: Drizzle;
  /** A spoonful of yoghurt, pesto or salsa on top. */
  dollop?: Liquid;
  /** Selects another random arrangement and table setting. */
  seed?: number;
}

interface PlatedDishBase extends DishBase {
  /** Overrides the style's default vessel. */
  vessel?: VesselKind;
}

/** Components side by side. The first sector faces the camera. */
export interface SectorDish extends PlatedDishBase {
  style: 'sectors';
  sectors: Component[];
}

/** A main component in front and up to three sides behind it. */
export interface PlateDish extends PlatedDishBase {
  style: 'plate';
  main: Component;
  sides: Component[];
  /** A pool of sauce under the main component. */
  sauce?: Liquid;
  /** Colour of a clear sauce under the main component. The plate is then white. */
  puddle?: string;
  /** Scattered on the main component only. */
  mainGarnish?: Portion[];
}

/** One heap: pasta, noodles, stir-fry, fried rice, salad or tray bake. */
export interface TossedDish extends PlatedDishBase, Mix {
  style: 'tossed';
  /** Laid on the centre of the heap: a sliced breast, a fillet, eggs or a ragout. */
  top?: Component;
}

/** Pieces half sunk in a liquid: curry, stew, thick soup or eggs in sauce. */
export interface StewDish extends PlatedDishBase {
  style: 'stew';
  liquid: Liquid;
  pieces: Portion[];
  /** Rice or mash beside the stew. */
  side?: Component;
  /** Set into the surface without a coating: eggs, fillets or meatballs. */
  top?: Portion[];
}

/** A clear soup or a syrup in a white bowl. */
export interface BrothDish extends PlatedDishBase {
  style: 'broth';
  /** Colour of the liquid at its full depth. */
  color: string;
  submerged?: (Portion | Noodles)[];
  /** Spread over the surface, half sunk. */
  floating?: Portion[];
  /** Laid on the surface, each in its own sector. */
  toppings?: Portion[];
}

/** Yoghurt, porridge or a smoothie with groups of toppings. */
export interface CreamDish extends PlatedDishBase {
  style: 'cream';
  cream: Liquid;
  toppings: Component[];
}

export type PlatedDish = SectorDish | PlateDish | TossedDish | StewDish | BrothDish | CreamDish;
export type Dish = PlatedDish | AssembledDish;

/** Recipe ID → description. */
export type DishTable = Record<string, Dish>;
