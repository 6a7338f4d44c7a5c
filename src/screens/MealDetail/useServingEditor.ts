import { useState } from 'react';
import type { Recipe } from '../../domain/catalogue';
import { KCAL_TARGET_RULE, parseNumberInput } from '../../domain/numberInput';
import {
  getKcalTargetForScale,
  getNearestPortionStep,
  getScaleForKcalTarget,
  isPortionStep,
  isSameServing,
} from '../../domain/scaling';
import type { Serving } from '../../domain/scaling';
import { toggleItem } from '../../domain/toggleItem';

export const SERVING_MODES = ['portions', 'kcalTarget'] as const;
export type ServingMode = (typeof SERVING_MODES)[number];

export interface ServingEditor {
  serving: Serving;
  mode: ServingMode;
  setMode: (mode: ServingMode) => void;
  setPortions: (portions: number) => void;
  targetText: string;
  setTargetText: (text: string) => void;
  /** While true, `serving` keeps the scale that it had before the user began to type. */
  isTargetInvalid: boolean;
  /** Makes a valid typed target the scale to fall back to. */
  commitTarget: () => void;
  toggleBooster: (boosterId: string) => void;
}

function getInitialMode(recipe: Recipe, storedServing: Serving | undefined): ServingMode {
  if (storedServing) return isPortionStep(storedServing.scale) ? 'portions' : 'kcalTarget';
  return recipe.isBulk ? 'kcalTarget' : 'portions';
}

export function useServingEditor(
  recipe: Recipe,
  storedServing: Serving | undefined,
): ServingEditor {
  const [mode, setMode] = useState(getInitialMode(recipe, storedServing));
  const [committedScale, setCommittedScale] = useState(storedServing?.scale ?? 1);
  const [boosterIds, setBoosterIds] = useState(storedServing?.boosterIds ?? []);
  const [typedText, setTypedText] = useState<string | null>(null);

  // Undo changes the stored serving while the screen is open.
  const [knownServing, setKnownServing] = useState(storedServing);
  if (storedServing && knownServing && !isSameServing(storedServing, knownServing)) {
    setKnownServing(storedServing);
    setCommittedScale(storedServing.scale);
    setBoosterIds(storedServing.boosterIds);
    setTypedText(null);
    if (!isPortionStep(storedServing.scale)) setMode('kcalTarget');
  }

  const typedTarget = typedText === null ? null : parseNumberInput(typedText, KCAL_TARGET_RULE);
  const exactScale =
    typedTarget === null ? committedScale : getScaleForKcalTarget(recipe, typedTarget);
  // The exact scale survives a visit to the slider, unless the user moves the slider.
  const scale = mode === 'portions' ? getNearestPortionStep(exactScale) : exactScale;

  return {
    serving: { scale, boosterIds },
    mode,
    setMode: newMode => {
      setMode(newMode);
      setTypedText(null);
      setCommittedScale(exactScale);
    },
    setPortions: setCommittedScale,
    targetText: typedText ?? String(getKcalTargetForScale(recipe, committedScale)),
    setTargetText: setTypedText,
    isTargetInvalid: typedText !== null && typedTarget === null,
    commitTarget: () => setCommittedScale(exactScale),
    toggleBooster: boosterId => setBoosterIds(ids => toggleItem(ids, boosterId)),
  };
}
