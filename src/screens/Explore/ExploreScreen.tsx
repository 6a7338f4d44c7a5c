import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { MealBrowser } from '../../components/meals/MealBrowser';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { spacing } from '../../constants/spacing';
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
  const activeFilters = useAppSelector(state => state.settings.activeFilters);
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

  const randomButton = (
    <IconButton
      icon="dice-outline"
      label={t('explore.random')}
      isDisabled={recipes.length === 0}
      onPress={openRandomRecipe}
    />
  );
  const renderBanner = (): ReactNode => {
    if (recipes.length === 0) return null;
    if (isSearching) {
      return (
        <Row style={styles.resultCount}>
          <AppText variant="note" color="textMuted" style={layoutStyles.fill}>
            {caption}
          </AppText>
          {randomButton}
        </Row>
      );
    }
    const isBulk = activeFilters.includes('bulk');
    return (isBulk || activeFilters.length === 0) && <BulkBanner isActive={isBulk} />;
  };

  return (
    <Screen>
      {isSearching ? (
        // Replaces the header, to leave room for results above the keyboard.
        <SearchField
          query={query}
          onChangeQuery={setQuery}
          placeholder={t('explore.searchPlaceholder')}
          onClose={toggleSearch}
        />
      ) : (
        <TabHeader title={t('tabs.explore')} caption={caption} isFullWidth>
          <IconButton icon="search-outline" label={t('explore.search')} onPress={toggleSearch} />
          {randomButton}
        </TabHeader>
      )}
      <MealBrowser
        query={query}
        onClearQuery={() => setQuery('')}
        banner={renderBanner()}
        onOpen={openRecipe}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ resultCount: { marginBottom: spacing.sm } });
