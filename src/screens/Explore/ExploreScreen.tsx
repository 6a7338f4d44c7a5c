import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { MealBrowser } from '../../components/meals/MealBrowser';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { catalogue } from '../../data/catalogue';
import { pickRandomRecipe } from '../../domain/recipeAccess';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenRecipe } from '../../hooks/useOpenRecipe';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectRecipeResults } from '../../store/selectors/recipeSelectors';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { BulkBanner } from './BulkBanner';

export function ExploreScreen(): ReactElement {
  const { t } = useFormatter();
  const { getRandomNumber } = useServices();
  const openRecipe = useOpenRecipe();
  const isPro = useAppSelector(selectIsPro);
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');
  const { recipes } = useAppSelector(state => selectRecipeResults(state, query));
  const hasFilters = useAppSelector(state => state.settings.activeFilters.length > 0);
  const previousRandomId = useRef<string | null>(null);

  const toggleSearch = (): void => {
    setIsSearching(!isSearching);
    setQuery('');
  };
  useBackButton(isSearching, toggleSearch);

  const openRandomRecipe = (): void => {
    const recipe = pickRandomRecipe(
      recipes,
      { isPro, previousId: previousRandomId.current },
      getRandomNumber,
    );
    if (!recipe) return;
    previousRandomId.current = recipe.id;
    openRecipe(recipe);
  };

  const total = catalogue.recipes.length;
  const caption =
    recipes.length === total
      ? t('explore.subtitle', { total })
      : t('explore.resultCount', { shown: recipes.length, total });

  return (
    <Screen>
      <TabHeader title={t('tabs.explore')} caption={caption} isFullWidth>
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={isSearching ? t('explore.closeSearch') : t('explore.search')}
          onPress={toggleSearch}
        />
        <IconButton
          icon="dice-outline"
          label={t('explore.random')}
          isDisabled={recipes.length === 0}
          onPress={openRandomRecipe}
        />
      </TabHeader>
      {isSearching && (
        <SearchField
          query={query}
          onChangeQuery={setQuery}
          placeholder={t('explore.searchPlaceholder')}
          autoFocus
        />
      )}
      <MealBrowser
        query={query}
        onClearQuery={() => setQuery('')}
        banner={!hasFilters && query.trim() === '' && <BulkBanner />}
        onOpen={openRecipe}
      />
    </Screen>
  );
}
