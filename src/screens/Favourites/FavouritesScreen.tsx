import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { MealGrid } from '../../components/meals/MealGrid';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenRecipe } from '../../hooks/useOpenRecipe';
import { selectFavouriteRecipes } from '../../store/selectors/recipeSelectors';

export function FavouritesScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const openRecipe = useOpenRecipe();
  const recipes = useFocusedSelector(selectFavouriteRecipes);
  return (
    <Screen>
      <TabHeader
        title={t('tabs.favourites')}
        caption={t('common.mealCount', { count: recipes.length })}
        isFullWidth
      />
      <Deferred>
        <MealGrid
          recipes={recipes}
          onOpen={openRecipe}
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
