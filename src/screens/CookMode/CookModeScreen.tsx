import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { LockedMeal } from '../../components/meals/LockedMeal';
import { UnknownMeal } from '../../components/meals/UnknownMeal';
import { catalogue } from '../../data/catalogue';
import { isRecipeLocked } from '../../domain/recipeAccess';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { CookingGuide } from './CookingGuide';

export function CookModeScreen({ route }: ScreenProps<'CookMode'>): ReactElement {
  const { recipeId, amounts, entry } = route.params;
  const { device } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const recipe = catalogue.recipesById.get(recipeId);

  useFocusEffect(
    useCallback(() => {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }, [device]),
  );

  if (!recipe) return <UnknownMeal />;
  if (isRecipeLocked(recipe, isPro)) return <LockedMeal recipe={recipe} />;
  return <CookingGuide recipe={recipe} amounts={amounts} entry={entry} />;
}
