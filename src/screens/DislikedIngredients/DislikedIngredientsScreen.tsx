import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { GroupItem } from '../../components/ListGroup';
import { Screen, useContentStyle } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { StackHeader } from '../../components/StackHeader';
import { TickRow } from '../../components/TickRow';
import { catalogue } from '../../data/catalogue';
import { createSearchText, matchesSearchTerms, parseSearchTerms } from '../../domain/search';
import { useFormatter } from '../../hooks/useFormatter';
import { sortIngredientsByName } from '../../i18n/sortIngredientsByName';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectExcludedRecipeIds } from '../../store/selectors/recipeSelectors';
import { toggleDislikedIngredient } from '../../store/slices/settingsSlice';

function DislikeRow({ id }: { id: string }): ReactElement {
  const { getIngredientName } = useFormatter();
  const dispatch = useAppDispatch();
  const isDisliked = useAppSelector(state =>
    state.settings.dietPreferences.dislikedIngredientIds.includes(id),
  );
  return (
    <TickRow
      role="checkbox"
      label={getIngredientName(id)}
      isTicked={isDisliked}
      onPress={() => dispatch(toggleDislikedIngredient(id))}
    />
  );
}

export function DislikedIngredientsScreen(): ReactElement {
  const { t, language, getIngredientName } = useFormatter();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const ingredients = useMemo(
    () =>
      sortIngredientsByName(language).map(({ id }) => ({
        id,
        searchText: createSearchText(getIngredientName(id)),
      })),
    [getIngredientName, language],
  );
  const excludedCount = useAppSelector(state => selectExcludedRecipeIds(state).size);
  const total = catalogue.recipes.length;
  const terms = parseSearchTerms(query);
  const matches = ingredients.filter(({ searchText }) => matchesSearchTerms(searchText, terms));

  return (
    <Screen>
      <StackHeader
        title={t('diet.dislikes')}
        caption={t('diet.available', { shown: total - excludedCount, total })}
      />
      <View style={[layoutStyles.column, styles.search]}>
        <SearchField
          query={query}
          onChangeQuery={setQuery}
          placeholder={t('diet.ingredientPlaceholder')}
        />
      </View>
      <Deferred>
        <FlatList
          data={matches}
          renderItem={({ item, index }) => (
            <GroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
              <DislikeRow id={item.id} />
            </GroupItem>
          )}
          initialNumToRender={14}
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title={t('diet.noIngredients')}
              message={t('diet.noIngredientsHint')}
            >
              <Button label={t('common.clear')} onPress={() => setQuery('')} />
            </EmptyState>
          }
          contentContainerStyle={contentStyle}
        />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: 0 } });
