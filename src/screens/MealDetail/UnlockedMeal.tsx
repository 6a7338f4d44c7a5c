import { useState } from 'react';
import type { ReactElement } from 'react';
import { Deferred } from '../../components/Deferred';
import { MealPage } from '../../components/meals/MealPage';
import { ReadOnlyNotice } from '../../components/plan/ReadOnlyNotice';
import { catalogue } from '../../data/catalogue';
import type { Recipe } from '../../domain/catalogue';
import type { DateKey } from '../../domain/dates';
import { calculateMacros } from '../../domain/nutrition';
import type { RecipeEntry } from '../../domain/planEntry';
import { scaleIngredients, sumAmounts } from '../../domain/scaling';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectLeftoverEntries } from '../../store/selectors/planSelectors';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { AllergenSection } from './AllergenSection';
import { BatchCookingCard } from './BatchCookingCard';
import { BoosterSection } from './BoosterSection';
import { DietConflictNotice } from './DietConflictNotice';
import { IngredientSection } from './IngredientSection';
import { LockedServingControls } from './LockedServingControls';
import { MacroSummary } from './MacroSummary';
import { MealActions } from './MealActions';
import { MealFacts } from './MealFacts';
import { ServingControls } from './ServingControls';
import { StepSection } from './StepSection';
import { useServingEditor } from './useServingEditor';

const NO_ENTRIES: RecipeEntry[] = [];

interface UnlockedMealProps {
  recipe: Recipe;
  entry: RecipeEntry | undefined;
  planDate: DateKey | undefined;
}

export function UnlockedMeal({ recipe, entry, planDate }: UnlockedMealProps): ReactElement {
  const { formatIntake } = useFormatter();
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const leftovers = useAppSelector(state =>
    entry ? selectLeftoverEntries(state, entry) : NO_ENTRIES,
  );
  const editor = useServingEditor(recipe, entry);
  const [isBatchOn, setIsBatchOn] = useState(false);

  const servingAmounts = scaleIngredients(recipe, editor.serving);
  const macros = calculateMacros(servingAmounts, catalogue.ingredientsById);
  const batchAmounts = sumAmounts([
    ...servingAmounts,
    ...leftovers.flatMap(leftover => scaleIngredients(recipe, leftover)),
  ]);
  const amounts = isBatchOn ? batchAmounts : servingAmounts;

  const startCooking = (): void =>
    navigation.navigate('CookMode', {
      recipeId: recipe.id,
      amounts,
      entry: entry && { id: entry.id, date: entry.date },
    });

  return (
    <MealPage
      recipe={recipe}
      hasHeart
      subtitle={<MealFacts recipe={recipe} entry={entry} />}
      barCaption={formatIntake(macros)}
      footer={<MealActions recipe={recipe} entry={entry} planDate={planDate} editor={editor} />}
    >
      {entry && !isPro && <ReadOnlyNotice />}
      <DietConflictNotice amounts={amounts} />
      <MacroSummary macros={macros} scale={editor.serving.scale} />
      {isPro ? <ServingControls editor={editor} /> : <LockedServingControls />}
      <Deferred>
        <IngredientSection amounts={amounts}>
          {entry && leftovers.length > 0 && (
            <BatchCookingCard
              dates={[entry, ...leftovers].map(({ date }) => date)}
              batchAmounts={batchAmounts}
              isOn={isBatchOn}
              onToggle={() => setIsBatchOn(!isBatchOn)}
            />
          )}
        </IngredientSection>
        <BoosterSection
          recipe={recipe}
          serving={editor.serving}
          isLocked={!isPro}
          onToggle={isPro ? editor.toggleBooster : () => navigation.navigate('Paywall')}
        />
        <StepSection recipe={recipe} onStartCooking={startCooking} />
        <AllergenSection amounts={amounts} />
      </Deferred>
    </MealPage>
  );
}
