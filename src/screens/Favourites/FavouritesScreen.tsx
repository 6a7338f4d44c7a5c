import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { MealGrid } from '../../components/meals/MealGrid';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import type { Recipe } from '../../domain/catalogue';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenRecipe } from '../../hooks/useOpenRecipe';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { selectFavouriteRecipes } from '../../store/selectors/recipeSelectors';
import { saveFavourite } from '../../store/thunks/favouriteThunks';

export function FavouritesScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const openRecipe = useOpenRecipe();
  const recipes = useFocusedSelector(selectFavouriteRecipes);
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const offerUndo = useCallback(
    (recipe: Recipe) =>
      showToast({
        message: t('favourites.removed'),
        tone: 'success',
        onUndo: () => dispatch(saveFavourite(recipe.id)),
      }),
    [dispatch, showToast, t],
  );

  return (
    <Screen>
      <TabHeader
        title={t('tabs.favourites')}
        caption={t('favourites.count', { count: recipes.length })}
        isFullWidth
      />
      <Deferred>
        <MealGrid
          recipes={recipes}
          onOpen={openRecipe}
          onFavouriteRemoved={offerUndo}
          emptyState={
            <EmptyState
              icon="heart-outline"
              title={t('favourites.emptyTitle')}
              message={t('favourites.emptyMessage')}
            >
              <Button
                label={t('favourites.explore')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
              />
            </EmptyState>
          }
        />
      </Deferred>
    </Screen>
  );
}
